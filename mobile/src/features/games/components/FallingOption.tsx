import { colors } from '@fanous/design-tokens'
import type { Item, ItemOption } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import {
  OPTION_APPEARANCES,
  type OptionState,
  StateMark,
} from '@/components/composites/item/OptionTile'
import { PictureView } from '@/components/composites/item/PictureView'
import { RichTextView } from '@/components/composites/item/RichTextView'
import { selectFittingVariant } from '@/components/composites/item/textLayout'
import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { useTextScale } from '@/components/primitives/LocalizedText'
import { SvgImage } from '@/components/primitives/SvgImage'

export const OPTION_HEIGHT = 140
const FRAME_COLORS = [colors.warning.fill, colors.subject.arabic.fill, colors.accent.edge]

function drawDome(color: string): string {
  const holes = [36, 50, 64].map(
    (x) => `<circle cx="${x}" cy="27" r="2.6" fill="${colors.accent.tint}"/>`,
  )
  return `<svg viewBox="0 0 100 36"><circle cx="50" cy="6" r="4.5" fill="none" stroke="${color}" stroke-width="2.5"/><path d="M50 9C56 20 84 16 86 36H14C16 16 44 20 50 9Z" fill="${color}"/>${holes.join('')}</svg>`
}

export interface FallingOptionProps {
  item: Item
  option: ItemOption
  lane: number
  state: OptionState
  width: number
}

/** One answer, shown on the glass of a lantern. */
export function FallingOption({
  item,
  option,
  lane,
  state,
  width,
}: FallingOptionProps): ReactElement {
  const direction = useDirection()
  const frameColor = FRAME_COLORS[lane] ?? colors.accent.edge
  const { surface, color } = OPTION_APPEARANCES[state]
  const hasText = !(item.hideOptionText && option.pictureId)
  const fontScale = useTextScale()
  const texts = item.options.map(({ text }) => text)
  const textVariant = selectFittingVariant(
    texts,
    width - 16,
    fontScale,
    option.pictureId ? 'label' : 'title',
  )
  return (
    <View className="items-center" style={{ width }}>
      <SvgImage svg={drawDome(frameColor)} width={84} height={30} />
      <View
        className="-mt-px min-h-24 w-full items-center justify-center rounded-medium border-4 px-0.5"
        style={{
          borderColor: frameColor,
          backgroundColor: state === 'idle' ? colors.accent.tint : surface.fill,
        }}
      >
        <PictureView
          pictureId={option.pictureId}
          maxWidth={width - 16}
          maxHeight={hasText ? 56 : 84}
          maxScale={2}
        />
        {hasText && (
          <DirectionView
            direction={item.leftToRightOptions ? 'ltr' : direction}
            className="max-w-full"
          >
            <RichTextView
              content={option}
              variant={textVariant}
              weight={800}
              color={color}
              align="center"
              maxWidth={width - 16}
            />
          </DirectionView>
        )}
        <StateMark state={state} />
      </View>
      <View className="h-2 w-12 rounded-b-small" style={{ backgroundColor: frameColor }} />
    </View>
  )
}
