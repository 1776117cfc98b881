import { defineConfig } from '@playwright/test'

import baseConfig from './playwright.config'
import type { TestOptions } from './support/fixtures'
import { SELECTED_LANGUAGES } from './support/screenshotSelection'

export default defineConfig<TestOptions>(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  timeout: 300_000,
  projects: SELECTED_LANGUAGES.map((language) => ({ name: language, use: { language } })),
})
