import { readFile } from 'node:fs/promises'

import { formatAccessCode, isAccessCodeValid } from '@fanous/domain'

import { expect, test } from '../support/fixtures'
import { createAdministrator, openClass, readAccessCodes } from '../support/school'

const MASSAR_LIST = [
  'ر.ت\tالرمز\tالنسب\tالإسم\tالنوع\tتاريخ الإزدياد\tمكان الازدياد',
  '1\tJ100000001\tالزروالي\tسلمى\tأنثى\t2017-03-14\tفاس',
  '2\tR100000002\tأيت بلال\tمحمد أمين\tذكر\t2017-11-02\tأكادير',
].join('\n')

test('acceptance check 10: three pasted names become students with unique codes and a code sheet', async ({
  api,
  device,
  page,
}) => {
  const administrator = await api.createAdult('school_admin')
  await device.signInAdult(administrator)
  await device.fill({ 'school-name': 'École Al Amal', 'school-city': 'Fès' })
  await device.tap('submit-school', 'create-class')
  await device.fill({ 'class-name': '4 A' })
  await device.tap('grade-4', 'submit-class')
  await expect(device.getByTestId('no-students')).toBeVisible()

  await device.tap('paste-list')
  await device.fill({ 'roster-text': '1. Aya\n2. <b>Omar</b>\n3. سلمى' })
  await device.tap('review-names', 'submit-students')

  const codes = await readAccessCodes(device)
  expect(new Set(codes.filter(isAccessCodeValid)).size).toBe(3)
  await device.tap('print-code-sheet')
  const sheet = page.frameLocator('#print-frame')
  await expect(sheet.locator('.name')).toHaveText(['<b>Omar</b>', 'Aya', 'سلمى'])
  await expect(sheet.locator('.code')).toHaveText(codes.map(formatAccessCode))
  const { profile } = await api.signInChild({ code: codes[1]! })
  expect(profile).toMatchObject({ displayName: 'Aya', grade: 4 })

  await device.tap('back')
  await expect(device.getByTestId(/^student-[0-9a-f]{8}-/)).toHaveCount(3)
})

test('a Massar list is sent as names only, and a retry after a lost response creates nobody twice', async ({
  api,
  device,
  page,
}) => {
  const administrator = await createAdministrator(api)
  const { id } = await api.createClass(administrator)
  await openClass(device, administrator, id)
  await device.tap('paste-list')
  await device.fill({ 'roster-text': MASSAR_LIST })
  await device.tap('review-names')

  let requestBody = ''
  let lostCodes: string[] = []
  await page.route(
    '**/students/bulk',
    async (route) => {
      requestBody = route.request().postData() ?? ''
      const { codes } = await (await route.fetch()).json()
      lostCodes = codes.map(({ code }: { code: string }) => code)
      await route.abort()
    },
    { times: 1 },
  )
  await device.tap('submit-students')
  await expect(device.getByTestId('form-error')).toBeVisible()
  await device.tap('submit-students')

  expect((await readAccessCodes(device)).sort()).toEqual(lostCodes.sort())
  expect(requestBody).not.toMatch(/J100000001|2017-03-14|أنثى|فاس/)
  const { data } = await api
    .createClient(administrator)
    .GET('/classes/{id}/report', { params: { path: { id } } })
  expect(data?.students.map(({ displayName }) => displayName).sort()).toEqual([
    'سلمى الزروالي',
    'محمد أمين أيت بلال',
  ])
})

test('a new code replaces the old one, and stays on the device until it is confirmed', async ({
  api,
  device,
  page,
}) => {
  const administrator = await createAdministrator(api)
  const { id, students } = await api.createClass(administrator, { studentNames: ['Aya', 'Omar'] })
  await openClass(device, administrator, id)
  await device.tap('open-code-sheet', `select-${students[0]!.id}`, 'reissue-codes', 'confirm')
  const codes = await readAccessCodes(device)

  await expect(api.signInChild(students[0]!)).rejects.toMatchObject({ status: 401 })
  expect((await api.signInChild(students[1]!)).profile.displayName).toBe('Omar')
  await page.reload()
  expect(await readAccessCodes(device)).toEqual(codes)

  await device.tap('confirm-codes-noted', 'confirm')
  await page.waitForURL((url) => !url.pathname.endsWith('/codes'))
  await device.open(`/school/classes/${id}/codes`)
  await expect(device.getByTestId('reissue-codes')).toBeVisible()
})

test('a student is renamed, moved and deleted', async ({ api, device }) => {
  const administrator = await createAdministrator(api)
  const { id, students } = await api.createClass(administrator, { studentNames: ['Aya'] })
  const otherClass = await api.createClass(administrator, { name: '2 B', studentNames: ['Omar'] })
  const student = students[0]!
  await openClass(device, administrator, id)
  await device.tap(`student-${student.id}`, 'open-child-settings')
  await device.fill({ 'child-name': 'Aya Tazi' })
  await device.tap('save')
  await expect(device.getByText('Modifications enregistrées')).toBeVisible()

  await device.tap('move-student', `move-to-${otherClass.id}`, 'confirm')
  await expect(device.getByText('Nouvelle classe')).toBeVisible()
  await device.tap('back', 'back')
  await expect(device.getByTestId('no-students')).toBeVisible()
  await device.tap('back', `class-${otherClass.id}`)
  await expect(device.getByTestId(`student-${student.id}`)).toContainText('Aya Tazi')

  await device.tap(`student-${student.id}`, 'open-child-settings', 'delete-student', 'confirm')
  await expect(device.getByTestId(/^student-[0-9a-f]{8}-/)).toHaveText([/Omar/])
})

test('a class moves up a grade with its codes, then hands its students to another class', async ({
  api,
  device,
}) => {
  const administrator = await createAdministrator(api)
  const { id, students } = await api.createClass(administrator, { studentNames: ['Aya'] })
  const otherClass = await api.createClass(administrator, { name: '3 B', grade: 3 })
  await openClass(device, administrator, id)
  await device.tap('open-class-settings', 'promote-class', 'confirm')
  await expect(device.getByText('La classe est passée en 3e année')).toBeVisible()
  expect((await api.signInChild(students[0]!)).profile.grade).toBe(3)

  await device.tap('delete-class', 'confirm')
  await expect(device.getByText('Choisissez d’abord')).toBeVisible()
  await device.tap(`move-to-${otherClass.id}`, 'confirm')
  await expect(device.getByTestId(`class-${otherClass.id}`)).toContainText('1 élève')
  await expect(device.getByTestId(`class-${id}`)).toBeHidden()
})

test('the exported file has Arabic names and no formula', async ({ api, device, page }) => {
  const administrator = await createAdministrator(api)
  const { id } = await api.createClass(administrator, {
    name: '2/A',
    studentNames: ['سلمى', '=1+1'],
  })
  await openClass(device, administrator, id)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    device.tap('open-class-settings', 'export-csv'),
  ])

  expect(download.suggestedFilename()).toMatch(/^2-A-.*\.csv$/)
  const lines = (await readFile(await download.path(), 'utf8')).trimEnd().split('\r\n')
  expect(lines.map((line) => line.split(';')[0])).toEqual(['\ufeff"Élève"', '"\'=1+1"', '"سلمى"'])
})

test('a second administrator joins with an invitation, and loses the school when removed', async ({
  api,
  device,
  createDevice,
}) => {
  const administrator = await createAdministrator(api)
  const { id } = await api.createClass(administrator)
  await device.signInAdult(administrator)
  await device.tap('open-school-settings', 'invite-administrator')
  const code = await device.getByTestId('issued-invitation').innerText()

  const colleague = await api.createAdult('school_admin')
  const otherDevice = await createDevice()
  await otherDevice.signInAdult(colleague)
  await otherDevice.tap('setup-mode-join')
  await otherDevice.fill({ 'invitation-code': code.toLowerCase() })
  await otherDevice.tap('submit-school')
  await expect(otherDevice.getByTestId(`class-${id}`)).toBeVisible()

  await device.open('/school/settings')
  await device.tap(`remove-administrator-${colleague.guardian.id}`, 'confirm')
  await expect(device.getByTestId('confirm')).toBeHidden()
  await otherDevice.open('/school')
  await expect(otherDevice.getByTestId(/^(school-setup|role-school)$/)).toBeVisible()
})

test('a form opened on cached data does not undo a change made on another device', async ({
  api,
  device,
}) => {
  const administrator = await createAdministrator(api)
  const { id, students } = await api.createClass(administrator, { studentNames: ['Aya'] })
  await openClass(device, administrator, id)
  await device.tap(`student-${students[0]!.id}`, 'open-child-settings', 'child-name', 'back')
  await api
    .createClient(administrator)
    .POST('/classes/{id}/promote', { params: { path: { id } }, body: { toGrade: 3 } })

  await device.network.hold(/^\/children/)
  await device.tap('open-child-settings')
  await device.fill({ 'child-name': 'Aya Tazi' })
  await device.network.restore()
  await expect(device.getByTestId('grade-3')).toBeChecked()
  await device.tap('save')
  await expect(device.getByText('Modifications enregistrées')).toBeVisible()

  expect((await api.signInChild(students[0]!)).profile).toMatchObject({
    displayName: 'Aya Tazi',
    grade: 3,
  })
})

test('in a school with many classes, a search finds a class and the destination of its students', async ({
  api,
  device,
}) => {
  const administrator = await createAdministrator(api)
  for (let index = 1; index <= 30; index++) {
    await api.createClass(administrator, { name: `Classe ${index}`, grade: 1 })
  }
  const source = await api.createClass(administrator, { name: 'Étoiles', studentNames: ['Aya'] })
  const destination = await api.createClass(administrator, { name: 'Lions' })
  await device.signInAdult(administrator)

  await device.fill({ 'class-search': 'etoile' })
  await device.tap(`class-${source.id}`, 'open-class-settings', 'delete-class')
  await device.fill({ 'class-search': 'lion' })
  await device.tap(`move-to-${destination.id}`, 'confirm')
  await device.getByTestId('school-dashboard').waitFor()
  await device.fill({ 'class-search': 'lion' })

  await expect(device.getByTestId(`class-${destination.id}`)).toContainText('1 élève')
})

test('a student selected after scrolling a long checklist is the only one with a new code', async ({
  api,
  device,
  page,
}) => {
  const administrator = await createAdministrator(api)
  const studentNames = Array.from({ length: 40 }, (_, index) => `Élève ${index + 10}`)
  const { id, students } = await api.createClass(administrator, { studentNames })
  const lastRow = device.getByTestId(`select-${students[39]!.id}`)
  await openClass(device, administrator, id)
  await device.tap('open-code-sheet')

  await device.getByTestId('select-all').hover()
  await expect(async () => {
    await page.mouse.wheel(0, 1000)
    await expect(lastRow).toBeInViewport({ timeout: 500 })
  }).toPass()
  await lastRow.click()
  await device.tap('reissue-codes', 'confirm')

  await expect(device.getByTestId('code-card')).toHaveText([/Élève 49/])
})
