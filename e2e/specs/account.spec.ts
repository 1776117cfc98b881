import { readFile } from 'node:fs/promises'

import type { Schemas } from '@fanous/api-client'
import type { Page } from '@playwright/test'

import { expect, playHistory, test } from '../support/fixtures'
import { waitForMail } from '../support/inbox'

const NEW_PASSWORD = 'كلمة سر جديدة 2027'

async function waitForResetLink(email: string, messageCount: number): Promise<string> {
  const { text } = await waitForMail(email, messageCount)
  return /http:\/\/\S+/.exec(text)![0]
}

async function hasPasswordForm(browserTab: Page, link: string): Promise<boolean> {
  await browserTab.goto(link)
  return (await browserTab.locator('input[type=password]').count()) > 0
}

test('a mailed link resets the password once, and replaces the link before it', async ({
  api,
  device,
  context,
}) => {
  const parent = await api.createAdult('parent', { locale: 'ar' })
  await device.openWelcome()
  await device.tap('role-parent')
  await device.fill({ email: parent.email })
  await device.tap('open-forgot-password', 'submit-forgot-password')
  const supersededLink = await waitForResetLink(parent.email, 1)
  await device.tap('request-again', 'submit-forgot-password')
  const link = await waitForResetLink(parent.email, 2)
  expect((await waitForMail(parent.email)).subject).toContain('فانوس')

  const browserTab = await context.newPage()
  expect(await hasPasswordForm(browserTab, supersededLink)).toBe(false)
  expect(await hasPasswordForm(browserTab, link)).toBe(true)
  expect(await hasPasswordForm(browserTab, link), 'opening the link does not use it up').toBe(true)
  for (const field of await browserTab.locator('input[type=password]').all())
    await field.fill(NEW_PASSWORD)
  await browserTab.getByRole('button').click()
  await expect(browserTab.locator('input[type=password]')).toHaveCount(0)
  expect(await hasPasswordForm(browserTab, link)).toBe(false)
  await browserTab.close()

  await device.tap('back-to-sign-in')
  await device.fill({ password: parent.password })
  await device.tap('submit-sign-in')
  await expect(device.getByTestId('form-error')).toBeVisible()
  await device.fill({ password: NEW_PASSWORD })
  await device.tap('submit-sign-in')
  await expect(device.getByTestId('parent-dashboard')).toBeVisible()
})

test('changing the password keeps this device signed in and signs the others out', async ({
  api,
  device,
}) => {
  const parent = await api.createAdult('parent')
  await device.signInAdult(parent)
  await device.tap('open-account', 'change-password')
  await device.fill({ 'current-password': parent.password, 'new-password': NEW_PASSWORD })
  await device.tap('submit-password')
  await expect(device.getByText('Mot de passe changé.')).toBeVisible()

  await device.open()
  await expect(device.getByTestId('add-child')).toBeVisible()
  await expect(api.createClient(parent).GET('/me')).rejects.toMatchObject({
    code: 'session_expired',
  })
})

test('choosing Arabic turns the portal right to left without a restart, and is saved', async ({
  api,
  device,
}) => {
  const parent = await api.createAdult('parent')
  await device.signInAdult(parent)
  await device.tap('open-account', 'account-language-ar')

  await expect(device.getByTestId('sign-out')).toContainText('تسجيل الخروج')
  await expect(device.getByTestId('sign-out')).toHaveCSS('direction', 'rtl')
  expect((await api.signInAdult(parent.email)).guardian.locale).toBe('ar')
})

test("the export file holds the account and each child's attempts", async ({ api, device }) => {
  const parent = await api.createAdult('parent')
  await playHistory(api, await api.createChild(parent, { displayName: 'ليلى' }), { dayCount: 2 })
  await device.signInAdult(parent)

  const download = device.page.waitForEvent('download')
  await device.tap('open-account', 'export-data')

  const actual: Schemas['AccountExport'] = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  )
  expect(actual.account.email).toBe(parent.email)
  expect(actual.children).toMatchObject([{ child: { displayName: 'ليلى' }, attempts: [{}, {}] }])
})

test('deleting the account asks for the password, signs the child out and frees the address', async ({
  api,
  device,
  createDevice,
}) => {
  const parent = await api.createAdult('parent')
  const childPhone = await createDevice()
  await childPhone.signInChild(await api.createChild(parent))
  await device.signInAdult(parent)
  await device.tap('open-account', 'delete-account')
  await expect(device.getByTestId('deletion-summary')).toContainText('tous vos enfants')

  await device.fill({ password: 'not the password' })
  await device.tap('submit-deletion')
  await expect(device.getByText('Ce mot de passe est incorrect.')).toBeVisible()
  await device.fill({ password: parent.password })
  await device.tap('submit-deletion')

  await expect(device.getByTestId('role-parent')).toBeVisible()
  await childPhone.open()
  await expect(childPhone.getByTestId('role-child')).toBeVisible()
  expect((await api.createAdult('parent', { email: parent.email })).guardian.id).not.toBe(
    parent.guardian.id,
  )
})

test("the privacy notice opens before sign-up and gives the operator's contact", async ({
  device,
}) => {
  await device.openWelcome()
  await device.tap('role-school', 'open-sign-up', 'open-privacy')
  await expect(device.getByText('privacy@fanous.test').first()).toBeVisible()
})
