import { copyFile, mkdir } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'

import { PREVIEW_DIRECTORY } from './paths'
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
