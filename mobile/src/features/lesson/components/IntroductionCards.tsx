import type { ExerciseFile } from '@fanous/domain'
import type { ReactElement } from 'react'

import { ExplanationCard } from '@/components/composites/item/ExplanationCard'
import { useMessages } from '@/i18n/useMessages'

import { lessonMessages } from '../messages'

export function WorkedExampleCard({ file }: { file: ExerciseFile }): ReactElement {
  const t = useMessages(lessonMessages)
  const { example, pictureId, code } = file.introduction
  return (
    <ExplanationCard
      testID="worked-example"
      source={file}
      heading={t('example')}
      content={example}
      pictureId={pictureId}
      code={code}
    />
  )
}

export function IntroductionCards({ file }: { file: ExerciseFile }): ReactElement {
  const t = useMessages(lessonMessages)
  return (
    <>
      <ExplanationCard
        testID="skill-explanation"
        source={file}
        heading={t('explanation')}
        content={file.introduction.explanation}
      />
      <WorkedExampleCard file={file} />
    </>
  )
}
