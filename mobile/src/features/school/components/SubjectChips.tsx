import type { Schemas } from '@fanous/api-client'
import { getSubjectColors } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import { type ReactElement, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { Chip } from '@/components/foundation/Chip'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { schoolMessages } from '../messages'

export interface SubjectChipsProps {
  subjects: Schemas['Subject'][]
  selectedId: string
  /** Shows every subject at once instead of one scrolling row. */
  isWrapping?: boolean
  onChange: (subjectId: string) => void
}

export function SubjectChips({
  subjects,
  selectedId,
  isWrapping,
  onChange,
}: SubjectChipsProps): ReactElement {
  const t = useMessages(schoolMessages)
  const language = useInterfaceLanguage()
  // The initial subject comes first, where it is in view without scrolling.
  const [firstId] = useState(selectedId)
  const orderedSubjects = [...subjects].sort(
    (a, b) => Number(b.id === firstId) - Number(a.id === firstId),
  )
  const chips = (
    <View
      role="radiogroup"
      accessibilityLabel={t('subject')}
      className={clsx('flex-row gap-2', isWrapping ? 'flex-wrap' : 'px-4')}
    >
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
  )
  if (isWrapping) return chips
  return (
    <View className="-mx-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {chips}
      </ScrollView>
    </View>
  )
}
