import { readFileSync } from 'node:fs'
import { pathToFileURL } from 'node:url'

import glob from 'fast-glob'
import { parse } from 'yaml'

import { CONTENT_DIRECTORY, resolveContentPath } from '../paths'
import { type SkillSource, skillSchema } from './schema'

export interface SkillFile {
  /** Relative to `content/`. */
  path: string
  id: string
  subjectId: string
  grade: number
  isGenerated: boolean
}

/** Lists every YAML skill and generator, sorted by path. */
export function listSkillFiles(): SkillFile[] {
  const patterns = ['skills/*/*/*.yaml', 'src/generators/*/+([0-9])/*.ts']
  return glob
    .sync(patterns, { cwd: CONTENT_DIRECTORY, ignore: ['**/*.test.ts'] })
    .sort()
    .map((path) => {
      const [subjectId = '', grade = '', slug = ''] = path
        .replace(/\.\w+$/, '')
        .split('/')
        .slice(-3)
      return {
        path,
        id: `${subjectId}-${grade}-${slug}`,
        subjectId,
        grade: Number(grade),
        isGenerated: path.endsWith('.ts'),
      }
    })
}

/** Keeps the files at or under `paths`, or all of them when `paths` is empty. */
export function filterSkillFiles(files: SkillFile[], paths: string[]): SkillFile[] {
  if (paths.length === 0) return files
  return paths.flatMap((path) => {
    const prefix = path.replace(/^(?:.*\/)?content\/|^\.\/|\/$/g, '')
    const matches = files.filter(
      (file) => file.path === prefix || file.path.startsWith(`${prefix}/`),
    )
    if (matches.length === 0) throw new Error(`no skill file at "${path}"`)
    return matches
  })
}

export async function loadSkillSource(file: SkillFile): Promise<SkillSource> {
  const absolutePath = resolveContentPath(file.path)
  if (!file.isGenerated) {
    return skillSchema.parse(
      parse(readFileSync(absolutePath, 'utf8'), { merge: true, maxAliasCount: -1 }),
    )
  }
  const { generateSkill } = await import('../generation/generate-skill')
  const module = await import(pathToFileURL(absolutePath).href)
  return skillSchema.parse(generateSkill(module.default, file))
}
