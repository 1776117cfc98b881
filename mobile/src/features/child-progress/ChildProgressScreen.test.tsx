import type { Schemas } from '@fanous/api-client'
import { listDatesUpTo } from '@fanous/domain'
import { fireEvent, screen } from 'expo-router/testing-library'
import { BarChart } from 'react-native-gifted-charts'

import { pressInTurn, setUpAdult } from '../../../tests/adultAccount'
import type { FakeRoutes } from '../../../tests/fakeApi'
import { buildStudent, SKILL, SUBJECT } from '../../../tests/schoolFixtures'

const CHILD: Schemas['Child'] = {
  ...buildStudent('Sami', { lastActiveDate: '2027-01-10' }),
  ownerType: 'parent',
  classId: null,
}

const REPORT: Schemas['ChildReport'] = {
  child: CHILD,
  subjects: [{ subject: SUBJECT, averageMastery: null, masteredSkillCount: 0, skillCount: 12 }],
  masteredSkills: [],
  supportSkills: [],
  suggestedSkill: SKILL,
  days: listDatesUpTo('2027-01-10', 14).map((date, index) => ({
    date,
    activityCount: index,
    durationSeconds: 60,
  })),
  week: { activeDayCount: 3, activityCount: 5, durationSeconds: 4000, previousActivityCount: 2 },
  recentActivities: [],
  badges: [],
  assignments: [],
}

async function openProgress(
  routes: FakeRoutes = {},
  locale: Schemas['Language'] = 'en',
): Promise<void> {
  const { adult, renderSignedIn } = await setUpAdult({
    'GET /children/{id}/report': REPORT,
    ...routes,
  })
  adult.guardian.locale = locale
  await renderSignedIn('/progress/Sami')
}

test('sums the week up in one sentence', async () => {
  await openProgress()
  expect(
    screen.getByText('This week, Sami finished 5 activities over 3 days, more than last week.'),
  ).toBeTruthy()
})

test('a subject that was never attempted shows a dash, not 0%', async () => {
  await openProgress()
  expect(screen.getByTestId('subject-mastery-mathematics')).toHaveTextContent(/0 of 12 mastered–$/)
})

test('a child without any attempt has no activity yet', async () => {
  await openProgress({
    'GET /children/{id}/report': {
      ...REPORT,
      child: { ...CHILD, summary: buildStudent('Sami').summary },
    },
  })
  expect(screen.getByText('No activity yet')).toBeTruthy()
})

test.each([
  ['en', 0],
  ['ar', 13],
] as const)('in %s, the leftmost bar is day %i', async (locale, expected) => {
  await openProgress({}, locale)
  fireEvent(screen.getByTestId('activity-chart'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  })
  expect(screen.UNSAFE_getByType(BarChart).props.data[0].value).toBe(expected)
})

test('"Practise this next" assigns the suggested skill to the child', async () => {
  let actual: unknown
  await openProgress({
    'POST /assignments': async (request) => {
      actual = await request.json()
      return {
        id: 'assignment',
        skill: SKILL,
        dueDate: null,
        createdAt: '2027-01-10T10:00:00Z',
        students: [],
      }
    },
  })
  await pressInTurn('practise-next')
  expect(actual).toEqual({ id: expect.any(String), skillId: SKILL.id, childIds: ['Sami'] })
})
