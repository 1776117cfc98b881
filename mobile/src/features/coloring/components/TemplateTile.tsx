import { colors, cornerRadius } from '@fanous/design-tokens'
import { type ColoringFile, composeTemplateSvg } from '@fanous/domain'
import crayon from '@iconify-icons/fluent-emoji-flat/crayon'
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Illustration } from '@/components/composites/Illustration'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { Emoji } from '@/components/primitives/Emoji'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useActivityFile } from '@/hooks/useActivityFile'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { coloringMessages } from '../messages'

const FRAME_COLORS = [
  colors.accent,
  colors.subject.coding,
  colors.subject.arabic,
  colors.subject.english,
  colors.subject.french,
]

export function TemplateTile({
  activityId,
  index,
}: {
  activityId: string
  index: number
}): ReactElement {
  const t = useMessages(coloringMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const { data: file, error } = useActivityFile<ColoringFile>(activityId)
  const { fill, tint, text } = FRAME_COLORS[index % FRAME_COLORS.length] ?? colors.accent
  const title = file?.titles[language] ?? (error ? t('needsConnection') : tCommon('loading'))

  return (
    <RaisedSurface
      testID={activityId}
      accessibilityLabel={title}
      surface={{ fill: tint, edge: fill }}
      radius={cornerRadius.large}
      className="grow p-1.5"
      onPress={() => router.push(`/coloring/${activityId}`)}
    >
      <View
        className="items-center justify-center overflow-hidden rounded-[17px] bg-surface"
        style={{ aspectRatio: 1 }}
      >
        {file ? (
          <Illustration svg={composeTemplateSvg(file)} />
        ) : (
          <Icon
            name={error ? 'cloud-arrow-down' : 'palette'}
            size={32}
            color={colors.borderStrong}
          />
        )}
        {file?.regionPaths.length === 1 && <Emoji icon={crayon} size={72} />}
        {file && file.symmetryOrder > 1 && (
          <View className="rounded-full border-2 border-text-default bg-brand-fill p-2">
            <Emoji icon={sparkles} size={32} />
          </View>
        )}
      </View>
      <LocalizedText variant="label" align="center" color={text} className="pt-1">
        {title}
      </LocalizedText>
    </RaisedSurface>
  )
}
