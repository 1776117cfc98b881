package reports

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/catalog"
	"fanous/server/internal/database"
	"fanous/server/internal/learning"
)

const (
	missedItemCount  = 20
	missedItemPeriod = 14 * 24 * time.Hour
	// Bounds the work for a class with an unusual number of attempts.
	maxAttemptsPerStudent = 50
	// Stored answers contain no NUL.
	answerSeparator = "\x00"
)

type itemTally struct {
	itemID            string
	activity          api.ActivitySummary
	responseCount     int
	missCount         int
	wrongAnswerCounts map[string]int
}

type answeredAttempt struct {
	ActivityID string
	Outcomes   learning.Outcomes
	Responses  []api.ItemResponse `gorm:"serializer:json"`
}

// GetMissedItems returns the items that the class missed most in its recent lessons.
func (s *Service) GetMissedItems(ctx context.Context, caller auth.Principal, classID uuid.UUID) (api.MissedItemList, error) {
	_, students, snapshot, err := s.loadClassContext(ctx, caller, classID)
	if err != nil {
		return api.MissedItemList{}, err
	}
	var attempts []answeredAttempt
	err = s.DB.WithContext(ctx).Table("child_progress p").Select("activity_id, outcomes, responses").
		Where("child_id = ANY(?)", database.UUIDArray(listStudentIDs(students))).
		Joins(`CROSS JOIN LATERAL (
			SELECT activity_id, outcomes, responses FROM attempts a WHERE a.child_id = p.child_id AND finished_at > ?
			ORDER BY finished_at DESC LIMIT ?) recent`, time.Now().Add(-missedItemPeriod), maxAttemptsPerStudent).
		Find(&attempts).Error
	if err != nil {
		return api.MissedItemList{}, err
	}

	tallies := rankMissedItems(attempts, snapshot)
	items, err := s.Catalog.FindItems(ctx, api.MapSlice(tallies, func(tally *itemTally) string { return tally.itemID }))
	return api.MissedItemList{Items: api.MapSlice(tallies, func(tally *itemTally) api.MissedItem {
		item := items[tally.itemID]
		commonAnswer := slices.MaxFunc(slices.Sorted(maps.Keys(tally.wrongAnswerCounts)), func(a, b string) int {
			return tally.wrongAnswerCounts[a] - tally.wrongAnswerCounts[b]
		})
		return api.MissedItem{
			ItemID: item.ID, Kind: item.Kind, PromptText: item.PromptText,
			Skill: snapshot.DescribeSkill(*tally.activity.SkillID), Language: *tally.activity.Language,
			CorrectAnswer:          describeAnswer(item, item.Answer),
			CommonWrongAnswer:      describeAnswer(item, strings.Split(commonAnswer, answerSeparator)),
			CommonWrongAnswerCount: tally.wrongAnswerCounts[commonAnswer],
			MissCount:              tally.missCount, ResponseCount: tally.responseCount,
		}
	})}, err
}

// rankMissedItems counts exercises only, since a timed game causes misses of another kind.
func rankMissedItems(attempts []answeredAttempt, snapshot *catalog.Snapshot) []*itemTally {
	talliesByItem := map[string]*itemTally{}
	for _, attempt := range attempts {
		activity := snapshot.Activities[attempt.ActivityID]
		if activity.Type != api.ActivityTypeExercise {
			continue
		}
		for index, response := range attempt.Responses {
			tally := talliesByItem[response.ItemID]
			if tally == nil {
				tally = &itemTally{itemID: response.ItemID, activity: activity, wrongAnswerCounts: map[string]int{}}
				talliesByItem[response.ItemID] = tally
			}
			tally.responseCount++
			if attempt.Outcomes[index] == learning.OutcomeIncorrect {
				tally.missCount++
				tally.wrongAnswerCounts[strings.Join(response.Answer, answerSeparator)]++
			}
		}
	}
	maps.DeleteFunc(talliesByItem, func(_ string, tally *itemTally) bool { return tally.missCount == 0 })
	ranked := slices.SortedFunc(maps.Values(talliesByItem), func(a, b *itemTally) int {
		return cmp.Or(b.missCount-a.missCount, a.responseCount-b.responseCount, cmp.Compare(a.itemID, b.itemID))
	})
	return ranked[:min(len(ranked), missedItemCount)]
}

// describeAnswer replaces option indexes with option texts.
func describeAnswer(item catalog.Item, answer []string) []string {
	return api.MapSlice(answer, func(element string) string {
		if index, err := strconv.Atoi(element); err == nil && item.Kind != api.ItemKindNumber && index >= 0 && index < len(item.OptionTexts) {
			return item.OptionTexts[index]
		}
		return element
	})
}
