import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { useFormatMastery } from '@/components/composites/MasteryBar'
import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useInterfaceLanguage } from '@/i18n/useMessages'

export interface SkillRowProps {
  skill: Schemas['SkillReference']
  description: string
  mastery?: { value: number; color: string }
  trailing?: ReactNode
}

export function SkillRow({ skill, description, mastery, trailing }: SkillRowProps): ReactElement {
  const language = useInterfaceLanguage()
  const formatMastery = useFormatMastery()
  return (
    <View className="flex-row items-center gap-3 py-1">
      <SubjectIcon subjectId={skill.subjectId} size={28} />
      <View accessible className="flex-1">
        <LocalizedText weight={700}>{skill.titles[language]}</LocalizedText>
        <LocalizedText variant="caption" color={colors.text.muted}>
          {description}
        </LocalizedText>
      </View>
      {mastery && (
        <LocalizedText weight={800} color={mastery.color}>
          {formatMastery(mastery.value)}
        </LocalizedText>
      )}
      {trailing}
    </View>
  )
}

/** Returns the short name of a skill's subject, or nothing when the report does not list it. */
export function useSubjectName(
  report: Schemas['ChildReport'],
): (skill: Schemas['SkillReference']) => string {
  const language = useInterfaceLanguage()
  return ({ subjectId }) =>
    report.subjects.find(({ subject }) => subject.id === subjectId)?.subject.shortNames[language] ??
    ''
}
