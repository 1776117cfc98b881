import { createAdministrator, openClass } from '../support/school'
import { LONG_NAMES, scenario } from '../support/screenshots'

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
  await capture('school-class-settings-offline')
})

scenario('school tabs that fail to load', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id } = await api.createClass(administrator, { studentNames: ['Aya'] })
  await device.network.fail(/\/(skills|missed-items|assignments)$/)
  await openClass(device, administrator, id)
  for (const tab of ['skills', 'support', 'assignments']) {
    await device.tap(`class-tab-${tab}`)
    await device.getByTestId('load-failure').waitFor()
    await capture(`school-class-${tab}-error`)
  }
})
