import { colors } from '@fanous/design-tokens'
import { Dimensions } from 'react-native'

/** Android's definition of a tablet: the length of the screen's shorter side, in dp. */
const MIN_TABLET_SIDE = 600

const { width, height } = Dimensions.get('screen')

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
  orientation: Math.min(width, height) < MIN_TABLET_SIDE ? 'portrait_up' : 'default',
  // From iOS 26 the back swipe starts anywhere by default, which conflicts with dragged answers.
  fullScreenGestureEnabled: false,
} as const
