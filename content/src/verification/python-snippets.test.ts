import { execFile } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { promisify } from 'node:util'

import { describe, expect, it } from 'vitest'

import { resolveContentPath } from '../paths'
import { expandItem } from '../source/expand-item'
import { type ItemSource, itemSchema } from '../source/schema'
import { listSkillFiles, loadSkillSource } from '../source/skill-files'

const files = listSkillFiles().filter(({ path }) =>
  /runs: ['"]?python/.test(readFileSync(resolveContentPath(path), 'utf8')),
)

/** Options write the lines of an output on one line, separated by spaces. */
function normalizeOutput(text: unknown): string {
  return String(text).replace(/[`$]/g, '').replace(/\s+/g, ' ').trim()
}

async function runPython(item: ItemSource): Promise<string> {
  const { stdout } = await promisify(execFile)('python3', ['-I', '-c', item.code ?? ''], {
    timeout: 30_000,
  })
  const output = normalizeOutput(stdout)
  return item.number === undefined ? output : String(Number(output))
}

describe('Python snippets', () => {
  it('runs the interpreter', async () => {
    expect(
      await runPython({
        difficulty: 1,
        prompt: '',
        hint: '',
        explanation: '',
        code: 'print(7 // 2)\nprint("a")',
      }),
    ).toBe('3 a')
  })

  it.each(files)('$path prints each answer', async (file) => {
    const skill = await loadSkillSource(file)
    const items = skill.items
      .filter(({ runs }) => runs)
      .flatMap((item) => expandItem(item, skill.tables))
      .map((variant) => itemSchema.parse(variant.localize('en')))

    const actual = []
    for (const item of items) actual.push([item.code, await runPython(item)])

    const expected = items.map((item) => [
      item.code,
      normalizeOutput(item.number ?? item.answer ?? item.sequence?.join(' ')),
    ])
    expect(actual).toEqual(expected)
  })
})
