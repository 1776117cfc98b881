import type { components } from './schema.gen'

type ErrorBody = components['schemas']['Error']

/** `network` and `timeout` mean that no answer came from the server. */
export type ApiErrorCode = ErrorBody['code'] | 'network' | 'timeout'

/** The only error that a request throws. */
export class ApiError extends Error {
  readonly code: ApiErrorCode
  readonly field?: string
  readonly limit?: number
  readonly lockedUntil?: string

  /** `status` is 0 when there was no response. */
  constructor(
    readonly status: number,
    body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode },
  ) {
    super(body.message)
    this.name = 'ApiError'
    this.code = body.code
    this.field = body.field
    this.limit = body.limit
    this.lockedUntil = body.lockedUntil
  }

  /** The same request may succeed later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500 || this.code === 'unavailable'
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code)
}

export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && error.isTransient
}
