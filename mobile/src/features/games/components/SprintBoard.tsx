import type { ReactElement } from 'react'

import { ItemView } from '@/components/composites/item/ItemView'

import { type GameBoardProps, toChoiceItem, useSingleAnswer } from '../gameBoard'

export function SprintBoard(props: GameBoardProps): ReactElement {
  const [question] = props.questions
  const [chosenIndex, choose] = useSingleAnswer(question, props)
  const chosen = question.options[chosenIndex ?? -1]
  return (
    <ItemView
      source={question}
      item={toChoiceItem(question)}
      optionOrder={question.options.map((_, index) => index)}
      grade={props.settings.grade}
      guideId="atlas"
      guidePose={chosen ? (chosen.isCorrect ? 'celebrate' : 'encourage') : 'think'}
      draft={chosen ? [String(chosenIndex)] : []}
      isChecked={chosen !== undefined}
      onChange={([value]) => choose(Number(value))}
    />
  )
}
