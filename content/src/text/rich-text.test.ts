import type { Language } from '@fanous/domain'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { localizeText, splitLanguages } from './localize'
import { compileText, type TextContext } from './rich-text'

const compile = (text: string, language: Language) => compileText(text, { language, pictures: {} })

describe('splitLanguages', () => {
  it('ignores a bar inside code', () => {
    expect(splitLanguages('رمز `a | b` | Le code `a | b` | The code `a | b`').fr).toBe(
      'Le code `a | b`',
    )
  })

  it('gives a picture prefix to every language', () => {
    expect(localizeText(':cow: بقرة | une vache | a cow', 'en')).toBe(':cow: a cow')
  })

  it.each([
    ['une vache | a cow', 'expected 3 languages'],
    ['une vache | بقرة | a cow', 'expected the order'],
  ])('rejects "%s"', (text, expected) => {
    expect(() => splitLanguages(text)).toThrow(expected)
  })
})

describe('compileText', () => {
  it.each<[string, Language, string]>([
    ["Où est l'école ?", 'fr', 'Où est l’école\u00A0?'],
    ['There are 12 345 people', 'en', 'There are 12\u00A0345 people'],
    ['الناتج $8 - 3$ صحيح', 'ar', 'الناتج \u20668\u00A0−\u00A03\u2069 صحيح'],
    ['طوله 12 cm فقط', 'ar', 'طوله \u206612\u00A0cm\u2069 فقط'],
    ['-4', 'ar', '\u2066−4\u2069'],
    ['الحماية 1912-1956', 'ar', 'الحماية 1912-1956'],
  ])('typesets "%s"', (text, language, expected) => {
    expect(compile(text, language).text).toBe(expected)
  })

  it.each<[string, Language, string | undefined]>([
    ['$8 − 3 = ___$', 'fr', '8 moins 3 égale combien'],
    ['It weighs 1 kg, not 2.5 kg', 'en', 'It weighs 1 kilogram, not 2.5 kilograms'],
    ['$$\\frac{3}{4}$$', 'ar', '3 أرباع'],
    ['$$\\sqrt{x} + x^2$$', 'en', 'square root of x, plus x squared'],
    ['$O²⁻$', 'fr', 'O 2 moins'],
    ['$Al³⁺$', 'ar', 'Al 3 زائد'],
    ['$e⁻$', 'en', 'e minus'],
    ['$$Cu^{2+}$$', 'en', 'C u 2 plus'],
    ['$10⁻³$', 'en', '10 to the power minus 3'],
    ['$C + O₂ → CO₂$', 'fr', 'C plus O 2 donne CO 2'],
    ['$A → B → C$', 'en', 'A, B, C'],
    ['$2 N₂ + 4 H⁺$', 'en', '2 N 2 plus 4 H plus'],
    ['$C = 22 µF$', 'en', 'C equals 22 microfarads'],
    ['$L = 0,5 H$', 'fr', 'L égale 0,5 henry'],
    ['$q = 1.6 × 10⁻¹⁹ C$', 'en', 'q equals 1.6 times 10 to the power minus 19 coulombs'],
    ['Louis [[XIV::quatorze]]', 'fr', 'Louis quatorze'],
    ['Le 6/11/1975, dans les années 1990', 'fr', undefined],
  ])('speaks "%s"', (text, language, expected) => {
    expect(compile(text, language).spokenText).toBe(expected)
  })

  it.each<[string, Language, string]>([
    ['الناتج 8 - 3 = 5', 'ar', 'must be inside $…$'],
    ['Bonjour {name}', 'fr', 'unfilled placeholder {name}'],
    ['$$\\frac{1}$$', 'en', 'invalid TeX'],
    ['$$\\text{نصف}$$', 'ar', 'must not contain Arabic'],
    ['chant*ons*', 'fr', 'whole words'],
    ['a *bold word', 'en', 'unclosed *emphasis*'],
    ['عندي ٣ أقلام', 'ar', 'digits must be 0-9'],
  ])('rejects "%s"', (text, language, expected) => {
    expect(() => compile(text, language)).toThrow(expected)
  })

  it('keeps an Arabic conjunction in the span of its word', () => {
    expect(compile('الشمس وَ*القمر*', 'ar').spans?.at(-1)).toEqual({
      type: 'emphasis',
      text: 'وَالقمر',
    })
  })

  it('says which bounds of an interval are included', () => {
    expect(compile('$$]-2 ; 3]$$', 'fr').spokenText).toBe('intervalle de moins 2 exclu à 3 inclus')
  })

  it.each([
    ['arrow', '\\overrightarrow{ABC}'],
    ['brace', '\\begin{cases}x = 1 \\\\ y = 2 \\\\ z = 3\\end{cases}'],
  ])('typesets a stretched %s without a nested svg element', (_, tex) => {
    const context: TextContext = { language: 'fr', pictures: {} }
    compileText(`$$${tex}$$`, context)
    expect(Object.values(context.pictures)[0]?.svg.match(/<svg/g)).toHaveLength(1)
  })

  it('has spans that add up to its text, with balanced isolates', () => {
    const word = fc.constantFrom(
      'كَلِمَةٌ',
      '*مهم*',
      '$x + 1$',
      '`print(x)`',
      '$$\\frac{1}{2}$$',
      '___',
      '12 cm',
    )
    fc.assert(
      fc.property(fc.array(word, { maxLength: 6 }), (words) => {
        const { text, spans = [{ text }] } = compile(['نص', ...words].join(' '), 'ar')
        expect(spans.map((span) => span.text).join('')).toBe(text)
        expect(text.replace(/\u2066[^\u2066\u2069]*\u2069/g, '')).not.toMatch(/[\u2066\u2069]/)
      }),
      { seed: 1 },
    )
  })
})
