import {
  type GameOption,
  type GameQuestion,
  type GameRound,
  type GameSettings,
  getCorrectOption,
  type Item,
} from '@fanous/domain'
import { useEffect, useEffectEvent, useState } from 'react'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useMessages } from '@/i18n/useMessages'

import { gameMessages } from './messages'

const CORRECT_FEEDBACK_MS = 600
const INCORRECT_FEEDBACK_MS = { challenge: 1_400, relaxed: 2_600 }

/** A board plays one round, and is mounted anew for the next. */
export interface GameBoardProps {
  questions: GameRound
  settings: GameSettings
  correctCount: number
  isPaused: boolean
  /** Only the first answer to a question is scored. */
  onAnswer: (question: GameQuestion, option: GameOption) => void
  onRoundEnd: () => void
}

/** Returns the question as a choice item whose options are in display order. */
export function toChoiceItem({ item, options }: GameQuestion): Item {
  return {
    ...item,
    kind: 'choice',
    options: options.map(({ content }) => content),
    answer: [String(options.findIndex(({ isCorrect }) => isCorrect))],
  }
}

/** Calls `callback` after `delayMs`. Null cancels the timer, and a later delay starts it again. */
export function useTimeout(delayMs: number | null, callback: () => void): void {
  const onTimeout = useEffectEvent(callback)
  useEffect(() => {
    if (delayMs === null) return undefined
    const timer = setTimeout(() => onTimeout(), delayMs)
    return () => clearTimeout(timer)
  }, [delayMs])
}

/** Takes one answer to `question`, announces the result, and ends the round after a short look at it. */
export function useSingleAnswer(
  question: GameQuestion,
  { settings, isPaused, onAnswer, onRoundEnd }: GameBoardProps,
): [chosenIndex: number | null, choose: (index: number) => void] {
  const t = useMessages(gameMessages)
  const [chosenIndex, setChosenIndex] = useState<number | null>(null)
  const chosen = question.options[chosenIndex ?? -1]
  const { content } = getCorrectOption(question)
  useAnnouncement(
    chosen &&
      (chosen.isCorrect
        ? t('correct')
        : t('answerWas', { answer: content.spokenText ?? content.text })),
  )
  const feedbackMs = chosen?.isCorrect ? CORRECT_FEEDBACK_MS : INCORRECT_FEEDBACK_MS[settings.mode]
  useTimeout(chosen && !isPaused ? feedbackMs : null, onRoundEnd)

  function choose(index: number): void {
    const option = question.options[index]
    if (chosen || !option) return
    setChosenIndex(index)
    onAnswer(question, option)
  }
  return [chosenIndex, choose]
}
