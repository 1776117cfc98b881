import { findFirstSkill } from '../support/catalog'
import { playHistory } from '../support/fixtures'
import { ADULT_DATA_PATHS, captureQueryStates } from '../support/queryStates'
import { LONG_NAMES, scenario } from '../support/screenshots'
import { scrollToTop } from '../support/scrolling'

scenario('parent adds a first child', async ({ api, device, language, capture }) => {
  await device.signInAdult(await api.createAdult('parent', { locale: language }))
  await device.getByTestId('add-child').waitFor()
  await capture('parent-dashboard-empty')

  await device.tap('add-child')
  await capture('add-child')
  await device.tap('submit-child')
  await capture('add-child-error')
  await device.fill({ 'child-name': LONG_NAMES[language] })
  await device.tap('grade-stage-high', 'quran-enabled')
  await device.network.goOffline()
  await device.tap('submit-child')
  await device.getByTestId('form-error').waitFor()
  await capture('add-child-offline')
  await device.network.restore()
  await device.tap('submit-child')
  await device.readAccessCode()
  await capture('child-code')
  await device.tap('back')
  await capture('parent-dashboard-pending-code')
})

scenario('parent dashboard and child settings', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  const [firstName, lastName] = language === 'ar' ? ['سامي', 'ليلى'] : ['Sami', 'Leïla']
  const firstChild = await api.createChild(parent, { displayName: firstName })
  await playHistory(api, firstChild, {
    dayCount: 7,
    lessonsPerDay: 4,
    subjectIds: ['mathematics'],
  })
  const child = await api.createChild(parent, { displayName: LONG_NAMES[language] })
  const skillId = (await findFirstSkill(api, 'mathematics', 2)).id
  await playHistory(api, child, { skillId, dayCount: 7, endDaysAgo: 3, accuracy: 0.35 })
  await api.createChild(parent, { displayName: lastName, grade: 0 })

  await device.network.hold(ADULT_DATA_PATHS)
  await device.signInAdult(parent)
  await captureQueryStates(device, capture, { 'parent-dashboard': '/parent' })
  await device.open()
  await device.getByTestId(`child-card-${child.id}`).waitFor()
  await capture('parent-dashboard')
  await scrollToTop(device.getByTestId(`child-card-${child.id}`))
  await capture('parent-dashboard-support')

  await device.tap(`open-child-${firstChild.id}`, 'practise-next')
  await device.getByTestId('withdraw-assignment').waitFor()
  await capture('progress-assigned')
  await device.tap('mastered-skills')
  await capture('progress-mastered-skills')
  await device.tap('close-sheet', 'back')

  await device.tap(`hand-over-${child.id}`, 'pin-key-1')
  await capture('parent-hand-over')
  await device.tap('close-sheet', `child-settings-${child.id}`)
  await capture('child-settings')
  await device.tap('new-code')
  await capture('child-settings-new-code')
  await device.tap('close-sheet', 'delete-child')
  await device.network.fail(/^\/deletions/)
  await device.tap('confirm')
  await capture('child-settings-deletion-error')
  await device.tap('close-sheet', 'quran-enabled', 'back')
  await capture('child-settings-unsaved')
})

scenario('parent child states', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  const { id } = await api.createChild(parent, { displayName: LONG_NAMES[language] })
  await device.network.hold(ADULT_DATA_PATHS)
  await device.signInAdult(parent)
  await captureQueryStates(device, capture, { 'child-settings': `/parent/children/${id}/settings` })

  await device.open(`/parent/children/${id}/code`)
  await capture('child-code-empty')
  await device.open(`/parent/children/${parent.guardian.id}/settings`)
  await capture('child-settings-empty')
})
