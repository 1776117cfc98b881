import { foldText } from '@fanous/domain'

export function splitIntoChunks<Value>(values: readonly Value[], chunkSize: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkSize) }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  )
}

/** Sorts alphabetically, ignoring case, accents and hamza. */
export function sortByName<Named extends { displayName: string }>(
  students: readonly Named[],
): Named[] {
  return students
    .map((student) => ({ student, key: foldText(student.displayName) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ student }) => student)
}
