import type { Language, Picture, RichText, TextSpan } from '@fanous/domain'

import { hashValue } from '../utilities'
import { typesetFormula } from './formula'
import { getFormulaPlainText, getFormulaSpeech } from './formula-text'
import { formatDecimal } from './localize'
import { collapseSpaces, speakText } from './speech'
import {
  assertNoBareFormula,
  formatProse,
  formatRun,
  hasArabicLetter,
  isolateLeftToRight,
  removeIsolates,
} from './typography'

export interface TextContext {
  language: Language
  /** Receives the pictures and typeset formulas that the compiled values refer to. */
  pictures: Record<string, Picture>
}

interface Token {
  type: 'prose' | 'run' | 'tex' | 'code'
  source: string
  isEmphasized: boolean
}

const MARKUP = /(`[^`]+`|\$\$.+?\$\$|\$[^$]+\$|(?<=\S)\*|\*(?=\S))/s
const SPOKEN_OVERRIDE = /\[\[((?:(?!\[\[).)*?)::(.*?)\]\]/gs
const PLACEHOLDER = /\{[A-Za-z_]\w*\}|\bundefined\b(?<!is undefined)|\bNaN\b|\[object Object\]/
const ARABIC_PROCLITIC_BEFORE_EMPHASIS = /(?<=^|[\s«(])((?:[وفبلك]\p{M}*){1,2})\*(?=\p{L})/gu

function tokenize(source: string): Token[] {
  const tokens: Token[] = []
  let isEmphasized = false
  const parts = source === '*' ? [source] : source.split(MARKUP)
  parts.forEach((part, index) => {
    const add = (type: Token['type'], delimiterLength: number) =>
      tokens.push({
        type,
        source: part.slice(delimiterLength, part.length - delimiterLength),
        isEmphasized,
      })
    if (index % 2 === 0) {
      if (part) add('prose', 0)
    } else if (part === '*') {
      if (
        /[\p{L}\p{M}](?<!ـ)$/u.test(parts[index - 1] ?? '') &&
        /^[\p{L}\p{M}]/u.test(parts[index + 1] ?? '')
      ) {
        throw new Error('*emphasis* must cover whole words')
      }
      isEmphasized = !isEmphasized
    } else if (part.startsWith('`')) add('code', 1)
    else if (part.startsWith('$$')) add('tex', 2)
    else add('run', 1)
  })
  if (isEmphasized) throw new Error('unclosed *emphasis*')
  return tokens
}

function validateToken({ type, source }: Token, isRightToLeft: boolean): void {
  if (type === 'code') return
  const placeholder = (type === 'tex' ? /undefined|NaN/ : PLACEHOLDER).exec(source)
  if (placeholder) throw new Error(`unfilled placeholder ${placeholder[0]}`)
  if (type === 'tex') return
  if (/\\[a-z]{2,}/.test(source)) throw new Error('a TeX command must be inside $$…$$')
  if (/[\0-\x09\x0B-\x1F]/.test(source))
    throw new Error('control character: write TeX in single quotes')
  if (/[٠-٩]/.test(source)) throw new Error('digits must be 0-9')
  if (type === 'run') return
  if (/[$`]/.test(source)) throw new Error('unclosed $ or `')
  if (isRightToLeft) assertNoBareFormula(source)
}

function createSpan(token: Token, context: TextContext, isRightToLeft: boolean): TextSpan {
  const isolate = (text: string) => (context.language === 'ar' ? isolateLeftToRight(text) : text)
  const type = token.isEmphasized ? 'emphasis' : 'text'
  switch (token.type) {
    case 'prose':
      return { type, text: formatProse(token.source, context.language, isRightToLeft) }
    case 'run':
      return { type, text: isolate(formatRun(token.source)) }
    case 'code':
      return { type: 'code', text: isolate(token.source) }
    case 'tex': {
      const { picture, tree } = typesetFormula(token.source)
      const pictureId = hashValue(['tex', token.source], 10)
      context.pictures[pictureId] = picture
      return { type: 'formula', text: isolate(getFormulaPlainText(tree)), pictureId }
    }
  }
}

function speakToken({ type, source }: Token, language: Language): string {
  if (type === 'tex') return getFormulaSpeech(typesetFormula(source).tree, language)
  return type === 'code' ? source : speakText(source, language, type === 'run')
}

function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const merged: TextSpan[] = []
  for (const span of spans) {
    const previous = merged.at(-1)
    if (previous?.type === span.type && span.type !== 'formula') previous.text += span.text
    else merged.push({ ...span })
  }
  return merged
}

/** A text without markup or words, such as `8 - 3` or `-4 °C`, is one left-to-right run. */
function isBareRun(source: string, language: Language): boolean {
  if (/[$`*\u0600-\u06FF]/.test(source) || /^[\d,.]*$/.test(source)) return false
  return language === 'ar'
    ? /[\dA-Za-z<>←-↓]/.test(source)
    : /\d/.test(source) && !/\p{L}{2}/u.test(source)
}

function parseMarkup(source: string, language: Language): Token[] {
  return isBareRun(source, language)
    ? [{ type: 'run', source, isEmphasized: false }]
    : tokenize(source.replace(ARABIC_PROCLITIC_BEFORE_EMPHASIS, '*$1'))
}

/** Compiles the markup of one language. Throws an error that quotes `value`. */
export function compileText(value: string | number, context: TextContext): RichText {
  const { language } = context
  const source = typeof value === 'number' ? formatDecimal(value, language) : value.trim()
  try {
    const tokens = parseMarkup(source.replace(SPOKEN_OVERRIDE, '$1'), language)
    const isRightToLeft =
      language === 'ar' && hasArabicLetter(source.replace(SPOKEN_OVERRIDE, '$1'))
    tokens.forEach((token) => validateToken(token, isRightToLeft))
    const spans = mergeSpans(tokens.map((token) => createSpan(token, context, isRightToLeft)))
    const text = spans.map((span) => span.text).join('')
    const spokenText = collapseSpaces(
      parseMarkup(source.replace(SPOKEN_OVERRIDE, '$2'), language)
        .map((token) => speakToken(token, language))
        .join(''),
    )
    const normalize = (words: string) =>
      removeIsolates(words)
        .replaceAll("'", '’')
        .replace(/(?<!\d)\s|\s(?!\d)/g, '')
    return {
      text,
      ...(normalize(spokenText) !== normalize(text) && { spokenText }),
      ...(spans.some((span) => span.type !== 'text') && { spans }),
    }
  } catch (error) {
    throw new Error(`${(error as Error).message} in "${source}"`, { cause: error })
  }
}
