import {
  dealGameRounds,
  type ExerciseFile,
  GAME_IDS,
  type GameId,
  type GameRound,
  isPersonalBest,
  type LessonResponse,
} from '@fanous/domain'
import joystick from '@iconify-icons/fluent-emoji-flat/joystick'
import trophy from '@iconify-icons/fluent-emoji-flat/trophy'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ActivitySummaryView } from '@/components/composites/ActivitySummaryView'
import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { Button } from '@/components/foundation/Button'
import { useGoBack } from '@/components/foundation/Screen'
import { StatTile } from '@/components/foundation/StatTile'
import { useChildProgress } from '@/hooks/useActiveChild'
import { type AttemptOutcome, useRecordAttempt } from '@/hooks/useRecordAttempt'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { GameSession } from './components/GameSession'
import { GameSetup } from './components/GameSetup'
import { gameMessages } from './messages'
import { useGameFiles } from './useGameFiles'
import { type GameRecords, useGameRecords } from './useGameRecords'

interface DealtGame {
  files: ExerciseFile[]
  rounds: GameRound[]
  startedAt: string
}

interface GameResult {
  outcome: AttemptOutcome
  responses: LessonResponse[]
  score: number
  isNewBest: boolean
}

function GameSummary({
  records,
  result,
  onPlayAgain,
}: {
  records: GameRecords
  result: GameResult
  onPlayAgain: () => void
}): ReactElement {
  const t = useMessages(gameMessages)
  const goBack = useGoBack()
  const { outcome, responses, score, isNewBest } = result
  const footer = (
    <>
      <Button
        testID="play-again"
        icon="rotate-right"
        label={t('playAgain')}
        onPress={onPlayAgain}
      />
      <Button testID="close-summary" variant="text" label={t('otherGames')} onPress={goBack} />
    </>
  )
  return (
    <ActivitySummaryView
      testID="game-summary"
      title={t(isNewBest ? 'newBest' : 'wellPlayed')}
      message={t(records.settings.gameId)}
      guideId="atlas"
      pose={isNewBest ? 'celebrate' : 'encourage'}
      outcome={outcome}
      score={{
        correctCount: responses.filter(({ isCorrect }) => isCorrect).length,
        totalCount: responses.length,
      }}
      footer={footer}
    >
      <View className="flex-row gap-2">
        <StatTile
          testID="final-score"
          emoji={joystick}
          value={records.formatScore(score)}
          label={t('scoreLabel')}
        />
        <StatTile
          testID="personal-best"
          emoji={trophy}
          tone="accent"
          value={records.formatScore(records.bestScore ?? score)}
          label={t('bestLabel')}
        />
      </View>
    </ActivitySummaryView>
  )
}

function Game({ gameId }: { gameId: GameId }): ReactElement {
  const t = useMessages(gameMessages)
  const { clock } = useRuntime()
  const recordAttempt = useRecordAttempt()
  const progress = useChildProgress()
  const records = useGameRecords(gameId)
  const query = useGameFiles()
  const [game, setGame] = useState<DealtGame>()
  const [result, setResult] = useState<GameResult>()

  if (!records || !query.data) {
    return <LoadingScreen title={t(gameId)} query={query} placeholderHeights={[150, 48, 64, 104]} />
  }

  const startGame = (files: ExerciseFile[]): void => {
    const rounds = dealGameRounds(records.settings, files, progress, Math.random)
    setResult(undefined)
    setGame({ files, rounds, startedAt: clock.getTimestamp() })
  }
  if (!game?.rounds.length)
    return <GameSetup records={records} files={query.data} onStart={startGame} />
  if (result)
    return (
      <GameSummary records={records} result={result} onPlayAgain={() => startGame(game.files)} />
    )

  const finishGame = async (responses: LessonResponse[], score: number): Promise<void> => {
    // A sprint that ran out untouched is not a finished activity.
    if (responses.length === 0) return setGame(undefined)
    const isNewBest = isPersonalBest(records.settings, score, records.bestScore)
    if (isNewBest) records.setBestScore(score)
    const outcome = await recordAttempt({
      activity: { id: gameId, type: 'game' },
      startedAt: game.startedAt,
      responses,
    })
    setResult({ outcome, responses, score, isNewBest })
  }
  return (
    <GameSession
      settings={records.settings}
      rounds={game.rounds}
      onFinish={(responses, score) => void finishGame(responses, score)}
      onQuit={() => setGame(undefined)}
    />
  )
}

export function GameScreen(): ReactElement {
  const params = useLocalSearchParams<{ gameId: string }>()
  const gameId = GAME_IDS.find((id) => id === params.gameId)
  return gameId ? <Game gameId={gameId} /> : <Redirect href="/games" />
}
