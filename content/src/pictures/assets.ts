import { existsSync, readFileSync } from 'node:fs'

import { colors } from '@fanous/design-tokens'
import type { Language } from '@fanous/domain'
import { DOMParser, XMLSerializer } from '@xmldom/xmldom'

import { requirePackage, resolveContentPath } from '../paths'
import { localizeText } from '../text/localize'
import { createLazy } from '../utilities'
import { drawText, formatLabel } from './outlines'
import { type Drawing, drawRectangle, INK, MAX_PICTURE_WIDTH, translate } from './svg'

const EMOJI_VIEW_BOX_SIZE = 32
/** What react-native-svg's SvgXml does not draw on every platform. */
const UNSUPPORTED_SVG = /<(?:text|style|filter|image|script|foreignObject)\b| class=/

const getAllowlist = createLazy(
  () => new Set(readFileSync(resolveContentPath('emoji-allowlist.txt'), 'utf8').trim().split('\n')),
)
const getEmojiSet = createLazy(
  (): Record<string, { body: string }> =>
    requirePackage('@iconify-json/fluent-emoji-flat/icons.json').icons,
)

function isEmojiName(name: string): boolean {
  return getAllowlist().has(name)
}

export function drawEmoji(name: string, size: number): Drawing {
  const emoji = isEmojiName(name) && getEmojiSet()[name]
  if (!emoji) throw new Error(`"${name}" is not in emoji-allowlist.txt`)
  return {
    body: translate(emoji.body, 0, 0, size / EMOJI_VIEW_BOX_SIZE),
    width: size,
    height: size,
  }
}

function findInheritedAttribute(element: Element, name: string): string | undefined {
  const parent = element.parentNode as Element | null
  return (
    element.getAttribute(name) ||
    (parent?.tagName ? findInheritedAttribute(parent, name) : undefined)
  )
}

function convertTextElement(element: Element, language: Language): string {
  const size = parseFloat(findInheritedAttribute(element, 'font-size') ?? '16')
  const text = formatLabel(localizeText(element.textContent?.trim() ?? '', language), language)
  const outlines = drawText(
    text,
    [Number(element.getAttribute('x')), Number(element.getAttribute('y')) - size * 0.31],
    { size, color: findInheritedAttribute(element, 'fill')?.replace('none', INK) },
  )
  return `<g stroke="none" transform="${element.getAttribute('transform') || 'scale(1)'}">${outlines}</g>`
}

function loadSvgFile(file: string, width: number, language: Language): Drawing {
  const parser = new DOMParser({
    errorHandler: (_level: string, message: string) => {
      throw new Error(`invalid SVG in ${file}: ${message}`)
    },
  })
  const root = parser.parseFromString(readFileSync(file, 'utf8'), 'image/svg+xml').documentElement
  const [left = 0, top = 0, boxWidth, boxHeight] = (root.getAttribute('viewBox') ?? '')
    .split(/[ ,]+/)
    .map(Number)
  if (!boxWidth || !boxHeight) throw new Error(`${file} has no viewBox`)
  for (const element of Array.from(root.getElementsByTagName('text'))) {
    const outlines = parser.parseFromString(convertTextElement(element, language), 'text/xml')
    element.parentNode?.replaceChild(outlines.documentElement, element)
  }
  const body = new XMLSerializer()
    .serializeToString(root)
    .replace(
      /^<svg([^>]*)>/,
      (_, attributes: string) =>
        `<g${attributes.replace(/ (?:viewBox|width|height|id)="[^"]*"/g, '')}>`,
    )
    .replace(/<\/svg>$/, '</g>')
    .replace(/ xmlns(?::\w+)?="[^"]*"|<!--.*?-->|(?<=>)\s+(?=<)/gs, '')
    .replaceAll('xlink:href', 'href')
  const unsupported = UNSUPPORTED_SVG.exec(body)
  if (unsupported)
    throw new Error(`${file} uses ${unsupported[0].trim()}, which the app cannot draw`)
  const scale = width / boxWidth
  return {
    body: translate(body, -left * scale, -top * scale, scale),
    width,
    height: boxHeight * scale,
  }
}

function drawFlag(countryCode: string, width: number, language: Language): Drawing {
  const directory = requirePackage
    .resolve('flag-icons/package.json')
    .replace('package.json', 'flags/4x3')
  const file = `${directory}/${countryCode}.svg`
  if (!existsSync(file)) throw new Error(`unknown flag "${countryCode}"`)
  const flag = loadSvgFile(file, width, language)
  const frame = drawRectangle(0, 0, flag.width, flag.height, {
    fill: 'none',
    stroke: colors.border,
    'stroke-width': 2,
  })
  return { ...flag, body: flag.body + frame }
}

export function isAssetName(name: string): boolean {
  return isEmojiName(name) || /^(?:flag|drawing)\/[\w/-]+$/.test(name)
}

/** Draws an emoji, `flag/<code>` or `drawing/<path>`, at `width` or else at its natural size. */
export function drawAsset(name: string, language: Language, width?: number): Drawing {
  if (!isAssetName(name) || isEmojiName(name)) return drawEmoji(name, width ?? 112)
  if (name.startsWith('flag/')) return drawFlag(name.slice('flag/'.length), width ?? 160, language)
  const file = resolveContentPath('drawings', `${name.slice('drawing/'.length)}.svg`)
  if (!existsSync(file)) throw new Error(`${file} does not exist`)
  return loadSvgFile(file, width ?? MAX_PICTURE_WIDTH - 20, language)
}
