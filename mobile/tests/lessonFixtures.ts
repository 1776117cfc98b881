import type { CatalogManifest, ExerciseFile, Item, Language, Skill, Subject } from '@fanous/domain'

const localize = (text: string) => ({ ar: `ع ${text}`, fr: `fr ${text}`, en: text })

function createSubject(id: string): Subject {
  return {
    id,
    key: id,
    names: localize(id),
    shortNames: localize(id),
    minGrade: 0,
    maxGrade: 12,
    pathway: 'curriculum',
  }
}

function createSkill(
  id: string,
  subjectId: string,
  grade: number,
  prerequisiteIds: string[] = [],
): Skill {
  return {
    id,
    subjectId,
    grade,
    order: prerequisiteIds.length + 1,
    titles: localize(id),
    prerequisiteIds,
  }
}

const WORDS = ['one', 'two', 'three'].map((text) => ({ text }))

const ITEM_FIELDS: Record<string, Partial<Item>> = {
  ordering: { kind: 'order', answer: ['2', '0', '1'] },
  decimals: { kind: 'number', options: [], answer: ['-3.5'] },
  words: { kind: 'tapword', answer: ['0', '2'] },
  listening: { audioOnlyText: 'Listen to this' },
}

/** Eight items at each difficulty. Unless `ITEM_FIELDS` says otherwise, option 0 is the answer. */
function createExercise(skillId: string, language: Language): ExerciseFile {
  const items = Array.from({ length: 40 }, (_, index): Item => ({
    id: `${skillId}-${language}-${index}`,
    kind: 'choice',
    difficulty: (index % 5) + 1,
    prompt: { text: `Question ${index}` },
    options: WORDS,
    answer: ['0'],
    hint: { text: 'The hint' },
    simpleExplanation: { text: 'The explanation' },
    ...ITEM_FIELDS[skillId],
  }))
  const introduction = {
    explanation: { text: 'The idea of the skill' },
    example: { text: 'The worked example' },
  }
  return {
    formatVersion: 1,
    type: 'exercise',
    id: `${skillId}.${language}`,
    skillId,
    language,
    introduction,
    items,
    pictures: {},
  }
}

const SKILLS = [
  createSkill('counting', 'mathematics', 2),
  createSkill('adding', 'mathematics', 2, ['counting']),
  createSkill('fractions', 'mathematics', 5),
  createSkill('percentages', 'mathematics', 5, ['fractions']),
  createSkill('prayer', 'islamic_education', 2),
  ...['ordering', 'decimals', 'words', 'listening', 'frenchOnly'].map((id) =>
    createSkill(id, 'science', 1),
  ),
]

export const EXERCISE_FILES = SKILLS.flatMap(({ id }) =>
  (id === 'frenchOnly' ? (['fr'] as const) : (['ar', 'en'] as const)).map((language) =>
    createExercise(id, language),
  ),
)

export const TEST_CATALOG: CatalogManifest = {
  formatVersion: 1,
  subjects: ['mathematics', 'science', 'islamic_education'].map(createSubject),
  skills: SKILLS,
  badges: [100, 500].map((threshold) => ({
    id: `points_${threshold}`,
    key: `points_${threshold}`,
    names: localize(`Badge ${threshold}`),
    criteria: { type: 'points', threshold },
  })),
  activities: [
    { id: 'skip-test', type: 'game', minGrade: 0, maxGrade: 12, items: [] },
    ...EXERCISE_FILES.map(({ id, skillId, language, items }) => ({
      id,
      type: 'exercise' as const,
      minGrade: 0,
      maxGrade: 12,
      skillId,
      language,
      contentHash: 'a1',
      items: items.map((item) => ({ ...item, promptText: item.prompt.text, optionTexts: [] })),
    })),
  ],
}
