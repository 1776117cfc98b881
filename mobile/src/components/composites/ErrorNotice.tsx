import type { ReactElement } from 'react'

import { Notice } from '@/components/foundation/Notice'
import { useErrorMessage } from '@/hooks/useErrorMessage'

/** Says why a form's request failed. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const message = useErrorMessage(error)
  return message ? <Notice testID="form-error" tone="danger" message={message} /> : null
}
