import type { ReactElement } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'

import { TextField, type TextFieldProps } from '@/components/foundation/TextField'
import { useMessages } from '@/i18n/useMessages'

import { schoolMessages } from '../messages'

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: Path<Values>
  /** The limit given to `createTextSchema`. */
  limit: number
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  limit,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const t = useMessages(schoolMessages)
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const errorKey = fieldState.error?.message as 'required' | 'tooLong' | undefined
  return (
    <TextField
      autoCorrect={false}
      autoComplete="off"
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={errorKey ? t(errorKey, { limit }) : fieldProps.errorMessage}
    />
  )
}
