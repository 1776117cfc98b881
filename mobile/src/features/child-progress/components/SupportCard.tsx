import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'

import { useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'
import { SectionCard } from './SectionCard'
import { SkillRow, useSubjectName } from './SkillRow'

export function SupportCard({ report }: { report: Schemas['ChildReport'] }): ReactElement {
  const t = useMessages(progressMessages)
  const getSubjectName = useSubjectName(report)
  return (
    <SectionCard
      testID="support-skills"
      tone="warning"
      icon="hand-holding-heart"
      title={t('supportTitle')}
    >
      {report.supportSkills.map(({ skill, mastery, attempts }) => (
        <SkillRow
          key={skill.id}
          skill={skill}
          description={`${getSubjectName(skill)} · ${t('lessonCount', { count: attempts })}`}
          mastery={{ value: mastery, color: colors.warning.text }}
        />
      ))}
    </SectionCard>
  )
}
