import type { TextSpan } from '@fanous/domain'

/** A line break, a run of spaces, or a word, inside which an isolated left-to-right run stays whole. */
const TOKEN = /\n| +|(?:\u2066[^\u2069]*\u2069|[^ \n])+/g

/** Splits spans into lines of words. A word holds the spans that no space separates. */
export function splitIntoWords(spans: TextSpan[]): TextSpan[][][] {
  let word: TextSpan[] = []
  let line = [word]
  const lines = [line]
  for (const span of spans) {
    const isDivisible = span.type === 'text' || span.type === 'emphasis'
    for (const text of isDivisible ? (span.text.match(TOKEN) ?? []) : [span.text]) {
      if (!isDivisible || !/^[ \n]/.test(text)) {
        word.push({ ...span, text })
        continue
      }
      if (text === '\n') lines.push((line = []))
      line.push((word = []))
    }
  }
  return lines.map((words) => words.filter((spansOfWord) => spansOfWord.length > 0))
}
