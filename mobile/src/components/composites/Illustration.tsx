import { Image } from 'expo-image'
import { type ReactElement, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

/**
 * Fills its parent with a large ASCII SVG document, decoded natively as one bitmap. `SvgImage`
 * would create a view for each of its hundreds of shapes.
 */
export function Illustration({ svg }: { svg: string }): ReactElement {
  const source = useMemo(() => ({ uri: `data:image/svg+xml;base64,${btoa(svg)}` }), [svg])
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Image
        accessibilityLabel=""
        accessible={false}
        source={source}
        cachePolicy="none"
        contentFit="cover"
        contentPosition="bottom"
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}
