import { foldText } from '@fanous/domain'

/** Sorts alphabetically, ignoring case, accents and hamza. */
export function sortByName<Named extends { displayName: string }>(
  students: readonly Named[],
): Named[] {
  return students
    .map((student) => ({ student, key: foldText(student.displayName) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ student }) => student)
}
