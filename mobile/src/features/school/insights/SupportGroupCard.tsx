import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFormatMastery } from '@/components/composites/MasteryBar'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { useOpenNewAssignment } from '../assignments/useOpenNewAssignment'
import { SkillHeading } from '../components/SkillHeading'
import { TruncatedList } from '../components/TruncatedList'
import { sortByName } from '../lists'
import { insightMessages } from './messages'
import { useFormatSkillTitle } from './useFormatSkillTitle'

const INITIAL_MEMBER_COUNT = 12

export interface SupportGroupCardProps {
  group: Schemas['SupportGroup']
  classGrade: number
  classSkills: Pick<Schemas['ClassSkills'], 'students' | 'subjects'>
}

export function SupportGroupCard({
  group: { skill, childIds },
  classGrade,
  classSkills,
}: SupportGroupCardProps): ReactElement {
  const t = useMessages(insightMessages)
  const formatTitle = useFormatSkillTitle(classGrade)
  const formatMastery = useFormatMastery()
  const openNewAssignment = useOpenNewAssignment()
  const members = sortByName(classSkills.students.filter(({ id }) => childIds.includes(id)))
  const cells =
    classSkills.subjects
      .flatMap(({ skills }) => skills)
      .find((column) => column.skill.id === skill.id)?.cells ?? []

  return (
    <Card testID={`support-group-${skill.id}`} tone="warning" className="gap-2.5">
      <SkillHeading
        skill={skill}
        title={formatTitle(skill)}
        description={t('supportCount', { count: members.length })}
        descriptionColor={colors.warning.text}
      />
      <TruncatedList values={members} initialCount={INITIAL_MEMBER_COUNT}>
        {(shownMembers) => (
          <View className="flex-row flex-wrap gap-1.5">
            {shownMembers.map(({ id, displayName }) => (
              <View
                key={id}
                accessible
                className="min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full bg-surface px-3"
              >
                <LocalizedText variant="label" className="shrink">
                  {displayName}
                </LocalizedText>
                <LocalizedText variant="caption" weight={800} color={colors.warning.text}>
                  {formatMastery(cells.find(({ childId }) => childId === id)?.mastery ?? null)}
                </LocalizedText>
              </View>
            ))}
          </View>
        )}
      </TruncatedList>
      <Button
        testID={`assign-group-${skill.id}`}
        variant="outline"
        size="small"
        icon="paper-plane"
        label={t('assignToGroup')}
        onPress={() => openNewAssignment({ skillId: skill.id, group: 'support' })}
      />
    </Card>
  )
}
