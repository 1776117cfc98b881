import type { Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'

import { LogoBanner } from '@/components/composites/LogoBanner'
import { useMessages } from '@/i18n/useMessages'

import { authMessages } from '../messages'

const BANNERS = {
  parent: { scene: 'medina', title: 'parentArea', pitch: 'parentPitch' },
  school_admin: { scene: 'mountains', title: 'schoolArea', pitch: 'schoolPitch' },
} as const

export function RoleBanner({ role }: { role: Schemas['Role'] }): ReactElement {
  const t = useMessages(authMessages)
  const { scene, title, pitch } = BANNERS[role]
  return <LogoBanner scene={scene} title={t(title)} message={t(pitch)} />
}
