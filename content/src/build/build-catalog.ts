import { readdirSync, rmSync } from 'node:fs'
import { availableParallelism } from 'node:os'
import path from 'node:path'

import { CATALOG_FORMAT_VERSION, type CatalogManifest, SKIP_TEST_ACTIVITY_ID } from '@fanous/domain'
import Tinypool from 'tinypool'

import { BADGES } from '../badges'
import { listSkillFiles } from '../source/skill-files'
import { SUBJECTS } from '../subjects'
import { createExtraActivitiesTask, createSkillTask, readCacheEntry } from './cache'
import { writeFileAtomically } from './files'
import { linkSkills } from './link-skills'
import type { BuildTask, ManifestActivity, TaskOutput } from './task-output'
import type runTask from './worker'

export interface CatalogBuild {
  /** Leaves out the skills that have errors. */
  manifest: CatalogManifest
  /** By activity id. */
  files: Map<string, Buffer>
  errors: string[]
}

const SKIP_TEST_ACTIVITY: ManifestActivity = {
  id: SKIP_TEST_ACTIVITY_ID,
  type: 'game',
  minGrade: 0,
  maxGrade: 12,
  items: [],
}

async function runTasks(tasks: BuildTask[]): Promise<(BuildTask & TaskOutput)[]> {
  let pool: Tinypool | undefined
  const compile = async (task: BuildTask): Promise<TaskOutput> => {
    // Processes, because Node 20 does not apply the TypeScript loader in worker threads.
    pool ??= new Tinypool({
      filename: new URL('./worker.ts', import.meta.url).href,
      runtime: 'child_process',
      execArgv: ['--import', 'tsx'],
      minThreads: 1,
      maxThreads: availableParallelism(),
    })
    const { summary, files }: Awaited<ReturnType<typeof runTask>> = await pool.run(task)
    return { ...summary, files: files.map((file) => Buffer.from(file)) }
  }
  try {
    return await Promise.all(
      tasks.map(async (task) => ({ ...task, ...(readCacheEntry(task) ?? (await compile(task))) })),
    )
  } finally {
    await pool?.destroy()
  }
}

/** Compiles whatever the cache lacks, and assembles the catalog in memory. */
export async function buildCatalog(): Promise<CatalogBuild> {
  const outputs = await runTasks([
    createExtraActivitiesTask(),
    ...listSkillFiles().map(createSkillTask),
  ])
  const valid = outputs.filter(({ errors }) => errors.length === 0)
  const { skills, errors: linkErrors } = linkSkills(
    valid.flatMap(({ skillFile, skill }) =>
      skillFile && skill ? [{ ...skillFile, ...skill }] : [],
    ),
  )
  const activitiesByTask = new Map(valid.map(({ id, activities }) => [id, activities]))
  const activities = [
    ...skills.flatMap(({ id }) => activitiesByTask.get(id) ?? []),
    ...valid.flatMap((output) => (output.skillFile ? [] : output.activities)),
    SKIP_TEST_ACTIVITY,
  ]
  const files = valid.flatMap((output) =>
    output.activities.flatMap(({ id }, index) => {
      const file = output.files[index]
      return file?.length ? [[id, file] as const] : []
    }),
  )
  return {
    manifest: {
      formatVersion: CATALOG_FORMAT_VERSION,
      subjects: SUBJECTS,
      skills,
      badges: BADGES,
      activities,
    },
    files: new Map(files),
    errors: [
      ...outputs.flatMap(({ id, skillFile, errors }) =>
        errors.map((error) => `${skillFile?.path ?? id}: ${error}`),
      ),
      ...linkErrors,
    ],
  }
}

/** Writes the activity files before the manifest that names them, then removes the stale ones. */
export function writeCatalog({ manifest, files }: CatalogBuild, outputDirectory: string): void {
  const activityDirectory = path.join(outputDirectory, 'activities')
  for (const [id, file] of files)
    writeFileAtomically(path.join(activityDirectory, `${id}.json`), file)
  writeFileAtomically(
    path.join(outputDirectory, 'catalog.json'),
    Buffer.from(JSON.stringify(manifest)),
  )
  for (const name of readdirSync(activityDirectory)) {
    const isStale = name.endsWith('.json') && !files.has(path.basename(name, '.json'))
    if (isStale) rmSync(path.join(activityDirectory, name), { force: true })
  }
}
