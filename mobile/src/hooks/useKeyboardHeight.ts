import { useKeyboardState } from 'react-native-keyboard-controller'

/** Returns 0 while the keyboard is closed. An edge-to-edge window is not resized when it opens. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
}
