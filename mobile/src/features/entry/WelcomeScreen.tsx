import { colors } from '@fanous/design-tokens'
import backpack from '@iconify-icons/fluent-emoji-flat/backpack'
import house from '@iconify-icons/fluent-emoji-flat/house'
import school from '@iconify-icons/fluent-emoji-flat/school'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GuideGroup } from '@/components/composites/guide/GuideGroup'
import { SceneImage } from '@/components/composites/SceneImage'
import { LogoMark } from '@/components/composites/SkillNode'
import { Button } from '@/components/foundation/Button'
import { ContentColumn } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useLightStatusBar } from '@/hooks/useLightStatusBar'
import { useSessionStore, useSettingsStore } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { LANGUAGE_OPTIONS } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { RememberedChildren } from './components/RememberedChildren'
import { entryMessages } from './messages'

export function WelcomeScreen(): ReactElement {
  const t = useMessages(entryMessages)
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const { contentWidth, isShort } = useWindowLayout()
  const { language, updateSettings } = useSettingsStore((settings) => settings)
  const hasAdultPin = useSessionStore((sessions) => sessions.hasAdultPin)
  const rememberedCount = useSessionStore(({ rememberedChildIds }) => rememberedChildIds.length)
  // On a short screen, a second row of remembered children replaces the tagline.
  const isCrowded = isShort && rememberedCount > 2
  const shortGroupWidth = isCrowded ? 280 : 320
  useLightStatusBar()

  return (
    <ScrollView
      testID="welcome"
      bounces={false}
      className="bg-background"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow bg-brand-edge" style={{ paddingTop: insets.top + 16 }}>
        <ContentColumn className="z-10 items-center gap-1">
          <DirectionView direction="ltr" className="min-w-72 max-w-full">
            <SegmentedControl
              testID="language"
              background="dark"
              accessibilityLabel={t('language')}
              options={LANGUAGE_OPTIONS}
              value={language}
              onChange={(value) => updateSettings({ language: value })}
            />
          </DirectionView>
          <DirectionView
            direction="ltr"
            accessible
            role="heading"
            className="flex-row items-center gap-2"
          >
            <LocalizedText variant="display" color={colors.text.inverse} maxFontSizeMultiplier={1}>
              Fanous
            </LocalizedText>
            <LogoMark height={56} />
            <LocalizedText variant="display" color={colors.accent.fill} maxFontSizeMultiplier={1}>
              فانوس
            </LocalizedText>
          </DirectionView>
          {!isCrowded && (
            <LocalizedText weight={700} align="center" color={colors.text.inverse}>
              {t('tagline')}
            </LocalizedText>
          )}
        </ContentColumn>
        <View className="-mt-4 grow items-center justify-end pb-9">
          <SceneImage scene="medina" focus={0.53} />
          <GuideGroup
            width={isShort ? Math.min(contentWidth, shortGroupWidth) : contentWidth + 24}
          />
        </View>
      </View>
      <View
        className="-mt-8 rounded-t-extraLarge bg-background pt-4"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <ContentColumn className="gap-3">
          <LocalizedText variant={isShort ? 'heading' : 'title'} align="center">
            {t('welcome')}
          </LocalizedText>
          <RememberedChildren />
          <Button
            testID="role-child"
            label={t('child')}
            variant="accent"
            size="large"
            emoji={backpack}
            onPress={() => router.push('/code')}
          />
          <View className="flex-row gap-3">
            <Button
              testID="role-parent"
              label={t('parent')}
              variant="outline"
              emoji={house}
              className="flex-1"
              onPress={() => router.push(hasAdultPin ? '/unlock' : '/auth/sign-in?role=parent')}
            />
            <Button
              testID="role-school"
              label={t('school')}
              variant="outline"
              emoji={school}
              className="flex-1"
              onPress={() => router.push('/auth/sign-in?role=school_admin')}
            />
          </View>
        </ContentColumn>
      </View>
    </ScrollView>
  )
}
