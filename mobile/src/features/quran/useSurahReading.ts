import { getSurahActivityId, type VerseSegment } from '@fanous/domain'
import { useEffect, useEffectEvent, useState } from 'react'

import { useOnBackground } from '@/hooks/useOnBackground'
import { useRecordAttempt } from '@/hooks/useRecordAttempt'
import { useIsConnected, useRuntime } from '@/hooks/useRuntime'

import { createRecitationPlayer, type RecitationPlayer } from './recitationPlayer'

export interface SurahReading {
  player: RecitationPlayer
  isComplete: boolean
  /** Records the reading, once for each visit. */
  completeReading(): void
}

export function useSurahReading(
  surahNumber: number,
  initialVerse: number,
  segments: readonly VerseSegment[],
): SurahReading {
  const { catalogFiles, clock, device } = useRuntime()
  const recordAttempt = useRecordAttempt()
  const isConnected = useIsConnected()
  const [isComplete, setIsComplete] = useState(false)
  const [startedAt] = useState(() => clock.getTimestamp())
  const [player] = useState(() =>
    createRecitationPlayer({
      segments,
      initialVerse,
      createPlayer: device.audio.createPlayer,
      getMediaUri: catalogFiles.getMediaUri,
      onComplete: () => setIsComplete(true),
    }),
  )
  useEffect(() => player.release, [player])
  useOnBackground(player.pause)

  const recordReading = useEffectEvent(() =>
    recordAttempt({ activity: { id: getSurahActivityId(surahNumber), type: 'quran' }, startedAt }),
  )
  useEffect(() => {
    if (isComplete) void recordReading()
  }, [isComplete])

  // A whole recitation is tens of megabytes, so only the surahs that the child opens are stored.
  useEffect(() => {
    async function downloadSegments(): Promise<void> {
      for (const { url } of segments) await catalogFiles.downloadMedia(url)
    }
    // After a failure the recitation streams, and the next visit tries again.
    if (isConnected) downloadSegments().catch(() => undefined)
  }, [catalogFiles, segments, isConnected])

  return { player, isComplete, completeReading: () => setIsComplete(true) }
}
