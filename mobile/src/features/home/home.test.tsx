import { createEmptyProgress } from '@fanous/domain'
import { screen } from 'expo-router/testing-library'

import { pressInTurn } from '../../../tests/adultAccount'
import { answerItems, setUpChild } from '../../../tests/childAccount'
import { advanceTime, renderApp } from '../../../tests/renderApp'
import { listMonthWeeks } from './calendar'

test('a new child sees the story once, and then the home screen', async () => {
  const { services, child } = await setUpChild()
  await renderApp(services, {
    prepare: ({ childSessions }) => childSessions.signInWithCode(child.code),
  })
  expect(screen.getByTestId('introduction')).toBeOnTheScreen()

  await pressInTurn(...Array<string>(6).fill('next-page'))
  expect(screen.getByTestId('child-home')).toBeOnTheScreen()

  screen.unmount()
  await renderApp(services, { isRestart: true })
  expect(screen.getByTestId('child-home')).toBeOnTheScreen()
})

test('a new assignment becomes the next activity, even on a locked skill', async () => {
  const { api, child, routes, renderSignedIn } = await setUpChild()
  const { profile } = await api.signInChild(child)
  await renderSignedIn()
  expect(screen.getByTestId('next-activity')).toHaveTextContent(/counting/)

  const assignment = {
    id: 'assignment',
    skillId: 'adding',
    dueDate: null,
    createdAt: new Date().toISOString(),
    lessonCount: 0,
  }
  routes['GET /me/child'] = { profile, progress: createEmptyProgress(), assignments: [assignment] }
  await advanceTime(30_000)

  expect(screen.getByTestId('next-activity')).toHaveTextContent(/Assignment.*adding/)
})

test('a lesson played offline shows in the points, the calendar and the badges', async () => {
  const { services, renderSignedIn } = await setUpChild()
  const { runtime } = await renderSignedIn()
  services.setConnected(false)

  await pressInTurn('next-activity', 'start-lesson')
  await answerItems(8)
  await pressInTurn('close-summary', 'tab-home', 'streak')

  expect(screen.getByTestId(`active-${runtime.clock.getToday()}`)).toBeOnTheScreen()
  await pressInTurn('close-sheet')
  expect(screen.getByTestId('sync-indicator')).toHaveTextContent(/1 to send/)
  await pressInTurn('points')
  expect(screen.getByTestId('badge-points_100')).toHaveTextContent(/Earned/)
  expect(screen.getByTestId('badge-points_500')).toHaveTextContent(/100 of 500/)
})

test('an earlier grade opens from the map', async () => {
  await (await setUpChild({ grade: 5 })).renderSignedIn()

  await pressInTurn('subject-mathematics', 'change-path', 'path-grade-2')

  expect(screen.getByTestId('skill-counting')).toBeOnTheScreen()
})

test('a month’s weeks run from Monday to Sunday', () => {
  const weeks = listMonthWeeks('2027-01-01')

  expect([weeks[0]?.[0], weeks.at(-1)?.[6], weeks.length]).toEqual(['2026-12-28', '2027-01-31', 5])
})
