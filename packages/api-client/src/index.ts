import type { components } from './schema.gen'

export * from './apiError'
export * from './client'
export type { paths } from './schema.gen'

/** The API's named types, such as `Schemas['Child']`. */
export type Schemas = components['schemas']
