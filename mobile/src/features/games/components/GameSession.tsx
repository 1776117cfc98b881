import {
  CATCH_LIFE_COUNT,
  computeGameScore,
  createGameResponse,
  type GameOption,
  type GameQuestion,
  type GameRound,
  type GameSettings,
  isScoredByTime,
  type LessonResponse,
  SPRINT_DURATION_MS,
} from '@fanous/domain'
import { Stack } from 'expo-router'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Guide } from '@/components/composites/guide/Guide'
import { Button } from '@/components/foundation/Button'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useOnBackground } from '@/hooks/useOnBackground'
import { useRuntime } from '@/hooks/useRuntime'
import { useStopwatch } from '@/hooks/useStopwatch'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { gameMessages } from '../messages'
import { CatchBoard } from './CatchBoard'
import { GameHeader } from './GameHeader'
import { PairBoard } from './PairBoard'
import { SprintBoard } from './SprintBoard'
import { SprintTrack } from './SprintTrack'

const BOARDS = { 'game-sprint': SprintBoard, 'game-pairs': PairBoard, 'game-catch': CatchBoard }
/** The number of correct answers that completes the track; a timed sprint has more rounds. */
const SPRINT_TRACK_STEPS = 20

export interface GameSessionProps {
  settings: GameSettings
  rounds: GameRound[]
  onFinish: (responses: LessonResponse[], score: number) => void
  onQuit: () => void
}

/** Runs the rounds of one game, with its clock, lives and pause. */
export function GameSession({
  settings,
  rounds,
  onFinish,
  onQuit,
}: GameSessionProps): ReactElement {
  const t = useMessages(gameMessages)
  const tCommon = useMessages(commonMessages)
  const insets = useSafeAreaInsets()
  const { isShort } = useWindowLayout()
  const { narrator, playEffect } = useRuntime()
  const [roundIndex, setRoundIndex] = useState(0)
  const [responses, setResponses] = useState<LessonResponse[]>([])
  const [isPaused, setIsPaused] = useState(false)
  const [hasPlayedLastRound, setHasPlayedLastRound] = useState(false)
  const isChallenge = settings.mode === 'challenge'
  const hasCountdown = isChallenge && settings.gameId === 'game-sprint'
  const hasClock = hasCountdown || isScoredByTime(settings)
  const elapsedMs = useStopwatch(
    hasClock && !isPaused && !hasPlayedLastRound,
    hasCountdown ? SPRINT_DURATION_MS : Infinity,
  )
  const correctCount = responses.filter(({ isCorrect }) => isCorrect).length
  const lifeCount =
    isChallenge && settings.gameId === 'game-catch'
      ? CATCH_LIFE_COUNT - (responses.length - correctCount)
      : undefined
  const score = computeGameScore(settings, responses, elapsedMs)
  const remainingMs = SPRINT_DURATION_MS - elapsedMs
  const isOver = hasPlayedLastRound || (hasCountdown && remainingMs === 0)

  const reportFinish = useEffectEvent(() => onFinish(responses, score))
  useEffect(() => {
    if (isOver) reportFinish()
  }, [isOver])

  function pauseGame(): void {
    narrator.stop()
    setIsPaused(true)
  }
  useOnBackground(pauseGame)
  useHardwareBack(isPaused ? onQuit : pauseGame)

  function recordAnswer(question: GameQuestion, option: GameOption): void {
    playEffect(option.isCorrect ? 'correct' : 'incorrect')
    if (!responses.some(({ itemId }) => itemId === question.item.id))
      setResponses([...responses, createGameResponse(question, option)])
  }

  function endRound(): void {
    if (lifeCount === 0 || roundIndex === rounds.length - 1) setHasPlayedLastRound(true)
    else setRoundIndex(roundIndex + 1)
  }

  const round = rounds[roundIndex]
  const Board = BOARDS[settings.gameId]
  return (
    <View
      testID="game-session"
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {/* iOS's back swipe would discard the game. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {/* A paused board keeps its state, and is hidden so that a pause gives no time to think. */}
      <View className="flex-1" style={isPaused && { display: 'none' }}>
        <GameHeader
          progress={
            hasCountdown
              ? remainingMs / SPRINT_DURATION_MS
              : responses.length / rounds.flat().length
          }
          clockSeconds={
            hasClock ? (hasCountdown ? Math.ceil(remainingMs / 1000) : score) : undefined
          }
          lifeCount={lifeCount}
          correctCount={correctCount}
          onPause={pauseGame}
        />
        {round && (
          <Board
            key={roundIndex}
            questions={round}
            settings={settings}
            correctCount={correctCount}
            isPaused={isPaused || isOver}
            onAnswer={recordAnswer}
            onRoundEnd={endRound}
          />
        )}
        {settings.gameId === 'game-sprint' && !isShort && (
          <SprintTrack
            progress={Math.min(correctCount / Math.min(rounds.length, SPRINT_TRACK_STEPS), 1)}
          />
        )}
      </View>
      {isPaused && (
        <StatusPanel
          testID="game-paused"
          illustration={<Guide guideId="atlas" size={184} />}
          title={t('pausedTitle')}
          message={t('pausedBody')}
        >
          <Button
            testID="resume-game"
            icon="play"
            label={tCommon('continue')}
            onPress={() => setIsPaused(false)}
          />
          <Button testID="quit-game" variant="text" label={t('quit')} onPress={onQuit} />
        </StatusPanel>
      )}
    </View>
  )
}
