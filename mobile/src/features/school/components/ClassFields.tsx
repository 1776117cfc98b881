import type { ReactElement } from 'react'
import { type Control, useController } from 'react-hook-form'
import { View } from 'react-native'

import { childProfileMessages } from '@/components/composites/childProfileMessages'
import { GradePicker } from '@/components/composites/GradePicker'
import { useMessages } from '@/i18n/useMessages'

import { type ClassValues, FIELD_LIMITS } from '../forms'
import { schoolMessages } from '../messages'
import { FormField } from './FormField'

export function ClassNameField({ control }: { control: Control<ClassValues> }): ReactElement {
  const t = useMessages(schoolMessages)
  return (
    <FormField
      testID="class-name"
      control={control}
      name="name"
      limit={FIELD_LIMITS.className}
      label={t('className')}
      placeholder={t('classNameExample')}
    />
  )
}

export function ClassFields({ control }: { control: Control<ClassValues> }): ReactElement {
  const t = useMessages(childProfileMessages)
  const { field, fieldState } = useController({ control, name: 'grade' })
  return (
    <View className="gap-4">
      <ClassNameField control={control} />
      <GradePicker
        value={field.value}
        onChange={field.onChange}
        errorMessage={fieldState.error && t('gradeRequired')}
      />
    </View>
  )
}
