/** Expo's modules have no error code for a full disk. Android's message names the errno. */
export function isStorageFullError(error: unknown): boolean {
  return String(error).includes('ENOSPC')
}
