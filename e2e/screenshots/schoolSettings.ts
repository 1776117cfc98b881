import { getBody } from '@fanous/api-client'

import { ADULT_DATA_PATHS, captureQueryStates } from '../support/queryStates'
import { createAdministrator, openClass } from '../support/school'
import { LONG_NAMES, scenario } from '../support/screenshots'

const TAB_DATA_PATHS = /\/(skills|missed-items|assignments)$/

scenario('joining a school', async ({ api, device, language, capture }) => {
  await device.signInAdult(await api.createAdult('school_admin', { locale: language }))
  await device.tap('setup-mode-join')
  await capture('school-join')
  await device.fill({ 'invitation-code': '22222222' })
  await device.tap('submit-school')
  await device.page.getByRole('alert').first().waitFor()
  await capture('school-join-error')
})

scenario('school sheets and forms', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id, students } = await api.createClass(administrator, {
    grade: 2,
    studentNames: [LONG_NAMES[language], 'Aya'],
  })
  await api.createClass(administrator, { name: '1 B', grade: 1 })
  await openClass(device, administrator, id)
  await device.tap('class-tab-support')
  await capture('school-class-support-empty')
  await device.tap('class-tab-students', `student-${students[0]!.id}`, 'open-child-settings')
  for (const action of ['move-student', 'new-code', 'delete-student']) {
    await device.tap(action)
    await capture(`school-${action}`)
    await device.tap('close-sheet')
  }
  await device.tap('back', 'back', 'open-class-settings', 'promote-class')
  await capture('school-class-promote')
  await device.tap('close-sheet')
  await device.getByTestId('close-sheet').waitFor({ state: 'hidden' })
  await device.fill({ 'class-name': '2 C' })
  await device.network.drop()
  await device.tap('save')
  await capture('school-class-settings-save-error')
})

scenario('school settings states', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id, students } = await api.createClass(administrator, {
    studentNames: [LONG_NAMES[language]],
  })
  await device.network.hold(ADULT_DATA_PATHS)
  await device.signInAdult(administrator)
  await captureQueryStates(device, capture, {
    'school-settings': '/school/settings',
    'school-class-settings': `/school/classes/${id}/settings`,
    'school-student-settings': `/school/students/${students[0]!.id}`,
  })
})

scenario('school administrators', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id } = await api.createClass(administrator)
  const email = `mohammed-abderrahmane.colleague.${language}@fanous.test`
  const colleague = await api.createAdult('school_admin', { email })
  const { code } = await getBody(api.createClient(administrator).POST('/school/invitations'))
  await api.createClient(colleague).POST('/school/join', { body: { code } })
  await device.signInAdult(administrator)
  await device.tap('open-school-settings')
  await device.fill({ 'school-city': 'Rabat' })
  await device.tap('save')
  await device.getByTestId('toast').waitFor()
  await capture('school-settings-saved')
  await device.tap(`remove-administrator-${colleague.guardian.id}`)
  await capture('school-remove-administrator')

  await device.open('/account/deletion')
  await device.getByTestId('deletion-summary').waitFor()
  await capture('account-deletion-shared-school')
  await device.open(`/school/classes/${id}/codes`)
  await device.getByTestId('no-students').waitFor()
  await capture('school-codes-empty')
})

scenario('school tab states', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id } = await api.createClass(administrator, { studentNames: [LONG_NAMES[language]] })
  await device.network.hold(TAB_DATA_PATHS)
  await device.signInAdult(administrator)
  await captureQueryStates(
    device,
    capture,
    {
      'school-class-skills': `/school/classes/${id}?tab=skills`,
      'school-class-support': `/school/classes/${id}?tab=support`,
      'school-class-assignments': `/school/classes/${id}?tab=assignments`,
    },
    TAB_DATA_PATHS,
  )
})
