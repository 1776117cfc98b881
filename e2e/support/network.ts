import type { BrowserContext, Route } from '@playwright/test'

import { getTestEnvironment } from './environment'

/** Puts one device's API requests in a state. `pathPattern` narrows it to matching paths. */
export class Network {
  private releaseHeldRequests = (): void => {}

  constructor(private readonly context: BrowserContext) {}

  /** Loading state: requests wait until `restore`. */
  async hold(pathPattern?: RegExp): Promise<void> {
    this.releaseHeldRequests()
    const released = new Promise<void>((resolve) => (this.releaseHeldRequests = resolve))
    await this.intercept(pathPattern, (route) => released.then(() => route.continue()))
  }

  /** Error state: requests are answered with `status`. */
  async fail(pathPattern?: RegExp, status = 500): Promise<void> {
    await this.intercept(pathPattern, (route) =>
      route.fulfill({
        status,
        headers: { 'Access-Control-Allow-Origin': '*' },
        json: { code: 'internal', message: 'Injected failure' },
      }),
    )
  }

  /** Connected without Internet. Unlike `goOffline`, the page can still reload, as in a cold start. */
  async drop(pathPattern?: RegExp): Promise<void> {
    await this.intercept(pathPattern, (route) => route.abort('internetdisconnected'))
  }

  /** The server handles each request, and its response never arrives. */
  async loseResponses(pathPattern?: RegExp): Promise<void> {
    await this.intercept(pathPattern, (route) =>
      route.fetch().then(() => route.abort('connectionreset')),
    )
  }

  /** Airplane mode. */
  async goOffline(): Promise<void> {
    await this.context.setOffline(true)
  }

  /** Undoes all of the above. */
  async restore(): Promise<void> {
    this.releaseHeldRequests()
    await this.context.unrouteAll({ behavior: 'wait' })
    await this.context.setOffline(false)
  }

  private async intercept(
    pathPattern: RegExp | undefined,
    handler: (route: Route) => Promise<void>,
  ): Promise<void> {
    const { apiUrl } = getTestEnvironment()
    await this.context.route(
      (url) => url.origin === apiUrl && (pathPattern?.test(url.pathname) ?? true),
      handler,
    )
  }
}
