import { type Language } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { LANGUAGE_OPTIONS } from '@/i18n/format'

export interface LanguagePickerProps {
  label: string
  value: Language
  onChange: (language: Language) => void
  /** Each option gets the test id `<testID>-<language>`. */
  testID?: string
}

export function LanguagePicker({
  label,
  testID = 'content-language',
  ...controlProps
}: LanguagePickerProps): ReactElement {
  return (
    <View className="gap-2">
      <LocalizedText variant="label">{label}</LocalizedText>
      <SegmentedControl
        {...controlProps}
        testID={testID}
        accessibilityLabel={label}
        options={LANGUAGE_OPTIONS}
      />
    </View>
  )
}
