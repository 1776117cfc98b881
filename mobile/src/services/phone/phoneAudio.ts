import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio'

import type { DeviceServices, SoundPlayer, SoundStatus } from '@/services/deviceServices'

const STATUS_INTERVAL_MS = 100

function toSoundStatus(status: AudioStatus): SoundStatus {
  if (status.error) return { state: 'failed' }
  if (status.didJustFinish) return { state: 'finished' }
  if (!status.isLoaded) return { state: 'loading' }
  return { state: status.playing ? 'playing' : 'paused', positionMs: status.currentTime * 1000 }
}

function createPlayer(): SoundPlayer {
  // Deactivating the iOS audio session after an effect would cut the speech that follows it.
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  })
  const listeners = new Set<(status: SoundStatus) => void>()
  let shouldPlay = false

  const notifyListeners = (status: SoundStatus): void =>
    listeners.forEach((listener) => listener(status))
  const seek = (positionMs: number): void => void player.seekTo(positionMs / 1000, 0, 0)

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    // On foreground, expo-audio resumes what it paused on background, even after a call to `pause`.
    if (status.playing && !shouldPlay) player.pause()
    else notifyListeners(toSoundStatus(status))
  })

  function resume(): void {
    shouldPlay = true
    try {
      player.play()
    } catch {
      // iOS throws when the audio session cannot be activated, as during a call.
      notifyListeners({ state: 'failed' })
    }
  }

  function pause(): void {
    shouldPlay = false
    player.pause()
  }

  return {
    play(source, { isLooping = false, startMs = 0 } = {}) {
      player.replace(source)
      player.loop = isLooping
      if (startMs > 0) seek(startMs)
      resume()
    },
    pause,
    resume,
    seek,
    setVolume(volume) {
      player.volume = volume
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    release() {
      subscription.remove()
      pause()
      // `remove` only unregisters the player, and `release` frees its decoder.
      player.remove()
      player.release()
    },
  }
}

export function createPhoneAudio(): DeviceServices['audio'] {
  // The iOS silent switch would otherwise mute prompts that a young child cannot read.
  void setAudioModeAsync({ playsInSilentMode: true })
  return { createPlayer }
}
