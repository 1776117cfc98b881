import { colors, cornerRadius } from '@fanous/design-tokens'
import type { ActivitySummary, StoryFile } from '@fanous/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { DirectionView } from '@/components/primitives/DirectionView'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProgress } from '@/hooks/useActiveChild'
import { useActivityFile } from '@/hooks/useActivityFile'
import { useMessages } from '@/i18n/useMessages'
import { getDirection } from '@/lib/textDirection'

import { storyMessages } from '../messages'
import { PageIllustration } from './PageIllustration'

/** Showing the cover downloads the story, so a card with a cover also opens offline. */
export function StoryCard({
  story,
  isWide = false,
}: {
  story: ActivitySummary
  isWide?: boolean
}): ReactElement {
  const t = useMessages(storyMessages)
  const router = useRouter()
  const { storyId = '', language = 'ar', title = '' } = story
  const { data: file, error } = useActivityFile<StoryFile>(story.id)
  const isRead = useChildProgress().storyIds.includes(storyId)
  const caption = file?.setting ?? (error ? t('needsConnection') : '…')

  return (
    <RaisedSurface
      testID={storyId}
      accessibilityLabel={[title, caption, isRead && t('alreadyRead')].filter(Boolean).join(', ')}
      radius={cornerRadius.large}
      className={isWide ? undefined : 'grow'}
      onPress={() => router.push(`/stories/${storyId}?language=${language}`)}
    >
      <View
        className="m-1 items-center justify-center overflow-hidden rounded-[19px] bg-surfaceMuted"
        style={{ aspectRatio: isWide ? 5 / 3 : 4 / 3 }}
      >
        {file ? (
          <PageIllustration story={file} pageIndex={file.coverPageIndex} />
        ) : (
          <Icon
            name={error ? 'cloud-arrow-down' : 'book-open'}
            size={32}
            color={colors.borderStrong}
          />
        )}
        {isRead && (
          <View
            testID="story-read"
            className="absolute end-2 top-2 h-8 w-8 items-center justify-center rounded-full border-2 border-surface bg-success-text"
          >
            <Icon name="check" size={14} color={colors.text.inverse} />
          </View>
        )}
      </View>
      <DirectionView
        direction={getDirection(language)}
        className="grow justify-between px-3 pb-2 pt-1"
      >
        <LocalizedText variant={isWide ? 'heading' : 'body'} weight={800}>
          {title}
        </LocalizedText>
        <View className="flex-row items-center gap-1.5">
          {file && <Icon name="location-dot" size={11} color={colors.warning.text} />}
          <LocalizedText variant="caption" color={colors.text.muted} className="shrink">
            {caption}
          </LocalizedText>
          {file?.clipId && <Icon name="film" size={12} color={colors.brand.text} />}
        </View>
      </DirectionView>
    </RaisedSurface>
  )
}
