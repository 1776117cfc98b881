import type { Schemas } from '@fanous/api-client'
import { formatCsv, type Language, toMasteryPercent } from '@fanous/domain'

import { createTranslate } from '@/i18n/defineMessages'
import { formatGrade } from '@/i18n/format'

import { sortByName } from '../lists'
import { classMessages } from './messages'

const SUMMARY_COLUMNS = [
  'name',
  'grade',
  'masteryPercent',
  'attempted',
  'mastered',
  'support',
  'points',
  'streak',
  'activity',
] as const

/** One row per student: the summary, then the mastery of each skill that anyone has attempted. */
export function formatClassCsv(
  students: Schemas['Child'][],
  subjects: Schemas['SubjectHeatMap'][],
  language: Language,
): string {
  const t = createTranslate(classMessages, language)
  const skillColumns = subjects.flatMap(({ subject, skills }) =>
    skills
      .filter(({ cells }) => cells.length > 0)
      .map(({ skill, cells }) => ({
        title: `${subject.shortNames[language]} · ${skill.titles[language]}`,
        cells,
      })),
  )
  const toPercent = (mastery?: number | null) =>
    typeof mastery === 'number' ? toMasteryPercent(mastery) : null

  const header = [
    ...SUMMARY_COLUMNS.map((key) => t(key)),
    ...skillColumns.map(({ title }) => title),
  ]
  const rows = sortByName(students).map(({ id, displayName, grade, summary }) => [
    displayName,
    formatGrade(grade, language),
    toPercent(summary.averageMastery),
    summary.attemptedSkillCount,
    summary.masteredSkillCount,
    summary.supportSkillCount,
    summary.points,
    summary.streak,
    summary.lastActiveDate,
    ...skillColumns.map(({ cells }) =>
      toPercent(cells.find(({ childId }) => childId === id)?.mastery),
    ),
  ])
  return formatCsv([header, ...rows], language)
}
