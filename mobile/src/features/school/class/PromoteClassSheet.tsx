import { getBody, type Schemas } from '@fanous/api-client'
import { type ReactElement, useEffect, useState } from 'react'

import { useShowToast } from '@/hooks/useRuntime'
import { formatGrade } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { ActionSheet } from '../components/ActionSheet'
import { ClassNameField } from '../components/ClassFields'
import { useClassForm } from '../forms'
import { useSchoolMutation } from '../queries'
import { classMessages } from './messages'

export interface PromoteClassSheetProps {
  summary: Schemas['ClassSummary']
  isVisible: boolean
  onClose: () => void
}

export function PromoteClassSheet({
  summary,
  isVisible,
  onClose,
}: PromoteClassSheetProps): ReactElement {
  const t = useMessages(classMessages)
  const language = useInterfaceLanguage()
  const showToast = useShowToast()
  const form = useClassForm(summary)
  const { reset } = form
  useEffect(
    () => reset({ name: summary.name, grade: summary.grade }),
    [reset, summary.name, summary.grade],
  )
  // Fixed while the sheet is open, so that a retry after a lost response cannot promote twice.
  const [toGrade, setToGrade] = useState(summary.grade + 1)
  if (!isVisible && toGrade !== summary.grade + 1) setToGrade(summary.grade + 1)
  const grade = formatGrade(toGrade, language)
  const promotion = useSchoolMutation((api) =>
    getBody(
      api.POST('/classes/{id}/promote', {
        params: { path: { id: summary.id } },
        body: { toGrade, name: form.getValues('name') },
      }),
    ),
  )

  return (
    <ActionSheet
      mutation={promotion}
      isVisible={isVisible}
      onClose={onClose}
      title={t('promote')}
      message={t('promoteBody', { grade })}
      onConfirm={form.handleSubmit(() => promotion.mutate())}
      onDone={() => showToast({ message: t('promoted', { grade }), tone: 'success' })}
    >
      <ClassNameField control={form.control} />
    </ActionSheet>
  )
}
