import { colors } from '@fanous/design-tokens'
import { getAgeBand, type Skill, SKIP_TEST_MIN_GRADE, UNLOCK_THRESHOLD } from '@fanous/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SkillNode } from '@/components/composites/SkillNode'
import { Button } from '@/components/foundation/Button'
import { Sheet } from '@/components/foundation/Sheet'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { formatPercent } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { mapMessages } from '../messages'

export interface LockedSkillSheetProps {
  isVisible: boolean
  skill: Skill
  currentSkill: Skill | undefined
  onClose: () => void
}

export function LockedSkillSheet({
  isVisible,
  skill,
  currentSkill,
  onClose,
}: LockedSkillSheetProps): ReactElement {
  const t = useMessages(mapMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const { grade } = useChildProfile()
  const prerequisite = useCatalog().skills.find(({ id }) => id === skill.prerequisiteIds.at(-1))
  const text = t('lockedBody', {
    title: prerequisite?.titles[language] ?? '',
    percent: formatPercent(UNLOCK_THRESHOLD, language),
  })
  useAutomaticNarration(
    isVisible ? skill.id : null,
    getAgeBand(grade) === 'early' ? [{ text, language }] : [],
  )

  function openRoute(path: string): void {
    onClose()
    router.push(path)
  }

  return (
    <Sheet
      testID="locked-skill"
      isVisible={isVisible}
      title={skill.titles[language]}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-2">
        <SkillNode status="locked" size={88} />
        <LocalizedText className="flex-1">{text}</LocalizedText>
      </View>
      {currentSkill && (
        <Button
          testID="open-current-skill"
          label={t('practise')}
          icon="play"
          onPress={() => openRoute(`/lesson/${currentSkill.id}`)}
        />
      )}
      {grade >= SKIP_TEST_MIN_GRADE && (
        <>
          <Button
            testID="start-skip-test"
            label={t('skipTest')}
            variant="outline"
            size="small"
            onPress={() => openRoute(`/skip-test/${skill.id}`)}
          />
          <LocalizedText variant="label" weight={600} align="center" color={colors.text.muted}>
            {t('skipTestRule')}
          </LocalizedText>
        </>
      )}
    </Sheet>
  )
}
