import type { CatalogManifest, Item, ItemRecord, LocalizedString } from '@fanous/domain'

import type { SkillFile } from '../source/skill-files'

export type ManifestActivity = CatalogManifest['activities'][number]

/** A unit of compilation and caching: one skill, or all the other activities. */
export type BuildTask = { id: string; cacheKey: string; skillFile?: SkillFile }

export interface TaskSummary {
  skill?: { order: number; titles: LocalizedString; remedialSkillId?: string }
  activities: ManifestActivity[]
  errors: string[]
}

export interface TaskOutput extends TaskSummary {
  /** The JSON file of each activity, in the order of `activities`; empty when it has none. */
  files: Buffer[]
}

export function createItemRecord({
  id,
  kind,
  difficulty,
  answer,
  prompt,
  options,
}: Item): ItemRecord {
  return {
    id,
    kind,
    difficulty,
    answer,
    promptText: prompt.text,
    optionTexts: options.map(({ text }) => text),
  }
}
