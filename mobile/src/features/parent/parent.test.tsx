import { getBody } from '@fanous/api-client'
import { screen } from 'expo-router/testing-library'

import { fillFields, pressInTurn, setUpAdult } from '../../../tests/adultAccount'
import { createErrorResponse, type FakeRoutes } from '../../../tests/fakeApi'
import { advanceTime } from '../../../tests/renderApp'

function readAccessCode(): string {
  return String(screen.getByTestId('access-code').props.accessibilityLabel).replace(/^.*:| /g, '')
}

test('the code of a new child stays in secure storage until the parent confirms it', async () => {
  const { api, services, renderSignedIn } = await setUpAdult()
  await renderSignedIn()
  await pressInTurn('add-child')
  await fillFields({ 'child-name': '  Sami \u200F test ' })
  await pressInTurn('grade-stage-middle', 'grade-8', 'submit-child')
  const code = readAccessCode()
  expect((await api.signInChild({ code })).profile).toMatchObject({
    displayName: 'Sami test',
    grade: 8,
  })
  expect([...services.storedSecrets.values()].join()).toContain(code)
  await advanceTime(2000)
  expect([...services.storedFiles.values()].join()).not.toContain(code)

  await pressInTurn('confirm-code')

  expect([...services.storedSecrets.values()].join()).not.toContain(code)
  expect(screen.getByText('No activity yet')).toBeVisible()
})

test('the form names an overlong name and a missing level', async () => {
  const { renderSignedIn } = await setUpAdult()
  await renderSignedIn('/parent/children/new')
  await fillFields({ 'child-name': 'a'.repeat(31) })
  await pressInTurn('submit-child')
  expect(screen.getByText('Use at most 30 characters.')).toBeVisible()
  expect(screen.getByText('Choose a school level.')).toBeVisible()
})

test('retrying a new code repeats the idempotency key, and the next code has another', async () => {
  const idempotencyKeys: string[] = []
  const routes: FakeRoutes = {}
  const { api, adult, renderSignedIn } = await setUpAdult(routes)
  const { id: childId, displayName } = await api.createChild(adult)
  routes['POST /access-codes'] = async (request) =>
    idempotencyKeys.push((await request.json()).idempotencyKey) === 1
      ? createErrorResponse(500, 'internal')
      : { codes: [{ childId, displayName, code: 'K7MP3XQ9' }] }
  await renderSignedIn()

  await pressInTurn(`new-code-${childId}`, 'confirm', 'confirm')
  await advanceTime()
  expect(readAccessCode()).toBe('K7MP3XQ9')
  await pressInTurn('confirm-code', `new-code-${childId}`, 'confirm')

  expect(idempotencyKeys[1]).toBe(idempotencyKeys[0])
  expect(idempotencyKeys[2]).not.toBe(idempotencyKeys[0])
})

test('a failed save keeps the edits and says why', async () => {
  const { api, adult, renderSignedIn } = await setUpAdult({
    'PATCH /children/{id}': createErrorResponse(500, 'internal'),
  })
  const child = await api.createChild(adult)
  await renderSignedIn(`/parent/children/${child.id}/settings`)
  await fillFields({ 'child-name': 'Samir' })
  await pressInTurn('save-child')
  expect(screen.getByTestId('form-error')).toBeVisible()
  expect(screen.getByTestId('child-name')).toHaveDisplayValue('Samir')
})

test('deleting a child removes the card and what the device holds of that child', async () => {
  const { api, adult, services, renderSignedIn } = await setUpAdult()
  const child = await api.createChild(adult)
  services.storedFiles.set(`children/${child.id}/drawings/1.png`, 'drawing')
  const app = await renderSignedIn()

  await pressInTurn(`child-settings-${child.id}`, 'delete-child', 'confirm')
  await advanceTime(2000)

  expect(app.getPathname()).toBe('/parent')
  expect(screen.getByText('Add your first child')).toBeVisible()
  expect([...services.storedFiles].join()).not.toContain(child.id)
  expect((await getBody(api.createClient(adult).GET('/children'))).children).toEqual([])
})

test('closing the PIN sheet halfway hands nothing over', async () => {
  const { api, adult, renderSignedIn } = await setUpAdult()
  const child = await api.createChild(adult)
  const { runtime } = await renderSignedIn()
  await pressInTurn(
    `hand-over-${child.id}`,
    ...[...'2580'].map((digit) => `pin-key-${digit}`),
    'close-sheet',
  )
  await advanceTime()
  expect(runtime.sessionStore.getState()).toMatchObject({
    hasAdultPin: false,
    active: { type: 'adult' },
  })
})

test.each(['code', 'settings'])(
  'the %s screen of an unknown child leads to the dashboard',
  async (route) => {
    const { adult, renderSignedIn } = await setUpAdult()
    await renderSignedIn(`/parent/children/${adult.guardian.id}/${route}`)
    await pressInTurn('open-dashboard')
    expect(screen.getByTestId('parent-dashboard')).toBeVisible()
  },
)
