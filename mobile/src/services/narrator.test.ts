import { createFakeServices, type FakeServices } from '../../tests/fakeServices'
import { selectVoice } from './narrator'
import { type AppRuntime, createRuntime } from './runtime'

const PROMPT = { text: 'Question', language: 'en', recordingTargetId: 'item' } as const

async function setUpRecording(): Promise<{
  narrator: AppRuntime['narrator']
  services: FakeServices
}> {
  jest.useFakeTimers()
  const services = createFakeServices(fetch)
  const { narrator, catalogStore } = createRuntime(services)
  catalogStore.setState({
    recordings: { recordings: [{ targetId: 'item', url: '/media/a.mp3', byteSize: 1 }] },
  })
  await narrator.refreshVoices()
  return { narrator, services }
}

test('a robotic iOS voice is not selected', () => {
  const voices = ['com.apple.eloquence.en-GB.Rocko', 'com.apple.voice.compact.en-GB.Daniel'].map(
    (identifier) => ({ identifier, language: 'en-GB' }),
  )

  expect(selectVoice(voices, 'en')).toBe('com.apple.voice.compact.en-GB.Daniel')
})

test.each([
  ['finished', []],
  ['failed', ['Question']],
] as const)('after a recording has %s, the voice says %j', async (state, expected) => {
  const { narrator, services } = await setUpRecording()

  const speech = narrator.speak([PROMPT])
  await jest.advanceTimersByTimeAsync(0)
  services.players[0]?.report({ state })
  await speech

  expect(services.players[0]?.playedSources).toEqual([`${services.apiUrl}/media/a.mp3`])
  expect(services.utterances.map(({ text }) => text)).toEqual(expected)
})

test('an engine that never reports the end does not block the next part', async () => {
  const { narrator, services } = await setUpRecording()
  services.speech.speak = jest.fn(() => new Promise(() => undefined))

  void narrator.speak([
    { text: 'First', language: 'en' },
    { text: 'Second', language: 'en' },
  ])
  await jest.advanceTimersByTimeAsync(6_000)

  expect(services.speech.speak).toHaveBeenCalledTimes(2)
})

test('a network voice is never chosen', () => {
  expect(selectVoice([{ identifier: 'ar-xa-x-arz-network', language: 'ar' }], 'ar')).toBeUndefined()
})

test('the voice of France is preferred to that of Canada', () => {
  const voices = ['fr-CA', 'fr-FR'].map((language) => ({ identifier: language, language }))

  expect(selectVoice(voices, 'fr')).toBe('fr-FR')
})
