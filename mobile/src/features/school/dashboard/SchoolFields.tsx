import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'

import { useMessages } from '@/i18n/useMessages'

import { FormField } from '../components/FormField'
import { FIELD_LIMITS, type SchoolValues } from '../forms'
import { dashboardMessages } from './messages'

export function SchoolFields({
  form,
  onSubmit,
}: {
  form: UseFormReturn<SchoolValues>
  onSubmit: () => void
}): ReactElement {
  const t = useMessages(dashboardMessages)
  return (
    <>
      <FormField
        testID="school-name"
        control={form.control}
        name="name"
        limit={FIELD_LIMITS.schoolName}
        label={t('schoolName')}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <FormField
        testID="school-city"
        control={form.control}
        name="city"
        limit={FIELD_LIMITS.city}
        label={t('city')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  )
}
