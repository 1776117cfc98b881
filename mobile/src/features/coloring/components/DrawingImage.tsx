import { colors } from '@fanous/design-tokens'
import { Image } from 'expo-image'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@/components/primitives/Icon'

/** `uri` is undefined while loading, and null for a drawing that cannot be shown. */
export function DrawingImage({ uri }: { uri: string | null | undefined }): ReactElement {
  return (
    <View
      className="w-full items-center justify-center overflow-hidden rounded-[17px] bg-surface"
      style={{ aspectRatio: 1 }}
    >
      {uri ? (
        // The file keeps its address when the drawing changes, so it must not be cached.
        <Image
          testID="drawing-image"
          accessibilityLabel=""
          accessible={false}
          source={{ uri }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={uri === null ? 'triangle-exclamation' : 'palette'}
          size={32}
          color={colors.borderStrong}
        />
      )}
    </View>
  )
}
