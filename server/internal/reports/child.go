package reports

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/catalog"
	"fanous/server/internal/learning"
	"fanous/server/internal/progress"
)

const (
	chartDayCount       = 2 * daysPerWeek
	recentActivityCount = 10
	// A lesson can stay open while the phone is put down.
	maxCountedSeconds = 30 * 60
)

// GetChildReport returns the progress screen of one of the caller's children.
func (s *Service) GetChildReport(ctx context.Context, caller auth.Principal, childID uuid.UUID, today learning.Date) (report api.ChildReport, err error) {
	if report.Child, err = s.Children.GetChild(ctx, caller, childID, today); err != nil {
		return report, err
	}
	snapshot, err := s.Catalog.GetSnapshot(ctx)
	if err != nil {
		return report, err
	}
	state, err := s.Progress.LoadState(ctx, childID)
	if err != nil {
		return report, err
	}
	if report.Days, err = loadDays(s.DB.WithContext(ctx), childID, today); err != nil {
		return report, err
	}
	if report.RecentActivities, err = loadRecentActivities(s.DB.WithContext(ctx), childID, snapshot); err != nil {
		return report, err
	}

	reported := listReportedSkills(snapshot, report.Child.Grade, func(skillID string) bool { return state.Skills[skillID].Attempts > 0 })
	report.Subjects = api.MapSlice(reported, func(entry subjectSkills) api.SubjectReport { return describeSubject(entry, state) })
	report.MasteredSkills = listSkills(state, snapshot, learning.SkillState.IsMastered, func(a, b api.SkillReport) int {
		return cmp.Compare(b.LastPracticedDate, a.LastPracticedDate)
	})
	report.SupportSkills = listSkills(state, snapshot, learning.SkillState.NeedsSupport, func(a, b api.SkillReport) int {
		return cmp.Compare(a.Mastery, b.Mastery)
	})
	if skillID := suggestSkill(reported, state); skillID != "" {
		report.SuggestedSkill = new(snapshot.DescribeSkill(skillID))
	}
	report.Week = summarizeWeek(report.Days)
	report.Assignments = api.MapSlice(state.Assignments, func(open api.OpenAssignment) api.ChildAssignment {
		return api.ChildAssignment{
			ID: open.ID, Skill: snapshot.DescribeSkill(open.SkillID), DueDate: open.DueDate,
			CreatedAt: open.CreatedAt, LessonCount: open.LessonCount,
		}
	})
	report.Badges = []api.BadgeReport{}
	for _, earned := range slices.Backward(state.ListBadges()) {
		if badge, isKnown := snapshot.BadgesByKey[earned.Key]; isKnown {
			report.Badges = append(report.Badges, api.BadgeReport{Badge: badge, EarnedAt: earned.EarnedAt})
		}
	}
	return report, nil
}

func describeSubject(entry subjectSkills, state *progress.State) api.SubjectReport {
	var totals learning.SkillTotals
	for _, skill := range entry.skills {
		if skillState, isAttempted := state.Skills[skill.ID]; isAttempted {
			totals.Add(skillState)
		}
	}
	return api.SubjectReport{
		Subject: entry.subject, AverageMastery: totals.ComputeAverage(),
		MasteredSkillCount: totals.MasteredSkillCount, SkillCount: len(entry.skills),
	}
}

func listSkills(state *progress.State, snapshot *catalog.Snapshot, include func(learning.SkillState) bool, compare func(a, b api.SkillReport) int) []api.SkillReport {
	skills := []api.SkillReport{}
	for skillID, skill := range state.Skills {
		if include(skill) {
			skills = append(skills, api.SkillReport{
				Skill: snapshot.DescribeSkill(skillID), Mastery: skill.Mastery.Fraction(),
				Attempts: skill.Attempts, LastPracticedDate: skill.LastPracticedDate,
			})
		}
	}
	slices.SortFunc(skills, func(a, b api.SkillReport) int { return cmp.Or(compare(a, b), cmp.Compare(a.Skill.ID, b.Skill.ID)) })
	return skills
}

// suggestSkill returns an unassigned skill: the weakest that needs support, else the weakest in
// progress, else the first available one. It returns "" when there is none.
func suggestSkill(reported []subjectSkills, state *progress.State) string {
	var candidateIDs []string
	for _, entry := range reported {
		for _, skill := range entry.skills {
			status := state.DeriveStatus(skill.ID, skill.PrerequisiteIds)
			isAssigned := slices.ContainsFunc(state.Assignments, func(open api.OpenAssignment) bool { return open.SkillID == skill.ID })
			if !isAssigned && (status == learning.StatusInProgress || status == learning.StatusAvailable) {
				candidateIDs = append(candidateIDs, skill.ID)
			}
		}
	}
	if len(candidateIDs) == 0 {
		return ""
	}
	getPriority := func(skill learning.SkillState) int {
		switch {
		case skill.NeedsSupport():
			return 0
		case skill.Attempts > 0:
			return 1
		default:
			return 2
		}
	}
	return slices.MinFunc(candidateIDs, func(a, b string) int {
		first, second := state.Skills[a], state.Skills[b]
		return cmp.Or(getPriority(first)-getPriority(second), cmp.Compare(first.Mastery, second.Mastery))
	})
}

func loadDays(db *gorm.DB, childID uuid.UUID, today learning.Date) ([]api.DayActivity, error) {
	firstDate := today - chartDayCount + 1
	var activeDays []api.DayActivity
	// The condition on finished_at lets the index skip older attempts. A UTC offset is under a day.
	err := db.Table("attempts").
		Select(`local_date AS date, count(*) AS activity_count,
			sum(least(extract(epoch FROM finished_at - started_at), ?))::int AS duration_seconds`, maxCountedSeconds).
		Where("child_id = ? AND finished_at >= ? AND local_date BETWEEN ? AND ?", childID, (firstDate - 1).Time(), firstDate, today).
		Group("local_date").Find(&activeDays).Error
	days := make([]api.DayActivity, chartDayCount)
	for index := range days {
		days[index].Date = firstDate + learning.Date(index)
	}
	for _, day := range activeDays {
		days[day.Date-firstDate] = day
	}
	return days, err
}

func summarizeWeek(days []api.DayActivity) (week api.WeekSummary) {
	for _, day := range days[:daysPerWeek] {
		week.PreviousActivityCount += day.ActivityCount
	}
	for _, day := range days[daysPerWeek:] {
		week.ActivityCount += day.ActivityCount
		week.DurationSeconds += day.DurationSeconds
		week.ActiveDayCount += min(day.ActivityCount, 1)
	}
	return week
}

func loadRecentActivities(db *gorm.DB, childID uuid.UUID, snapshot *catalog.Snapshot) ([]api.RecentActivity, error) {
	type attemptRow struct {
		learning.Attempt
		ActivityID string
	}
	var rows []attemptRow
	err := db.Table("attempts").Select("id, activity_id, finished_at, outcomes").Where("child_id = ?", childID).
		Order("finished_at DESC").Limit(recentActivityCount).Find(&rows).Error
	return api.MapSlice(rows, func(row attemptRow) api.RecentActivity {
		return progress.DescribeActivity(snapshot, row.ActivityID, row.Attempt)
	}), err
}
