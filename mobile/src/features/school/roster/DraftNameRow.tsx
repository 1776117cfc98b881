import { colors } from '@fanous/design-tokens'
import { LIMITS } from '@fanous/domain'
import { memo } from 'react'
import { View } from 'react-native'

import { TextField } from '@/components/foundation/TextField'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { Icon } from '@/components/primitives/Icon'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { TouchTarget } from '@/components/primitives/TouchTarget'
import { useMessages } from '@/i18n/useMessages'

import { schoolMessages } from '../messages'
import { rosterMessages } from './messages'
import type { DraftRow, RosterDraft } from './useRosterDraft'

export interface DraftNameRowProps extends DraftRow {
  /** From 1. */
  number: number
  /** The only row has a visible label and cannot be removed. */
  isOnly: boolean
  onRename: RosterDraft['rename']
  onRemove: RosterDraft['remove']
}

/** Memoized, so that typing in one of 200 rows renders that row alone. */
export const DraftNameRow = memo(function DraftNameRow({
  id,
  displayName,
  issue,
  number,
  isOnly,
  onRename,
  onRemove,
}: DraftNameRowProps) {
  const t = useMessages(rosterMessages)
  const tSchool = useMessages(schoolMessages)
  return (
    <View className="flex-row items-start gap-1">
      {!isOnly && (
        <View className="min-h-12 w-8 justify-center pt-1">
          <LocalizedText
            variant="label"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color={colors.text.muted}
          >
            {number}
          </LocalizedText>
        </View>
      )}
      <View className="flex-1">
        <TextField
          testID={`student-name-${number}`}
          label={isOnly ? t('name') : t('nameNumber', { number })}
          isLabelHidden={!isOnly}
          icon={issue === 'duplicate' ? 'clone' : undefined}
          value={displayName}
          onChangeText={(text) => onRename(id, text)}
          errorMessage={
            issue === 'tooLong'
              ? tSchool('tooLong', { limit: LIMITS.displayNameLength })
              : undefined
          }
          helpText={issue === 'duplicate' ? t('duplicate') : undefined}
          autoFocus={displayName === ''}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </View>
      {!isOnly && (
        <TouchTarget
          testID={`remove-name-${number}`}
          accessibilityLabel={t('removeName', { number })}
          className="-me-2 h-12 w-12 items-center justify-center"
          onPress={() => onRemove(id)}
        >
          <Icon name="xmark" color={colors.text.muted} />
        </TouchTarget>
      )}
    </View>
  )
})
