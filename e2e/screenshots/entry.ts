import { LONG_NAMES, scenario } from '../support/screenshots'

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

scenario('adult PIN', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  const child = await api.createChild(parent)
  const enterPin = (pin: string): Promise<void> =>
    device.tap(...[...pin].map((digit) => `pin-key-${digit}`))
  await device.signInAdult(parent)
  await device.tap(`hand-over-${child.id}`)
  for (const pin of ['2580', '2581']) await enterPin(pin)
  await capture('parent-hand-over-mismatch')
  for (const pin of ['2580', '2580']) await enterPin(pin)
  await device.waitForChildHome()

  await device.tap('tab-profile', 'switch-child', 'role-parent', 'pin-key-1')
  await capture('unlock')
  await enterPin('111')
  await capture('unlock-error')
  for (const pin of ['2222', '3333', '4444', '5555']) await enterPin(pin)
  await device.getByTestId('lockout').waitFor()
  await capture('unlock-lockout')
})

scenario('code entry while the server fails', async ({ device, capture }) => {
  await device.openWelcome()
  await device.tap('role-child')
  await device.network.fail()
  await device.enterCode('K7M4RXYZ')
  await device.page.getByRole('alert').waitFor()
  await capture('code-entry-error')
  await device.open('/code')
  await device.network.hold()
  await device.enterCode('K7M4RXYZ')
  await capture('code-entry-loading')
})

scenario('remembered children', async ({ api, device, language, capture }) => {
  const parent = await api.createAdult('parent', { locale: language })
  await device.openWelcome()
  for (const displayName of [LONG_NAMES[language], 'Sami', 'سلمى', 'Yasmine']) {
    const child = await api.createChild(parent, { displayName })
    await device.tap('role-child')
    await device.enterCode(child.code)
    await device.waitForChildHome()
    await device.tap('tab-profile', 'remember-me', 'switch-child')
  }
  await capture('welcome-remembered')
})
