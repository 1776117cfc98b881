import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { Card } from '@/components/foundation/Card'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { DirectionView } from '@/components/primitives/DirectionView'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { containsArabic, getDirection } from '@/lib/textDirection'

import { StatusPill } from '../components/StatusPill'
import { insightMessages } from './messages'

/** The item's own text follows its language, which may differ from the teacher's. */
export function MissedItemCard({ item }: { item: Schemas['MissedItem'] }): ReactElement {
  const t = useMessages(insightMessages)
  const language = useInterfaceLanguage()
  return (
    <Card testID="missed-item" className="gap-2">
      <View className="flex-row items-center gap-2">
        <SubjectIcon subjectId={item.skill.subjectId} size={20} />
        <LocalizedText
          variant="caption"
          color={colors.text.muted}
          numberOfLines={2}
          className="flex-1"
        >
          {item.skill.titles[language]}
        </LocalizedText>
        <StatusPill label={t('missCount', { missed: item.missCount, total: item.responseCount })} />
      </View>
      <DirectionView direction={getDirection(item.language)}>
        <LocalizedText weight={700}>{item.promptText}</LocalizedText>
      </DirectionView>
      <View className="flex-row gap-2">
        <AnswerBox
          tone="warning"
          icon="xmark"
          label={t('commonWrongAnswer', { count: item.commonWrongAnswerCount })}
          parts={item.commonWrongAnswer}
        />
        <AnswerBox
          tone="success"
          icon="check"
          label={t('correctAnswer')}
          parts={item.correctAnswer}
        />
      </View>
    </Card>
  )
}

function AnswerBox({
  tone,
  icon,
  label,
  parts,
}: {
  tone: 'warning' | 'success'
  icon: string
  label: string
  parts: string[]
}): ReactElement {
  const { tint, text } = colors[tone]
  const answer = parts.join(' · ')
  return (
    <View accessible className="flex-1 rounded-small px-2 py-1.5" style={{ backgroundColor: tint }}>
      <View className="flex-row items-center justify-center gap-1">
        <Icon name={icon} size={10} color={text} />
        <LocalizedText
          variant="caption"
          color={text}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="shrink"
        >
          {label}
        </LocalizedText>
      </View>
      <DirectionView direction={containsArabic(answer) ? 'rtl' : 'ltr'}>
        <LocalizedText weight={800} align="center" color={text}>
          {answer}
        </LocalizedText>
      </DirectionView>
    </View>
  )
}
