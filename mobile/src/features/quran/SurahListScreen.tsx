import { colors } from '@fanous/design-tokens'
import { type QuranReading, SURAHS } from '@fanous/domain'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { ColumnGrid } from '@/components/foundation/ColumnGrid'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { Screen } from '@/components/foundation/Screen'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useCatalogStore } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { OrnamentBanner } from './components/OrnamentBanner'
import { QuranText } from './components/QuranText'
import { quranMessages, tArabic } from './messages'

const GREEN = colors.subject.islamic_education
const READINGS: QuranReading[] = ['warsh', 'hafs']

function SurahNumber({ number }: { number: number }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center">
      <View className="absolute h-7 w-7 rounded-[3px]" style={{ backgroundColor: GREEN.tint }} />
      <View
        className="absolute h-7 w-7 rounded-[3px]"
        style={{ backgroundColor: GREEN.tint, transform: [{ rotate: '45deg' }] }}
      />
      <LocalizedText
        variant="caption"
        weight={800}
        color={GREEN.text}
        maxFontSizeMultiplier={1.1}
        className="pt-0.5"
      >
        {number}
      </LocalizedText>
    </View>
  )
}

export function SurahListScreen(): ReactElement {
  const t = useMessages(quranMessages)
  const isArabic = useInterfaceLanguage() === 'ar'
  const router = useRouter()
  const { isTablet } = useWindowLayout()
  const quran = useCatalogStore((state) => state.quran)
  const [chosenReading, setChosenReading] = useState<QuranReading>()
  const reading = chosenReading ?? quran?.defaultReading ?? 'hafs'
  const hasWarshText = quran?.texts.some((text) => text.reading === 'warsh')

  return (
    <Screen
      testID="surah-list"
      title={t('title')}
      subtitle={`${t('selection')} · ${t(reading)}`}
      isWide={isTablet}
    >
      <OrnamentBanner title={tArabic('title')} />
      {hasWarshText && (
        <SegmentedControl
          testID="reading"
          accessibilityLabel={t('reading')}
          options={READINGS.map((value) => ({ value, label: t(value) }))}
          value={reading}
          onChange={setChosenReading}
        />
      )}
      <ColumnGrid columnCount={isTablet ? 2 : 1}>
        {SURAHS.map(({ number, arabicName, latinName }) => {
          const hasRecitation = quran?.recitations.some(
            (recitation) => recitation.reading === reading && recitation.surah === number,
          )
          const label = t('surah', { name: isArabic ? arabicName : latinName })
          return (
            <RaisedSurface
              key={number}
              testID={`surah-${number}`}
              accessibilityLabel={hasRecitation ? `${label}, ${t('hasRecitation')}` : label}
              className="min-h-16 flex-row items-center gap-3 px-3"
              onPress={() => router.push(`/quran/${number}?reading=${reading}`)}
            >
              <SurahNumber number={number} />
              {!isArabic && (
                <LocalizedText weight={700} className="flex-1">
                  {latinName}
                </LocalizedText>
              )}
              <QuranText fontSize={24} color={GREEN.text}>
                {isArabic ? label : arabicName}
              </QuranText>
              {isArabic && <View className="flex-1" />}
              <Icon
                name={hasRecitation ? 'volume-high' : 'chevron-right'}
                size={14}
                color={colors.text.muted}
              />
            </RaisedSurface>
          )
        })}
      </ColumnGrid>
    </Screen>
  )
}
