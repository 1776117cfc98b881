import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LocalizedText } from '@/components/primitives/LocalizedText'

const SCALES = [...new Set(Object.values(colors.subject))]

/** A name's first letter, on a color that `id` always gives. */
export function NameAvatar({
  id,
  name,
  size = 40,
}: {
  id: string
  name: string
  size?: number
}): ReactElement {
  const hash = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0)
  const scale = SCALES[hash % SCALES.length] ?? colors.brand
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: scale.tint }}
    >
      <LocalizedText
        weight={800}
        align="center"
        color={scale.text}
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.76 }}
      >
        {[...name][0]?.toUpperCase()}
      </LocalizedText>
    </View>
  )
}
