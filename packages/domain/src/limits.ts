/** The input limits that the server enforces. Lengths of names count code points. */
export const LIMITS = {
  jsonBodyBytes: 1024 * 1024,
  attemptsPerBatch: 100,
  responsesPerAttempt: 60,
  namesPerBulkRequest: 100,
  studentsPerClass: 200,
  childrenPerParent: 20,
  classesPerSchool: 300,
  displayNameLength: 30,
  passwordMinLength: 8,
  passwordMaxBytes: 72,
  mediaFileBytes: 25 * 1024 * 1024,
} as const
