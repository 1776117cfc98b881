/** Prints coverage and download sizes, and exits with 1 below the curriculum's minimums. */
import { gzipSync } from 'node:zlib'

import { LANGUAGES, type Subject } from '@fanous/domain'

import { buildCatalog } from '../build/build-catalog'
import { findPoolShortfalls, getMinSkillCount } from '../compile/coverage'
import { getSubjectLanguages, SUBJECTS } from '../subjects'
import { createRange, sumValues } from '../utilities'

const MEBIBYTE = 1024 * 1024
const MAX_GRADE_SIZE = 2 * MEBIBYTE

const { manifest, files, errors } = await buildCatalog()
const failures = [...errors]
const exercises = manifest.activities.filter(({ type }) => type === 'exercise')

function printTable(rows: (string | number)[][]): void {
  const widths =
    rows[0]?.map((_, column) => Math.max(...rows.map((row) => String(row[column]).length))) ?? []
  for (const row of rows) {
    console.log(
      row
        .map((cell, column) =>
          String(cell)[column === 0 ? 'padEnd' : 'padStart'](widths[column] ?? 0),
        )
        .join('  '),
    )
  }
  console.log()
}

function reportGrade(subject: Subject, grade: number): (string | number)[] {
  const skills = manifest.skills.filter(
    (skill) => skill.subjectId === subject.id && skill.grade === grade,
  )
  const minSkillCount = getMinSkillCount(subject.id, grade)
  if (skills.length < minSkillCount)
    failures.push(
      `${subject.id} grade ${grade}: ${skills.length} skills, expected at least ${minSkillCount}`,
    )
  if (grade >= 7 && grade > subject.minGrade && skills[0] && !skills[0].remedialSkillId)
    failures.push(`${skills[0].id}: the first skill of a grade needs a remedial skill`)
  const itemCounts = LANGUAGES.map((language) => {
    if (!getSubjectLanguages(subject).includes(language)) return '-'
    return sumValues(
      skills.map(({ id }) => {
        const items =
          exercises.find((activity) => activity.skillId === id && activity.language === language)
            ?.items ?? []
        failures.push(
          ...findPoolShortfalls(items, subject.id, grade).map(
            (shortfall) => `${id}.${language}: ${shortfall}`,
          ),
        )
        return items.length
      }),
    )
  })
  return [subject.id, grade, skills.length, minSkillCount, ...itemCounts]
}

function reportSizes(grade: number): string[] {
  const sizes = LANGUAGES.map((language) => {
    const activities = exercises.filter(
      (activity) => activity.minGrade === grade && activity.language === language,
    )
    const size = sumValues(activities.map(({ id }) => gzipSync(files.get(id) ?? '').length))
    if (size >= MAX_GRADE_SIZE)
      failures.push(
        `grade ${grade} in ${language}: ${size} compressed bytes, expected under ${MAX_GRADE_SIZE}`,
      )
    return (size / MEBIBYTE).toFixed(2)
  })
  return [`grade ${grade}`, ...sizes]
}

printTable([
  ['subject', 'grade', 'skills', 'minimum', ...LANGUAGES.map((language) => `${language} items`)],
  ...SUBJECTS.flatMap((subject) =>
    createRange(subject.maxGrade - subject.minGrade + 1, subject.minGrade).map((grade) =>
      reportGrade(subject, grade),
    ),
  ),
])
printTable([['exercises, MiB gzipped', ...LANGUAGES], ...createRange(13).map(reportSizes)])
console.log(
  `${manifest.skills.length} skills, ${sumValues(exercises.map(({ items }) => items.length))} items in all languages`,
)
for (const failure of failures) console.error(`ERROR ${failure}`)
process.exitCode = failures.length > 0 ? 1 : 0
