import { getBody } from '@fanous/api-client'
import { expect, inject, test } from 'vitest'

import { loadDemoData } from '../../src/seed/demoData'
import { SeedApi } from '../../src/seed/seedApi'

test('loading the demo data again gives the same logins and adds nothing', async () => {
  const api = new SeedApi(inject('apiUrl'))
  const expectedLogins = await loadDemoData(inject('apiUrl'))
  const client = api.createClient(await api.signInAdult('school@fanous.test'))
  const expectedDashboard = await getBody(client.GET('/school'))
  expect(
    expectedDashboard.classes.filter(({ averageMastery }) => averageMastery !== null),
  ).toHaveLength(3)
  expect(expectedLogins.filter((line) => line.includes('Child code'))).toHaveLength(7)

  expect(await loadDemoData(inject('apiUrl'))).toEqual(expectedLogins)
  expect(await getBody(client.GET('/school'))).toEqual(expectedDashboard)
})
