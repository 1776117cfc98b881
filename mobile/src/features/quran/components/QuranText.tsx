import { fontFamilies } from '@fanous/design-tokens'
import type { ReactElement } from 'react'

import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText, type LocalizedTextProps } from '@/components/primitives/LocalizedText'

/** Scheherazade stacks marks above and below the line. */
const LINE_SPACING = 2.15

export function QuranText({
  fontSize,
  ...textProps
}: Omit<LocalizedTextProps, 'style'> & { fontSize: number }): ReactElement {
  return (
    <DirectionView direction="rtl">
      <LocalizedText
        align="center"
        {...textProps}
        style={{
          fontFamily: fontFamilies.quran,
          fontSize,
          lineHeight: fontSize * LINE_SPACING,
          paddingVertical: 0,
        }}
      />
    </DirectionView>
  )
}
