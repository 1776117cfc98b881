/** Compares by code unit, which unlike `localeCompare` gives the same order on every device. */
export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second)
}

export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  )
}
