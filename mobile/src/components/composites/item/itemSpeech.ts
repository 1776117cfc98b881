import type { Item, Language, RichText } from '@fanous/domain'

import type { SpokenPart } from '@/services/narrator'

export function toSpokenPart(content: RichText, language: Language): SpokenPart {
  return { text: content.spokenText ?? content.text, language }
}

export function getOptionPartKey(item: Item, optionIndex: number): string {
  return `${item.id}/${optionIndex}`
}

/** Returns the prompt, the passage and the options, in the order in which they are shown. */
export function listItemParts(item: Item, optionOrder: number[], language: Language): SpokenPart[] {
  const parts = [
    { ...toSpokenPart(item.prompt, language), recordingTargetId: item.id },
    ...(item.passage ? [toSpokenPart(item.passage, language)] : []),
  ]
  if (item.audioOnlyText) parts.push({ text: item.audioOnlyText, language })
  if (item.muteOptions) return parts

  const optionParts = optionOrder.flatMap((index) => {
    const option = item.options[index]
    return option ? { ...toSpokenPart(option, language), key: getOptionPartKey(item, index) } : []
  })
  if (item.kind !== 'tapword') return [...parts, ...optionParts]
  return [...parts, { text: optionParts.map(({ text }) => text).join(' '), language }]
}
