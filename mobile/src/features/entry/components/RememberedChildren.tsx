import { cornerRadius } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { NameAvatar } from '@/components/composites/NameAvatar'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildDataStore, useRuntime, useSessionStore } from '@/hooks/useRuntime'

/** The children who return to this phone with a tap. */
export function RememberedChildren(): ReactElement | null {
  const { childSessions } = useRuntime()
  const childIds = useSessionStore((sessions) => sessions.rememberedChildIds)
  const children = useChildDataStore((state) => state.children)
  const profiles = childIds.flatMap((childId) => children[childId]?.profile ?? [])
  if (profiles.length === 0) return null

  return (
    <View className="flex-row flex-wrap justify-center gap-2">
      {profiles.map(({ id, displayName }) => (
        <RaisedSurface
          key={id}
          testID={`remembered-${id}`}
          accessibilityLabel={displayName}
          radius={cornerRadius.full}
          className="w-[48%] max-w-52 flex-row items-center gap-2 p-1.5"
          onPress={() => void childSessions.switchTo(id)}
        >
          <NameAvatar id={id} name={displayName} size={40} />
          <LocalizedText
            weight={700}
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="flex-1"
          >
            {displayName}
          </LocalizedText>
        </RaisedSurface>
      ))}
    </View>
  )
}
