import { isNameTooLong, LANGUAGES, LIMITS, normalizeName } from '@fanous/domain'
import { zodResolver } from '@hookform/resolvers/zod'
import greenBook from '@iconify-icons/fluent-emoji-flat/green-book'
import type { ReactElement } from 'react'
import { type Control, useController, useForm, type UseFormReturn } from 'react-hook-form'
import { View } from 'react-native'
import * as z from 'zod'

import { Card } from '@/components/foundation/Card'
import { TextField } from '@/components/foundation/TextField'
import { SwitchRow, type ToggleRowProps } from '@/components/foundation/ToggleRow'
import { Emoji } from '@/components/primitives/Emoji'
import { useMessages } from '@/i18n/useMessages'

import { childProfileMessages } from './childProfileMessages'
import { GradePicker } from './GradePicker'
import { LanguagePicker } from './LanguagePicker'

const childProfileSchema = z.object({
  displayName: z
    .string()
    .transform(normalizeName)
    .refine((name) => name !== '', 'nameRequired')
    .refine((name) => !isNameTooLong(name), 'nameTooLong'),
  grade: z.number(),
  contentLanguage: z.enum(LANGUAGES),
  quranEnabled: z.boolean(),
})

export type ChildProfileValues = z.infer<typeof childProfileSchema>

/** Without a `grade` in `defaultValues`, the form asks for one. */
export function useChildProfileForm(
  defaultValues: Partial<ChildProfileValues> & Pick<ChildProfileValues, 'contentLanguage'>,
): UseFormReturn<ChildProfileValues> {
  const { displayName = '', grade, contentLanguage, quranEnabled = false } = defaultValues
  return useForm<ChildProfileValues>({
    resolver: zodResolver(childProfileSchema),
    defaultValues: { displayName, grade, contentLanguage, quranEnabled },
  })
}

/** Everything that a child's or a student's profile holds. */
export function ChildProfileFields({
  control,
  nameLabel,
}: {
  control: Control<ChildProfileValues>
  /** Replaces the label and the help that ask for a first name. */
  nameLabel?: string
}): ReactElement {
  const t = useMessages(childProfileMessages)
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'displayName' })
  const grade = useController({ control, name: 'grade' })
  const { field: language } = useController({ control, name: 'contentLanguage' })
  const { field: quran } = useController({ control, name: 'quranEnabled' })
  const nameError = nameState.error?.message as 'nameRequired' | 'nameTooLong' | undefined

  return (
    <View className="gap-4">
      <TextField
        ref={nameRef}
        testID="child-name"
        label={nameLabel ?? t('name')}
        helpText={nameLabel ? undefined : t('nameHelp')}
        errorMessage={nameError && t(nameError, { limit: LIMITS.displayNameLength })}
        value={name.value}
        onChangeText={name.onChange}
        onBlur={name.onBlur}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <GradePicker
        value={grade.field.value}
        onChange={grade.field.onChange}
        errorMessage={grade.fieldState.error && t('gradeRequired')}
      />
      <LanguagePicker
        label={t('contentLanguage')}
        value={language.value}
        onChange={language.onChange}
      />
      <QuranSwitch isChecked={quran.value} onChange={quran.onChange} />
    </View>
  )
}

export function QuranSwitch(props: Pick<ToggleRowProps, 'isChecked' | 'onChange'>): ReactElement {
  const t = useMessages(childProfileMessages)
  return (
    <Card isFlush>
      <SwitchRow
        {...props}
        testID="quran-enabled"
        title={t('quran')}
        description={t('quranHelp')}
        leading={<Emoji icon={greenBook} size={32} />}
      />
    </Card>
  )
}
