import { colors } from '@fanous/design-tokens'
import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { ListRow } from '@/components/foundation/ListRow'
import { useMessages } from '@/i18n/useMessages'

import { accountMessages } from '../messages'
import { useExportData } from '../queries'

export function ExportDataRow(): ReactElement {
  const t = useMessages(accountMessages)
  const { isPending, mutate } = useExportData()
  return (
    <ListRow
      testID="export-data"
      leading="download"
      title={t('exportData')}
      description={t(isPending ? 'exporting' : 'exportDataHelp')}
      trailing={isPending ? <ActivityIndicator aria-hidden color={colors.brand.fill} /> : undefined}
      onPress={() => !isPending && mutate()}
    />
  )
}
