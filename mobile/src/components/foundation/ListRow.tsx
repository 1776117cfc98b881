import { colors, type ToneName } from '@fanous/design-tokens'
import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget, type TouchTargetProps } from '@/components/primitives/TouchTarget'

import { Card } from './Card'

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2'

export interface ListRowProps extends Pick<TouchTargetProps, 'role' | 'aria-checked' | 'testID'> {
  title: string
  description?: string
  /** An icon name, or any element. */
  leading?: string | ReactElement
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode
  tone?: ToneName
  onPress?: () => void
}

export function ListRow({
  title,
  description,
  leading,
  trailing,
  tone = 'brand',
  onPress,
  ...targetProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {typeof leading === 'string' ? (
        <View
          className="h-10 w-10 items-center justify-center rounded-full"
          style={{ backgroundColor: colors[tone].tint }}
        >
          <Icon name={leading} size={16} color={colors[tone].text} />
        </View>
      ) : (
        leading
      )}
      <View className="flex-1">
        <LocalizedText
          weight={700}
          color={tone === 'danger' ? colors.danger.text : colors.text.default}
        >
          {title}
        </LocalizedText>
        {description && (
          <LocalizedText variant="label" weight={600} color={colors.text.muted}>
            {description}
          </LocalizedText>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" size={14} color={colors.text.muted} />)}
    </>
  )

  if (!onPress) {
    return (
      <View testID={targetProps.testID} className={ROW_CLASSES}>
        {content}
      </View>
    )
  }
  return (
    <TouchTarget
      {...targetProps}
      accessibilityLabel={description ? `${title}, ${description}` : title}
      className={ROW_CLASSES}
      onPress={onPress}
    >
      {content}
    </TouchTarget>
  )
}

/** A card of rows with a line between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View className="h-px bg-border" />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}
