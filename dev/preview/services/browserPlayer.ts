import { Asset } from 'expo-asset'

import type { SoundPlayer, SoundStatus } from '@/services/deviceServices'

export function createBrowserPlayer(): SoundPlayer {
  const audio = new Audio()
  const listeners = new Set<(status: SoundStatus) => void>()
  const report = (status: SoundStatus): void => listeners.forEach((listener) => listener(status))
  const reportPosition = (): void =>
    report({ state: audio.paused ? 'paused' : 'playing', positionMs: audio.currentTime * 1000 })
  // An interrupted `play` rejects, and a real failure also raises the `error` event.
  const resume = (): void => void audio.play().catch(() => undefined)
  const seek = (positionMs: number): void => void (audio.currentTime = positionMs / 1000)

  for (const event of ['timeupdate', 'playing', 'pause'])
    audio.addEventListener(event, reportPosition)
  audio.addEventListener('ended', () => report({ state: 'finished' }))
  audio.addEventListener('error', () => report({ state: 'failed' }))

  return {
    play(source, { isLooping = false, startMs = 0 } = {}) {
      audio.src = typeof source === 'string' ? source : Asset.fromModule(source).uri
      audio.loop = isLooping
      seek(startMs)
      resume()
    },
    pause: () => audio.pause(),
    resume,
    seek,
    setVolume: (volume) => void (audio.volume = volume),
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    release: () => audio.pause(),
  }
}
