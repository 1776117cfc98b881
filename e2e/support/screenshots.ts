import path from 'node:path'

import { AxeBuilder } from '@axe-core/playwright'
import type { Locator, Page } from '@playwright/test'

import { expect, test } from './fixtures'
import { emulateFontScale } from './screenshotFontScale'
import { FONT_SCALE, SCREENSHOT_DIRECTORY, SELECTED_SIZES } from './screenshotSelection'

/** Time for layout measurements and entry transitions after a viewport change. */
const LAYOUT_DELAY_MS = 400

const MIN_TARGET_SIZE = 48
const CONTROL_SELECTOR =
  'a, button, input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]'

/** 30 characters, the limit of a display name. */
export const LONG_NAMES = {
  ar: 'فاطمة الزهراء الإدريسي الوزاني',
  fr: 'Mohammed-Abderrahmane Bennouna',
  en: 'Mohammed-Abderrahmane Bennouna',
}

/** Writes the screen at every selected size, scrolled to `scrollTarget` when it is given. */
type Capture = (name: string, scrollTarget?: Locator) => Promise<void>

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

function findSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => control.isConnected && !control.closest('[aria-hidden=true]'))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ dataset, ariaLabel, offsetWidth, offsetHeight }) =>
              `${dataset.testid ?? ariaLabel}: ${offsetWidth}x${offsetHeight}`,
          ),
      MIN_TARGET_SIZE,
    )
}

/** A Playwright `test` with a `capture` fixture. It runs once per language. */
export const scenario = test.extend<{ capture: Capture }>({
  page: async ({ page }, provide) => {
    if (FONT_SCALE !== 1) await emulateFontScale(page, FONT_SCALE)
    await provide(page)
  },

  capture: async ({ page, language }, provide) => {
    await provide(async (name, scrollTarget) => {
      const initialViewport = page.viewportSize()
      await page.evaluate(() => document.fonts.ready)
      for (const size of SELECTED_SIZES) {
        const [width, height] = size.split('x').map(Number) as [number, number]
        await page.setViewportSize({ width, height })
        await page.waitForTimeout(LAYOUT_DELAY_MS)
        await scrollTarget?.scrollIntoViewIfNeeded()
        const sizeDirectory = FONT_SCALE === 1 ? size : `${size}-font-${FONT_SCALE}`
        await page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, sizeDirectory, language, `${name}.png`),
        })
        expect
          .soft(
            await findSmallControls(page),
            `controls under ${MIN_TARGET_SIZE} dp on ${name} at ${size}`,
          )
          .toEqual([])
      }
      if (initialViewport) await page.setViewportSize(initialViewport)
      expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([])
    })
  },
})
