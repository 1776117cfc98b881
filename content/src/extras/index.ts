import { BREATHING_PATTERN_IDS, GAME_IDS } from '@fanous/domain'

import { ALL_GRADES, type ExtraActivity } from './activity'
import { compileColoringTemplates } from './coloring'
import { compileSurahs } from './quran'
import { compileStories } from './stories'

/** Compiles every activity that is not an exercise. Games and breathing patterns have no file. */
export async function compileExtraActivities(): Promise<ExtraActivity[]> {
  return [
    ...compileStories(),
    ...GAME_IDS.map((id): ExtraActivity => ({
      summary: { id, type: 'game', ...ALL_GRADES },
      items: [],
    })),
    ...compileColoringTemplates(),
    ...BREATHING_PATTERN_IDS.map((id): ExtraActivity => ({
      summary: { id, type: 'calm', ...ALL_GRADES },
      items: [],
    })),
    ...compileSurahs(),
  ]
}
