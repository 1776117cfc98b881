import fc from 'fast-check'
import Papa from 'papaparse'
import { describe, expect, test } from 'vitest'

import {
  ACCESS_CODE_ALPHABET,
  formatAccessCode,
  formatCsv,
  isAccessCodeValid,
  normalizeAccessCode,
  normalizeName,
  parseNumberAnswer,
  parseRoster,
} from '../src'

describe('parseRoster', () => {
  test.each([
    ['English headers', 'Last name,FIRST NAME,Gender\nTazi,Omar,M', ['Omar Tazi']],
    ['headers without accents', 'NOM;PRENOM\nTazi;Omar', ['Omar Tazi']],
    ['a full-name header', 'N°\tNoms & Prénoms\n1\tTazi Omar', ['Tazi Omar']],
    ['an Arabic full-name header', 'رت\tالاسم والنسب\n1\tسلمى الزروالي', ['سلمى الزروالي']],
    ['quoted cells', '"Nom complet","Ville"\n"Tazi, Omar","Rabat"', ['Tazi, Omar']],
    ['a stray delimiter', 'Nom,Prénom,Note\nTazi,Omar,a;b', ['Omar Tazi']],
    ['an unmatched quote', '"Salma\nOmar\nAya', ['Salma', 'Omar', 'Aya']],
    ['decomposed accents', 'Ai\u0308cha', ['Aïcha']],
    [
      'a mark sheet',
      'المادة :\tالرياضيات\nID\tرقم التلميذ\tإسم التلميذ\t\tتاريخ الإزدياد\tالفرض\n\t\t\t\t\tالنقطة\n9000001\tJ100000001\tالزروالي سلمى\t\t14-03-2013\t14,5',
      ['الزروالي سلمى'],
    ],
    [
      'mark sheet rows without a header',
      '9000001\tJ100000001\tالزروالي سلمى\t\t14-03-2013\t14,5',
      ['الزروالي سلمى'],
    ],
    [
      'reversed rows without a header',
      'فاس\t2017-03-14\tأنثى\tسلمى\tالزروالي\tJ100000001',
      ['الزروالي سلمى'],
    ],
    ['a birthplace after a serial date', 'Tazi Omar\t42808\tRabat', ['Tazi Omar']],
    [
      'a repeated header and a total',
      'Nom\tPrénom\nTazi\tOmar\nNom\tPrénom\nAlami\tAya\nTotal\t2',
      ['Omar Tazi', 'Aya Alami'],
    ],
    ['a title above a plain list', 'Liste des élèves 3A\n١- سلمى\n٢- يوسف', ['سلمى', 'يوسف']],
    [
      'chat messages',
      '[10/01/2027 09:12] Mme Alami: Salma\n[10/01/2027 09:13] Mme Alami: Omar',
      ['Salma', 'Omar'],
    ],
    [
      'several lines of names with commas',
      'Salma, Omar, Aya,\nYoussef, Hiba',
      ['Salma', 'Omar', 'Aya', 'Youssef', 'Hiba'],
    ],
    [
      'a spaced phone number and an address',
      'Omar +212 6 00 00 00 00\nAya aya_tazi@example.com',
      ['Omar', 'Aya'],
    ],
    [
      'dates with a month name',
      'Salma\t14 mars 2017\tFès\nOmar\tNov 2, 2017\tRabat\nAya\t25-déc.-16\nهبة\t٥ يناير ٢٠١٧\tسلا',
      ['Salma', 'Omar', 'Aya', 'هبة'],
    ],
    [
      'unseparated dates with a month name',
      'Salma 14 mars 2017\n1 Mai Tazi 2017\n2 Maya 2017\n3 Marwa 2016',
      ['Salma', 'Mai Tazi', 'Maya', 'Marwa'],
    ],
    [
      'a title above rows without a header',
      'École Al Amal\nJ100000001;Tazi;Omar\nJ100000002;Alami;Aya',
      ['Tazi Omar', 'Alami Aya'],
    ],
    ['a name without the details of the others', 'Salma\nOmar;2017-03-14', ['Salma', 'Omar']],
    ['an unnumbered name in a numbered list', '1;Salma\n2;Omar\nAya', ['Salma', 'Omar', 'Aya']],
    ['Markdown', '```csv\n# Groupe A\n1. **Salma**\n_Omar_\n```', ['Salma', 'Omar']],
    ['emoji', '✅ Salma 👩‍💻\n1️⃣ Omar❤️\nAya 👍🏽🇲🇦', ['Salma', 'Omar', 'Aya']],
  ])('reads %s', (_, text, expected) => {
    expect(parseRoster(text).names).toEqual(expected)
  })

  test('finds the names under a header in any column order, with any delimiter', () => {
    const columns = [
      ['Code Massar', 'J100000001'],
      ['Nom', 'El Amrani'],
      ['Prénom', 'Salma'],
      ['Sexe', 'F'],
      ['Date de naissance', '14/03/2017'],
      ['Lieu de naissance', 'Fès'],
    ]
    const columnsArbitrary = fc.shuffledSubarray(columns, { minLength: columns.length })
    fc.assert(
      fc.property(
        columnsArbitrary,
        fc.constantFrom('\t', ';', ','),
        fc.boolean(),
        (shuffled, delimiter, quotes) => {
          const rows = [0, 1].map((rowIndex) => shuffled.map((column) => column[rowIndex]))
          expect(parseRoster(Papa.unparse(rows, { delimiter, quotes })).names).toEqual([
            'Salma El Amrani',
          ])
        },
      ),
    )
  })

  test('returns only normalized names without digits, for any text', () => {
    const unit = fc.oneof(
      fc.constantFrom('\n', '\t', ';', ',', '"', ' ', '7', 'Nom', 'سلمى'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    )
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) => {
        for (const name of parseRoster(text).names) {
          expect(name).toBe(normalizeName(name))
          expect(name).toMatch(/^\D+$/)
        }
      }),
    )
  })
})

describe('formatCsv', () => {
  test('starts with a byte order mark and uses semicolons in Arabic', () => {
    expect(formatCsv([['سلمى', 78, null]], 'ar')).toBe('\ufeff"سلمى";78;\r\n')
  })

  test('never writes a cell that starts like a formula', () => {
    fc.assert(
      fc.property(fc.constantFrom('=', '+', '-', '@', ' =', '\t'), fc.string(), (prefix, text) => {
        const { data } = Papa.parse<string[]>(formatCsv([[prefix + text]], 'en'), {
          delimiter: ',',
          newline: '\r\n',
        })
        expect(data[0]).toEqual([`'${prefix}${text}`])
      }),
    )
  })
})

test('parseNumberAnswer returns the canonical form of any padded decimal', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e8, max: 1e8 }), (hundredths) => {
      const value = hundredths / 100
      expect(parseNumberAnswer(` ${value.toFixed(4).replace('.', ',')} `)).toBe(String(value))
    }),
  )
})

describe('access codes', () => {
  test('a formatted code typed in lower case normalizes to itself', () => {
    const codeArbitrary = fc.string({
      unit: fc.constantFrom(...ACCESS_CODE_ALPHABET),
      minLength: 8,
      maxLength: 8,
    })
    fc.assert(
      fc.property(codeArbitrary, (code) => {
        const actual = normalizeAccessCode(formatAccessCode(code).toLowerCase())
        expect(actual).toBe(code)
        expect(isAccessCodeValid(actual)).toBe(true)
      }),
    )
  })

  test.each(['ABCDEFG', 'ABCDEFG0', 'ABCDEFGL'])('%s is invalid', (code) => {
    expect(isAccessCodeValid(code)).toBe(false)
  })
})
