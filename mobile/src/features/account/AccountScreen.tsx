import { colors } from '@fanous/design-tokens'
import house from '@iconify-icons/fluent-emoji-flat/house-with-garden'
import school from '@iconify-icons/fluent-emoji-flat/school'
import { useRouter } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { LanguagePicker } from '@/components/composites/LanguagePicker'
import { StarPattern } from '@/components/composites/StarPattern'
import { ConfirmSheet } from '@/components/foundation/ConfirmSheet'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { Emoji } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useGuardian } from '@/hooks/useGuardian'
import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useRuntime } from '@/hooks/useRuntime'
import { formatEmailAddress } from '@/i18n/format'
import { useMessages } from '@/i18n/useMessages'

import { ExportDataRow } from './components/ExportDataRow'
import { accountMessages } from './messages'
import { useChangeLanguage } from './queries'

export function AccountScreen(): ReactElement {
  const t = useMessages(accountMessages)
  const router = useRouter()
  const { adultSession } = useRuntime()
  const guardian = useGuardian()
  const { codeCount } = usePendingCodes()
  const languageChange = useChangeLanguage()
  const [isSignOutVisible, setIsSignOutVisible] = useState(false)

  return (
    <Screen title={t('title')}>
      <View className="flex-row items-center gap-3 overflow-hidden rounded-large bg-surfaceInverse p-4">
        <StarPattern opacity={0.08} />
        <View className="h-14 w-14 items-center justify-center rounded-full bg-accent-tint">
          <Emoji icon={guardian.role === 'parent' ? house : school} size={36} />
        </View>
        <View className="flex-1">
          <LocalizedText variant="bodyLarge" weight={800} color={colors.accent.fill}>
            {t(guardian.role)}
          </LocalizedText>
          <LocalizedText variant="label" weight={600} color={colors.text.inverse}>
            {formatEmailAddress(guardian.email)}
          </LocalizedText>
        </View>
      </View>
      <LanguagePicker
        testID="account-language"
        label={t('language')}
        value={languageChange.isPending ? languageChange.variables : guardian.locale}
        onChange={(language) => languageChange.mutate(language)}
      />
      <ListGroup>
        <ListRow
          testID="change-password"
          leading="lock"
          title={t('changePassword')}
          onPress={() => router.push('/account/password')}
        />
        <ExportDataRow />
        <ListRow
          testID="open-privacy"
          leading="shield-halved"
          title={t('privacy')}
          onPress={() => router.push('/privacy')}
        />
        <ListRow
          testID="open-about"
          leading="circle-info"
          title={t('about')}
          onPress={() => router.push('/about')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          testID="sign-out"
          leading="right-from-bracket"
          title={t('signOut')}
          onPress={() => setIsSignOutVisible(true)}
        />
        <ListRow
          testID="delete-account"
          tone="danger"
          leading="trash"
          title={t('deleteAccount')}
          description={t('deleteAccountHelp')}
          onPress={() => router.push('/account/deletion')}
        />
      </ListGroup>
      <ConfirmSheet
        isVisible={isSignOutVisible}
        title={t('signOutTitle')}
        message={t('signOutBody')}
        confirmLabel={t('signOut')}
        onConfirm={() => void adultSession.signOut()}
        onClose={() => setIsSignOutVisible(false)}
      >
        {codeCount > 0 && <Notice tone="warning" message={t('pendingCodesWarning')} />}
      </ConfirmSheet>
    </Screen>
  )
}
