import { colors, type ToneName } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useAnnouncement } from '@/hooks/useAnnouncement'

const DEFAULT_ICONS: Record<ToneName, string> = {
  brand: 'circle-info',
  accent: 'circle-info',
  success: 'circle-check',
  warning: 'triangle-exclamation',
  danger: 'circle-exclamation',
}

export interface NoticeProps {
  message: string
  tone?: ToneName
  icon?: string
  testID?: string
}

/** An inline message. Warnings and errors are announced by screen readers. */
export function Notice({
  message,
  tone = 'brand',
  icon = DEFAULT_ICONS[tone],
  testID,
}: NoticeProps): ReactElement {
  const isAlert = tone === 'danger' || tone === 'warning'
  useAnnouncement(isAlert ? message : undefined)
  return (
    <View
      testID={testID}
      role={isAlert ? 'alert' : undefined}
      className="flex-row items-center gap-2.5 rounded-medium px-3.5 py-2.5"
      style={{ backgroundColor: colors[tone].tint }}
    >
      <Icon name={icon} size={16} color={colors[tone].text} />
      <LocalizedText variant="label" color={colors[tone].text} className="flex-1">
        {message}
      </LocalizedText>
    </View>
  )
}
