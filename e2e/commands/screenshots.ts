/** `npm run screenshots -- [--name <pattern>] [--language ar,fr] [--size 390x844] [--font-scale 2] [file…]` */
import { spawnSync } from 'node:child_process'
import { parseArgs } from 'node:util'

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    name: { type: 'string' },
    language: { type: 'string' },
    size: { type: 'string' },
    'font-scale': { type: 'string' },
  },
})

const nameArguments = values.name ? ['--grep', values.name] : []
const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'screenshots.config.ts', ...nameArguments, ...positionals],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_LANGUAGES: values.language,
      SCREENSHOT_SIZES: values.size,
      SCREENSHOT_FONT_SCALE: values['font-scale'],
    },
  },
)
process.exitCode = status ?? 1
