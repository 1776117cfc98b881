/** What a generator imports. */
export type { Point } from '../pictures/svg'
export { roundFloat } from '../text/localize'
export { createRange, sumValues } from '../utilities'
export * from './definition'
export * from './notation'
export * from './nouns'
export { joinTexts, phrase, verbatim } from './phrases'
export type { Random } from './random'
