import { splitIntoChunks } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { getSingleLineHeight, useTextScale } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'

import type { AnswerInputProps } from './answerDraft'
import { useContentSource } from './ItemContent'
import { estimateTextWidth, selectColumnCount, selectTextVariant } from './textLayout'
import { getOptionState, OptionTile } from './OptionTile'

const GAP = 10
const TILE_INSET = 28
/** The vertical padding and borders of an `OptionTile`, in a row and in a grid. */
const TILE_VERTICAL_INSETS = { row: 19, grid: 15 }
/** A picture wider than this, such as a number line, takes a whole row. */
const WIDE_PICTURE_WIDTH = 200
const GRID_TILE_HEIGHTS = {
  picture: { roomy: 164, compact: 108 },
  text: { roomy: 112, compact: 68 },
}

export function ChoiceInput({
  item,
  optionOrder,
  draft,
  onChange,
  isChecked,
}: AnswerInputProps): ReactElement {
  const { pictures } = useContentSource()
  const direction = useDirection()
  const { contentWidth, isShort, isTall } = useWindowLayout()
  const textScale = useTextScale()

  const pictureWidth = Math.max(
    ...item.options.map(({ pictureId }) => pictures[pictureId ?? '']?.width ?? 0),
  )
  const textWidth = item.hideOptionText
    ? 0
    : Math.max(...item.options.map((option) => estimateTextWidth(option, pictures, textScale)))
  const hasPictures = pictureWidth > 0
  // A caption is set smaller than a text option, and may take two lines.
  const columnCount =
    pictureWidth > WIDE_PICTURE_WIDTH
      ? 1
      : selectColumnCount(
          optionOrder.length,
          hasPictures ? textWidth * 0.6 : textWidth * 1.15,
          contentWidth,
        )
  const isRow =
    columnCount === 1 && (hasPictures ? !item.hideOptionText : textWidth > contentWidth / 2)
  const tileWidth = (contentWidth - GAP * (columnCount - 1)) / columnCount
  const isRoomy = isTall || (!isShort && !item.pictureId && !item.passage)
  const rowHeight = isShort ? 50 : isTall ? 72 : 56
  const gridHeight =
    GRID_TILE_HEIGHTS[hasPictures ? 'picture' : 'text'][isRoomy ? 'roomy' : 'compact']
  const tileHeight = columnCount === 1 ? rowHeight : gridHeight
  // Stacked options are never set larger than the prompt.
  const sizingWidth = columnCount === 1 ? Math.max(textWidth, contentWidth * 0.8) : textWidth
  const textVariant = hasPictures ? 'body' : selectTextVariant(sizingWidth, tileWidth - TILE_INSET)
  // An option with vowel marks has a taller line. The others match it, unless height is scarce.
  const maxLineHeight = Math.max(
    ...item.options.map(({ text }) => getSingleLineHeight(text, textVariant, textScale)),
  )
  const minHeight =
    hasPictures || isShort
      ? tileHeight
      : Math.max(tileHeight, maxLineHeight + TILE_VERTICAL_INSETS[isRow ? 'row' : 'grid'])
  const rows = splitIntoChunks(optionOrder, columnCount)

  return (
    <DirectionView
      role="radiogroup"
      direction={item.leftToRightOptions ? 'ltr' : direction}
      style={{ gap: GAP }}
    >
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row" style={{ gap: GAP }}>
          {row.map((optionIndex) => {
            const value = String(optionIndex)
            return (
              <OptionTile
                key={value}
                role="radio"
                aria-checked={draft.includes(value)}
                item={item}
                optionIndex={optionIndex}
                state={getOptionState(item, value, draft.includes(value), isChecked)}
                textVariant={textVariant}
                maxWidth={tileWidth - TILE_INSET}
                pictureHeight={
                  columnCount === 1
                    ? isRow
                      ? 48
                      : 80
                    : tileHeight * (item.hideOptionText ? 0.72 : 0.55)
                }
                isRow={isRow}
                disabled={isChecked}
                style={{ flex: 1, minHeight }}
                onPress={() => onChange([value])}
              />
            )
          })}
        </View>
      ))}
    </DirectionView>
  )
}
