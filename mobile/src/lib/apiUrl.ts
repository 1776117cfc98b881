/** Validates `EXPO_PUBLIC_API_URL` and returns it without a trailing slash. */
export function parseApiUrl(
  value: string | undefined,
  { requiresHttps }: { requiresHttps: boolean },
): string {
  const url = value?.trim().replace(/\/+$/, '') ?? ''
  const pattern = requiresHttps ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/
  if (!pattern.test(url)) {
    const expectedScheme = requiresHttps ? 'https://' : 'http:// or https://'
    throw new Error(`EXPO_PUBLIC_API_URL must start with ${expectedScheme}, received "${url}"`)
  }
  return url
}
