import { getBody, type Schemas } from '@fanous/api-client'
import { MAX_GRADE } from '@fanous/domain'
import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { ActivityIndicator } from 'react-native'

import { QueryView } from '@/components/composites/QueryView'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { useRuntime } from '@/hooks/useRuntime'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { ClassFields } from '../components/ClassFields'
import { SaveButton, useSaveForm } from '../components/SaveButton'
import { createFileName } from '../fileName'
import { useClassForm } from '../forms'
import { useClassId, useClassReport, useClassSkills } from '../queries'
import { formatClassCsv } from './classCsv'
import { DeleteClassSheet } from './DeleteClassSheet'
import { classMessages } from './messages'
import { PromoteClassSheet } from './PromoteClassSheet'

export function ClassSettingsScreen(): ReactElement {
  const t = useMessages(classMessages)
  const report = useClassReport(useClassId())
  return (
    <Screen testID="class-settings" title={t('settings')} subtitle={report.data?.class.name}>
      <QueryView query={report}>{(data) => <ClassSettings report={data} />}</QueryView>
    </Screen>
  )
}

function ClassSettings({ report }: { report: Schemas['ClassReport'] }): ReactElement {
  const t = useMessages(classMessages)
  const [openSheet, setOpenSheet] = useState<'promote' | 'delete' | null>(null)
  const summary = report.class
  const form = useClassForm(summary)
  const saving = useSaveForm(form, { name: summary.name, grade: summary.grade }, (api, body) =>
    getBody(api.PATCH('/classes/{id}', { params: { path: { id: summary.id } }, body })),
  )
  const closeSheet = (): void => setOpenSheet(null)

  return (
    <>
      <ClassFields control={form.control} />
      {form.formState.dirtyFields.grade && summary.studentCount > 0 && (
        <Notice message={t('gradeHelp')} />
      )}
      <SaveButton {...saving} />
      <ListGroup>
        {summary.studentCount > 0 && <ExportRow report={report} />}
        {summary.grade < MAX_GRADE && (
          <ListRow
            testID="promote-class"
            leading="graduation-cap"
            title={t('promote')}
            onPress={() => setOpenSheet('promote')}
          />
        )}
        <ListRow
          testID="delete-class"
          tone="danger"
          leading="trash"
          title={t('deleteClass')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListGroup>
      <PromoteClassSheet
        summary={summary}
        isVisible={openSheet === 'promote'}
        onClose={closeSheet}
      />
      <DeleteClassSheet summary={summary} isVisible={openSheet === 'delete'} onClose={closeSheet} />
    </>
  )
}

/** Offline, the file holds the cached reports. */
function ExportRow({ report }: { report: Schemas['ClassReport'] }): ReactElement {
  const t = useMessages(classMessages)
  const language = useInterfaceLanguage()
  const { device, clock } = useRuntime()
  const skills = useClassSkills(report.class.id)
  const sharing = useMutation({
    meta: { showsOwnError: true },
    async mutationFn() {
      const { data } = await skills.refetch({ cancelRefetch: false })
      await device.documents.shareTextFile({
        fileName: createFileName([report.class.name, clock.getToday()], 'csv'),
        mimeType: 'text/csv',
        text: formatClassCsv(report.students, data?.subjects ?? [], language),
      })
    },
  })
  return (
    <>
      <ListRow
        testID="export-csv"
        tone="success"
        leading="file-csv"
        title={t('exportCsv')}
        description={t('exportHelp')}
        trailing={sharing.isPending ? <ActivityIndicator aria-hidden /> : undefined}
        onPress={() => !sharing.isPending && sharing.mutate()}
      />
      {sharing.isError && <Notice tone="danger" message={t('exportFailed')} />}
    </>
  )
}
