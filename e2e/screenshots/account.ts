import { scenario } from '../support/screenshots'

scenario('parent account', async ({ api, device, language, capture }) => {
  const email = `mohammed-abderrahmane.bennouna.${language}@fanous.test`
  const parent = await api.createAdult('parent', { email, locale: language })
  await api.createChild(parent)
  await device.signInAdult(parent)
  await device.tap('open-account')
  await capture('account')
  await device.tap('sign-out')
  await capture('account-sign-out')

  await device.tap('close-sheet', 'change-password')
  await device.fill({ 'current-password': 'not the password', 'new-password': 'another password' })
  await device.tap('submit-password')
  await device.page.getByRole('alert').first().waitFor()
  await capture('account-password-error')

  await device.tap('back', 'open-about')
  await capture('about')
  await device.tap('license-MIT')
  await capture('about-license')

  await device.tap('close-sheet', 'back')
  await device.network.goOffline()
  await device.tap('delete-account')
  await device.getByTestId('retry').waitFor()
  await capture('account-deletion-offline')
  await device.network.restore()
  await device.getByTestId('deletion-summary').waitFor()
  await capture('account-deletion')
})

scenario('school account', async ({ api, device, language, capture }) => {
  const administrator = await api.createAdult('school_admin', { locale: language })
  await api.createSchool(administrator)
  await device.signInAdult(administrator)
  await device.open('/account/deletion')
  await device.getByTestId('deletion-summary').waitFor()
  await capture('account-deletion-school')
})
