import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs'
import path from 'node:path'

/** Replaces `file` by a rename, so that a concurrent reader never sees a partial file. */
export function writeFileAtomically(file: string, data: Buffer): void {
  if (existsSync(file) && readFileSync(file).equals(data)) return
  mkdirSync(path.dirname(file), { recursive: true })
  const temporaryFile = `${file}.${process.pid}.tmp`
  writeFileSync(temporaryFile, data)
  renameSync(temporaryFile, file)
}
