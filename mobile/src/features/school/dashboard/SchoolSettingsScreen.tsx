import type { Schemas } from '@fanous/api-client'
import type { ReactElement } from 'react'

import { QueryView } from '@/components/composites/QueryView'
import { Screen } from '@/components/foundation/Screen'
import { useMessages } from '@/i18n/useMessages'

import { SaveButton, useSaveForm } from '../components/SaveButton'
import { useSchoolForm } from '../forms'
import { useSchoolDashboard } from '../queries'
import { AdministratorList } from './AdministratorList'
import { dashboardMessages } from './messages'
import { SchoolFields } from './SchoolFields'

export function SchoolSettingsScreen(): ReactElement {
  const t = useMessages(dashboardMessages)
  const dashboard = useSchoolDashboard()
  return (
    <Screen testID="school-settings" title={t('settings')}>
      <QueryView query={dashboard}>
        {({ school, administrators }) => (
          <>
            <SchoolForm school={school} />
            <AdministratorList schoolName={school.name} administrators={administrators} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}

function SchoolForm({ school }: { school: Schemas['School'] }): ReactElement {
  const form = useSchoolForm(school)
  const saving = useSaveForm(form, { name: school.name, city: school.city }, (api, body) =>
    api.PATCH('/school', { body }),
  )
  return (
    <>
      <SchoolFields form={form} onSubmit={saving.submit} />
      <SaveButton {...saving} />
    </>
  )
}
