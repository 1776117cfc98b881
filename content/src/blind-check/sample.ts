import type { Item, Language } from '@fanous/domain'
import { z } from 'zod'

import { compileSkill } from '../compile/compile-skill'
import { createRandom } from '../generation/random'
import type { PictureSource } from '../source/schema'
import { listSkillFiles, loadSkillSource, type SkillFile } from '../source/skill-files'
import { createRange } from '../utilities'

/** The command-line options that select a sample. The same options select the same sample. */
export const SAMPLE_OPTIONS = {
  seed: { type: 'string', default: '1' },
  count: { type: 'string', default: '5' },
  grades: { type: 'string', default: '0-12' },
  subjects: { type: 'string' },
} as const

const selectionSchema = z.object({
  seed: z.string(),
  count: z.coerce.number().int().min(1),
  grades: z
    .string()
    .regex(/^\d+(-\d+)?$/, 'expected a grade or a range such as 0-6')
    .transform((range) => range.split('-').map(Number)),
  subjects: z
    .string()
    .transform((list) => list.split(','))
    .optional(),
})

export interface SampledItem {
  /** A prefix of the item's id, which changes with its question. */
  label: string
  item: Item
  language: Language
  /** Option indexes in printed order. */
  optionOrder: number[]
  file: SkillFile
  location: string
  pictureSources: Record<string, PictureSource>
}

async function sampleSkill(file: SkillFile, seed: string, count: number): Promise<SampledItem[]> {
  const { exercises } = compileSkill(await loadSkillSource(file), file)
  const random = createRandom([seed, file.id])
  const shuffled = random.shuffle(exercises)
  const firstDifficulty = random.integer(0, 4)
  const locations = new Set<string | undefined>()
  return createRange(count).flatMap((index) => {
    const exercise = shuffled[index % shuffled.length]
    if (!exercise) return []
    const { itemLocations, pictureSources } = exercise
    const difficulty = ((firstDifficulty + index) % 5) + 1
    const item = random
      .shuffle(exercise.file.items)
      .find(
        (candidate) =>
          candidate.difficulty === difficulty && !locations.has(itemLocations[candidate.id]),
      )
    if (!item) return []
    const location = itemLocations[item.id] ?? ''
    locations.add(location)
    const indexes = createRange(item.options.length)
    const optionOrder = item.kind === 'tapword' ? indexes : random.shuffle(indexes)
    return [
      {
        label: item.id.slice(0, 6),
        item,
        language: exercise.file.language,
        optionOrder,
        file,
        location,
        pictureSources,
      },
    ]
  })
}

/** Draws `count` items from each selected skill, rotating through languages and difficulties. */
export async function drawSample(options: unknown): Promise<SampledItem[]> {
  const { seed, count, grades, subjects } = selectionSchema.parse(options)
  const files = listSkillFiles().filter(
    ({ grade, subjectId }) =>
      grade >= Math.min(...grades) &&
      grade <= Math.max(...grades) &&
      (subjects?.includes(subjectId) ?? true),
  )
  if (files.length === 0) throw new Error('--grades and --subjects select no skill')
  return (await Promise.all(files.map((file) => sampleSkill(file, seed, count)))).flat()
}
