import type { Schemas } from '@fanous/api-client'
import { getSubjectColors } from '@fanous/design-tokens'
import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { Chip } from '@/components/foundation/Chip'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { schoolMessages } from '../messages'

export interface SubjectChipsProps {
  subjects: Schemas['Subject'][]
  selectedId: string
  onChange: (subjectId: string) => void
}

export function SubjectChips({ subjects, selectedId, onChange }: SubjectChipsProps): ReactElement {
  const t = useMessages(schoolMessages)
  const language = useInterfaceLanguage()
  // The initial subject comes first, where it is in view without scrolling.
  const [firstId] = useState(selectedId)
  const orderedSubjects = [...subjects].sort(
    (a, b) => Number(b.id === firstId) - Number(a.id === firstId),
  )
  return (
    <View className="-mx-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" accessibilityLabel={t('subject')} className="flex-row gap-2 px-4">
          {orderedSubjects.map(({ id, shortNames }) => (
            <Chip
              key={id}
              testID={`subject-chip-${id}`}
              label={shortNames[language]}
              leading={<SubjectIcon subjectId={id} size={24} />}
              scale={getSubjectColors(id)}
              isSelected={id === selectedId}
              onPress={() => onChange(id)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  )
}
