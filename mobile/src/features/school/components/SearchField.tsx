import type { ReactElement } from 'react'

import { TextField, type TextFieldProps } from '@/components/foundation/TextField'

export function SearchField(
  props: Pick<TextFieldProps, 'testID' | 'label' | 'value' | 'onChangeText'>,
): ReactElement {
  return (
    <TextField
      {...props}
      placeholder={props.label}
      isLabelHidden
      icon="magnifying-glass"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  )
}
