import { CATALOG_FORMAT_VERSION, getSurahActivityId, type QuranFile, SURAHS } from '@fanous/domain'

import { requirePackage } from '../paths'
import { hashSha256 } from '../utilities'
import { ALL_GRADES, type ExtraActivity } from './activity'

export interface SourceSurah {
  id: number
  verses: { text: string }[]
}

/** Of the 571 verses of surahs 1 and 78-114, after `mapOpenTanwin`, joined by line feeds. */
const EXPECTED_SHA256 = '306a15793e299f4095ec48d0b81fcea550512ab672315a3ccf10ab2789b30abe'
const CREDIT = 'QuranEnc.com · quran-json, Risan Bagja Pradana · CC BY-SA 4.0'
/** The source encodes open tanwin with legacy code points, which fonts draw as other marks. */
const OPEN_TANWIN: Record<string, string> = {
  '\u0657': '\u08F0',
  '\u065E': '\u08F1',
  '\u0656': '\u08F2',
}

function mapOpenTanwin(verse: string): string {
  return verse.replace(/[\u0657\u065E\u0656]/g, (mark) => OPEN_TANWIN[mark] ?? mark)
}

/** Throws unless the text has the expected digest. Verses are never normalized or retyped. */
export function compileSurahs(
  source: SourceSurah[] = requirePackage('quran-json/dist/quran.json'),
): ExtraActivity<QuranFile>[] {
  const versesBySurah = new Map(
    source
      .filter(({ id }) => SURAHS.some(({ number }) => number === id))
      .map(({ id, verses }) => [id, verses.map(({ text }) => mapOpenTanwin(text))]),
  )
  const actualSha256 = hashSha256([...versesBySurah.values()].flat().join('\n'))
  if (actualSha256 !== EXPECTED_SHA256) {
    throw new Error(`Quran text has SHA-256 ${actualSha256}, expected ${EXPECTED_SHA256}`)
  }
  const basmala = versesBySurah.get(1)?.[0]
  return SURAHS.map(({ number, arabicName }) => {
    const id = getSurahActivityId(number)
    return {
      summary: { id, type: 'quran', ...ALL_GRADES, language: 'ar', title: arabicName },
      items: [],
      file: {
        formatVersion: CATALOG_FORMAT_VERSION,
        type: 'quran',
        id,
        number,
        reading: 'hafs',
        credit: CREDIT,
        basmala: number === 1 ? undefined : basmala,
        verses: versesBySurah.get(number) ?? [],
      },
    }
  })
}
