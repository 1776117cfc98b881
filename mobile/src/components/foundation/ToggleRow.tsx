import { colors } from '@fanous/design-tokens'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/primitives/Icon'

import { ListRow, type ListRowProps } from './ListRow'

export interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'description' | 'leading' | 'testID'
> {
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

/** The whole row is the touch target. The native switch would follow the system's direction. */
export function SwitchRow({ isChecked, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={
        <View
          className={clsx(
            'h-8 w-14 flex-row items-center rounded-full px-1',
            isChecked ? 'justify-end bg-brand-fill' : 'justify-start bg-borderStrong',
          )}
        >
          <View className="h-6 w-6 items-center justify-center rounded-full bg-surface">
            {isChecked && <Icon name="check" size={12} color={colors.brand.text} />}
          </View>
        </View>
      }
    />
  )
}

export interface CheckboxRowProps extends Omit<ToggleRowProps, 'leading'> {
  /** Marks a required box that is unchecked. */
  isInvalid?: boolean
}

export function CheckboxRow({
  isChecked,
  isInvalid = false,
  onChange,
  ...rowProps
}: CheckboxRowProps): ReactElement {
  const uncheckedClasses = isInvalid
    ? 'border-danger-fill bg-danger-tint'
    : 'border-borderStrong bg-surface'
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={false}
      leading={
        <View
          className={clsx(
            'h-7 w-7 items-center justify-center rounded-small border-2',
            isChecked ? 'border-brand-fill bg-brand-fill' : uncheckedClasses,
          )}
        >
          {isChecked && <Icon name="check" size={14} color={colors.text.inverse} />}
        </View>
      }
    />
  )
}
