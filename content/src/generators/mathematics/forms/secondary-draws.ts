import { type Point, type Random, sampleCurve } from '../../../generation'

export const PYTHAGOREAN_TRIPLES = [
  [3, 4, 5],
  [4, 3, 5],
  [5, 12, 13],
  [12, 5, 13],
  [8, 15, 17],
  [15, 8, 17],
  [20, 21, 29],
  [24, 7, 25],
] as const

/** Returns `count` integers with random signs and distinct magnitudes from `min` to `max`. */
export function drawSigned<Count extends number>(
  random: Random,
  count: Count,
  max: number,
  min = 1,
): ReturnType<typeof random.integers<Count>> {
  const magnitudes = random.integers(count, min, max) as number[]
  return magnitudes.map((magnitude) => (random.boolean() ? magnitude : -magnitude)) as never
}

/** Returns two non-zero integers from −`max` to `max`, in ascending order. */
export function drawBounds(random: Random, max: number): [number, number] {
  const [first, second] = drawSigned(random, 2, max)
  return [Math.min(first, second), Math.max(first, second)]
}

export function drawVertexNames(random: Random): readonly [string, string, string] {
  return random.pick([
    ['A', 'B', 'C'],
    ['E', 'F', 'G'],
    ['M', 'N', 'P'],
    ['R', 'S', 'T'],
    ['I', 'J', 'K'],
  ] as const)
}

/** Returns a graph of `functions` from −5 to 5 on both axes. */
export function createGraph(
  functions: ((x: number) => number)[],
  fields: Record<string, unknown> = {},
): Record<string, unknown> {
  const range: Point = [-5, 5]
  return {
    type: 'graph',
    x: range,
    y: range,
    curves: functions.map((getY) => sampleCurve(getY, ...range)),
    ...fields,
  }
}
