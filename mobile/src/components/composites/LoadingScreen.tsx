import type { ReactElement } from 'react'

import { type Loadable, QueryView } from '@/components/composites/QueryView'
import { Screen, type ScreenProps } from '@/components/foundation/Screen'

export interface LoadingScreenProps extends Pick<ScreenProps, 'title' | 'onBack' | 'footer'> {
  query: Pick<Loadable<unknown>, 'error' | 'refetch'>
  placeholderHeights?: number[]
}

/** Replaces a screen whose data is not ready, with a placeholder or the error of `query`. */
export function LoadingScreen({
  query: { error, refetch },
  placeholderHeights,
  ...screenProps
}: LoadingScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <QueryView
        query={{ data: undefined, error, refetch }}
        placeholderHeights={placeholderHeights}
      >
        {() => null}
      </QueryView>
    </Screen>
  )
}
