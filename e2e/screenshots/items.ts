/** Catalog items in the real player: a spread over every subject and grade, and the hardest to fit. */
import type { SeedApi } from '@fanous/dev'
import {
  createLesson,
  type ExerciseFile,
  type Item,
  type Language,
  type Lesson,
  type RichText,
} from '@fanous/domain'

import { scenario } from '../support/screenshots'
import { installVoices } from '../support/speech'

const SAMPLE_COUNT = 16
const GRADE_RANGES = { primary: [0, 6], secondary: [7, 12] } as const

interface Sample {
  name: string
  grade: number
  file: ExerciseFile
  item: Item
}

function measureFormulas({ pictures }: ExerciseFile, texts: RichText[]): number {
  const spans = texts.flatMap((text) => text.spans ?? [])
  return Math.max(
    0,
    ...spans.map((span) => (span.type === 'formula' ? pictures[span.pictureId]!.width : 0)),
  )
}

const EXTREMES: Record<string, (sample: Sample) => number> = {
  'longest-prompt': ({ item }) => item.prompt.text.length,
  'longest-passage': ({ item }) => item.passage?.text.length ?? 0,
  'longest-options': ({ item }) => item.options.map(({ text }) => text).join('').length,
  'widest-formula': ({ file, item }) => measureFormulas(file, [item.prompt, ...item.options]),
}

async function listSamples(
  api: SeedApi,
  language: Language,
  [minGrade, maxGrade]: readonly [number, number],
): Promise<Sample[]> {
  const { activities } = await api.getCatalog()
  const candidates: Sample[] = []
  for (const { id, type, minGrade: grade, language: activityLanguage } of activities) {
    if (
      type !== 'exercise' ||
      activityLanguage !== language ||
      grade < minGrade ||
      grade > maxGrade
    )
      continue
    const file = await api.getExercise(id)
    candidates.push(...file.items.map((item) => ({ name: file.skillId, grade, file, item })))
  }
  const spread = Array.from(
    { length: SAMPLE_COUNT },
    (_, index) => candidates[Math.floor(((index + 0.5) * candidates.length) / SAMPLE_COUNT)]!,
  )
  const extremes = Object.entries(EXTREMES).map(([name, measure]) => ({
    ...candidates.reduce((largest, sample) =>
      measure(sample) > measure(largest) ? sample : largest,
    ),
    name,
  }))
  return [...spread, ...extremes]
}

/** Returns a lesson that has one answer already, so that the app resumes it on the sample's item. */
function createStoredLesson({ file, item, grade }: Sample): Lesson {
  const identity = {
    attemptId: crypto.randomUUID(),
    skillId: file.skillId,
    startedAt: new Date().toISOString(),
  }
  const lesson = createLesson(
    { ...identity, activityId: file.id, grade, startDifficulty: item.difficulty },
    { items: [item], lastSeenAt: {}, random: () => 0.5 },
  )
  return {
    ...lesson,
    responses: [{ itemId: item.id, answer: item.answer, usedHint: false, isCorrect: true }],
  }
}

for (const [stage, gradeRange] of Object.entries(GRADE_RANGES)) {
  scenario(`${stage} items`, async ({ api, device, page, language, capture }) => {
    await installVoices(page)
    const child = await api.createChild(await api.createAdult('parent', { locale: language }))
    const { profile, progress } = await api.signInChild(child)
    await device.signInChild(child)
    // The stored grade is set for each item, and must not be replaced by the server's.
    await device.network.drop(/^\/me/)

    for (const sample of await listSamples(api, language, gradeRange)) {
      const values = {
        state: { profile: { ...profile, grade: sample.grade }, progress, assignments: [] },
        lessons: [createStoredLesson(sample)],
      }
      await page.evaluate(
        ([childId, entries]) =>
          entries.forEach(([name, value]) =>
            localStorage.setItem(`fanous/v1/children/${childId}/${name}`, JSON.stringify(value)),
          ),
        [child.id, Object.entries(values)] as const,
      )
      await device.open(`/lesson/${sample.file.skillId}`)
      await device.getByTestId(`item-${sample.item.id}`).waitFor()
      await capture(`item-${stage}-${sample.name}`)
    }
  })
}
