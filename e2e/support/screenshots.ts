import path from 'node:path'

import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { expect, test } from './fixtures'
import { SCREENSHOT_DIRECTORY, SELECTED_SIZES } from './screenshotSelection'

/** Time for layout measurements and entry transitions after a viewport change. */
const LAYOUT_DELAY_MS = 400

/** 30 characters, the limit of a display name. */
export const LONG_NAMES = {
  ar: 'فاطمة الزهراء الإدريسي الوزاني',
  fr: 'Mohammed-Abderrahmane Bennouna',
  en: 'Mohammed-Abderrahmane Bennouna',
}

/** Writes the screen at every selected size. Pass another `page` to capture a second device. */
type Capture = (name: string, page?: Page) => Promise<void>

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // These rules concern the host page and keyboard scrolling, neither of which a phone has.
    .disableRules(['html-has-lang', 'document-title', 'scrollable-region-focusable'])
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    )
}

/** A Playwright `test` with a `capture` fixture. It runs once per language. */
export const scenario = test.extend<{ capture: Capture }>({
  capture: async ({ page: defaultPage, language }, provide) => {
    await provide(async (name, page = defaultPage) => {
      const initialViewport = page.viewportSize()
      await page.evaluate(() => document.fonts.ready)
      for (const size of SELECTED_SIZES) {
        const [width, height] = size.split('x').map(Number) as [number, number]
        await page.setViewportSize({ width, height })
        await page.waitForTimeout(LAYOUT_DELAY_MS)
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, size, language, `${name}.png`),
        })
      }
      if (initialViewport) await page.setViewportSize(initialViewport)
      expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([])
    })
  },
})

export { expect }
