import { describe, expect, test } from 'vitest'

import {
  type ActivitySummary,
  findSkillActivity,
  type Language,
  type NextActivityInput,
  replayAttempts,
  type ScoredAttempt,
  selectNextActivity,
} from '../src'
import { buildLessonAttempts, buildSkillChain, buildSubject } from './fixtures'

const catalog = {
  subjects: [buildSubject('math'), buildSubject('french', { language: 'fr' })],
  skills: [
    ...buildSkillChain('math', 2, 3),
    ...buildSkillChain('math', 3, 3),
    ...buildSkillChain('french', 3, 1),
  ],
}

function describeNext(
  attempts: ScoredAttempt[],
  overrides: Partial<NextActivityInput> = {},
): string | null {
  const progress = replayAttempts(attempts, [])
  const next = selectNextActivity({
    catalog,
    grade: 3,
    progress,
    currentDate: '2027-01-10',
    ...overrides,
  })
  return next && `${next.reason} ${next.skill.id}`
}

describe('selectNextActivity', () => {
  const struggle = buildLessonAttempts('math-3-1', '2027-01-09', '10000000', 6)
  const masterOn = (date: string) => buildLessonAttempts('math-3-1', date, '11111111', 5)

  test('starts a new child on the first skill', () => {
    expect(describeNext([])).toBe('next_skill math-3-1')
  })

  test('resumes an unfinished lesson before an assignment', () => {
    expect(
      describeNext([], { unfinishedSkillId: 'french-3-1', assignments: [{ skillId: 'math-3-3' }] }),
    ).toBe('resume french-3-1')
  })

  test('offers the assignment that is due first, even when its skill is locked', () => {
    const assignments = [{ skillId: 'math-3-2' }, { skillId: 'math-3-3', dueDate: '2027-01-12' }]
    expect(describeNext(struggle, { assignments })).toBe('assignment math-3-3')
  })

  test('offers the remedial skill of a skill that needs support', () => {
    expect(describeNext(struggle)).toBe('remedial math-2-1')
  })

  test('offers a remedial skill at most once a day', () => {
    expect(
      describeNext([...struggle, ...buildLessonAttempts('math-2-1', '2027-01-10', '11110000')]),
    ).toBe('next_skill french-3-1')
  })

  test.each([
    ['2027-01-07', 'review math-3-1'],
    ['2027-01-08', 'next_skill french-3-1'],
  ])('for a skill mastered on %s, offers %s', (date, expected) => {
    expect(describeNext(masterOn(date))).toBe(expected)
  })

  test('offers at most one review in three lessons', () => {
    const attempts = [
      ...masterOn('2027-01-01'),
      ...buildLessonAttempts('french-3-1', '2027-01-02', '11111111', 6),
    ]
    expect(describeNext(attempts)).toBe('next_skill math-3-2')
  })

  test('alternates subjects within one date', () => {
    const attempts = ['french-3-1', 'math-3-1'].flatMap((id) =>
      buildLessonAttempts(id, '2027-01-10', '11111111'),
    )
    expect(describeNext(attempts)).toBe('next_skill french-3-1')
  })

  test('skips what is not playable', () => {
    expect(describeNext(struggle, { isPlayable: (skill) => skill.subjectId === 'french' })).toBe(
      'next_skill french-3-1',
    )
  })

  test('returns null when nothing is playable', () => {
    expect(describeNext([], { isPlayable: () => false })).toBeNull()
  })
})

describe('findSkillActivity', () => {
  const buildActivity = (skillId: string, language: Language): ActivitySummary => ({
    id: `${skillId}.${language}`,
    type: 'exercise',
    minGrade: 3,
    maxGrade: 3,
    skillId,
    language,
  })
  const activities = [
    buildActivity('math-3-1', 'fr'),
    buildActivity('math-3-1', 'ar'),
    buildActivity('french-3-1', 'fr'),
  ]

  test.each([
    ['math-3-1', 'fr', 'math-3-1.fr', false],
    ['math-3-1', 'en', 'math-3-1.ar', true],
    ['french-3-1', 'ar', 'french-3-1.fr', false],
  ] as const)('for %s in %s returns %s', (skillId, language, id, isFallback) => {
    const skill = catalog.skills.find((candidate) => candidate.id === skillId)!
    expect(findSkillActivity({ ...catalog, activities }, skill, language)).toMatchObject({
      activity: { id },
      isFallback,
    })
  })
})
