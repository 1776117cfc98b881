import {
  canonicalizeAnswer,
  createOptionOrder,
  isAnswerCorrect,
  type Item,
  type LessonResponse,
  type StoryFile,
} from '@fanous/domain'
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { type AnswerDraft, toAnswer } from '@/components/composites/item/answerDraft'
import { ExplanationCard } from '@/components/composites/item/ExplanationCard'
import { FeedbackPanel } from '@/components/composites/item/FeedbackPanel'
import { ItemView } from '@/components/composites/item/ItemView'
import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { ContentColumn, ScreenFooter } from '@/components/foundation/Screen'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useHardwareBack } from '@/hooks/useHardwareBack'
import { useMessages } from '@/i18n/useMessages'

import { storyMessages } from '../messages'

function QuizQuestion({
  story,
  item,
  onContinue,
}: {
  story: StoryFile
  item: Item
  onContinue: (response: LessonResponse) => void
}): ReactElement {
  const t = useMessages(storyMessages)
  const { grade } = useChildProfile()
  const [optionOrder] = useState(() => createOptionOrder(item, Math.random))
  const [draft, setDraft] = useState<AnswerDraft>([])
  const [usedHint, setUsedHint] = useState(false)
  const [response, setResponse] = useState<LessonResponse>()
  const answer = toAnswer(item, draft)

  function checkAnswer(): void {
    if (!answer) return
    const isCorrect = isAnswerCorrect(item, answer)
    setResponse({ itemId: item.id, answer: canonicalizeAnswer(item, answer), usedHint, isCorrect })
  }

  return (
    <>
      <ItemView
        source={story}
        item={item}
        optionOrder={optionOrder}
        grade={grade}
        guideId="bellarj"
        guidePose={response ? 'idle' : 'think'}
        draft={draft}
        isChecked={response !== undefined}
        onChange={setDraft}
      />
      {response ? (
        <FeedbackPanel
          item={item}
          source={story}
          event={response.isCorrect ? 'correct' : 'incorrect'}
          grade={grade}
          guideId={response.isCorrect ? 'bellarj' : 'zahra'}
          onContinue={() => onContinue(response)}
        />
      ) : (
        <ScreenFooter>
          {usedHint && <ExplanationCard testID="hint-text" source={story} content={item.hint} />}
          <View className="flex-row items-center gap-3">
            {!usedHint && (
              <IconButton
                testID="hint"
                icon={lightBulb}
                isRound
                size={56}
                accessibilityLabel={t('hint')}
                onPress={() => setUsedHint(true)}
              />
            )}
            <Button
              testID="check-answer"
              icon="check"
              label={t('check')}
              className="flex-1"
              isDisabled={!answer}
              onPress={checkAnswer}
            />
          </View>
        </ScreenFooter>
      )}
    </>
  )
}

export interface StoryQuizProps {
  story: StoryFile
  onBack: () => void
  onFinish: (responses: LessonResponse[]) => Promise<void>
}

export function StoryQuiz({ story, onBack, onFinish }: StoryQuizProps): ReactElement {
  const t = useMessages(storyMessages)
  const insets = useSafeAreaInsets()
  const [responses, setResponses] = useState<LessonResponse[]>([])
  const { items } = story
  const item = items[responses.length]
  useHardwareBack(onBack)

  function addResponse(response: LessonResponse): void {
    const allResponses = [...responses, response]
    setResponses(allResponses)
    if (allResponses.length === items.length) void onFinish(allResponses)
  }

  return (
    <View testID="story-quiz" className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ContentColumn className="flex-row items-center gap-3 pb-2 pt-3">
        <IconButton
          testID="back"
          icon="book-open"
          accessibilityLabel={t('backToStory')}
          onPress={onBack}
        />
        <View className="flex-1">
          <ProgressBar
            value={responses.length / items.length}
            height={16}
            accessibilityLabel={t('questionNumber', {
              question: responses.length + 1,
              total: items.length,
            })}
          />
        </View>
      </ContentColumn>
      {item && <QuizQuestion key={item.id} story={story} item={item} onContinue={addResponse} />}
    </View>
  )
}
