import { parseArgs } from 'node:util'

import { buildCatalog, writeCatalog } from '../build/build-catalog'
import { resolveContentPath } from '../paths'
import { resolveArgumentPath } from './arguments'

const { values: options } = parseArgs({
  options: { output: { type: 'string' }, 'keep-going': { type: 'boolean', default: false } },
})
const outputDirectory = options.output
  ? resolveArgumentPath(options.output)
  : resolveContentPath('build')

const build = await buildCatalog()
for (const error of build.errors) console.error(`ERROR ${error}`)
if (build.errors.length > 0 && !options['keep-going']) {
  console.error(
    `${build.errors.length} errors; nothing was written. --keep-going leaves out the faulty skills.`,
  )
  process.exitCode = 1
} else {
  writeCatalog(build, outputDirectory)
  const { skills, activities } = build.manifest
  const itemCount = activities.reduce((count, { items }) => count + items.length, 0)
  console.log(
    `Built ${skills.length} skills, ${activities.length} activities and ${itemCount} items in ${outputDirectory}`,
  )
}
