import type { ReactElement } from 'react'

import { SvgImage } from './SvgImage'

/** The default export of an `@iconify-icons/fluent-emoji-flat/<name>` module. */
export interface EmojiData {
  body: string
}

export function Emoji({ icon, size = 24 }: { icon: EmojiData; size?: number }): ReactElement {
  return <SvgImage svg={`<svg viewBox="0 0 32 32">${icon.body}</svg>`} width={size} />
}
