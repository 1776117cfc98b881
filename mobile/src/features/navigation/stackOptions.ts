import { colors } from '@fanous/design-tokens'

export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: colors.background },
}
