import type { Page } from '@playwright/test'

/** The fields of a React fiber that lead from a DOM element to the props of its `Text`. */
interface Fiber {
  return: Fiber | null
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null
}

/**
 * Scales the font size and line height of all text in the page's context, as a phone's font size
 * setting does. react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier`, so they are
 * read from the element's React ancestors.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.context().addInitScript((systemScale) => {
    Object.assign(window, { FANOUS_FONT_SCALE: systemScale })

    function getMultiplier(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))
      for (let fiber = fiberEntry?.[1] as Fiber | null; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {}
        if (allowFontScaling === false) return 1
        if (maxFontSizeMultiplier) return Math.min(systemScale, maxFontSizeMultiplier)
      }
      return systemScale
    }

    // Custom properties override the inline values without replacing them, since React owns those.
    const styleSheet = new CSSStyleSheet()
    styleSheet.replaceSync(`
      [style*='--scaledFontSize'] { font-size: var(--scaledFontSize) !important }
      [style*='--scaledLineHeight'] { line-height: var(--scaledLineHeight) !important }`)
    document.adoptedStyleSheets.push(styleSheet)

    const observer = new MutationObserver(() => {
      const textElements = document.querySelectorAll<HTMLElement>('[style*="font-size"]')
      for (const element of Array.from(textElements)) {
        const { style } = element
        const multiplier = getMultiplier(element)
        style.setProperty('--scaledFontSize', `calc(${style.fontSize} * ${multiplier})`)
        if (style.lineHeight) {
          style.setProperty('--scaledLineHeight', `calc(${style.lineHeight} * ${multiplier})`)
        }
      }
      // Discards the records of the changes above.
      observer.takeRecords()
    })
    observer.observe(document, { subtree: true, childList: true, attributeFilter: ['style'] })
  }, fontScale)
}
