import { findFirstSkill } from '../support/catalog'
import { playHistory } from '../support/fixtures'
import { LONG_NAMES, scenario } from '../support/screenshots'

scenario('parent adds a first child', async ({ api, device, language, capture }) => {
  await device.network.hold(/^\/children/)
  await device.signInAdult(await api.createAdult('parent', { locale: language }))
  await capture('parent-dashboard-loading')
  await device.network.restore()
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
  await playHistory(api, await api.createChild(parent, { displayName: firstName }), {
    dayCount: 7,
    lessonsPerDay: 4,
    subjectIds: ['mathematics'],
  })
  const child = await api.createChild(parent, { displayName: LONG_NAMES[language] })
  const skillId = (await findFirstSkill(api, 'mathematics', 2)).id
  await playHistory(api, child, { skillId, dayCount: 7, endDaysAgo: 3, accuracy: 0.35 })
  await api.createChild(parent, { displayName: lastName, grade: 0 })

  await device.network.fail(/^\/children/)
  await device.signInAdult(parent)
  await device.getByTestId('retry').waitFor()
  await capture('parent-dashboard-error')
  await device.network.restore()
  await device.open()
  await device.getByTestId(`child-card-${child.id}`).waitFor()
  await capture('parent-dashboard')
  await device.network.goOffline()
  await capture('parent-dashboard-offline')
  await device.network.restore()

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
