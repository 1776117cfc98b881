import path from 'node:path'
import { fileURLToPath } from 'node:url'

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url))
export const SERVER_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'server')
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile')
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/preview')
/** Ignored by git. Holds the development media files and the cache of test exports. */
export const STATE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/.state')

export const SERVER_BINARY =
  process.env.FANOUS_SERVER_BINARY ?? path.join(SERVER_DIRECTORY, 'bin/fanous')
export const CATALOG_DIRECTORY =
  process.env.FANOUS_CATALOG_DIRECTORY ?? path.join(REPOSITORY_DIRECTORY, 'content/build')
