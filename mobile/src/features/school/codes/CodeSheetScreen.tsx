import type { Schemas } from '@fanous/api-client'
import key from '@iconify-icons/fluent-emoji-flat/key'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { QueryView } from '@/components/composites/QueryView'
import { Button } from '@/components/foundation/Button'
import { ConfirmSheet } from '@/components/foundation/ConfirmSheet'
import { Notice } from '@/components/foundation/Notice'
import { Screen, useGoBack } from '@/components/foundation/Screen'
import { StatusPanel } from '@/components/foundation/StatusPanel'
import { usePendingCodes } from '@/hooks/usePendingCodes'
import { useMessages } from '@/i18n/useMessages'

import { CardList } from '../components/CardList'
import { StudentChecklist } from '../components/StudentChecklist'
import { schoolMessages } from '../messages'
import { useClassId, useClassReport } from '../queries'
import { CodeCard } from './CodeCard'
import { codeMessages } from './messages'
import { ReissueCodesSheet } from './ReissueCodesSheet'
import { useCodeCards } from './useCodeCards'
import { usePrintCodeSheet } from './usePrintCodeSheet'

/** Shows the class's unconfirmed codes for printing. Once there are none, it offers new ones. */
export function CodeSheetScreen(): ReactElement {
  const t = useMessages(codeMessages)
  const tSchool = useMessages(schoolMessages)
  const goBack = useGoBack()
  const report = useClassReport(useClassId())
  const students = report.data?.students ?? []
  const cards = useCodeCards(students)
  const { removeCodes } = usePendingCodes()
  const [selectedIds, setSelectedIds] = useState<string[]>([])
  const [openSheet, setOpenSheet] = useState<'reissue' | 'forget' | null>(null)
  const [isForgetting, setIsForgetting] = useState(false)
  const closeSheet = (): void => setOpenSheet(null)
  const hasCards = cards.length > 0

  function forgetCodes(): void {
    void removeCodes(cards.map(({ childId }) => childId))
    goBack()
  }

  return (
    <Screen
      testID="code-sheet"
      isWide={hasCards}
      isScrollable={students.length === 0}
      title={t('title')}
      subtitle={
        report.data &&
        tSchool('pair', {
          first: report.data.class.name,
          second: tSchool('studentCount', { count: cards.length || students.length }),
        })
      }
      footer={
        report.data && hasCards ? (
          <>
            <PrintButtons report={report.data} cards={cards} />
            <Button
              testID="confirm-codes-noted"
              variant="text"
              icon="check"
              label={t('done')}
              onPress={() => setOpenSheet('forget')}
            />
          </>
        ) : (
          students.length > 0 && (
            <Button
              testID="reissue-codes"
              icon="key"
              label={t('reissue', { count: selectedIds.length })}
              isDisabled={selectedIds.length === 0}
              onPress={() => setOpenSheet('reissue')}
            />
          )
        )
      }
    >
      <QueryView query={report}>
        {() =>
          students.length === 0 ? (
            <StatusPanel
              testID="no-students"
              illustration={key}
              title={t('emptyTitle')}
              message={t('emptyBody')}
            />
          ) : hasCards ? (
            <CardList
              values={cards}
              renderCard={(card) => <CodeCard {...card} />}
              header={<Notice tone="accent" message={t('shownOnce')} />}
            />
          ) : (
            <StudentChecklist
              students={students}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
              header={<Notice message={t('reissueHelp')} />}
            />
          )
        }
      </QueryView>
      <ReissueCodesSheet
        students={students.filter(({ id }) => selectedIds.includes(id))}
        isVisible={openSheet === 'reissue'}
        onClose={closeSheet}
        onDone={() => setSelectedIds([])}
      />
      <ConfirmSheet
        isVisible={openSheet === 'forget' && !isForgetting}
        title={t('forgetTitle')}
        message={t('forgetBody')}
        confirmLabel={t('forget')}
        onConfirm={() => setIsForgetting(true)}
        onClose={closeSheet}
        onHidden={() => isForgetting && forgetCodes()}
      />
    </Screen>
  )
}

function PrintButtons({
  report,
  cards,
}: {
  report: Schemas['ClassReport']
  cards: Schemas['IssuedCode'][]
}): ReactElement {
  const t = useMessages(codeMessages)
  const printing = usePrintCodeSheet({
    schoolName: report.schoolName,
    className: report.class.name,
    cards,
  })
  const pendingOutput = printing.isPending ? printing.variables : undefined
  return (
    <>
      {printing.isError && <Notice tone="danger" message={t('outputFailed')} />}
      <View className="flex-row gap-2">
        <Button
          testID="share-code-sheet"
          className="flex-auto"
          size="small"
          variant="outline"
          icon="share-nodes"
          label={t('sharePdf')}
          isLoading={pendingOutput === 'pdf'}
          onPress={() => printing.mutate('pdf')}
        />
        <Button
          testID="print-code-sheet"
          className="flex-auto"
          size="small"
          icon="print"
          label={t('print')}
          isLoading={pendingOutput === 'printer'}
          onPress={() => printing.mutate('printer')}
        />
      </View>
    </>
  )
}
