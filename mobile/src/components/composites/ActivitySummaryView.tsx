import { colors } from '@fanous/design-tokens'
import { type Badge, getAgeBand, getDisplayedStreak } from '@fanous/domain'
import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye'
import fire from '@iconify-icons/fluent-emoji-flat/fire'
import star from '@iconify-icons/fluent-emoji-flat/star'
import { type ReactElement, type ReactNode, useEffect, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Card } from '@/components/foundation/Card'
import { ContentColumn } from '@/components/foundation/Screen'
import { StatTile } from '@/components/foundation/StatTile'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useLightStatusBar } from '@/hooks/useLightStatusBar'
import type { AttemptOutcome } from '@/hooks/useRecordAttempt'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import type { GuideId, GuidePose } from '@/lib/guides'

import { BadgeMedal } from './BadgeMedal'
import { Confetti } from './Confetti'
import { Guide } from './guide/Guide'
import { compositeMessages, criteriaMessages } from './messages'
import { LogoMark } from './SkillNode'
import { StarPattern } from './StarPattern'

const MIN_FIGURE_SIZE = 110
const MAX_FIGURE_WIDTH_RATIO = 0.72

export function NewBadgeCard({ badge }: { badge: Badge }): ReactElement {
  const t = useMessages(compositeMessages)
  const tCriteria = useMessages(criteriaMessages)
  const language = useInterfaceLanguage()
  return (
    <Card
      testID="new-badge"
      tone="accent"
      radius="large"
      isFlush
      className="flex-row items-center gap-3 px-3 py-2"
    >
      <BadgeMedal badge={badge} size={76} />
      <View className="flex-1">
        <LocalizedText variant="label" color={colors.accent.text}>
          {t('newBadge')}
        </LocalizedText>
        <LocalizedText variant="heading">{badge.names[language]}</LocalizedText>
        <LocalizedText variant="label" weight={600}>
          {tCriteria(badge.criteria.type, { count: badge.criteria.threshold })}
        </LocalizedText>
      </View>
    </Card>
  )
}

/** Takes the height that the title and the cards leave free, up to a share of the column's width. */
function SummaryFigure({
  guideId,
  pose,
}: {
  guideId: GuideId | null
  pose: GuidePose
}): ReactElement {
  const { contentWidth } = useWindowLayout()
  const [size, setSize] = useState(0)
  return (
    <View
      className="mb-9 w-full items-center"
      style={{
        flexGrow: 100,
        minHeight: MIN_FIGURE_SIZE,
        maxHeight: contentWidth * MAX_FIGURE_WIDTH_RATIO,
      }}
      onLayout={({ nativeEvent }) => setSize(Math.round(nativeEvent.layout.height))}
    >
      {size > 0 && (
        <View
          className="absolute items-center justify-center"
          style={{ width: size, height: size }}
        >
          <View
            className="absolute rounded-full bg-surface opacity-20"
            style={{ width: size + 64, height: size + 64, top: -12 }}
          />
          {guideId ? (
            <>
              <View
                className="absolute rounded-full bg-brand-tint"
                style={{ width: size + 32, height: size + 32, top: 4 }}
              />
              <Guide guideId={guideId} pose={pose} size={size} />
              {pose === 'celebrate' && <Confetti />}
            </>
          ) : (
            <LogoMark height={size * 0.85} />
          )}
        </View>
      )}
    </View>
  )
}

export interface ActivitySummaryViewProps {
  title: string
  message: string
  /** Null shows the logo's lamp, as does every age band above primary. */
  guideId: GuideId | null
  pose?: GuidePose
  outcome: AttemptOutcome
  score?: { correctCount: number; totalCount: number }
  /** The buttons. */
  footer: ReactNode
  testID?: string
  /** More cards, after the figures. */
  children?: ReactNode
}

/** The full screen that ends a lesson, a story or a game: points, streak and new badges. */
export function ActivitySummaryView({
  title,
  message,
  guideId,
  pose = 'celebrate',
  outcome,
  score,
  footer,
  testID,
  children,
}: ActivitySummaryViewProps): ReactElement {
  const t = useMessages(compositeMessages)
  const { clock, playEffect } = useRuntime()
  const insets = useSafeAreaInsets()
  const { isShort } = useWindowLayout()
  const isSecondary = getAgeBand(useChildProfile().grade) === 'secondary'
  const streak = getDisplayedStreak(outcome.progress, clock.getToday())
  const hasNewBadge = outcome.newBadges.length > 0
  useLightStatusBar()
  useAnnouncement(`${title} ${message}`)
  useEffect(() => playEffect(hasNewBadge ? 'badge' : 'finish'), [playEffect, hasNewBadge])

  return (
    <View testID={testID} className="flex-1 bg-background">
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View
          className="grow items-center justify-end overflow-hidden px-4"
          style={{
            paddingTop: insets.top + 20,
            backgroundColor: isSecondary ? colors.surfaceInverse : colors.brand.fill,
          }}
        >
          <StarPattern />
          <View className="grow justify-center pb-5">
            <LocalizedText
              role="heading"
              variant={isShort || title.length > 20 ? 'title' : 'numeral'}
              align="center"
              color={colors.text.inverse}
            >
              {title}
            </LocalizedText>
            <LocalizedText variant="bodyLarge" align="center" color={colors.text.inverse}>
              {message}
            </LocalizedText>
          </View>
          <SummaryFigure guideId={isSecondary ? null : guideId} pose={pose} />
        </View>
        <View className="-mt-7 rounded-t-extraLarge bg-background pb-2 pt-4">
          <ContentColumn className="gap-3">
            <View className="flex-row gap-2">
              <StatTile
                testID="points-earned"
                emoji={star}
                tone="accent"
                value={`+${outcome.pointsEarned}`}
                label={t('pointsLabel')}
              />
              {score && (
                <StatTile
                  testID="correct-count"
                  emoji={bullseye}
                  tone="success"
                  value={`${score.correctCount}/${score.totalCount}`}
                  label={t('correctLabel')}
                />
              )}
              <StatTile
                testID="summary-streak"
                emoji={fire}
                tone="warning"
                value={String(streak)}
                label={t('streakLabel', { count: streak })}
              />
            </View>
            {children}
            {outcome.newBadges.map((badge) => (
              <NewBadgeCard key={badge.key} badge={badge} />
            ))}
          </ContentColumn>
        </View>
      </ScrollView>
      <ContentColumn className="gap-1 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
        {footer}
      </ContentColumn>
    </View>
  )
}
