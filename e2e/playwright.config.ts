import { findChromium } from '@fanous/dev'
import { defineConfig } from '@playwright/test'

import type { TestOptions } from './support/fixtures'

export default defineConfig<TestOptions>({
  testDir: 'specs',
  globalSetup: './support/globalSetup.ts',
  // Playwright empties its output directory at start, so concurrent runs each need their own.
  outputDir: `test-results/${(process.env.E2E_RUN_ID ??= String(process.pid))}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic'] },
  },
})
