import { playHistory, type SeedApi, type TestAdult, type TestClass } from '@fanous/dev'
import type { Language } from '@fanous/domain'

import {
  createAdministrator,
  listMathematicsSkillIds,
  openClass,
  readAccessCodes,
} from '../support/school'
import { LONG_NAMES, scenario } from '../support/screenshots'

const LATIN_NAMES = [
  'Adam B.',
  'Aya M.',
  'Hamza K.',
  'Imane Tazi',
  'Malak R.',
  'Rayan El Idrissi',
  'سلمى و.',
  'Zineb A.',
]
const ARABIC_NAMES = [
  'آدم ب.',
  'آية م.',
  'حمزة ك.',
  'إيمان التازي',
  'ملاك ر.',
  'ريان الإدريسي',
  'Salma O.',
  'زينب أ.',
]
const ACCURACIES = [0.9, 0.97, 0.35, 0.85, 0.92, 0.4, 0.75]

function listNames(language: Language): string[] {
  return [LONG_NAMES[language], ...(language === 'ar' ? ARABIC_NAMES : LATIN_NAMES)]
}

/** A class with two weeks of varied history, in which the last two students have done nothing lately. */
async function createActiveClass(
  api: SeedApi,
  administrator: TestAdult,
  language: Language,
): Promise<TestClass> {
  const name = language === 'ar' ? 'الثاني أ' : '2 A'
  const activeClass = await api.createClass(administrator, {
    name,
    grade: 2,
    studentNames: listNames(language),
  })
  const subjectIds = ['mathematics', 'french']
  const skillIds = await listMathematicsSkillIds(api, 2)
  for (const [index, accuracy] of ACCURACIES.entries()) {
    for (const [skillIndex, skillId] of skillIds.slice(0, 3).entries()) {
      await playHistory(api, activeClass.students[index]!, {
        accuracy,
        skillId,
        lessonsPerDay: 7 - skillIndex,
        endDaysAgo: 17 - skillIndex,
      })
    }
    await playHistory(api, activeClass.students[index]!, {
      accuracy,
      subjectIds,
      dayCount: 14,
      lessonsPerDay: 4,
      attendance: 0.9,
      endDaysAgo: index % 3 === 1 ? 1 : 0,
    })
  }
  await playHistory(api, activeClass.students[7]!, { subjectIds, endDaysAgo: 9 })
  return activeClass
}

scenario('school set-up', async ({ api, device, language, capture }) => {
  await device.signInAdult(await api.createAdult('school_admin', { locale: language }))
  await device.tap('submit-school')
  await capture('school-setup')
  await device.fill({ 'school-name': 'École Al Amal', 'school-city': 'Fès' })
  await device.tap('submit-school')
  await device.getByTestId('no-classes').waitFor()
  await capture('school-dashboard-empty')
  await device.tap('create-class')
  await device.fill({ 'class-name': '4 A' })
  await device.tap('grade-4')
  await capture('school-create-class')
  await device.tap('submit-class')
  await device.getByTestId('no-students').waitFor()
  await capture('school-class-empty')

  await device.tap('paste-list')
  await capture('school-paste')
  const names = listNames(language)
  await device.fill({
    'roster-text': [names[1], `${names[0]} Alaoui`, names[1], ...names.slice(2)].join('\n'),
  })
  await device.tap('review-names')
  await capture('school-review-names')
  await device.fill({ 'student-name-2': names[0]! })
  await device.tap('remove-name-3', 'submit-students')
  await readAccessCodes(device)
  await capture('school-codes')
  await device.tap('back', 'add-student')
  await capture('school-add-student')
  await device.tap('back', 'back', 'open-school-settings', 'invite-administrator')
  await device.getByTestId('issued-invitation').scrollIntoViewIfNeeded()
  await capture('school-settings')
})

scenario('school class', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id, students } = await createActiveClass(api, administrator, language)
  await api.createClass(administrator, { name: '1 B', grade: 1, studentNames: ['Hiba', 'Anas'] })
  await api.createClass(administrator, { name: '3AC 1', grade: 9 })
  await device.signInAdult(administrator)
  await device.getByTestId(`class-${id}`).waitFor()
  await capture('school-dashboard')

  await device.tap(`class-${id}`)
  await device.getByTestId('live-status-live').waitFor()
  await capture('school-class-students')
  await playHistory(api, students[2]!, {
    accuracy: 0.2,
    lessonsPerDay: 2,
    skillId: (await listMathematicsSkillIds(api, 2))[0],
  })
  await device.getByTestId('live-feed').waitFor()
  await capture('school-class-live')
  await device.tap('class-tab-skills', 'subject-chip-mathematics')
  await capture('school-class-skills')
  await device.getByText(/^(Pas commencée|Not started|لم تبدأ)$/).scrollIntoViewIfNeeded()
  await capture('school-class-skills-end')
  await device.tap('class-tab-assignments')
  await device.getByTestId('no-assignments').waitFor()
  await capture('school-class-assignments-empty')
  await device.tap('new-assignment')
  await capture('school-assign-skill')
  await device.tap('back', 'class-tab-support')
  await device.getByTestId('missed-item').first().waitFor()
  await capture('school-class-support')
  await device.getByTestId('missed-item').nth(1).scrollIntoViewIfNeeded()
  await capture('school-class-missed-items')
  await device
    .getByTestId(/^assign-group-/)
    .first()
    .click()
  await device.tap('due-3')
  await capture('school-assign')
  await device.tap('submit-assignment')
  await device.getByTestId('done-count').waitFor()
  await capture('school-class-assignments')

  await device.tap('open-code-sheet', `select-${students[1]!.id}`)
  await capture('school-codes-reissue')
  await device.tap('back', 'open-class-settings')
  await capture('school-class-settings')
  await device.tap('delete-class', 'delete-students')
  await capture('school-class-delete')
})

scenario('student progress', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id, students } = await api.createClass(administrator, {
    grade: 2,
    studentNames: listNames(language).slice(0, 2),
  })
  const skillId = (await listMathematicsSkillIds(api, 2))[0]
  await playHistory(api, students[0]!, {
    dayCount: 14,
    lessonsPerDay: 5,
    accuracy: 0.95,
    attendance: 0.8,
    subjectIds: ['arabic', 'french', 'science'],
  })
  await playHistory(api, students[0]!, { skillId, dayCount: 7, accuracy: 0.4 })
  await openClass(device, administrator, id)
  await device.tap(`student-${students[1]!.id}`)
  await device.getByTestId('no-activity').waitFor()
  await capture('progress-empty')
  await device.tap('back', `student-${students[0]!.id}`)
  await device.getByTestId('week-sentence').waitFor()
  await capture('progress')
  await device.getByTestId('activity-chart').scrollIntoViewIfNeeded()
  await capture('progress-chart')
  await device.getByTestId('progress-badges').scrollIntoViewIfNeeded()
  await capture('progress-badges')
  await device.tap('open-child-settings')
  await device.getByTestId('child-name').waitFor()
  await capture('school-student-settings')
})

scenario('school states', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id, students } = await api.createClass(administrator, {
    studentNames: listNames(language),
  })
  await playHistory(api, students[1]!, { dayCount: 3 })
  const screens = [
    { name: 'school-dashboard', path: /^\/school$/, open: () => device.signInAdult(administrator) },
    { name: 'school-class', path: /^\/classes/, open: () => device.tap(`class-${id}`) },
    { name: 'progress', path: /^\/children/, open: () => device.tap(`student-${students[1]!.id}`) },
  ]
  for (const { name, path, open } of screens) {
    await device.network.fail(path)
    await open()
    await device.getByTestId('load-failure').waitFor()
    await capture(`${name}-error`)
    await device.network.restore()
    await device.network.hold(path)
    await device.tap('retry')
    await capture(`${name}-loading`)
    await device.network.restore()
    await device.getByTestId('loading').waitFor({ state: 'hidden' })
    await device.network.goOffline()
    await device.getByTestId('as-of').waitFor()
    await capture(`${name}-offline`)
    await device.network.restore()
  }
})
