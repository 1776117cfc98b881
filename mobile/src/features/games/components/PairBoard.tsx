import { colors } from '@fanous/design-tokens'
import { type GameQuestion, getAgeBand, getCorrectOption, scrambleValues } from '@fanous/domain'
import { clsx } from 'clsx'
import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { GuideGreeting } from '@/components/composites/guide/GuideGreeting'
import { ItemContent } from '@/components/composites/item/ItemContent'
import { toSpokenPart } from '@/components/composites/item/itemSpeech'
import { type OptionState, OptionTile } from '@/components/composites/item/OptionTile'
import { selectFittingVariant } from '@/components/composites/item/textLayout'
import { ContentColumn } from '@/components/foundation/Screen'
import { useTextScale } from '@/components/primitives/LocalizedText'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { type GameBoardProps, useTimeout } from '../gameBoard'
import { gameMessages } from '../messages'

const MISMATCH_FEEDBACK_MS = 800
const CLEARED_BOARD_MS = 700
/** The share of the width that each column takes. */
const COLUMN_RATIOS = { prompt: 0.6, answer: 0.4 }

/** Sets the column of answers apart from the questions. */
const IDLE_ANSWER_STYLE = {
  backgroundColor: colors.accent.tint,
  borderColor: colors.accent.fill,
  borderBottomColor: colors.accent.fill,
}

type Side = keyof typeof COLUMN_RATIOS
type Selection = Partial<Record<Side, GameQuestion>>

/** Questions on one side and shuffled answers on the other. Either card of a pair may be tapped first. */
export function PairBoard({
  questions,
  settings,
  isPaused,
  onAnswer,
  onRoundEnd,
}: GameBoardProps): ReactElement {
  const t = useMessages(gameMessages)
  const { narrator, playEffect } = useRuntime()
  const { contentWidth, isShort, isTablet, isTall } = useWindowLayout()
  const fontScale = useTextScale()
  const [answerOrder] = useState(() => scrambleValues(questions, Math.random))
  const [selection, setSelection] = useState<Selection>({})
  const [matched, setMatched] = useState<GameQuestion[]>([])
  const answerTexts = questions.map((question) => getCorrectOption(question).content.text)
  const isCrowded = isShort && questions.length > 3
  const fullPictureHeight = isTall ? 112 : 80
  const isMismatch = selection.prompt !== undefined && selection.answer !== undefined
  useTimeout(isMismatch ? MISMATCH_FEEDBACK_MS : null, () => setSelection({}))
  useTimeout(matched.length === questions.length && !isPaused ? CLEARED_BOARD_MS : null, onRoundEnd)
  useAnnouncement(
    isMismatch
      ? t('notAPair')
      : matched.length > 0
        ? `${t('correct')} ${matched.length}/${questions.length}`
        : undefined,
  )

  function selectCard(side: Side, question: GameQuestion): void {
    const next: Selection = { ...(isMismatch ? {} : selection), [side]: question }
    const { prompt, answer } = next
    const isMatch = prompt === answer
    setSelection(isMatch ? {} : next)
    if (prompt && answer) {
      // The attempt cannot hold another item's answer, so a mismatch is recorded as a distractor.
      onAnswer(
        prompt,
        prompt.options.find(({ isCorrect }) => isCorrect === isMatch) ?? getCorrectOption(prompt),
      )
      if (isMatch) setMatched([...matched, prompt])
      return
    }
    playEffect('tap')
    const isSpoken =
      getAgeBand(settings.grade) === 'early' && (side === 'prompt' || !question.item.muteOptions)
    const content = side === 'prompt' ? question.item.prompt : getCorrectOption(question).content
    if (isSpoken) void narrator.speak([toSpokenPart(content, question.language)])
  }

  function getCardState(side: Side, question: GameQuestion): OptionState {
    if (matched.includes(question)) return 'correct'
    if (selection[side] !== question) return 'idle'
    return isMismatch ? 'incorrect' : 'selected'
  }

  function renderCard(side: Side, question: GameQuestion): ReactElement {
    const { item } = question
    const state = getCardState(side, question)
    const isPrompt = side === 'prompt'
    const content = isPrompt
      ? { ...item.prompt, pictureId: item.pictureId }
      : getCorrectOption(question).content
    const maxWidth = contentWidth * COLUMN_RATIOS[side] - 32
    const captionVariant = isTablet || questions.length <= 3 ? 'bodyLarge' : 'body'
    const maxAnswerVariant = isCrowded ? 'title' : 'numeral'
    const answerVariant = selectFittingVariant(
      answerTexts,
      maxWidth,
      fontScale,
      content.pictureId ? captionVariant : maxAnswerVariant,
    )
    return (
      <ItemContent source={question} style={{ flex: COLUMN_RATIOS[side] }}>
        <OptionTile
          testID={`${side}-${item.id}`}
          item={{
            ...item,
            options: [content],
            ...(isPrompt && { hideOptionText: false, leftToRightOptions: false }),
          }}
          optionIndex={0}
          state={state}
          textVariant={isPrompt ? captionVariant : answerVariant}
          maxWidth={maxWidth}
          pictureHeight={isCrowded ? 56 : fullPictureHeight}
          disabled={state === 'correct'}
          className="grow"
          style={[{ minHeight: 88 }, state === 'idle' && !isPrompt && IDLE_ANSWER_STYLE]}
          onPress={() => selectCard(side, question)}
        />
      </ItemContent>
    )
  }

  return (
    <ScrollView testID="pair-board" tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
      <ContentColumn className="grow justify-center gap-3 py-3">
        {!isShort && <GuideGreeting guideId="atlas" message={t('game-pairs-relaxed')} />}
        {questions.map((question, index) => (
          <View
            key={question.item.id}
            className={clsx('flex-row gap-4', isTall ? 'min-h-48' : 'grow')}
          >
            {renderCard('prompt', question)}
            {renderCard('answer', answerOrder[index] ?? question)}
          </View>
        ))}
      </ContentColumn>
    </ScrollView>
  )
}
