import { colors } from '@fanous/design-tokens'
import { ACCESS_CODE_LENGTH } from '@fanous/domain'
import { clsx } from 'clsx'
import { Fragment, type ReactElement } from 'react'
import { View } from 'react-native'

import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { entryMessages } from '../messages'

export function CodeCells({ code, isInvalid }: { code: string; isInvalid: boolean }): ReactElement {
  const t = useMessages(entryMessages)
  const filledClasses = isInvalid
    ? 'border-warning-fill bg-warning-tint'
    : 'border-brand-tint bg-brand-tint'
  return (
    <DirectionView
      testID="code-cells"
      direction="ltr"
      accessible
      role="img"
      accessibilityLabel={`${t('codeField')} ${[...code].join(' ')}`}
      className="flex-row items-center gap-1.5"
    >
      {Array.from({ length: ACCESS_CODE_LENGTH }, (_, index) => (
        <Fragment key={index}>
          {index === ACCESS_CODE_LENGTH / 2 && (
            <View className="h-1 w-2.5 rounded-full bg-borderStrong" />
          )}
          <View
            className={clsx(
              'h-14 flex-1 items-center justify-center rounded-small border-2',
              index < code.length
                ? filledClasses
                : index === code.length
                  ? 'border-brand-fill bg-surface'
                  : 'border-borderStrong bg-surface',
            )}
          >
            <LocalizedText
              variant="title"
              maxFontSizeMultiplier={1.1}
              color={isInvalid ? colors.warning.text : colors.brand.text}
            >
              {index === code.length ? '_' : code[index]}
            </LocalizedText>
          </View>
        </Fragment>
      ))}
    </DirectionView>
  )
}
