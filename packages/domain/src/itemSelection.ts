import type { Item } from './catalog'
import { MAX_DIFFICULTY } from './difficulty'
import { type RandomSource, scrambleValues, shuffleValues } from './random'

export const SKIP_TEST_ITEM_COUNT = 8

export interface ItemSource {
  /** The playable items of the activity. */
  items: readonly Item[]
  /** When each item was last presented, by item id, on any increasing scale. */
  lastSeenAt: Readonly<Record<string, number>>
  random: RandomSource
}

export function getLessonItemCount(grade: number): number {
  return grade <= 1 ? 6 : 8
}

/** Without sound, leaves out the items that can only be answered by listening. */
export function listPlayableItems(items: readonly Item[], hasSound: boolean): Item[] {
  return items.filter((item) => hasSound || item.audioOnlyText === undefined)
}

/** A lesson must not start when this is false. */
export function hasEnoughItems(playableItems: readonly Item[], grade: number): boolean {
  return playableItems.length >= getLessonItemCount(grade)
}

/**
 * Returns the least recently seen item of the difficulty nearest to `difficulty` (the easier of two
 * equally near), or undefined when `excludedIds` covers every item.
 */
export function selectItem(
  { items, lastSeenAt, random }: ItemSource,
  difficulty: number,
  excludedIds: readonly string[],
): Item | undefined {
  const candidates = items.filter((item) => !excludedIds.includes(item.id))
  return shuffleValues(candidates, random).sort(
    (a, b) =>
      Math.abs(a.difficulty - difficulty) - Math.abs(b.difficulty - difficulty) ||
      a.difficulty - b.difficulty ||
      (lastSeenAt[a.id] ?? -1) - (lastSeenAt[b.id] ?? -1),
  )[0]
}

/** Returns option indexes in display order. The words of a `tapword` sentence keep their order. */
export function createOptionOrder(item: Item, random: RandomSource): number[] {
  const indexes = item.options.map((_, index) => index)
  if (item.kind === 'tapword') return indexes
  return item.kind === 'order'
    ? scrambleValues(item.answer.map(Number), random)
    : shuffleValues(indexes, random)
}

/**
 * Draws 8 items of difficulty 5, evenly from `itemPools` (one pool of playable items per earlier
 * skill). Returns null when the pools hold fewer.
 */
export function selectSkipTestItems(
  itemPools: readonly (readonly Item[])[],
  random: RandomSource,
): Item[] | null {
  const rankedItems = shuffleValues(itemPools, random).flatMap((pool) => {
    const hardestItems = pool.filter((item) => item.difficulty === MAX_DIFFICULTY)
    return shuffleValues(hardestItems, random).map((item, rank) => ({ item, rank }))
  })
  if (rankedItems.length < SKIP_TEST_ITEM_COUNT) return null
  return rankedItems
    .sort((a, b) => a.rank - b.rank)
    .slice(0, SKIP_TEST_ITEM_COUNT)
    .map(({ item }) => item)
}
