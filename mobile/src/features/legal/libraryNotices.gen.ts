export const LIBRARY_NOTICES: { license: string; terms: string; libraries: { name: string; copyright: string }[] }[] = []
