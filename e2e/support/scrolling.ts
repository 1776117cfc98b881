import type { Locator } from '@playwright/test'

/** Scrolls `locator` to the top of its list even if it is in view, for the smaller capture sizes. */
export function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }))
}
