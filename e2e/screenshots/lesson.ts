import type { ExerciseFile } from '@fanous/domain'

import { LONG_NAMES, scenario } from '../support/screenshots'
import { FIRST_SKILL_ID, SECOND_SKILL_ID } from '../support/skills'
import { installVoices } from '../support/speech'

scenario('lesson', async ({ api, device, language, capture }) => {
  await installVoices(device.page)
  const parent = await api.createAdult('parent', { locale: language })
  await device.signInChild(await api.createChild(parent, { displayName: LONG_NAMES[language] }))
  await device.tap('subject-mathematics', `skill-${FIRST_SKILL_ID}`)
  await device.getByTestId('start-lesson').waitFor()
  await capture('lesson-introduction')

  await device.tap('start-lesson', 'hint')
  await capture('lesson-hint')
  await device.tap('close-hint', 'lesson-menu')
  await capture('lesson-menu')
  await device.tap('report-item')
  await capture('lesson-report')
  await device.tap('close-sheet')

  await device.selectAnswer('correct')
  await capture('lesson-question')
  await device.tap('check-answer')
  await capture('lesson-correct')
  await device.continueLesson()
  for (const name of ['lesson-incorrect', 'lesson-worked-example']) {
    await device.answerItem('incorrect')
    await capture(name)
    await device.continueLesson()
  }
  await device.finishLesson()
  await capture('lesson-summary')
})

scenario('lesson without a voice', async ({ api, device, language, capture }) => {
  await device.signInChild(
    await api.createChild(await api.createAdult('parent', { locale: language })),
  )
  await device.startLesson('mathematics', FIRST_SKILL_ID)
  await device.tap('listen')
  await capture('lesson-voice-help')
})

scenario('lesson that cannot start', async ({ api, device, language, capture }) => {
  const activityFiles = /^\/catalog\/activities\//
  await device.network.hold(activityFiles)
  await device.signInChild(
    await api.createChild(await api.createAdult('parent', { locale: language })),
  )
  await device.tap('subject-mathematics', `skill-${FIRST_SKILL_ID}`)
  await capture('lesson-loading')
  await device.network.fail(activityFiles)
  for (const [name, route] of Object.entries({
    lesson: `/lesson/${FIRST_SKILL_ID}`,
    'skip-test': `/skip-test/${SECOND_SKILL_ID}`,
  })) {
    await device.open(route)
    await device.getByTestId('load-failure').waitFor()
    await capture(`${name}-error`)
  }
  await device.open('/lesson/removed-skill')
  await device.getByTestId('lesson-unavailable').waitFor()
  await capture('lesson-unavailable')
})

scenario('lesson that needs sound', async ({ api, device, language, capture }) => {
  // Every exercise of the catalog has enough silent items, so the response makes them all audio-only.
  await device.page.route(new RegExp(`/activities/${FIRST_SKILL_ID}`), async (route) => {
    const response = await route.fetch()
    const exercise = (await response.json()) as ExerciseFile
    const items = exercise.items.map((item) => ({ ...item, audioOnlyText: 'text' }))
    await route.fulfill({ response, json: { ...exercise, items } })
  })
  await device.signInChild(
    await api.createChild(await api.createAdult('parent', { locale: language })),
  )
  await device.tap('subject-mathematics', `skill-${FIRST_SKILL_ID}`)
  await device.getByTestId('sound-required').waitFor()
  await capture('lesson-sound-required')
})
