// Package learning holds the learning rules as pure functions. packages/domain implements the same
// rules for the device, and both run the cases in testdata/vectors.
package learning

import "strings"

// The range of an item's difficulty.
const (
	MinDifficulty = 1
	MaxDifficulty = 5
)

const (
	correctCountToRaise   = 3
	incorrectCountToLower = 2
)

// Outcomes has one character per scored item, in order: OutcomeCorrect or OutcomeIncorrect.
type Outcomes string

// The characters of Outcomes.
const (
	OutcomeCorrect   = '1'
	OutcomeIncorrect = '0'
)

// CountCorrect returns the number of correct answers.
func (o Outcomes) CountCorrect() int {
	return strings.Count(string(o), string(OutcomeCorrect))
}

// AdaptDifficulty returns the difficulty that follows outcomes in a lesson that began at
// startDifficulty.
func AdaptDifficulty(startDifficulty int, outcomes Outcomes) int {
	difficulty, correctCount, incorrectCount := startDifficulty, 0, 0
	for _, outcome := range outcomes {
		if outcome == OutcomeCorrect {
			correctCount, incorrectCount = correctCount+1, 0
		} else {
			correctCount, incorrectCount = 0, incorrectCount+1
		}
		if correctCount == correctCountToRaise {
			difficulty, correctCount = min(difficulty+1, MaxDifficulty), 0
		}
		if incorrectCount == incorrectCountToLower {
			difficulty, incorrectCount = max(difficulty-1, MinDifficulty), 0
		}
	}
	return difficulty
}
