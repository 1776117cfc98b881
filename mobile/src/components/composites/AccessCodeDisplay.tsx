import { colors } from '@fanous/design-tokens'
import { ACCESS_CODE_LENGTH } from '@fanous/domain'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { childProfileMessages } from './childProfileMessages'

/** One cell per character, left to right, with digits tinted as they are on the code pad. */
export function AccessCodeDisplay({ code }: { code: string }): ReactElement {
  const t = useMessages(childProfileMessages)
  const characters = [...code]
  return (
    <DirectionView
      testID="access-code"
      direction="ltr"
      accessible
      role="img"
      accessibilityLabel={t('accessCode', { characters: characters.join(' ') })}
      className="w-full max-w-sm flex-row gap-1 self-center"
    >
      {characters.map((character, index) => {
        const scale = /\d/.test(character) ? colors.accent : colors.brand
        return (
          <View
            key={index}
            className={clsx(
              'min-h-14 flex-1 justify-center rounded-small pt-1',
              index === ACCESS_CODE_LENGTH / 2 && 'ms-2.5',
            )}
            style={{ backgroundColor: scale.tint }}
          >
            <LocalizedText
              variant="title"
              align="center"
              color={scale.text}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {character}
            </LocalizedText>
          </View>
        )
      })}
    </DirectionView>
  )
}
