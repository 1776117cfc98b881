import type { Schemas } from '@fanous/api-client'
import { LIMITS } from '@fanous/domain'
import { useRouter } from 'expo-router'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { QueryView } from '@/components/composites/QueryView'
import { LogoMark } from '@/components/composites/SkillNode'
import { Button } from '@/components/foundation/Button'
import { IconButton } from '@/components/foundation/IconButton'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { useLiveUpdates } from '@/hooks/useLiveUpdates'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import { useMessages } from '@/i18n/useMessages'

import { ChildCard } from './components/ChildCard'
import { TodayBanner } from './components/TodayBanner'
import { parentMessages } from './messages'
import { useChildren } from './queries'

function ChildGrid({ profiles }: { profiles: Schemas['Child'][] }): ReactElement {
  const hasTwoColumns = useWindowLayout().isTablet && profiles.length > 1
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {profiles.map((child) => (
        <View key={child.id} className={hasTwoColumns ? 'w-1/2 p-1.5' : 'w-full p-1.5'}>
          <ChildCard child={child} />
        </View>
      ))}
    </View>
  )
}

export function ParentDashboardScreen(): ReactElement {
  const t = useMessages(parentMessages)
  const router = useRouter()
  const query = useChildren()
  const refetch = (): void => void query.refetch()
  useLiveUpdates({ onRefetch: refetch })

  const childCount = query.data?.length ?? 0
  const addButton =
    childCount < LIMITS.childrenPerParent ? (
      <Button
        testID="add-child"
        icon="plus"
        label={t('addChild')}
        onPress={() => router.push('/parent/children/new')}
      />
    ) : (
      <Notice message={t('childLimit', { limit: LIMITS.childrenPerParent })} />
    )

  return (
    <Screen
      testID="parent-dashboard"
      title={t('title')}
      isRoot
      isWide
      onRefresh={refetch}
      headerActions={
        <IconButton
          testID="open-account"
          icon="user"
          accessibilityLabel={t('account')}
          onPress={() => router.push('/account')}
        />
      }
      footer={childCount > 0 ? addButton : undefined}
    >
      <QueryView query={query}>
        {(children) =>
          children.length > 0 ? (
            <>
              <TodayBanner profiles={children} />
              <ChildGrid profiles={children} />
            </>
          ) : (
            <StatusPanel
              illustration={
                <View className="mb-2 h-40 w-32 items-center justify-center rounded-t-full bg-surfaceInverse">
                  <LogoMark height={104} />
                </View>
              }
              title={t('emptyTitle')}
              message={t('emptyBody')}
            >
              {addButton}
            </StatusPanel>
          )
        }
      </QueryView>
    </Screen>
  )
}
