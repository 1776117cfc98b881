import type { Page } from '@playwright/test'

/** Gives the page a voice for each language, which headless Chromium lacks. Call it before opening the app. */
export async function installVoices(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const spokenTexts: string[] = []
    const speech = {
      listVoices: async () =>
        ['ar-SA', 'fr-FR', 'en-GB'].map((language) => ({ identifier: language, language })),
      speak: async ({ text }: { text: string }) => void spokenTexts.push(text),
      stop: () => undefined,
    }
    const overrides = (window as { FANOUS_SERVICE_OVERRIDES?: object }).FANOUS_SERVICE_OVERRIDES
    Object.assign(window, { spokenTexts, FANOUS_SERVICE_OVERRIDES: { ...overrides, speech } })
  })
}

export function listSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() => (window as unknown as { spokenTexts: string[] }).spokenTexts)
}
