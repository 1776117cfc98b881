import type { Schemas } from '@fanous/api-client'
import { colors, sizes } from '@fanous/design-tokens'

import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'

export type CellStatus = Schemas['SkillCell']['status'] | 'not_started'

export const CELL_COLORS: Record<CellStatus, { fill: string; text: string }> = {
  needs_support: { fill: colors.warning.fill, text: colors.warning.onFill },
  in_progress: { fill: colors.brandSoft, text: colors.text.default },
  mastered: { fill: colors.brand.edge, text: colors.text.inverse },
  not_started: { fill: colors.surfaceMuted, text: colors.text.muted },
}

/** The card's border and padding, on both sides. */
const CARD_INSET = 2 * (sizes.border + 10)

export interface HeatMapLayout {
  nameWidth: number
  columnCount: number
  /** A phone's columns are too narrow for titles, so they are numbered and listed above. */
  showsTitles: boolean
}

/** The name column grows with `textScale`, so that a word that fits at scale 1 never breaks. */
export function computeHeatMapLayout(windowWidth: number, textScale: number): HeatMapLayout {
  const showsTitles = windowWidth >= sizes.tabletBreakpoint
  const innerWidth =
    Math.min(windowWidth, sizes.wideColumnWidth) - 2 * sizes.screenMargin - CARD_INSET
  const nameWidth = Math.ceil((showsTitles ? 150 : 90) * Math.min(textScale, COMPACT_FONT_SCALE))
  const minColumnWidth = showsTitles ? 96 : sizes.touchTarget
  return {
    nameWidth,
    showsTitles,
    columnCount: Math.floor((innerWidth - nameWidth) / minColumnWidth),
  }
}

/** Returns the subject that the class has worked on most. */
export function selectInitialSubject(
  subjects: Schemas['SubjectHeatMap'][],
): Schemas['SubjectHeatMap'] | undefined {
  const countCells = ({ skills }: Schemas['SubjectHeatMap']): number =>
    skills.flatMap(({ cells }) => cells).length
  return subjects
    .filter(({ skills }) => skills.length > 0)
    .sort((a, b) => countCells(b) - countCells(a))[0]
}

/** Puts the skills of `classGrade` first, then the others from the latest grade down. */
export function orderSkillColumns(
  columns: Schemas['SkillColumn'][],
  classGrade?: number,
): Schemas['SkillColumn'][] {
  const isOtherGrade = ({ skill }: Schemas['SkillColumn']): number =>
    Number(skill.grade !== classGrade)
  return [...columns].sort(
    (a, b) => isOtherGrade(a) - isOtherGrade(b) || b.skill.grade - a.skill.grade,
  )
}

/** The skills that fit the window at once. */
export interface HeatMapPage {
  layout: HeatMapLayout
  classGrade: number
  columns: Schemas['SkillColumn'][]
  /** The position of the first column among the subject's skills, from 1. */
  firstNumber: number
}
