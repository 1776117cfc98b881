import { parseApiUrl } from './apiUrl'

test('spaces and a trailing slash are removed', () => {
  expect(parseApiUrl(' https://api.example.org/ ', { requiresHttps: true })).toBe(
    'https://api.example.org',
  )
})

test.each(['http://api.example.org', '', undefined])(
  'a release refuses the address %p',
  (value) => {
    expect(() => parseApiUrl(value, { requiresHttps: true })).toThrow(
      /EXPO_PUBLIC_API_URL must start with https/,
    )
  },
)
