package progress

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"fanous/server/internal/api"
	"fanous/server/internal/learning"
)

const (
	// The device adds to the snapshot every queued attempt that the snapshot does not list, so the
	// list must cover a full batch whose response was lost, plus one from a second device.
	recentAttemptIDCount = 2 * maxAttemptsPerBatch

	lessonsPerAssignment = 3
)

// State is a child's stored progress and open assignments.
type State struct {
	*learning.Progress
	RecentAttemptIDs []uuid.UUID
	Assignments      []api.OpenAssignment

	childID      uuid.UUID
	version      int64
	tokenVersion int
	// feedID names the live feed of the child's class or parent.
	feedID uuid.UUID
}

// Describe returns the snapshot that the device builds on.
func (s *State) Describe() api.Progress {
	return api.Progress{
		Points:           s.Points,
		CurrentStreak:    s.CurrentStreak,
		LongestStreak:    s.LongestStreak,
		LastActiveDate:   s.LastActiveDate,
		LastFinishedAt:   s.LastFinishedAt,
		StoryIds:         api.EmptyIfNil(s.StoryIDs),
		ActiveDates:      api.EmptyIfNil(s.ActiveDates),
		RecentAttemptIds: api.EmptyIfNil(s.RecentAttemptIDs),
		Skills: api.MapSlice(slices.Sorted(maps.Keys(s.Skills)), func(skillID string) api.SkillProgress {
			skill := s.Skills[skillID]
			return api.SkillProgress{
				SkillID:           skillID,
				Mastery:           skill.Mastery.Fraction(),
				PeakMastery:       skill.PeakMastery.Fraction(),
				Attempts:          skill.Attempts,
				CurrentDifficulty: skill.CurrentDifficulty,
				LastPracticedDate: skill.LastPracticedDate,
				ReviewCount:       skill.ReviewCount,
			}
		}),
		Badges: s.ListBadges(),
		DailyRewards: api.MapSlice(s.DailyRewards, func(reward learning.DailyReward) api.DailyReward {
			return api.DailyReward(reward)
		}),
		RecentLessons: api.MapSlice(s.RecentLessons, func(lesson learning.Lesson) api.RecentLesson {
			return api.RecentLesson{SkillID: lesson.SkillID, Date: lesson.Date, IsReview: lesson.IsReview}
		}),
	}
}

// ListBadges returns the earned badges, oldest first.
func (s *State) ListBadges() []api.EarnedBadge {
	badges := make([]api.EarnedBadge, 0, len(s.Badges))
	for key, earnedAt := range s.Badges {
		badges = append(badges, api.EarnedBadge{Key: key, EarnedAt: earnedAt})
	}
	slices.SortFunc(badges, func(a, b api.EarnedBadge) int {
		return cmp.Or(a.EarnedAt.Compare(b.EarnedAt), cmp.Compare(a.Key, b.Key))
	})
	return badges
}

// Summary holds the columns of child_progress that dashboards read.
type Summary struct {
	learning.SkillTotals
	Points         int
	CurrentStreak  int
	LongestStreak  int
	LastActiveDate *learning.Date
	LastFinishedAt *time.Time
	IsStruggling   bool
}

// SummaryColumns selects a Summary from child_progress.
const SummaryColumns = `points, current_streak, longest_streak, last_active_date, last_finished_at, is_struggling,
	weighted_mastery_sum, mastery_weight, attempted_skill_count, mastered_skill_count, support_skill_count`

func (s *State) summarize() Summary {
	return Summary{
		SkillTotals:    s.SumSkills(),
		Points:         s.Points,
		CurrentStreak:  s.CurrentStreak,
		LongestStreak:  s.LongestStreak,
		LastActiveDate: s.LastActiveDate,
		LastFinishedAt: s.LastFinishedAt,
		IsStruggling:   s.IsStruggling(),
	}
}

// Describe returns the summary as a reader whose local date is today sees it.
func (s Summary) Describe(today learning.Date) api.ProgressSummary {
	return api.ProgressSummary{
		Points:              s.Points,
		Streak:              learning.GetDisplayedStreak(s.CurrentStreak, s.LastActiveDate, today),
		LongestStreak:       s.LongestStreak,
		LastActiveDate:      s.LastActiveDate,
		LastFinishedAt:      s.LastFinishedAt,
		AverageMastery:      s.ComputeAverage(),
		AttemptedSkillCount: s.AttemptedSkillCount,
		MasteredSkillCount:  s.MasteredSkillCount,
		SupportSkillCount:   s.SupportSkillCount,
		IsStruggling:        s.IsStruggling,
	}
}

type assignmentUpdate struct {
	ID          uuid.UUID  `json:"id"`
	LessonCount int        `json:"lesson_count"`
	CompletedAt *time.Time `json:"completed_at"`
}

// advanceAssignments counts new attempts, which are in replay order, towards the open assignments.
// An assignment is completed by its third lesson, or by one that ends mastered.
func (s *State) advanceAssignments(attempts []learning.Attempt, endedMastered map[uuid.UUID]bool) []assignmentUpdate {
	updates := []assignmentUpdate{}
	for _, assignment := range s.Assignments {
		update := assignmentUpdate{ID: assignment.ID, LessonCount: assignment.LessonCount}
		// The device corrects its clock from the Date header, which has whole seconds.
		createdAt := assignment.CreatedAt.Truncate(time.Second)
		for _, attempt := range attempts {
			if attempt.Type != learning.Exercise || attempt.ContentKey != assignment.SkillID || attempt.FinishedAt.Before(createdAt) {
				continue
			}
			update.LessonCount++
			if update.LessonCount >= lessonsPerAssignment || endedMastered[attempt.ID] {
				update.CompletedAt = &attempt.FinishedAt
				break
			}
		}
		if update.LessonCount > assignment.LessonCount {
			updates = append(updates, update)
		}
	}
	return updates
}
