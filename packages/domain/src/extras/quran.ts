export type QuranReading = 'hafs' | 'warsh'

/** Al-Fatiha, then from An-Nas backwards: the order in which children learn them. */
export const SURAHS = [
  { number: 1, arabicName: 'الفاتحة', latinName: 'Al-Fatiha' },
  { number: 114, arabicName: 'الناس', latinName: 'An-Nas' },
  { number: 113, arabicName: 'الفلق', latinName: 'Al-Falaq' },
  { number: 112, arabicName: 'الإخلاص', latinName: 'Al-Ikhlas' },
  { number: 111, arabicName: 'المسد', latinName: 'Al-Masad' },
  { number: 110, arabicName: 'النصر', latinName: 'An-Nasr' },
  { number: 109, arabicName: 'الكافرون', latinName: 'Al-Kafirun' },
  { number: 108, arabicName: 'الكوثر', latinName: 'Al-Kawthar' },
  { number: 107, arabicName: 'الماعون', latinName: 'Al-Ma’un' },
  { number: 106, arabicName: 'قريش', latinName: 'Quraysh' },
  { number: 105, arabicName: 'الفيل', latinName: 'Al-Fil' },
  { number: 104, arabicName: 'الهمزة', latinName: 'Al-Humaza' },
  { number: 103, arabicName: 'العصر', latinName: 'Al-’Asr' },
  { number: 102, arabicName: 'التكاثر', latinName: 'At-Takathur' },
  { number: 101, arabicName: 'القارعة', latinName: 'Al-Qari’a' },
  { number: 100, arabicName: 'العاديات', latinName: 'Al-’Adiyat' },
  { number: 99, arabicName: 'الزلزلة', latinName: 'Az-Zalzala' },
  { number: 98, arabicName: 'البينة', latinName: 'Al-Bayyina' },
  { number: 97, arabicName: 'القدر', latinName: 'Al-Qadr' },
  { number: 96, arabicName: 'العلق', latinName: 'Al-’Alaq' },
  { number: 95, arabicName: 'التين', latinName: 'At-Tin' },
  { number: 94, arabicName: 'الشرح', latinName: 'Ash-Sharh' },
  { number: 93, arabicName: 'الضحى', latinName: 'Ad-Duha' },
  { number: 92, arabicName: 'الليل', latinName: 'Al-Layl' },
  { number: 91, arabicName: 'الشمس', latinName: 'Ash-Shams' },
  { number: 90, arabicName: 'البلد', latinName: 'Al-Balad' },
  { number: 89, arabicName: 'الفجر', latinName: 'Al-Fajr' },
  { number: 88, arabicName: 'الغاشية', latinName: 'Al-Ghashiya' },
  { number: 87, arabicName: 'الأعلى', latinName: 'Al-A’la' },
  { number: 86, arabicName: 'الطارق', latinName: 'At-Tariq' },
  { number: 85, arabicName: 'البروج', latinName: 'Al-Buruj' },
  { number: 84, arabicName: 'الانشقاق', latinName: 'Al-Inshiqaq' },
  { number: 83, arabicName: 'المطففين', latinName: 'Al-Mutaffifin' },
  { number: 82, arabicName: 'الانفطار', latinName: 'Al-Infitar' },
  { number: 81, arabicName: 'التكوير', latinName: 'At-Takwir' },
  { number: 80, arabicName: 'عبس', latinName: '’Abasa' },
  { number: 79, arabicName: 'النازعات', latinName: 'An-Nazi’at' },
  { number: 78, arabicName: 'النبإ', latinName: 'An-Naba' },
]

export interface SurahText {
  /** Shown unnumbered before verse 1. Absent where the basmala is itself verse 1. */
  basmala?: string
  verses: string[]
}

/** The Hafs text of one surah. Any other reading comes from the operator, through the API. */
export interface QuranFile extends SurahText {
  formatVersion: number
  type: 'quran'
  id: string
  number: number
  reading: 'hafs'
  credit: string
}

/** A stretch of one audio file and the verses that it recites. Verse 0 is the basmala. */
export interface VerseSegment {
  firstVerse: number
  lastVerse: number
  url: string
  startMs: number
  /** Null means the end of the file. */
  endMs: number | null
}

export function getSurahActivityId(surahNumber: number): string {
  return `quran-${surahNumber}`
}

/** Returns the end-of-verse sign with its number, joined to the verse by a no-break space. */
export function formatVerseMarker(verseNumber: number): string {
  const digits = String(verseNumber).replace(/\d/g, (digit) =>
    String.fromCharCode(0x0660 + Number(digit)),
  )
  return `\u00A0\u06DD${digits}`
}

/** Returns the index of the first segment that recites `verseNumber`, or -1. */
export function findSegmentIndex(segments: readonly VerseSegment[], verseNumber: number): number {
  return segments.findIndex(
    ({ firstVerse, lastVerse }) => firstVerse <= verseNumber && verseNumber <= lastVerse,
  )
}

/**
 * Returns the index of the segment to play after segment `index`, or null at the end. A verse can
 * span several segments, and repeating it plays all of them.
 */
export function getNextSegmentIndex(
  segments: readonly VerseSegment[],
  index: number,
  isRepeating: boolean,
): number | null {
  const [current, next] = [segments[index], segments[index + 1]]
  if (!current) return null
  const continuesVerse = next !== undefined && next.firstVerse <= current.lastVerse
  if (isRepeating && !continuesVerse) return findSegmentIndex(segments, current.firstVerse)
  return next ? index + 1 : null
}
