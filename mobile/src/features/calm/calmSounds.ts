import { useEffect, useRef } from 'react'

import { useRuntime } from '@/hooks/useRuntime'
import type { SoundPlayer } from '@/services/deviceServices'

import chimes from '../../../assets/audio/calm-chimes.m4a'
import waves from '../../../assets/audio/calm-waves.m4a'
import wind from '../../../assets/audio/calm-wind.m4a'

const LOOPS = { waves, wind, chimes, silence: null }
export type CalmSound = keyof typeof LOOPS
export const CALM_SOUNDS = Object.keys(LOOPS) as CalmSound[]

/** Loops `sound` while `volume`, from 0 to 1, is above 0. */
export function useCalmSound(sound: CalmSound, volume: number): void {
  const { audio } = useRuntime().device
  const activePlayer = useRef<SoundPlayer | null>(null)
  const source = volume > 0 ? LOOPS[sound] : null

  useEffect(() => {
    if (source === null) return undefined
    const player = audio.createPlayer()
    activePlayer.current = player
    player.play(source, { isLooping: true })
    return () => {
      activePlayer.current = null
      player.release()
    }
  }, [audio, source])

  useEffect(() => activePlayer.current?.setVolume(volume), [source, volume])
}
