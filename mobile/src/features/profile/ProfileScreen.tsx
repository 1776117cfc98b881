import { colors } from '@fanous/design-tokens'
import { isMastered } from '@fanous/domain'
import fire from '@iconify-icons/fluent-emoji-flat/fire'
import star from '@iconify-icons/fluent-emoji-flat/star'
import trophy from '@iconify-icons/fluent-emoji-flat/trophy'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { NameAvatar } from '@/components/composites/NameAvatar'
import { StarPattern } from '@/components/composites/StarPattern'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Screen } from '@/components/foundation/Screen'
import { StatTile } from '@/components/foundation/StatTile'
import { SwitchRow } from '@/components/foundation/ToggleRow'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useChildProfile, useChildProgress } from '@/hooks/useActiveChild'
import { useRuntime, useSessionStore } from '@/hooks/useRuntime'
import { formatGrade, formatInteger } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { DeviceStatusRows } from './components/DeviceStatusRows'
import { RemoveProfileRow } from './components/RemoveProfileRow'
import { profileMessages } from './messages'

export function ProfileScreen(): ReactElement {
  const t = useMessages(profileMessages)
  const language = useInterfaceLanguage()
  const router = useRouter()
  const { childSessions } = useRuntime()
  const { id, displayName, grade, ownerType } = useChildProfile()
  const progress = useChildProgress()
  const isRemembered = useSessionStore(({ rememberedChildIds }) => rememberedChildIds.includes(id))

  return (
    <Screen testID="profile-screen" isRoot title={t('title')}>
      <View className="flex-row items-center gap-4 overflow-hidden rounded-large bg-brand-fill p-4">
        <StarPattern />
        <NameAvatar id={id} name={displayName} size={72} />
        <View className="flex-1">
          <LocalizedText
            variant={displayName.length > 14 ? 'heading' : 'title'}
            color={colors.text.inverse}
          >
            {displayName}
          </LocalizedText>
          <LocalizedText color={colors.text.inverse}>{formatGrade(grade, language)}</LocalizedText>
        </View>
      </View>
      <View className="flex-row gap-2">
        <StatTile emoji={star} value={formatInteger(progress.points)} label={t('points')} />
        <StatTile emoji={fire} value={String(progress.longestStreak)} label={t('longestStreak')} />
        <StatTile
          emoji={trophy}
          value={String(progress.skills.filter(isMastered).length)}
          label={t('masteredSkills')}
        />
      </View>
      <ListGroup>
        <ListRow
          testID="switch-child"
          leading="people-arrows"
          title={t('switchChild')}
          onPress={() => void childSessions.switchOut()}
        />
        {ownerType === 'parent' && (
          <SwitchRow
            testID="remember-me"
            leading="heart"
            title={t('remember')}
            description={t('rememberHelp')}
            isChecked={isRemembered}
            onChange={(value) => void childSessions.setRemembered(id, value)}
          />
        )}
      </ListGroup>
      <DeviceStatusRows />
      <ListGroup>
        <ListRow
          testID="replay-introduction"
          leading="book-open"
          title={t('story')}
          onPress={() => router.push('/introduction')}
        />
        <ListRow leading="circle-info" title={t('about')} onPress={() => router.push('/about')} />
      </ListGroup>
      <RemoveProfileRow />
    </Screen>
  )
}
