import { colors, type ColorScale, cornerRadius, getSubjectColors } from '@fanous/design-tokens'
import { listSkills, listSubjectsForGrade, summarizeMastery } from '@fanous/domain'
import greenBook from '@iconify-icons/fluent-emoji-flat/green-book'
import { clsx } from 'clsx'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SubjectIcon } from '@/components/composites/SubjectIcon'
import { ColumnGrid } from '@/components/foundation/ColumnGrid'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { ProgressBar } from '@/components/foundation/ProgressBar'
import { getFilledSurface, RaisedSurface } from '@/components/foundation/RaisedSurface'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { SvgImage } from '@/components/primitives/SvgImage'
import { useCatalog, useChildProfile, useChildProgress } from '@/hooks/useActiveChild'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { formatPercent } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { homeMessages } from '../messages'

const ARCH_SVG = `<svg viewBox="0 0 72 76"><path d="M36 1C46 10 68 12 68 36c0 6-1.500 10-4.500 14l3.500.5V72a3 3 0 0 1-3 3H8a3 3 0 0 1-3-3V50.500l3.500-.5C5.500 46 4 42 4 36 4 12 26 10 36 1z" fill="${colors.surface}" opacity="0.92"/></svg>`

interface TileProps {
  testID: string
  name: string
  scale: ColorScale
  renderIcon: (size: number) => ReactElement
  /** Undefined for a tile that is never scored. */
  mastery?: number
  tag?: string
  onPress: () => void
}

function TileTag({ tag, className }: { tag: string; className: string }): ReactElement {
  return (
    <View className={clsx('absolute rounded-full bg-surfaceInverse px-2', className)}>
      <LocalizedText
        variant="caption"
        weight={700}
        color={colors.text.inverse}
        maxFontSizeMultiplier={1}
      >
        {tag}
      </LocalizedText>
    </View>
  )
}

function ArchTile({ testID, name, scale, renderIcon, tag, onPress }: TileProps): ReactElement {
  const { isTablet } = useWindowLayout()
  const artScale = isTablet ? 1.4 : 1
  const phoneVariant = name.length > 9 ? 'label' : 'body'
  return (
    <RaisedSurface
      testID={testID}
      accessibilityLabel={tag ? `${name}, ${tag}` : name}
      surface={getFilledSurface(scale)}
      radius={cornerRadius.large}
      className="grow items-center px-1 pt-2"
      onPress={onPress}
    >
      <View className="items-center justify-center">
        <SvgImage svg={ARCH_SVG} width={72 * artScale} height={76 * artScale} />
        <View className="absolute pt-3">{renderIcon(44 * artScale)}</View>
      </View>
      <View className="min-h-9 grow justify-center">
        <LocalizedText
          variant={isTablet ? 'bodyLarge' : phoneVariant}
          weight={800}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {name}
        </LocalizedText>
      </View>
      {tag && <TileTag tag={tag} className="-top-0.5 end-0" />}
    </RaisedSurface>
  )
}

function MasteryTile({
  testID,
  name,
  scale,
  renderIcon,
  mastery,
  tag,
  onPress,
}: TileProps): ReactElement {
  const language = useInterfaceLanguage()
  const { isTablet } = useWindowLayout()
  const masteryText = mastery ? formatPercent(mastery, language) : undefined
  return (
    <RaisedSurface
      testID={testID}
      accessibilityLabel={[name, masteryText, tag].filter(Boolean).join(', ')}
      className="min-h-16 grow flex-row items-center gap-2.5 px-2.5 py-2"
      onPress={onPress}
    >
      {renderIcon(isTablet ? 56 : 32)}
      <View className="flex-1 gap-1">
        <LocalizedText
          variant={isTablet ? 'bodyLarge' : 'label'}
          weight={700}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {name}
        </LocalizedText>
        {mastery !== undefined && <ProgressBar value={mastery} color={scale.fill} height={6} />}
      </View>
      {tag && <TileTag tag={tag} className="-top-2 end-1" />}
    </RaisedSurface>
  )
}

export function SubjectGrid({ isCompact }: { isCompact: boolean }): ReactElement {
  const t = useMessages(homeMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const catalog = useCatalog()
  const progress = useChildProgress()
  const { grade, quranEnabled } = useChildProfile()

  const tiles = listSubjectsForGrade(catalog.subjects, grade).flatMap((subject): TileProps[] => {
    const skills = listSkills(catalog.skills, subject.id, grade)
    if (skills.length === 0) return []
    return [
      {
        testID: `subject-${subject.id}`,
        name: subject.shortNames[language],
        scale: getSubjectColors(subject.id),
        renderIcon: (size) => <SubjectIcon subjectId={subject.id} size={size} />,
        mastery: summarizeMastery(progress, skills).averageMastery ?? 0,
        tag: subject.pathway === 'enrichment' ? t('enrichment') : undefined,
        onPress: () =>
          router.navigate({ pathname: '/path', params: { subjectId: subject.id, grade } }),
      },
    ]
  })
  if (quranEnabled) {
    tiles.push({
      testID: 'open-quran',
      name: t('quran'),
      scale: colors.accent,
      renderIcon: (size) => <Emoji icon={greenBook} size={size} />,
      onPress: () => router.push('/quran'),
    })
  }

  const Tile = isCompact ? MasteryTile : ArchTile
  return (
    <ColumnGrid columnCount={isCompact ? 2 : 3}>
      {tiles.map((tile) => (
        <Tile key={tile.testID} {...tile} />
      ))}
    </ColumnGrid>
  )
}
