import { expect, playHistory, test } from '../support/fixtures'
import { createAdministrator, listMathematicsSkillIds, openClass } from '../support/school'

test('an assignment reaches the pupil, and the result appears live for the teacher', async ({
  api,
  device: teacher,
  createDevice,
}) => {
  const administrator = await createAdministrator(api)
  const { id, students } = await api.createClass(administrator, { studentNames: ['Aya', 'Omar'] })
  const student = students[0]!
  const lockedSkillId = (await listMathematicsSkillIds(api, 2))[3]!
  const title = (await api.getCatalog()).skills.find((skill) => skill.id === lockedSkillId)!.titles
    .fr

  await openClass(teacher, administrator, id)
  await teacher.tap(
    'class-tab-assignments',
    'new-assignment',
    'subject-chip-mathematics',
    `assign-skill-${lockedSkillId}`,
    'due-1',
    'submit-assignment',
  )
  await expect(teacher.getByTestId(`assignment-target-${student.id}`)).toContainText('Pas commencé')
  await teacher.tap('class-tab-students')
  await expect(teacher.getByTestId('live-status-live')).toBeVisible()

  const pupil = await createDevice()
  await pupil.signInChild(student)
  await expect(pupil.getByTestId('next-activity')).toContainText(title)
  await pupil.tap('next-activity', 'start-lesson')
  await pupil.finishLesson()

  await expect(teacher.getByTestId('live-feed')).toContainText('8/8')
  await expect(teacher.getByTestId(`student-${student.id}`)).toContainText('En direct')
  await teacher.tap('class-tab-assignments')
  await expect(teacher.getByTestId(`assignment-target-${student.id}`)).toContainText('1 sur 3')
  await playHistory(api, student, { skillId: lockedSkillId, lessonsPerDay: 2 })
  await expect(teacher.getByTestId('done-count')).toContainText('1 sur 2')
})

test('a support group is assigned its skill in two taps', async ({ api, device }) => {
  const administrator = await createAdministrator(api)
  const { id, students } = await api.createClass(administrator, { studentNames: ['Aya', 'Omar'] })
  const skillId = (await listMathematicsSkillIds(api, 2))[0]!
  await playHistory(api, students[0]!, { skillId, lessonsPerDay: 6, accuracy: 0 })

  await openClass(device, administrator, id)
  await expect(device.getByTestId(`student-${students[0]!.id}`)).toContainText('En difficulté')
  await device.tap('class-tab-support')
  await expect(device.getByTestId(`inactive-${students[1]!.id}`)).toBeVisible()
  await expect(device.getByTestId('missed-item').first()).toBeVisible()
  await device.tap(`assign-group-${skillId}`, 'submit-assignment')

  await expect(device.getByTestId(/^assignment-target-/)).toHaveText([/Aya/])
})

test('offline, the class shows its cached data with their time, then catches up', async ({
  api,
  device,
}) => {
  const administrator = await createAdministrator(api)
  const { id, students } = await api.createClass(administrator, { studentNames: ['Aya'] })
  const row = device.getByTestId(`student-${students[0]!.id}`)
  await openClass(device, administrator, id)
  await expect(device.getByTestId('live-status-live')).toBeVisible()

  await device.network.goOffline()
  await expect(device.getByTestId('as-of')).toContainText(/\d\d:\d\d/)
  await playHistory(api, students[0]!, {})
  await expect(row).toContainText('Pas encore d’activité')

  await device.network.restore()
  await expect(row).toContainText('30')
  await expect(device.getByTestId('as-of')).toBeHidden()
})

test('a parent makes the suggested skill the next activity, and sees the result live', async ({
  api,
  device,
}) => {
  const parent = await api.createAdult('parent')
  const child = await api.createChild(parent)
  await device.signInAdult(parent)
  await device.open(`/progress/${child.id}`)
  await device.tap('practise-next')
  await expect(device.getByTestId('withdraw-assignment')).toBeVisible()
  expect((await api.signInChild(child)).assignments).toHaveLength(1)

  await playHistory(api, child, {})
  await expect(device.getByTestId('progress-points')).toContainText('100')
  await expect(device.getByTestId('week-sentence')).toContainText(
    'Sami a terminé 1 activité sur 1 jour.',
  )
})
