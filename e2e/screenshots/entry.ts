import { scenario } from '../support/screenshots'

scenario('welcome and code entry', async ({ device, capture }) => {
  await device.openWelcome()
  await capture('welcome')
  await device.tap('role-child', ...[...'K7M4R'].map((character) => `code-key-${character}`))
  await capture('code-entry')

  await device.network.drop()
  await device.enterCode('XYZ')
  await capture('code-entry-offline')
  await device.network.restore()

  await device.tap('code-key-backspace')
  await device.enterCode('2')
  await capture('code-entry-invalid')
  for (const code of ['22222222', '33333333', '44444444', '55555555']) await device.enterCode(code)
  await device.getByTestId('lockout').waitFor()
  await capture('code-entry-lockout')
})
