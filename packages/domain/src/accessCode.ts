import { normalizeDigits } from './answers'

/** 31 characters: no 0, O, 1, I or L, which look alike. */
export const ACCESS_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
export const ACCESS_CODE_LENGTH = 8
export const MAX_CODE_FAILURES = 5
export const CODE_LOCKOUT_SECONDS = 300

/** Uppercases a typed or pasted code and removes its spaces, dashes and direction marks. */
export function normalizeAccessCode(text: string): string {
  return normalizeDigits(text)
    .replace(/[\s\p{Cf}\p{Pd}]/gu, '')
    .toUpperCase()
}

/** `code` is a result of `normalizeAccessCode`. */
export function isAccessCodeValid(code: string): boolean {
  return (
    code.length === ACCESS_CODE_LENGTH &&
    [...code].every((character) => ACCESS_CODE_ALPHABET.includes(character))
  )
}

/** Returns two groups of four characters, such as `K7MP 3XQ9`. Display it left to right. */
export function formatAccessCode(code: string): string {
  const groupLength = ACCESS_CODE_LENGTH / 2
  return `${code.slice(0, groupLength)} ${code.slice(groupLength)}`.trim()
}
