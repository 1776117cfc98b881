import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette'
import { useLocalSearchParams, useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { NewBadgeCard } from '@/components/composites/ActivitySummaryView'
import { GuideGreeting } from '@/components/composites/guide/GuideGreeting'
import { LoadingScreen } from '@/components/composites/LoadingScreen'
import { Button } from '@/components/foundation/Button'
import { ConfirmSheet } from '@/components/foundation/ConfirmSheet'
import { IconButton } from '@/components/foundation/IconButton'
import { Notice } from '@/components/foundation/Notice'
import { Screen, useGoBack } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useCatalog } from '@/hooks/useActiveChild'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { commonMessages } from '@/i18n/messages'
import { useMessages } from '@/i18n/useMessages'

import { AdultGateSheet } from './components/AdultGateSheet'
import { DrawingImage } from './components/DrawingImage'
import type { StoredDrawing } from './drawingStorage'
import { coloringMessages } from './messages'
import { useDrawing, useDrawingImageUri, useDrawingStorage } from './useDrawings'

const GALLERY_MESSAGE_KEYS = {
  saved: 'gallerySaved',
  denied: 'galleryDenied',
  failed: 'galleryFailed',
} as const

function DrawingDetails({ storedDrawing }: { storedDrawing: StoredDrawing }): ReactElement {
  const t = useMessages(coloringMessages)
  const tCommon = useMessages(commonMessages)
  const router = useRouter()
  const goBack = useGoBack()
  const { gallery } = useRuntime().device
  const { height } = useWindowLayout()
  const storage = useDrawingStorage()
  const { points, badgeKeys = '' } = useLocalSearchParams<{ points?: string; badgeKeys?: string }>()
  const newBadges = useCatalog().badges.filter(({ key }) => badgeKeys.split(',').includes(key))
  const uri = useDrawingImageUri(storedDrawing)
  const [openSheet, setOpenSheet] = useState<'gate' | 'delete' | null>(null)
  const [galleryResult, setGalleryResult] = useState<keyof typeof GALLERY_MESSAGE_KEYS>()
  const [deletion, setDeletion] = useState<'done' | 'failed'>()
  const { id, drawing } = storedDrawing
  useAnnouncement(galleryResult === 'saved' ? t('gallerySaved') : undefined)

  async function saveToGallery(): Promise<void> {
    setOpenSheet(null)
    if (uri) setGalleryResult(await gallery.saveImage(uri).catch(() => 'failed' as const))
  }

  async function deleteDrawing(): Promise<void> {
    try {
      await storage.deleteDrawing(id)
      setDeletion('done')
      setOpenSheet(null)
    } catch {
      setDeletion('failed')
    }
  }

  const footer = drawing && (
    <>
      <Button
        testID="keep-coloring"
        icon="paintbrush"
        label={t('keepColoring')}
        onPress={() => router.replace(`/coloring/${drawing.activityId}?drawingId=${id}`)}
      />
      <Button
        testID="save-to-gallery"
        variant="outline"
        size="small"
        icon="download"
        label={t('saveToGallery')}
        isDisabled={!uri}
        onPress={() => setOpenSheet('gate')}
      />
    </>
  )

  return (
    <Screen
      testID="drawing-details"
      title={t('myDrawing')}
      headerActions={
        <IconButton
          testID="delete-drawing"
          icon="trash-can"
          accessibilityLabel={tCommon('delete')}
          onPress={() => setOpenSheet('delete')}
        />
      }
      footer={footer}
    >
      {galleryResult && (
        <Notice
          testID={`gallery-${galleryResult}`}
          tone={galleryResult === 'saved' ? 'success' : 'warning'}
          message={t(GALLERY_MESSAGE_KEYS[galleryResult])}
        />
      )}
      {drawing ? (
        <View className="grow justify-center gap-3">
          <View
            className="max-w-full self-center rounded-large border-b-4 border-accent-edge bg-accent-fill p-2"
            style={{ width: height * 0.48 }}
          >
            <DrawingImage uri={uri} />
          </View>
          <GuideGreeting
            guideId="zahra"
            message={
              Number(points) > 0 ? t('praiseWithPoints', { points: Number(points) }) : t('praise')
            }
          />
          {newBadges.map((badge) => (
            <NewBadgeCard key={badge.key} badge={badge} />
          ))}
        </View>
      ) : (
        <StatusPanel illustration={artistPalette} title={t('missingDrawing')}>
          <Button label={tCommon('back')} onPress={goBack} />
        </StatusPanel>
      )}
      <AdultGateSheet
        isVisible={openSheet === 'gate'}
        onClose={() => setOpenSheet(null)}
        onPass={() => void saveToGallery()}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        title={t('deleteTitle')}
        message={t('deleteBody')}
        confirmLabel={tCommon('delete')}
        errorMessage={deletion === 'failed' ? t('deleteFailed') : undefined}
        onClose={() => setOpenSheet(null)}
        onHidden={() => deletion === 'done' && goBack()}
        onConfirm={() => void deleteDrawing()}
      />
    </Screen>
  )
}

export function DrawingScreen(): ReactElement {
  const t = useMessages(coloringMessages)
  const query = useDrawing(useLocalSearchParams<{ drawingId: string }>().drawingId)
  if (query.data) return <DrawingDetails storedDrawing={query.data} />
  return <LoadingScreen title={t('myDrawing')} query={query} placeholderHeights={[328]} />
}
