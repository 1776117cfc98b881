import type { Language } from '@fanous/domain'
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js'

import { localizeText } from './localize'
import { collapseSpaces, getStructureWord, speakFraction, speakText } from './speech'
import { FUNCTION_WORDS } from './vocabulary'

const INVISIBLE_OPERATORS = /[\u2061-\u2064]/g
const SPACED_OPERATOR = /^[+−×÷=≠≈<>≤≥⩽⩾∈∉⇒⇔→∪∩]$/
/** The charge of an ion, or the side of a limit. */
const SIGNED_SUPERSCRIPT = /^\d?\s*[+−]$/
const ACCENT_WORDS = { '→': 'vector', '⃗': 'vector', '^': 'angle', ˆ: 'angle', '̂': 'angle' } as const

function getTokenText(node: MmlNode): string {
  return (node as MmlNode & { getText(): string }).getText().replace(INVISIBLE_OPERATORS, '')
}

function groupOperand(text: string): string {
  return /^[\p{L}\d,.√]+$/u.test(text) ? text : `(${text})`
}

function convertToPlainText(node: MmlNode | undefined): string {
  if (!node) return ''
  if (node.kind === 'mspace') return '\u00A0'
  if (node.isToken) {
    const text = getTokenText(node)
    return SPACED_OPERATOR.test(text) ? ` ${text} ` : text
  }
  const parts = node.childNodes.map((child) => convertToPlainText(child as MmlNode))
  const [first = '', second = '', third = ''] = parts.map(tidyPlainText)
  switch (node.kind) {
    case 'mfrac':
      return `${groupOperand(first)}/${groupOperand(second)}`
    case 'msqrt':
      return `√${groupOperand(first)}`
    case 'mroot':
      return `${groupOperand(first)}^(1/${second})`
    case 'msup':
      return first + ({ 2: '²', 3: '³', '′': '′', '∘': '°' }[second] ?? `^${groupOperand(second)}`)
    case 'msub':
    case 'munder':
      return `${first}_${groupOperand(second)} `
    case 'msubsup':
    case 'munderover':
      return `${first}_${groupOperand(second)}^${groupOperand(third)} `
    case 'mover':
      return first + second
    case 'mtable':
      return parts.join(' ; ')
    default:
      return parts.join('')
  }
}

function tidyPlainText(text: string): string {
  return text
    .replace(/ +/g, ' ')
    .trim()
    .replace(/(^|[(=;[] ?) ?([−+]) /g, '$1$2')
}

/** Returns a linear form such as `(x + 1)/2`, for reports and accessibility labels. */
export function getFormulaPlainText(tree: MmlNode): string {
  return tidyPlainText(convertToPlainText(tree))
}

function convertToSpeech(node: MmlNode | undefined, language: Language): string {
  if (!node || node.kind === 'mspace') return ''
  const getWord = (name: Parameters<typeof getStructureWord>[0]) => getStructureWord(name, language)
  if (node.isToken) {
    const text = getTokenText(node)
    const structure = (
      { '→': 'gives', '⟶': 'gives', '◻': 'blank', '□': 'blank', '!': 'factorial' } as const
    )[text]
    if (structure) return ` ${getWord(structure)} `
    if (/^[{}]$/.test(text)) return ' '
    if (node.kind === 'mn' || text === ',') return text
    return ` ${localizeText(FUNCTION_WORDS[text] ?? text, language)} `
  }
  const parts = node.childNodes.map((child) => convertToSpeech(child as MmlNode, language))
  const [first = '', second = '', third = ''] = parts.map((part) => part.trim())
  switch (node.kind) {
    case 'mfrac':
      return /^\d+$/.test(first) && /^\d+$/.test(second)
        ? ` ${speakFraction(Number(first), Number(second), language)} `
        : ` ${first}, ${getWord('over')} ${second}, `
    case 'msqrt':
      return ` √ ${first}, `
    case 'mroot':
      return ` ${getWord('root')} ${second}, ${first}, `
    case 'msup':
      if (SIGNED_SUPERSCRIPT.test(second)) return ` ${first} ${second}, `
      return ` ${first}${{ 2: '²', 3: '³', '′': '′', '″': '″', '∘': '°' }[second] ?? ` ${getWord('power')} ${second},`} `
    case 'msub':
    case 'munder':
      return second.includes(getWord('gives'))
        ? ` ${first} ${getWord('when')} ${second.replace(getWord('gives'), getWord('tendsTo'))}, `
        : ` ${first} ${second} `
    case 'msubsup':
    case 'munderover':
      return /[∫∑\]]/.test(first)
        ? ` ${first} ${getWord('from')} ${second} ${getWord('to')} ${third}, `
        : ` ${first} ${second} ${third} `
    case 'mover': {
      const accent = convertToPlainText(node.childNodes[1] as MmlNode).trim()
      return ` ${getWord(ACCENT_WORDS[accent as keyof typeof ACCENT_WORDS] ?? 'bar')} ${first} `
    }
    case 'mtable':
      return parts.join(' ; ')
    default:
      return parts.join('')
  }
}

export function getFormulaSpeech(tree: MmlNode, language: Language): string {
  const open = getStructureWord('open', language)
  const close = getStructureWord('close', language)
  const words = collapseSpaces(convertToSpeech(tree, language))
    .replace(/\|([^|]+)\|/g, `${getStructureWord('absolute', language)} $1,`)
    // Parentheses are spoken only where they group a sum.
    .replace(/\(( [^()]+[+−][^()]*)\)/g, `${open} $1, ${close},`)
  return collapseSpaces(speakText(words, language, true))
    .replace(/,+$/, '')
    .replace(/,{2,}/g, ',')
}
