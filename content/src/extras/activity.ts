import { type ActivitySummary, type Item, MAX_GRADE } from '@fanous/domain'

export interface ExtraActivity<File extends object = object> {
  summary: Omit<ActivitySummary, 'contentHash' | 'byteSize'>
  items: Item[]
  file?: File
}

export const ALL_GRADES = { minGrade: 0, maxGrade: MAX_GRADE }
