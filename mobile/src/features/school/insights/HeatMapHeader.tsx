import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useFormatMastery } from '@/components/composites/MasteryBar'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useMessages } from '@/i18n/useMessages'

import { useOpenNewAssignment } from '../assignments/useOpenNewAssignment'
import type { HeatMapPage } from './heatMap'
import { insightMessages } from './messages'
import { useFormatSkillTitle } from './useFormatSkillTitle'

export interface ColumnPagerProps {
  page: HeatMapPage
  skillCount: number
  onTurn: (step: 1 | -1) => void
}

export function ColumnPager({ page, skillCount, onTurn }: ColumnPagerProps): ReactElement {
  const t = useMessages(insightMessages)
  const first = page.firstNumber
  const last = first + page.columns.length - 1
  return (
    <View className="min-h-12 flex-row items-center">
      <LocalizedText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="label"
        weight={800}
        className="flex-1 py-1"
      >
        {t(first === last ? 'skillPosition' : 'skillRange', { first, last, total: skillCount })}
      </LocalizedText>
      {page.columns.length < skillCount && (
        <>
          <PagerButton
            testID="previous-skills"
            icon="chevron-left"
            label={t('previousSkills')}
            isDisabled={first === 1}
            onPress={() => onTurn(-1)}
          />
          <PagerButton
            testID="next-skills"
            icon="chevron-right"
            label={t('nextSkills')}
            isDisabled={last === skillCount}
            onPress={() => onTurn(1)}
          />
        </>
      )}
    </View>
  )
}

function PagerButton({
  icon,
  label,
  isDisabled,
  ...targetProps
}: {
  icon: string
  label: string
  isDisabled: boolean
  onPress: () => void
  testID: string
}): ReactElement {
  return (
    <TouchTarget
      {...targetProps}
      accessibilityLabel={label}
      disabled={isDisabled}
      className="h-12 w-12 items-end justify-center"
    >
      <View
        className="h-9 w-9 items-center justify-center rounded-full"
        style={{ backgroundColor: isDisabled ? colors.surfaceMuted : colors.brand.fill }}
      >
        <Icon
          name={icon}
          size={13}
          color={isDisabled ? colors.borderStrong : colors.brand.onFill}
        />
      </View>
    </TouchTarget>
  )
}

function ColumnNumber({ number }: { number: number }): ReactElement {
  return (
    <View className="min-h-5 min-w-5 justify-center rounded-full bg-accent-tint px-1 pt-0.5">
      <LocalizedText
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="caption"
        weight={800}
        align="center"
        color={colors.accent.text}
      >
        {number}
      </LocalizedText>
    </View>
  )
}

/** The titles of numbered columns. */
export function ColumnKey({ page }: { page: HeatMapPage }): ReactElement {
  const formatTitle = useFormatSkillTitle(page.classGrade)
  return (
    <View className="gap-1 border-b border-border pb-2.5">
      {page.columns.map(({ skill }, index) => (
        <View key={skill.id} accessible className="flex-row items-center gap-2">
          <ColumnNumber number={page.firstNumber + index} />
          <LocalizedText variant="label" weight={600} className="flex-1">
            {formatTitle(skill)}
          </LocalizedText>
        </View>
      ))}
    </View>
  )
}

/** Each header shows the class's average, and opens a new assignment of its skill. */
export function ColumnHeaders({ page }: { page: HeatMapPage }): ReactElement {
  const t = useMessages(insightMessages)
  const formatTitle = useFormatSkillTitle(page.classGrade)
  const formatMastery = useFormatMastery()
  const openNewAssignment = useOpenNewAssignment()
  const { layout, columns, firstNumber } = page
  return (
    <View className="flex-row border-x-2 border-border bg-surface px-2.5">
      <View className="justify-end pb-1" style={{ width: layout.nameWidth }}>
        <LocalizedText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant="caption"
          color={colors.text.muted}
        >
          {t('classAverage')}
        </LocalizedText>
      </View>
      {columns.map(({ skill, averageMastery }, index) => (
        <TouchTarget
          key={skill.id}
          testID={`heat-map-skill-${skill.id}`}
          accessibilityLabel={`${t('assignSkill', { skill: formatTitle(skill) })}, ${t('classAverage')} ${formatMastery(averageMastery)}`}
          className="min-h-12 flex-1 items-center justify-end gap-0.5 px-0.5 pb-1 pt-2"
          onPress={() => openNewAssignment({ skillId: skill.id })}
        >
          {layout.showsTitles ? (
            <LocalizedText
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              variant="caption"
              weight={700}
              align="center"
              numberOfLines={4}
            >
              {formatTitle(skill)}
            </LocalizedText>
          ) : (
            <ColumnNumber number={firstNumber + index} />
          )}
          <LocalizedText
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            variant="caption"
            weight={700}
            color={colors.text.muted}
          >
            {formatMastery(averageMastery)}
          </LocalizedText>
        </TouchTarget>
      ))}
    </View>
  )
}
