import badgeSound from '../../assets/audio/badge.m4a'
import correctSound from '../../assets/audio/correct.m4a'
import finishSound from '../../assets/audio/finish.m4a'
import incorrectSound from '../../assets/audio/incorrect.m4a'
import levelUpSound from '../../assets/audio/level-up.m4a'
import tapSound from '../../assets/audio/tap.m4a'
import type { HapticPattern, SoundPlayer } from './deviceServices'
import type { RuntimeCore } from './runtimeCore'

const EFFECTS = {
  tap: { sound: tapSound, haptic: 'selection' },
  correct: { sound: correctSound, haptic: 'success' },
  incorrect: { sound: incorrectSound, haptic: 'warning' },
  levelUp: { sound: levelUpSound, haptic: 'success' },
  finish: { sound: finishSound, haptic: 'success' },
  badge: { sound: badgeSound, haptic: 'success' },
} satisfies Record<string, { sound: number; haptic: HapticPattern }>

export type PlayEffect = (effect: keyof typeof EFFECTS) => void

/** Returns a function that plays an effect's haptic pattern and, unless muted, its sound. */
export function createPlayEffect({ device, settingsStore }: RuntimeCore): PlayEffect {
  let player: SoundPlayer | undefined
  return (effect) => {
    const { sound, haptic } = EFFECTS[effect]
    device.haptics.play(haptic)
    if (!settingsStore.getState().isMuted) (player ??= device.audio.createPlayer()).play(sound)
  }
}
