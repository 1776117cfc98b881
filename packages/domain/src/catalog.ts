/** The compiled catalog format: written by `content/`, served by the server, read by the app. */

export const CATALOG_FORMAT_VERSION = 1

export const LANGUAGES = ['ar', 'fr', 'en'] as const
export type Language = (typeof LANGUAGES)[number]
export type LocalizedString = Record<Language, string>

export const SUBJECT_IDS = [
  'arabic',
  'french',
  'early_english',
  'english',
  'mathematics',
  'science',
  'physics_chemistry',
  'life_earth_sciences',
  'islamic_education',
  'history',
  'geography',
  'civics',
  'philosophy',
  'coding',
] as const
export type SubjectId = (typeof SUBJECT_IDS)[number]

export interface Subject {
  id: string
  key: string
  names: LocalizedString
  /** Fits a tile or a chip. */
  shortNames: LocalizedString
  minGrade: number
  maxGrade: number
  pathway: 'curriculum' | 'enrichment'
  /** Set for a language subject, whose activities ignore the child's content language. */
  language?: Language
}

export interface Skill {
  /** `<subjectId>-<grade>-<slug>` */
  id: string
  subjectId: string
  grade: number
  /** 1-based position within the subject and grade. */
  order: number
  titles: LocalizedString
  prerequisiteIds: string[]
  remedialSkillId?: string
}

export type BadgeCriteriaType = 'points' | 'streak' | 'mastered_skills' | 'stories_read'

export interface Badge {
  id: string
  key: string
  names: LocalizedString
  criteria: { type: BadgeCriteriaType; threshold: number }
}

export type ActivityType = 'exercise' | 'story' | 'game' | 'coloring' | 'calm' | 'quran'

export interface ActivitySummary {
  /** `<skillId>.<language>` for an exercise, `<storyId>.<language>` for a story. */
  id: string
  type: ActivityType
  minGrade: number
  maxGrade: number
  skillId?: string
  /** Shared by the translations of one story, which count as one story read. */
  storyId?: string
  language?: Language
  title?: string
  /** SHA-256 (hex) of the activity file, also its ETag. Absent when the activity has no file. */
  contentHash?: string
  byteSize?: number
}

/** The response of `GET /catalog/index`. Arrays are in display order. */
export interface CatalogIndex {
  formatVersion: number
  subjects: Subject[]
  skills: Skill[]
  badges: Badge[]
  activities: ActivitySummary[]
}

/** An item's row on the server: enough to score it and to describe it in a class report. */
export interface ItemRecord {
  id: string
  kind: ItemKind
  difficulty: number
  answer: string[]
  promptText: string
  optionTexts: string[]
}

/** `catalog.json` of a build. An activity's file is `activities/<id>.json`. */
export interface CatalogManifest extends Omit<CatalogIndex, 'activities'> {
  activities: (ActivitySummary & { items: ItemRecord[] })[]
}

/** Self-contained SVG without `<text>`. `width` and `height` are its natural size in dp. */
export interface Picture {
  svg: string
  width: number
  height: number
}

/** A formula's picture is drawn in `currentColor` and sized for a font of this size in dp. */
export const FORMULA_FONT_SIZE = 20

export type TextSpan =
  | { type: 'text' | 'emphasis' | 'code'; text: string }
  | { type: 'formula'; text: string; pictureId: string }

export interface RichText {
  /** Plain text. In Arabic, each left-to-right run is wrapped in U+2066 and U+2069. */
  text: string
  /** Present where a speech engine would misread `text`. */
  spokenText?: string
  /** Present when the text has emphasis, inline code or typeset formulas. Splits no word. */
  spans?: TextSpan[]
}

export interface ItemOption extends RichText {
  pictureId?: string
}

export type ItemKind = 'choice' | 'order' | 'number' | 'tapword'

export interface Item {
  id: string
  kind: ItemKind
  /** 1 to 5. */
  difficulty: number
  prompt: RichText
  /** A reading text or example sentence, shown under the prompt. */
  passage?: RichText
  /** A program, shown monospaced and left to right. */
  code?: string
  /** Spoken after the prompt and never shown: the item cannot be answered without sound. */
  audioOnlyText?: string
  pictureId?: string
  /** Empty for `number`. For `tapword`, the words of the sentence in reading order. */
  options: ItemOption[]
  /** Options show their pictures only; their text stays the accessibility label. */
  hideOptionText?: boolean
  /** Options are not spoken, because hearing them would reveal the answer. */
  muteOptions?: boolean
  /** Options are laid out left to right in every language. */
  leftToRightOptions?: boolean
  /** Shown after the entry of a `number` item, such as `cm`. */
  unit?: string
  /**
   * `choice`: one option index. `order`: every option index, in the correct order.
   * `tapword`: option indexes, ascending. `number`: one canonical number, such as `-3.5`.
   */
  answer: string[]
  hint: RichText
  simpleExplanation: RichText
  explanationPictureId?: string
}

export interface SkillIntroduction {
  explanation: RichText
  example: RichText
  code?: string
  pictureId?: string
}

/** One skill's item pool in one language. */
export interface ExerciseFile {
  formatVersion: number
  type: 'exercise'
  id: string
  skillId: string
  language: Language
  introduction: SkillIntroduction
  items: Item[]
  pictures: Record<string, Picture>
}

/** A game activity that accepts any item; the app uses it for the skip test. */
export const SKIP_TEST_ACTIVITY_ID = 'skip-test'
