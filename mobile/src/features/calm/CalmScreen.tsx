import { colors, cornerRadius } from '@fanous/design-tokens'
import { BREATHING_PATTERN_IDS, type BreathingPatternId } from '@fanous/domain'
import hibiscus from '@iconify-icons/fluent-emoji-flat/hibiscus'
import purpleSquare from '@iconify-icons/fluent-emoji-flat/purple-square'
import waterWave from '@iconify-icons/fluent-emoji-flat/water-wave'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { StarPattern } from '@/components/composites/StarPattern'
import { Button } from '@/components/foundation/Button'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import {
  NEUTRAL_SURFACE,
  RaisedSurface,
  SELECTED_SURFACE,
} from '@/components/foundation/RaisedSurface'
import { Screen } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { Emoji } from '@/components/primitives/Emoji'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useSettingsStore } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { CALM_SOUNDS, type CalmSound } from './calmSounds'
import { BreathingFlower } from './components/BreathingFlower'
import { BreathingSession } from './components/BreathingSession'
import { calmMessages } from './messages'

const PATTERN_EMOJI = {
  'calm-even': waterWave,
  'calm-long-exhale': hibiscus,
  'calm-square': purpleSquare,
}
const SOUND_ICONS = { waves: 'water', wind: 'wind', chimes: 'music', silence: 'volume-xmark' }
const MINUTE_OPTIONS = [1, 3, 5]

interface ChoiceTileProps {
  testID: string
  label: string
  isSelected: boolean
  onPress: () => void
  children: ReactElement
}

function ChoiceTile({
  label,
  isSelected,
  children,
  ...surfaceProps
}: ChoiceTileProps): ReactElement {
  return (
    <RaisedSurface
      {...surfaceProps}
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      surface={isSelected ? SELECTED_SURFACE : NEUTRAL_SURFACE}
      radius={cornerRadius.large}
      className="flex-1 items-center gap-1 px-1 pb-1.5 pt-3"
    >
      {children}
      <LocalizedText
        variant="label"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        color={isSelected ? colors.brand.text : colors.text.default}
      >
        {label}
      </LocalizedText>
    </RaisedSurface>
  )
}

export function CalmScreen(): ReactElement {
  const t = useMessages(calmMessages)
  const { height, contentWidth } = useWindowLayout()
  const isMuted = useSettingsStore((settings) => settings.isMuted)
  const [patternId, setPatternId] = useState<BreathingPatternId>('calm-even')
  const [sound, setSound] = useState<CalmSound>(isMuted ? 'silence' : 'waves')
  const [minutes, setMinutes] = useState(1)
  const [isBreathing, setIsBreathing] = useState(false)

  if (isBreathing)
    return (
      <BreathingSession
        patternId={patternId}
        sound={sound}
        minutes={minutes}
        onClose={() => setIsBreathing(false)}
      />
    )

  return (
    <Screen
      testID="calm-corner"
      title={t('title')}
      footer={
        <Button
          testID="start-breathing"
          icon="play"
          label={t('start')}
          onPress={() => setIsBreathing(true)}
        />
      }
    >
      <View className="grow items-center justify-center gap-2 overflow-hidden rounded-large bg-surfaceInverse px-4 py-2">
        <StarPattern opacity={0.06} />
        <BreathingFlower
          phase={null}
          isOpen
          size={Math.min(Math.max(height - 520, 120), contentWidth - 48)}
        />
        <LocalizedText align="center" color={colors.text.inverse} className="min-h-12">
          {t(`${patternId}-description`)}
        </LocalizedText>
      </View>
      <View role="radiogroup" accessibilityLabel={t('pattern')} className="flex-row gap-2">
        {BREATHING_PATTERN_IDS.map((id) => (
          <ChoiceTile
            key={id}
            testID={id}
            label={t(id)}
            isSelected={id === patternId}
            onPress={() => setPatternId(id)}
          >
            <Emoji icon={PATTERN_EMOJI[id]} size={40} />
          </ChoiceTile>
        ))}
      </View>
      <View role="radiogroup" accessibilityLabel={t('sound')} className="flex-row gap-2">
        {CALM_SOUNDS.map((name) => (
          <ChoiceTile
            key={name}
            testID={`sound-${name}`}
            label={t(name)}
            isSelected={name === sound}
            onPress={() => setSound(name)}
          >
            <Icon name={SOUND_ICONS[name]} size={20} color={colors.brand.text} />
          </ChoiceTile>
        ))}
      </View>
      <SegmentedControl
        testID="minutes"
        accessibilityLabel={t('duration')}
        options={MINUTE_OPTIONS.map((count) => ({
          value: String(count),
          label: t('minutes', { count }),
        }))}
        value={String(minutes)}
        onChange={(value) => setMinutes(Number(value))}
      />
    </Screen>
  )
}
