package learning

// Mastery is an integer in 1/10,000, so that Go and TypeScript agree exactly.
type Mastery int

const (
	masteryScale        = 10000
	masteredThreshold   = 8000
	masteredMinAttempts = 3
	unlockThreshold     = 6000
	supportThreshold    = 5000
	supportMinAttempts  = 6
	maxAverageWeight    = 5
)

// Fraction returns the mastery between 0 and 1.
func (m Mastery) Fraction() float64 {
	return float64(m) / masteryScale
}

// UpdateMastery returns 0.7 × previous + 0.3 × correct / total, rounded half up. total must be
// positive.
func UpdateMastery(previous Mastery, correct, total int) Mastery {
	return Mastery(divideRounded(7*int(previous)*total+3*masteryScale*correct, 10*total))
}

func divideRounded(numerator, denominator int) int {
	return (2*numerator + denominator) / (2 * denominator)
}

// SkillState is a child's standing in one skill. The zero value is an unattempted skill.
type SkillState struct {
	Mastery           Mastery
	PeakMastery       Mastery
	Attempts          int
	CurrentDifficulty int
	LastPracticedDate Date
	ReviewCount       int
}

// IsMastered reports whether mastery is at least 0.8 after at least 3 attempts.
func (s SkillState) IsMastered() bool {
	return s.Mastery >= masteredThreshold && s.Attempts >= masteredMinAttempts
}

// NeedsSupport reports whether mastery is under 0.5 after at least 6 attempts.
func (s SkillState) NeedsSupport() bool {
	return s.Mastery < supportThreshold && s.Attempts >= supportMinAttempts
}

func (s SkillState) applyLesson(attempt Attempt) SkillState {
	mastery := UpdateMastery(s.Mastery, attempt.Outcomes.CountCorrect(), len(attempt.Outcomes))
	next := SkillState{
		Mastery:           mastery,
		PeakMastery:       max(s.PeakMastery, mastery),
		Attempts:          s.Attempts + 1,
		CurrentDifficulty: AdaptDifficulty(attempt.DifficultyServed, attempt.Outcomes),
		LastPracticedDate: max(s.LastPracticedDate, attempt.LocalDate),
	}
	if s.IsMastered() && next.IsMastered() {
		next.ReviewCount = s.ReviewCount
		if attempt.LocalDate > s.LastPracticedDate {
			next.ReviewCount++
		}
	}
	return next
}

// SkillStatus is derived from a skill's state and its prerequisites.
type SkillStatus string

// The values of SkillStatus.
const (
	StatusLocked     SkillStatus = "locked"
	StatusAvailable  SkillStatus = "available"
	StatusInProgress SkillStatus = "in_progress"
	StatusMastered   SkillStatus = "mastered"
)

// DeriveStatus returns the status of skillID. It reads the peak mastery of prerequisites, so an
// available skill never locks again.
func (p *Progress) DeriveStatus(skillID string, prerequisiteIDs []string) SkillStatus {
	state := p.Skills[skillID]
	if state.IsMastered() {
		return StatusMastered
	}
	if state.Attempts > 0 {
		return StatusInProgress
	}
	for _, prerequisiteID := range prerequisiteIDs {
		if p.Skills[prerequisiteID].PeakMastery < unlockThreshold {
			return StatusLocked
		}
	}
	return StatusAvailable
}

// SkillTotals aggregates attempted skills.
type SkillTotals struct {
	WeightedMasterySum  int
	MasteryWeight       int
	AttemptedSkillCount int
	MasteredSkillCount  int
	SupportSkillCount   int
}

// Add includes one attempted skill, weighted by its attempts up to 5.
func (t *SkillTotals) Add(state SkillState) {
	weight := min(state.Attempts, maxAverageWeight)
	t.WeightedMasterySum += weight * int(state.Mastery)
	t.MasteryWeight += weight
	t.AttemptedSkillCount++
	if state.IsMastered() {
		t.MasteredSkillCount++
	}
	if state.NeedsSupport() {
		t.SupportSkillCount++
	}
}

// ComputeAverage returns the weighted mastery between 0 and 1, or nil when nothing was attempted.
func (t *SkillTotals) ComputeAverage() *float64 {
	if t.MasteryWeight == 0 {
		return nil
	}
	return new(Mastery(divideRounded(t.WeightedMasterySum, t.MasteryWeight)).Fraction())
}
