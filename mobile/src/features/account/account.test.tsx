import type { Schemas } from '@fanous/api-client'
import { screen } from 'expo-router/testing-library'

import { fillFields, pressInTurn, setUpAdult } from '../../../tests/adultAccount'
import { createErrorResponse, type FakeRoutes } from '../../../tests/fakeApi'
import { advanceTime } from '../../../tests/renderApp'

test("signing out warns of unconfirmed codes, then clears the adult's secrets and cached data", async () => {
  const { api, adult, services, renderSignedIn } = await setUpAdult()
  const child = await api.createChild(adult, { displayName: 'Sami' })
  const app = await renderSignedIn()
  await pressInTurn(`new-code-${child.id}`, 'confirm')
  await advanceTime(2000)
  expect([...services.storedFiles.values()].join()).toContain('Sami')

  await pressInTurn('back', 'open-account', 'sign-out')
  expect(screen.getByText(/have not been noted yet/)).toBeVisible()
  await pressInTurn('confirm')
  await advanceTime(2000)

  expect(app.getPathname()).toBe('/welcome')
  expect([...services.storedSecrets.keys()]).toEqual([])
  expect([...services.storedFiles.values()].join()).not.toContain('Sami')
})

test('a wrong current password is reported beside its field and signs nobody out', async () => {
  const { renderSignedIn } = await setUpAdult()
  const app = await renderSignedIn('/account/password')
  await fillFields({ 'current-password': 'not the password', 'new-password': 'another password' })
  await pressInTurn('submit-password')
  expect(screen.getByText('This password is not correct.')).toBeVisible()
  expect(app.getPathname()).toBe('/account/password')
})

test('the language stays as it was when the change cannot be saved', async () => {
  const { renderSignedIn } = await setUpAdult({ 'PATCH /me': createErrorResponse(500, 'internal') })
  const { runtime } = await renderSignedIn('/account')
  await pressInTurn('account-language-ar')
  expect(screen.getByTestId('account-language-en')).toBeChecked()
  expect(runtime.toastStore.getState().toast?.tone).toBe('warning')
})

test.each([
  [1, /its classes and all its students/],
  [2, /stay with the other administrators/],
])(
  'deletion says what happens to a school with %i administrators',
  async (administratorCount, expected) => {
    const routes: FakeRoutes = {}
    const { api, adult, renderSignedIn } = await setUpAdult(routes, 'school_admin')
    const school = await api.createSchool(adult)
    const administrators: Schemas['Administrator'][] = Array(administratorCount).fill(
      adult.guardian,
    )
    routes['GET /me'] = { ...adult.guardian, schoolId: school.id }
    routes['GET /school'] = { school, administrators, classes: [] }
    await renderSignedIn('/account/deletion')
    expect(screen.getByText(expected)).toBeVisible()
  },
)
