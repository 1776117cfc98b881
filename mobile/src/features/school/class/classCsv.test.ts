import { buildStudent, SKILL, SUBJECT } from '../../../../tests/schoolFixtures'
import { formatClassCsv } from './classCsv'

test('has a column for each attempted skill, empty for a student who has not started it', () => {
  const students = [
    buildStudent('Omar'),
    buildStudent('Aya', { averageMastery: 0.657, lastActiveDate: '2027-01-04' }),
  ]
  const cells = [{ childId: 'Aya', mastery: 0.657, attempts: 3, status: 'in_progress' as const }]
  const skills = [
    { skill: SKILL, averageMastery: 0.657, cells },
    { skill: { ...SKILL, id: 'other' }, averageMastery: null, cells: [] },
  ]

  const [header, ...rows] = formatClassCsv(students, [{ subject: SUBJECT, skills }], 'en')
    .trimEnd()
    .split('\r\n')

  expect(header).toMatch(/"Last active","Maths · Fractions"$/)
  expect(rows).toEqual([
    '"Aya","Primary 4",65,0,0,0,0,0,"2027-01-04",65',
    '"Omar","Primary 4",,0,0,0,0,0,,',
  ])
})
