// Package children manages the profiles of parents' children and schools' students, their access
// codes and their sign-in.
package children

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/database"
	"fanous/server/internal/learning"
	"fanous/server/internal/live"
	"fanous/server/internal/progress"
	"fanous/server/internal/ratelimit"
)

const (
	maxDisplayNameLength = 30
	maxChildrenPerParent = 20
	maxStudentsPerClass  = 200
)

// Service manages children.
type Service struct {
	DB         *gorm.DB
	Sessions   *auth.Sessions
	Limiter    *ratelimit.Limiter
	Hasher     *auth.Hasher
	Progress   *progress.Service
	Events     *live.Publisher
	CodeSecret string
}

// childRow is a row of the children table.
type childRow struct {
	ID              uuid.UUID
	GuardianID      *uuid.UUID
	SchoolID        *uuid.UUID
	ClassID         *uuid.UUID
	DisplayName     string
	Grade           int
	ContentLanguage api.Language
	QuranEnabled    bool
	CodeHash        string
	CodePrefixHMAC  []byte `gorm:"column:code_prefix_hmac"`
	CodeCounter     int
	TokenVersion    int
}

func (childRow) TableName() string { return "children" }

// getFeedID returns the live topic of the child's class or parent.
func (c childRow) getFeedID() uuid.UUID {
	if c.ClassID != nil {
		return *c.ClassID
	}
	return *c.GuardianID
}

func getOwnerType(classID *uuid.UUID) api.OwnerType {
	if classID != nil {
		return api.OwnerTypeSchool
	}
	return api.OwnerTypeParent
}

func loadChild(db *gorm.DB, caller auth.Principal, childID uuid.UUID) (child childRow, err error) {
	err = database.RequireRow(db.Scopes(caller.ScopeChildren).Where("id = ?", childID).Find(&child), "child")
	return child, err
}

// Record is a child with the summary of their progress.
type Record struct {
	ID              uuid.UUID
	ClassID         *uuid.UUID
	DisplayName     string
	Grade           int
	ContentLanguage api.Language
	QuranEnabled    bool
	CodeUpdatedAt   time.Time
	progress.Summary
}

// Describe returns the child as a reader whose local date is today sees them.
func (r Record) Describe(today learning.Date) api.Child {
	return api.Child{
		ID: r.ID, DisplayName: r.DisplayName, Grade: r.Grade, ContentLanguage: r.ContentLanguage,
		QuranEnabled: r.QuranEnabled, OwnerType: getOwnerType(r.ClassID), ClassID: r.ClassID,
		CodeUpdatedAt: r.CodeUpdatedAt, Summary: r.Summary.Describe(today),
	}
}

// FindRecords returns the caller's children that match the conditions of db, oldest profile first.
func FindRecords(db *gorm.DB, caller auth.Principal) (records []Record, err error) {
	err = db.Table("children").Scopes(caller.ScopeChildren).
		Select("id, class_id, display_name, grade, content_language, quran_enabled, code_updated_at, " + progress.SummaryColumns).
		Joins("JOIN child_progress ON child_id = id").Order("created_at, display_name, id").Find(&records).Error
	return records, err
}

// ListChildren returns the caller's children.
func (s *Service) ListChildren(ctx context.Context, caller auth.Principal, today learning.Date) (api.ChildList, error) {
	records, err := FindRecords(s.DB.WithContext(ctx), caller)
	return api.ChildList{Children: api.MapSlice(records, func(record Record) api.Child { return record.Describe(today) })}, err
}

// GetChild returns one of the caller's children.
func (s *Service) GetChild(ctx context.Context, caller auth.Principal, childID uuid.UUID, today learning.Date) (api.Child, error) {
	records, err := FindRecords(s.DB.WithContext(ctx).Where("id = ?", childID), caller)
	if err != nil {
		return api.Child{}, err
	}
	if len(records) == 0 {
		return api.Child{}, api.NewNotFoundError("child")
	}
	return records[0].Describe(today), nil
}

// UpdateChild changes the fields that update sets.
func (s *Service) UpdateChild(ctx context.Context, caller auth.Principal, childID uuid.UUID, update api.ChildUpdate, today learning.Date) (api.Child, error) {
	if update.DisplayName != nil {
		name, err := api.NormalizeName("displayName", *update.DisplayName, maxDisplayNameLength)
		if err != nil {
			return api.Child{}, err
		}
		update.DisplayName = &name
	}
	var child childRow
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if child, err = loadChild(tx.Clauses(database.ForUpdate), caller, childID); err != nil {
			return err
		}
		if update.ClassID != nil && *update.ClassID != child.getFeedID() {
			if err := MoveStudents(tx, caller, []uuid.UUID{childID}, *update.ClassID); err != nil {
				return err
			}
		}
		return tx.Table("children").Where("id = ?", childID).Updates(map[string]any{
			"display_name":     api.ValueOr(update.DisplayName, child.DisplayName),
			"grade":            api.ValueOr(update.Grade, child.Grade),
			"content_language": api.ValueOr(update.ContentLanguage, child.ContentLanguage),
			"quran_enabled":    api.ValueOr(update.QuranEnabled, child.QuranEnabled),
		}).Error
	})
	if err != nil {
		return api.Child{}, err
	}
	s.Events.PublishChange(child.getFeedID())
	if update.ClassID != nil && *update.ClassID != child.getFeedID() {
		s.Events.PublishChange(*update.ClassID)
	}
	return s.GetChild(ctx, caller, childID, today)
}

// LoadClass returns one of the caller's classes, or not_found.
func LoadClass(db *gorm.DB, caller auth.Principal, classID uuid.UUID) (class api.Class, err error) {
	err = database.RequireRow(db.Scopes(caller.ScopeClasses).Where("id = ?", classID).Find(&class), "class")
	return class, err
}

// MoveStudents moves students to another of the caller's classes and closes their open assignments.
func MoveStudents(tx *gorm.DB, caller auth.Principal, studentIDs []uuid.UUID, classID uuid.UUID) error {
	if err := reserveCapacity(tx, caller, &classID, studentIDs); err != nil {
		return err
	}
	ids := database.UUIDArray(studentIDs)
	if err := tx.Table("children").Scopes(caller.ScopeChildren).Where("id = ANY(?)", ids).Update("class_id", classID).Error; err != nil {
		return err
	}
	return tx.Table("assignment_targets").Where("child_id = ANY(?) AND status = 'open'", ids).Update("status", api.AssignmentStatusClosed).Error
}

// reserveCapacity checks that childIDs fit in a class or, when classID is nil, in the caller's
// family. Within a transaction, its row lock keeps the result true until the commit.
func reserveCapacity(db *gorm.DB, caller auth.Principal, classID *uuid.UUID, childIDs []uuid.UUID) error {
	others := db.Table("children").Scopes(caller.ScopeChildren).Where("id <> ALL(?)", database.UUIDArray(childIDs))
	limitErr := api.NewLimitError("children", maxChildrenPerParent, "children per parent")
	var err error
	if classID == nil {
		err = db.Exec("SELECT FROM guardians WHERE id = ? FOR NO KEY UPDATE", caller.ID).Error
	} else {
		others, limitErr = others.Where("class_id = ?", *classID), api.NewLimitError("students", maxStudentsPerClass, "students per class")
		_, err = LoadClass(db.Clauses(database.ForUpdate), caller, *classID)
	}
	if err != nil {
		return err
	}
	var otherCount int64
	if err := others.Count(&otherCount).Error; err != nil {
		return err
	}
	if int(otherCount)+len(childIDs) > *limitErr.Limit {
		return limitErr
	}
	return nil
}

// SoftDelete hides those of childIDs that are the caller's, frees their codes, and records a
// deletion request for each.
func SoftDelete(db *gorm.DB, caller auth.Principal, childIDs []uuid.UUID) (requests []api.DeletionRequest, err error) {
	inScope := db.Table("children").Select("id").Scopes(caller.ScopeChildren).Where("id = ANY(?)", database.UUIDArray(childIDs))
	err = db.Raw(`
		WITH deleted AS (
			UPDATE children SET deleted_at = now(), code_prefix_hmac = NULL, class_id = NULL
			WHERE id IN (?) AND deleted_at IS NULL RETURNING id
		)
		INSERT INTO deletion_requests (guardian_id, scope, target_id) SELECT ?, 'child', id FROM deleted
		RETURNING id, scope, target_id, status, requested_at`, inScope, caller.ID).Scan(&requests).Error
	return requests, err
}
