import { copyFile, mkdir, readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'

import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, STATE_DIRECTORY } from './paths'
import { runCommand } from './processes'

/** The Expo CLI needs no account and no network for anything that this project does. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
}

/** Skia's browser build loads CanvasKit from the preview's public directory. */
export async function copyCanvasKit(): Promise<void> {
  const source = createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm')
  const publicDirectory = path.join(PREVIEW_DIRECTORY, 'public')
  await mkdir(publicDirectory, { recursive: true })
  await copyFile(source, path.join(publicDirectory, 'canvaskit.wasm'))
}

/** Writes a release build of the preview. Pages set its API address in `window.FANOUS_API_URL`. */
export async function exportPreview(outputDirectory: string): Promise<void> {
  await copyCanvasKit()
  await runCommand('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: PREVIEW_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  })
}

export interface PhoneExport {
  bundlePath: string
  assetPaths: string[]
  /** The bundle's modules, as paths from the repository's root such as `/mobile/index.ts`. */
  sources: string[]
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>
}

/** Writes the release bundles for Android and iOS, and describes each by its platform's name. */
export async function exportPhoneBundles(
  outputDirectory: string,
): Promise<Map<string, PhoneExport>> {
  // Metro caches the inlined API address under TMPDIR, where a real release build must not find it.
  const cacheDirectory = path.join(STATE_DIRECTORY, 'export-cache')
  await mkdir(cacheDirectory, { recursive: true })
  const platforms = ['--platform', 'android', '--platform', 'ios']
  await runCommand(
    'expo',
    ['export', ...platforms, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: MOBILE_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        NODE_ENV: 'production',
        TMPDIR: cacheDirectory,
        EXPO_PUBLIC_API_URL: 'https://api.fanous.test',
      },
    },
  )
  const resolvePath = (relativePath: string): string => path.join(outputDirectory, relativePath)
  const metadata: ExportMetadata = JSON.parse(await readFile(resolvePath('metadata.json'), 'utf8'))
  const phoneExports = new Map<string, PhoneExport>()
  for (const [platform, { bundle, assets }] of Object.entries(metadata.fileMetadata)) {
    phoneExports.set(platform, {
      bundlePath: resolvePath(bundle),
      assetPaths: [...new Set(assets.map((asset) => resolvePath(asset.path)))],
      sources: JSON.parse(await readFile(resolvePath(`${bundle}.map`), 'utf8')).sources,
    })
  }
  return phoneExports
}

/** Returns the directories of the npm packages among `sources`, relative to the repository's root. */
export function listPackageDirectories(sources: string[]): string[] {
  const directories = sources.flatMap(
    (source) => /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//.exec(source)?.[1] ?? [],
  )
  return [...new Set(directories)].sort()
}
