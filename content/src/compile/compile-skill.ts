import {
  CATALOG_FORMAT_VERSION,
  type ExerciseFile,
  type Item,
  type Language,
  type LocalizedString,
  type SkillIntroduction,
} from '@fanous/domain'

import { expandItem, type ItemVariant } from '../source/expand-item'
import type { PictureSource, SkillSource } from '../source/schema'
import type { SkillFile } from '../source/skill-files'
import { getSubject, getSubjectLanguages } from '../subjects'
import { localizeText, splitAtBars, splitLanguages } from '../text/localize'
import { compileText } from '../text/rich-text'
import { describeError, mapStrings } from '../utilities'
import { type ActivityContext, addPicture, compileItem, getQuestionKey } from './compile-item'

export interface CompiledExercise {
  file: ExerciseFile
  pictureSources: Record<string, PictureSource>
  /** Such as "item 3 row 2", by item id. */
  itemLocations: Record<string, string>
}

export interface CompiledSkill {
  titles: LocalizedString
  exercises: CompiledExercise[]
  errors: string[]
}

/** Runs `action`, and records a failure under `location` unless that location already has one. */
type Attempt = <T>(location: string, action: () => T) => T | undefined

function compileIntroduction(source: SkillSource, context: ActivityContext): SkillIntroduction {
  const localize = (text: string) => localizeText(text, context.language)
  return {
    explanation: compileText(localize(source.explanation), context),
    example: compileText(localize(source.example), context),
    code: source.code?.trimEnd(),
    pictureId: addPicture(
      mapStrings(source.picture, localize) as PictureSource | undefined,
      context,
    ),
  }
}

function compileExercise(
  source: SkillSource,
  variants: Map<string, ItemVariant>,
  skillId: string,
  language: Language,
  attempt: Attempt,
): CompiledExercise[] {
  const id = `${skillId}.${language}`
  const context: ActivityContext = { activityId: id, language, pictures: {}, pictureSources: {} }
  const introduction = attempt('introduction', () => compileIntroduction(source, context))
  const items: Item[] = []
  const itemLocations: Record<string, string> = {}
  const questionLocations = new Map<string, string>()
  for (const [location, variant] of variants) {
    attempt(location, () => {
      const item = compileItem(variant.localize(language), context)
      const key = getQuestionKey(item)
      if (questionLocations.has(key))
        throw new Error(
          `duplicate of ${questionLocations.get(key)} in ${language}: "${item.prompt.text}"`,
        )
      questionLocations.set(key, location)
      itemLocations[item.id] = location
      items.push(item)
    })
  }
  if (!introduction) return []
  const file: ExerciseFile = {
    formatVersion: CATALOG_FORMAT_VERSION,
    type: 'exercise',
    id,
    skillId,
    language,
    introduction,
    items,
    pictures: context.pictures,
  }
  return [{ file, pictureSources: context.pictureSources, itemLocations }]
}

function assertTranslated(text: string | undefined): void {
  if (text !== undefined)
    throw new Error(
      `missing languages in "${text}"; put a name that is the same in all of them inside $…$`,
    )
}

/** Compiles every language of a skill, and collects one error for each faulty item. */
export function compileSkill(
  source: SkillSource,
  file: Pick<SkillFile, 'id' | 'subjectId' | 'grade'>,
): CompiledSkill {
  const subject = getSubject(file.subjectId)
  if (!(file.grade >= subject.minGrade && file.grade <= subject.maxGrade)) {
    throw new Error(`grade ${file.grade} is outside ${subject.minGrade}-${subject.maxGrade}`)
  }
  const errors = new Map<string, string>()
  const attempt: Attempt = (location, action) => {
    try {
      return action()
    } catch (error) {
      if (!errors.has(location)) errors.set(location, `${location}: ${describeError(error)}`)
      return undefined
    }
  }
  const variants = new Map<string, ItemVariant>()
  source.items.forEach((item, index) => {
    const location = `item ${index + 1}`
    for (const variant of attempt(location, () => expandItem(item, source.tables)) ?? []) {
      variants.set(variant.rowNumber ? `${location} row ${variant.rowNumber}` : location, variant)
    }
  })
  const trilingualTexts = subject.language ? [source.title] : [source.title, source.explanation]
  attempt('skill', () =>
    assertTranslated(trilingualTexts.find((text) => splitAtBars(text).length === 1)),
  )
  if (!subject.language) {
    for (const [location, variant] of variants)
      attempt(location, () => assertTranslated(variant.findUntranslatedText()))
  }
  const titles = splitLanguages(source.title)
  const formatTitle = (language: Language) =>
    compileText(titles[language], { language, pictures: {} }).text
  const exercises = getSubjectLanguages(subject).flatMap((language) =>
    compileExercise(source, variants, file.id, language, attempt),
  )
  return {
    titles: { ar: formatTitle('ar'), fr: formatTitle('fr'), en: formatTitle('en') },
    exercises,
    errors: [...errors.values()],
  }
}
