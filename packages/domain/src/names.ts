import { LIMITS } from './limits'

/** Returns the NFC form with single spaces, and without control or direction characters. */
export function normalizeName(text: string): string {
  return text
    .replace(/\s/g, (space) => (space === '\ufeff' ? '' : ' '))
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .replace(/ +/g, ' ')
    .trim()
    .normalize('NFC')
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length
}

export function isNameTooLong(name: string): boolean {
  return countCharacters(name) > LIMITS.displayNameLength
}

/** Returns a key for search and comparison that ignores case, accents, hamza, vowels and tatweel. */
export function foldText(text: string): string {
  return normalizeName(text)
    .normalize('NFKD')
    .replace(/[\p{M}\u0640]/gu, '')
    .toLowerCase()
}

/** Returns the index of each non-empty name that repeats an earlier one, ignoring case and accents. */
export function findDuplicateIndexes(names: readonly string[]): number[] {
  const seenKeys = new Set<string>()
  return names.flatMap((name, index) => {
    const key = foldText(name)
    const isDuplicate = key !== '' && seenKeys.has(key)
    seenKeys.add(key)
    return isDuplicate ? [index] : []
  })
}
