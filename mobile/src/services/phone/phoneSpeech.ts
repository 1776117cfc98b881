import * as ExpoSpeech from 'expo-speech'

import type { Speech } from '@/services/deviceServices'

export const phoneSpeech: Speech = {
  listVoices: ExpoSpeech.getAvailableVoicesAsync,
  speak: ({ text, language, voiceIdentifier, pitch, rate, onBoundary }) =>
    new Promise((resolve, reject) => {
      ExpoSpeech.speak(text, {
        language,
        voice: voiceIdentifier,
        pitch,
        rate,
        onBoundary: (event: { charIndex: number }) => onBoundary?.(event.charIndex),
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      })
    }),
  stop: () => void ExpoSpeech.stop(),
}
