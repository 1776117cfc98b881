import { colors } from '@fanous/design-tokens'
import { isAnswerCorrect, type Language } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { MUTED_SURFACE } from '@/components/foundation/RaisedSurface'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { formatInteger } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { BACKSPACE, createBackspaceKey, createCharacterKeys, Keypad } from '../Keypad'
import { compositeMessages } from '../messages'
import { type AnswerInputProps, toAnswer, typeCharacter } from './answerDraft'
import { useContentSource } from './ItemContent'
import { OPTION_APPEARANCES, type OptionState, StateMark } from './OptionTile'

function getDecimalSeparator(language: Language): string {
  return language === 'en' ? '.' : ','
}

function formatTypedNumber(text: string, language: Language): string {
  return text
    .replace(/\d{5,}(?=\.|$)/, (digits, offset: number) =>
      text[offset - 1] === '.' ? digits : formatInteger(digits),
    )
    .replace('.', getDecimalSeparator(language))
    .replace('-', '−')
}

function NumberBox({
  text,
  state,
  label,
}: {
  text: string
  state: OptionState
  label: string
}): ReactElement {
  const { language } = useContentSource()
  const { surface, color } = OPTION_APPEARANCES[state]
  const shownText = formatTypedNumber(text, language)
  return (
    <View
      testID={`number-${state}`}
      accessible
      role="status"
      accessibilityLabel={`${label} ${shownText}`}
      className="min-h-14 min-w-24 flex-row items-center justify-center rounded-medium border-2 px-4"
      style={{ backgroundColor: surface.fill, borderColor: surface.edge }}
    >
      <LocalizedText variant={text.length > 8 ? 'title' : 'numeral'} color={color} className="pt-1">
        {shownText}
      </LocalizedText>
      {state === 'selected' ? (
        <View className="ms-0.5 h-7 w-0.5 bg-brand-fill" />
      ) : (
        <StateMark state={state} />
      )}
    </View>
  )
}

/** The typed number and, after an incorrect answer, the correct one. */
export function NumberField({ item, draft, isChecked }: AnswerInputProps): ReactElement {
  const t = useMessages(compositeMessages)
  const isCorrect = isAnswerCorrect(item, toAnswer(item, draft) ?? [])
  const checkedState = isCorrect ? 'correct' : 'incorrect'
  return (
    <DirectionView direction="ltr" className="flex-row flex-wrap items-center justify-center gap-3">
      <NumberBox
        text={draft[0] ?? ''}
        state={isChecked ? checkedState : 'selected'}
        label={t('answerField')}
      />
      {isChecked && !isCorrect && (
        <NumberBox text={item.answer[0] ?? ''} state="correct" label={t('correctOption')} />
      )}
      {item.unit && (
        <LocalizedText variant="heading" color={colors.text.muted}>
          {item.unit}
        </LocalizedText>
      )}
    </DirectionView>
  )
}

export function NumberKeypad({
  item,
  draft,
  onChange,
  hasMinusKey,
}: AnswerInputProps & { hasMinusKey: boolean }): ReactElement {
  const t = useMessages(compositeMessages)
  const tCommon = useMessages(commonMessages)
  const { language } = useContentSource()
  const { isShort, isTall } = useWindowLayout()
  const text = draft[0] ?? ''

  const separatorKey = {
    value: '.',
    text: getDecimalSeparator(language),
    accessibilityLabel: t('decimalSeparator'),
    surface: MUTED_SURFACE,
  }
  const minusKey = {
    value: '-',
    text: '−',
    accessibilityLabel: t('minusSign'),
    surface: MUTED_SURFACE,
  }
  const backspaceKey = createBackspaceKey(tCommon('erase'))
  const [lowDigits, highDigits] = [createCharacterKeys('12345'), createCharacterKeys('67890')]
  const isCrowded = isShort || item.code !== undefined || item.passage !== undefined

  let rows = [
    ...['123', '456', '789'].map(createCharacterKeys),
    [separatorKey, { value: '0' }, backspaceKey],
  ]
  if (hasMinusKey) rows = [lowDigits, highDigits, [minusKey, separatorKey, backspaceKey]]
  else if (isCrowded)
    rows = [
      [...lowDigits, backspaceKey],
      [...highDigits, separatorKey],
    ]

  return (
    <Keypad
      testID="key"
      rows={rows}
      keyHeight={isShort ? 48 : isTall ? 72 : 54}
      onPress={(value) =>
        onChange([value === BACKSPACE ? text.slice(0, -1) : typeCharacter(text, value)])
      }
    />
  )
}
