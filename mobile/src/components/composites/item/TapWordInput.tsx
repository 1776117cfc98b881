import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { compositeMessages } from '../messages'
import { type AnswerInputProps, toggleWord } from './answerDraft'
import { getOptionState, OptionTile } from './OptionTile'

export function TapWordInput({
  item,
  optionOrder,
  draft,
  onChange,
  isChecked,
}: AnswerInputProps): ReactElement {
  const t = useMessages(compositeMessages)
  const direction = useDirection()
  const { contentWidth } = useWindowLayout()
  return (
    <View className="gap-3">
      <LocalizedText variant="label" align="center" color={colors.text.muted}>
        {t('wordsToTap', { count: item.answer.length })}
      </LocalizedText>
      <DirectionView
        direction={item.leftToRightOptions ? 'ltr' : direction}
        className="flex-row flex-wrap justify-center gap-x-1.5 gap-y-3"
      >
        {optionOrder.map((optionIndex) => {
          const value = String(optionIndex)
          return (
            <OptionTile
              key={value}
              role="checkbox"
              aria-checked={draft.includes(value)}
              item={item}
              optionIndex={optionIndex}
              state={getOptionState(item, value, draft.includes(value), isChecked)}
              textVariant={optionOrder.length > 8 ? 'bodyLarge' : 'title'}
              maxWidth={contentWidth / 2}
              disabled={isChecked}
              style={{ minHeight: optionOrder.length > 8 ? 48 : 60 }}
              onPress={() => onChange(toggleWord(draft, value, item.answer.length))}
            />
          )
        })}
      </DirectionView>
    </View>
  )
}
