import type { ErrorBoundaryProps } from 'expo-router'
import type { ReactElement } from 'react'

import { Guide } from '@/components/composites/guide/Guide'
import { Button } from '@/components/foundation/Button'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { DirectionView } from '@/components/primitives/DirectionView'
import { useCurrentLanguage } from '@/hooks/useCurrentLanguage'
import { createTranslate } from '@/i18n/defineMessages'
import { commonMessages } from '@/i18n/messages'
import { getDirection } from '@/lib/textDirection'

import { navigationMessages } from './messages'

/** Replaces the root layout, and so its providers, when a screen throws while rendering. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const language = useCurrentLanguage()
  const t = createTranslate(navigationMessages, language)
  return (
    <DirectionView direction={getDirection(language)} className="flex-1 bg-background">
      <StatusPanel
        testID="crash"
        illustration={<Guide guideId="zahra" pose="think" size={180} />}
        title={t('crashTitle')}
        message={t('crashBody')}
      >
        <Button
          testID="retry"
          label={createTranslate(commonMessages, language)('retry')}
          onPress={() => void retry()}
        />
      </StatusPanel>
    </DirectionView>
  )
}
