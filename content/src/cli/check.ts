import { compileSkill } from '../compile/compile-skill'
import { countByDifficulty, findPoolShortfalls, isAnswerInHint } from '../compile/coverage'
import {
  filterSkillFiles,
  listSkillFiles,
  loadSkillSource,
  type SkillFile,
} from '../source/skill-files'
import { describeError } from '../utilities'

/** Prints the findings for one skill, and returns its errors. */
async function checkSkill(file: SkillFile, skillIds: Set<string>): Promise<string[]> {
  const source = await loadSkillSource(file)
  const { exercises, errors } = compileSkill(source, file)
  if (errors.length > 0) return errors
  const items = exercises[0]?.file.items ?? []
  console.log(`${file.path}: ${items.length} items (${countByDifficulty(items).join(' ')})`)
  if (source.remedial && !skillIds.has(source.remedial)) {
    console.log(
      `  warning: remedial skill "${source.remedial}" does not exist, which fails the build`,
    )
  }
  const revealingHints = exercises.flatMap(({ file: exercise, itemLocations }) =>
    exercise.items
      .filter(isAnswerInHint)
      .map(({ id }) => `${itemLocations[id]} (${exercise.language})`),
  )
  if (revealingHints.length > 0)
    console.log(`  warning: the hint contains the answer in ${revealingHints.join(', ')}`)
  return findPoolShortfalls(items, file.subjectId, file.grade)
}

const allFiles = listSkillFiles()
const skillIds = new Set(allFiles.map(({ id }) => id))
let errorCount = 0
for (const file of filterSkillFiles(allFiles, process.argv.slice(2))) {
  const errors = await checkSkill(file, skillIds).catch((error: unknown) => [describeError(error)])
  for (const error of errors) console.log(`ERROR ${file.path}: ${error}`)
  errorCount += errors.length
}
console.log(`${errorCount} errors`)
process.exitCode = errorCount > 0 ? 1 : 0
