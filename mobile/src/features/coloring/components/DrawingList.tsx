import { colors, cornerRadius } from '@fanous/design-tokens'
import { getLocalDate } from '@fanous/domain'
import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'

import { QueryView } from '@/components/composites/QueryView'
import { Button } from '@/components/foundation/Button'
import { RaisedSurface } from '@/components/foundation/RaisedSurface'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { formatDate } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import type { StoredDrawing } from '../drawingStorage'
import { coloringMessages } from '../messages'
import { useDrawingImageUri, useDrawingList } from '../useDrawings'
import { DrawingImage } from './DrawingImage'
import { TileList } from './TileList'

function DrawingTile({ storedDrawing }: { storedDrawing: StoredDrawing }): ReactElement {
  const t = useMessages(coloringMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const uri = useDrawingImageUri(storedDrawing)
  const { id, drawing } = storedDrawing
  const date = drawing && formatDate(getLocalDate(drawing.updatedAt), language)
  return (
    <RaisedSurface
      testID="saved-drawing"
      accessibilityLabel={date ? t('drawingOfDate', { date }) : t('missingDrawing')}
      radius={cornerRadius.large}
      className="grow p-1.5"
      onPress={() => router.push(`/coloring/drawings/${id}`)}
    >
      <DrawingImage uri={uri} />
      <LocalizedText variant="label" align="center" color={colors.text.muted} className="pt-1">
        {date ?? t('missingDrawing')}
      </LocalizedText>
    </RaisedSurface>
  )
}

export function DrawingList({ onChooseTemplate }: { onChooseTemplate: () => void }): ReactElement {
  const t = useMessages(coloringMessages)
  return (
    <QueryView query={useDrawingList()} placeholderHeights={[180, 180]}>
      {(drawings) =>
        drawings.length === 0 ? (
          <StatusPanel
            testID="no-drawings"
            illustration={artistPalette}
            title={t('emptyTitle')}
            message={t('emptyBody')}
          >
            <Button label={t('chooseTemplate')} onPress={onChooseTemplate} />
          </StatusPanel>
        ) : (
          <TileList
            tiles={drawings.map((storedDrawing) => (
              <DrawingTile key={storedDrawing.id} storedDrawing={storedDrawing} />
            ))}
          />
        )
      }
    </QueryView>
  )
}
