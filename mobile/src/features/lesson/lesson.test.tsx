import { screen, within } from 'expo-router/testing-library'

import { pressInTurn } from '../../../tests/adultAccount'
import { answerItems, getCurrentItemId, setUpChild } from '../../../tests/childAccount'
import { advanceTime, renderApp } from '../../../tests/renderApp'

const HIDDEN = { includeHiddenElements: true }

async function startLesson(
  skillId: string,
  ...setupArguments: Parameters<typeof setUpChild>
): ReturnType<typeof setUpChild> {
  const setup = await setUpChild(...setupArguments)
  await setup.renderSignedIn(`/lesson/${skillId}`)
  await pressInTurn('start-lesson')
  return setup
}

test('a new skill opens with its explanation and worked example', async () => {
  await (await setUpChild()).renderSignedIn('/lesson/counting')

  expect(screen.getByText('The idea of the skill')).toBeOnTheScreen()
  expect(screen.getByText('The worked example')).toBeOnTheScreen()
})

test('the summary shows the points, the streak, the mastery and a new badge', async () => {
  await startLesson('counting')

  await answerItems(8)

  expect(screen.getByTestId('points-earned')).toHaveTextContent(/\+100/)
  expect(screen.getByTestId('summary-streak')).toHaveTextContent(/^1/)
  expect(screen.getByTestId('summary-mastery')).toHaveTextContent(/30%/)
  expect(screen.getByTestId('new-badge')).toHaveTextContent(/Badge 100/)
})

test('the summary names the skill that a lesson opens', async () => {
  await startLesson('counting')

  for (let count = 0; count < 2; count++) {
    await answerItems(8)
    expect(screen.queryByTestId('opened-skill')).toBeNull()
    await pressInTurn('play-again')
  }
  await answerItems(8)

  expect(screen.getByTestId('opened-skill')).toHaveTextContent(/adding/)
})

test('a missed item comes back at the end and is not scored again', async () => {
  await startLesson('counting')
  const missedItemId = getCurrentItemId()
  await answerItems(1, 'incorrect')

  await answerItems(7)

  expect(getCurrentItemId()).toBe(missedItemId)
  await answerItems(1)
  expect(screen.getByTestId('correct-count')).toHaveTextContent(/7\/8/)
})

test('Zahra explains one mistake, and the subject’s guide brings the example after two', async () => {
  await startLesson('counting')

  await pressInTurn('option-1', 'check-answer')
  expect(
    within(screen.getByTestId('feedback-incorrect')).getByTestId('guide-zahra', HIDDEN),
  ).toBeTruthy()
  expect(screen.queryByTestId('worked-example')).toBeNull()

  await pressInTurn('continue-lesson', 'option-1', 'check-answer')
  expect(
    within(screen.getByTestId('feedback-incorrect')).getByTestId('guide-atlas', HIDDEN),
  ).toBeTruthy()
  expect(screen.getByTestId('worked-example')).toBeOnTheScreen()
})

test('Islamic education shows the example without any guide', async () => {
  await startLesson('prayer')

  await answerItems(1, 'incorrect')
  await pressInTurn('option-1', 'check-answer')

  expect(screen.getByTestId('worked-example')).toBeOnTheScreen()
  expect(
    within(screen.getByTestId('lesson-player')).queryByTestId(
      /^guide-(nour|atlas|bellarj|zahra)/,
      HIDDEN,
    ),
  ).toBeNull()
})

test.each([
  ['ordering', ['option-2', 'option-0', 'option-1']],
  ['decimals', ['key-3', 'key-.', 'key-5', 'key-0', 'key--']],
  ['words', ['option-2', 'option-0']],
])(
  'an item of %s can be checked only when complete, and is then correct',
  async (skillId, testIds) => {
    await startLesson(skillId)
    expect(screen.getByTestId('check-answer')).toBeDisabled()

    await pressInTurn(...testIds, 'check-answer')

    expect(screen.getByTestId('feedback-correct')).toBeOnTheScreen()
  },
)

test('a skill missing in the child’s language is shown in another and flagged', async () => {
  await startLesson('frenchOnly')

  expect(screen.getByTestId('fallback-language')).toHaveTextContent(/Français/)
  expect(getCurrentItemId()).toMatch(/^frenchOnly-fr-/)
})

test('a lesson continues on the same item after the app is killed', async () => {
  const { services } = await startLesson('counting')
  await answerItems(3)
  const expected = getCurrentItemId()
  screen.unmount()
  services.setConnected(false)

  await renderApp(services, { isRestart: true })
  await pressInTurn('next-activity')

  expect(getCurrentItemId()).toBe(expected)
  expect(screen.getByTestId('lesson-points')).toHaveTextContent('30')
})

test('a report made offline is sent on reconnect', async () => {
  const { services, routes } = await startLesson('counting')
  const reports: unknown[] = []
  routes['POST /item-reports'] = async (request) => {
    reports.push(await request.json())
    return null
  }
  services.setConnected(false)

  await pressInTurn('lesson-menu', 'report-item', 'report-unclear')
  services.setConnected(true)
  await advanceTime()

  expect(reports).toEqual([{ itemId: getCurrentItemId(), reason: 'unclear' }])
})

describe('sound', () => {
  const withoutVoices = {
    speech: { listVoices: async () => [], speak: jest.fn(), stop: jest.fn() },
  }

  test('in grade 2 the prompt and the options are read unasked', async () => {
    const { services } = await startLesson('counting')

    const actual = services.utterances.slice(-4).map(({ text }) => text)
    expect(actual[0]).toMatch(/^Question/)
    expect(actual.slice(1).sort()).toEqual(['one', 'three', 'two'])
  })

  test('in grade 5 nothing is read until the child asks', async () => {
    const { services } = await startLesson('fractions', { grade: 5 })
    expect(services.utterances).toEqual([])

    await pressInTurn('listen')

    expect(services.utterances).toHaveLength(4)
  })

  test('leaving an item stops its speech', async () => {
    const { services } = await startLesson('counting')
    jest.mocked(services.speech.stop).mockClear()

    await pressInTurn('leave-lesson')

    expect(services.speech.stop).toHaveBeenCalled()
  })

  test('the mute switch silences speech and effects', async () => {
    const { services } = await startLesson('counting')
    await pressInTurn('lesson-menu', 'sound-switch', 'close-sheet')
    services.utterances.length = 0

    await answerItems(1)

    expect(services.utterances).toEqual([])
    expect(services.players).toEqual([])
  })

  test('without a voice, the listen button tells the adult how to install one', async () => {
    await startLesson('counting', {}, withoutVoices)

    await pressInTurn('listen')

    expect(screen.getByText(/Settings ›/)).toBeOnTheScreen()
  })

  test('a listening skill does not start without a voice', async () => {
    await (await setUpChild({}, withoutVoices)).renderSignedIn('/lesson/listening')

    expect(screen.getByTestId('sound-required')).toBeOnTheScreen()
    expect(screen.queryByTestId('start-lesson')).toBeNull()
  })
})

describe('skip test', () => {
  async function takeSkipTest(mistakeCount: number): Promise<void> {
    await (await setUpChild({ grade: 5 })).renderSignedIn('/path?subjectId=mathematics')
    await pressInTurn('skill-percentages', 'start-skip-test')
    await answerItems(mistakeCount, 'incorrect')
    await answerItems(8 - mistakeCount)
    await pressInTurn('close-summary')
  }

  test('seven correct answers start the locked skill', async () => {
    await takeSkipTest(1)

    await pressInTurn('start-lesson')

    expect(getCurrentItemId()).toMatch(/^percentages/)
  })

  test('a test that was left halfway continues with its answers', async () => {
    await (await setUpChild({ grade: 5 })).renderSignedIn('/path?subjectId=mathematics')
    await pressInTurn('skill-percentages', 'start-skip-test')
    await answerItems(3)

    await pressInTurn('leave-lesson', 'skill-percentages', 'start-skip-test')
    await answerItems(5)

    expect(screen.getByTestId('correct-count')).toHaveTextContent(/8\/8/)
  })

  test('six correct answers leave it locked', async () => {
    await takeSkipTest(2)

    expect(
      within(screen.getByTestId('skill-percentages')).getByTestId('status-locked'),
    ).toBeOnTheScreen()
  })
})
