import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { CATALOG_FORMAT_VERSION, LANGUAGES, MAX_GRADE, type StoryFile } from '@fanous/domain'
import { parse } from 'yaml'
import { z } from 'zod'

import { compileItemList } from '../compile/compile-item-list'
import { resolveContentPath } from '../paths'
import { localizeText } from '../text/localize'
import { formatProse } from '../text/typography'
import { describeError } from '../utilities'
import type { ExtraActivity } from './activity'
import { compileSceneLayer, compileSpriteLayer, loadDrawings, sceneSchema } from './illustration'

const gradeSchema = z.int().min(0).max(MAX_GRADE)
const pageSchema = z.strictObject({
  scene: sceneSchema,
  layers: z.array(z.string()),
  ar: z.string(),
  fr: z.string(),
  en: z.string(),
})
const storySchema = z
  .strictObject({
    order: z.number(),
    grades: z.tuple([gradeSchema, gradeSchema]),
    title: z.string(),
    setting: z.string(),
    clip: z.string().optional(),
    coverPage: z.int().min(1),
    pages: z.array(pageSchema).min(6).max(10),
    quiz: z.array(z.record(z.string(), z.unknown())).min(3).max(5),
  })
  .refine(
    ({ coverPage, pages }) => coverPage <= pages.length,
    'coverPage is greater than the page count',
  )

function compileStory(
  storyId: string,
  story: z.infer<typeof storySchema>,
): ExtraActivity<StoryFile>[] {
  const [minGrade, maxGrade] = story.grades
  const pages = story.pages.map((page) => ({
    ...page,
    layers: [compileSceneLayer(page.scene), ...page.layers.map(compileSpriteLayer)],
  }))
  const drawings = loadDrawings(pages.flatMap(({ layers }) => layers))
  return LANGUAGES.map((language) => {
    const id = `${storyId}.${language}`
    const formatText = (text: string): string => formatProse(text, language, language === 'ar')
    const title = formatText(localizeText(story.title, language))
    const { items, pictures } = compileItemList(story.quiz, { activityId: id, language })
    return {
      summary: { id, type: 'story', minGrade, maxGrade, storyId, language, title },
      items,
      file: {
        formatVersion: CATALOG_FORMAT_VERSION,
        type: 'story',
        id,
        storyId,
        language,
        title,
        setting: formatText(localizeText(story.setting, language)),
        coverPageIndex: story.coverPage - 1,
        clipId: story.clip,
        pages: pages.map((page) => ({ text: formatText(page[language]), layers: page.layers })),
        drawings,
        items,
        pictures,
      },
    }
  })
}

/** Compiles every file of content/stories, in the order of their `order` fields. */
export function compileStories(): ExtraActivity<StoryFile>[] {
  return readdirSync(resolveContentPath('stories'))
    .map((fileName) => {
      try {
        const story = storySchema.parse(
          parse(readFileSync(resolveContentPath('stories', fileName), 'utf8')),
        )
        return {
          order: story.order,
          activities: compileStory(`story-${path.parse(fileName).name}`, story),
        }
      } catch (error) {
        throw new Error(`stories/${fileName}: ${describeError(error)}`, { cause: error })
      }
    })
    .sort((a, b) => a.order - b.order)
    .flatMap(({ activities }) => activities)
}
