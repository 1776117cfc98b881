/** The shapes of the values that the app stores, checked whenever one is read back. */
import type { Schemas } from '@fanous/api-client'
import { LANGUAGES, type Lesson, type ScoredAttempt } from '@fanous/domain'
import * as z from 'zod'

const strings = z.array(z.string())
const nullableString = z.string().nullable()

export const languageSchema = z.enum(LANGUAGES)

export const guardianSchema: z.ZodType<Schemas['Guardian']> = z.object({
  id: z.string(),
  role: z.enum(['parent', 'school_admin']),
  email: z.string(),
  locale: languageSchema,
  schoolId: nullableString,
  createdAt: z.string(),
})

const progressSchema: z.ZodType<Schemas['Progress']> = z.object({
  points: z.number(),
  currentStreak: z.number(),
  longestStreak: z.number(),
  lastActiveDate: nullableString,
  lastFinishedAt: nullableString,
  skills: z.array(
    z.object({
      skillId: z.string(),
      mastery: z.number(),
      peakMastery: z.number(),
      attempts: z.number(),
      currentDifficulty: z.number(),
      lastPracticedDate: z.string(),
      reviewCount: z.number(),
    }),
  ),
  badges: z.array(z.object({ key: z.string(), earnedAt: z.string() })),
  storyIds: strings,
  activeDates: strings,
  dailyRewards: z.array(z.object({ date: z.string(), rewardKey: z.string() })),
  recentAttemptIds: strings,
  recentLessons: z.array(
    z.object({ skillId: z.string(), date: z.string(), isReview: z.boolean() }),
  ),
})

export const childStateSchema: z.ZodType<Schemas['ChildState']> = z.object({
  profile: z.object({
    id: z.string(),
    displayName: z.string(),
    grade: z.number(),
    contentLanguage: languageSchema,
    quranEnabled: z.boolean(),
    ownerType: z.enum(['parent', 'school']),
  }),
  progress: progressSchema,
  assignments: z.array(
    z.object({
      id: z.string(),
      skillId: z.string(),
      dueDate: nullableString,
      createdAt: z.string(),
      lessonCount: z.number(),
    }),
  ),
})

const responseSchema = z.object({ itemId: z.string(), answer: strings, usedHint: z.boolean() })

/** A finished activity: what the server needs, and what the device needs to count it meanwhile. */
export type QueuedAttempt = Schemas['Attempt'] & ScoredAttempt

export const queuedAttemptSchema: z.ZodType<QueuedAttempt> = z.object({
  id: z.string(),
  type: z.enum(['exercise', 'story', 'game', 'coloring', 'calm', 'quran']),
  activityId: z.string(),
  skillId: z.string().optional(),
  storyId: z.string().optional(),
  startedAt: z.string(),
  finishedAt: z.string(),
  difficultyServed: z.number(),
  responses: z.array(responseSchema),
  answerOutcomes: z.array(z.boolean()),
})

export const itemReportsSchema: z.ZodType<Schemas['ItemReport'][]> = z.array(
  z.object({ itemId: z.string(), reason: z.enum(['wrong_answer', 'unclear', 'picture_or_sound']) }),
)

const presented = z.object({
  itemId: z.string(),
  optionOrder: z.array(z.number()),
  isRetry: z.boolean(),
  usedHint: z.boolean(),
})

export const lessonSchema: z.ZodType<Lesson> = z.object({
  formatVersion: z.number(),
  attemptId: z.string(),
  skillId: z.string(),
  startedAt: z.string(),
  kind: z.enum(['exercise', 'skip_test']),
  activityId: z.string(),
  itemCount: z.number(),
  difficultyServed: z.number(),
  difficultyState: z.object({
    difficulty: z.number(),
    correctCount: z.number(),
    incorrectCount: z.number(),
  }),
  responses: z.array(responseSchema.extend({ isCorrect: z.boolean() })),
  retryItemIds: strings,
  consecutiveIncorrectCount: z.number(),
  step: z.discriminatedUnion('phase', [
    z.object({ phase: z.literal('question'), presented }),
    z.object({
      phase: z.literal('feedback'),
      presented,
      feedback: z.object({
        answer: strings,
        isCorrect: z.boolean(),
        difficultyChange: z.enum(['rose', 'fell']).nullable(),
      }),
    }),
    z.object({ phase: z.literal('finished') }),
  ]),
})
