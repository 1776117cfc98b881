/** True from 13 characters, or with a word of 10, which need smaller type to fit a name column. */
export function isLongName(displayName: string): boolean {
  return /.{13}|\S{10}/.test(displayName)
}
