import { type Language, LANGUAGES } from '@fanous/domain'
import { createInstance } from 'i18next'

import { getDirection, isolateForeignText } from '@/lib/textDirection'

import { formatInteger } from './format'

type LatinPlural = Record<'one' | 'other', string>
type ArabicPlural = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>

/** One message in every language. A message with plural forms takes a `count` value. */
export type Message =
  Record<Language, string> | { ar: ArabicPlural; fr: LatinPlural; en: LatinPlural }

export interface MessageCatalog<Key extends string> {
  namespace: string
  messages: Record<Key, Message>
}

export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string

const i18n = createInstance()
void i18n.init({ initAsync: false, resources: {}, fallbackLng: false, keySeparator: false })

/** For a message whose Arabic text is the same for every count, while another language's varies. */
export function createInvariantPlural(text: string): ArabicPlural {
  return { zero: text, one: text, two: text, few: text, many: text, other: text }
}

function toResourceEntries(key: string, text: Message[Language]): [string, string][] {
  if (typeof text === 'string') return [[key, text]]
  // French has a `many` form, for whole millions, that reads like `other`.
  return Object.entries({ many: text.other, ...text }).map(([form, value]) => [
    `${key}_${form}`,
    value,
  ])
}

/** Registers a feature's messages. Placeholders are written `{{name}}`. */
export function defineMessages<Key extends string>(
  namespace: string,
  messages: Record<Key, Message>,
): MessageCatalog<Key> {
  for (const language of LANGUAGES) {
    const entries = Object.entries<Message>(messages).flatMap(([key, message]) =>
      toResourceEntries(key, message[language]),
    )
    i18n.addResourceBundle(language, namespace, Object.fromEntries(entries), false, true)
  }
  return { namespace, messages }
}

/** Contracts `de` and `que` before an interpolated name that starts with a vowel: `d’Adam`. */
export function addFrenchElision(text: string): string {
  return text.replace(/ (d|qu)e (?=[AEIOUÂÉÈÎ])/g, ' $1’')
}

/** French keeps these marks on the line of the word that they belong to. */
export function addFrenchSpacing(text: string): string {
  return text.replace(/ ([!?:;»%])/g, '\u00A0$1').replace(/« /g, '«\u00A0')
}

/** Most messages take no values, and i18next is slow enough to show in the response to a tap. */
const constantTexts = new Map<string, string>()

export function createTranslate<Key extends string>(
  { namespace }: MessageCatalog<Key>,
  language: Language,
): Translate<Key> {
  const direction = getDirection(language)
  const translate: Translate<Key> = (key, values = {}) => {
    const replace = Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        name,
        name === 'count' ? formatInteger(value) : isolateForeignText(String(value), direction),
      ]),
    )
    const text = i18n.t(key, {
      lng: language,
      ns: namespace,
      count: typeof values.count === 'number' ? values.count : undefined,
      replace,
      interpolation: { escapeValue: false },
    })
    return language === 'fr' ? addFrenchSpacing(addFrenchElision(text)) : text
  }
  return (key, values) => {
    if (values) return translate(key, values)
    const cacheKey = `${language}/${namespace}/${key}`
    const text = constantTexts.get(cacheKey) ?? translate(key)
    constantTexts.set(cacheKey, text)
    return text
  }
}
