import { createAudioPlayer } from 'expo-audio'

import { createPhoneAudio } from './phoneAudio'

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }))

function setUpPlayer() {
  const nativePlayer = {
    replace: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    addListener: jest.fn(),
  }
  jest.mocked(createAudioPlayer).mockReturnValue(nativePlayer as never)
  return { nativePlayer, player: createPhoneAudio().createPlayer() }
}

test('a refused audio session is reported as a failure instead of being thrown', () => {
  const { nativePlayer, player } = setUpPlayer()
  nativePlayer.play.mockImplementation(() => {
    throw new Error('Session activation failed')
  })
  const listener = jest.fn()
  player.subscribe(listener)

  player.play(1)

  expect(listener).toHaveBeenCalledWith({ state: 'failed' })
})

test('a paused sound that the platform resumes is paused again', () => {
  const { nativePlayer, player } = setUpPlayer()
  const [, emitStatus] = nativePlayer.addListener.mock.calls[0]
  player.play(1)
  player.pause()

  emitStatus({ isLoaded: true, playing: true, currentTime: 1 })

  expect(nativePlayer.pause).toHaveBeenCalledTimes(2)
})
