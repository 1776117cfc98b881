import { getBody, type Schemas } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { getLocalDate } from '@fanous/domain'
import { type ReactElement, useState } from 'react'
import { Share } from 'react-native'

import { ErrorNotice } from '@/components/composites/ErrorNotice'
import { Button } from '@/components/foundation/Button'
import { Card } from '@/components/foundation/Card'
import { IconButton } from '@/components/foundation/IconButton'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { COMPACT_FONT_SCALE } from '@/components/foundation/fontScale'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useGuardian } from '@/hooks/useGuardian'
import { formatEmailAddress, formatDate } from '@/i18n/format'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { ActionSheet } from '../components/ActionSheet'
import { SectionHeading } from '../components/SectionHeading'
import { StatusPill } from '../components/StatusPill'
import { useSchoolMutation } from '../queries'
import { dashboardMessages } from './messages'

export interface AdministratorListProps {
  schoolName: string
  administrators: Schemas['Administrator'][]
}

export function AdministratorList({
  schoolName,
  administrators,
}: AdministratorListProps): ReactElement {
  const t = useMessages(dashboardMessages)
  const ownId = useGuardian().id
  const [target, setTarget] = useState({ id: '', email: '', isConfirming: false })
  const invitation = useSchoolMutation((api) => getBody(api.POST('/school/invitations')))
  const removal = useSchoolMutation((api) =>
    api.DELETE('/school/administrators/{id}', { params: { path: { id: target.id } } }),
  )

  return (
    <>
      <SectionHeading title={t('administrators')} description={t('administratorsHelp')} />
      <ListGroup>
        {administrators.map(({ id, email }) => (
          <ListRow
            key={id}
            leading="user"
            title={formatEmailAddress(email)}
            trailing={
              id === ownId ? (
                <StatusPill label={t('you')} />
              ) : (
                <IconButton
                  testID={`remove-administrator-${id}`}
                  icon="user-minus"
                  accessibilityLabel={t('removeAdministrator', { email })}
                  onPress={() => setTarget({ id, email, isConfirming: true })}
                />
              )
            }
          />
        ))}
      </ListGroup>
      <ErrorNotice error={invitation.error} />
      {invitation.data ? (
        <InvitationCard schoolName={schoolName} invitation={invitation.data} />
      ) : (
        <Button
          testID="invite-administrator"
          variant="outline"
          icon="user-plus"
          label={t('invite')}
          isLoading={invitation.isPending}
          onPress={() => invitation.mutate()}
        />
      )}
      <ActionSheet
        mutation={removal}
        isDestructive
        isVisible={target.isConfirming}
        onClose={() => setTarget({ ...target, isConfirming: false })}
        title={t('removeTitle')}
        message={t('removeBody', { email: formatEmailAddress(target.email) })}
        confirmLabel={t('remove')}
      />
    </>
  )
}

function InvitationCard({
  schoolName,
  invitation,
}: {
  schoolName: string
  invitation: Schemas['Invitation']
}): ReactElement {
  const t = useMessages(dashboardMessages)
  const language = useInterfaceLanguage()
  const code = invitation.code.replace(/.{4}(?=.)/g, '$&-')
  const date = formatDate(getLocalDate(new Date(invitation.expiresAt)), language)
  return (
    <Card tone="brand" className="gap-2">
      <DirectionView direction="ltr">
        <LocalizedText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          testID="issued-invitation"
          selectable
          variant="title"
          align="center"
          color={colors.brand.text}
          style={{ letterSpacing: 2 }}
        >
          {code}
        </LocalizedText>
      </DirectionView>
      <LocalizedText variant="label" weight={600} align="center">
        {t('invitationBody', { date })}
      </LocalizedText>
      <Button
        variant="outline"
        size="small"
        icon="share-nodes"
        label={t('shareInvitation')}
        onPress={() =>
          void Share.share({ message: t('invitationMessage', { school: schoolName, code }) })
        }
      />
    </Card>
  )
}
