import { readFileSync, statSync } from 'node:fs'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { EXPO_ENVIRONMENT } from '../../src/stack/expo'
import { MOBILE_DIRECTORY } from '../../src/stack/paths'
import { runCommand } from '../../src/stack/processes'

const MEBIBYTE = 1024 * 1024
const BUNDLE_LIMIT_MIB = 7.5
const ASSET_LIMIT_MIB = 6
const DEVELOPMENT_SOURCE =
  /^(\.\.)?\/?(dev|e2e)\/|\/node_modules\/(@fanous\/(dev|preview)|react-native-web|canvaskit-wasm|hono)\//

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'fanous-export-'))

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8')) as Content
}

function measureMebibytes(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (file) => statSync(path.join(outputDirectory, file)).size,
  )
  return sizes.reduce((sum, size) => sum + size, 0) / MEBIBYTE
}

beforeAll(async () => {
  const platforms = ['--platform', 'android', '--platform', 'ios']
  await runCommand(
    'expo',
    ['export', ...platforms, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: MOBILE_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        NODE_ENV: 'production',
        EXPO_PUBLIC_API_URL: 'https://api.fanous.test',
      },
    },
  )
})

afterAll(() => rm(outputDirectory, { recursive: true }))

describe.each(['android', 'ios'])('the %s export', (platform) => {
  const listFiles = () =>
    readJson<{ fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> }>(
      'metadata.json',
    ).fileMetadata[platform]!

  test('has the app and no development or browser code', () => {
    const { sources } = readJson<{ sources: string[] }>(`${listFiles().bundle}.map`)
    expect(sources).toContain('/mobile/src/AppRoot.tsx')
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([])
  })

  test(`has a Hermes bundle under ${BUNDLE_LIMIT_MIB} MiB`, () => {
    const actual = measureMebibytes([listFiles().bundle])
    console.log(`${platform} bundle: ${actual.toFixed(2)} MiB`)
    expect(actual).toBeLessThan(BUNDLE_LIMIT_MIB)
  })

  test(`has under ${ASSET_LIMIT_MIB} MiB of assets`, () => {
    const actual = measureMebibytes(listFiles().assets.map((asset) => asset.path))
    console.log(`${platform} assets: ${actual.toFixed(2)} MiB`)
    expect(actual).toBeLessThan(ASSET_LIMIT_MIB)
  })
})
