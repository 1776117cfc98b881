import { playHistory, type SeedApi, type TestAdult, type TestClass } from '@fanous/dev'
import type { Language } from '@fanous/domain'

import { ADULT_DATA_PATHS, captureQueryStates } from '../support/queryStates'
import {
  createAdministrator,
  listMathematicsSkillIds,
  openClass,
  readAccessCodes,
} from '../support/school'
import { LONG_NAMES, scenario } from '../support/screenshots'
import { scrollToTop } from '../support/scrolling'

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
const LATIN_SCHOOL_NAMES = {
  school: { name: 'Groupe scolaire Allal El Fassi', city: 'Sidi Slimane Echcharraa' },
  className: 'Grande section des Coquelicots',
}
/** The school and the class each have 30 characters. */
const LONG_SCHOOL_NAMES = {
  ar: {
    school: { name: 'مجموعة مدارس عبد الكريم الخطيب', city: 'سيدي سليمان الشراعة' },
    className: 'القسم التحضيري الثاني الفراشات',
  },
  fr: LATIN_SCHOOL_NAMES,
  en: LATIN_SCHOOL_NAMES,
}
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
  await device.getByTestId('school-name').waitFor()
  await capture('school-setup')
  await device.tap('submit-school')
  await capture('school-setup-error')
  await device.fill({ 'school-name': 'École Al Amal', 'school-city': 'Fès' })
  await device.tap('submit-school')
  await device.getByTestId('no-classes').waitFor()
  await capture('school-dashboard-empty')
  await device.tap('create-class', 'submit-class')
  await capture('school-create-class-error')
  await device.fill({ 'class-name': '4 A' })
  await device.tap('grade-4')
  await capture('school-create-class')
  await device.tap('submit-class')
  await device.getByTestId('no-students').waitFor()
  await capture('school-class-empty')

  await device.tap('paste-list')
  await capture('school-paste')
  await device.tap('review-names')
  await capture('school-paste-error')
  const names = listNames(language)
  await device.fill({
    'roster-text': [names[1], `${names[0]} Alaoui`, names[1], ...names.slice(2)].join('\n'),
  })
  await device.tap('review-names')
  await capture('school-review-names')
  await device.fill({ 'student-name-2': names[0]! })
  await device.network.drop(/\/bulk$/)
  await device.tap('remove-name-3', 'submit-students')
  await device.getByTestId('form-error').waitFor()
  await capture('school-review-names-offline')
  await device.network.restore()
  await device.tap('submit-students')
  await readAccessCodes(device)
  await capture('school-codes')
  await scrollToTop(device.getByText(names[0]!))
  await capture('school-codes-end')
  await device.tap('confirm-codes-noted')
  await capture('school-codes-confirm')
  await device.tap('close-sheet', 'back')
  await capture('school-class-pending-codes')
  await device.tap('add-student')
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
  await scrollToTop(device.getByTestId(`student-${students[0]!.id}`))
  await capture('school-class-students-end')
  await device.getByTestId('active-count').scrollIntoViewIfNeeded()
  await playHistory(api, students[2]!, {
    accuracy: 0.2,
    lessonsPerDay: 2,
    skillId: (await listMathematicsSkillIds(api, 2))[0],
  })
  await device.getByTestId('live-feed').waitFor()
  await capture('school-class-live')
  await device.tap('class-tab-skills', 'subject-chip-mathematics')
  await capture('school-class-skills')
  await capture('school-class-skills-end', device.getByTestId('review-in-class'))
  const nextSkillsButton = device.getByTestId('next-skills')
  while (await nextSkillsButton.isEnabled()) await nextSkillsButton.click()
  await capture('school-class-skills-last-page')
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
  await scrollToTop(device.getByTestId(`select-${students[1]!.id}`))
  await capture('school-assign-students')
  await device.tap('submit-assignment')
  await device.getByTestId('done-count').waitFor()
  await capture('school-class-assignments')
  await device.tap('withdraw-assignment')
  await capture('school-assignment-withdraw')
  await device.tap('close-sheet')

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
  await scrollToTop(device.getByTestId('subject-mastery-arabic'))
  await capture('progress-subjects')
  await capture('progress-chart', device.getByTestId('activity-chart'))
  await capture('progress-badges', device.getByTestId('progress-badges'))
  await device.tap('open-child-settings')
  await device.getByTestId('child-name').waitFor()
  await capture('school-student-settings')
})

scenario('school states', async ({ api, device, language, capture }) => {
  const administrator = await createAdministrator(api, language)
  const { id, students } = await api.createClass(administrator, {
    studentNames: listNames(language),
  })
  await playHistory(api, students[0]!, { dayCount: 3 })
  await device.network.hold(ADULT_DATA_PATHS)
  await device.signInAdult(administrator)
  await captureQueryStates(device, capture, {
    'school-dashboard': '/school',
    'school-class': `/school/classes/${id}`,
    'school-codes': `/school/classes/${id}/codes`,
    'school-assign': `/school/classes/${id}/assign`,
    progress: `/progress/${students[0]!.id}`,
  })
})

scenario('school with many classes', async ({ api, device, language, capture }) => {
  const administrator = await api.createAdult('school_admin', { locale: language })
  await api.createSchool(administrator, LONG_SCHOOL_NAMES[language].school)
  for (let grade = 1; grade <= 12; grade++) {
    await api.createClass(administrator, { name: `${grade} B`, grade })
  }
  const { id, students } = await api.createClass(administrator, {
    name: LONG_SCHOOL_NAMES[language].className,
    grade: 0,
    studentNames: [...listNames(language), ...listNames(language).slice(1)],
  })
  await playHistory(api, students[0]!, { dayCount: 3, lessonsPerDay: 3 })
  await device.signInAdult(administrator)
  await device.getByTestId(`class-${id}`).waitFor()
  await capture('school-dashboard-many')
  await device.fill({ 'class-search': 'xyz' })
  await capture('school-dashboard-no-match')
  await device.fill({ 'class-search': '' })

  await device.tap(`class-${id}`)
  await device.fill({ 'student-search': LONG_NAMES[language].slice(0, 5) })
  await capture('school-class-search')
  await device.fill({ 'student-search': 'xyz' })
  await capture('school-class-no-match')
  await device.tap('class-tab-skills')
  await device.getByTestId(`heat-map-row-${students[0]!.id}`).scrollIntoViewIfNeeded()
  await capture('school-class-skills-scrolled')
  await device.tap('open-class-settings', 'delete-class', 'confirm')
  await capture('school-class-delete-many')
})
