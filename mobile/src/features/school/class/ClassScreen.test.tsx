import type { Schemas } from '@fanous/api-client'
import { formatLocalTimestamp, getLocalDate } from '@fanous/domain'
import { act, screen, within } from 'expo-router/testing-library'

import { fillFields, pressInTurn, setUpAdult } from '../../../../tests/adultAccount'
import { createErrorResponse, type FakeRoutes } from '../../../../tests/fakeApi'
import { FakeWebSocket } from '../../../../tests/fakeWebSocket'
import { advanceTime } from '../../../../tests/renderApp'
import {
  buildClassReport,
  buildStudent,
  CLASS_ID,
  SKILL,
  SUBJECT,
} from '../../../../tests/schoolFixtures'

const STUDENTS = [buildStudent('Aya'), buildStudent('Omar')]

async function openClass(extraRoutes: FakeRoutes = {}) {
  const routes: FakeRoutes = {
    'GET /classes/{id}/report': buildClassReport(STUDENTS),
    ...extraRoutes,
  }
  const setup = await setUpAdult(routes, 'school_admin')
  await setup.renderSignedIn(`/school/classes/${CLASS_ID}`)
  return { routes, ...setup }
}

test('a live event marks the student without waiting for a refetch', async () => {
  const { adult } = await openClass()
  const socket = FakeWebSocket.getLatest()
  const finishedAt = formatLocalTimestamp(new Date())
  const { summary } = buildStudent('Aya', {
    lastFinishedAt: finishedAt,
    lastActiveDate: getLocalDate(finishedAt),
    averageMastery: 0.12,
    isStruggling: true,
  })
  const activity = {
    attemptId: 'attempt',
    activityId: 'activity',
    type: 'exercise' as const,
    skill: SKILL,
    finishedAt,
    correct: 2,
    total: 8,
  }

  act(() => {
    socket.acceptSubscription()
    socket.emitEvent({ type: 'activity', childId: 'Aya', summary, activity })
  })
  await advanceTime(10)

  expect(socket.sentMessages).toEqual([{ token: adult.token, classId: CLASS_ID }])
  expect(within(screen.getByTestId('live-feed')).getByText('2/8')).toBeTruthy()
  expect(screen.getByLabelText('Aya, Primary 4, Mastery 12%, Live, Struggling')).toBeTruthy()
})

test('without a socket the table is polled', async () => {
  const { routes } = await openClass()
  act(() => FakeWebSocket.getLatest().emitClose(1013))
  routes['GET /classes/{id}/report'] = buildClassReport([...STUDENTS, buildStudent('Hiba')])

  await advanceTime(16_000)

  expect(screen.getByTestId('live-status-polling')).toBeTruthy()
  expect(screen.getByTestId('student-Hiba')).toBeTruthy()
})

test('a failed refresh keeps the table and says how old it is', async () => {
  const { routes } = await openClass()
  routes['GET /classes/{id}/report'] = createErrorResponse(500, 'internal')

  act(() => FakeWebSocket.getLatest().acceptSubscription())
  await advanceTime(1000)

  expect(screen.getByTestId('as-of')).toHaveTextContent(/As of \d\d:\d\d/)
  expect(screen.getByTestId('student-Aya')).toBeTruthy()
})

test('the search narrows the table', async () => {
  await openClass()
  await fillFields({ 'student-search': 'om' })
  expect(screen.queryByTestId('student-Aya')).toBeNull()
  expect(screen.getByTestId('student-Omar')).toBeTruthy()
})

test('the heat map describes each cell in words', async () => {
  const cells: Schemas['SkillCell'][] = [
    { childId: 'Aya', mastery: 0.41, attempts: 6, status: 'needs_support' },
  ]
  const subjects = [{ subject: SUBJECT, skills: [{ skill: SKILL, averageMastery: 0.41, cells }] }]
  await openClass({
    'GET /classes/{id}/skills': { students: STUDENTS, subjects, supportGroups: [] },
  })

  await pressInTurn('class-tab-skills')

  expect(screen.getByLabelText('Aya. Fractions, 41, Needs support')).toBeTruthy()
  expect(screen.getByLabelText('Omar. Fractions, –, Not started')).toBeTruthy()
})

describe('adding students', () => {
  async function pasteNames(text: string) {
    const requests: Schemas['AddStudentsRequest'][] = []
    await openClass({
      'POST /classes/{id}/students/bulk': async (request) => {
        requests.push(await request.json())
        return { codes: [] }
      },
    })
    await pressInTurn('paste-list')
    await fillFields({ 'roster-text': text })
    await pressInTurn('review-names')
    return requests
  }

  test('a name that is too long is refused until it is corrected', async () => {
    const requests = await pasteNames('Hiba\nFatima Zahra Benabderrahmane El Alaoui')
    expect(screen.getByText('At most 30 characters.')).toBeTruthy()
    expect(screen.getByTestId('submit-students')).toBeDisabled()

    await fillFields({ 'student-name-2': ' Fatima  Zahra ' })
    await pressInTurn('submit-students')

    expect(requests[0]?.students.map(({ displayName }) => displayName)).toEqual([
      'Hiba',
      'Fatima Zahra',
    ])
  })

  test('a name that the class already has is flagged', async () => {
    await pasteNames('AYA\nHiba')
    expect(screen.getAllByText('This name is already in the list or the class.')).toHaveLength(1)
  })

  test('names are sent 40 to a request', async () => {
    const requests = await pasteNames('Hiba\n'.repeat(101))
    await pressInTurn('submit-students')
    expect(requests.map(({ students }) => students.length)).toEqual([40, 40, 21])
  })

  test('a list that would overfill the class names the limit', async () => {
    await pasteNames('Hiba\n'.repeat(199))
    expect(
      screen.getByText('Names in the list: 199. Room left: 198, of 200 per class.'),
    ).toBeTruthy()
  })
})
