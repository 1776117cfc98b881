import { type SkillStatus, toMasteryPercent } from '@fanous/domain'
import { type ReactElement, useId } from 'react'

import { SvgImage } from '@/components/primitives/SvgImage'

import { SKILL_NODE_DRAWINGS } from './skillNodeDrawings.gen'

/** In drawing units: the length of the ring, and the top and bottom of the glass. */
const RING_LENGTH = 252
const GLASS_TOP = 43
const GLASS_BOTTOM = 81

/** The drawing is made at a mastery of 0.5; this sets its ring and its light to another value. */
function drawInProgress(mastery: number, clipId: string): string {
  const ratio = toMasteryPercent(mastery) / 100
  return SKILL_NODE_DRAWINGS.in_progress
    .replace(
      'stroke-dasharray="126 252"',
      `stroke-dasharray="${ratio * RING_LENGTH} ${RING_LENGTH}"`,
    )
    .replace('y="62"', `y="${GLASS_BOTTOM - ratio * (GLASS_BOTTOM - GLASS_TOP)}"`)
    .replaceAll('mastery-clip', clipId)
}

export function SkillNode({
  status,
  mastery = 0,
  size,
}: {
  status: SkillStatus
  mastery?: number
  size: number
}): ReactElement {
  const clipId = `clip-${useId().replace(/\W/g, '')}`
  return (
    <SvgImage
      svg={status === 'in_progress' ? drawInProgress(mastery, clipId) : SKILL_NODE_DRAWINGS[status]}
      width={size}
    />
  )
}

/** The lit lamp of the app's logo. */
export function LogoMark({ height }: { height: number }): ReactElement {
  return <SvgImage svg={SKILL_NODE_DRAWINGS.logo} width={height * 0.75} height={height} />
}
