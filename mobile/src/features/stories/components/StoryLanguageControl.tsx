import { type Language, LANGUAGES } from '@fanous/domain'
import type { ReactElement } from 'react'

import { SegmentedControl } from '@/components/foundation/SegmentedControl'
import { LANGUAGE_NAMES } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { storyMessages } from '../messages'

const SHORT_NAMES = { ar: 'عربي', fr: 'FR', en: 'EN' }

export interface StoryLanguageControlProps {
  value: Language
  onChange: (language: Language) => void
  isCompact?: boolean
}

export function StoryLanguageControl({
  isCompact = false,
  ...controlProps
}: StoryLanguageControlProps): ReactElement {
  const t = useMessages(storyMessages)
  const options = LANGUAGES.map((value) => ({
    value,
    label: (isCompact ? SHORT_NAMES : LANGUAGE_NAMES)[value],
  }))
  return (
    <SegmentedControl
      {...controlProps}
      testID="story-language"
      accessibilityLabel={t('language')}
      options={options}
    />
  )
}
