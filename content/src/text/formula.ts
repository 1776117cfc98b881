import { FORMULA_FONT_SIZE, type Picture } from '@fanous/domain'
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js'

import { requirePackage } from '../paths'
import { assertNoNestedSvg, MAX_PICTURE_WIDTH, roundCoordinate } from '../pictures/svg'
import { createLazy, memoize } from '../utilities'

export interface Formula {
  picture: Picture
  /** The MathML tree, from which the plain and spoken forms are derived. */
  tree: MmlNode
}

/** A wider formula would be scaled below a legible size. */
const MAX_FORMULA_WIDTH = 440
/** MathJax measures in thousandths of an em. */
const UNITS_PER_DP = 1000 / FORMULA_FONT_SIZE
const AXIS_HEIGHT = 250
/** Thickens the glyphs towards the weight of the app's typeface. */
const STROKE_WIDTH = 22

const getMathJax = createLazy(() => {
  const load = (name: string) => requirePackage(`@mathjax/src/js/${name}.js`)
  const { mathjax } = load('mathjax')
  mathjax.asyncLoad = requirePackage
  mathjax.asyncIsSynchronous = true
  load('input/tex/base/BaseConfiguration')
  load('input/tex/ams/AmsConfiguration')
  const adaptor = load('adaptors/liteAdaptor').liteAdaptor()
  load('handlers/html').RegisterHTMLHandler(adaptor)
  const document = mathjax.document('', {
    InputJax: new (load('input/tex').TeX)({
      packages: ['base', 'ams'],
      formatError: (_: unknown, error: Error) => {
        throw new Error(`invalid TeX: ${error.message}`)
      },
    }),
    OutputJax: new (load('output/svg').SVG)({ fontCache: 'none' }),
  })
  const { STATE } = load('core/MathItem')
  return {
    parse: (tex: string): MmlNode => document.convert(tex, { display: true, end: STATE.CONVERT }),
    render: (tex: string): string => adaptor.innerHTML(document.convert(tex, { display: true })),
  }
})

/**
 * MathJax draws the middle of a stretched arrow or brace 1.5 times too long and clips it with a nested
 * `<svg>`, which react-native-svg lays out as a separate view. Scaling it to fit needs no clipping.
 */
function flattenNestedSvg(markup: string): string {
  return markup.replace(/<svg( [^>]*)>(.*?)<\/svg>/g, (_, attributes: string, body: string) => {
    const readNumbers = (name: string): number[] =>
      new RegExp(` ${name}="([^"]+)"`).exec(attributes)?.[1]?.split(' ').map(Number) ?? []
    const [[x = 0], [y = 0]] = [readNumbers('x'), readNumbers('y')]
    const [left = 0, top = 0, width = 0, height = 0] = readNumbers('viewBox')
    const scale = body.includes('scale(1,') ? '1 0.667' : '0.667 1'
    const target = [x + width / 2, y + height / 2].map(Math.round)
    const center = [-left - width / 2, -top - height / 2].map(Math.round)
    return `<g transform="translate(${target.join(' ')}) scale(${scale}) translate(${center.join(' ')})">${body}</g>`
  })
}

/** Pads the picture so that its vertical center is the math axis, which aligns it with text. */
function createFormulaPicture(markup: string): Picture {
  const [left = 0, top = 0, boxWidth = 0, boxHeight = 0] =
    /viewBox="([^"]+)"/.exec(markup)?.[1]?.split(' ').map(Number) ?? []
  const halfHeight = Math.max(-AXIS_HEIGHT - top, top + boxHeight + AXIS_HEIGHT) + STROKE_WIDTH
  const box = [
    left - STROKE_WIDTH,
    -AXIS_HEIGHT - halfHeight,
    boxWidth + 2 * STROKE_WIDTH,
    2 * halfHeight,
  ].map(Math.round)
  const naturalWidth = (boxWidth + 2 * STROKE_WIDTH) / UNITS_PER_DP
  if (naturalWidth > MAX_FORMULA_WIDTH) {
    throw new Error(
      `formula is ${Math.round(naturalWidth)} dp wide, above ${MAX_FORMULA_WIDTH}: split it`,
    )
  }
  const scale = Math.min(1, MAX_PICTURE_WIDTH / naturalWidth)
  const body = flattenNestedSvg(markup.replace(/^<svg[^>]*>|<\/svg>$/g, ''))
    .replace(/ (?:data-[\w-]+|style|class)="[^"]*"/g, '')
    .replace('stroke-width="0"', `stroke-width="${STROKE_WIDTH}"`)
    .replaceAll('<line ', '<line stroke-width="60" ')
    .replace(/<path d=""[^>]*><\/path>/g, '')
    .replace(/><\/(?:path|rect)>/g, '/>')
    .replace(/<g( transform="[^"]*")?><path (d="[^"]*")\/><\/g>/g, '<path$1 $2/>')
  assertNoNestedSvg(body)
  return {
    svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${box.join(' ')}">${body}</svg>`,
    width: roundCoordinate(naturalWidth * scale),
    height: roundCoordinate(((2 * halfHeight) / UNITS_PER_DP) * scale),
  }
}

/** Throws on invalid TeX, and on characters that have no outline in the math font. */
export const typesetFormula = memoize((source): Formula => {
  const tex = source
    .replace(/_{3,}/g, '\\square ')
    .replace(/(?<=\d),(?=\d)/g, '{,}')
    .replaceAll('\u00A0', '\\,')
  if (/[\u0600-\u06FF]/.test(tex)) throw new Error(`TeX must not contain Arabic: "${source}"`)
  const markup = getMathJax().render(tex)
  if (markup.includes('<text')) throw new Error(`TeX has a character outside the font: "${source}"`)
  return { picture: createFormulaPicture(markup), tree: getMathJax().parse(tex) }
})
