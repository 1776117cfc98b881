import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'

import { type SceneName, SceneImage } from './SceneImage'
import { LogoMark } from './SkillNode'
import { StarPattern } from './StarPattern'

export interface LogoBannerProps {
  title: string
  message: string
  /** Shown above the text, except in a short window. */
  scene?: SceneName
}

/** The heading of an adult's screen. */
export function LogoBanner({ title, message, scene }: LogoBannerProps): ReactElement {
  const { isShort } = useWindowLayout()
  return (
    <View className="overflow-hidden rounded-large bg-surfaceInverse">
      {scene && !isShort && (
        <View style={{ aspectRatio: 2 }}>
          <SceneImage scene={scene} />
        </View>
      )}
      <View className="flex-row items-center gap-2 py-3 pe-3 ps-4">
        <StarPattern opacity={0.08} />
        <View className="flex-1">
          <LocalizedText variant="heading" color={colors.accent.fill}>
            {title}
          </LocalizedText>
          <LocalizedText variant="label" weight={600} color={colors.text.inverse}>
            {message}
          </LocalizedText>
        </View>
        <View className="h-16 w-16 items-center justify-center">
          <View className="absolute h-16 w-16 rounded-full bg-accent-fill opacity-15" />
          <LogoMark height={64} />
        </View>
      </View>
    </View>
  )
}
