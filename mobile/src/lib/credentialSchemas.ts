import { countCharacters, LIMITS } from '@fanous/domain'
import * as z from 'zod'

// Each error message is a key of `credentialMessages`.

const EMAIL_MAX_LENGTH = 254

/** A keyboard or a chat message adds spaces and direction marks around a pasted address. */
export const emailSchema = z
  .string()
  .transform((text) => text.replace(/\p{Cf}/gu, '').trim())
  .pipe(z.string().min(1, 'emailRequired'))
  .pipe(
    z
      .email({ pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, error: 'emailInvalid' })
      .max(EMAIL_MAX_LENGTH, 'emailInvalid'),
  )

export const currentPasswordSchema = z.string().min(1, 'passwordRequired')

export const newPasswordSchema = z
  .string()
  .refine((password) => countCharacters(password) >= LIMITS.passwordMinLength, 'passwordTooShort')
  .refine(
    (password) => new TextEncoder().encode(password).length <= LIMITS.passwordMaxBytes,
    'passwordTooLong',
  )
