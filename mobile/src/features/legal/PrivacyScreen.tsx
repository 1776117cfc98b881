import { getBody } from '@fanous/api-client'
import { colors } from '@fanous/design-tokens'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'

import { QueryView } from '@/components/composites/QueryView'
import { Card } from '@/components/foundation/Card'
import { Screen } from '@/components/foundation/Screen'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useRuntime } from '@/hooks/useRuntime'
import { useInterfaceLanguage, useMessages } from '@/i18n/useMessages'

import { legalMessages } from './messages'

/** The notice comes from the server, which knows the operator and records the version consented to. */
export function PrivacyScreen(): ReactElement {
  const t = useMessages(legalMessages)
  const language = useInterfaceLanguage()
  const { publicApi } = useRuntime()
  const query = useQuery({
    queryKey: ['privacyNotice'],
    queryFn: () => getBody(publicApi.GET('/privacy-notice')),
  })
  return (
    <Screen
      title={t('privacyTitle')}
      subtitle={query.data && t('version', { version: query.data.version })}
    >
      <QueryView query={query}>
        {(notice) =>
          notice[language].sections.map(({ heading, paragraphs }) => (
            <Card key={heading} testID="privacy-section" className="gap-1.5">
              <LocalizedText
                role="heading"
                variant="bodyLarge"
                weight={800}
                color={colors.brand.text}
              >
                {heading}
              </LocalizedText>
              {paragraphs.map((paragraph) => (
                <LocalizedText key={paragraph} selectable>
                  {paragraph}
                </LocalizedText>
              ))}
            </Card>
          ))
        }
      </QueryView>
    </Screen>
  )
}
