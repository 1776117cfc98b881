import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SceneImage } from '@/components/composites/SceneImage'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { authMessages } from '../messages'

const BANNERS = {
  parent: { scene: 'medina', title: 'parentArea', pitch: 'parentPitch' },
  school_admin: { scene: 'mountains', title: 'schoolArea', pitch: 'schoolPitch' },
} as const

/** A short window leaves out the scene, so that the form fits without scrolling. */
export function RoleBanner({ role }: { role: Schemas['Role'] }): ReactElement {
  const t = useMessages(authMessages)
  const { isShort } = useWindowLayout()
  const { scene, title, pitch } = BANNERS[role]
  return (
    <View className="mb-1 overflow-hidden rounded-large bg-surfaceInverse">
      {!isShort && (
        <View style={{ aspectRatio: 2.4 }}>
          <SceneImage scene={scene} />
        </View>
      )}
      <View className="px-4 py-3">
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
