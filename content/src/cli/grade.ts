/** Grades a file of responses against the sample that the same options select. */
import { readFileSync } from 'node:fs'
import { parseArgs } from 'node:util'

import {
  formatKey,
  formatQuestion,
  isResponseCorrect,
  parseResponses,
} from '../blind-check/questions'
import { drawSample, SAMPLE_OPTIONS } from '../blind-check/sample'
import { removeIsolates } from '../text/typography'
import { resolveArgumentPath } from './arguments'

const { values: options } = parseArgs({
  options: { ...SAMPLE_OPTIONS, answers: { type: 'string' } },
})
if (!options.answers) throw new Error('--answers <file> is required')
const responses = parseResponses(readFileSync(resolveArgumentPath(options.answers), 'utf8'))
const sample = await drawSample(options)

let gradedCount = 0
let disagreementCount = 0
for (const entry of sample) {
  const { response, remark } = responses.get(entry.label) ?? {}
  if (response === undefined) continue
  gradedCount++
  const isCorrect = isResponseCorrect(entry, response)
  if (!isCorrect) disagreementCount++
  if (isCorrect && !remark) continue
  const lines = [
    `${isCorrect ? 'REMARK' : 'DISAGREEMENT'} ${entry.file.path} ${entry.location} (${entry.language})`,
    formatQuestion(entry),
    `response: ${response}${remark ? ` # ${remark}` : ''}; key: ${formatKey(entry)}`,
    `hint: ${entry.item.hint.text}`,
    `explanation: ${entry.item.simpleExplanation.text}`,
  ]
  console.log(`${removeIsolates(lines.join('\n  '))}\n`)
}
const unknownCount = [...responses.keys()].filter(
  (label) => !sample.some((entry) => entry.label === label),
).length
console.log(
  `${gradedCount} of ${sample.length} items graded, ${disagreementCount} disagreements, ${unknownCount} labels not in this sample`,
)
