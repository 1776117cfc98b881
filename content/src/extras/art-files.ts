import { readFileSync } from 'node:fs'

import { resolveContentPath } from '../paths'

/** Returns the content of the root element of `art/<name>.svg`, on one line. */
export function readArtMarkup(name: string): string {
  return readFileSync(resolveContentPath('../art', `${name}.svg`), 'utf8').replace(
    /<\/?svg[^>]*>|\n/g,
    '',
  )
}
