import { type ReactElement, useState } from 'react'
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'

export interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader announces. */
  accessibilityLabel: string
  style?: StyleProp<ViewStyle>
  pressedStyle?: StyleProp<ViewStyle>
}

const DEFAULT_PRESSED_STYLE: ViewStyle = { opacity: 0.6 }

/** Every pressable goes through this component, which requires a label and shows the press. */
export function TouchTarget({
  style,
  pressedStyle = DEFAULT_PRESSED_STYLE,
  ...pressableProps
}: TouchTargetProps): ReactElement {
  // NativeWind drops a style function on a phone, so the pressed state is tracked here.
  const [isPressed, setIsPressed] = useState(false)
  return (
    <Pressable
      role="button"
      // A press that starts on a child is lost if that child unmounts, as a loading placeholder does.
      pointerEvents="box-only"
      {...pressableProps}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle]}
    />
  )
}
