import { LIMITS, splitIntoChunks } from '@fanous/domain'

/** The server hashes each code with bcrypt, so under load the API's maximum exceeds the request timeout. */
const CODES_PER_REQUEST = Math.min(40, LIMITS.namesPerBulkRequest)

/** Splits `students` into the batches that one request issues codes for. */
export function splitIntoCodeBatches<Student>(students: readonly Student[]): Student[][] {
  return splitIntoChunks(students, CODES_PER_REQUEST)
}
