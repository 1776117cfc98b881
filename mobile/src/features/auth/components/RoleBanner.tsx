import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import house from '@iconify-icons/fluent-emoji-flat/house-with-garden'
import school from '@iconify-icons/fluent-emoji-flat/school'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { authMessages } from '../messages'

const BANNERS = {
  parent: { emoji: house, title: 'parentArea', pitch: 'parentPitch' },
  school_admin: { emoji: school, title: 'schoolArea', pitch: 'schoolPitch' },
} as const

export function RoleBanner({ role }: { role: Schemas['Role'] }): ReactElement {
  const t = useMessages(authMessages)
  const { emoji, title, pitch } = BANNERS[role]
  return (
    <View className="mb-1 flex-row items-center gap-4 rounded-large bg-surfaceInverse p-4">
      <View className="h-20 w-16 items-center justify-end rounded-t-extraLarge rounded-b-small bg-accent-tint pb-2">
        <Emoji icon={emoji} size={48} />
      </View>
      <View className="flex-1">
        <LocalizedText variant="heading" color={colors.accent.fill}>
          {t(title)}
        </LocalizedText>
        <LocalizedText variant="label" weight={600} color={colors.text.inverse}>
          {t(pitch)}
        </LocalizedText>
      </View>
    </View>
  )
}
