import { colors } from '@fanous/design-tokens'
import { Tabs } from 'expo-router/js-tabs'
import { clsx } from 'clsx'
import type { ComponentProps, ReactElement } from 'react'
import { View } from 'react-native'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { ContentColumn } from '@/components/foundation/Screen'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useMessages } from '@/i18n/useMessages'

import { navigationMessages } from './messages'

const TABS = [
  { name: 'home', icon: 'house' },
  { name: 'path', icon: 'map' },
  { name: 'badges', icon: 'medal' },
  { name: 'profile', icon: 'user' },
] as const

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0]

function TabBar({ state, navigation, insets }: TabBarProps): ReactElement {
  const t = useMessages(navigationMessages)
  return (
    <View className="border-t-2 border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <ContentColumn role="tablist" className="flex-row">
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index
          const color = isSelected ? colors.brand.text : colors.text.muted
          return (
            <TouchTarget
              key={name}
              testID={`tab-${name}`}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={t(name)}
              className="flex-1 items-center pb-1.5 pt-2"
              onPress={() => navigation.navigate(name, state.routes[index]?.params)}
            >
              <View
                className={clsx(
                  'h-8 w-14 items-center justify-center rounded-full',
                  isSelected && 'bg-brand-tint',
                )}
              >
                <Icon name={icon} size={19} color={color} />
              </View>
              <LocalizedText
                variant="caption"
                weight={700}
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {t(name)}
              </LocalizedText>
            </TouchTarget>
          )
        })}
      </ContentColumn>
    </View>
  )
}

export function ChildTabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.background } }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  )
}
