import type { ZodType } from 'zod'

import { emailSchema, newPasswordSchema } from './credentialSchemas'

function getErrorKey(schema: ZodType, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message
}

test('removes the spaces and direction marks around a pasted address', () => {
  expect(emailSchema.parse('\u200F Nadia@example.ma\u200E\n')).toBe('Nadia@example.ma')
})

test.each([
  [' ', 'emailRequired'],
  ['nadia', 'emailInvalid'],
  ['nadia@example', 'emailInvalid'],
  ['nadia@example..ma', 'emailInvalid'],
  ['na dia@example.ma', 'emailInvalid'],
  [`${'a'.repeat(250)}@example.ma`, 'emailInvalid'],
  ['nadia+école@mail.example.ma', undefined],
])('validates the address "%s"', (text, expected) => {
  expect(getErrorKey(emailSchema, text)).toBe(expected)
})

test.each([
  ['a'.repeat(7), 'passwordTooShort'],
  ['🙂'.repeat(4), 'passwordTooShort'],
  ['a'.repeat(8), undefined],
  ['a'.repeat(72), undefined],
  ['ب'.repeat(36), undefined],
  ['ب'.repeat(37), 'passwordTooLong'],
])('counts the new password "%s" in characters and in UTF-8 bytes', (text, expected) => {
  expect(getErrorKey(newPasswordSchema, text)).toBe(expected)
})
