import type { Device } from '../support/device'
import { expect, test } from '../support/fixtures'

/** Counts the animations that are running in Nour's drawing on Welcome. */
async function countRunningAnimations(device: Device): Promise<number> {
  const guide = device.getByTestId('guide-nour')
  await guide.locator('svg').first().waitFor()
  return guide.evaluate((element) => element.getAnimations({ subtree: true }).length)
}

test('a guide is animated', async ({ device, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await device.openWelcome()

  await expect.poll(() => countRunningAnimations(device)).toBeGreaterThan(0)
})

test('a guide is still when the system asks for reduced motion', async ({ device, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await device.openWelcome()

  expect(await countRunningAnimations(device)).toBe(0)
})
