import {
  answerItem,
  type ExerciseFile,
  getAgeBand,
  type Item,
  type Lesson,
  type LessonStep,
  markHintUsed,
} from '@fanous/domain'
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { type AnswerDraft, toAnswer } from '@/components/composites/item/answerDraft'
import { ExplanationCard } from '@/components/composites/item/ExplanationCard'
import { FeedbackPanel } from '@/components/composites/item/FeedbackPanel'
import { toSpokenPart } from '@/components/composites/item/itemSpeech'
import { ItemView } from '@/components/composites/item/ItemView'
import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { ScreenFooter } from '@/components/foundation/Screen'
import { Sheet } from '@/components/foundation/Sheet'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'
import type { GuideId } from '@/lib/guides'

import { needsWorkedExample, selectFeedbackEvent } from '../lessonEvents'
import { lessonMessages } from '../messages'
import { WorkedExampleCard } from './IntroductionCards'

export interface LessonStepViewProps {
  lesson: Lesson
  step: Exclude<LessonStep, { phase: 'finished' }>
  item: Item
  /** The file that `item` comes from. */
  file: ExerciseFile
  guideId: GuideId | null
  onChange: (lesson: Lesson) => void
  onContinue: () => void
}

/** One item, from the question to its feedback. */
export function LessonStepView({
  lesson,
  step,
  item,
  file,
  guideId,
  onChange,
  onContinue,
}: LessonStepViewProps): ReactElement {
  const t = useMessages(lessonMessages)
  const { narrator } = useRuntime()
  const { grade } = useChildProfile()
  const { isShort } = useWindowLayout()
  const [draft, setDraft] = useState<AnswerDraft>([])
  const [isHintOpen, setIsHintOpen] = useState(false)
  const isEarly = getAgeBand(grade) === 'early'
  const isExercise = lesson.kind === 'exercise'
  const feedback = step.phase === 'feedback' ? step.feedback : undefined
  const answer = toAnswer(item, draft)
  const hasLargeButtons = isEarly && !isShort

  function openHint(): void {
    setIsHintOpen(true)
    onChange(markHintUsed(lesson))
    if (isEarly) void narrator.speak([toSpokenPart(item.hint, file.language)])
  }

  function closeHint(): void {
    setIsHintOpen(false)
    narrator.stop()
  }

  const showsExample = isExercise && needsWorkedExample(lesson)
  // Zahra comforts after one incorrect answer; after two, the subject's own guide steps in.
  const isComforting = feedback?.isCorrect === false && !showsExample && guideId !== null
  return (
    <>
      <ItemView
        item={item}
        source={file}
        optionOrder={step.presented.optionOrder}
        draft={feedback?.answer ?? draft}
        isChecked={feedback !== undefined}
        grade={grade}
        guideId={guideId}
        hasMinusKey={file.items.some(
          ({ kind, answer: [value] }) => kind === 'number' && value?.startsWith('-'),
        )}
        onChange={setDraft}
      />
      {feedback ? (
        <FeedbackPanel
          item={item}
          source={file}
          event={selectFeedbackEvent(feedback)}
          grade={grade}
          guideId={isComforting ? 'zahra' : guideId}
          title={
            feedback.difficultyChange === 'rose'
              ? t('levelUp', { level: lesson.difficultyState.difficulty })
              : undefined
          }
          extraHelp={
            showsExample
              ? {
                  content: <WorkedExampleCard file={file} />,
                  spokenParts: [toSpokenPart(file.introduction.example, file.language)],
                }
              : undefined
          }
          onContinue={onContinue}
        />
      ) : (
        <ScreenFooter>
          <View className="flex-row items-center gap-3">
            {isExercise && (
              <IconButton
                testID="hint"
                icon={lightBulb}
                isRound
                size={hasLargeButtons ? 64 : 56}
                accessibilityLabel={t('hint')}
                onPress={openHint}
              />
            )}
            <Button
              testID="check-answer"
              label={t('check')}
              icon={isEarly ? 'check' : undefined}
              size={hasLargeButtons ? 'large' : 'medium'}
              className="flex-1"
              isDisabled={!answer}
              onPress={() => answer && onChange(answerItem(lesson, item, answer))}
            />
          </View>
        </ScreenFooter>
      )}
      <Sheet
        isVisible={isHintOpen}
        title={t('hint')}
        onClose={closeHint}
        footer={
          <Button testID="close-hint" label={t('thanks')} variant="accent" onPress={closeHint} />
        }
      >
        <ExplanationCard testID="hint-text" source={file} content={item.hint} />
      </Sheet>
    </>
  )
}
