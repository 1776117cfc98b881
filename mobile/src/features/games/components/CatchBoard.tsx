import { motion } from '@fanous/design-tokens'
import { getAgeBand, getFallDurationMs } from '@fanous/domain'
import basket from '@iconify-icons/fluent-emoji-flat/basket'
import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

import { Guide } from '@/components/composites/guide/Guide'
import { ItemContent } from '@/components/composites/item/ItemContent'
import { listItemParts } from '@/components/composites/item/itemSpeech'
import { getOptionState } from '@/components/composites/item/OptionTile'
import { PictureView } from '@/components/composites/item/PictureView'
import { RichTextView } from '@/components/composites/item/RichTextView'
import { ListenButton } from '@/components/composites/ListenButton'
import { SceneImage } from '@/components/composites/SceneImage'
import { Card } from '@/components/foundation/Card'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { ContentColumn } from '@/components/foundation/Screen'
import { DirectionView } from '@/components/primitives/DirectionView'
import { Emoji } from '@/components/primitives/Emoji'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { useStopwatch } from '@/hooks/useStopwatch'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { getDirection } from '@/lib/textDirection'

import { type GameBoardProps, toChoiceItem, useSingleAnswer, useTimeout } from '../gameBoard'
import { FallingOption, OPTION_HEIGHT } from './FallingOption'

/** Once Atlas is let go, the lanterns drop within this time, during which he can still move. */
const DROP_MS = 600
/** The lanterns glide to each new reading of the stopwatch over this time. */
const GLIDE_MS = 220
const MAX_OPTION_WIDTH = 150

/**
 * The answers fall in lanes, and Atlas catches the one above him. In the relaxed mode they wait
 * until he has been moved. Dragging moves him, and so does a tap on a lane.
 */
export function CatchBoard(props: GameBoardProps): ReactElement {
  const { questions, settings, correctCount, isPaused } = props
  const [question] = questions
  const item = toChoiceItem(question)
  const lanes = item.options.map((_, index) => index)
  const { contentWidth, isShort, isTall } = useWindowLayout()
  const isMotionReduced = useReducedMotion()
  const [chosenIndex, choose] = useSingleAnswer(question, props)
  const isChecked = chosenIndex !== null
  const spokenParts = listItemParts(item, lanes, question.language)
  useAutomaticNarration(
    isChecked ? null : item.id,
    getAgeBand(settings.grade) === 'early' ? spokenParts : [],
  )

  const [fallDurationMs] = useState(() => getFallDurationMs(correctCount))
  const [lane, setLane] = useState(Math.floor(lanes.length / 2))
  const [isReleased, setIsReleased] = useState(false)
  const isLive = !isPaused && !isChecked
  const fallenRatio =
    useStopwatch(isLive && settings.mode === 'challenge', fallDurationMs) / fallDurationMs
  const isDropping = isReleased || fallenRatio === 1
  useTimeout(isLive && isDropping ? DROP_MS : null, () => choose(lane))

  const [fieldHeight, setFieldHeight] = useState(0)
  const fullGuideSize = isTall ? 220 : 156
  const guideSize = isShort ? 120 : fullGuideSize
  const laneWidth = contentWidth / lanes.length
  const fallDistance = Math.max(0, fieldHeight - OPTION_HEIGHT - guideSize * 0.8)
  const targetY = isMotionReduced ? 0 : fallDistance * (isDropping ? 1 : fallenRatio * 0.85)
  const optionY = useSharedValue(0)
  const guideX = useSharedValue(lane * laneWidth)
  useEffect(
    () =>
      optionY.set(
        withTiming(targetY, { duration: isDropping ? DROP_MS : GLIDE_MS, easing: Easing.linear }),
      ),
    [optionY, targetY, isDropping],
  )
  useEffect(
    () => guideX.set(withTiming(lane * laneWidth, { duration: motion.blink })),
    [guideX, lane, laneWidth],
  )
  const optionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: optionY.get() }] }))
  const guideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: guideX.get() }] }))

  const drag = Gesture.Pan()
    .enabled(isLive)
    .runOnJS(true)
    .onUpdate(({ x }) =>
      setLane(Math.min(Math.max(Math.floor(x / laneWidth), 0), lanes.length - 1)),
    )
    .onEnd(() => setIsReleased(true))

  function selectLane(index: number): void {
    setLane(index)
    setIsReleased(true)
  }

  const isCaught = question.options[chosenIndex ?? -1]?.isCorrect
  return (
    <ItemContent testID={`item-${item.id}`} source={question} className="flex-1">
      <ContentColumn className="flex-1 gap-2 pb-3 pt-1">
        <Card radius="large" isFlush className="items-center gap-1 p-2.5">
          <View className="min-h-14 w-full flex-row items-center gap-3">
            <ListenButton parts={spokenParts} />
            <RichTextView
              testID="prompt"
              content={item.prompt}
              variant={item.prompt.text.length > 36 ? 'bodyLarge' : 'heading'}
              weight={700}
              maxWidth={contentWidth - 96}
              className="flex-1"
            />
          </View>
          <PictureView
            pictureId={item.pictureId}
            maxWidth={contentWidth - 24}
            maxHeight={isShort ? 96 : 140}
          />
        </Card>
        {/* With reduced motion the lanterns stay still, so a bar shows the time that is left. */}
        {isMotionReduced && settings.mode === 'challenge' && (
          <ProgressBar value={1 - fallenRatio} />
        )}
        <GestureDetector gesture={drag}>
          <View
            collapsable={false}
            className="flex-1 overflow-hidden rounded-large bg-surfaceInverse"
            onLayout={({ nativeEvent }) => setFieldHeight(nativeEvent.layout.height)}
          >
            <SceneImage scene="medina" />
            <View className="absolute h-full w-full bg-surfaceInverse opacity-30" />
            <DirectionView direction="ltr" style={StyleSheet.absoluteFill}>
              <Animated.View
                style={[
                  { position: 'absolute', bottom: 0, width: laneWidth, alignItems: 'center' },
                  guideStyle,
                ]}
              >
                <Guide
                  guideId="atlas"
                  pose={isChecked ? (isCaught ? 'celebrate' : 'encourage') : 'idle'}
                  size={guideSize}
                />
                <View className="absolute bottom-0">
                  <Emoji icon={basket} size={guideSize * 0.46} />
                </View>
              </Animated.View>
              <View className="flex-1 flex-row">
                {item.options.map((option, index) => (
                  <TouchTarget
                    key={index}
                    testID={`option-${index}`}
                    accessibilityLabel={option.spokenText ?? option.text}
                    disabled={!isLive}
                    className="flex-1 items-center pt-2"
                    pressedStyle={{ backgroundColor: '#FFFFFF22' }}
                    onPress={() => selectLane(index)}
                  >
                    <Animated.View style={optionStyle}>
                      <DirectionView direction={getDirection(question.language)}>
                        <FallingOption
                          item={item}
                          option={option}
                          lane={index}
                          width={Math.min(laneWidth - 10, MAX_OPTION_WIDTH)}
                          state={getOptionState(
                            item,
                            String(index),
                            index === chosenIndex,
                            isChecked,
                          )}
                        />
                      </DirectionView>
                    </Animated.View>
                  </TouchTarget>
                ))}
              </View>
            </DirectionView>
          </View>
        </GestureDetector>
      </ContentColumn>
    </ItemContent>
  )
}
