import { getSubjectColors } from '@fanous/design-tokens'
import { GRADES, listSkills, listSubjectsForGrade } from '@fanous/domain'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { Chip } from '@/components/foundation/Chip'
import { Sheet } from '@/components/foundation/Sheet'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { formatGrade } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { mapMessages } from '../messages'

export interface PathPickerSheetProps {
  isVisible: boolean
  subjectId: string
  grade: number
  onSelect: (path: { subjectId: string; grade: number }) => void
  onClose: () => void
}

/** Offers the child's subjects, and the child's grade and earlier ones of the chosen subject. */
export function PathPickerSheet({
  isVisible,
  subjectId,
  grade,
  onSelect,
  onClose,
}: PathPickerSheetProps): ReactElement {
  const t = useMessages(mapMessages)
  const language = useInterfaceLanguage()
  const catalog = useCatalog()
  const ownGrade = useChildProfile().grade
  const hasSkills = (id: string, candidateGrade: number): boolean =>
    listSkills(catalog.skills, id, candidateGrade).length > 0
  const subjects = listSubjectsForGrade(catalog.subjects, ownGrade).filter(({ id }) =>
    hasSkills(id, ownGrade),
  )
  const grades = GRADES.filter(
    (candidate) => candidate <= ownGrade && hasSkills(subjectId, candidate),
  ).reverse()

  return (
    <Sheet testID="path-picker" isVisible={isVisible} title={t('changePath')} onClose={onClose}>
      <LocalizedText variant="label">{t('subject')}</LocalizedText>
      <View
        role="radiogroup"
        accessibilityLabel={t('subject')}
        className="flex-row flex-wrap gap-2"
      >
        {subjects.map(({ id, shortNames }) => (
          <Chip
            key={id}
            testID={`path-${id}`}
            label={shortNames[language]}
            leading={<SubjectIcon subjectId={id} />}
            scale={getSubjectColors(id)}
            isSelected={id === subjectId}
            onPress={() => onSelect({ subjectId: id, grade: ownGrade })}
          />
        ))}
      </View>
      <LocalizedText variant="label">{t('grade')}</LocalizedText>
      <View role="radiogroup" accessibilityLabel={t('grade')} className="flex-row flex-wrap gap-2">
        {grades.map((candidate) => (
          <Chip
            key={candidate}
            testID={`path-grade-${candidate}`}
            label={formatGrade(candidate, language)}
            isSelected={candidate === grade}
            onPress={() => onSelect({ subjectId, grade: candidate })}
          />
        ))}
      </View>
    </Sheet>
  )
}
