import type { ItemSource, SkillSource } from '../source/schema'
import type { Random } from './random'

export type Difficulty = 1 | 2 | 3 | 4 | 5

/** An item in the skill format. `distractors` may be longer than 3 and may hold repeats. */
export type GeneratedItem = Omit<ItemSource, 'difficulty'>

/** One question form. `create` returns undefined to reject a draw. */
export interface Form {
  difficulties: Difficulty[]
  create(random: Random, difficulty: Difficulty): GeneratedItem | undefined
}

export interface SkillDefinition extends Omit<SkillSource, 'items' | 'tables'> {
  /** A form's name seeds its draws, so renaming it replaces its items. */
  forms: Record<string, Form>
}

export function defineForm(difficulties: Difficulty[], create: Form['create']): Form {
  return { difficulties, create }
}

export function defineSkill(definition: SkillDefinition): SkillDefinition {
  return definition
}

/** Returns the value for `difficulty` from a list that starts at difficulty 1. */
export function byDifficulty<T>(difficulty: Difficulty, values: readonly [T, T, T, T, T]): T {
  return values[difficulty - 1] as T
}
