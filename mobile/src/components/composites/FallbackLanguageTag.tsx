import { colors } from '@fanous/design-tokens'
import type { Language } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { LANGUAGE_NAMES } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { compositeMessages } from './messages'

/** Marks content that does not exist in the child's language and is shown in `language`. */
export function FallbackLanguageTag({ language }: { language: Language }): ReactElement {
  const t = useMessages(compositeMessages)
  return (
    <View
      testID="fallback-language"
      className="flex-row items-center gap-1.5 self-start rounded-full bg-accent-tint px-2.5 py-0.5"
    >
      <Icon name="flag" size={11} color={colors.accent.text} />
      <LocalizedText variant="caption" weight={700} color={colors.accent.text} className="shrink">
        {t('fallbackLanguage', { language: LANGUAGE_NAMES[language] })}
      </LocalizedText>
    </View>
  )
}
