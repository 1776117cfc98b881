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
  const seek = (positionMs: number): void => void player.seekTo(positionMs / 1000, 0, 0)

  return {
    play(source, { isLooping = false, startMs = 0 } = {}) {
      player.replace(source)
      player.loop = isLooping
      if (startMs > 0) seek(startMs)
      player.play()
    },
    pause: () => player.pause(),
    resume: () => player.play(),
    seek,
    setVolume(volume) {
      player.volume = volume
    },
    subscribe(listener) {
      const subscription = player.addListener('playbackStatusUpdate', (status) =>
        listener(toSoundStatus(status)),
      )
      return () => subscription.remove()
    },
    release() {
      player.pause()
      player.remove()
    },
  }
}

export function createPhoneAudio(): DeviceServices['audio'] {
  // The iOS silent switch would otherwise mute prompts that a young child cannot read.
  void setAudioModeAsync({ playsInSilentMode: true })
  return { createPlayer }
}
