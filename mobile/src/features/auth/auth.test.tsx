import { screen } from 'expo-router/testing-library'

import { fillFields, pressInTurn, setUpAdult } from '../../../tests/adultAccount'
import { renderApp } from '../../../tests/renderApp'

test('sign-up needs the consent box, which starts unticked', async () => {
  const { services, api } = await setUpAdult()
  const app = await renderApp(services, { initialUrl: '/auth/sign-up?role=parent' })
  expect(screen.getByTestId('consent')).not.toBeChecked()

  await fillFields({ email: ' Nadia@example.ma ', password: 'fanous-test' })
  await pressInTurn('submit-sign-up')
  expect(screen.getByText('Tick the box to create the account.')).toBeVisible()

  await pressInTurn('consent', 'submit-sign-up')
  expect(app.getPathname()).toBe('/parent')
  expect((await api.signInAdult('nadia@example.ma')).guardian).toMatchObject({
    role: 'parent',
    locale: 'en',
  })
})

test('a school attests that it has informed parents', async () => {
  const { services } = await setUpAdult()
  await renderApp(services, { initialUrl: '/auth/sign-up?role=school_admin' })
  expect(screen.getByTestId('consent')).toHaveTextContent(/the school has informed parents/)
})

test('sign-up says beside the field that an address is taken', async () => {
  const { services, adult } = await setUpAdult()
  await renderApp(services, { initialUrl: '/auth/sign-up' })
  await fillFields({ email: adult.email, password: 'another password' })
  await pressInTurn('consent', 'submit-sign-up')
  expect(screen.getByText(/already has an account/)).toBeVisible()
  expect(screen.queryByTestId('form-error')).toBeNull()
})

test('a wrong password is reported inline and keeps the address', async () => {
  const { services, adult } = await setUpAdult()
  const app = await renderApp(services, { initialUrl: '/auth/sign-in' })
  await fillFields({ email: adult.email, password: 'not the password' })
  await pressInTurn('submit-sign-in')
  expect(screen.getByTestId('form-error')).toHaveTextContent(/password/)
  expect(screen.getByTestId('email')).toHaveDisplayValue(adult.email)
  expect(app.getPathname()).toBe('/auth/sign-in')
})

test('a parent who came in through School still reaches the parent dashboard', async () => {
  const { services, adult } = await setUpAdult()
  const app = await renderApp(services, { initialUrl: '/auth/sign-in?role=school_admin' })
  await fillFields({ email: adult.email, password: adult.password })
  await pressInTurn('submit-sign-in')
  expect(app.getPathname()).toBe('/parent')
})

test('the reset form starts with the typed address and does not say whether it has an account', async () => {
  const { services } = await setUpAdult()
  await renderApp(services, { initialUrl: '/auth/sign-in' })
  await fillFields({ email: 'nobody@example.ma' })
  await pressInTurn('open-forgot-password', 'submit-forgot-password')
  expect(screen.getByText(/If nobody@example.ma has an account/)).toBeVisible()
})
