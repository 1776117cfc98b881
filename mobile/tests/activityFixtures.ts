import {
  BREATHING_PATTERN_IDS,
  type CatalogManifest,
  type ColoringFile,
  GAME_IDS,
  type QuranFile,
} from '@fanous/domain'
import { act } from 'expo-router/testing-library'
import { AppState } from 'react-native'

import type { DeviceServices } from '@/services/deviceServices'

import type { ChildOptions } from '../../dev/src/seed/seedApi'
import { type ChildSetup, setUpChild } from './childAccount'
import { EXERCISE_FILES, TEST_CATALOG } from './lessonFixtures'

/** A page with two regions: its left and right halves. */
export const TEMPLATE: ColoringFile = {
  formatVersion: 1,
  type: 'coloring',
  id: 'coloring-halves',
  titles: { ar: 'نصفان', fr: 'Moitiés', en: 'Halves' },
  symmetryOrder: 1,
  regionPaths: ['M0 0H300V600H0Z', 'M300 0H600V600H300Z'],
  inkPaths: [],
}

const SURAH: QuranFile = {
  formatVersion: 1,
  type: 'quran',
  id: 'quran-103',
  number: 103,
  reading: 'hafs',
  credit: 'The Hafs source',
  verses: ['Hafs one', 'Hafs two', 'Hafs three'],
}

const ACTIVITY_FIELDS = { minGrade: 0, maxGrade: 12, items: [] }
const CATALOG: CatalogManifest = {
  ...TEST_CATALOG,
  activities: [
    ...TEST_CATALOG.activities,
    ...[TEMPLATE, SURAH].map(({ id, type }) => ({
      id,
      type,
      contentHash: 'a1',
      ...ACTIVITY_FIELDS,
    })),
    ...GAME_IDS.map((id) => ({ id, type: 'game' as const, ...ACTIVITY_FIELDS })),
    ...BREATHING_PATTERN_IDS.map((id) => ({ id, type: 'calm' as const, ...ACTIVITY_FIELDS })),
  ],
}

/** Like `setUpChild`, with the games, the breathing patterns, one template and one surah. */
export async function setUpActivities(
  options: ChildOptions = {},
  serviceOverrides: Partial<DeviceServices> = {},
): Promise<ChildSetup> {
  const setup = await setUpChild(options, serviceOverrides, {
    catalog: CATALOG,
    files: [...EXERCISE_FILES, TEMPLATE, SURAH],
  })
  setup.routes['GET /catalog/quran'] = { defaultReading: 'hafs', texts: [], recitations: [] }
  return setup
}

export function moveAppToBackground(): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock
  act(() =>
    calls.filter(([type]) => type === 'change').forEach(([, listener]) => listener('background')),
  )
}
