import { scenario } from '../support/screenshots'
import { FIRST_SKILL_ID } from '../support/skills'
import { installVoices } from '../support/speech'

scenario('lesson', async ({ api, device, language, capture }) => {
  await installVoices(device.page)
  const parent = await api.createAdult('parent', { locale: language })
  await device.signInChild(
    await api.createChild(parent, { displayName: language === 'ar' ? 'سلمى' : 'Sami' }),
  )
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
