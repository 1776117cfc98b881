import { getAgeBand } from '@fanous/domain'
import { clsx } from 'clsx'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Guide } from '@/components/composites/guide/Guide'
import { GuideGroup } from '@/components/composites/guide/GuideGroup'
import { ListenButton } from '@/components/composites/ListenButton'
import { SceneImage, type SceneName } from '@/components/composites/SceneImage'
import { SkillNode } from '@/components/composites/SkillNode'
import { Button } from '@/components/foundation/Button'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { ContentColumn } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useHasSeenIntroduction } from '@/hooks/useHasSeenIntroduction'
import { useLightStatusBar } from '@/hooks/useLightStatusBar'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { toGuideSpeech } from '@/i18n/guideLines'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { type GuideId, GUIDES } from '@/lib/guides'

import { introductionMessages } from './messages'

type PageName = GuideId | 'opening' | 'closing'

const PAGES: { name: PageName; scene: SceneName; focus: number }[] = [
  { name: 'opening', scene: 'medina', focus: 0.5 },
  { name: 'nour', scene: 'mountains', focus: 0.85 },
  { name: 'atlas', scene: 'mountains', focus: 0.2 },
  { name: 'bellarj', scene: 'medina', focus: 0.8 },
  { name: 'zahra', scene: 'desert', focus: 0.05 },
  { name: 'closing', scene: 'desert', focus: 0.8 },
]

function PageFigure({ name }: { name: PageName }): ReactElement {
  const { contentWidth, isShort } = useWindowLayout()
  if (name === 'opening') return <GuideGroup width={contentWidth} pose="think" />
  if (name !== 'closing')
    return (
      <Guide key={name} guideId={name} pose="encourage" size={isShort ? 210 : contentWidth * 0.8} />
    )
  return (
    <View className="flex-row items-end pb-4">
      <SkillNode status="available" size={contentWidth * 0.26} />
      <SkillNode status="in_progress" mastery={0.6} size={contentWidth * 0.32} />
      <SkillNode status="mastered" size={contentWidth * 0.42} />
    </View>
  )
}

/** The first-run story, which presents the guides and what mastery looks like. */
export function IntroductionScreen(): ReactElement | null {
  const t = useMessages(introductionMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const isEarly = getAgeBand(useChildProfile().grade) === 'early'
  const [, setHasSeenIntroduction] = useHasSeenIntroduction()
  const [pageIndex, setPageIndex] = useState(0)

  const { name = 'closing', scene = 'desert', focus } = PAGES[pageIndex] ?? {}
  const isNarration = name === 'opening' || name === 'closing'
  const spokenParts = [toGuideSpeech(isNarration ? null : name, t(name), language)]
  useAutomaticNarration(name, isEarly ? spokenParts : [])
  useAnnouncement(isEarly ? undefined : t(name))
  useLightStatusBar(scene === 'medina')
  useHardwareBack(pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined)

  function finish(): void {
    setHasSeenIntroduction(true)
    router.dismissTo('/home')
  }

  const isLastPage = pageIndex === PAGES.length - 1
  return (
    <View testID="introduction" className="flex-1 bg-background">
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View
          className="grow items-center justify-between pb-9"
          style={{ paddingTop: insets.top + 12 }}
        >
          <SceneImage scene={scene} focus={focus} />
          <ContentColumn className="items-end">
            <Button
              testID="skip-introduction"
              label={t('skip')}
              variant="outline"
              size="small"
              onPress={finish}
            />
          </ContentColumn>
          <PageFigure name={name} />
        </View>
        <View className="-mt-8 rounded-t-extraLarge bg-background pt-4">
          <ContentColumn className="gap-2">
            <View className="flex-row items-center gap-3">
              <LocalizedText
                role="heading"
                variant="title"
                className="flex-1"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {isNarration ? t(`${name}Title`) : GUIDES[name].names[language]}
              </LocalizedText>
              <ListenButton variant="outline" parts={spokenParts} />
            </View>
            <LocalizedText variant="bodyLarge" className="min-h-24">
              {t(name)}
            </LocalizedText>
          </ContentColumn>
        </View>
      </ScrollView>
      <ContentColumn className="gap-2 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
        <View aria-hidden className="flex-row justify-center gap-1.5 pb-2">
          {PAGES.map((page, index) => (
            <View
              key={page.name}
              className={clsx(
                'h-2 rounded-full',
                index === pageIndex ? 'w-6 bg-brand-fill' : 'w-2 bg-brandSoft',
              )}
            />
          ))}
        </View>
        <Button
          testID="next-page"
          label={t(isLastPage ? 'begin' : 'next')}
          icon={isLastPage ? 'play' : 'arrow-right'}
          variant={isLastPage ? 'accent' : 'brand'}
          size="large"
          onPress={isLastPage ? finish : () => setPageIndex(pageIndex + 1)}
        />
      </ContentColumn>
    </View>
  )
}
