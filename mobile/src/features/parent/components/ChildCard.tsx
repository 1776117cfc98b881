import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { countDaysBetween } from '@fanous/domain'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { NameAvatar } from '@/components/composites/NameAvatar'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { IconButton } from '@/components/foundation/IconButton'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useRuntime } from '@/hooks/useRuntime'
import { formatDate, formatGrade } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { parentMessages } from '../messages'
import { ChildSummary } from './ChildSummary'
import { HandOverButton } from './HandOverButton'
import { NewCodeSheet } from './NewCodeSheet'

function useLastActivity(lastActiveDate: string | null): { text: string; isToday: boolean } {
  const t = useMessages(parentMessages)
  const translateCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const { clock } = useRuntime()
  if (lastActiveDate === null) return { text: translateCommon('noActivity'), isToday: false }
  const dayCount = countDaysBetween(lastActiveDate, clock.getToday())
  if (dayCount <= 0) return { text: t('activeToday'), isToday: true }
  const date = formatDate(lastActiveDate, language)
  return {
    text: dayCount === 1 ? t('activeYesterday') : t('activeOnDate', { date }),
    isToday: false,
  }
}

export function ChildCard({ child }: { child: Schemas['Child'] }): ReactElement {
  const t = useMessages(parentMessages)
  const router = useRouter()
  const grade = formatGrade(child.grade, useInterfaceLanguage())
  const lastActivity = useLastActivity(child.summary.lastActiveDate)
  const hasPendingCode = usePendingCodes().findCode(child) !== undefined
  const [isCodeSheetVisible, setIsCodeSheetVisible] = useState(false)

  return (
    <Card testID={`child-card-${child.id}`} className="grow gap-3">
      <TouchTarget
        testID={`open-child-${child.id}`}
        accessibilityLabel={[child.displayName, grade, lastActivity.text].join(', ')}
        className="flex-row items-center gap-3"
        onPress={() => router.push(`/progress/${child.id}`)}
      >
        <NameAvatar id={child.id} name={child.displayName} size={56} />
        <View className="flex-1">
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant={child.displayName.length > 18 ? 'bodyLarge' : 'heading'}
            weight={800}
          >
            {child.displayName}
          </LocalizedText>
          <LocalizedText variant="label" weight={600} color={colors.text.muted}>
            {grade}
          </LocalizedText>
          <LocalizedText
            variant="label"
            color={lastActivity.isToday ? colors.success.text : colors.text.muted}
          >
            {lastActivity.text}
          </LocalizedText>
        </View>
        <View className="h-9 w-9 items-center justify-center rounded-full bg-brand-tint">
          <Icon name="chevron-right" size={14} color={colors.brand.text} />
        </View>
      </TouchTarget>
      {child.summary.lastActiveDate !== null && <ChildSummary summary={child.summary} />}
      {hasPendingCode && (
        <Button
          testID={`show-code-${child.id}`}
          variant="accent"
          size="small"
          icon="key"
          label={t('showCode')}
          onPress={() => router.push(`/parent/children/${child.id}/code`)}
        />
      )}
      <View className="mt-auto flex-row items-center gap-2">
        <HandOverButton childId={child.id} />
        <IconButton
          testID={`new-code-${child.id}`}
          icon="key"
          accessibilityLabel={t('newCode')}
          onPress={() => setIsCodeSheetVisible(true)}
        />
        <IconButton
          testID={`child-settings-${child.id}`}
          icon="gear"
          accessibilityLabel={t('settingsTitle')}
          onPress={() => router.push(`/parent/children/${child.id}/settings`)}
        />
      </View>
      <NewCodeSheet
        child={child}
        isVisible={isCodeSheetVisible}
        onClose={() => setIsCodeSheetVisible(false)}
      />
    </Card>
  )
}
