import { getBody } from '@fanous/api-client'

import { expect, playHistory, test } from '../support/fixtures'

test.use({ language: 'en' })

const ACCESS_CODE_PATTERN = /^[2-9A-HJKMNP-Z]{8}$/

test('acceptance check 1: adding a child shows an 8-character code and a card with no activity', async ({
  api,
  device,
}) => {
  await device.signInAdult(await api.createAdult('parent', { locale: 'en' }))
  await expect(device.getByText('Add your first child')).toBeVisible()

  await device.tap('add-child')
  await device.fill({ 'child-name': 'Sami-test' })
  await device.tap('grade-2', 'content-language-fr', 'submit-child')
  const code = await device.readAccessCode()
  await device.tap('confirm-code')

  expect(code).toMatch(ACCESS_CODE_PATTERN)
  await expect(device.getByTestId(/^child-card-/)).toContainText(
    /Sami-test.*Primary 2.*No activity yet/,
  )
  const { profile } = await api.signInChild({ code })
  expect(profile).toMatchObject({
    displayName: 'Sami-test',
    grade: 2,
    contentLanguage: 'fr',
    quranEnabled: false,
  })
})

test('acceptance check 9: Quran reading and Arabic reach the child when home reopens', async ({
  api,
  device,
  createDevice,
}) => {
  const parent = await api.createAdult('parent', { locale: 'en' })
  const child = await api.createChild(parent, { contentLanguage: 'fr' })
  const childPhone = await createDevice()
  await childPhone.signInChild(child)
  await expect(childPhone.getByTestId('open-quran')).toBeHidden()
  await expect(childPhone.getByTestId('subject-mathematics')).toHaveCSS('direction', 'ltr')
  await childPhone.tap('subject-mathematics')

  await device.signInAdult(parent)
  await device.tap(
    `child-settings-${child.id}`,
    'quran-enabled',
    'content-language-ar',
    'save-child',
  )
  await expect(device.getByText('Changes saved.')).toBeVisible()
  await childPhone.tap('back')

  await expect(childPhone.getByTestId('open-quran')).toBeVisible()
  await expect(childPhone.getByTestId('subject-mathematics')).toHaveCSS('direction', 'rtl')
})

test('acceptance check 11: a new code signs the child out, and the old code is refused', async ({
  api,
  device,
  createDevice,
}) => {
  const parent = await api.createAdult('parent', { locale: 'en' })
  const child = await api.createChild(parent)
  const childPhone = await createDevice()
  await childPhone.signInChild(child)
  await childPhone.tap('subject-mathematics')

  await device.signInAdult(parent)
  await device.tap(`new-code-${child.id}`, 'confirm')
  const newCode = await device.readAccessCode()
  await childPhone.tap('back')

  await childPhone.tap('role-child')
  const refusal = childPhone.page.waitForResponse(/\/auth\/code$/)
  await childPhone.enterCode(child.code)
  expect((await refusal).status()).toBe(401)
  await childPhone.signInChild({ code: newCode })
})

test('a lost response creates one child, with the name as last typed', async ({ api, device }) => {
  const parent = await api.createAdult('parent', { locale: 'en' })
  await device.signInAdult(parent)
  await device.tap('add-child')
  await device.fill({ 'child-name': 'Sani' })
  await device.network.loseResponses(/^\/children$/)
  await device.tap('grade-2', 'submit-child')
  await expect(device.getByTestId('form-error')).toBeVisible()

  await device.network.restore()
  await device.fill({ 'child-name': 'Sami' })
  await device.tap('submit-child')
  const { profile } = await api.signInChild({ code: await device.readAccessCode() })

  const { children } = await getBody(api.createClient(parent).GET('/children'))
  expect(children).toMatchObject([{ id: profile.id, displayName: 'Sami' }])
})

test('a code survives a restart until the parent confirms it, and is then gone', async ({
  api,
  device,
}) => {
  await device.signInAdult(await api.createAdult('parent', { locale: 'en' }))
  await device.tap('add-child')
  await device.fill({ 'child-name': 'Aya' })
  await device.tap('grade-stage-preschool', 'submit-child')
  const expected = await device.readAccessCode()

  await device.open()
  await device.getByTestId(/^show-code-/).click()
  expect(await device.readAccessCode()).toBe(expected)

  await device.tap('confirm-code')
  await device.open()
  await expect(device.getByTestId(/^child-card-/)).toBeVisible()
  await expect(device.getByTestId(/^show-code-/)).toBeHidden()
})

test('leaving the settings with unsaved changes asks first', async ({ api, device }) => {
  const parent = await api.createAdult('parent', { locale: 'en' })
  const child = await api.createChild(parent, { displayName: 'Sami' })
  await device.signInAdult(parent)
  await device.tap(`child-settings-${child.id}`)
  await device.fill({ 'child-name': 'Samir' })

  await device.tap('back', 'close-sheet')
  await expect(device.getByTestId('child-name')).toHaveValue('Samir')
  await expect(device.getByTestId('confirm')).toBeHidden()
  await device.tap('back', 'confirm')

  await expect(device.getByTestId(`child-card-${child.id}`)).not.toContainText('Samir')
})

test('deleting a child removes the card at once, and the worker purges the rows', async ({
  api,
  device,
  queryDatabase,
}) => {
  const parent = await api.createAdult('parent', { locale: 'en' })
  const child = await api.createChild(parent)
  await playHistory(api, child)
  await device.signInAdult(parent)

  await device.tap(`child-settings-${child.id}`, 'delete-child', 'confirm')

  await expect(device.getByText('Add your first child')).toBeVisible()
  await expect(api.signInChild(child)).rejects.toMatchObject({ code: 'invalid_code' })
  await expect
    .poll(() => queryDatabase('SELECT id FROM children WHERE id = $1', [child.id]), {
      timeout: 90_000,
    })
    .toEqual([])
})

test('without Internet the dashboard opens from its cache, with the time of the data', async ({
  api,
  device,
}) => {
  const parent = await api.createAdult('parent', { locale: 'en' })
  const child = await api.createChild(parent)
  await playHistory(api, child)
  await device.signInAdult(parent)
  await expect(device.getByTestId('child-points')).toContainText('100')
  // The cache is written to its file at most once a second.
  await device.page.waitForTimeout(2500)

  await device.network.drop()
  await device.open()

  await expect(device.getByTestId('child-points')).toContainText('100')
  await expect(device.getByText(/As of \d\d:\d\d/)).toBeVisible()
})

test('handing the phone over needs a PIN and no code, and the PIN then guards the portal', async ({
  api,
  device,
}) => {
  const parent = await api.createAdult('parent', { locale: 'en' })
  const child = await api.createChild(parent)
  const enterPin = (pin: string) => device.tap(...[...pin].map((digit) => `pin-key-${digit}`))
  await device.signInAdult(parent)

  await device.tap(`hand-over-${child.id}`)
  await enterPin('2580')
  await enterPin('2581')
  await expect(device.getByText('The two PINs differ. Start again.')).toBeVisible()
  await enterPin('2580')
  await enterPin('2580')
  await device.waitForChildHome()

  await device.open('/parent')
  await device.waitForChildHome()
  await expect(device.getByTestId('parent-dashboard')).toBeHidden()
})
