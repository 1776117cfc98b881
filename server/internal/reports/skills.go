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
	"fanous/server/internal/children"
	"fanous/server/internal/learning"
	"fanous/server/internal/progress"
)

// subjectSkills is a subject with the skills that a report shows for it.
type subjectSkills struct {
	subject api.Subject
	skills  []api.Skill
}

// listReportedSkills returns the skills of grade and any other attempted skill, by subject, grade
// and order. It omits a subject that has none.
func listReportedSkills(snapshot *catalog.Snapshot, grade int, isAttempted func(skillID string) bool) []subjectSkills {
	skillsBySubject := map[string][]api.Skill{}
	for _, skill := range snapshot.Index.Skills {
		if skill.Grade == grade || isAttempted(skill.ID) {
			skillsBySubject[skill.SubjectID] = append(skillsBySubject[skill.SubjectID], skill)
		}
	}
	var reported []subjectSkills
	for _, subject := range snapshot.Index.Subjects {
		if skills := skillsBySubject[subject.ID]; len(skills) > 0 {
			slices.SortFunc(skills, func(a, b api.Skill) int { return cmp.Or(a.Grade-b.Grade, a.Order-b.Order) })
			reported = append(reported, subjectSkills{subject, skills})
		}
	}
	return reported
}

type studentSkill struct {
	childID uuid.UUID
	state   learning.SkillState
}

// loadClassContext returns one of the caller's classes, its students and the catalog.
func (s *Service) loadClassContext(ctx context.Context, caller auth.Principal, classID uuid.UUID) (class api.Class, students []api.StudentName, snapshot *catalog.Snapshot, err error) {
	db := s.DB.WithContext(ctx)
	if class, err = children.LoadClass(db, caller, classID); err != nil {
		return class, nil, nil, err
	}
	err = db.Table("children").Scopes(caller.ScopeChildren).Select("id, display_name").Where("class_id = ?", classID).
		Order("display_name, id").Find(&students).Error
	if err != nil {
		return class, nil, nil, err
	}
	snapshot, err = s.Catalog.GetSnapshot(ctx)
	return class, api.EmptyIfNil(students), snapshot, err
}

func listStudentIDs(students []api.StudentName) []uuid.UUID {
	return api.MapSlice(students, func(student api.StudentName) uuid.UUID { return student.ID })
}

// GetClassSkills returns the heat maps and the support groups of one of the caller's classes.
func (s *Service) GetClassSkills(ctx context.Context, caller auth.Principal, classID uuid.UUID) (api.ClassSkills, error) {
	class, students, snapshot, err := s.loadClassContext(ctx, caller, classID)
	if err != nil {
		return api.ClassSkills{}, err
	}
	statesBySkill, err := loadStudentSkills(s.DB.WithContext(ctx), students)
	if err != nil {
		return api.ClassSkills{}, err
	}

	report := api.ClassSkills{Students: students, SupportGroups: []api.SupportGroup{}}
	reported := listReportedSkills(snapshot, class.Grade, func(skillID string) bool { return statesBySkill[skillID] != nil })
	report.Subjects = api.MapSlice(reported, func(entry subjectSkills) api.SubjectHeatMap {
		return api.SubjectHeatMap{Subject: entry.subject, Skills: api.MapSlice(entry.skills, func(skill api.Skill) api.SkillColumn {
			return describeColumn(snapshot.DescribeSkill(skill.ID), statesBySkill[skill.ID])
		})}
	})
	for _, heatMap := range report.Subjects {
		for _, column := range heatMap.Skills {
			group := api.SupportGroup{Skill: column.Skill}
			for _, cell := range column.Cells {
				if cell.Status == api.SkillCellStatusNeedsSupport {
					group.ChildIds = append(group.ChildIds, cell.ChildID)
				}
			}
			if len(group.ChildIds) > 0 {
				report.SupportGroups = append(report.SupportGroups, group)
			}
		}
	}
	slices.SortStableFunc(report.SupportGroups, func(a, b api.SupportGroup) int { return len(b.ChildIds) - len(a.ChildIds) })
	return report, nil
}

func loadStudentSkills(db *gorm.DB, students []api.StudentName) (map[string][]studentSkill, error) {
	skillsByChild, err := progress.LoadSkills(db, listStudentIDs(students))
	statesBySkill := map[string][]studentSkill{}
	for _, student := range students {
		for skillID, state := range skillsByChild[student.ID] {
			statesBySkill[skillID] = append(statesBySkill[skillID], studentSkill{student.ID, state})
		}
	}
	return statesBySkill, err
}

func describeColumn(skill api.SkillReference, states []studentSkill) api.SkillColumn {
	var totals learning.SkillTotals
	cells := api.MapSlice(states, func(row studentSkill) api.SkillCell {
		totals.Add(row.state)
		status := api.SkillCellStatusInProgress
		if row.state.IsMastered() {
			status = api.SkillCellStatusMastered
		} else if row.state.NeedsSupport() {
			status = api.SkillCellStatusNeedsSupport
		}
		return api.SkillCell{ChildID: row.childID, Mastery: row.state.Mastery.Fraction(), Attempts: row.state.Attempts, Status: status}
	})
	return api.SkillColumn{Skill: skill, AverageMastery: totals.ComputeAverage(), Cells: cells}
}
