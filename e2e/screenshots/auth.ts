import { ADULT_DATA_PATHS, captureQueryStates } from '../support/queryStates'
import { scenario } from '../support/screenshots'

scenario('adult sign-in', async ({ api, device, capture }) => {
  const { email } = await api.createAdult('parent')
  await device.openWelcome()
  await device.tap('role-school')
  await capture('sign-in-school')
  await device.tap('back', 'role-parent')
  await capture('sign-in')

  await device.fill({ email, password: 'not the password' })
  await device.network.hold()
  await device.tap('submit-sign-in')
  await capture('sign-in-loading')
  await device.network.restore()
  await device.getByTestId('form-error').waitFor()
  await capture('sign-in-error')
  await device.network.drop()
  await device.tap('submit-sign-in')
  await device.getByTestId('form-error').waitFor()
  await capture('sign-in-offline')
  await device.network.restore()

  await device.tap('open-forgot-password')
  await capture('forgot-password')
  await device.network.goOffline()
  await device.tap('submit-forgot-password')
  await device.getByTestId('form-error').waitFor()
  await capture('forgot-password-offline')
  await device.network.restore()
  await device.tap('submit-forgot-password')
  await device.getByTestId('reset-link-sent').waitFor()
  await capture('forgot-password-sent')
})

scenario('adult sign-up', async ({ device, capture }) => {
  await device.openWelcome()
  await device.tap('role-parent', 'open-sign-up')
  await capture('sign-up')
  await device.fill({ email: 'nadia@example', password: 'short' })
  await device.tap('submit-sign-up')
  await capture('sign-up-error')

  await device.fill({ email: 'nadia@fanous.test', password: 'a long password' })
  await device.network.drop()
  await device.tap('consent', 'submit-sign-up')
  await device.getByTestId('form-error').waitFor()
  await capture('sign-up-offline')
})

scenario('privacy notice', async ({ device, capture }) => {
  await device.openWelcome()
  await device.network.hold(ADULT_DATA_PATHS)
  await captureQueryStates(device, capture, { privacy: '/privacy' })
  await device.open('/privacy')
  await device.getByTestId('privacy-section').first().waitFor()
  await capture('privacy')
})
