import { needsIsolation } from './textDirection'

test.each([
  ['4 A', 'rtl', true],
  ['Salma O.', 'rtl', true],
  ['سلمى و.', 'ltr', true],
  ['Salma', 'rtl', false],
  ['Salma O.', 'ltr', false],
  ['القسم 4 A.', 'rtl', false],
  ['12', 'ltr', false],
] as const)('needsIsolation("%s", %s) is %s', (text, direction, expected) => {
  expect(needsIsolation(text, direction)).toBe(expected)
})
