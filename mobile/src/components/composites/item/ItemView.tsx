import { getAgeBand } from '@fanous/domain'
import { clsx } from 'clsx'
import { type ReactElement, useMemo, useRef } from 'react'
import { ScrollView, View } from 'react-native'

import { ContentColumn } from '@/components/foundation/Screen'
import { useAutomaticNarration } from '@/hooks/useNarration'
import { useRuntime } from '@/hooks/useRuntime'
import { useWindowLayout } from '@/hooks/useWindowLayout'
import type { GuideId, GuidePose } from '@/lib/guides'

import type { AnswerDraft, AnswerInputProps } from './answerDraft'
import { ChoiceInput } from './ChoiceInput'
import { type ContentSource, ItemContent } from './ItemContent'
import { ItemPrompt } from './ItemPrompt'
import { listItemParts, toSpokenPart } from './itemSpeech'
import { NumberField, NumberKeypad } from './NumberInput'
import { OrderInput } from './OrderInput'
import { TapWordInput } from './TapWordInput'
import { useOverflowHeight } from './useOverflowHeight'

const ANSWER_INPUTS = {
  choice: ChoiceInput,
  order: OrderInput,
  number: NumberField,
  tapword: TapWordInput,
}

export interface ItemViewProps extends AnswerInputProps {
  source: ContentSource
  /** The child's grade, which sets the sizes and whether the item is read aloud unasked. */
  grade: number
  guideId: GuideId | null
  guidePose?: GuidePose
  /** Defaults to true from grade 7. */
  hasMinusKey?: boolean
}

/** One item of any kind, filling the space between a header and a footer. Key it by item. */
export function ItemView({
  source,
  grade,
  guideId,
  guidePose = 'think',
  hasMinusKey = grade >= 7,
  ...inputProps
}: ItemViewProps): ReactElement {
  const { item, optionOrder, draft, onChange, isChecked } = inputProps
  const { narrator, playEffect } = useRuntime()
  const { isTall } = useWindowLayout()
  const scrollView = useRef<ScrollView>(null)
  const { overflowHeight, onLayout, onContentSizeChange } = useOverflowHeight()
  const ageBand = getAgeBand(grade)
  const spokenParts = useMemo(
    () => listItemParts(item, optionOrder, source.language),
    [item, optionOrder, source.language],
  )
  const isReadAloud = ageBand === 'early' || item.audioOnlyText !== undefined
  useAutomaticNarration(isChecked ? null : item.id, isReadAloud ? spokenParts : [])

  function changeSelection(nextDraft: AnswerDraft): void {
    const addedOption = item.options[Number(nextDraft.find((value) => !draft.includes(value)))]
    playEffect('tap')
    if (addedOption && ageBand === 'early' && !item.muteOptions)
      void narrator.speak([toSpokenPart(addedOption, source.language)])
    onChange(nextDraft)
  }

  const AnswerInput = ANSWER_INPUTS[item.kind]
  const revealAnswers = (): void => scrollView.current?.scrollToEnd({ animated: false })
  return (
    <ItemContent testID={`item-${item.id}`} source={source} className="flex-1">
      <ScrollView
        ref={scrollView}
        persistentScrollbar
        tabIndex={0}
        contentContainerStyle={{ flexGrow: 1 }}
        onLayout={isChecked ? revealAnswers : onLayout}
        onContentSizeChange={isChecked ? revealAnswers : onContentSizeChange}
      >
        <ContentColumn
          className={clsx('grow pb-3 pt-2', isTall ? 'justify-center gap-10' : 'gap-3')}
        >
          <ItemPrompt
            item={item}
            ageBand={ageBand}
            guideId={guideId}
            guidePose={guidePose}
            spokenParts={spokenParts}
            overflowHeight={overflowHeight}
          />
          {(item.kind !== 'number' || isChecked) && (
            <View className={clsx(!isTall && 'grow justify-center')}>
              <AnswerInput {...inputProps} onChange={changeSelection} />
            </View>
          )}
        </ContentColumn>
      </ScrollView>
      {item.kind === 'number' && !isChecked && (
        <ContentColumn
          // The line shows that an overflowing prompt scrolls behind the keypad.
          className={clsx(
            'gap-3 border-t-2 pb-3 pt-1',
            overflowHeight > 0 ? 'border-border' : 'border-background',
          )}
        >
          <NumberField {...inputProps} />
          <NumberKeypad {...inputProps} hasMinusKey={hasMinusKey} />
        </ContentColumn>
      )}
    </ItemContent>
  )
}
