import { type Language, LANGUAGES } from '@fanous/domain'
import { createStore, type StoreApi } from 'zustand'

import type { CatalogFiles } from './catalogFiles'
import type { SoundPlayer, Voice } from './deviceServices'
import type { RuntimeCore } from './runtimeCore'

/** Some engines never report the end of an utterance, or never list their voices. */
const BASE_TIMEOUT_MS = 4_000
const TIMEOUT_PER_CHARACTER_MS = 200
const PREFERRED_LOCALES: Record<Language, RegExp> = { ar: /^ar/i, fr: /^fr.FR/i, en: /^en.GB/i }

/** A network voice would send the text off the device. iOS also lists robotic and novelty voices. */
const EXCLUDED_VOICE_IDENTIFIER = /-network$|^com\.apple\.(eloquence|speech\.synthesis)\./

export interface VoiceStyle {
  pitch: number
  rate: number
}

export interface SpokenPart {
  text: string
  language: Language
  /** An item id, or `<activityId>/<pageNumber>`. Its recording, if any, replaces the voice. */
  recordingTargetId?: string
  style?: VoiceStyle
  /** Published as `activePartKey` while this part is heard, to highlight it. */
  key?: string
  onBoundary?: (characterIndex: number) => void
}

export interface NarratorState {
  /** The voice identifier for each language that the device can speak. */
  voices: Partial<Record<Language, string>>
  activePartKey: string | null
}

/** Speaks text with its recording, else the device's voice, else not at all. */
export interface Narrator {
  store: StoreApi<NarratorState>
  refreshVoices(): Promise<void>
  hasRecording(targetId: string | undefined): boolean
  /** Replaces whatever is being said. Resolves to false if it is stopped or the sound is muted. */
  speak(parts: SpokenPart[]): Promise<boolean>
  stop(): void
}

/** Returns the identifier of the best local voice for `language`. */
export function selectVoice(voices: Voice[], language: Language): string | undefined {
  const candidates = voices.filter(
    (voice) =>
      voice.language.toLowerCase().split(/[-_]/)[0] === language &&
      !EXCLUDED_VOICE_IDENTIFIER.test(voice.identifier),
  )
  return (
    candidates.find((voice) => PREFERRED_LOCALES[language].test(voice.language)) ?? candidates[0]
  )?.identifier
}

function raceWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), timeoutMs)
    promise.then(resolve, () => resolve(undefined)).finally(() => clearTimeout(timer))
  })
}

export function createNarrator(
  { device, settingsStore, catalogStore }: RuntimeCore,
  catalogFiles: CatalogFiles,
): Narrator {
  const store = createStore<NarratorState>(() => ({ voices: {}, activePartKey: null }))
  let player: SoundPlayer | undefined
  let currentRunId = 0
  let stopRecording = (): void => undefined

  const findRecordingUrl = (targetId: string | undefined): string | undefined =>
    catalogStore
      .getState()
      .recordings?.recordings.find((recording) => recording.targetId === targetId)?.url

  /** Resolves to false if the recording fails or does not start. */
  function playRecording(uri: string): Promise<boolean> {
    const recordingPlayer = (player ??= device.audio.createPlayer())
    return new Promise((resolve) => {
      const finish = (wasHeard: boolean): void => {
        clearTimeout(loadTimer)
        unsubscribe()
        recordingPlayer.pause()
        resolve(wasHeard)
      }
      const loadTimer = setTimeout(() => finish(false), BASE_TIMEOUT_MS)
      const unsubscribe = recordingPlayer.subscribe(({ state }) => {
        if (state === 'playing') clearTimeout(loadTimer)
        if (state === 'finished' || state === 'failed') finish(state === 'finished')
      })
      stopRecording = () => finish(true)
      recordingPlayer.play(uri)
    })
  }

  async function speakPart(part: SpokenPart, runId: number): Promise<void> {
    const url = findRecordingUrl(part.recordingTargetId)
    if (url) {
      const uri = await catalogFiles.getMediaUri(url)
      if (runId !== currentRunId || (await playRecording(uri))) return
    }
    const { text, language, onBoundary, style = { pitch: 1, rate: 0.95 } } = part
    const voiceIdentifier = store.getState().voices[language]
    if (!voiceIdentifier) return
    await raceWithTimeout(
      device.speech.speak({ text, language, voiceIdentifier, onBoundary, ...style }),
      BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS,
    )
  }

  function stop(): void {
    currentRunId++
    stopRecording()
    device.speech.stop()
    store.setState({ activePartKey: null })
  }

  return {
    store,
    async refreshVoices() {
      const voices = await raceWithTimeout(device.speech.listVoices(), BASE_TIMEOUT_MS)
      if (!voices) return
      store.setState({
        voices: Object.fromEntries(
          LANGUAGES.map((language) => [language, selectVoice(voices, language)]),
        ),
      })
    },
    hasRecording: (targetId) => findRecordingUrl(targetId) !== undefined,
    async speak(parts) {
      stop()
      if (settingsStore.getState().isMuted) return false
      const runId = currentRunId
      for (const part of parts) {
        store.setState({ activePartKey: part.key ?? null })
        await speakPart(part, runId)
        if (runId !== currentRunId) return false
      }
      store.setState({ activePartKey: null })
      return true
    },
    stop,
  }
}
