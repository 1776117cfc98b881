import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    testTimeout: 180_000,
    projects: [
      { extends: true, test: { name: 'app', include: ['tests/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['tests/server/*.test.ts'],
          globalSetup: 'tests/server/globalSetup.ts',
        },
      },
      {
        extends: true,
        test: { name: 'exports', include: ['tests/exports/*.test.ts'] },
      },
    ],
  },
})
