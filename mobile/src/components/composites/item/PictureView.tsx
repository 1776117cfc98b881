import type { ReactElement } from 'react'

import { SvgImage } from '@/components/primitives/SvgImage'

import { useContentSource } from './ItemContent'

export interface PictureViewProps {
  pictureId: string | undefined
  maxWidth: number
  maxHeight: number
  /** How far the picture may grow beyond its natural size. */
  maxScale?: number
  color?: string
  accessibilityLabel?: string
}

export function PictureView({
  pictureId,
  maxWidth,
  maxHeight,
  maxScale = 1.25,
  ...imageProps
}: PictureViewProps): ReactElement | null {
  const picture = useContentSource().pictures[pictureId ?? '']
  if (!picture) return null
  const scale = Math.min(maxScale, maxWidth / picture.width, maxHeight / picture.height)
  return (
    <SvgImage
      {...imageProps}
      svg={picture.svg}
      width={picture.width * scale}
      height={picture.height * scale}
    />
  )
}
