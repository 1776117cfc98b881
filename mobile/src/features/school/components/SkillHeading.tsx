import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useInterfaceLanguage } from '@/i18n/useMessages'

export interface SkillHeadingProps {
  skill: Schemas['SkillReference']
  /** Replaces the skill's own title. */
  title?: string
  description: string
  descriptionColor?: string
  trailing?: ReactNode
}

export function SkillHeading({
  skill,
  title,
  description,
  descriptionColor = colors.text.muted,
  trailing,
}: SkillHeadingProps): ReactElement {
  const language = useInterfaceLanguage()
  return (
    <View className="flex-row items-center gap-3">
      <SubjectIcon subjectId={skill.subjectId} size={36} />
      <View className="flex-1">
        <LocalizedText weight={800}>{title ?? skill.titles[language]}</LocalizedText>
        <LocalizedText variant="label" weight={600} color={descriptionColor}>
          {description}
        </LocalizedText>
      </View>
      {trailing}
    </View>
  )
}
