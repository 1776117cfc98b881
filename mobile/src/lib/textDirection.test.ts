import { getDirectionMark, getInputDirection, getScript, isolateForeignText } from './textDirection'

test.each([
  ['Bonjour', 'latin'],
  ['مرحبًا يا سلمى', 'arabic'],
  ['أَخْتارُ الْجَوابَ', 'vocalized'],
])('the script of "%s" is %s', (text, expected) => {
  expect(getScript(text)).toBe(expected)
})

test('an Arabic sentence that starts with a Latin name gets a right-to-left mark', () => {
  expect(getDirectionMark('Sami أنهى الدرس', 'rtl')).toBe('\u200F')
})

test('only a name in the other script is isolated', () => {
  expect(['Sami', 'سلمى'].map((name) => isolateForeignText(name, 'rtl'))).toEqual([
    '\u2068Sami\u2069',
    'سلمى',
  ])
})

test.each([
  ['4 A', 'rtl', 'ltr'],
  ['سلمى و.', 'ltr', 'rtl'],
  ['12', 'rtl', 'rtl'],
  ['', 'ltr', 'ltr'],
] as const)('an input holding "%s" in a %s layout is %s', (text, layoutDirection, expected) => {
  expect(getInputDirection(text, layoutDirection)).toBe(expected)
})
