import { existsSync, readFileSync } from 'node:fs'

import glob from 'fast-glob'

import { CONTENT_DIRECTORY, resolveContentPath } from '../paths'
import type { SkillFile } from '../source/skill-files'
import { hashSha256, hashValue, memoize } from '../utilities'
import { writeFileAtomically } from './files'
import type { BuildTask, TaskOutput, TaskSummary } from './task-output'

const COMPILER_FILES = [
  'src/*.ts',
  'src/{build,compile,pictures,source,text}/**',
  'package.json',
  'emoji-allowlist.txt',
  '../packages/domain/src/catalog.ts',
  '../packages/design-tokens/src/colors.ts',
]
const EXTRA_ACTIVITY_FILES = ['src/extras/**', 'stories/**', 'drawings/**', '../art/**']

const hashFiles = memoize((pattern) =>
  hashValue(
    glob
      .sync(pattern, { cwd: CONTENT_DIRECTORY, ignore: ['**/*.test.ts'] })
      .sort()
      .map((file) => [file, hashSha256(readFileSync(resolveContentPath(file)))]),
  ),
)

/** The cache key covers every file that the skill's output can depend on. */
export function createSkillTask(skillFile: SkillFile): BuildTask {
  const source = readFileSync(resolveContentPath(skillFile.path), 'utf8')
  const patterns = [
    ...COMPILER_FILES,
    ...(skillFile.isGenerated
      ? ['src/generation/**', 'src/generators/*/*.ts', 'src/generators/*/[a-z]*/**']
      : []),
    ...(source.includes('drawing/') ? ['drawings/**'] : []),
  ]
  return { id: skillFile.id, cacheKey: hashValue([source, patterns.map(hashFiles)]), skillFile }
}

export function createExtraActivitiesTask(): BuildTask {
  return {
    id: 'extra-activities',
    cacheKey: hashValue([...COMPILER_FILES, ...EXTRA_ACTIVITY_FILES].map(hashFiles)),
  }
}

function getCacheFile(task: BuildTask): string {
  return resolveContentPath('.cache', `${task.id}.jsonl`)
}

/** An entry has the cache key on its first line, then the summary, then one activity file a line. */
export function writeCacheEntry(task: BuildTask, summary: TaskSummary, files: string[]): void {
  const lines = [task.cacheKey, JSON.stringify(summary), ...files]
  writeFileAtomically(getCacheFile(task), Buffer.from(`${lines.join('\n')}\n`))
}

export function readCacheEntry(task: BuildTask): TaskOutput | undefined {
  if (!existsSync(getCacheFile(task))) return undefined
  const data = readFileSync(getCacheFile(task))
  const lines: Buffer[] = []
  for (let start = 0, end; (end = data.indexOf('\n', start)) >= 0; start = end + 1) {
    lines.push(data.subarray(start, end))
  }
  const [cacheKey, summary, ...files] = lines
  if (String(cacheKey) !== task.cacheKey) return undefined
  return { ...(JSON.parse(String(summary)) as TaskSummary), files }
}
