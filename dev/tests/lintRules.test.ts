import path from 'node:path'

import { ESLint } from 'eslint'
import { expect, test } from 'vitest'

import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY } from '../src/stack/paths'

const eslint = new ESLint({ cwd: REPOSITORY_DIRECTORY })

const PATHS = 'import/no-restricted-paths'
const IMPORTS = 'no-restricted-imports'
const SYNTAX = 'no-restricted-syntax'

test.each([
  ['features/auth', "import '@/features/parent/queries'", [PATHS]],
  ['features/auth', "import '@/features/auth/messages'", []],
  ['features/auth', "import '../../../../dev/src/index'", [PATHS]],
  ['features/auth', "import '@fanous/dev'", [PATHS]],
  ['stores', "import '@/features/parent/queries'", [PATHS]],
  ['services', "import '@/components/foundation/Button'", [PATHS]],
  ['components/foundation', "import '@/components/composites/QueryView'", [PATHS]],
  ['features/auth', "export { Text } from 'react-native'", [IMPORTS]],
  ['components/primitives', "export { Pressable } from 'react-native'", []],
  ['features/auth', "export const classes = 'flex-row rtl:flex-row-reverse'", [SYNTAX]],
  ['features/auth', "export const classes = 'ml-2'", [SYNTAX]],
  ['features/auth', 'export const classes = `p-2 border-s-2`', [SYNTAX]],
  ['features/auth', "export const classes = 'ms-2 border-success-fill text-left gap-x-2'", []],
])('in %s, `%s` reports %j', async (directory, code, expected) => {
  const filePath = path.join(MOBILE_DIRECTORY, 'src', directory, 'example.ts')
  const [result] = await eslint.lintText(code, { filePath })
  expect(result!.messages.map(({ ruleId }) => ruleId)).toEqual(expected)
})
