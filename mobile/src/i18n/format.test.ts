import { formatPercent } from './format'

test.each([
  [0.7999, '79%'],
  [0.79996, '80%'],
  [0.57, '57%'],
])('the ratio %f is formatted as %s, like a heat map cell', (ratio, expected) => {
  expect(formatPercent(ratio, 'en')).toBe(expected)
})
