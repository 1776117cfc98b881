import { type Item, type RandomSource, type ScoredAttempt, type Skill, type Subject } from '../src'

/** A linear congruential generator, so that a failure repeats. */
export function createRandom(seed: number): RandomSource {
  let state = seed >>> 0
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0
    return state / 2 ** 32
  }
}

export function parseOutcomes(text = ''): boolean[] {
  return [...text].map((character) => character === '1')
}

export function buildItem(id: string, difficulty: number, overrides: Partial<Item> = {}): Item {
  const text = { text: id }
  return {
    id,
    kind: 'choice',
    difficulty,
    prompt: text,
    options: [text, text, text],
    answer: ['0'],
    hint: text,
    simpleExplanation: text,
    ...overrides,
  }
}

export function buildItemPool(prefix = 'item', itemsPerDifficulty = 8): Item[] {
  return Array.from({ length: itemsPerDifficulty * 5 }, (_, index) =>
    buildItem(`${prefix}-${index}`, 1 + (index % 5)),
  )
}

const localize = (text: string) => ({ ar: text, fr: text, en: text })

export function buildSubject(id: string, overrides: Partial<Subject> = {}): Subject {
  return {
    id,
    key: id,
    names: localize(id),
    shortNames: localize(id),
    minGrade: 0,
    maxGrade: 12,
    pathway: 'curriculum',
    ...overrides,
  }
}

/** Each skill requires the previous one, and its remedial skill is its peer in the grade below. */
export function buildSkillChain(subjectId: string, grade: number, skillCount: number): Skill[] {
  return Array.from({ length: skillCount }, (_, index) => ({
    id: `${subjectId}-${grade}-${index + 1}`,
    subjectId,
    grade,
    order: index + 1,
    titles: localize(`${index + 1}`),
    prerequisiteIds: index === 0 ? [] : [`${subjectId}-${grade}-${index}`],
    remedialSkillId: `${subjectId}-${grade - 1}-${index + 1}`,
  }))
}

let attemptCount = 0

export function buildLessonAttempts(
  skillId: string,
  date: string,
  outcomes: string,
  count = 1,
): ScoredAttempt[] {
  return Array.from({ length: count }, () => ({
    id: `attempt-${String(attemptCount++).padStart(6, '0')}`,
    type: 'exercise',
    activityId: `${skillId}.fr`,
    skillId,
    finishedAt: `${date}T10:00:00+01:00`,
    difficultyServed: 1,
    answerOutcomes: parseOutcomes(outcomes),
  }))
}
