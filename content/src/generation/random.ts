import { shuffleValues } from '@fanous/domain'

import { hashValue } from '../utilities'

export interface Random {
  /** From `min` to `max`, both included, in multiples of `step` from `min`. */
  integer(min: number, max: number, step?: number): number
  /** Like `integer`, but never 0. */
  nonZero(min: number, max: number): number
  /** From `min` to `max`, with exactly `decimals` decimal digits, the last of which is not 0. */
  decimal(min: number, max: number, decimals: number): number
  boolean(): boolean
  pick<T>(values: readonly T[]): T
  /** `count` elements at distinct indexes, in random order. */
  sample<T, Count extends number>(values: readonly T[], count: Count): Tuple<T, Count>
  /** `count` distinct integers from `min` to `max`. */
  integers<Count extends number>(count: Count, min: number, max: number): Tuple<number, Count>
  shuffle<T>(values: readonly T[]): T[]
}

type Tuple<T, Count extends number, Result extends T[] = []> = number extends Count
  ? T[]
  : Count extends Result['length']
    ? Result
    : Tuple<T, Count, [...Result, T]>

/** Returns a generator whose sequence depends only on `seed`. */
export function createRandom(seed: unknown): Random {
  let counter = 0
  const next = () => parseInt(hashValue([seed, counter++], 12), 16) / 2 ** 48
  const integer = (min: number, max: number, step = 1) => {
    if (max < min) throw new Error(`empty range: min ${min} is above max ${max}`)
    return min + step * Math.floor(next() * (Math.floor((max - min) / step) + 1))
  }
  const drawUntil = (min: number, max: number, isAccepted: (value: number) => boolean): number => {
    const value = integer(min, max)
    return isAccepted(value) ? value : drawUntil(min, max, isAccepted)
  }
  const assertAvailable = (count: number, available: number) => {
    if (count > available) throw new Error(`cannot draw ${count} distinct values from ${available}`)
  }
  return {
    integer,
    nonZero: (min, max) => drawUntil(min, max, (value) => value !== 0),
    decimal: (min, max, decimals) =>
      drawUntil(
        Math.round(min * 10 ** decimals),
        Math.round(max * 10 ** decimals),
        (value) => value % 10 !== 0,
      ) /
      10 ** decimals,
    boolean: () => next() < 0.5,
    pick: (values) => values[integer(0, values.length - 1)] as (typeof values)[number],
    sample: (values, count) => {
      assertAvailable(count, values.length)
      return shuffleValues(values, next).slice(0, count) as never
    },
    integers: (count, min, max) => {
      assertAvailable(count, max - min + 1)
      const values = new Set<number>()
      while (values.size < count) values.add(integer(min, max))
      return [...values] as never
    },
    shuffle: (values) => shuffleValues(values, next),
  }
}
