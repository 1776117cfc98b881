/** Prints a sample of items without their keys, for a blind check. */
import { parseArgs } from 'node:util'

import { formatQuestion } from '../blind-check/questions'
import { drawSample, SAMPLE_OPTIONS } from '../blind-check/sample'

const sample = await drawSample(parseArgs({ options: SAMPLE_OPTIONS }).values)
console.log(
  `${sample.length} items. Write one line each: "<label> <response>", then "# remark" if the item is faulty.\n` +
    'choice: a letter. order: the letters in order. tapword: every letter to tap. number: the number. <…> is a picture.',
)
sample.forEach((entry, index) => {
  if (entry.file !== sample[index - 1]?.file) console.log(`== ${entry.file.id}`)
  console.log(formatQuestion(entry))
})
