// Package privacy holds the privacy notice, and exports and deletes personal data.
package privacy

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/accounts"
	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/children"
	"fanous/server/internal/database"
	"fanous/server/internal/jobs"
	"fanous/server/internal/live"
	"fanous/server/internal/progress"
	"fanous/server/internal/schools"
)

const sweepBatchSize = 1000

// Service exports and deletes data.
type Service struct {
	DB       *gorm.DB
	Accounts *accounts.Service
	Progress *progress.Service
	Jobs     *jobs.Client
	Events   *live.Publisher
}

// RequestDeletion hides a child or the caller's account at once, and queues the purge.
func (s *Service) RequestDeletion(ctx context.Context, caller auth.Principal, input api.DeletionInput) (request api.DeletionRequest, err error) {
	switch {
	case input.Scope == api.DeletionScopeChild && input.TargetID == nil:
		return request, api.NewInvalidFieldError("targetId", "is required for scope child")
	case input.Scope == api.DeletionScopeChild:
		request, err = s.deleteChild(ctx, caller, *input.TargetID)
	case input.Password == nil:
		return request, api.NewInvalidFieldError("password", "is required for scope account")
	case input.TargetID != nil && *input.TargetID != caller.ID:
		return request, api.NewNotFoundError("account")
	default:
		request, err = s.deleteAccount(ctx, caller, *input.Password)
	}
	if err == nil {
		s.Jobs.EnqueueInBackground(jobs.PurgeDeleted, request.ID)
	}
	return request, err
}

// deleteChild returns the caller's earlier request when the child is already deleted.
func (s *Service) deleteChild(ctx context.Context, caller auth.Principal, childID uuid.UUID) (request api.DeletionRequest, err error) {
	db := s.DB.WithContext(ctx)
	records, err := children.FindRecords(db.Where("id = ?", childID), caller)
	if err != nil {
		return request, err
	}
	for _, record := range records {
		if _, err := children.SoftDelete(db, caller, []uuid.UUID{childID}); err != nil {
			return request, err
		}
		s.Events.PublishChange(api.ValueOr(record.ClassID, caller.ID))
	}
	result := db.Where("target_id = ? AND scope = 'child' AND guardian_id = ?", childID, caller.ID).Find(&request)
	return request, database.RequireRow(result, "child")
}

// deleteAccount takes a parent's children with it, and the school of its last administrator.
func (s *Service) deleteAccount(ctx context.Context, caller auth.Principal, password string) (request api.DeletionRequest, err error) {
	if err := s.Accounts.ConfirmPassword(ctx, caller, "password", password); err != nil {
		return request, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		administratorIDs, err := schools.LockAdministrators(tx, caller)
		if err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM password_resets WHERE guardian_id = ?", caller.ID).Error; err != nil {
			return err
		}
		if err := database.RequireRow(tx.Where("id = ?", caller.ID).Delete(&accounts.Guardian{}), "account"); err != nil {
			return err
		}
		if caller.Role == auth.Parent || slices.Equal(administratorIDs, []uuid.UUID{caller.ID}) {
			if err := softDeleteOwnedRows(tx, caller); err != nil {
				return err
			}
		}
		return tx.Raw(`INSERT INTO deletion_requests (guardian_id, scope, target_id) VALUES (?, 'account', ?)
			RETURNING id, scope, target_id, status, requested_at`, caller.ID, caller.ID).Scan(&request).Error
	})
	if err == nil {
		s.Events.PublishRevocation(caller.ID)
	}
	return request, err
}

func softDeleteOwnedRows(tx *gorm.DB, caller auth.Principal) error {
	var childIDs []uuid.UUID
	if err := tx.Table("children").Scopes(caller.ScopeChildren).Pluck("id", &childIDs).Error; err != nil {
		return err
	}
	if _, err := children.SoftDelete(tx, caller, childIDs); err != nil {
		return err
	}
	return tx.Exec("UPDATE schools SET deleted_at = now() WHERE id = ?", caller.SchoolID).Error
}

// purgeStatements take the request's target id. Foreign keys cascade to every dependent row.
var purgeStatements = map[api.DeletionScope][]string{
	api.DeletionScopeChild: {
		`DELETE FROM assignments a WHERE id IN (SELECT assignment_id FROM assignment_targets WHERE child_id = @id)
			AND NOT EXISTS (SELECT FROM assignment_targets WHERE assignment_id = a.id AND child_id <> @id)`,
		"DELETE FROM children WHERE id = @id AND deleted_at IS NOT NULL",
	},
	api.DeletionScopeAccount: {
		"DELETE FROM schools WHERE deleted_at IS NOT NULL AND id = (SELECT school_id FROM guardians WHERE id = @id)",
		"DELETE FROM guardians WHERE id = @id AND deleted_at IS NOT NULL",
	},
}

// Purge removes every row of a pending request's target and marks the request done. The request
// remains, holding only the target's id.
func (s *Service) Purge(ctx context.Context, requestID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var request api.DeletionRequest
	if result := db.Where("id = ? AND status = 'pending'", requestID).Find(&request); result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	// Each statement is idempotent. Without a transaction, the purges of an account and of its
	// children hold no locks across statements.
	for _, statement := range purgeStatements[request.Scope] {
		if err := db.Exec(statement, map[string]any{"id": request.TargetID}).Error; err != nil {
			return err
		}
	}
	return db.Table("deletion_requests").Where("id = ?", requestID).Update("status", api.DeletionRequestStatusDone).Error
}

// ListPendingDeletions returns the oldest requests that are not purged yet.
func (s *Service) ListPendingDeletions(ctx context.Context) (requestIDs []uuid.UUID, err error) {
	err = s.DB.WithContext(ctx).Table("deletion_requests").Where("status = 'pending'").
		Order("requested_at").Limit(sweepBatchSize).Pluck("id", &requestIDs).Error
	return requestIDs, err
}
