import { playHistory } from '../support/fixtures'
import { createAdministrator, listMathematicsSkillIds } from '../support/school'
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
  await device.tap('streak')
  await capture('streak-empty')
  await device.tap('close-sheet', 'tab-badges')
  await capture('badges-empty')
  await device.tap('tab-profile')
  await capture('profile-empty')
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
  // A phone bundles the map's scene, which the preview must fetch before it goes offline.
  await device.tap('subject-mathematics')
  await device
    .getByTestId('map-screen')
    .locator('img')
    .evaluate((image: HTMLImageElement) => image.decode())
  await device.tap('tab-home')
  await device.network.goOffline()
  await capture('home-offline')
  await device.tap('tab-profile')
  await capture('profile-offline', device.getByTestId('remove-profile'))
  await device.tap('tab-home')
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
  await device.getByTestId('sync-indicator').waitFor({ state: 'hidden' })
  await capture('home')
  await capture('home-end', device.getByTestId('open-quran'))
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
  await capture('badges-end', device.getByTestId(/^badge-/).last())
  await device.tap('tab-profile')
  await capture('profile')
  await device.tap('remove-profile')
  await capture('profile-remove')
})

scenario('secondary tabs', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  const child = await api.createChild(parent, {
    displayName: LONG_NAMES[language],
    grade: 11,
  })
  await playHistory(api, child, { dayCount: 10, lessonsPerDay: 3, accuracy: 0.9 })
  await device.signInChild(child)
  await capture('home-secondary')
  await capture('home-secondary-end', device.getByTestId(/^subject-/).last())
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

scenario('student with an assignment', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id: classId, students } = await api.createClass(administrator, {
    grade: 5,
    studentNames: [LONG_NAMES[language]],
  })
  const skillIds = await listMathematicsSkillIds(api, 5)
  const dueDate = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10)
  await api.createClient(administrator).POST('/assignments', {
    body: { id: crypto.randomUUID(), classId, skillId: skillIds[2]!, dueDate },
  })
  await device.signInChild(students[0]!)
  await capture('home-assignment')
  await device.tap('subject-mathematics')
  await capture('map-assignment')

  await device.network.drop(/^\/attempts/)
  await device.tap('tab-home', 'next-activity', 'start-lesson')
  await device.finishLesson()
  await device.open('/home')
  await device.getByTestId('sync-indicator').waitFor()
  await capture('home-pending-upload')
  await device.tap('tab-profile', 'remove-profile', 'confirm')
  await device.page.getByRole('alert').waitFor()
  await capture('profile-remove-blocked')
})

scenario('map without skills', async ({ api, device, language, capture }) => {
  await device.signInChild(
    await api.createChild(await api.createAdult('parent', { locale: language })),
  )
  await device.open('/path?subjectId=philosophy')
  await device.getByTestId('map-screen').waitFor()
  await capture('map-empty')
})
