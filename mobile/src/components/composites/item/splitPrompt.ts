import type { RichText, TextSpan } from '@fanous/domain'

import { hasFormula } from './textLayout'

function toRichText(spans: TextSpan[]): RichText {
  const filledSpans = spans.filter(({ type, text }) => type === 'formula' || text !== '')
  return { text: filledSpans.map(({ text }) => text).join(''), spans: filledSpans }
}

/** Splits a prompt at its first line break, into the guide's words and the sum or sentence to work on. */
export function splitPrompt(prompt: RichText): { lead: RichText; body?: RichText } {
  const spans = prompt.spans ?? [{ type: 'text', text: prompt.text }]
  const spanIndex = spans.findIndex(({ type, text }) => type === 'text' && text.includes('\n'))
  const span = spans[spanIndex]
  if (!span) return { lead: prompt }
  const breakIndex = span.text.indexOf('\n')
  const lead = toRichText([
    ...spans.slice(0, spanIndex),
    { ...span, text: span.text.slice(0, breakIndex) },
  ])
  const body = toRichText([
    { ...span, text: span.text.slice(breakIndex + 1) },
    ...spans.slice(spanIndex + 1),
  ])
  // A formula has no readable text of its own, so its part carries the spoken form of the prompt.
  const addSpokenText = (part: RichText): RichText =>
    hasFormula(part) ? { ...part, spokenText: prompt.spokenText } : part
  return { lead: addSpokenText(lead), body: addSpokenText(body) }
}
