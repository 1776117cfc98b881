import { Resvg } from '@resvg/resvg-js'
import { describe, expect, it } from 'vitest'

import { measureText } from './outlines'
import { renderPicture } from './render-picture'
import { MAX_PICTURE_WIDTH } from './svg'

const SOURCES = [
  'butterfly',
  'flag/ma',
  ['sun', 'cloud', 'sun', 'cloud', 'sun', 'cloud', '?'],
  { type: 'text', text: 'مَدْرَسَةٌ' },
  { type: 'flow', steps: ['herb', 'أرنب صغير', '?'] },
  {
    type: 'timeline',
    events: [
      [788, 'الأدارسة'],
      [1062, '?'],
    ],
  },
  {
    type: 'table',
    rows: [
      ['Ω', 'Δt'],
      ['10⁻³', 'H₂O'],
    ],
  },
  {
    type: 'barChart',
    bars: [
      ['أ', 4],
      ['ب', '7,5'],
    ],
  },
  { type: 'circuit', branches: [['battery', 'openSwitch'], ['lamp'], ['motor']] },
  {
    type: 'graph',
    x: [-3, 3],
    y: [-2, 2],
    curves: [
      [
        [-3, -9],
        [0, 0],
        [3, 9],
      ],
    ],
  },
]

describe('renderPicture', () => {
  it.each(SOURCES.map((source) => [source]))(
    'draws %j with outlines only, within the maximum width',
    (source) => {
      const { svg, width } = renderPicture(source, 'ar')

      const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render()

      expect(pixels.some((channel) => channel > 0)).toBe(true)
      expect(svg).not.toMatch(/<text|<style|<filter|class=/)
      expect(width).toBeLessThanOrEqual(MAX_PICTURE_WIDTH)
    },
  )

  it.each([
    [{ type: 'pie' }, 'unknown type "pie"'],
    [{ type: 'counters', icon: 'egg', count: 500 }, 'count'],
    [{ type: 'figure', points: { A: [0, 0], B: [1, 1] }, segments: ['AC'] }, 'unknown point "C"'],
    ['drawing/science/absent', 'does not exist'],
  ])('rejects %j', (source, expected) => {
    expect(() => renderPicture(source, 'fr')).toThrow(expected)
  })

  it('joins Arabic letters, which makes a word narrower than its isolated letters', () => {
    expect(measureText('ببب')).toBeLessThan(2 * measureText('ب'))
  })
})
