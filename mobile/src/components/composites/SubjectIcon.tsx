import { colors, getSubjectColors } from '@fanous/design-tokens'
import abacus from '@iconify-icons/fluent-emoji-flat/abacus'
import amphora from '@iconify-icons/fluent-emoji-flat/amphora'
import balanceScale from '@iconify-icons/fluent-emoji-flat/balance-scale'
import books from '@iconify-icons/fluent-emoji-flat/books'
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon'
import globe from '@iconify-icons/fluent-emoji-flat/globe-showing-europe-africa'
import laptop from '@iconify-icons/fluent-emoji-flat/laptop'
import microscope from '@iconify-icons/fluent-emoji-flat/microscope'
import testTube from '@iconify-icons/fluent-emoji-flat/test-tube'
import thoughtBalloon from '@iconify-icons/fluent-emoji-flat/thought-balloon'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Emoji, type EmojiData } from '@/components/primitives/Emoji'
import { LocalizedText } from '@/components/primitives/LocalizedText'
import { createStarPoints } from '@/lib/shapes'

const islamicStar = colors.subject.islamic_education.text

const SUBJECT_EMOJI: Record<string, EmojiData> = {
  mathematics: abacus,
  science: microscope,
  life_earth_sciences: microscope,
  physics_chemistry: testTube,
  islamic_education: {
    body: `<polygon points="${createStarPoints(16, 16, 15)}" fill="${islamicStar}" stroke="${islamicStar}" stroke-width="2" stroke-linejoin="round"/><g transform="translate(7.5 7.5) scale(0.53)">${crescentMoon.body}</g>`,
  },
  history: amphora,
  geography: globe,
  coding: laptop,
  civics: balanceScale,
  philosophy: thoughtBalloon,
}

const LANGUAGE_LETTERS: Record<string, string> = {
  arabic: 'ض',
  french: 'é',
  early_english: 'Hi',
  english: 'Hi',
}
const BUBBLE_PATH =
  'M10 2h12a9 9 0 0 1 9 9v6a9 9 0 0 1-9 9h-8l-7 5v-5.500A9 9 0 0 1 1 17v-6a9 9 0 0 1 9-9z'

export function SubjectIcon({
  subjectId,
  size = 24,
}: {
  subjectId: string
  size?: number
}): ReactElement {
  const letter = LANGUAGE_LETTERS[subjectId]
  if (!letter) return <Emoji icon={SUBJECT_EMOJI[subjectId] ?? books} size={size} />
  return (
    <View aria-hidden>
      <Emoji
        icon={{ body: `<path d="${BUBBLE_PATH}" fill="${getSubjectColors(subjectId).text}"/>` }}
        size={size}
      />
      <LocalizedText
        weight={800}
        align="center"
        color={colors.text.inverse}
        allowFontScaling={false}
        className="absolute w-full"
        style={{ fontSize: size * 0.52, lineHeight: size * (subjectId === 'arabic' ? 0.8 : 0.92) }}
      >
        {letter}
      </LocalizedText>
    </View>
  )
}
