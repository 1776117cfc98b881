import type { Schemas } from '@fanous/api-client'

export const CLASS_ID = '00000000-0000-4000-8000-000000000001'

export const SUBJECT: Schemas['Subject'] = {
  id: 'mathematics',
  key: 'mathematics',
  names: { ar: 'الرياضيات', fr: 'Mathématiques', en: 'Mathematics' },
  shortNames: { ar: 'رياضيات', fr: 'Maths', en: 'Maths' },
  minGrade: 0,
  maxGrade: 12,
  pathway: 'curriculum',
}

export const SKILL: Schemas['SkillReference'] = {
  id: 'mathematics-4-fractions',
  subjectId: 'mathematics',
  grade: 4,
  titles: { ar: 'الكسور', fr: 'Fractions', en: 'Fractions' },
}

/** The student's id is the name. */
export function buildStudent(
  displayName: string,
  summary: Partial<Schemas['ProgressSummary']> = {},
): Schemas['Child'] {
  return {
    id: displayName,
    displayName,
    grade: 4,
    contentLanguage: 'fr',
    quranEnabled: false,
    ownerType: 'school',
    classId: CLASS_ID,
    codeUpdatedAt: '2020-01-01T00:00:00Z',
    summary: {
      points: 0,
      streak: 0,
      longestStreak: 0,
      lastActiveDate: null,
      lastFinishedAt: null,
      averageMastery: null,
      attemptedSkillCount: 0,
      masteredSkillCount: 0,
      supportSkillCount: 0,
      isStruggling: false,
      ...summary,
    },
  }
}

export function buildClassReport(students: Schemas['Child'][]): Schemas['ClassReport'] {
  const counts = { studentCount: students.length, activeStudentCount: 0, supportStudentCount: 0 }
  return {
    class: { id: CLASS_ID, name: '4 A', grade: 4, averageMastery: null, ...counts },
    schoolName: 'Al Amal',
    students,
  }
}
