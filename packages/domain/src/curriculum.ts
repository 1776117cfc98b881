import {
  type ActivitySummary,
  type CatalogIndex,
  type Language,
  LANGUAGES,
  type Skill,
  type Subject,
} from './catalog'

/** 0 is preschool and 12 is the second baccalaureate year. */
export const GRADES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const
export const MAX_GRADE = 12
export const SKIP_TEST_MIN_GRADE = 3

/** Grades 0-2, 3-6 and 7-12. */
export type AgeBand = 'early' | 'primary' | 'secondary'

export function getAgeBand(grade: number): AgeBand {
  if (grade <= 2) return 'early'
  return grade <= 6 ? 'primary' : 'secondary'
}

export function listSubjectsForGrade(subjects: readonly Subject[], grade: number): Subject[] {
  return subjects.filter(({ minGrade, maxGrade }) => minGrade <= grade && grade <= maxGrade)
}

/** Returns the skills of one subject and grade, in teaching order. */
export function listSkills(skills: readonly Skill[], subjectId: string, grade: number): Skill[] {
  return skills
    .filter((skill) => skill.subjectId === subjectId && skill.grade === grade)
    .sort((a, b) => a.order - b.order)
}

/** Returns the skills that the skip test for `skill` draws its items from. */
export function listEarlierSkills(skills: readonly Skill[], skill: Skill): Skill[] {
  return listSkills(skills, skill.subjectId, skill.grade).filter(({ order }) => order < skill.order)
}

export interface ActivityChoice {
  activity: ActivitySummary
  /** True when the activity does not exist in the expected language and another one is used. */
  isFallback: boolean
}

/** Chooses among the translations of one activity: `language`, or else Arabic, French, English. */
function selectTranslation(
  translations: readonly ActivitySummary[],
  language: Language,
): ActivityChoice | null {
  for (const candidateLanguage of [language, ...LANGUAGES]) {
    const activity = translations.find((translation) => translation.language === candidateLanguage)
    if (activity) return { activity, isFallback: candidateLanguage !== language }
  }
  return null
}

/** A language subject uses its own language instead of `contentLanguage`. */
export function findSkillActivity(
  catalog: Pick<CatalogIndex, 'subjects' | 'activities'>,
  skill: Skill,
  contentLanguage: Language,
): ActivityChoice | null {
  const subject = catalog.subjects.find(({ id }) => id === skill.subjectId)
  const translations = catalog.activities.filter(
    ({ type, skillId }) => type === 'exercise' && skillId === skill.id,
  )
  return selectTranslation(translations, subject?.language ?? contentLanguage)
}
