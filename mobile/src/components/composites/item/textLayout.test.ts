import { selectFittingVariant } from './textLayout'

test('the longest word sets the variant of all texts', () => {
  expect(selectFittingVariant(['a', 'cat'], 100, 1)).toBe('title')
  expect(selectFittingVariant(['a', 'elephants'], 100, 1)).toBe('bodyLarge')
})

test('a larger font scale selects a smaller variant', () => {
  expect(selectFittingVariant(['cooking'], 100, 1)).toBe('title')
  expect(selectFittingVariant(['cooking'], 100, 1.5)).toBe('body')
})

test('a text that fits in no variant gets the smallest', () => {
  expect(selectFittingVariant(['internationalization'], 100, 1)).toBe('caption')
})
