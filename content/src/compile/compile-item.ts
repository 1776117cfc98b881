import type { Item, ItemOption } from '@fanous/domain'

import { renderPicture } from '../pictures/render-picture'
import {
  type ItemSource,
  itemSchema,
  type OptionSource,
  type PictureSource,
} from '../source/schema'
import { PICTURE_PREFIX, roundFloat } from '../text/localize'
import { compileText, type TextContext } from '../text/rich-text'
import { hashValue, sortByHash } from '../utilities'
import { assertDistinctOptions, splitSentence } from './options'

export interface ActivityContext extends TextContext {
  activityId: string
  /** Receives the source of each picture, by picture id. */
  pictureSources: Record<string, PictureSource>
}

type Response = Pick<Item, 'kind' | 'options' | 'answer'>

/** The id depends on the source, so that a change of drawing style keeps every item id. */
export function addPicture(
  source: PictureSource | undefined,
  context: ActivityContext,
): string | undefined {
  if (source === undefined) return undefined
  const pictureId = hashValue(source, 10)
  context.pictures[pictureId] ??= renderPicture(source, context.language)
  context.pictureSources[pictureId] = source
  return pictureId
}

function compileOption(source: OptionSource, context: ActivityContext): ItemOption {
  if (typeof source === 'object') {
    return {
      ...compileText(source.text ?? '', context),
      pictureId: addPicture(source.picture, context),
    }
  }
  const prefix = PICTURE_PREFIX.exec(String(source).trim())
  if (!prefix?.[1]) return compileText(source, context)
  return compileOption({ picture: prefix[1], text: prefix.input.slice(prefix[0].length) }, context)
}

/** Stores the options in a stable pseudo-random order. The first `answerCount` are the answer. */
function compileOptions(
  sources: OptionSource[],
  answerCount: number,
  source: ItemSource,
  context: ActivityContext,
): Omit<Response, 'kind'> {
  const authored = sources.map((option) => compileOption(option, context))
  assertDistinctOptions(authored, source.hideOptionText ?? false)
  const getKey = ({ text, pictureId }: ItemOption) => hashValue([text, pictureId])
  const keys = sortByHash(authored.map(getKey), source.prompt)
  return {
    options: authored.toSorted(
      (first, second) => keys.indexOf(getKey(first)) - keys.indexOf(getKey(second)),
    ),
    answer: authored.slice(0, answerCount).map((option) => String(keys.indexOf(getKey(option)))),
  }
}

function compileResponse(source: ItemSource, context: ActivityContext): Response {
  const { answer, distractors, sequence, number, sentence } = source
  if (
    [answer ?? distractors, sequence, number, sentence].filter((field) => field !== undefined)
      .length !== 1
  ) {
    throw new Error('expected exactly one of answer, sequence, number and sentence')
  }
  if (sequence)
    return { kind: 'order', ...compileOptions(sequence, sequence.length, source, context) }
  if (number !== undefined) {
    const canonical = String(roundFloat(number))
    if (!/^-?\d{1,12}(?:\.\d{1,6})?$/.test(canonical))
      throw new Error(`number ${canonical} is too long to type`)
    return { kind: 'number', options: [], answer: [canonical] }
  }
  if (sentence) {
    const words = splitSentence(sentence)
    return {
      kind: 'tapword',
      options: words.map(({ word }) => compileText(word, context)),
      answer: words.flatMap(({ isAnswer }, index) => (isAnswer ? [String(index)] : [])),
    }
  }
  if (answer === undefined || !distractors)
    throw new Error('a choice needs both answer and distractors')
  return { kind: 'choice', ...compileOptions([answer, ...distractors], 1, source, context) }
}

/** Equal for two items that differ only in their distractors, hint or difficulty. */
export function getQuestionKey(item: Omit<Item, 'id'>): string {
  const describeOption = (option?: ItemOption) => [option?.text, option?.pictureId]
  const answer =
    item.kind === 'number'
      ? item.answer
      : item.answer.map((index) => describeOption(item.options[Number(index)]))
  const sentence = item.kind === 'tapword' ? item.options.map(describeOption) : []
  return JSON.stringify([
    item.kind,
    item.prompt.text,
    item.passage?.text,
    item.code,
    item.audioOnlyText,
    item.pictureId,
    answer,
    sentence,
  ])
}

/** Validates and compiles the fields of one item in one language. */
export function compileItem(fields: unknown, context: ActivityContext): Item {
  const source = itemSchema.parse(fields)
  if (source.runs && !source.code) throw new Error('runs needs code')
  const listen = source.listen === undefined ? undefined : compileText(source.listen, context)
  const item = {
    difficulty: source.difficulty,
    prompt: compileText(source.prompt, context),
    passage: source.passage === undefined ? undefined : compileText(source.passage, context),
    code: source.code?.trimEnd(),
    audioOnlyText: listen?.spokenText ?? listen?.text,
    pictureId: addPicture(source.picture, context),
    ...compileResponse(source, context),
    hideOptionText: source.hideOptionText,
    muteOptions: source.muteOptions,
    leftToRightOptions: source.leftToRightOptions,
    unit: source.unit,
    hint: compileText(source.hint, context),
    simpleExplanation: compileText(source.explanation, context),
    explanationPictureId: addPicture(source.explanationPicture, context),
  }
  const options = item.options.map(({ text, pictureId }) => [text, pictureId])
  return {
    id: hashValue([context.activityId, getQuestionKey(item), options, item.answer]),
    ...item,
  }
}
