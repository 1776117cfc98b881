import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { type AgeBand, getAgeBand } from '@fanous/domain'
import backpack from '@iconify-icons/fluent-emoji-flat/backpack'
import crayon from '@iconify-icons/fluent-emoji-flat/crayon'
import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MasteryBar, useFormatMastery } from '@/components/composites/MasteryBar'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatGrade } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { StatusPill } from '../components/StatusPill'
import { schoolMessages } from '../messages'
import { dashboardMessages } from './messages'

const BAND_PICTURES: Record<AgeBand, { emoji: EmojiData; tint: string }> = {
  early: { emoji: crayon, tint: colors.accent.tint },
  primary: { emoji: backpack, tint: colors.subject.geography.tint },
  secondary: { emoji: graduationCap, tint: colors.brand.tint },
}

export function ClassCard({ summary }: { summary: Schemas['ClassSummary'] }): ReactElement {
  const t = useMessages(dashboardMessages)
  const tSchool = useMessages(schoolMessages)
  const language = useInterfaceLanguage()
  const formatMastery = useFormatMastery()
  const router = useRouter()
  const { id, name, grade, studentCount, averageMastery, activeStudentCount, supportStudentCount } =
    summary
  const { emoji, tint } = BAND_PICTURES[getAgeBand(grade)]
  const description = `${formatGrade(grade, language)} · ${tSchool('studentCount', { count: studentCount })}`
  const activity = t('classActivity', { active: activeStudentCount, total: studentCount })
  const support = t('classSupport', { count: supportStudentCount })
  const mastery = `${t('classMastery')} ${formatMastery(averageMastery)}`

  return (
    <RaisedSurface
      testID={`class-${id}`}
      accessibilityLabel={[name, description, mastery, activity, support].join(', ')}
      className="grow gap-2.5 p-3.5"
      onPress={() => router.push(`/school/classes/${id}`)}
    >
      <View className="flex-row items-center gap-3">
        <View
          className="h-12 w-12 items-center justify-center rounded-medium"
          style={{ backgroundColor: tint }}
        >
          <Emoji icon={emoji} size={30} />
        </View>
        <View className="flex-1">
          <LocalizedText variant={name.length > 18 ? 'bodyLarge' : 'heading'} weight={800}>
            {name}
          </LocalizedText>
          <LocalizedText variant="label" weight={600} color={colors.text.muted}>
            {description}
          </LocalizedText>
        </View>
        <Icon name="chevron-right" size={14} color={colors.text.muted} />
      </View>
      {studentCount > 0 && (
        <View className="flex-row items-center gap-2.5">
          <LocalizedText variant="caption" color={colors.text.muted}>
            {t('classMastery')}
          </LocalizedText>
          <View className="flex-1">
            <MasteryBar key={id} mastery={averageMastery} height={10} />
          </View>
        </View>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {studentCount === 0 ? (
          <StatusPill tone="brand" icon="user-plus" label={t('addStudents')} />
        ) : (
          <StatusPill
            tone={activeStudentCount > 0 ? 'success' : undefined}
            icon="bolt"
            label={activity}
          />
        )}
        {supportStudentCount > 0 && (
          <StatusPill tone="warning" icon="hand-holding-heart" label={support} />
        )}
      </View>
    </RaisedSurface>
  )
}
