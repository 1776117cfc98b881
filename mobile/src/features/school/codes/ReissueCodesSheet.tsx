import { getBody, type Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'

import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useRequestId } from '@/hooks/useRequestId'
import { useMessages } from '@/i18n/useMessages'

import { ActionSheet } from '../components/ActionSheet'
import { schoolMessages } from '../messages'
import { useSchoolMutation } from '../queries'
import { splitIntoCodeBatches } from './codeBatches'
import { codeMessages } from './messages'

export interface ReissueCodesSheetProps {
  students: Schemas['StudentName'][]
  isVisible: boolean
  onClose: () => void
  onDone: () => void
}

export function ReissueCodesSheet({
  students,
  onDone,
  ...sheetProps
}: ReissueCodesSheetProps): ReactElement {
  const t = useMessages(codeMessages)
  const tSchool = useMessages(schoolMessages)
  const { addCodes } = usePendingCodes()
  const [idempotencyKey, renewKey] = useRequestId()
  const reissue = useSchoolMutation(
    async (api) => {
      for (const childIds of splitIntoCodeBatches(students.map(({ id }) => id))) {
        const { codes } = await getBody(
          api.POST('/access-codes', { body: { idempotencyKey, childIds } }),
        )
        await addCodes(codes)
      }
    },
    { onSuccess: renewKey },
  )
  const count = students.length
  const message =
    count === 1
      ? t('singleReissueWarning', { name: students[0]!.displayName })
      : t('reissueWarning', { students: tSchool('studentCount', { count }) })
  return (
    <ActionSheet
      {...sheetProps}
      mutation={reissue}
      title={t('reissue', { count })}
      message={message}
      onDone={onDone}
    />
  )
}
