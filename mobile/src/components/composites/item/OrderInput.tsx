import { colors } from '@fanous/design-tokens'
import { isAnswerCorrect } from '@fanous/domain'
import { clsx } from 'clsx'
import { type ReactElement, useRef } from 'react'
import { View } from 'react-native'

import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { LocalizedText, useTextScale } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { compositeMessages } from '../messages'
import { type AnswerInputProps, moveOption } from './answerDraft'
import { DraggableTile, measureCenter, type Point } from './DraggableTile'
import { useContentSource } from './ItemContent'
import { estimateTextWidth } from './textLayout'
import { type OptionState, OptionTile } from './OptionTile'

/** Options whose text is wider than this are stacked, one to a row. */
const MAX_INLINE_WIDTH = 170
/** A tile released this far below the last slot goes back among the unplaced ones. */
const DROP_MARGIN = 48

function findNearestIndex(centers: Point[], point: Point): number {
  const distances = centers.map(({ x, y }) => Math.hypot(x - point.x, 2 * (y - point.y)))
  return distances.indexOf(Math.min(...distances))
}

/** Numbered slots above the unplaced options. A tile moves by dragging, or by a tap to the next slot. */
export function OrderInput({
  item,
  optionOrder,
  draft,
  onChange,
  isChecked,
}: AnswerInputProps): ReactElement {
  const t = useMessages(compositeMessages)
  const { pictures } = useContentSource()
  const { contentWidth } = useWindowLayout()
  const textScale = useTextScale()
  const contentDirection = useDirection()
  const slotViews = useRef<(View | null)[]>([])

  const isStacked =
    !item.hideOptionText &&
    item.options.some((option) => estimateTextWidth(option, pictures, textScale) > MAX_INLINE_WIDTH)
  const hasPictures = item.options.some(({ pictureId }) => pictureId)
  const tileHeight = hasPictures && !isStacked ? 76 : 52
  const layoutClasses = isStacked ? 'gap-2' : 'flex-row flex-wrap justify-center gap-2'
  const slotCount = isStacked ? Math.min(draft.length + 1, optionOrder.length) : optionOrder.length
  const tileProps = {
    item,
    isRow: isStacked,
    hasMark: isChecked,
    disabled: isChecked,
    textVariant: isStacked || hasPictures ? 'body' : 'heading',
    maxWidth: isStacked ? contentWidth - 90 : MAX_INLINE_WIDTH,
    pictureHeight: isStacked ? 36 : 48,
    style: { minHeight: tileHeight },
  } as const

  async function dropOption(value: string, center: Point): Promise<void> {
    const centers = await Promise.all(
      slotViews.current.slice(0, slotCount).flatMap((view) => (view ? measureCenter(view) : [])),
    )
    const isBelowSlots = centers.every(({ y }) => center.y > y + DROP_MARGIN)
    onChange(moveOption(draft, value, isBelowSlots ? null : findNearestIndex(centers, center)))
  }

  function renderTile(value: string, position: number | null): ReactElement {
    const checkedState: OptionState =
      position !== null && item.answer[position] === value ? 'correct' : 'incorrect'
    return (
      <DraggableTile
        key={value}
        {...tileProps}
        optionIndex={Number(value)}
        state={isChecked ? checkedState : position === null ? 'idle' : 'selected'}
        labelSuffix={position === null ? undefined : t('position', { position: position + 1 })}
        onPress={() => onChange(moveOption(draft, value, position === null ? draft.length : null))}
        onDrop={(center) => void dropOption(value, center)}
      />
    )
  }

  function renderSlot(position: number): ReactElement {
    const value = draft[position]
    return (
      <View
        key={position}
        testID={`slot-${position}`}
        collapsable={false}
        ref={(view) => void (slotViews.current[position] = view)}
        className="max-w-full"
      >
        {value === undefined ? (
          <View
            aria-hidden
            className={clsx(
              'min-w-14 items-center justify-center rounded-medium border-2 border-dashed',
              position === draft.length ? 'border-brand-fill bg-brand-tint' : 'border-borderStrong',
            )}
            style={{ height: tileHeight }}
          >
            <LocalizedText weight={800} color={colors.text.muted}>
              {position + 1}
            </LocalizedText>
          </View>
        ) : (
          renderTile(value, position)
        )}
      </View>
    )
  }

  const isIncorrect = isChecked && !isAnswerCorrect(item, draft)
  return (
    <DirectionView
      direction={item.leftToRightOptions ? 'ltr' : contentDirection}
      className="gap-2.5"
    >
      <View className={clsx('rounded-large bg-surfaceMuted p-2.5', layoutClasses)}>
        {Array.from({ length: slotCount }, (_, position) => renderSlot(position))}
      </View>
      {(isIncorrect || draft.length < optionOrder.length) && (
        <LocalizedText
          variant="label"
          align="center"
          color={isIncorrect ? colors.success.text : colors.text.muted}
        >
          {t(isIncorrect ? 'correctOrder' : 'orderInstruction')}
        </LocalizedText>
      )}
      <View className={layoutClasses}>
        {isIncorrect
          ? item.answer.map((value) => (
              <OptionTile
                key={value}
                {...tileProps}
                testID={`solution-${value}`}
                optionIndex={Number(value)}
                state="correct"
                hasMark={false}
              />
            ))
          : optionOrder
              .map(String)
              .filter((value) => !draft.includes(value))
              .map((value) => renderTile(value, null))}
      </View>
    </DirectionView>
  )
}
