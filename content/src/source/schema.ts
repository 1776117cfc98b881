import { z } from 'zod'

import { numberSchema } from '../pictures/svg'

const textSchema = z.union([z.string().trim().min(1, 'text is empty'), z.number()], {
  error:
    'expected a text; quote it if it has ": ", starts with a bracket, or is true, false or null',
})
const pictureSchema = z.union([z.string(), z.array(z.unknown()), z.record(z.string(), z.unknown())])
const optionSchema = z.union(
  [textSchema, z.strictObject({ picture: pictureSchema, text: textSchema.optional() })],
  {
    error:
      'expected a text or { picture, text }; quote a text that has ": " or is true, false or null',
  },
)

export const tableSchema = z.strictObject({
  columns: z.array(z.string()).min(1),
  rows: z.array(z.array(z.unknown())).min(1),
})

export const skillSchema = z.strictObject({
  order: z.number(),
  title: z.string(),
  remedial: z.string().optional(),
  explanation: z.string(),
  example: z.string(),
  picture: pictureSchema.optional(),
  code: z.string().optional(),
  tables: z.record(z.string(), tableSchema).default({}),
  items: z.array(z.record(z.string(), z.unknown())).min(1),
})

/** One item in one language, after table expansion. */
export const itemSchema = z.strictObject({
  difficulty: numberSchema.pipe(z.int().min(1).max(5)),
  prompt: textSchema,
  hint: textSchema,
  explanation: textSchema,
  answer: optionSchema.optional(),
  distractors: z.array(optionSchema).min(1).max(3).optional(),
  sequence: z
    .preprocess(
      (value) => (typeof value === 'string' ? value.split(' / ') : value),
      z.array(optionSchema).min(3).max(7),
    )
    .optional(),
  number: numberSchema.optional(),
  unit: z.string().optional(),
  sentence: z.string().optional(),
  picture: pictureSchema.optional(),
  explanationPicture: pictureSchema.optional(),
  passage: textSchema.optional(),
  code: z.string().optional(),
  runs: z.literal('python').optional(),
  listen: textSchema.optional(),
  hideOptionText: z.boolean().optional(),
  muteOptions: z.boolean().optional(),
  leftToRightOptions: z.boolean().optional(),
  /** Read only by the tests that recompute generated answers. */
  check: z.string().optional(),
})

export type TableSource = z.infer<typeof tableSchema>
export type SkillSource = z.infer<typeof skillSchema>
export type ItemSource = z.infer<typeof itemSchema>
export type OptionSource = z.infer<typeof optionSchema>
export type PictureSource = z.infer<typeof pictureSchema>
