import type { Item, Language, Picture } from '@fanous/domain'

import { expandItem } from '../source/expand-item'
import { describeError } from '../utilities'
import { compileItem } from './compile-item'

/** Compiles items in the skill format for another activity, such as a story's quiz. */
export function compileItemList(
  sources: Record<string, unknown>[],
  activity: { activityId: string; language: Language },
): { items: Item[]; pictures: Record<string, Picture> } {
  const context = { ...activity, pictures: {}, pictureSources: {} }
  const items = sources.flatMap((source, index) => {
    try {
      return expandItem(source, {}).map((variant) =>
        compileItem(variant.localize(activity.language), context),
      )
    } catch (error) {
      throw new Error(`${activity.activityId}: item ${index + 1}: ${describeError(error)}`, {
        cause: error,
      })
    }
  })
  return { items, pictures: context.pictures }
}
