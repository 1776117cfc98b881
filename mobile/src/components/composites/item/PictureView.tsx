import type { ReactElement } from 'react'

import { SvgImage } from '@/components/primitives/SvgImage'
import { useAfterPaint } from '@/hooks/useAfterPaint'

import { useContentSource } from './ItemContent'

const EMPTY_SVG = '<svg/>'

export interface PictureViewProps {
  pictureId: string | undefined
  maxWidth: number
  maxHeight: number
  /** How far the picture may grow beyond its natural size. */
  maxScale?: number
  /** Holds the picture's space for one frame before drawing it. */
  isDeferred?: boolean
  color?: string
  accessibilityLabel?: string
}

export function PictureView({
  pictureId,
  maxWidth,
  maxHeight,
  maxScale = 1.25,
  isDeferred = false,
  ...imageProps
}: PictureViewProps): ReactElement | null {
  const picture = useContentSource().pictures[pictureId ?? '']
  const isDrawn = useAfterPaint(true, !isDeferred)
  if (!picture) return null
  const scale = Math.min(maxScale, maxWidth / picture.width, maxHeight / picture.height)
  return (
    <SvgImage
      {...imageProps}
      svg={isDrawn ? picture.svg : EMPTY_SVG}
      width={picture.width * scale}
      height={picture.height * scale}
    />
  )
}
