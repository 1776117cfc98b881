import { LIMITS } from '@fanous/domain'
import type { ReactElement } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'

import { TextField, type TextFieldProps } from '@/components/foundation/TextField'
import { useMessages } from '@/i18n/useMessages'

import { credentialMessages } from './credentialMessages'

const INPUT_PROPS = {
  email: { icon: 'envelope', inputMode: 'email', autoComplete: 'email' },
  currentPassword: { icon: 'lock', secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { icon: 'lock', secureTextEntry: true, autoComplete: 'new-password' },
} satisfies Record<string, Partial<TextFieldProps>>

export interface CredentialFieldProps<Values extends FieldValues> extends Pick<
  TextFieldProps,
  'testID' | 'returnKeyType' | 'onSubmitEditing'
> {
  control: Control<Values>
  name: Path<Values>
  kind: keyof typeof INPUT_PROPS
  label?: string
}

/** A form's e-mail or password field. Its error message is a key of `credentialMessages`. */
export function CredentialField<Values extends FieldValues>({
  control,
  name,
  kind,
  label,
  ...inputProps
}: CredentialFieldProps<Values>): ReactElement {
  const t = useMessages(credentialMessages)
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const errorKey = fieldState.error?.message as keyof typeof credentialMessages.messages | undefined
  const limits = { minLength: LIMITS.passwordMinLength }
  return (
    <TextField
      {...INPUT_PROPS[kind]}
      {...inputProps}
      ref={ref}
      label={label ?? t(kind === 'email' ? 'email' : 'password')}
      helpText={kind === 'newPassword' ? t('passwordHelp', limits) : undefined}
      errorMessage={errorKey && t(errorKey, limits)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
      autoCapitalize="none"
      autoCorrect={false}
      isLeftToRight
    />
  )
}
