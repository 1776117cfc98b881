import type { Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { type ReactElement, useState } from 'react'

import { SkillNode } from '@/components/composites/SkillNode'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Sheet } from '@/components/foundation/Sheet'
import { formatDate } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { progressMessages } from '../messages'
import { SkillRow } from './SkillRow'

/** The count and the latest mastered skill. A tap lists them all. */
export function MasteredSkillsCard({ skills }: { skills: Schemas['SkillReport'][] }): ReactElement {
  const t = useMessages(progressMessages)
  const language = useInterfaceLanguage()
  const [isListVisible, setIsListVisible] = useState(false)
  const latest = skills[0]
  const title = latest ? t('masteredCount', { count: skills.length }) : t('noMasteredTitle')
  return (
    <>
      <ListGroup>
        <ListRow
          testID="mastered-skills"
          leading={<SkillNode status={latest ? 'mastered' : 'available'} size={48} />}
          title={title}
          description={
            latest
              ? t('latestMastered', { skill: latest.skill.titles[language] })
              : t('noMasteredBody')
          }
          onPress={latest && (() => setIsListVisible(true))}
        />
      </ListGroup>
      <Sheet
        testID="mastered-skill-list"
        isVisible={isListVisible}
        title={title}
        onClose={() => setIsListVisible(false)}
      >
        {skills.map(({ skill, mastery, attempts, lastPracticedDate }) => (
          <SkillRow
            key={skill.id}
            skill={skill}
            description={`${t('lessonCount', { count: attempts })} · ${formatDate(lastPracticedDate, language)}`}
            mastery={{ value: mastery, color: colors.success.text }}
          />
        ))}
      </Sheet>
    </>
  )
}
