import { getSurahActivityId, type QuranFile, SURAHS } from '@fanous/domain'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { useActivityFiles } from '@/hooks/useActivityFile'
import { useCatalogStore } from '@/hooks/useRuntime'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { SurahReader } from './components/SurahReader'
import { quranMessages } from './messages'

/** Chooses a text, and only then a recitation, so the two are always of the same reading. */
export function SurahScreen(): ReactElement {
  const t = useMessages(quranMessages)
  const language = useInterfaceLanguage()
  const params = useLocalSearchParams<{ surahNumber: string; reading?: string }>()
  const surahNumber = Number(params.surahNumber)
  const surah = SURAHS.find(({ number }) => number === surahNumber)
  const quran = useCatalogStore((state) => state.quran)
  const importedText = quran?.texts.find(
    ({ reading }) => reading === (params.reading ?? quran.defaultReading),
  )
  const importedSurah = importedText?.surahs.find(({ number }) => number === surahNumber)
  const hafsQuery = useActivityFiles<QuranFile>(
    importedSurah ? [] : [getSurahActivityId(surahNumber)],
  )
  const text =
    importedText && importedSurah
      ? { ...importedSurah, reading: importedText.reading, credit: importedText.credit }
      : hafsQuery.data?.[0]
  if (!surah) return <Redirect href="/quran" />

  const title = language === 'ar' ? t('surah', { name: surah.arabicName }) : surah.latinName
  if (!text) {
    return <LoadingScreen title={title} query={hafsQuery} placeholderHeights={[84, 64, 64, 64]} />
  }
  const recitation = quran?.recitations.find(
    (candidate) => candidate.reading === text.reading && candidate.surah === surahNumber,
  )
  return (
    <SurahReader
      key={`${text.reading}/${recitation?.segments.length}`}
      title={title}
      surah={surah}
      text={text}
      recitation={recitation}
    />
  )
}
