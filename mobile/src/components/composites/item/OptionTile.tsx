import { colors, cornerRadius, type TextVariant } from '@fanous/design-tokens'
import type { Item } from '@fanous/domain'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  NEUTRAL_SURFACE,
  RaisedSurface,
  type RaisedSurfaceProps,
  SELECTED_SURFACE,
} from '@/components/foundation/RaisedSurface'
import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { Icon } from '@/components/primitives/Icon'
import { useIsBeingSpoken } from '@/hooks/useNarration'
import { useMessages } from '@/i18n/useMessages'

import { compositeMessages } from '../messages'
import { getOptionPartKey } from './itemSpeech'
import { PictureView } from './PictureView'
import { RichTextView } from './RichTextView'

export type OptionState = 'idle' | 'selected' | 'correct' | 'incorrect'

/** A state never rests on color alone: each has its mark. */
export const OPTION_APPEARANCES = {
  idle: { surface: NEUTRAL_SURFACE, color: colors.text.default, mark: null },
  selected: { surface: SELECTED_SURFACE, color: colors.brand.text, mark: 'circle' },
  correct: {
    surface: { fill: colors.success.tint, edge: colors.success.fill },
    color: colors.success.text,
    mark: 'check',
  },
  incorrect: {
    surface: { fill: colors.warning.tint, edge: colors.warning.fill },
    color: colors.warning.text,
    mark: 'xmark',
  },
}

const SPOKEN_SURFACE = { fill: colors.accent.tint, edge: colors.accent.fill }

export function getOptionState(
  item: Item,
  value: string,
  isSelected: boolean,
  isChecked: boolean,
): OptionState {
  if (isChecked && item.answer.includes(value)) return 'correct'
  if (!isSelected) return 'idle'
  return isChecked ? 'incorrect' : 'selected'
}

export function StateMark({ state }: { state: OptionState }): ReactElement | null {
  const { mark, color } = OPTION_APPEARANCES[state]
  if (!mark) return null
  return (
    <View
      className="absolute -end-1.5 -top-2 h-6 w-6 items-center justify-center rounded-full"
      style={{ backgroundColor: color }}
    >
      <Icon name={mark} size={state === 'selected' ? 9 : 13} color={colors.text.inverse} />
    </View>
  )
}

export interface OptionTileProps extends Omit<RaisedSurfaceProps, 'accessibilityLabel'> {
  item: Item
  optionIndex: number
  state: OptionState
  textVariant: TextVariant
  /** The width available inside the tile. */
  maxWidth: number
  pictureHeight?: number
  /** Puts the picture before the text instead of above it. */
  isRow?: boolean
  hasMark?: boolean
  labelSuffix?: string
}

export function OptionTile({
  item,
  optionIndex,
  state,
  textVariant,
  maxWidth,
  pictureHeight = 48,
  isRow = false,
  hasMark = true,
  labelSuffix,
  className,
  ...surfaceProps
}: OptionTileProps): ReactElement | null {
  const t = useMessages(compositeMessages)
  const direction = useDirection()
  const isSpoken = useIsBeingSpoken(getOptionPartKey(item, optionIndex))
  const option = item.options[optionIndex]
  if (!option) return null

  const { surface, color } = OPTION_APPEARANCES[state]
  const stateLabel =
    (state === 'correct' && t('correctOption')) || (state === 'incorrect' && t('incorrectOption'))
  const isTextShown = !(item.hideOptionText && option.pictureId) && option.text !== ''
  return (
    <RaisedSurface
      testID={`option-${optionIndex}`}
      {...surfaceProps}
      accessibilityLabel={[option.spokenText ?? option.text, labelSuffix, stateLabel]
        .filter(Boolean)
        .join(', ')}
      surface={isSpoken && state === 'idle' ? SPOKEN_SURFACE : surface}
      radius={option.pictureId && !isRow ? cornerRadius.large : cornerRadius.medium}
      className={clsx(
        'min-w-12 items-center px-2.5',
        isRow ? 'flex-row gap-3 py-1.5' : 'justify-center py-1',
        className,
      )}
    >
      <PictureView
        pictureId={option.pictureId}
        maxWidth={isRow && isTextShown ? pictureHeight * 1.5 : maxWidth}
        maxHeight={pictureHeight}
        maxScale={2}
      />
      {isTextShown && (
        <DirectionView
          direction={item.leftToRightOptions ? 'ltr' : direction}
          className={clsx('max-w-full', isRow && 'flex-1 px-1')}
        >
          <RichTextView
            content={option}
            variant={textVariant}
            weight={700}
            color={color}
            align={isRow ? 'start' : 'center'}
            maxWidth={maxWidth}
          />
        </DirectionView>
      )}
      {hasMark && <StateMark state={state} />}
    </RaisedSurface>
  )
}
