import type { Device } from './device'

/** The API routes that adults' screens read. */
export const ADULT_DATA_PATHS = /^\/(children|classes|school|privacy-notice)/

/** Covers the refetch that follows the opening of the live socket, which hides a failure briefly. */
const LIVE_REFETCH_DELAY_MS = 1500

/**
 * Captures `<name>-loading`, `<name>-error` and `<name>-offline` for each entry of `routesByName`.
 * The first two need an empty query cache, so hold `dataPaths` before signing in.
 */
export async function captureQueryStates(
  device: Device,
  capture: (name: string) => Promise<void>,
  routesByName: Record<string, string>,
  dataPaths: RegExp = ADULT_DATA_PATHS,
): Promise<void> {
  const screens = Object.entries(routesByName)
  for (const [name, route] of screens) {
    await device.open(route)
    await device.getByTestId('loading').waitFor()
    await capture(`${name}-loading`)
  }

  await device.network.fail(dataPaths)
  for (const [name, route] of screens) {
    await device.open(route)
    await device.page.waitForTimeout(LIVE_REFETCH_DELAY_MS)
    await device.getByTestId('load-failure').waitFor()
    await capture(`${name}-error`)
  }

  for (const [name, route] of screens) {
    await device.network.restore()
    await device.open(route)
    await device.getByTestId('loading').waitFor({ state: 'hidden' })
    await device.network.goOffline()
    await device.getByTestId('as-of').waitFor()
    await capture(`${name}-offline`)
  }
  await device.network.restore()
}
