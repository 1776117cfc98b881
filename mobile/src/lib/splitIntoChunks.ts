export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  )
}
