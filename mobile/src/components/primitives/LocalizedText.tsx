import {
  colors,
  fontFamilies,
  type FontWeight,
  textStyles,
  type TextVariant,
} from '@fanous/design-tokens'
import { clsx } from 'clsx'
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { Platform, Text, type TextProps, useWindowDimensions } from 'react-native'

import { getDirectionMark, getScript, needsIsolation } from '@/lib/textDirection'

import { useDirection } from './DirectionView'

const MAX_FONT_SCALE = 1.5
/** In em. A hamza under a shadda and a damma rises above the line. */
const VOCALIZED_PADDING = 0.2
export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' })

export interface LocalizedTextProps extends TextProps {
  variant?: TextVariant
  weight?: FontWeight
  color?: string
  align?: 'start' | 'center' | 'end'
}

// On a phone, `left` and `right` alignment mean start and end.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' }

/** Returns the factor by which the system's font size setting enlarges a `LocalizedText`. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
}

/** Returns the height, in dp, of a `LocalizedText` that shows `text` on one line. */
export function getSingleLineHeight(text: string, variant: TextVariant, textScale: number): number {
  const { fontSize, lineHeight } = textStyles[variant]
  const script = getScript(text)
  const padding = script === 'vocalized' ? fontSize * VOCALIZED_PADDING : 0
  return lineHeight[script] * textScale + 2 * padding
}

function collectText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<TextProps>(child) ? collectText(child.props.children) : child))
    .join('')
}

/** All text goes through this component, which sets the font, direction and line height. */
export function LocalizedText({
  variant = 'body',
  weight,
  color = colors.text.default,
  align = 'start',
  className,
  style,
  children,
  ...textProps
}: LocalizedTextProps): ReactElement {
  const direction = useDirection()
  const token = textStyles[variant]
  const text = collectText(children)
  const script = getScript(text)
  const isIsolated = needsIsolation(text, direction)

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      className={clsx(ALIGNMENT_CLASSES[align], className)}
      style={[
        {
          color,
          fontFamily: fontFamilies[weight ?? token.weight],
          fontSize: token.fontSize,
          lineHeight: token.lineHeight[script],
          writingDirection: direction,
        },
        script === 'vocalized' && { paddingVertical: token.fontSize * VOCALIZED_PADDING },
        style,
      ]}
    >
      {isIsolated ? '\u2068' : getDirectionMark(text, direction) || null}
      {children}
      {isIsolated && '\u2069'}
    </Text>
  )
}

/** A styled run of whole words inside a `LocalizedText`. Android breaks joining at its edges. */
export function InlineText(props: TextProps): ReactElement {
  return <Text {...props} />
}
