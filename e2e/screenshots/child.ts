import { playHistory } from '../support/fixtures'
import { LONG_NAMES, scenario } from '../support/screenshots'
import { installVoices } from '../support/speech'

scenario.beforeEach(({ page }) => installVoices(page))

scenario('first run', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  const child = await api.createChild(parent, { displayName: LONG_NAMES[language], grade: 0 })
  await device.openWelcome()
  await device.tap('role-child')
  await device.network.hold(/^\/catalog/)
  await device.enterCode(child.code)
  await device.getByTestId('loading').waitFor()
  await capture('home-loading')
  await device.network.restore()

  await device.getByTestId('introduction').waitFor()
  await capture('introduction-opening')
  await device.tap('next-page')
  await capture('introduction-guide')
  await device.tap('next-page', 'next-page', 'next-page', 'next-page')
  await capture('introduction-closing')
  await device.tap('next-page')
  await capture('home-empty')
})

scenario('home failures', async ({ api, device, language, capture }) => {
  const child = await api.createChild(await api.createAdult('parent', { locale: language }))
  await device.openWelcome()
  await device.tap('role-child')
  await device.network.fail(/^\/catalog/)
  await device.enterCode(child.code)
  await device.getByTestId('load-failure').waitFor()
  await capture('home-error')

  await device.network.restore()
  await device.network.drop(/^\/catalog\/activities/)
  await device.tap('retry')
  await device.waitForChildHome()
  await device.network.goOffline()
  await capture('home-offline')
  await device.tap('subject-mathematics')
  await capture('map-offline')
  await device.getByTestId('status-available').click()
  await capture('lesson-offline')
})

scenario('child tabs', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  const child = await api.createChild(parent, {
    displayName: language === 'ar' ? 'سلمى' : 'Sami',
    quranEnabled: true,
  })
  await playHistory(api, child, { dayCount: 6, lessonsPerDay: 2, subjectIds: ['mathematics'] })
  await device.signInChild(child)
  await capture('home')
  await device.tap('streak')
  await capture('streak')
  await device.tap('close-sheet', 'subject-mathematics')
  await capture('map')
  await device.tap('change-path')
  await capture('map-picker')
  await device.tap('path-french')
  await capture('map-new')
  await device.tap('tab-badges')
  await capture('badges')
  await device.tap('tab-profile')
  await capture('profile')
  await device.tap('remember-me', 'remove-profile')
  await capture('profile-remove')
  await device.tap('close-sheet', 'switch-child')
  await capture('welcome-remembered')
})

scenario('secondary tabs', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  const child = await api.createChild(parent, {
    displayName: language === 'ar' ? 'ياسمين' : 'Yasmine',
    grade: 11,
  })
  await playHistory(api, child, { dayCount: 10, lessonsPerDay: 3, accuracy: 0.9 })
  await device.signInChild(child)
  await capture('home-secondary')
  await device.tap('subject-mathematics')
  await capture('map-secondary')
  await device.getByTestId('status-locked').first().click()
  await capture('map-locked')
  await device.tap('start-skip-test')
  await device.getCurrentItem()
  await capture('skip-test')
  await device.finishLesson()
  await capture('skip-test-summary')
})
