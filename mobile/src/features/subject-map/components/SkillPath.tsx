import { colors, sceneColors, sizes } from '@fanous/design-tokens'
import amphora from '@iconify-icons/fluent-emoji-flat/amphora'
import cactus from '@iconify-icons/fluent-emoji-flat/cactus'
import evergreenTree from '@iconify-icons/fluent-emoji-flat/evergreen-tree'
import palmTree from '@iconify-icons/fluent-emoji-flat/palm-tree'
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant'
import tulip from '@iconify-icons/fluent-emoji-flat/tulip'
import { LinearGradient } from 'expo-linear-gradient'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { SceneImage, type SceneName } from '@/components/composites/SceneImage'
import { StarPattern } from '@/components/composites/StarPattern'
import { DirectionView, useDirection } from '@/components/primitives/DirectionView'
import { Emoji } from '@/components/primitives/Emoji'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import type { GuideId } from '@/lib/guides'

import { createPathData, layOutNodes } from '../mapLayout'
import type { MapNode } from '../useMapNodes'
import { MapNodeView } from './MapNodeView'

/** The path fades into the scene over this height. */
const FADE_HEIGHT = 24
const DECORATIONS = {
  desert: [palmTree, cactus],
  mountains: [evergreenTree, tulip],
  medina: [pottedPlant, amphora],
}
const PLAIN_COLORS = {
  ground: colors.background,
  path: colors.brand.tint,
  pathEdge: colors.brandSoft,
}
const PATH_STROKE = { fill: 'none', strokeLinecap: 'round' } as const

export interface SkillPathProps {
  nodes: MapNode[]
  currentIndex: number
  /** Null draws a plain ground. */
  scene: SceneName | null
  guideId: GuideId | null
  /** The height of the header that floats over the top. */
  topInset: number
  onSelect: (node: MapNode) => void
}

/** The path of one subject and grade. It climbs towards the scene, and opens on the current node. */
export function SkillPath({
  nodes,
  currentIndex,
  scene,
  guideId,
  topInset,
  onSelect,
}: SkillPathProps): ReactElement {
  const window = useWindowLayout()
  const scrollView = useRef<ScrollView>(null)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [labelHeights, setLabelHeights] = useState<Record<string, number>>({})
  const width = Math.min(window.width, sizes.columnWidth)
  const { positions, height } = layOutNodes(
    nodes.map(({ skill }) => labelHeights[skill.id] ?? 0),
    guideId ? currentIndex : -1,
    width,
    useDirection() === 'rtl',
  )
  const palette = scene ? sceneColors[scene] : PLAIN_COLORS
  const sceneHeight = topInset + (scene ? window.height * (window.isShort ? 0.12 : 0.17) : 0)
  const pathData = createPathData(positions, height)
  const walkedPositions = currentIndex < 0 ? positions : positions.slice(0, currentIndex + 1)

  const focusY = positions[currentIndex]?.y ?? 0
  useEffect(() => {
    scrollView.current?.scrollTo({
      y: Math.max(0, focusY - viewportHeight * 0.55),
      animated: false,
    })
  }, [focusY, viewportHeight])

  return (
    <View className="flex-1" style={{ backgroundColor: palette.ground }}>
      {!scene && <StarPattern color={colors.border} opacity={0.6} />}
      <View style={{ height: sceneHeight }}>
        {scene && <SceneImage scene={scene} focus={scene === 'medina' ? 0.5 : 0.8} />}
        {/* This scene's road is cut off by its bottom edge. */}
        {scene === 'mountains' && (
          <LinearGradient
            colors={[`${palette.ground}00`, palette.ground]}
            style={{ marginTop: 'auto', height: FADE_HEIGHT }}
          />
        )}
      </View>
      <ScrollView
        ref={scrollView}
        bounces={false}
        contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end', paddingTop: FADE_HEIGHT }}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <DirectionView direction="ltr" className="self-center" style={{ width, height }}>
          <Svg aria-hidden width={width} height={height}>
            <Path {...PATH_STROKE} d={pathData} stroke={palette.pathEdge} strokeWidth={38} />
            <Path {...PATH_STROKE} d={pathData} stroke={palette.path} strokeWidth={32} />
            <Path
              {...PATH_STROKE}
              d={createPathData(walkedPositions, height)}
              stroke={colors.accent.edge}
              strokeWidth={6}
              strokeDasharray="0.1 16"
            />
          </Svg>
          {scene &&
            positions.map(({ y, isLabelOnRight }, index) => (
              <View
                key={index}
                style={{
                  position: 'absolute',
                  top: y + 46,
                  [isLabelOnRight ? 'left' : 'right']: 4,
                }}
              >
                {index > 0 && (
                  <Emoji
                    icon={DECORATIONS[scene][index % 2] ?? palmTree}
                    size={window.isTablet ? 64 : 36}
                  />
                )}
              </View>
            ))}
          {nodes.map(
            (node, index) =>
              positions[index] && (
                <MapNodeView
                  key={node.skill.id}
                  node={node}
                  position={positions[index]}
                  mapWidth={width}
                  isCurrent={index === currentIndex}
                  guideId={guideId}
                  onLabelLayout={(labelHeight) =>
                    setLabelHeights((heights) => ({ ...heights, [node.skill.id]: labelHeight }))
                  }
                  onPress={() => onSelect(node)}
                />
              ),
          )}
        </DirectionView>
      </ScrollView>
      <LinearGradient
        colors={[palette.ground, `${palette.ground}00`]}
        style={{
          position: 'absolute',
          top: sceneHeight,
          width: '100%',
          height: FADE_HEIGHT,
          pointerEvents: 'none',
        }}
      />
    </View>
  )
}
