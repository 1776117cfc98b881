// Package assignments lets an adult assign a skill. Package progress completes assignments.
package assignments

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/catalog"
	"fanous/server/internal/children"
	"fanous/server/internal/database"
	"fanous/server/internal/learning"
	"fanous/server/internal/live"
	"fanous/server/internal/progress"
)

const listedAssignmentCount = 50

// Service manages assignments.
type Service struct {
	DB      *gorm.DB
	Catalog *catalog.Store
	Events  *live.Publisher
}

// assignment is a row of the assignments table. Exactly one of GuardianID and ClassID is set.
type assignment struct {
	ID         uuid.UUID
	GuardianID *uuid.UUID
	ClassID    *uuid.UUID
	SkillID    string
	DueDate    *learning.Date
	CreatedAt  time.Time
}

func whereOwned(db *gorm.DB, caller auth.Principal, assignmentID uuid.UUID) *gorm.DB {
	return db.Where(`id = ? AND (guardian_id = ? OR EXISTS (
		SELECT FROM classes WHERE classes.id = assignments.class_id AND school_id = ?))`, assignmentID, caller.ID, caller.SchoolID)
}

// Create returns the existing assignment when request.ID is already one of the caller's.
func (s *Service) Create(ctx context.Context, caller auth.Principal, request api.CreateAssignmentRequest) (api.Assignment, error) {
	snapshot, err := s.Catalog.GetSnapshot(ctx)
	if err != nil {
		return api.Assignment{}, err
	}
	if _, isKnown := snapshot.Skills[request.SkillID]; !isKnown {
		return api.Assignment{}, api.NewInvalidFieldError("skillId", "is not in the catalog")
	}
	row := assignment{ID: request.ID, ClassID: request.ClassID, SkillID: request.SkillID, DueDate: request.DueDate}
	if caller.Role == auth.Parent {
		row.GuardianID = &caller.ID
	}
	var stored []assignment
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		childIDs, err := resolveTargets(tx, caller, request)
		if err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
		if result.Error == nil && result.RowsAffected > 0 {
			result = tx.Exec("INSERT INTO assignment_targets (assignment_id, child_id) SELECT ?, unnest(CAST(? AS uuid[]))",
				row.ID, database.UUIDArray(childIDs))
		}
		if result.Error != nil {
			return result.Error
		}
		return database.RequireRow(whereOwned(tx, caller, request.ID).Find(&stored), "assignment")
	})
	if err != nil {
		return api.Assignment{}, err
	}
	s.Events.PublishChange(api.ValueOr(stored[0].ClassID, caller.ID))
	described, err := s.describeAssignments(ctx, caller, stored)
	if err != nil {
		return api.Assignment{}, err
	}
	return described[0], nil
}

func resolveTargets(tx *gorm.DB, caller auth.Principal, request api.CreateAssignmentRequest) (childIDs []uuid.UUID, err error) {
	query := tx.Table("children").Scopes(caller.ScopeChildren)
	switch {
	case request.ClassID != nil:
		if _, err := children.LoadClass(tx.Clauses(database.ForUpdate), caller, *request.ClassID); err != nil {
			return nil, err
		}
		query = query.Where("class_id = ?", *request.ClassID)
	case caller.Role == auth.SchoolAdmin:
		return nil, api.NewInvalidFieldError("classId", "is required of a school administrator")
	case request.ChildIds == nil:
		return nil, api.NewInvalidFieldError("childIds", "is required of a parent")
	}
	if err := query.Pluck("id", &childIDs).Error; err != nil {
		return nil, err
	}
	if request.ChildIds == nil {
		if len(childIDs) == 0 {
			return nil, api.NewInvalidFieldError("classId", "has no students")
		}
		return childIDs, nil
	}
	if slices.ContainsFunc(*request.ChildIds, func(id uuid.UUID) bool { return !slices.Contains(childIDs, id) }) {
		return nil, api.NewNotFoundError("child")
	}
	return slices.DeleteFunc(childIDs, func(id uuid.UUID) bool { return !slices.Contains(*request.ChildIds, id) }), nil
}

// Delete withdraws one of the caller's assignments.
func (s *Service) Delete(ctx context.Context, caller auth.Principal, assignmentID uuid.UUID) error {
	var row assignment
	err := database.RequireRow(whereOwned(s.DB.WithContext(ctx), caller, assignmentID).Clauses(clause.Returning{}).Delete(&row), "assignment")
	if err == nil {
		s.Events.PublishChange(api.ValueOr(row.ClassID, caller.ID))
	}
	return err
}

// ListForClass returns the latest assignments of one of the caller's classes.
func (s *Service) ListForClass(ctx context.Context, caller auth.Principal, classID uuid.UUID) (api.AssignmentList, error) {
	db := s.DB.WithContext(ctx)
	if _, err := children.LoadClass(db, caller, classID); err != nil {
		return api.AssignmentList{}, err
	}
	var rows []assignment
	if err := db.Where("class_id = ?", classID).Order("created_at DESC").Limit(listedAssignmentCount).Find(&rows).Error; err != nil {
		return api.AssignmentList{}, err
	}
	described, err := s.describeAssignments(ctx, caller, rows)
	return api.AssignmentList{Assignments: described}, err
}

func (s *Service) describeAssignments(ctx context.Context, caller auth.Principal, rows []assignment) ([]api.Assignment, error) {
	snapshot, err := s.Catalog.GetSnapshot(ctx)
	if err != nil {
		return nil, err
	}
	ids := database.UUIDArray(api.MapSlice(rows, func(row assignment) uuid.UUID { return row.ID }))
	targets, err := FindTargets(s.DB.WithContext(ctx).Where("assignment_id = ANY(?)", ids), caller)
	targetsByAssignment := map[uuid.UUID][]api.AssignmentTarget{}
	for _, target := range targets {
		targetsByAssignment[target.AssignmentID] = append(targetsByAssignment[target.AssignmentID], target)
	}
	return api.MapSlice(rows, func(row assignment) api.Assignment {
		return api.Assignment{
			ID: row.ID, Skill: snapshot.DescribeSkill(row.SkillID), DueDate: row.DueDate, CreatedAt: row.CreatedAt,
			Students: api.EmptyIfNil(targetsByAssignment[row.ID]),
		}
	}), err
}

// FindTargets returns the assignment states of the caller's children that match the conditions of db.
func FindTargets(db *gorm.DB, caller auth.Principal) ([]api.AssignmentTarget, error) {
	type targetRow struct {
		api.AssignmentTarget
		SkillID string
	}
	var rows []targetRow
	err := db.Table("assignment_states s").Scopes(caller.ScopeChildren).
		Select("assignment_id, s.child_id, display_name, status, lesson_count, completed_at, skill_id").
		Joins("JOIN children ON children.id = s.child_id").
		Order("display_name, s.child_id").Find(&rows).Error
	if err != nil {
		return nil, err
	}
	// A child's rows are adjacent in this order.
	childIDs := slices.Compact(api.MapSlice(rows, func(row targetRow) uuid.UUID { return row.ChildID }))
	skillsByChild, err := progress.LoadSkills(db.Session(&gorm.Session{NewDB: true}), childIDs)
	return api.MapSlice(rows, func(row targetRow) api.AssignmentTarget {
		if skill, isAttempted := skillsByChild[row.ChildID][row.SkillID]; isAttempted {
			row.Mastery = new(skill.Mastery.Fraction())
		}
		return row.AssignmentTarget
	}), err
}
