import { type LessonResponse, LANGUAGES, type StoryFile } from '@fanous/domain'
import { useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'

import { ActivitySummaryView } from '@/components/composites/ActivitySummaryView'
import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { Button } from '@/components/foundation/Button'
import { useGoBack } from '@/components/foundation/Screen'
import { useChildProfile } from '@/hooks/useActiveChild'
import { useActivityFile } from '@/hooks/useActivityFile'
import { type AttemptOutcome, useRecordAttempt } from '@/hooks/useRecordAttempt'
import { useRuntime } from '@/hooks/useRuntime'
import { useMessages } from '@/i18n/useMessages'

import { StoryLanguageControl } from './components/StoryLanguageControl'
import { StoryQuiz } from './components/StoryQuiz'
import { StoryReader } from './components/StoryReader'
import { storyMessages } from './messages'

export function StoryScreen(): ReactElement {
  const t = useMessages(storyMessages)
  const goBack = useGoBack()
  const { clock, device } = useRuntime()
  const recordAttempt = useRecordAttempt()
  const { contentLanguage } = useChildProfile()
  const { storyId, language: initialLanguage } = useLocalSearchParams<{
    storyId: string
    language?: string
  }>()
  const [language, setLanguage] = useState(
    LANGUAGES.find((code) => code === initialLanguage) ?? contentLanguage,
  )
  const [attempt] = useState(() => ({
    attemptId: device.crypto.createUuid(),
    startedAt: clock.getTimestamp(),
  }))
  const [pageIndex, setPageIndex] = useState(0)
  const [isQuizOpen, setIsQuizOpen] = useState(false)
  const [result, setResult] = useState<{ outcome: AttemptOutcome; correctCount: number }>()
  const query = useActivityFile<StoryFile>(`${storyId}.${language}`)
  const story = query.data

  if (!story) {
    return (
      <LoadingScreen
        title={t('title')}
        footer={<StoryLanguageControl value={language} onChange={setLanguage} />}
        query={query}
        placeholderHeights={[246, 28, 28]}
      />
    )
  }

  if (result) {
    return (
      <ActivitySummaryView
        testID="story-summary"
        title={t('summaryTitle')}
        message={story.title}
        guideId="bellarj"
        outcome={result.outcome}
        score={{ correctCount: result.correctCount, totalCount: story.items.length }}
        footer={<Button testID="close-summary" label={t('moreStories')} onPress={goBack} />}
      />
    )
  }

  const finishStory = async (responses: LessonResponse[]): Promise<void> => {
    const outcome = await recordAttempt({ ...attempt, activity: story, responses })
    setResult({ outcome, correctCount: responses.filter(({ isCorrect }) => isCorrect).length })
  }

  return isQuizOpen ? (
    <StoryQuiz story={story} onBack={() => setIsQuizOpen(false)} onFinish={finishStory} />
  ) : (
    <StoryReader
      story={story}
      pageIndex={pageIndex}
      onPageChange={setPageIndex}
      onLanguageChange={setLanguage}
      onStartQuiz={() => setIsQuizOpen(true)}
    />
  )
}
