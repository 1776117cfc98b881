/** Recognizes the cells of a pasted class list. The patterns match the result of `toCellKey`. */
import { normalizeDigits } from './answers'
import { foldText, normalizeName } from './names'

/** `name` is the given name beside a family name, and the reverse; alone, it is the full name. */
export type ColumnRole = 'fullName' | 'givenName' | 'familyName' | 'name' | 'other'

const PUPIL = '( (de l |de |des |d |du )?(eleves?|etudiants?|apprenants?|enfants?))?'
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['fullName', new RegExp(`^(noms? complets?|noms? (et )?prenoms?|prenoms? (et )?noms?)${PUPIL}$`)],
  ['fullName', /^(eleves?|etudiants?|(students?|pupils?)( s)?( full)?( names?)?|full ?names?)$/],
  ['fullName', /^(ال)?اسم (الكامل|و ?النسب|و ?اللقب|التلميذة?( ة)?|المتعلمة?( ة)?)$/],
  ['fullName', /^(النسب و ?الاسم|(اسماء )?التلاميذ|التلميذة?( ة)?|الاسم (الشخصي|العايلي) و ?\S+)$/],
  ['givenName', new RegExp(`^(prenoms?${PUPIL}|(first|given) ?names?|الاسم الشخصي)$`)],
  ['familyName', /^(noms? de famille|(last|family|sur) ?names?|النسب|اللقب|الاسم العايلي)$/],
  ['name', new RegExp(`^(noms?${PUPIL}|names?|الاسم|الاسماء)$`)],
  [
    'other',
    /^(n|no|num|numero|id|ر ?ت|code( massar)?|massar( code)?|الرمز|(رمز|رقم) (مسار|التلميذ))$/,
  ],
  ['other', /^(sexe|genre|gender|sex|النوع|الجنس|(date|lieu) de naissance|(تاريخ|مكان) الازدياد)$/],
]

const GENDER_PATTERN = /^(m|f|g|h|garcon|fille|masculin|feminin|male|female|boy|girl|ذكر|انثى)$/
const TITLE_PATTERN =
  /^(liste? (des|de|d|of)|class list|classe?|total|effectif|annee scolaire|لايحة|القسم|المجموع|السنة الدراسية)( |$)/
const DATE_PATTERN = /^(\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}.*|\d{5})$/
const MONTH_NAME = [
  'jan(v|vier|uary)?|f[eé]vr?(ier)?|feb(ruary)?|mar(s|ch)?|a[vp]r(il)?|ma[iy]|juin|june?|juil(let)?|july?',
  'ao[uû]t|aug(ust)?|sept?(embre|ember)?|oct(obre|ober)?|nov(embre|ember)?|d[eé]c(embre|ember)?',
  'يناير|فبراير|مارس|[أا]بريل|مايو?|يونيو|يوليوز?|غشت|أغسطس|شتنبر|سبتمبر|[أا]كتوبر|نونبر|نوفمبر|دجنبر|ديسمبر',
].join('|')
/** `14 mars 2017`, `14-Mar-17` or `Mar 14, 2017`, whose month would pass for a name. */
const WORDED_DATE_PATTERN = new RegExp(
  `\\b\\d{1,2}(er)?[ -](${MONTH_NAME})\\.?[ -]\\d{2,4}|\\b(${MONTH_NAME})\\.? \\d{1,2},? \\d{4}`,
  'gi',
)
const EMOJI_PATTERN =
  /[\p{Extended_Pictographic}\u{1F1E6}-\u{1F1FF}\u{1F3FB}-\u{1F3FF}]|\uFE0F|\u20E3/gu
const EMPHASIS_PATTERN = /^[*_~]+|[*_~]+$/g
const CHAT_PREFIX_PATTERN = /^\[?\d[\d/.,: ]{4,22}([ap]m)?(\]| -) [^:]{1,40}: /i
const LIST_MARKER_PATTERN = /^(\(?\d{1,3} ?[-–.)/:]|\d{1,3} |[-–—*•·▪●◦]) ?/

/** Folds `cell` and reduces its punctuation to spaces: `Nom & Prénom :` gives `nom prenom`. */
function toCellKey(cell: string): string {
  return foldText(cell)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
}

export function getColumnRole(cell: string): ColumnRole | undefined {
  const key = toCellKey(cell)
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0]
}

export function isDateCell(cell: string): boolean {
  return DATE_PATTERN.test(normalizeDigits(cell))
}

export function isGenderCell(cell: string): boolean {
  return GENDER_PATTERN.test(toCellKey(cell))
}

/** True for a title, a total, a Markdown heading or fence, or a label such as `Classe : 3APG-1`. */
export function isLabelCell(cell: string): boolean {
  return /^:|:$|^#+ |^```/.test(cell) || TITLE_PATTERN.test(toCellKey(cell))
}

/** Replaces each date that has a month name with an arbitrary numeric date. */
export function replaceWordedDates(line: string): string {
  return normalizeDigits(line).replace(WORDED_DATE_PATTERN, '1/1/2000')
}

/** Removes the timestamp and sender that a copied chat message starts with. */
export function removeChatPrefix(line: string): string {
  return line.replace(CHAT_PREFIX_PATTERN, '')
}

/**
 * Returns `cell` without its list marker, emoji and emphasis marks, and without any word that has a digit or an @: codes,
 * dates, phone numbers and addresses. Returns an empty string when no letter is left.
 */
export function extractName(cell: string): string {
  const text = normalizeName(cell.replace(EMOJI_PATTERN, ' '))
  const words = normalizeDigits(text).replace(LIST_MARKER_PATTERN, '').split(' ')
  const name = words
    .filter((word) => !/\d|.@/.test(word))
    .map((word) => word.replace(EMPHASIS_PATTERN, ''))
    .filter(Boolean)
    .join(' ')
    .replace(/^[\s,;:–-]+|[\s,;:،(–-]+$/g, '')
  return /\p{L}/u.test(name) ? name : ''
}
