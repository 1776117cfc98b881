import { colors, getSubjectColors } from '@fanous/design-tokens'
import {
  getAgeBand,
  listSkills,
  listSubjectsForGrade,
  type Skill,
  type Subject,
} from '@fanous/domain'
import worldMap from '@iconify-icons/fluent-emoji-flat/world-map'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { SceneName } from '@/components/composites/SceneImage'
import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { Button } from '@/components/foundation/Button'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { IconButton } from '@/components/foundation/IconButton'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { ContentColumn } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useCatalog, useChildProfile } from '@/hooks/useActiveChild'
import { useNextActivity } from '@/hooks/useNextActivity'
import { formatGrade } from '@/i18n/format'
import { commonMessages } from '@/i18n/messages'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'
import { getSubjectGuide, type GuideId } from '@/lib/guides'

import { LockedSkillSheet } from './components/LockedSkillSheet'
import { PathPickerSheet } from './components/PathPickerSheet'
import { SkillPath } from './components/SkillPath'
import { mapMessages } from './messages'
import { type MapNode, useMapNodes } from './useMapNodes'

/** The header's height until it is measured. */
const INITIAL_HEADER_HEIGHT = 88
const GUIDE_SCENES: Record<GuideId, SceneName> = {
  nour: 'mountains',
  atlas: 'desert',
  bellarj: 'medina',
  zahra: 'mountains',
}

function MapHeader({
  subject,
  grade,
  nodes,
  onOpenPicker,
}: {
  subject: Subject
  grade: number
  nodes: MapNode[]
  onOpenPicker: () => void
}): ReactElement {
  const t = useMessages(mapMessages)
  const tCommon = useMessages(commonMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const masteredCount = nodes.filter(({ status }) => status === 'mastered').length
  const countText =
    nodes.length > 0 && t('masteredCount', { count: masteredCount, total: nodes.length })
  const details = [formatGrade(grade, language), countText].filter(Boolean).join(' · ')
  return (
    <ContentColumn className="flex-row items-center gap-2">
      <IconButton
        testID="back"
        icon="chevron-left"
        accessibilityLabel={tCommon('back')}
        onPress={() => router.navigate('/home')}
      />
      <RaisedSurface
        testID="change-path"
        accessibilityLabel={`${subject.names[language]}, ${details}. ${t('changePath')}`}
        className="flex-1 gap-0.5 px-3 pb-2 pt-1"
        onPress={onOpenPicker}
      >
        <View className="flex-row items-center gap-2">
          <SubjectIcon subjectId={subject.id} size={32} />
          <View className="flex-1">
            <LocalizedText
              variant="bodyLarge"
              weight={800}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {subject.shortNames[language]}
            </LocalizedText>
            <LocalizedText
              variant="caption"
              color={colors.text.muted}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {details}
            </LocalizedText>
          </View>
          <Icon name="chevron-down" size={14} color={colors.text.muted} />
        </View>
        <ProgressBar
          value={masteredCount / Math.max(nodes.length, 1)}
          color={getSubjectColors(subject.id).fill}
          height={8}
        />
      </RaisedSurface>
    </ContentColumn>
  )
}

/** Opens on the subject and grade in the route, or else on the subject of the next activity. */
export function SubjectMapScreen(): ReactElement {
  const t = useMessages(mapMessages)
  const router = useRouter()
  const insets = useSafeAreaInsets()
  const parameters = useLocalSearchParams<{ subjectId?: string; grade?: string }>()
  const catalog = useCatalog()
  const ownGrade = useChildProfile().grade
  const nextSubjectId = useNextActivity()?.skill.subjectId
  const [lockedSkill, setLockedSkill] = useState<Skill>()
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT)
  const [openSheet, setOpenSheet] = useState<'picker' | 'locked' | null>(null)

  const subject =
    catalog.subjects.find(({ id }) => id === (parameters.subjectId ?? nextSubjectId)) ??
    listSubjectsForGrade(catalog.subjects, ownGrade)[0]
  const grade = Math.min(Number(parameters.grade ?? ownGrade), ownGrade)
  const { nodes, currentIndex } = useMapNodes(listSkills(catalog.skills, subject?.id ?? '', grade))
  const emptyPanel = (
    <StatusPanel illustration={worldMap} title={t('emptyTitle')}>
      {subject && <Button label={t('changePath')} onPress={() => setOpenSheet('picker')} />}
    </StatusPanel>
  )
  if (!subject) return emptyPanel

  function selectNode({ skill, status }: MapNode): void {
    if (status !== 'locked') return router.push(`/lesson/${skill.id}`)
    setLockedSkill(skill)
    setOpenSheet('locked')
  }

  function selectPath(path: { subjectId: string; grade: number }): void {
    router.setParams(path)
    setOpenSheet(null)
  }

  const isPlain = getAgeBand(ownGrade) === 'secondary'
  const guideId = getSubjectGuide(subject.id)
  const scene = guideId ? GUIDE_SCENES[guideId] : 'medina'
  return (
    <View testID="map-screen" className="flex-1 bg-background">
      {nodes.length === 0 ? (
        emptyPanel
      ) : (
        <SkillPath
          key={`${subject.id}-${grade}`}
          nodes={nodes}
          currentIndex={currentIndex}
          scene={isPlain ? null : scene}
          guideId={isPlain ? null : guideId}
          topInset={insets.top + headerHeight}
          onSelect={selectNode}
        />
      )}
      <View
        className="absolute w-full pt-3"
        style={{ top: insets.top }}
        pointerEvents="box-none"
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
      >
        <MapHeader
          subject={subject}
          grade={grade}
          nodes={nodes}
          onOpenPicker={() => setOpenSheet('picker')}
        />
      </View>
      <PathPickerSheet
        isVisible={openSheet === 'picker'}
        subjectId={subject.id}
        grade={grade}
        onSelect={selectPath}
        onClose={() => setOpenSheet(null)}
      />
      {lockedSkill && (
        <LockedSkillSheet
          isVisible={openSheet === 'locked'}
          skill={lockedSkill}
          currentSkill={nodes[currentIndex]?.skill}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  )
}
