import { memo } from 'react'
import { View } from 'react-native'
import { type JsxAST, parse, SvgAst } from 'react-native-svg'

const MAX_CACHED_DOCUMENTS = 300
const parsedDocuments = new Map<string, JsxAST | null>()

function parseCached(svg: string): JsxAST | null {
  if (!parsedDocuments.has(svg)) {
    if (parsedDocuments.size >= MAX_CACHED_DOCUMENTS) parsedDocuments.clear()
    parsedDocuments.set(svg, parse(svg))
  }
  return parsedDocuments.get(svg) ?? null
}

export interface SvgImageProps {
  svg: string
  width: number
  height?: number
  /** The value of `currentColor`. */
  color?: string
  /** Without a label, the image is decorative and screen readers skip it. */
  accessibilityLabel?: string
}

export const SvgImage = memo(function SvgImage({
  svg,
  width,
  height = width,
  color,
  accessibilityLabel,
}: SvgImageProps) {
  const accessibilityProps = accessibilityLabel
    ? ({ accessible: true, role: 'img', accessibilityLabel } as const)
    : { 'aria-hidden': true }
  return (
    <View {...accessibilityProps} style={{ width, height, pointerEvents: 'none' }}>
      <SvgAst ast={parseCached(svg)} override={{ width, height, color }} />
    </View>
  )
})
