import { colors, cornerRadius } from '@fanous/design-tokens'
import { findSkillProgress, getSkillStatus, type NextActivity } from '@fanous/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LogoMark, SkillNode } from '@/components/composites/SkillNode'
import { StarPattern } from '@/components/composites/StarPattern'
import { Button } from '@/components/foundation/Button'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useActiveChild, useCatalog, useChildProgress } from '@/hooks/useActiveChild'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { formatDate, formatPercent } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { homeMessages } from '../messages'

interface CardContent {
  caption: string
  title: string
  mastery: number | undefined
  open: () => void
}

function useCardContent({ skill, reason }: NextActivity): CardContent {
  const t = useMessages(homeMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const subject = useCatalog().subjects.find(({ id }) => id === skill.subjectId)
  const dueDate = useActiveChild(
    ({ assignments }) => assignments.find(({ skillId }) => skillId === skill.id)?.dueDate,
  )
  const dueText =
    dueDate &&
    t('dueDate', {
      date: formatDate(dueDate, language, { day: 'numeric', month: 'short' }),
    }).replaceAll(' ', '\u00A0')
  return {
    caption: [t(reason), subject?.shortNames[language], dueText].filter(Boolean).join(' · '),
    title: skill.titles[language],
    mastery: findSkillProgress(useChildProgress(), skill.id)?.mastery,
    open: () => router.push(`/lesson/${skill.id}`),
  }
}

export function NextActivityCard({ nextActivity }: { nextActivity: NextActivity }): ReactElement {
  const { caption, title, mastery = 0, open } = useCardContent(nextActivity)
  const { isShort } = useWindowLayout()
  const playButtonSize = isShort ? 52 : 64
  const isMastered = getSkillStatus(useChildProgress(), nextActivity.skill) === 'mastered'
  return (
    <RaisedSurface
      testID="next-activity"
      accessibilityLabel={`${caption}. ${title}`}
      radius={cornerRadius.large}
      className="flex-row items-center gap-2 py-2.5 pe-3 ps-1.5"
      onPress={open}
    >
      <SkillNode
        status={isMastered ? 'mastered' : 'in_progress'}
        mastery={mastery}
        size={isShort ? 56 : 68}
      />
      <View className="flex-1 pe-1">
        <LocalizedText
          variant={isShort ? 'caption' : 'label'}
          weight={600}
          color={colors.text.muted}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {caption}
        </LocalizedText>
        <LocalizedText
          variant={isShort ? 'body' : 'bodyLarge'}
          weight={800}
          className="pb-1"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </LocalizedText>
        <ProgressBar value={mastery} height={12} />
      </View>
      <View
        className="items-center justify-center rounded-full border-b-4 border-accent-edge bg-accent-fill"
        style={{ width: playButtonSize, height: playButtonSize }}
      >
        <Icon name="play" size={24} />
      </View>
    </RaisedSurface>
  )
}

/** The card of grades 7 to 12. */
export function NextActivityBanner({ nextActivity }: { nextActivity: NextActivity }): ReactElement {
  const t = useMessages(homeMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const { caption, title, mastery, open } = useCardContent(nextActivity)
  const isStarted = mastery !== undefined || nextActivity.reason === 'resume'
  return (
    <View className="flex-row items-center overflow-hidden rounded-large bg-surfaceInverse py-4 pe-2 ps-5">
      <StarPattern />
      <View className="flex-1 items-start gap-1">
        <LocalizedText variant="label" color={colors.text.inverseMuted}>
          {mastery === undefined ? caption : `${caption} · ${formatPercent(mastery, language)}`}
        </LocalizedText>
        <LocalizedText
          variant={title.length > 24 ? 'heading' : 'title'}
          color={colors.text.inverse}
          className="max-w-full pb-2"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </LocalizedText>
        <Button
          testID="next-activity"
          label={isStarted ? tCommon('continue') : t('start')}
          variant="accent"
          icon="play"
          size="small"
          className="min-w-36"
          onPress={open}
        />
      </View>
      <View className="h-24 w-24 items-center justify-center">
        <View className="absolute h-24 w-24 rounded-full bg-accent-fill opacity-15" />
        <LogoMark height={96} />
      </View>
    </View>
  )
}
