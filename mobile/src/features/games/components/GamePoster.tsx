import { colors } from '@fanous/design-tokens'
import type { GameId } from '@fanous/domain'
import puzzlePiece from '@iconify-icons/fluent-emoji-flat/puzzle-piece'
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch'
import basket from '@iconify-icons/fluent-emoji-flat/basket'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Guide } from '@/components/composites/guide/Guide'
import { SceneImage } from '@/components/composites/SceneImage'
import { Emoji } from '@/components/primitives/Emoji'
import { useWindowLayout } from '@/hooks/useWindowLayout'

export const GAME_APPEARANCES = {
  'game-sprint': {
    scale: colors.subject.mathematics,
    emoji: stopwatch,
    scene: 'desert',
    pose: 'celebrate',
  },
  'game-pairs': {
    scale: colors.subject.arabic,
    emoji: puzzlePiece,
    scene: 'mountains',
    pose: 'think',
  },
  'game-catch': { scale: colors.brand, emoji: basket, scene: 'medina', pose: 'encourage' },
} as const

/** Atlas in the game's scene, beside its emblem. */
export function GamePoster({
  gameId,
  height,
  isAnimated,
}: {
  gameId: GameId
  height: number
  isAnimated: boolean
}): ReactElement {
  const { scale, emoji, scene, pose } = GAME_APPEARANCES[gameId]
  const figureSize = Math.min(height, useWindowLayout().contentWidth * 0.55)
  return (
    <View
      className="flex-row items-center justify-between overflow-hidden rounded-[20px] px-5"
      style={{ height }}
    >
      <SceneImage scene={scene} />
      <View className="rounded-full border-4 bg-surface p-2.5" style={{ borderColor: scale.fill }}>
        <Emoji icon={emoji} size={figureSize * 0.38} />
      </View>
      <View className="self-end">
        <Guide
          guideId="atlas"
          pose={pose}
          size={figureSize}
          isFacingStart
          isAnimated={isAnimated}
        />
      </View>
    </View>
  )
}
