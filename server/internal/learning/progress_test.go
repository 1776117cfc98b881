package learning_test

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"fanous/server/internal/learning"
)

var referenceTime = time.Date(2027, 1, 4, 9, 0, 0, 0, time.UTC)

func newLesson(dayOffset int, outcomes learning.Outcomes) learning.Attempt {
	finishedAt := referenceTime.AddDate(0, 0, dayOffset)
	return learning.Attempt{
		ID: uuid.Must(uuid.NewV7()), Type: learning.Exercise, ContentKey: "skill", FinishedAt: finishedAt,
		LocalDate: learning.DateOf(finishedAt), DifficultyServed: 1, Outcomes: outcomes,
	}
}

func TestAppendingEqualsReplay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var history []learning.Attempt
		actual, finishedAt := learning.NewProgress(), referenceTime
		for range rapid.IntRange(1, 120).Draw(t, "attemptCount") {
			finishedAt = finishedAt.Add(time.Duration(rapid.IntRange(-2, 30).Draw(t, "gapHours")) * time.Hour)
			attempt := newLesson(0, learning.Outcomes(rapid.StringMatching("[01]{1,8}").Draw(t, "outcomes")))
			attempt.Type = rapid.SampledFrom([]learning.ActivityType{learning.Exercise, learning.Story, learning.Coloring}).Draw(t, "type")
			attempt.FinishedAt = finishedAt
			attempt.LocalDate = learning.DateOf(finishedAt.Add(time.Duration(rapid.SampledFrom([]int{0, 0, 1, -12, 14}).Draw(t, "offsetHours")) * time.Hour))
			history = append(history, attempt)

			pending := []learning.Attempt{attempt}
			if !actual.CanAppend(pending) {
				actual, pending = learning.NewProgress(), history
			}
			actual.ApplyAttempts(pending, nil)
		}
		expected := learning.NewProgress()
		expected.ApplyAttempts(history, nil)
		require.Equal(t, expected, actual)
	})
}

func TestStreakOutlastsTheStoredDates(t *testing.T) {
	progress := learning.NewProgress()
	for day := range 100 {
		progress.ApplyAttempts([]learning.Attempt{newLesson(day, "1")}, nil)
	}
	assert.Equal(t, 100, progress.CurrentStreak)
	assert.Len(t, progress.ActiveDates, 62)
}

func TestReviewCount(t *testing.T) {
	progress := learning.NewProgress()
	progress.ApplyAttempts(slices.Repeat([]learning.Attempt{newLesson(0, "1")}, 5), nil)
	steps := []struct {
		name     string
		lesson   learning.Attempt
		expected int
	}{
		{"a lesson on the same date is no review", newLesson(0, "1"), 0},
		{"a later date counts", newLesson(3, "1"), 1},
		{"each date counts once", newLesson(3, "1"), 1},
		{"another date counts", newLesson(10, "1"), 2},
		{"losing mastery resets the count", newLesson(31, "0"), 0},
	}
	for _, step := range steps {
		progress.ApplyAttempts([]learning.Attempt{step.lesson}, nil)
		assert.Equal(t, step.expected, progress.Skills["skill"].ReviewCount, step.name)
	}
}

func TestAverageWeighsAtMostFiveAttempts(t *testing.T) {
	var totals learning.SkillTotals
	assert.Nil(t, totals.ComputeAverage())
	totals.Add(learning.SkillState{Mastery: 9000, Attempts: 40})
	totals.Add(learning.SkillState{Mastery: 3000, Attempts: 1})
	assert.InDelta(t, 0.8, *totals.ComputeAverage(), 1e-9)
}

func TestCorrectedTimesArePlausibleAndKeepTheirOffset(t *testing.T) {
	drawTime := rapid.Custom(func(t *rapid.T) time.Time {
		offsetSeconds := rapid.IntRange(-12, 14).Draw(t, "offsetHours") * 3600
		return time.Unix(rapid.Int64Range(0, 250e9).Draw(t, "unixSeconds"), 0).In(time.FixedZone("", offsetSeconds))
	})
	rapid.Check(t, func(t *rapid.T) {
		finishTimes := rapid.SliceOfN(drawTime, 1, 10).Draw(t, "finishTimes")
		for index, actual := range learning.CorrectFinishTimes(finishTimes, drawTime.Draw(t, "sentAt"), referenceTime) {
			require.WithinRange(t, actual, referenceTime.AddDate(-1, 0, 0), referenceTime.Add(10*time.Minute))
			require.Equal(t, finishTimes[index].Format("Z07:00"), actual.Format("Z07:00"))
		}
	})
}

func TestTimesSetToTheReceiptKeepTheirOrder(t *testing.T) {
	earlier := time.Date(2010, 1, 1, 0, 0, 0, 0, time.UTC)
	actual := learning.CorrectFinishTimes([]time.Time{earlier.Add(time.Hour), earlier}, referenceTime, referenceTime)
	assert.True(t, actual[1].Before(actual[0]))
}
