import type { Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { useRuntime, useShowToast } from '@/hooks/useRuntime'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'
import { useAssignSkill, useWithdrawAssignment } from '../queries'
import { SectionCard } from './SectionCard'
import { SkillRow, useSubjectName } from './SkillRow'

/** The child's open assignments, and the skill that the server suggests assigning next. */
export function NextStepCard({ report }: { report: Schemas['ChildReport'] }): ReactElement | null {
  const t = useMessages(progressMessages)
  const language = useInterfaceLanguage()
  const { crypto } = useRuntime().device
  const showToast = useShowToast()
  const getSubjectName = useSubjectName(report)
  const { child, assignments, suggestedSkill } = report
  const assignment = useAssignSkill(child)
  const withdrawal = useWithdrawAssignment()
  // A school's assignment may cover the whole class, so it is withdrawn from the class screen.
  const canWithdraw = child.ownerType === 'parent'
  if (!suggestedSkill && assignments.length === 0) return null

  function assignSkill(skillId: string): void {
    assignment.mutate(
      { id: crypto.createUuid(), skillId },
      { onSuccess: () => showToast({ message: t('assigned'), tone: 'success' }) },
    )
  }

  return (
    <SectionCard testID="next-step" title={t('nextTitle')}>
      {assignments.map(({ id, skill, lessonCount }) => (
        <SkillRow
          key={id}
          skill={skill}
          description={t('assignedLessons', { count: lessonCount })}
          trailing={
            canWithdraw && (
              <IconButton
                testID="withdraw-assignment"
                icon="xmark"
                isRound
                accessibilityLabel={t('withdraw', { skill: skill.titles[language] })}
                isDisabled={withdrawal.isPending}
                onPress={() => withdrawal.mutate(id)}
              />
            )
          }
        />
      ))}
      {suggestedSkill && (
        <>
          {assignments.length > 0 && <View className="my-1 h-px bg-border" />}
          <SkillRow
            skill={suggestedSkill}
            description={t('suggestion', { subject: getSubjectName(suggestedSkill) })}
          />
          <Button
            testID="practise-next"
            className="mt-1"
            size="small"
            variant={assignments.length > 0 ? 'outline' : 'brand'}
            icon="bullseye"
            label={t('practiseNext')}
            isLoading={assignment.isPending}
            onPress={() => assignSkill(suggestedSkill.id)}
          />
        </>
      )}
    </SectionCard>
  )
}
