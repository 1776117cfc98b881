import { colors, cornerRadius } from '@fanous/design-tokens'
import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette'
import lotus from '@iconify-icons/fluent-emoji-flat/lotus'
import openBook from '@iconify-icons/fluent-emoji-flat/open-book'
import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal'
import joystick from '@iconify-icons/fluent-emoji-flat/joystick'
import { clsx } from 'clsx'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Emoji } from '@/components/primitives/Emoji'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { homeMessages } from '../messages'

const SHORTCUTS = [
  { name: 'stories', emoji: openBook, icon: 'book-open' },
  { name: 'games', emoji: joystick, icon: 'stopwatch' },
  { name: 'coloring', emoji: artistPalette, icon: 'palette' },
  { name: 'calm', emoji: lotus, icon: 'spa' },
  { name: 'badges', emoji: sportsMedal, icon: 'medal' },
] as const

export function ShortcutRow({ isCompact }: { isCompact: boolean }): ReactElement {
  const t = useMessages(homeMessages)
  const router = useRouter()
  const { isTablet } = useWindowLayout()
  const emojiSize = isTablet ? 56 : 38
  return (
    <View className="flex-row gap-1.5">
      {SHORTCUTS.map(({ name, emoji, icon }) => (
        <TouchTarget
          key={name}
          testID={`open-${name}`}
          accessibilityLabel={t(name)}
          className={clsx(
            'flex-1 items-center gap-1',
            isCompact && 'rounded-medium bg-brand-tint pb-2 pt-3',
          )}
          onPress={() => router.navigate(`/${name}`)}
        >
          {isCompact ? (
            <Icon name={icon} size={20} color={colors.brand.text} />
          ) : (
            <View
              className="w-full items-center justify-center border-2 border-b-[5px] border-border bg-surface"
              style={{ height: emojiSize + 26, borderRadius: cornerRadius.large }}
            >
              <Emoji icon={emoji} size={emojiSize} />
            </View>
          )}
          <LocalizedText
            variant={isTablet ? 'body' : 'caption'}
            weight={700}
            align="center"
            maxFontSizeMultiplier={1.15}
            color={isCompact ? colors.brand.text : colors.text.default}
          >
            {t(name)}
          </LocalizedText>
        </TouchTarget>
      ))}
    </View>
  )
}
