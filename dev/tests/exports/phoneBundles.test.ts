import { statSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { describe, expect, test } from 'vitest'

import { LIBRARY_NOTICES } from '../../../mobile/src/features/legal/libraryNotices.gen'
import { exportPhoneBundles, listPackageDirectories } from '../../src/stack/expo'

const MEBIBYTE = 1024 * 1024
const BUNDLE_LIMIT_MIB = 7.5
const ASSET_LIMIT_MIB = 6
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|mobile\/tests)\/|\/node_modules\/(@fanous\/(dev|preview)|react-native-web|canvaskit-wasm|hono)\//

function measureMebibytes(filePaths: string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / MEBIBYTE
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fanous-export-'))
const phoneExports = await exportPhoneBundles(outputDirectory)
const measurements = [...phoneExports].map(([platform, { sources, bundlePath, assetPaths }]) => ({
  platform,
  sources,
  bundleMib: measureMebibytes([bundlePath]),
  assetMib: measureMebibytes(assetPaths),
}))
await rm(outputDirectory, { recursive: true })
console.table(measurements, ['platform', 'bundleMib', 'assetMib'])

describe.each(measurements)('the $platform export', ({ sources, bundleMib, assetMib }) => {
  test('has the app and no development or browser code', () => {
    expect(sources).toContain('/mobile/src/AppRoot.tsx')
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([])
  })

  test(`has a Hermes bundle under ${BUNDLE_LIMIT_MIB} MiB`, () => {
    expect(bundleMib).toBeLessThan(BUNDLE_LIMIT_MIB)
  })

  test(`has under ${ASSET_LIMIT_MIB} MiB of assets`, () => {
    expect(assetMib).toBeLessThan(ASSET_LIMIT_MIB)
  })

  test('has a notice for every library (npm run generate:notices adds them)', () => {
    const listedNames = LIBRARY_NOTICES.flatMap(({ libraries }) =>
      libraries.map(({ name }) => name),
    )
    const bundledNames = listPackageDirectories(sources).map((directory) =>
      directory.split('node_modules/').pop()!,
    )
    expect(bundledNames.filter((name) => !listedNames.includes(name))).toEqual([])
  })
})
