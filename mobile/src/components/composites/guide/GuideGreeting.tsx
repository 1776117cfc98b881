import { getAgeBand } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useWindowLayout } from '@/hooks/useWindowLayout'

import { Guide, GuideAvatar, type GuideProps } from './Guide'
import { SpeechBubble } from './SpeechBubble'

/** A guide who says one line at the top of a screen, drawn smaller for older children. */
export function GuideGreeting({
  guideId,
  message,
}: Pick<GuideProps, 'guideId'> & { message: string }): ReactElement {
  const isSecondary = getAgeBand(useChildProfile().grade) === 'secondary'
  const { isShort } = useWindowLayout()
  return (
    <View className="flex-row items-center gap-1">
      {isSecondary ? (
        <GuideAvatar guideId={guideId} />
      ) : (
        <Guide guideId={guideId} size={isShort ? 84 : 108} />
      )}
      <SpeechBubble>
        <LocalizedText weight={700}>{message}</LocalizedText>
      </SpeechBubble>
    </View>
  )
}
