import type { Schemas } from '@fanous/api-client'
import { colors, getSubjectColors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MasteryBar } from '@/components/composites/MasteryBar'
import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'
import { SectionCard } from './SectionCard'

export function SubjectMasteryCard({
  subjects,
}: {
  subjects: Schemas['SubjectReport'][]
}): ReactElement {
  const t = useMessages(progressMessages)
  const language = useInterfaceLanguage()
  return (
    <SectionCard title={t('subjectsTitle')}>
      {subjects.map(({ subject, averageMastery, masteredSkillCount, skillCount }) => (
        <View
          key={subject.id}
          testID={`subject-mastery-${subject.id}`}
          accessible
          className="flex-row items-center gap-2.5 py-0.5"
        >
          <SubjectIcon subjectId={subject.id} size={26} />
          <View className="flex-1">
            <LocalizedText variant="label">{subject.shortNames[language]}</LocalizedText>
            <LocalizedText
              variant="caption"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              color={colors.text.muted}
            >
              {t('skillsMastered', { mastered: masteredSkillCount, total: skillCount })}
            </LocalizedText>
          </View>
          <View className="w-1/2">
            <MasteryBar
              mastery={averageMastery}
              color={getSubjectColors(subject.id).fill}
              height={12}
            />
          </View>
        </View>
      ))}
    </SectionCard>
  )
}
