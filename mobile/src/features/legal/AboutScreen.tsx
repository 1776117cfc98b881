import { colors, cornerRadius } from '@fanous/design-tokens'
import Constants from 'expo-constants'
import { Image } from 'expo-image'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import { StarPattern } from '@/components/composites/StarPattern'
import { ListGroup, ListRow } from '@/components/foundation/ListRow'
import { Notice } from '@/components/foundation/Notice'
import { Screen } from '@/components/foundation/Screen'
import { Sheet } from '@/components/foundation/Sheet'
import { DirectionView } from '@/components/primitives/DirectionView'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { useMessages } from '@/i18n/useMessages'

import { LIBRARY_NOTICES } from './libraryNotices.gen'
import { legalMessages } from './messages'

/** Works that reach the device in the catalog, or inside another package. */
const CONTENT_CREDITS = [
  {
    subject: 'quranText',
    source: 'quran-json · Risan Bagja Pradana · QuranEnc',
    license: 'CC BY-SA 4.0 · creativecommons.org/licenses/by-sa/4.0',
    modification: 'quranModification',
  },
  { subject: 'illustrations', source: 'Fluent Emoji © Microsoft Corporation', license: 'MIT' },
  {
    subject: 'icons',
    source: 'Font Awesome Free © Fonticons, Inc.',
    license: 'CC BY 4.0 · OFL 1.1',
  },
  { subject: 'flags', source: 'flag-icons © Panayiotis Lipiridis', license: 'MIT' },
  { subject: 'formulas', source: 'MathJax © The MathJax Consortium', license: 'Apache 2.0' },
  {
    subject: 'symbols',
    source: 'DejaVu © Bitstream, Inc. · Tavmjong Bah',
    license: 'Bitstream Vera',
  },
] as const

function CreditRow({ credit }: { credit: (typeof CONTENT_CREDITS)[number] }): ReactElement {
  const t = useMessages(legalMessages)
  return (
    <View className="px-3.5 py-2">
      <LocalizedText weight={700}>{t(credit.subject)}</LocalizedText>
      <LocalizedText variant="label" weight={600} color={colors.text.muted}>
        {credit.source}
      </LocalizedText>
      {'modification' in credit && (
        <LocalizedText variant="label" weight={600} color={colors.text.muted}>
          {t(credit.modification)}
        </LocalizedText>
      )}
      <LocalizedText variant="caption" weight={700} color={colors.text.muted}>
        {credit.license}
      </LocalizedText>
    </View>
  )
}

function LicenseRow({ license, terms, libraries }: (typeof LIBRARY_NOTICES)[number]): ReactElement {
  const t = useMessages(legalMessages)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        testID={`license-${license}`}
        title={license}
        description={t('libraryCount', { count: libraries.length })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={license} onClose={() => setIsOpen(false)}>
        <DirectionView direction="ltr" className="gap-2 px-1">
          {libraries.map(({ name, copyright }) => (
            <View key={name}>
              <LocalizedText variant="label">{name}</LocalizedText>
              <LocalizedText variant="caption" color={colors.text.muted}>
                {copyright}
              </LocalizedText>
            </View>
          ))}
          <LocalizedText variant="caption">{terms}</LocalizedText>
        </DirectionView>
      </Sheet>
    </>
  )
}

export function AboutScreen(): ReactElement {
  const t = useMessages(legalMessages)
  const version = Constants.expoConfig?.version
  return (
    <Screen title={t('aboutTitle')} subtitle={version && t('version', { version })}>
      <View className="items-center gap-1 overflow-hidden rounded-large bg-surfaceInverse p-5">
        <StarPattern opacity={0.08} />
        <Image
          accessibilityLabel=""
          source={require('../../../assets/images/icon.png')}
          style={{ width: 88, height: 88, borderRadius: cornerRadius.large }}
        />
        <LocalizedText variant="title" color={colors.accent.fill}>
          {t('appName')}
        </LocalizedText>
        <LocalizedText align="center" color={colors.text.inverse}>
          {t('description')}
        </LocalizedText>
      </View>
      <Notice tone="accent" message={t('contentOrigin')} />
      <LocalizedText role="heading" variant="heading" className="mt-1">
        {t('contentCredits')}
      </LocalizedText>
      <ListGroup>
        {CONTENT_CREDITS.map((credit) => (
          <CreditRow key={credit.subject} credit={credit} />
        ))}
      </ListGroup>
      <LocalizedText role="heading" variant="heading" className="mt-1">
        {t('libraries')}
      </LocalizedText>
      <ListGroup>
        {LIBRARY_NOTICES.map((notice) => (
          <LicenseRow key={notice.license} {...notice} />
        ))}
      </ListGroup>
    </Screen>
  )
}
