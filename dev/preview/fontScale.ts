import { Dimensions } from 'react-native'

declare global {
  interface Window {
    /** `npm run screenshots -- --font-scale` sets this before the page loads. */
    FANOUS_FONT_SCALE?: number
  }
}

/** Overrides react-native-web's constant `fontScale` of 1, which every resize restores. */
export function overrideFontScale(): void {
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = window.FANOUS_FONT_SCALE ?? 1
  }
  setFontScale()
  Dimensions.addEventListener('change', setFontScale)
}
