import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const CONTENT_DIRECTORY = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '..')

export function resolveContentPath(...segments: string[]): string {
  return path.resolve(CONTENT_DIRECTORY, ...segments)
}

/** Loads large packages synchronously on first use, and resolves their data files. */
export const requirePackage = createRequire(import.meta.url)
