import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { getLocalDate } from '@fanous/domain'
import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette'
import greenBook from '@iconify-icons/fluent-emoji-flat/green-book'
import joystick from '@iconify-icons/fluent-emoji-flat/joystick'
import lotus from '@iconify-icons/fluent-emoji-flat/lotus'
import openBook from '@iconify-icons/fluent-emoji-flat/open-book'
import pencil from '@iconify-icons/fluent-emoji-flat/pencil'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DirectionView } from '@/components/primitives/DirectionView'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useRuntime } from '@/hooks/useRuntime'
import { defineMessages } from '@/i18n/defineMessages'
import { formatDate, formatTime } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { SubjectIcon } from './SubjectIcon'

const messages = defineMessages('recentActivity', {
  exercise: { ar: 'درس', fr: 'Leçon', en: 'Lesson' },
  story: { ar: 'قصة', fr: 'Histoire', en: 'Story' },
  game: { ar: 'لعبة', fr: 'Jeu', en: 'Game' },
  coloring: { ar: 'تلوين', fr: 'Coloriage', en: 'Colouring' },
  calm: { ar: 'ركن الهدوء', fr: 'Coin calme', en: 'Calm corner' },
  quran: { ar: 'قراءة القرآن', fr: 'Lecture du Coran', en: 'Quran reading' },
})

const TYPE_EMOJIS = {
  exercise: pencil,
  story: openBook,
  game: joystick,
  coloring: artistPalette,
  calm: lotus,
  quran: greenBook,
}

export interface RecentActivityRowProps {
  activity: Schemas['RecentActivity']
  /** Shown first, in a list that covers several children. */
  childName?: string
}

/** One finished activity as an adult sees it: what, when and the score. */
export function RecentActivityRow({ activity, childName }: RecentActivityRowProps): ReactElement {
  const t = useMessages(messages)
  const language = useInterfaceLanguage()
  const { clock } = useRuntime()
  const { skill, type, correct, total } = activity
  const title = skill?.titles[language] ?? activity.title ?? t(type)
  const finishedAt = new Date(activity.finishedAt)
  const date = getLocalDate(finishedAt)
  const time =
    date === clock.getToday() ? formatTime(finishedAt, language) : formatDate(date, language)
  const scale = correct * 2 < total ? colors.warning : colors.success

  return (
    <View accessible className="flex-row items-center gap-3 py-1.5">
      {skill ? (
        <SubjectIcon subjectId={skill.subjectId} size={28} />
      ) : (
        <Emoji icon={TYPE_EMOJIS[type]} size={28} />
      )}
      <View className="flex-1">
        <LocalizedText variant="label" numberOfLines={2}>
          {childName ?? title}
        </LocalizedText>
        <LocalizedText variant="caption" color={colors.text.muted} numberOfLines={1}>
          {childName ? `${time} · ${title}` : time}
        </LocalizedText>
      </View>
      {total > 0 && (
        <DirectionView
          direction="ltr"
          className="rounded-full px-2.5 py-1"
          style={{ backgroundColor: scale.tint }}
        >
          <LocalizedText
            variant="label"
            weight={800}
            color={scale.text}
          >{`${correct}/${total}`}</LocalizedText>
        </DirectionView>
      )}
    </View>
  )
}
