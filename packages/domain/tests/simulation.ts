/**
 * Simulated learners who play through the real selection, lesson and next-activity code.
 *
 * A learner answers correctly with probability `g + (1 - g - s) / (1 + e^(-1.5 × (ability -
 * difficulty)))`, with a guess rate g of 0.25 and a slip rate s of 0.03. Ability is per skill, on
 * the scale of difficulty, and grows with every answer. The parameters are assumptions.
 */
import {
  addDays,
  advanceLesson,
  answerItem,
  applyAttempt,
  createEmptyProgress,
  createLesson,
  findPresentedItem,
  findSkillProgress,
  isMastered,
  needsSupport,
  type RandomSource,
  selectNextActivity,
  type Skill,
  toScoredAttempt,
} from '../src'
import { buildItemPool, buildSkillChain, buildSubject, createRandom } from './fixtures'

export interface LearnerProfile {
  name: string
  initialAbility: number
  abilityGainPerAnswer: number
}

export const LEARNER_PROFILES: LearnerProfile[] = [
  { name: 'weak', initialAbility: -0.5, abilityGainPerAnswer: 0.035 },
  { name: 'average', initialAbility: 2, abilityGainPerAnswer: 0.06 },
  { name: 'strong', initialAbility: 4, abilityGainPerAnswer: 0.1 },
]

const GRADE = 3
const LESSONS_PER_DAY = 3
const SUBJECT_IDS = ['mathematics', 'arabic', 'french']
const SKILLS_PER_SUBJECT = 6
const EARLIER_GRADE_ADVANTAGE = 2
export const GRADE_SKILL_COUNT = SUBJECT_IDS.length * SKILLS_PER_SUBJECT

const catalog = {
  subjects: SUBJECT_IDS.map((id) => buildSubject(id)),
  skills: SUBJECT_IDS.flatMap((id) =>
    [GRADE - 1, GRADE].flatMap((grade) => buildSkillChain(id, grade, SKILLS_PER_SUBJECT)),
  ),
}

export interface SimulationResult {
  lessonCount: number
  successRate: number
  /** For each skill of the grade that was mastered, the lessons that it took. */
  lessonsToMastery: number[]
  supportSkillCount: number
}

class SimulatedLearner {
  progress = createEmptyProgress()
  readonly outcomes: boolean[] = []
  private readonly answerCounts = new Map<string, number>()
  private readonly lastSeenAt: Record<string, number> = {}

  constructor(
    private readonly profile: LearnerProfile,
    private readonly random: RandomSource,
  ) {}

  playLesson(skill: Skill, attemptId: string, timestamp: string): void {
    const source = {
      items: buildItemPool(skill.id),
      lastSeenAt: this.lastSeenAt,
      random: this.random,
    }
    const startDifficulty = findSkillProgress(this.progress, skill.id)?.currentDifficulty ?? 1
    const identity = { attemptId, skillId: skill.id, activityId: skill.id, startedAt: timestamp }
    let lesson = createLesson({ ...identity, grade: GRADE, startDifficulty }, source)
    while (lesson.step.phase !== 'finished') {
      const item = findPresentedItem(lesson, source.items)!
      this.lastSeenAt[item.id] = this.outcomes.length
      const answer = this.drawOutcome(skill, item.difficulty) ? item.answer : ['1']
      lesson = advanceLesson(answerItem(lesson, item, answer), source)
    }
    const attempt = toScoredAttempt(lesson, timestamp)
    this.outcomes.push(...attempt.answerOutcomes)
    this.progress = applyAttempt(this.progress, attempt, [])
  }

  private drawOutcome(skill: Skill, difficulty: number): boolean {
    const answerCount = this.answerCounts.get(skill.id) ?? 0
    this.answerCounts.set(skill.id, answerCount + 1)
    const ability =
      this.profile.initialAbility +
      this.profile.abilityGainPerAnswer * answerCount +
      (GRADE - skill.grade) * EARLIER_GRADE_ADVANTAGE
    return this.random() < 0.25 + 0.72 / (1 + Math.exp(-1.5 * (ability - difficulty)))
  }
}

/** Plays until every skill of the grade has been mastered once, or for `maxLessonCount` lessons. */
export function simulateLearner(
  profile: LearnerProfile,
  seed: number,
  maxLessonCount = 1500,
): SimulationResult {
  const learner = new SimulatedLearner(profile, createRandom(seed))
  const lessonsToMastery = new Map<string, number>()
  const supportSkillIds = new Set<string>()
  let lessonCount = 0
  for (; lessonCount < maxLessonCount && lessonsToMastery.size < GRADE_SKILL_COUNT; lessonCount++) {
    const currentDate = addDays('2026-09-07', Math.floor(lessonCount / LESSONS_PER_DAY))
    const next = selectNextActivity({
      catalog,
      grade: GRADE,
      progress: learner.progress,
      currentDate,
    })
    if (!next)
      throw new Error(`No next activity for ${profile.name}, seed ${seed}, lesson ${lessonCount}`)
    const { skill } = next
    learner.playLesson(skill, `attempt-${lessonCount}`, `${currentDate}T17:00:00+01:00`)

    const row = findSkillProgress(learner.progress, skill.id)!
    if (skill.grade !== GRADE) continue
    if (needsSupport(row)) supportSkillIds.add(skill.id)
    if (isMastered(row) && !lessonsToMastery.has(skill.id))
      lessonsToMastery.set(skill.id, row.attempts)
  }
  return {
    lessonCount,
    successRate: learner.outcomes.filter(Boolean).length / learner.outcomes.length,
    lessonsToMastery: [...lessonsToMastery.values()],
    supportSkillCount: supportSkillIds.size,
  }
}
