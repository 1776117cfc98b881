/** Joins `parts` with hyphens, keeping only letters and digits: a class name may contain a slash. */
export function createFileName(parts: string[], extension: string): string {
  const words = parts.join(' ').match(/[\p{L}\p{N}]+/gu) ?? []
  return `${words.join('-')}.${extension}`
}
