import { fileURLToPath } from 'node:url'

import { LANGUAGES } from '@fanous/domain'

export const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url))

const SIZES = ['390x844', '360x640', '820x1180']

function selectValues<Value extends string>(
  optionName: string,
  allValues: readonly Value[],
  selection: string | undefined,
): readonly Value[] {
  if (!selection) return allValues
  return selection.split(',').map((selected) => {
    const value = allValues.find((candidate) => candidate === selected)
    if (!value) throw new Error(`${optionName} "${selected}" is not one of ${allValues.join(', ')}`)
    return value
  })
}

export const SELECTED_SIZES = selectValues('--size', SIZES, process.env.SCREENSHOT_SIZES)
export const SELECTED_LANGUAGES = selectValues(
  '--language',
  LANGUAGES,
  process.env.SCREENSHOT_LANGUAGES,
)

export const FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE ?? 1)
if (!(FONT_SCALE > 0)) {
  throw new Error(`--font-scale "${process.env.SCREENSHOT_FONT_SCALE}" is not a positive number`)
}
