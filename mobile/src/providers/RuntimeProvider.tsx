import { type ReactElement, type ReactNode, useState } from 'react'

import { RuntimeContext } from '@/hooks/useRuntime'
import type { DeviceServices } from '@/services/deviceServices'
import { createRuntime } from '@/services/runtime'

export function RuntimeProvider({
  services,
  children,
}: {
  services: DeviceServices
  children: ReactNode
}): ReactElement {
  const [runtime] = useState(() => createRuntime(services))
  return <RuntimeContext value={runtime}>{children}</RuntimeContext>
}
