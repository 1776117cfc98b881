import { formatEmailAddress, formatPercent } from './format'

test.each([
  [0.7999, '79%'],
  [0.79996, '80%'],
  [0.57, '57%'],
])('the ratio %f is formatted as %s, like a heat map cell', (ratio, expected) => {
  expect(formatPercent(ratio, 'en')).toBe(expected)
})

test('an e-mail address can wrap before each separator', () => {
  const expected = ['first', '.last', '@school', '.ma']
  expect(formatEmailAddress('first.last@school.ma').split('\u200B')).toEqual(expected)
})
