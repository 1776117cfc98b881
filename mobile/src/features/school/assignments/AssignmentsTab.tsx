import type { Schemas } from '@fanous/api-client'
import memo from '@iconify-icons/fluent-emoji-flat/memo'
import { type ReactElement, useState } from 'react'

import { QueryView } from '@/components/composites/QueryView'
import { TabletColumns } from '@/components/composites/TabletColumns'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { ActionSheet } from '../components/ActionSheet'
import { TabScrollView } from '../components/TabScrollView'
import { useClassAssignments, useClassId, useSchoolMutation } from '../queries'
import { AssignmentCard } from './AssignmentCard'
import { assignmentMessages } from './messages'

export function AssignmentsTab(): ReactElement {
  const t = useMessages(assignmentMessages)
  const language = useInterfaceLanguage()
  const assignmentList = useClassAssignments(useClassId())
  const [target, setTarget] = useState({ id: '', title: '', isConfirming: false })
  const withdrawal = useSchoolMutation((api) =>
    api.DELETE('/assignments/{id}', { params: { path: { id: target.id } } }),
  )
  const confirmWithdrawal = ({ id, skill }: Schemas['Assignment']): void =>
    setTarget({ id, title: skill.titles[language], isConfirming: true })

  return (
    <TabScrollView onRefresh={assignmentList.refetch}>
      <QueryView query={assignmentList}>
        {({ assignments }) =>
          assignments.length === 0 ? (
            <StatusPanel
              testID="no-assignments"
              illustration={memo}
              title={t('emptyTitle')}
              message={t('emptyBody')}
            />
          ) : (
            <TabletColumns>
              {assignments.map((assignment) => (
                <AssignmentCard
                  key={assignment.id}
                  assignment={assignment}
                  isInitiallyExpanded={assignments.length === 1}
                  onWithdraw={() => confirmWithdrawal(assignment)}
                />
              ))}
            </TabletColumns>
          )
        }
      </QueryView>
      <ActionSheet
        mutation={withdrawal}
        isDestructive
        isVisible={target.isConfirming}
        onClose={() => setTarget({ ...target, isConfirming: false })}
        title={t('withdraw')}
        message={t('withdrawBody', { skill: target.title })}
      />
    </TabScrollView>
  )
}
