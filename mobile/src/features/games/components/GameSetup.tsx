import { colors, getSubjectColors } from '@fanous/design-tokens'
import { dealGameRounds, type ExerciseFile, getAgeBand } from '@fanous/domain'
import gameDie from '@iconify-icons/fluent-emoji-flat/game-die'
import { type ReactElement, useMemo, useState } from 'react'
import { View } from 'react-native'

import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { Chip } from '@/components/foundation/Chip'
import { Screen } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { SwitchRow } from '@/components/foundation/ToggleRow'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useCatalog, useChildProgress } from '@/hooks/useActiveChild'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { gameMessages } from '../messages'
import type { GameRecords } from '../useGameRecords'
import { BestScoreTag } from './BestScoreTag'
import { GamePoster } from './GamePoster'

export interface GameSetupProps {
  records: GameRecords
  files: ExerciseFile[]
  onStart: (files: ExerciseFile[]) => void
}

/** Explains the game, and offers the subjects that have enough questions for it. */
export function GameSetup({ records, files, onStart }: GameSetupProps): ReactElement {
  const t = useMessages(gameMessages)
  const language = useInterfaceLanguage()
  const { subjects, skills } = useCatalog()
  const progress = useChildProgress()
  const { height, isShort, isTall } = useWindowLayout()
  const posterHeightRatio = isTall ? 0.45 : isShort ? 0.2 : 0.27
  const [subjectId, setSubjectId] = useState<string>()
  const { gameId, mode, grade } = records.settings
  const rules = t(`${gameId}-${mode}`)
  useAutomaticNarration(rules, getAgeBand(grade) === 'early' ? [{ text: rules, language }] : [])

  const choices = useMemo(() => {
    const subjectChoices = subjects.map((subject) => ({
      subject,
      files: files.filter(
        ({ skillId }) => skills.find(({ id }) => id === skillId)?.subjectId === subject.id,
      ),
    }))
    return [{ subject: undefined, files }, ...subjectChoices].filter(
      (choice) =>
        dealGameRounds({ gameId, mode: 'relaxed', grade }, choice.files, progress, () => 0.5)
          .length > 0,
    )
  }, [subjects, skills, files, gameId, grade, progress])
  const selectedChoice = choices.find(({ subject }) => subject?.id === subjectId) ?? choices.at(0)

  if (!selectedChoice) {
    return (
      <Screen title={t(gameId)}>
        <StatusPanel
          testID="no-questions"
          illustration={gameDie}
          title={t('emptyTitle')}
          message={t('emptyBody')}
        />
      </Screen>
    )
  }
  return (
    <Screen
      testID="game-setup"
      title={t(gameId)}
      footer={
        <Button
          testID="start-game"
          icon="play"
          label={t('play')}
          onPress={() => onStart(selectedChoice.files)}
        />
      }
    >
      <GamePoster gameId={gameId} height={Math.round(height * posterHeightRatio)} isAnimated />
      <LocalizedText variant="bodyLarge" weight={700} align="center">
        {rules}
      </LocalizedText>
      <BestScoreTag records={records} />
      <Card isFlush>
        <SwitchRow
          testID="relaxed-mode"
          leading="feather"
          title={t('relaxed')}
          description={t('relaxedDescription')}
          isChecked={mode === 'relaxed'}
          onChange={(isRelaxed) => records.setMode(isRelaxed ? 'relaxed' : 'challenge')}
        />
      </Card>
      <View
        role="radiogroup"
        accessibilityLabel={t('subject')}
        className="flex-row flex-wrap gap-2"
      >
        {choices.map((choice) => {
          const { subject } = choice
          return (
            <Chip
              key={subject?.id ?? 'all'}
              testID={`game-subject-${subject?.id ?? 'all'}`}
              label={subject?.shortNames[language] ?? t('allSubjects')}
              leading={subject ? <SubjectIcon subjectId={subject.id} /> : <Emoji icon={gameDie} />}
              scale={subject ? getSubjectColors(subject.id) : colors.brand}
              isSelected={choice === selectedChoice}
              onPress={() => setSubjectId(subject?.id)}
            />
          )
        })}
      </View>
    </Screen>
  )
}
