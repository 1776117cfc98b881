import { colors, type ColorScale } from '@fanous/design-tokens'
import type { Badge, BadgeCriteriaType } from '@fanous/domain'
import books from '@iconify-icons/fluent-emoji-flat/books'
import bookmark from '@iconify-icons/fluent-emoji-flat/bookmark'
import camel from '@iconify-icons/fluent-emoji-flat/camel'
import candle from '@iconify-icons/fluent-emoji-flat/candle'
import castle from '@iconify-icons/fluent-emoji-flat/castle'
import comet from '@iconify-icons/fluent-emoji-flat/comet'
import compass from '@iconify-icons/fluent-emoji-flat/compass'
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon'
import feather from '@iconify-icons/fluent-emoji-flat/feather'
import fire from '@iconify-icons/fluent-emoji-flat/fire'
import fullMoon from '@iconify-icons/fluent-emoji-flat/full-moon'
import gemStone from '@iconify-icons/fluent-emoji-flat/gem-stone'
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star'
import graduationCap from '@iconify-icons/fluent-emoji-flat/graduation-cap'
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb'
import oldKey from '@iconify-icons/fluent-emoji-flat/old-key'
import openBook from '@iconify-icons/fluent-emoji-flat/open-book'
import palmTree from '@iconify-icons/fluent-emoji-flat/palm-tree'
import ringedPlanet from '@iconify-icons/fluent-emoji-flat/ringed-planet'
import rocket from '@iconify-icons/fluent-emoji-flat/rocket'
import scroll from '@iconify-icons/fluent-emoji-flat/scroll'
import mountain from '@iconify-icons/fluent-emoji-flat/snow-capped-mountain'
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles'
import star from '@iconify-icons/fluent-emoji-flat/star'
import sun from '@iconify-icons/fluent-emoji-flat/sun'
import trophy from '@iconify-icons/fluent-emoji-flat/trophy'
import worldMap from '@iconify-icons/fluent-emoji-flat/world-map'
import type { ReactElement } from 'react'

import type { EmojiData } from '@/components/primitives/Emoji'
import { SvgImage } from '@/components/primitives/SvgImage'
import { createStarPoints } from '@/lib/shapes'

/** Each criterion's pictures, with the lowest threshold that shows each. */
const MEDAL_STYLES: Record<
  BadgeCriteriaType,
  { scale: ColorScale; pictures: [number, EmojiData][] }
> = {
  points: {
    scale: colors.accent,
    pictures: [
      [0, sparkles],
      [250, star],
      [1000, glowingStar],
      [2500, comet],
      [5000, gemStone],
      [10000, ringedPlanet],
      [25000, rocket],
    ],
  },
  streak: {
    scale: colors.warning,
    pictures: [
      [0, candle],
      [7, fire],
      [14, crescentMoon],
      [30, fullMoon],
      [60, camel],
      [100, palmTree],
      [200, sun],
    ],
  },
  mastered_skills: {
    scale: colors.subject.arabic,
    pictures: [
      [0, lightBulb],
      [3, oldKey],
      [5, compass],
      [10, castle],
      [20, mountain],
      [40, trophy],
      [75, graduationCap],
    ],
  },
  stories_read: {
    scale: colors.subject.coding,
    pictures: [
      [0, openBook],
      [2, bookmark],
      [3, feather],
      [5, scroll],
      [8, worldMap],
      [12, books],
    ],
  },
}

const LOCKED_SCALE = { fill: colors.border, edge: colors.border }

function drawMedal({ type, threshold }: Badge['criteria'], isEarned: boolean): string {
  const { scale, pictures } = MEDAL_STYLES[type]
  const picture = pictures.filter(([lowestThreshold]) => lowestThreshold <= threshold).pop()?.[1]
  const { fill, edge } = isEarned ? scale : LOCKED_SCALE
  const ribbon = isEarned ? colors.subject.arabic.edge : colors.border
  const drawStar = (centerY: number, color: string): string =>
    `<polygon points="${createStarPoints(50, centerY, 39)}" fill="${color}" stroke="${color}" stroke-width="6" stroke-linejoin="round"/>`
  return [
    '<svg viewBox="0 0 100 100">',
    `<path d="M33 68l-10 24 13-3 6 10 9-24zM67 68l10 24-13-3-6 10-9-24z" fill="${ribbon}"/>`,
    drawStar(46, edge),
    drawStar(43, fill),
    `<circle cx="50" cy="43" r="26" fill="${isEarned ? colors.surfaceInverse : colors.surfaceMuted}" stroke="${colors.surface}" stroke-width="3.5"/>`,
    `<g transform="translate(33 26) scale(1.06)" opacity="${isEarned ? 1 : 0.4}">${picture?.body}</g>`,
    '</svg>',
  ].join('')
}

export function BadgeMedal({
  badge,
  isEarned = true,
  size,
}: {
  badge: Pick<Badge, 'criteria'>
  isEarned?: boolean
  size: number
}): ReactElement {
  return <SvgImage svg={drawMedal(badge.criteria, isEarned)} width={size} />
}
