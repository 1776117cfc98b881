import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'

import { CredentialField } from '@/components/composites/CredentialField'

export interface CredentialFieldsProps {
  passwordKind: 'currentPassword' | 'newPassword'
  /** Called by the return key of the password field. Without it, that key closes the keyboard. */
  onSubmit?: () => void
}

/** The `email` and `password` fields of the enclosing `FormProvider`. */
export function CredentialFields({ passwordKind, onSubmit }: CredentialFieldsProps): ReactElement {
  const { control, setFocus } = useFormContext<{ email: string; password: string }>()
  return (
    <>
      <CredentialField
        testID="email"
        control={control}
        name="email"
        kind="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        testID="password"
        control={control}
        name="password"
        kind={passwordKind}
        returnKeyType={onSubmit ? 'go' : 'done'}
        onSubmitEditing={onSubmit}
      />
    </>
  )
}
