/* global jest */
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
// expo-video ships no mock, and throws on import without its native module.
jest.mock('expo-video', () => ({
  useVideoPlayer: () => ({
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }),
  VideoView: require('react-native').View,
}))
// Reanimated's own mock, which expo-router's testing library installs, lacks these exports.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  css: { keyframes: (keyframes) => keyframes },
  useReducedMotion: () => true,
}))
globalThis.WebSocket = require('./fakeWebSocket').FakeWebSocket
