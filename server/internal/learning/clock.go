package learning

import (
	"slices"
	"time"
)

const (
	maxClockLead  = 10 * time.Minute
	maxAttemptAge = 365 * 24 * time.Hour
)

// CorrectFinishTimes returns finishTimes with the errors of a wrong device clock removed. A time
// more than 10 minutes after receivedAt, or a year before it, is shifted by receivedAt - sentAt,
// or failing that set to receivedAt. UTC offsets are kept, and times set to receivedAt keep their
// order, one microsecond apart. Results have PostgreSQL's precision of a microsecond.
func CorrectFinishTimes(finishTimes []time.Time, sentAt, receivedAt time.Time) []time.Time {
	isPlausible := func(instant time.Time) bool {
		return !instant.After(receivedAt.Add(maxClockLead)) && !instant.Before(receivedAt.Add(-maxAttemptAge))
	}
	corrected := make([]time.Time, len(finishTimes))
	var unresolvedIndexes []int
	for index, instant := range finishTimes {
		if !isPlausible(instant) {
			instant = instant.Add(receivedAt.Sub(sentAt))
		}
		if !isPlausible(instant) {
			unresolvedIndexes = append(unresolvedIndexes, index)
		}
		corrected[index] = instant
	}
	slices.SortStableFunc(unresolvedIndexes, func(a, b int) int { return finishTimes[a].Compare(finishTimes[b]) })
	for rank, index := range unresolvedIndexes {
		corrected[index] = receivedAt.Add(time.Duration(rank) * time.Microsecond)
	}
	for index, instant := range corrected {
		_, offsetSeconds := finishTimes[index].Zone()
		corrected[index] = instant.Truncate(time.Microsecond).In(time.FixedZone("", offsetSeconds))
	}
	return corrected
}
