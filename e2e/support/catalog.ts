import { runQuery, type SeedApi } from '@fanous/dev'
import { type Item, listSkills, type Skill } from '@fanous/domain'

import { getTestEnvironment } from './environment'

/** Returns the catalog's item, with its answer and difficulty. */
export async function findItem(api: SeedApi, itemId: string): Promise<Item> {
  const [row] = await runQuery<{ activity_id: string }>(
    getTestEnvironment().databaseUrl,
    'SELECT activity_id FROM items WHERE id = $1',
    [itemId],
  )
  const exercise = row && (await api.getExercise(row.activity_id))
  const item = exercise?.items.find(({ id }) => id === itemId)
  if (!item) throw new Error(`The catalog has no item with id ${itemId}`)
  return item
}

/** Returns the skill that is open to a new child. */
export async function findFirstSkill(
  api: SeedApi,
  subjectId: string,
  grade: number,
): Promise<Skill> {
  const [skill] = listSkills((await api.getCatalog()).skills, subjectId, grade)
  if (!skill) throw new Error(`The catalog has no skill of ${subjectId} in grade ${grade}`)
  return skill
}
