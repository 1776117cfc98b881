import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { type ReactElement, useState } from 'react'

import { useFormatMastery } from '@/components/composites/MasteryBar'
import { Card } from '@/components/foundation/Card'
import { IconButton } from '@/components/foundation/IconButton'
import { ListGroup } from '@/components/foundation/ListRow'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { formatGrade } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { RadioRow } from '../components/RadioRow'
import { SectionHeading } from '../components/SectionHeading'
import { SkillHeading } from '../components/SkillHeading'
import { SubjectChips } from '../components/SubjectChips'
import { NoSkillsPanel } from '../insights/NoSkillsPanel'
import { orderSkillColumns, selectInitialSubject } from '../insights/heatMap'
import { assignmentMessages } from './messages'

export interface SkillPickerProps {
  subjects: Schemas['SubjectHeatMap'][]
  skillId: string | undefined
  onChange: (skillId: string | undefined) => void
}

/** Lists a subject's skills with the class's average in each, and folds to the one chosen. */
export function SkillPicker({ subjects, skillId, onChange }: SkillPickerProps): ReactElement {
  const t = useMessages(assignmentMessages)
  const language = useInterfaceLanguage()
  const formatMastery = useFormatMastery()
  const { isTall } = useWindowLayout()
  const chosenSkill = subjects
    .flatMap(({ skills }) => skills)
    .find(({ skill }) => skill.id === skillId)?.skill
  const [subjectId, setSubjectId] = useState(chosenSkill?.subjectId)
  const heatMap =
    subjects.find(({ subject }) => subject.id === subjectId) ?? selectInitialSubject(subjects)
  if (!heatMap) return <NoSkillsPanel />

  if (chosenSkill) {
    return (
      <Card testID="chosen-skill">
        <SkillHeading
          skill={chosenSkill}
          description={`${heatMap.subject.shortNames[language]} · ${formatGrade(chosenSkill.grade, language)}`}
          trailing={
            <IconButton
              icon="pen"
              accessibilityLabel={t('changeSkill')}
              onPress={() => onChange(undefined)}
            />
          }
        />
      </Card>
    )
  }
  const columns = orderSkillColumns(heatMap.skills)
  return (
    <>
      <SectionHeading title={t('skill')} />
      <SubjectChips
        subjects={subjects.map(({ subject }) => subject)}
        selectedId={heatMap.subject.id}
        isWrapping={isTall}
        onChange={setSubjectId}
      />
      <ListGroup>
        {columns.map(({ skill, averageMastery }) => (
          <RadioRow
            key={skill.id}
            testID={`assign-skill-${skill.id}`}
            title={skill.titles[language]}
            description={
              skill.grade === columns[0]?.skill.grade
                ? undefined
                : formatGrade(skill.grade, language)
            }
            trailing={
              <LocalizedText variant="label" color={colors.text.muted}>
                {formatMastery(averageMastery)}
              </LocalizedText>
            }
            isSelected={false}
            onPress={() => onChange(skill.id)}
          />
        ))}
      </ListGroup>
    </>
  )
}
