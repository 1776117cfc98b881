import { colors } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Guide } from '@/components/composites/guide/Guide'
import { SkillNode } from '@/components/composites/SkillNode'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { formatPercent } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import type { GuideId } from '@/lib/guides'
import { getDirection } from '@/lib/textDirection'

import { CURRENT_NODE_SIZE, NODE_SIZE, type NodePosition } from '../mapLayout'
import { mapMessages } from '../messages'
import type { MapNode } from '../useMapNodes'

const EDGE_MARGIN = 12

export interface MapNodeViewProps {
  node: MapNode
  position: NodePosition
  mapWidth: number
  isCurrent: boolean
  /** Stands beside the current node. */
  guideId: GuideId | null
  onLabelLayout: (height: number) => void
  onPress: () => void
}

/** A node and its label, positioned in the map's left-to-right coordinates. */
export function MapNodeView({
  node,
  position,
  mapWidth,
  isCurrent,
  guideId,
  onLabelLayout,
  onPress,
}: MapNodeViewProps): ReactElement {
  const t = useMessages(mapMessages)
  const language = useInterfaceLanguage()
  const { skill, status, mastery } = node
  const { x, y, isLabelOnRight } = position
  const size = isCurrent ? CURRENT_NODE_SIZE : NODE_SIZE
  const title = skill.titles[language]
  const details = [
    status === 'in_progress' && formatPercent(mastery, language),
    node.isAssigned && t('assigned'),
    node.needsConnection && status !== 'locked' && t('notDownloaded'),
  ]
    .filter(Boolean)
    .join(' · ')
  const textColor = isCurrent
    ? colors.text.inverse
    : status === 'locked'
      ? colors.text.muted
      : colors.text.default
  const edgeDistance = (isLabelOnRight ? x : mapWidth - x) - size / 2

  const label = (
    <DirectionView
      direction={getDirection(language)}
      className={clsx(
        'shrink rounded-medium px-3 py-1.5',
        isCurrent ? 'bg-brand-fill' : 'bg-surface',
      )}
      onLayout={({ nativeEvent }) => onLabelLayout(nativeEvent.layout.height)}
    >
      <LocalizedText
        variant={isCurrent ? 'body' : 'label'}
        weight={isCurrent ? 800 : 700}
        align="center"
        color={textColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </LocalizedText>
      {details !== '' && (
        <LocalizedText
          variant="caption"
          weight={700}
          align="center"
          color={isCurrent ? colors.text.inverse : colors.brand.text}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {details}
        </LocalizedText>
      )}
    </DirectionView>
  )
  return (
    <TouchTarget
      testID={`skill-${skill.id}`}
      accessibilityLabel={[title, t(status), details].filter(Boolean).join(', ')}
      className={clsx(
        'absolute items-center gap-1',
        isLabelOnRight ? 'flex-row' : 'flex-row-reverse',
      )}
      style={{
        top: y - size / 2,
        height: size,
        maxWidth: mapWidth - edgeDistance - EDGE_MARGIN,
        [isLabelOnRight ? 'left' : 'right']: edgeDistance,
      }}
      pressedStyle={{ transform: [{ translateY: 3 }] }}
      // The label can lie outside the node's bounds, and must still receive the press.
      pointerEvents="auto"
      onPress={onPress}
    >
      <View testID={`status-${status}`}>
        <SkillNode status={status} mastery={mastery} size={size} />
      </View>
      {isCurrent && guideId ? (
        <>
          <Guide guideId={guideId} size={CURRENT_NODE_SIZE} isFacingStart={isLabelOnRight} />
          <View className="absolute w-full items-center" style={{ bottom: size + 2 }}>
            {label}
          </View>
        </>
      ) : (
        label
      )}
    </TouchTarget>
  )
}
