import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Chip } from '@/components/foundation/Chip'
import { Notice } from '@/components/foundation/Notice'
import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatGrade } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { childProfileMessages } from './childProfileMessages'

const GRADES_BY_STAGE = {
  preschool: [0],
  primary: [1, 2, 3, 4, 5, 6],
  middle: [7, 8, 9],
  high: [10, 11, 12],
}
type Stage = keyof typeof GRADES_BY_STAGE
const STAGES = Object.keys(GRADES_BY_STAGE) as Stage[]

export interface GradePickerProps {
  value: number | undefined
  onChange: (grade: number) => void
  errorMessage?: string
}

/** Chooses a stage of Moroccan schooling (`grade-stage-<stage>`), then a year (`grade-<grade>`). */
export function GradePicker({ value, onChange, errorMessage }: GradePickerProps): ReactElement {
  const t = useMessages(childProfileMessages)
  const language = useInterfaceLanguage()
  const stage = STAGES.find((name) => GRADES_BY_STAGE[name].includes(value ?? -1)) ?? 'primary'
  const yearNames: Partial<Record<number, string>> = {
    0: formatGrade(0, language),
    10: t('commonCore'),
    11: t('firstBaccalaureate'),
    12: t('secondBaccalaureate'),
  }

  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <LocalizedText variant="label">{t('grade')}</LocalizedText>
        {value !== undefined && (
          <LocalizedText variant="label" color={colors.brand.text} className="shrink">
            {formatGrade(value, language)}
          </LocalizedText>
        )}
      </View>
      <SegmentedControl
        testID="grade-stage"
        accessibilityLabel={t('grade')}
        options={STAGES.map((name) => ({ value: name, label: t(name) }))}
        value={stage}
        onChange={(name) => name !== stage && onChange(GRADES_BY_STAGE[name][0]!)}
      />
      <View role="radiogroup" accessibilityLabel={t(stage)} className="flex-row gap-1.5">
        {GRADES_BY_STAGE[stage].map((grade, index) => (
          <View key={grade} className={yearNames[grade] ? 'flex-auto' : 'flex-1'}>
            <Chip
              testID={`grade-${grade}`}
              label={yearNames[grade] ?? String(index + 1)}
              isSelected={grade === value}
              onPress={() => onChange(grade)}
            />
          </View>
        ))}
      </View>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </View>
  )
}
