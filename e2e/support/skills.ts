/** The first two mathematics skills of grade 2. The second opens after the first. */
export const FIRST_SKILL_ID = 'mathematics-2-numbers-to-999'
export const SECOND_SKILL_ID = 'mathematics-2-compare-and-order'
