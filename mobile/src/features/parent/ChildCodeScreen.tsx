import { colors } from '@fanous/design-tokens'
import key from '@iconify-icons/fluent-emoji-flat/key'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { AccessCodeDisplay } from '@/components/composites/AccessCodeDisplay'
import { NameAvatar } from '@/components/composites/NameAvatar'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useMessages } from '@/i18n/useMessages'

import { DashboardButton } from './components/DashboardButton'
import { parentMessages } from './messages'
import { useChildren } from './queries'

const STEPS = ['codeStepOpen', 'codeStepEnter'] as const

export function ChildCodeScreen(): ReactElement {
  const t = useMessages(parentMessages)
  const router = useRouter()
  const { childId } = useLocalSearchParams<{ childId: string }>()
  const { findCode, removeCodes } = usePendingCodes()
  const child = useChildren().data?.find(({ id }) => id === childId)
  // Held in state, so that the code stays on screen while it slides away after confirmation.
  const [code] = useState(child && findCode(child))

  if (!child || !code) {
    return (
      <Screen title={t('codeTitle')}>
        <StatusPanel illustration={key} title={t('codeGoneTitle')} message={t('codeGoneBody')}>
          <DashboardButton />
        </StatusPanel>
      </Screen>
    )
  }
  const confirmCode = (): void => {
    void removeCodes([child.id])
    router.dismissTo('/parent')
  }
  return (
    <Screen
      title={t('codeTitle')}
      footer={
        <Button testID="confirm-code" icon="check" label={t('codeNoted')} onPress={confirmCode} />
      }
    >
      <Card radius="large" className="items-center gap-3 py-5">
        <NameAvatar id={child.id} name={child.displayName} size={72} />
        <LocalizedText role="heading" variant="heading" align="center">
          {t('codeOwner', { name: child.displayName })}
        </LocalizedText>
        <AccessCodeDisplay code={code} />
      </Card>
      <Notice tone="accent" icon="pen" message={t('codeShownOnce')} />
      {STEPS.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3 px-1">
          <View className="h-8 w-8 justify-center rounded-full bg-brand-fill">
            <LocalizedText
              weight={800}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              align="center"
              color={colors.brand.onFill}
            >
              {index + 1}
            </LocalizedText>
          </View>
          <LocalizedText className="flex-1">{t(step)}</LocalizedText>
        </View>
      ))}
    </Screen>
  )
}
