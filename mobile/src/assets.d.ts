/** Metro resolves an imported asset to its module id. */
declare module '*.svg' {
  const moduleId: number
  export default moduleId
}

declare module '*.m4a' {
  const moduleId: number
  export default moduleId
}

declare module '*.mp4' {
  const moduleId: number
  export default moduleId
}
