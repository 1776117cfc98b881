import { countCharacters, normalizeName } from '@fanous/domain'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod'

/** In characters, as in `openapi.yaml`. */
export const FIELD_LIMITS = { schoolName: 80, city: 60, className: 40, invitationCode: 32 } as const

/** The messages are keys of `schoolMessages`. */
export function createTextSchema(limit: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(normalizeName)
    .refine((text) => text !== '', 'required')
    .refine((text) => countCharacters(text) <= limit, 'tooLong')
}

const schoolSchema = z.object({
  name: createTextSchema(FIELD_LIMITS.schoolName),
  city: createTextSchema(FIELD_LIMITS.city),
})
const classSchema = z.object({ name: createTextSchema(FIELD_LIMITS.className), grade: z.number() })

export type SchoolValues = z.infer<typeof schoolSchema>
export type ClassValues = z.infer<typeof classSchema>

export function useSchoolForm({
  name = '',
  city = '',
}: Partial<SchoolValues> = {}): UseFormReturn<SchoolValues> {
  return useForm({ resolver: zodResolver(schoolSchema), defaultValues: { name, city } })
}

/** Without a `grade`, the form asks for one. */
export function useClassForm({
  name = '',
  grade,
}: Partial<ClassValues> = {}): UseFormReturn<ClassValues> {
  return useForm<ClassValues>({
    resolver: zodResolver(classSchema),
    defaultValues: { name, grade },
  })
}
