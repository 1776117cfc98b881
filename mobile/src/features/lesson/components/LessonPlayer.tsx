import { type ExerciseFile, findPresentedItem, type Lesson } from '@fanous/domain'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FallbackLanguageTag } from '@/components/composites/FallbackLanguageTag'
import { ContentColumn } from '@/components/foundation/Screen'
import { useRuntime } from '@/hooks/useRuntime'
import type { GuideId } from '@/lib/guides'

import { LessonHeader } from './LessonHeader'
import { LessonMenu } from './LessonMenu'
import { LessonStepView } from './LessonStepView'

export interface LessonPlayerProps {
  lesson: Lesson
  /** The files that the lesson's items come from. */
  files: ExerciseFile[]
  guideId: GuideId | null
  isFallback?: boolean
  onChange: (lesson: Lesson) => void
  onContinue: () => void
}

export function LessonPlayer({
  lesson,
  files,
  guideId,
  isFallback = false,
  onChange,
  onContinue,
}: LessonPlayerProps): ReactElement {
  const { narrator } = useRuntime()
  const insets = useSafeAreaInsets()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const { step } = lesson
  const file = files.find(({ items }) => findPresentedItem(lesson, items))
  const item = file && findPresentedItem(lesson, file.items)

  function closeMenu(): void {
    setIsMenuOpen(false)
    narrator.stop()
  }

  return (
    <View
      testID="lesson-player"
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top }}
    >
      <LessonHeader lesson={lesson} onOpenMenu={() => setIsMenuOpen(true)} />
      {file && item && step.phase !== 'finished' && (
        <>
          {isFallback && (
            <ContentColumn className="pt-1">
              <FallbackLanguageTag language={file.language} />
            </ContentColumn>
          )}
          <LessonStepView
            key={`${item.id}-${step.presented.isRetry}`}
            lesson={lesson}
            step={step}
            item={item}
            file={file}
            guideId={guideId}
            onChange={onChange}
            onContinue={onContinue}
          />
          <LessonMenu
            isVisible={isMenuOpen}
            itemId={item.id}
            file={lesson.kind === 'exercise' ? file : undefined}
            onClose={closeMenu}
          />
        </>
      )}
    </View>
  )
}
