import { cornerRadius } from '@fanous/design-tokens'
import { GAME_IDS, type GameId } from '@fanous/domain'
import { useIsFocused, useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { Screen } from '@/components/foundation/Screen'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { BestScoreTag } from './components/BestScoreTag'
import { GAME_APPEARANCES, GamePoster } from './components/GamePoster'
import { gameMessages } from './messages'
import { useGameRecords } from './useGameRecords'

function StoredBestScore({ gameId }: { gameId: GameId }): ReactElement {
  return <BestScoreTag records={useGameRecords(gameId)} />
}

export function GameListScreen(): ReactElement {
  const t = useMessages(gameMessages)
  const router = useRouter()
  const isFocused = useIsFocused()
  const { height } = useWindowLayout()
  return (
    <Screen testID="game-list" title={t('title')} subtitle={t('subtitle')}>
      {GAME_IDS.map((gameId) => {
        const { fill, edge, onFill } = GAME_APPEARANCES[gameId].scale
        return (
          <RaisedSurface
            key={gameId}
            testID={gameId}
            accessibilityLabel={t(gameId)}
            surface={{ fill, edge, border: fill }}
            radius={cornerRadius.large}
            className="p-1"
            onPress={() => router.push(`/games/${gameId}`)}
          >
            <GamePoster
              gameId={gameId}
              height={Math.round(Math.min(Math.max((height - 330) / 3, 104), 280))}
              isAnimated={false}
            />
            <View className="min-h-12 flex-row flex-wrap content-center items-center gap-x-2.5 px-3 py-1">
              <Icon name="play" color={onFill} />
              <LocalizedText
                variant="heading"
                color={onFill}
                className="grow"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(gameId)}
              </LocalizedText>
              {/* Mounted on focus, so that it reads a best that was set since. */}
              {isFocused && <StoredBestScore gameId={gameId} />}
            </View>
          </RaisedSurface>
        )
      })}
    </Screen>
  )
}
