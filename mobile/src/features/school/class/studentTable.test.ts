import { buildStudent } from '../../../../tests/schoolFixtures'
import { isActiveNow, listInactiveStudents, searchStudents, sortStudents } from './studentTable'

const listNames = (students: { displayName: string }[]): string[] =>
  students.map(({ displayName }) => displayName)

test('sorts names without regard to case or accents', () => {
  const students = ['zineb', 'Émir', 'Farah', 'adam'].map((name) => buildStudent(name))
  expect(listNames(sortStudents(students, { column: 'name', isDescending: false }))).toEqual([
    'adam',
    'Émir',
    'Farah',
    'zineb',
  ])
})

test.each([
  [false, ['Omar', 'Hiba', 'Aya']],
  [true, ['Hiba', 'Omar', 'Aya']],
])('puts a student without mastery last when descending is %s', (isDescending, expected) => {
  const students = [
    buildStudent('Aya'),
    buildStudent('Hiba', { averageMastery: 0.9 }),
    buildStudent('Omar', { averageMastery: 0 }),
  ]
  expect(listNames(sortStudents(students, { column: 'mastery', isDescending }))).toEqual(expected)
})

test.each([
  ['tazi aicha', 'Aïcha Tazi'],
  ['ايمان', 'إيمان'],
])('the search "%s" finds %s', (query, expected) => {
  const students = ['Aïcha Tazi', 'إيمان', 'Omar Tazi'].map((name) => buildStudent(name))
  expect(listNames(searchStudents(students, query))).toEqual([expected])
})

test.each([
  ['10:04:59', true],
  ['10:05:00', false],
])('an activity finished at 10:00 counts as current at %s: %s', (time, expected) => {
  const student = buildStudent('Aya', { lastFinishedAt: '2027-01-10T11:00:00+01:00' })
  expect(isActiveNow(student, Date.parse(`2027-01-10T${time}Z`))).toBe(expected)
})

test('a student is inactive after 7 days, or without any activity', () => {
  const students = [
    buildStudent('Aya', { lastActiveDate: '2027-01-04' }),
    buildStudent('Hiba', { lastActiveDate: '2027-01-03' }),
    buildStudent('Omar'),
  ]
  expect(listNames(listInactiveStudents(students, '2027-01-10'))).toEqual(['Hiba', 'Omar'])
})
