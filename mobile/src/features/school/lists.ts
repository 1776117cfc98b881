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

/** Matches each word of `query` anywhere in a value's text, ignoring case, accents and hamza. */
export function filterByText<Value>(
  values: readonly Value[],
  query: string,
  getText: (value: Value) => string,
): Value[] {
  const words = foldText(query).split(' ')
  return values.filter((value) => {
    const text = foldText(getText(value))
    return words.every((word) => text.includes(word))
  })
}
