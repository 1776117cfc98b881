// Package reports builds the adults' dashboards. The number of queries of a report does not depend
// on the number of students.
package reports

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/catalog"
	"fanous/server/internal/children"
	"fanous/server/internal/database"
	"fanous/server/internal/learning"
	"fanous/server/internal/progress"
	"fanous/server/internal/schools"
)

const daysPerWeek = 7

// Service builds reports.
type Service struct {
	DB       *gorm.DB
	Catalog  *catalog.Store
	Children *children.Service
	Progress *progress.Service
}

type classTotals struct {
	ID                  uuid.UUID
	Name                string
	Grade               int
	SchoolName          string
	StudentCount        int
	ActiveStudentCount  int
	SupportStudentCount int
	learning.SkillTotals
}

func (t classTotals) describe() api.ClassSummary {
	return api.ClassSummary{
		ID: t.ID, Name: t.Name, Grade: t.Grade, StudentCount: t.StudentCount, AverageMastery: t.ComputeAverage(),
		ActiveStudentCount: t.ActiveStudentCount, SupportStudentCount: t.SupportStudentCount,
	}
}

// GetSchoolDashboard returns the caller's school with a summary of each class.
func (s *Service) GetSchoolDashboard(ctx context.Context, caller auth.Principal, today learning.Date) (dashboard api.SchoolDashboard, err error) {
	db := s.DB.WithContext(ctx)
	if dashboard.School, err = schools.LoadSchool(db, caller); err != nil {
		return dashboard, err
	}
	err = db.Table("guardians").Select("id, email").Where("school_id = ? AND deleted_at IS NULL", caller.SchoolID).
		Order("created_at").Find(&dashboard.Administrators).Error
	if err != nil {
		return dashboard, err
	}
	var classes []classTotals
	err = db.Table("classes").Scopes(caller.ScopeClasses).
		Select(`classes.id, classes.name, classes.grade, count(children.id) AS student_count,
			count(*) FILTER (WHERE last_active_date > ?) AS active_student_count,
			count(*) FILTER (WHERE support_skill_count > 0) AS support_student_count,
			sum(weighted_mastery_sum) AS weighted_mastery_sum, sum(mastery_weight) AS mastery_weight`, today-daysPerWeek).
		Joins("LEFT JOIN children ON children.school_id = classes.school_id AND children.class_id = classes.id").
		Joins("LEFT JOIN child_progress ON child_id = children.id").
		Group("classes.id").Order("classes.grade, classes.name").Find(&classes).Error
	dashboard.Classes = api.MapSlice(classes, classTotals.describe)
	return dashboard, err
}

// GetClassReport returns the student table of one of the caller's classes.
func (s *Service) GetClassReport(ctx context.Context, caller auth.Principal, classID uuid.UUID, today learning.Date) (api.ClassReport, error) {
	db := s.DB.WithContext(ctx)
	var class classTotals
	result := db.Table("classes").Scopes(caller.ScopeClasses).Select("classes.id, classes.name, grade, schools.name AS school_name").
		Joins("JOIN schools ON schools.id = school_id").Where("classes.id = ?", classID).Find(&class)
	if err := database.RequireRow(result, "class"); err != nil {
		return api.ClassReport{}, err
	}
	records, err := children.FindRecords(db.Where("class_id = ?", classID), caller)
	if err != nil {
		return api.ClassReport{}, err
	}
	class.StudentCount = len(records)
	for _, record := range records {
		class.WeightedMasterySum += record.WeightedMasterySum
		class.MasteryWeight += record.MasteryWeight
		if record.LastActiveDate != nil && *record.LastActiveDate > today-daysPerWeek {
			class.ActiveStudentCount++
		}
		if record.SupportSkillCount > 0 {
			class.SupportStudentCount++
		}
	}
	return api.ClassReport{
		Class:      class.describe(),
		SchoolName: class.SchoolName,
		Students:   api.MapSlice(records, func(record children.Record) api.Child { return record.Describe(today) }),
	}, nil
}
