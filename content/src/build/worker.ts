import type { ActivitySummary, Item } from '@fanous/domain'

import { compileSkill } from '../compile/compile-skill'
import { loadSkillSource, type SkillFile } from '../source/skill-files'
import { describeError, hashSha256 } from '../utilities'
import { writeCacheEntry } from './cache'
import { type BuildTask, createItemRecord, type TaskSummary } from './task-output'

interface CompiledTask extends Omit<TaskSummary, 'activities'> {
  activities: { summary: ActivitySummary; items: Item[]; file?: object }[]
}

async function compileSkillFile(skillFile: SkillFile): Promise<CompiledTask> {
  const source = await loadSkillSource(skillFile)
  const { titles, exercises, errors } = compileSkill(source, skillFile)
  const { id: skillId, grade } = skillFile
  return {
    skill: { order: source.order, titles, remedialSkillId: source.remedial },
    activities: exercises.map(({ file }) => ({
      summary: {
        id: file.id,
        type: 'exercise',
        minGrade: grade,
        maxGrade: grade,
        skillId,
        language: file.language,
      },
      items: file.items,
      file,
    })),
    errors,
  }
}

/** The import is deferred so that the processes that compile only skills do not load it. */
async function compileExtras(): Promise<CompiledTask> {
  const { compileExtraActivities } = await import('../extras/index')
  return { activities: await compileExtraActivities(), errors: [] }
}

/** Compiles `task` in a pool process, caches the result, and returns it. */
export default async function runTask(
  task: BuildTask,
): Promise<{ summary: TaskSummary; files: string[] }> {
  const compiled = await (
    task.skillFile ? compileSkillFile(task.skillFile) : compileExtras()
  ).catch((error: unknown): CompiledTask => ({ activities: [], errors: [describeError(error)] }))
  const files = compiled.activities.map(({ file }) => (file ? JSON.stringify(file) : ''))
  const activities = compiled.activities.map(({ summary, items }, index) => {
    const file = files[index]
    const fileFields = file
      ? { contentHash: hashSha256(file), byteSize: Buffer.byteLength(file) }
      : {}
    return { ...summary, ...fileFields, items: items.map(createItemRecord) }
  })
  const summary = { ...compiled, activities }
  // A failure can come from outside the cache key, such as a missing package.
  if (summary.errors.length === 0) writeCacheEntry(task, summary, files)
  return { summary, files }
}
