package learning

import (
	"bytes"
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
)

// ActivityType selects the rules that an attempt follows.
type ActivityType string

// The activity types that earn points. The others only extend the streak.
const (
	Exercise ActivityType = "exercise"
	Game     ActivityType = "game"
	Story    ActivityType = "story"
	Coloring ActivityType = "coloring"
)

const (
	pointsPerCorrectItem = 10
	completionPoints     = 20
	storyPoints          = 15
	coloringPoints       = 5

	activeDateWindowDays  = 62
	dailyRewardWindowDays = 3
	recentLessonCount     = 10
)

// Attempt is one finished, scored activity.
type Attempt struct {
	ID   uuid.UUID
	Type ActivityType
	// ContentKey is shared by the translations of an activity: the skill id of an exercise, the
	// story id of a story, or else the activity id.
	ContentKey       string
	FinishedAt       time.Time
	LocalDate        Date
	DifficultyServed int
	Outcomes         Outcomes
}

// CompareAttempts defines the replay order: the instant of FinishedAt, then ID.
func CompareAttempts(a, b Attempt) int {
	return cmp.Or(a.FinishedAt.Compare(b.FinishedAt), bytes.Compare(a.ID[:], b.ID[:]))
}

// DailyReward records that a story or a drawing has earned its points on a date.
type DailyReward struct {
	Date      Date   `json:"date"`
	RewardKey string `json:"rewardKey"`
}

// Lesson is a finished exercise.
type Lesson struct {
	SkillID     string `json:"skillId"`
	Date        Date   `json:"date"`
	IsReview    bool   `json:"isReview,omitempty"`
	IsUnderHalf bool   `json:"isUnderHalf,omitempty"`
}

// History is the bounded part of the past that the rules read. Its JSON form is stored, so fields
// may be added but not renamed.
type History struct {
	// ActiveDates is ascending.
	ActiveDates   []Date        `json:"activeDates,omitempty"`
	DailyRewards  []DailyReward `json:"dailyRewards,omitempty"`
	RecentLessons []Lesson      `json:"recentLessons,omitempty"`
	StoryIDs      []string      `json:"storyIds,omitempty"`
}

// Progress is everything derived from a child's attempts.
type Progress struct {
	Points int
	// CurrentStreak is the streak that ends on LastActiveDate.
	CurrentStreak  int
	LongestStreak  int
	LastActiveDate *Date
	LastFinishedAt *time.Time
	LastAttemptID  uuid.UUID
	Skills         map[string]SkillState
	// Badges maps a badge key to the time at which it was earned.
	Badges map[string]time.Time
	History
}

// NewProgress returns the progress of a child without attempts.
func NewProgress() *Progress {
	return &Progress{Skills: map[string]SkillState{}, Badges: map[string]time.Time{}}
}

// CanAppend reports whether applying attempts to p equals a replay of the whole history. It does
// not when an attempt precedes the last one applied, or falls on an earlier local date, whose
// streak may extend beyond the stored History.
func (p *Progress) CanAppend(attempts []Attempt) bool {
	if p.LastFinishedAt == nil || p.LastActiveDate == nil {
		return true
	}
	last := Attempt{ID: p.LastAttemptID, FinishedAt: *p.LastFinishedAt, LocalDate: *p.LastActiveDate}
	for _, attempt := range slices.SortedFunc(slices.Values(attempts), CompareAttempts) {
		if CompareAttempts(attempt, last) <= 0 || attempt.LocalDate < last.LocalDate {
			return false
		}
		last = attempt
	}
	return true
}

// ApplyAttempts applies attempts with distinct ids in replay order, and returns the ids of the
// lessons that ended with their skill mastered. CanAppend must hold.
func (p *Progress) ApplyAttempts(attempts []Attempt, badges []Badge) map[uuid.UUID]bool {
	endedMastered := map[uuid.UUID]bool{}
	for _, attempt := range slices.SortedFunc(slices.Values(attempts), CompareAttempts) {
		p.applyAttempt(attempt)
		p.awardBadges(badges, attempt.FinishedAt)
		if attempt.Type == Exercise && p.Skills[attempt.ContentKey].IsMastered() {
			endedMastered[attempt.ID] = true
		}
	}
	p.trimHistory()
	return endedMastered
}

func (p *Progress) applyAttempt(attempt Attempt) {
	p.LastFinishedAt, p.LastAttemptID = &attempt.FinishedAt, attempt.ID
	p.recordActiveDate(attempt.LocalDate)
	switch attempt.Type {
	case Exercise:
		p.recordLesson(attempt)
		fallthrough
	case Game:
		p.Points += pointsPerCorrectItem*attempt.Outcomes.CountCorrect() + completionPoints
	case Story:
		p.grantDailyReward(attempt, storyPoints)
		if !slices.Contains(p.StoryIDs, attempt.ContentKey) {
			p.StoryIDs = append(p.StoryIDs, attempt.ContentKey)
		}
	case Coloring:
		p.grantDailyReward(attempt, coloringPoints)
	}
}

func (p *Progress) recordLesson(attempt Attempt) {
	previous := p.Skills[attempt.ContentKey]
	p.Skills[attempt.ContentKey] = previous.applyLesson(attempt)
	p.RecentLessons = append(p.RecentLessons, Lesson{
		SkillID:     attempt.ContentKey,
		Date:        attempt.LocalDate,
		IsReview:    previous.IsMastered(),
		IsUnderHalf: 2*attempt.Outcomes.CountCorrect() < len(attempt.Outcomes),
	})
}

func (p *Progress) grantDailyReward(attempt Attempt, points int) {
	reward := DailyReward{Date: attempt.LocalDate, RewardKey: attempt.ContentKey}
	if !slices.Contains(p.DailyRewards, reward) {
		p.DailyRewards = append(p.DailyRewards, reward)
		p.Points += points
	}
}

func (p *Progress) trimHistory() {
	if p.LastActiveDate == nil {
		return
	}
	lastDate := *p.LastActiveDate
	p.ActiveDates = slices.DeleteFunc(p.ActiveDates, func(date Date) bool {
		return date <= lastDate-activeDateWindowDays
	})
	p.DailyRewards = slices.DeleteFunc(p.DailyRewards, func(reward DailyReward) bool {
		return reward.Date <= lastDate-dailyRewardWindowDays
	})
	p.RecentLessons = p.RecentLessons[max(0, len(p.RecentLessons)-recentLessonCount):]
}

// SumSkills aggregates every attempted skill.
func (p *Progress) SumSkills() SkillTotals {
	var totals SkillTotals
	for _, state := range p.Skills {
		totals.Add(state)
	}
	return totals
}

// IsStruggling reports whether the last two lessons both scored under half.
func (p *Progress) IsStruggling() bool {
	count := len(p.RecentLessons)
	return count >= 2 && p.RecentLessons[count-1].IsUnderHalf && p.RecentLessons[count-2].IsUnderHalf
}
