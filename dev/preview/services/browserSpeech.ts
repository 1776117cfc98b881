import type { Speech } from '@/services/deviceServices'

export const browserSpeech: Speech = {
  async listVoices() {
    if (speechSynthesis.getVoices().length === 0) {
      await new Promise((resolve) =>
        speechSynthesis.addEventListener('voiceschanged', resolve, { once: true }),
      )
    }
    return speechSynthesis
      .getVoices()
      .map(({ voiceURI, lang }) => ({ identifier: voiceURI, language: lang }))
  },
  speak: ({ text, language, voiceIdentifier, pitch, rate, onBoundary }) =>
    new Promise((resolve) => {
      const voice =
        speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voiceIdentifier) ?? null
      const utterance = Object.assign(new SpeechSynthesisUtterance(text), {
        lang: language,
        voice,
        pitch,
        rate,
      })
      utterance.addEventListener('boundary', (event) => onBoundary?.(event.charIndex))
      utterance.addEventListener('end', () => resolve())
      utterance.addEventListener('error', () => resolve())
      speechSynthesis.speak(utterance)
    }),
  stop: () => speechSynthesis.cancel(),
}
