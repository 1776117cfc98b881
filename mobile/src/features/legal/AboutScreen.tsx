import { colors, cornerRadius } from '@fanous/design-tokens'
import Constants from 'expo-constants'
import { Image } from 'expo-image'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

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
    credit:
      'quran-json, Risan Bagja Pradana, from QuranEnc. Some marks are re-encoded for the font. CC BY-SA 4.0, creativecommons.org/licenses/by-sa/4.0',
  },
  { subject: 'illustrations', credit: 'Fluent Emoji, © Microsoft Corporation. MIT' },
  { subject: 'icons', credit: 'Font Awesome Free, © Fonticons, Inc. CC BY 4.0 and OFL 1.1' },
  { subject: 'flags', credit: 'flag-icons, © Panayiotis Lipiridis. MIT' },
  { subject: 'formulas', credit: 'MathJax, © The MathJax Consortium. Apache 2.0' },
  {
    subject: 'symbols',
    credit: 'DejaVu fonts, © Bitstream, Inc. and Tavmjong Bah. Bitstream Vera license',
  },
] as const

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
      <View className="items-center gap-1 rounded-large bg-surfaceInverse p-5">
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
        {CONTENT_CREDITS.map(({ subject, credit }) => (
          <View key={subject} className="px-3.5 py-2">
            <LocalizedText weight={700}>{t(subject)}</LocalizedText>
            <DirectionView direction="ltr">
              <LocalizedText variant="label" weight={600} color={colors.text.muted}>
                {credit}
              </LocalizedText>
            </DirectionView>
          </View>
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
