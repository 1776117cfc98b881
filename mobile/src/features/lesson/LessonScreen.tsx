import {
  type ActivityChoice,
  type ExerciseFile,
  findSkillActivity,
  hasEnoughItems,
  type Skill,
} from '@fanous/domain'
import { useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import * as z from 'zod'

import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { useActivityFile } from '@/hooks/useActivityFile'
import { useChildValue } from '@/hooks/useChildValue'
import { useInterfaceLanguage } from '@/i18n/useMessages'

import { ExerciseRun } from './components/ExerciseRun'
import { LessonUnavailable, SoundRequired } from './components/LessonBlockers'
import { usePlayableItems } from './usePlayableItems'

/** The order in which an activity's items were last seen, by item id. */
const lastSeenSchema = z.record(z.string(), z.number())

function SkillLesson({ skill, choice }: { skill: Skill; choice: ActivityChoice }): ReactElement {
  const language = useInterfaceLanguage()
  const { grade } = useChildProfile()
  const fileQuery = useActivityFile<ExerciseFile>(choice.activity.id)
  const [storedLastSeen, saveLastSeen] = useChildValue(`seen/${choice.activity.id}`, lastSeenSchema)
  const filterPlayable = usePlayableItems(choice.activity.language ?? language)
  const [runCount, setRunCount] = useState(0)

  const file = fileQuery.data
  const title = skill.titles[language]
  if (!file || storedLastSeen === undefined)
    return <LoadingScreen title={title} query={fileQuery} />

  const items = filterPlayable(file.items)
  if (!hasEnoughItems(items, grade)) return <SoundRequired title={title} language={file.language} />

  const lastSeenAt = storedLastSeen ?? {}
  return (
    <ExerciseRun
      key={runCount}
      skill={skill}
      file={file}
      source={{ items, lastSeenAt, random: Math.random }}
      isFallback={choice.isFallback}
      onItemSeen={(itemId) =>
        saveLastSeen({ ...lastSeenAt, [itemId]: Math.max(0, ...Object.values(lastSeenAt)) + 1 })
      }
      onPlayAgain={() => setRunCount(runCount + 1)}
    />
  )
}

export function LessonScreen(): ReactElement {
  const { skillId } = useLocalSearchParams<{ skillId: string }>()
  const catalog = useCatalog()
  const { contentLanguage } = useChildProfile()
  // Chosen once, so that a catalog or language update cannot swap the lesson while it is played.
  const [target] = useState(() => {
    const skill = catalog.skills.find(({ id }) => id === skillId)
    const choice = skill && findSkillActivity(catalog, skill, contentLanguage)
    return skill && choice ? { skill, choice } : null
  })
  return target ? <SkillLesson {...target} /> : <LessonUnavailable />
}
