import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { useFormatMastery } from '@/components/composites/MasteryBar'
import { NameAvatar } from '@/components/composites/NameAvatar'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useRuntime } from '@/hooks/useRuntime'
import { formatDate } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { SkillHeading } from '../components/SkillHeading'
import { StatusPill } from '../components/StatusPill'
import { TruncatedList } from '../components/TruncatedList'
import { sortByName } from '../lists'
import { assignmentMessages } from './messages'

/** Covers a class of the usual size. */
const INITIAL_ROW_COUNT = 40

export interface AssignmentCardProps {
  assignment: Schemas['Assignment']
  isInitiallyExpanded: boolean
  onWithdraw: () => void
}

export function AssignmentCard({
  assignment,
  isInitiallyExpanded,
  onWithdraw,
}: AssignmentCardProps): ReactElement {
  const t = useMessages(assignmentMessages)
  const language = useInterfaceLanguage()
  const today = useRuntime().clock.getToday()
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const { id, skill, dueDate, students } = assignment
  const doneCount = students.filter(({ status }) => status === 'completed').length
  const isOverdue = dueDate !== null && dueDate < today && doneCount < students.length
  const dueText = dueDate
    ? t(isOverdue ? 'overdue' : 'dueOn', { date: formatDate(dueDate, language) })
    : t('noDueDate')
  const doneText = t('doneCount', { done: doneCount, total: students.length })

  return (
    <Card testID={`assignment-${id}`} isFlush>
      <TouchTarget
        accessibilityLabel={`${skill.titles[language]}, ${dueText}, ${doneText}`}
        aria-expanded={isExpanded}
        className="gap-2.5 p-3.5"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SkillHeading
          skill={skill}
          description={dueText}
          descriptionColor={isOverdue ? colors.warning.text : undefined}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={14}
              color={colors.text.muted}
            />
          }
        />
        <View className="flex-row items-center gap-2.5">
          <View className="flex-1">
            <ProgressBar
              value={doneCount / Math.max(students.length, 1)}
              color={colors.success.fill}
            />
          </View>
          <LocalizedText testID="done-count" variant="label">
            {doneText}
          </LocalizedText>
        </View>
      </TouchTarget>
      {isExpanded && (
        <>
          <TruncatedList values={sortByName(students)} initialCount={INITIAL_ROW_COUNT}>
            {(targets) =>
              targets.map((target) => <TargetRow key={target.childId} target={target} />)
            }
          </TruncatedList>
          <View className="border-t border-border">
            <Button
              testID="withdraw-assignment"
              variant="text"
              label={t('withdraw')}
              onPress={onWithdraw}
            />
          </View>
        </>
      )}
    </Card>
  )
}

function TargetRow({ target }: { target: Schemas['AssignmentTarget'] }): ReactElement {
  const formatMastery = useFormatMastery()
  const { childId, displayName, mastery } = target
  return (
    <View
      testID={`assignment-target-${childId}`}
      accessible
      className="min-h-12 flex-row flex-wrap content-center items-center justify-end gap-x-2 border-t border-border px-3.5 py-1"
    >
      <NameAvatar id={childId} name={displayName} size={28} />
      <LocalizedText variant="label" className="min-w-24 flex-1">
        {displayName}
      </LocalizedText>
      <View className="flex-row items-center gap-2">
        {mastery !== null && (
          <LocalizedText variant="caption" weight={700} color={colors.text.muted}>
            {formatMastery(mastery)}
          </LocalizedText>
        )}
        <TargetStatus target={target} />
      </View>
    </View>
  )
}

function TargetStatus({
  target: { status, lessonCount },
}: {
  target: Schemas['AssignmentTarget']
}): ReactElement {
  const t = useMessages(assignmentMessages)
  if (status === 'completed')
    return <StatusPill tone="success" icon="check" label={t('completed')} />
  if (status === 'closed') return <StatusPill label={t('closed')} />
  if (lessonCount === 0) return <StatusPill label={t('notStarted')} />
  return <StatusPill tone="brand" label={t('started', { count: lessonCount })} />
}
