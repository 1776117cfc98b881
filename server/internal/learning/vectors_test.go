package learning_test

import (
	"encoding/json"
	"maps"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/learning"
)

func readVectors(t *testing.T, name string, vectors any) {
	t.Helper()
	content, err := os.ReadFile("../../testdata/vectors/" + name)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, vectors))
}

func TestDifficultyVectors(t *testing.T) {
	var vectors struct {
		Cases []struct {
			Name                 string
			StartDifficulty      int
			AnswerOutcomes       learning.Outcomes
			ExpectedDifficulties []int
		}
	}
	readVectors(t, "difficulty.json", &vectors)
	require.NotEmpty(t, vectors.Cases)
	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			var actual []int
			for answerCount := range len(vector.AnswerOutcomes) + 1 {
				actual = append(actual, learning.AdaptDifficulty(vector.StartDifficulty, vector.AnswerOutcomes[:answerCount]))
			}
			assert.Equal(t, vector.ExpectedDifficulties, actual)
		})
	}
}

func TestMasteryVectors(t *testing.T) {
	var vectors struct {
		Cases []struct {
			Name                     string
			Mastery, ExpectedMastery learning.Mastery
			Attempts, Correct, Total int
			ExpectedMastered         bool
		}
	}
	readVectors(t, "mastery.json", &vectors)
	require.NotEmpty(t, vectors.Cases)
	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			actual := learning.SkillState{Mastery: learning.UpdateMastery(vector.Mastery, vector.Correct, vector.Total), Attempts: vector.Attempts + 1}
			assert.Equal(t, vector.ExpectedMastery, actual.Mastery)
			assert.Equal(t, vector.ExpectedMastered, actual.IsMastered())
		})
	}
}

type vectorAttempt struct {
	ID, ActivityID, SkillID string
	Type                    learning.ActivityType
	FinishedAt              time.Time
	DifficultyServed        int
	AnswerOutcomes          learning.Outcomes
}

type vectorSkill struct {
	Mastery, PeakMastery        learning.Mastery
	Attempts, CurrentDifficulty int
	Status                      learning.SkillStatus
	NeedsSupport                bool
}

type vectorProgress struct {
	Points, CurrentStreak, LongestStreak, DisplayedStreak int
	LastActiveDate                                        *learning.Date
	BadgeKeys                                             []string
	Skills                                                map[string]vectorSkill
}

// convertAttempts keeps the first attempt with each id, as the attempts table does.
func convertAttempts(inputs []vectorAttempt) []learning.Attempt {
	var attempts []learning.Attempt
	for _, input := range inputs {
		var id uuid.UUID
		copy(id[:], input.ID)
		attempt := learning.Attempt{
			ID: id, Type: input.Type, ContentKey: input.ActivityID, FinishedAt: input.FinishedAt,
			LocalDate: learning.DateOf(input.FinishedAt), DifficultyServed: input.DifficultyServed, Outcomes: input.AnswerOutcomes,
		}
		if input.Type == learning.Exercise {
			attempt.ContentKey = input.SkillID
		}
		if !slices.ContainsFunc(attempts, func(earlier learning.Attempt) bool { return earlier.ID == id }) {
			attempts = append(attempts, attempt)
		}
	}
	return attempts
}

func TestProgressVectors(t *testing.T) {
	var vectors struct {
		Skills []struct {
			ID              string
			PrerequisiteIDs []string
		}
		Badges []struct {
			Key      string
			Criteria struct {
				Type      string
				Threshold int
			}
		}
		Cases []struct {
			Name        string
			CurrentDate learning.Date
			Attempts    []vectorAttempt
			Expected    vectorProgress
		}
	}
	readVectors(t, "progress.json", &vectors)
	require.NotEmpty(t, vectors.Cases)
	var badges []learning.Badge
	for _, badge := range vectors.Badges {
		badges = append(badges, learning.Badge{Key: badge.Key, CriteriaType: badge.Criteria.Type, Threshold: badge.Criteria.Threshold})
	}

	for _, vector := range vectors.Cases {
		t.Run(vector.Name, func(t *testing.T) {
			progress := learning.NewProgress()
			progress.ApplyAttempts(convertAttempts(vector.Attempts), badges)

			assert.ElementsMatch(t, vector.Expected.BadgeKeys, slices.Collect(maps.Keys(progress.Badges)))
			actual := vectorProgress{
				Points: progress.Points, CurrentStreak: progress.CurrentStreak, LongestStreak: progress.LongestStreak,
				DisplayedStreak: learning.GetDisplayedStreak(progress.CurrentStreak, progress.LastActiveDate, vector.CurrentDate),
				LastActiveDate:  progress.LastActiveDate, BadgeKeys: vector.Expected.BadgeKeys, Skills: map[string]vectorSkill{},
			}
			for _, skill := range vectors.Skills {
				state := progress.Skills[skill.ID]
				actual.Skills[skill.ID] = vectorSkill{
					Mastery: state.Mastery, PeakMastery: state.PeakMastery, Attempts: state.Attempts,
					CurrentDifficulty: max(state.CurrentDifficulty, learning.MinDifficulty),
					Status:            progress.DeriveStatus(skill.ID, skill.PrerequisiteIDs), NeedsSupport: state.NeedsSupport(),
				}
			}
			assert.Equal(t, vector.Expected, actual)
		})
	}
}
