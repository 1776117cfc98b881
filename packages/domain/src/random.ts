/** Returns a number in [0, 1), like `Math.random`. Injected so that tests can seed it. */
export type RandomSource = () => number

/** Returns a shuffled copy of `values` (Fisher-Yates). */
export function shuffleValues<Value>(values: readonly Value[], random: RandomSource): Value[] {
  const shuffled = [...values]
  for (let index = shuffled.length - 1; index > 0; index--) {
    const otherIndex = Math.floor(random() * (index + 1))
    ;[shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex]!, shuffled[index]!]
  }
  return shuffled
}

/** Returns a shuffled copy that is never in the order of `solution`, given two or more distinct values. */
export function scrambleValues<Value>(solution: readonly Value[], random: RandomSource): Value[] {
  const shuffled = shuffleValues(solution, random)
  const isSolved = shuffled.every((value, index) => value === solution[index])
  return isSolved ? [...shuffled.slice(1), ...shuffled.slice(0, 1)] : shuffled
}
