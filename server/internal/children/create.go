package children

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/database"
	"fanous/server/internal/learning"
)

// CreateChild adds a child to the calling parent.
func (s *Service) CreateChild(ctx context.Context, caller auth.Principal, request api.CreateChildRequest) (api.ChildWithCode, error) {
	name, err := api.NormalizeName("displayName", request.DisplayName, maxDisplayNameLength)
	if err != nil {
		return api.ChildWithCode{}, err
	}
	codes, err := s.createChildren(ctx, caller, request.IdempotencyKey, nil, []childRow{{
		ID: request.ID, GuardianID: &caller.ID, DisplayName: name, Grade: request.Grade,
		ContentLanguage: request.ContentLanguage, QuranEnabled: api.ValueOr(request.QuranEnabled, false),
	}})
	if err != nil {
		return api.ChildWithCode{}, err
	}
	child, err := s.GetChild(ctx, caller, request.ID, learning.DateOf(time.Now().UTC()))
	return api.ChildWithCode{Child: child, Code: codes.Codes[0].Code}, err
}

// AddStudents adds students to one of the caller's classes, all of them or none.
func (s *Service) AddStudents(ctx context.Context, caller auth.Principal, classID uuid.UUID, request api.AddStudentsRequest) (api.IssuedCodeList, error) {
	class, err := LoadClass(s.DB.WithContext(ctx), caller, classID)
	if err != nil {
		return api.IssuedCodeList{}, err
	}
	rows := make([]childRow, len(request.Students))
	for index, student := range request.Students {
		name, err := api.NormalizeName(fmt.Sprintf("students.%d.displayName", index), student.DisplayName, maxDisplayNameLength)
		if err != nil {
			return api.IssuedCodeList{}, err
		}
		if slices.ContainsFunc(rows[:index], func(row childRow) bool { return row.ID == student.ID }) {
			return api.IssuedCodeList{}, api.NewInvalidFieldError(fmt.Sprintf("students.%d.id", index), "is repeated")
		}
		rows[index] = childRow{
			ID: student.ID, SchoolID: &caller.SchoolID, ClassID: &classID, DisplayName: name,
			Grade: api.ValueOr(request.Grade, class.Grade), ContentLanguage: request.ContentLanguage,
			QuranEnabled: api.ValueOr(request.QuranEnabled, false),
		}
	}
	return s.createChildren(ctx, caller, request.IdempotencyKey, &classID, rows)
}

// createChildren inserts those of rows that do not exist yet, and returns the codes of all.
func (s *Service) createChildren(ctx context.Context, caller auth.Principal, idempotencyKey string, classID *uuid.UUID, rows []childRow) (api.IssuedCodeList, error) {
	ids := api.MapSlice(rows, func(row childRow) uuid.UUID { return row.ID })
	return s.issueCodes(ctx, idempotencyKey, func(db *gorm.DB) ([]childRow, error) {
		// This check precedes the slow hashing; the transaction repeats it under a lock.
		if err := reserveCapacity(db, caller, classID, ids); err != nil {
			return nil, err
		}
		existing, err := loadReusableIDs(db, caller, ids)
		if err != nil {
			return nil, err
		}
		var newRows []*childRow
		for index, row := range rows {
			stored, exists := existing[row.ID]
			switch {
			case !exists:
				rows[index].TokenVersion = 1
				newRows = append(newRows, &rows[index])
			case s.hasCodeFrom(stored, idempotencyKey):
				rows[index] = stored
			default:
				return nil, api.NewFieldError(api.ErrorCodeConflict, "idempotencyKey", "did not issue this existing child's code")
			}
		}
		if len(newRows) == 0 {
			return rows, nil
		}
		if err := s.drawCodes(db, idempotencyKey, newRows); err != nil {
			return nil, err
		}
		return rows, db.Transaction(func(tx *gorm.DB) error {
			if err := reserveCapacity(tx, caller, classID, ids); err != nil {
				return err
			}
			if err := tx.Create(newRows).Error; err != nil {
				return err
			}
			return tx.Exec(`WITH created AS (
					INSERT INTO child_progress (child_id) SELECT unnest(CAST(? AS uuid[])) ON CONFLICT DO NOTHING RETURNING child_id
				) INSERT INTO child_progress_details (child_id) SELECT child_id FROM created`, database.UUIDArray(ids)).Error
		})
	})
}

// loadReusableIDs returns the caller's children among ids. It fails with not_found when an id
// belongs to another owner, or to a deleted child, whose tokens a new profile would make valid.
func loadReusableIDs(db *gorm.DB, caller auth.Principal, ids []uuid.UUID) (map[uuid.UUID]childRow, error) {
	// Counting first keeps a concurrent retry's insert from looking like another owner's row.
	var takenCount int
	err := db.Raw(`SELECT count(*) FROM (
			SELECT id FROM children WHERE id = ANY(@ids)
			UNION SELECT target_id FROM deletion_requests WHERE target_id = ANY(@ids) AND scope = 'child') taken`,
		map[string]any{"ids": database.UUIDArray(ids)}).Scan(&takenCount).Error
	if err != nil {
		return nil, err
	}
	owned, err := loadChildren(db, caller, ids)
	if err == nil && takenCount > len(owned) {
		return nil, api.NewNotFoundError("child")
	}
	return owned, err
}

func loadChildren(db *gorm.DB, caller auth.Principal, ids []uuid.UUID) (map[uuid.UUID]childRow, error) {
	var rows []childRow
	err := db.Scopes(caller.ScopeChildren).Where("id = ANY(?)", database.UUIDArray(ids)).Find(&rows).Error
	rowsByID := make(map[uuid.UUID]childRow, len(rows))
	for _, row := range rows {
		rowsByID[row.ID] = row
	}
	return rowsByID, err
}
