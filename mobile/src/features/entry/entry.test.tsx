import { screen } from 'expo-router/testing-library'

import { pressInTurn } from '../../../tests/adultAccount'
import { answerItems, setUpChild } from '../../../tests/childAccount'
import { advanceTime, renderApp } from '../../../tests/renderApp'

const FIVE_MINUTES_MS = 300_000

const enterCode = (code: string): Promise<void> =>
  pressInTurn(...[...code].map((character) => `code-key-${character}`), 'submit-code')
const enterPin = (pin: string): Promise<void> =>
  pressInTurn(...[...pin].map((digit) => `pin-key-${digit}`))

test('choosing Arabic changes the text and the direction at once', async () => {
  await renderApp((await setUpChild()).services)

  await pressInTurn('language-ar')

  expect(screen.getByText('ولي الأمر')).toHaveStyle({ writingDirection: 'rtl' })
})

test.each([true, false])(
  'five wrong codes lock the pad until the countdown ends (connected: %s)',
  async (isConnected) => {
    const { services, child, renderSignedIn } = await setUpChild()
    await renderSignedIn()
    await pressInTurn('tab-profile', 'switch-child')
    services.setConnected(isConnected)
    await pressInTurn('role-child')

    for (let count = 0; count < 5; count++) await enterCode('22222222')
    expect(screen.getByTestId('lockout-countdown')).toHaveTextContent(/^(5:00|4:59)$/)

    await advanceTime(FIVE_MINUTES_MS + 1000)
    await enterCode(child.code)
    expect(screen.getByTestId('child-home')).toBeOnTheScreen()
  },
)

test('a remembered child returns with a tap', async () => {
  const { child, renderSignedIn } = await setUpChild()
  await renderSignedIn()

  await pressInTurn('tab-profile', 'remember-me', 'switch-child', `remembered-${child.id}`)

  expect(screen.getByTestId('greeting')).toHaveTextContent(/Sami/)
})

test('a student is switched out after ten idle minutes', async () => {
  const { api, services } = await setUpChild()
  const administrator = await api.createAdult('school_admin', { locale: 'en' })
  await api.createSchool(administrator)
  const { students } = await api.createClass(administrator, { studentNames: ['Aya'] })
  await renderApp(services, {
    prepare: ({ childSessions }) => childSessions.signInWithCode(students[0]!.code),
  })

  await advanceTime(2 * FIVE_MINUTES_MS - 30_000)
  expect(screen.queryByTestId('welcome')).toBeNull()
  await advanceTime(60_000)

  expect(screen.getByTestId('welcome')).toBeOnTheScreen()
})

test('a profile with unsent work cannot be removed until that work is sent', async () => {
  const { services, child, renderSignedIn } = await setUpChild()
  await renderSignedIn()
  services.setConnected(false)
  await pressInTurn('next-activity', 'start-lesson')
  await answerItems(8)

  await pressInTurn('close-summary', 'tab-profile', 'remove-profile', 'confirm')
  expect(screen.getByText(/not been sent yet/)).toBeOnTheScreen()

  services.setConnected(true)
  await pressInTurn('confirm')
  await advanceTime()
  expect(screen.getByTestId('welcome')).toBeOnTheScreen()
  expect([...services.storedSecrets.keys()].filter((key) => key.includes(child.id))).toEqual([])
})

describe('adult PIN', () => {
  async function openPinScreen(): ReturnType<typeof renderApp> {
    const { services, parent } = await setUpChild()
    const app = await renderApp(services, {
      async prepare({ adultSession, childSessions }) {
        await adultSession.start(parent)
        await adultSession.setPin('2468')
        await childSessions.switchOut()
      },
    })
    await pressInTurn('role-parent')
    return app
  }

  test('the right PIN opens the portal', async () => {
    const app = await openPinScreen()

    await enterPin('2468')

    expect(app.getPathname()).toBe('/parent')
  })

  test('five wrong PINs start a lockout', async () => {
    const app = await openPinScreen()

    for (let count = 0; count < 5; count++) await enterPin('1111')

    expect(screen.getByTestId('lockout')).toBeOnTheScreen()
    expect(await app.runtime.adultSession.unlock('2468')).toMatchObject({ outcome: 'locked' })
  })
})
