import { findSegmentIndex, getNextSegmentIndex, type VerseSegment } from '@fanous/domain'
import { createStore, type StoreApi } from 'zustand'

import type { SoundPlayer, SoundStatus } from '@/services/deviceServices'

/** Some players never report that a download has failed. */
const LOAD_TIMEOUT_MS = 15_000

export interface RecitationState {
  /** The highlighted verses. One segment can recite two. */
  firstVerse: number
  lastVerse: number
  isPlaying: boolean
  isRepeating: boolean
  hasFailed: boolean
}

export interface RecitationPlayer {
  store: StoreApi<RecitationState>
  /** Highlights a verse, and recites from it if `shouldPlay` and it has a recording. */
  selectVerse(verseNumber: number, shouldPlay: boolean): void
  play(): void
  pause(): void
  toggleRepeat(): void
  /** Stops and frees the audio player. A later call to `play` creates another. */
  release(): void
}

export interface RecitationOptions {
  segments: readonly VerseSegment[]
  initialVerse: number
  createPlayer(): SoundPlayer
  getMediaUri(url: string): Promise<string>
  onComplete(): void
}

export function createRecitationPlayer({
  segments,
  initialVerse,
  createPlayer,
  getMediaUri,
  onComplete,
}: RecitationOptions): RecitationPlayer {
  const store = createStore<RecitationState>(() => ({
    firstVerse: initialVerse,
    lastVerse: initialVerse,
    isPlaying: false,
    isRepeating: false,
    hasFailed: false,
  }))
  let player: SoundPlayer | undefined
  let unsubscribe: (() => void) | undefined
  let loadTimer: ReturnType<typeof setTimeout> | undefined
  /** The segment in the player, or -1. */
  let loadedIndex = -1
  /** False until the player reports a position inside the segment: earlier reports are stale. */
  let hasEnteredSegment = false
  let lastRequestId = 0

  function stop(changes: Partial<RecitationState> = {}): void {
    lastRequestId++
    loadedIndex = -1
    clearTimeout(loadTimer)
    player?.pause()
    store.setState({ isPlaying: false, ...changes })
  }

  async function playSegment(index: number): Promise<void> {
    const segment = segments[index]
    if (!segment) return
    const { firstVerse, lastVerse, url, startMs } = segment
    stop({ firstVerse, lastVerse, isPlaying: true, hasFailed: false })
    const requestId = lastRequestId
    loadTimer = setTimeout(() => stop({ hasFailed: true }), LOAD_TIMEOUT_MS)
    const uri = await getMediaUri(url)
    if (requestId !== lastRequestId) return
    player ??= createPlayer()
    unsubscribe ??= player.subscribe(handleStatus)
    loadedIndex = index
    hasEnteredSegment = false
    player.play(uri, { startMs })
  }

  function leaveSegment(segment: VerseSegment, isFileFinished: boolean): void {
    const nextIndex = getNextSegmentIndex(segments, loadedIndex, store.getState().isRepeating)
    const next = segments[nextIndex ?? -1]
    if (nextIndex === null || !next) {
      stop({ firstVerse: initialVerse, lastVerse: initialVerse })
      return onComplete()
    }
    const isContinuous =
      !isFileFinished && nextIndex === loadedIndex + 1 && next.url === segment.url
    if (!isContinuous) return void playSegment(nextIndex)
    loadedIndex = nextIndex
    store.setState({ firstVerse: next.firstVerse, lastVerse: next.lastVerse })
  }

  function handleStatus(status: SoundStatus): void {
    const segment = segments[loadedIndex]
    if (!segment || !store.getState().isPlaying) return
    if (status.state === 'failed') return stop({ hasFailed: true })
    if (status.state === 'finished' && hasEnteredSegment) return leaveSegment(segment, true)
    if (status.state !== 'playing') return
    if (status.positionMs < (segment.endMs ?? Infinity)) {
      hasEnteredSegment = true
      clearTimeout(loadTimer)
    } else if (hasEnteredSegment) {
      leaveSegment(segment, false)
    }
  }

  function selectVerse(verseNumber: number, shouldPlay: boolean): void {
    const index = findSegmentIndex(segments, verseNumber)
    if (shouldPlay && index >= 0) void playSegment(index)
    else stop({ firstVerse: verseNumber, lastVerse: verseNumber })
  }

  return {
    store,
    selectVerse,
    play() {
      if (loadedIndex < 0)
        return void playSegment(
          segments.findIndex(({ lastVerse }) => lastVerse >= store.getState().firstVerse),
        )
      store.setState({ isPlaying: true })
      player?.resume()
    },
    pause() {
      if (loadedIndex < 0 || !hasEnteredSegment) return stop()
      store.setState({ isPlaying: false })
      player?.pause()
    },
    toggleRepeat: () => store.setState(({ isRepeating }) => ({ isRepeating: !isRepeating })),
    release() {
      stop()
      unsubscribe?.()
      player?.release()
      player = unsubscribe = undefined
    },
  }
}
