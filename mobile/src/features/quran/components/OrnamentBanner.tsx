import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { StarPattern } from '@/components/composites/StarPattern'

import { QuranText } from './QuranText'

/** An Arabic title in a geometric frame. */
export function OrnamentBanner({ title }: { title: string }): ReactElement {
  return (
    <View className="overflow-hidden rounded-large bg-subject-islamic_education-text p-2.5">
      <StarPattern color={colors.accent.fill} opacity={0.5} />
      <View className="self-center rounded-full border-2 border-accent-fill bg-subject-islamic_education-text px-8">
        <QuranText fontSize={28} color={colors.text.inverse}>
          {title}
        </QuranText>
      </View>
    </View>
  )
}
