import { listSubjectsForGrade } from '@fanous/domain'

import { expect, test } from '../support/fixtures'

test('acceptance check 2: a code opens the home of its grade, without Quran reading', async ({
  api,
  device,
}) => {
  const child = await api.createChild(await api.createAdult('parent'), { grade: 2 })
  const expected = listSubjectsForGrade((await api.getCatalog()).subjects, 2).map(
    ({ id }) => `subject-${id}`,
  )

  await device.signInChild(child)

  const actual = await device
    .getByTestId(/^subject-/)
    .evaluateAll((tiles) => tiles.map((tile) => tile.dataset.testid))
  expect(actual).toEqual(expected)
  expect(actual).not.toContain('subject-history')
  await expect(device.getByTestId('open-quran')).toBeHidden()
})

test('acceptance check 3: five wrong codes lock the entry for five minutes', async ({
  api,
  device,
  page,
}) => {
  const child = await api.createChild(await api.createAdult('parent'))
  await device.openWelcome()
  await device.tap('role-child')
  const firstRequest = page.waitForRequest((request) => request.method() === 'POST')

  for (const character of '23456')
    await device.enterCode(child.code.slice(0, 4) + character.repeat(4))

  await expect(device.getByTestId('lockout-countdown')).toHaveText(/^(5:00|4:[45]\d)$/)
  await expect(device.getByTestId(`code-key-${child.code[0]}`)).toBeDisabled()
  const { installationId } = (await firstRequest).postDataJSON()
  await expect(
    api.createClient().POST('/auth/code', { body: { code: child.code, installationId } }),
  ).rejects.toMatchObject({ status: 423 })
  await device.open('/code')
  await expect(device.getByTestId('lockout')).toBeVisible()
})

test('a code already used on the device works without a connection, and another does not', async ({
  api,
  device,
}) => {
  const parent = await api.createAdult('parent')
  const knownChild = await api.createChild(parent, { displayName: 'Sami' })
  const newChild = await api.createChild(parent, { displayName: 'Lina' })
  await device.signInChild(knownChild)
  await device.tap('tab-profile', 'switch-child', 'role-child')
  await device.network.goOffline()

  await device.enterCode(newChild.code)
  await expect(device.getByTestId('code-message')).toContainText('Internet')
  await device.tap('back', 'role-child')
  await device.enterCode(knownChild.code)

  await expect(device.getByTestId('greeting')).toContainText('Sami')
})
