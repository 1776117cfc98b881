import { type CodeSheet, renderCodeSheet } from './codeSheet'

function renderSheet(overrides: Partial<CodeSheet>): string {
  const cards = [{ displayName: 'سلمى', code: 'K7MP3XQ9' }]
  return renderCodeSheet({
    schoolName: 'Al Amal',
    className: '4 A',
    cards,
    language: 'ar',
    fontBase64: 'Rk9OVA==',
    logoSvg: '<svg/>',
    ...overrides,
  })
}

test('an Arabic sheet is right to left, with its codes left to right', () => {
  const actual = renderSheet({})
  expect(actual).toContain('<html lang="ar" dir="rtl">')
  expect(actual).toContain('dir="ltr">K7MP 3XQ9<')
})

test('embeds the font', () => {
  expect(renderSheet({})).toContain('base64,Rk9OVA==')
})

test('escapes the names of the student, the class and the school', () => {
  const markup = '<img src=x>'
  const actual = renderSheet({
    schoolName: markup,
    className: markup,
    cards: [{ displayName: markup, code: 'K7MP3XQ9' }],
  })
  expect(actual).not.toContain('<img')
})

test.each([
  [21, 1],
  [45, 3],
])('%i cards take %i pages', (cardCount, expected) => {
  const cards = Array(cardCount).fill({ displayName: 'Aya', code: 'K7MP3XQ9' })
  expect(renderSheet({ cards }).match(/<section>/g)).toHaveLength(expected)
})
