import { colors } from '@fanous/design-tokens'
import { type ExerciseFile, getAgeBand, type Skill } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { FallbackLanguageTag } from '@/components/composites/FallbackLanguageTag'
import { Guide, GuideAvatar } from '@/components/composites/guide/Guide'
import { SpeechBubble } from '@/components/composites/guide/SpeechBubble'
import { toSpokenPart } from '@/components/composites/item/itemSpeech'
import { StarPattern } from '@/components/composites/StarPattern'
import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { Button } from '@/components/foundation/Button'
import { Screen } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useCatalog, useChildProfile, useChildProgress } from '@/hooks/useActiveChild'
import { useGuideLine } from '@/hooks/useGuideLine'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { toGuideSpeech } from '@/i18n/guideLines'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { getSubjectGuide, selectGreetingEvent } from '@/lib/guides'

import { lessonMessages } from '../messages'
import { IntroductionCards } from './IntroductionCards'

export interface SkillIntroductionProps {
  skill: Skill
  file: ExerciseFile
  isFallback: boolean
  onStart: () => void
}

export function SkillIntroduction({
  skill,
  file,
  isFallback,
  onStart,
}: SkillIntroductionProps): ReactElement {
  const t = useMessages(lessonMessages)
  const language = useInterfaceLanguage()
  const { clock } = useRuntime()
  const { isShort } = useWindowLayout()
  const ageBand = getAgeBand(useChildProfile().grade)
  const subject = useCatalog().subjects.find(({ id }) => id === skill.subjectId)
  const guideId = getSubjectGuide(skill.subjectId)
  const line = useGuideLine(
    guideId,
    selectGreetingEvent(useChildProgress().lastActiveDate, clock.getToday()),
  )
  const { explanation, example } = file.introduction
  const spokenParts = [
    toGuideSpeech(guideId, line, language),
    toSpokenPart(explanation, file.language),
    toSpokenPart(example, file.language),
  ]
  useAutomaticNarration(file.id, ageBand === 'early' ? spokenParts : [])

  return (
    <Screen
      testID="skill-introduction"
      title={skill.titles[language]}
      subtitle={subject?.names[language]}
      footer={
        <Button
          testID="start-lesson"
          label={t('start')}
          icon="play"
          size={ageBand === 'early' ? 'large' : 'medium'}
          onPress={onStart}
        />
      }
    >
      {guideId ? (
        <View className="flex-row items-center gap-1">
          {ageBand === 'secondary' ? (
            <GuideAvatar guideId={guideId} />
          ) : (
            <Guide guideId={guideId} size={isShort ? 96 : 136} />
          )}
          <SpeechBubble>
            <LocalizedText variant="bodyLarge" weight={700}>
              {line}
            </LocalizedText>
          </SpeechBubble>
        </View>
      ) : (
        <View className="h-28 items-center justify-center overflow-hidden rounded-large bg-subject-islamic_education-tint">
          <StarPattern color={colors.subject.islamic_education.fill} opacity={0.4} />
          <SubjectIcon subjectId={skill.subjectId} size={72} />
        </View>
      )}
      {isFallback && <FallbackLanguageTag language={file.language} />}
      <IntroductionCards file={file} />
    </Screen>
  )
}
