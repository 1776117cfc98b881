import { colors } from '@fanous/design-tokens'
import { formatAccessCode, type Language, splitIntoChunks } from '@fanous/domain'

import { createTranslate } from '@/i18n/defineMessages'
import { getDirection } from '@/lib/textDirection'

import { codeMessages } from './messages'

/** Three columns of seven. The margins are padding, because iOS does not apply those of `@page`. */
const CARDS_PER_PAGE = 21

export interface CodeCard {
  displayName: string
  code: string
}

export interface CodeSheet {
  schoolName: string
  className: string
  cards: CodeCard[]
  language: Language
  /** A TrueType font that covers Arabic and Latin. The print engine cannot load the app's fonts. */
  fontBase64: string
  logoSvg: string
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** `<bdi>` keeps a name in one script from reordering its neighbours in the other. */
function isolate(text: string): string {
  return `<bdi>${escapeHtml(text)}</bdi>`
}

function createStyles({ fontBase64, logoSvg }: CodeSheet): string {
  const logoFile = logoSvg.replace('<svg', '<svg xmlns="http://www.w3.org/2000/svg"')
  return `
    @font-face { font-family: Sheet; src: url(data:font/ttf;base64,${fontBase64}); }
    @page { size: A4; margin: 0; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body { font: 9pt/1.3 Sheet, sans-serif; color: ${colors.text.default}; }
    section { padding: 10mm 10mm 0; }
    section + section { break-before: page; }
    header { display: flex; align-items: center; gap: 3mm; height: 17mm; margin-bottom: 2mm; }
    header div { flex: 1; min-width: 0; }
    h1 { font-size: 14pt; font-weight: normal; line-height: 1.5; }
    h1, .class { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    p, .class { color: ${colors.text.muted}; }
    .logo { flex: none; width: 10mm; height: 13mm; background: url("data:image/svg+xml,${encodeURIComponent(logoFile)}") center / contain no-repeat; }
    .cards { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); padding: 0.3mm; }
    .card { display: flex; flex-direction: column; justify-content: space-between; height: 34mm; margin: -0.15mm; padding: 2.5mm 3.5mm 2mm; border: 0.3mm dashed ${colors.borderStrong}; background: ${colors.surface}; break-inside: avoid; }
    .student { display: flex; align-items: center; gap: 2.5mm; height: 14mm; }
    .student .logo { width: 7.5mm; height: 10mm; }
    .student div { min-width: 0; }
    .name { font-size: 11pt; line-height: 1.25; overflow-wrap: anywhere; }
    .class { font-size: 8pt; line-height: 1.5; }
    .code { padding-top: 1mm; border-radius: 2.5mm; background: ${colors.brand.tint}; color: ${colors.brand.text}; font-size: 19pt; letter-spacing: 0.6mm; word-spacing: 1.5mm; text-align: center; white-space: nowrap; }
    .card p { font-size: 7.5pt; text-align: center; }`
}

/** Returns a self-contained HTML document of cut-out cards, one for each student. */
export function renderCodeSheet(sheet: CodeSheet): string {
  const { schoolName, className, cards, language } = sheet
  const t = createTranslate(codeMessages, language)
  const renderCard = ({ displayName, code }: CodeCard): string => `
    <div class="card">
      <div class="student">
        <span class="logo"></span>
        <div><div class="name">${isolate(displayName)}</div><div class="class">${isolate(className)}</div></div>
      </div>
      <div class="code" dir="ltr">${escapeHtml(formatAccessCode(code))}</div>
      <p>${t('cardHelp')}</p>
    </div>`
  const pages = splitIntoChunks(cards, CARDS_PER_PAGE).map(
    (pageCards, index, allPages) => `
    <section>
      <header>
        <span class="logo"></span>
        <div><h1>${isolate(className)} · ${isolate(schoolName)}</h1><p>${t('sheetHelp')}</p></div>
        <p dir="ltr">${index + 1} / ${allPages.length}</p>
      </header>
      <div class="cards">${pageCards.map(renderCard).join('')}</div>
    </section>`,
  )
  return `<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head><meta charset="utf-8"><title>${t('title')}</title><style>${createStyles(sheet)}</style></head>
      <body>${pages.join('')}</body>
    </html>`
}
