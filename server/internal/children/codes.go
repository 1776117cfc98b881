package children

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"runtime"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"fanous/server/internal/accesscode"
	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/database"
)

const (
	maxIssueTryCount  = 4
	maxCollisionCount = 1000
	issueTimeout      = 2 * time.Minute
)

var errConcurrentIssue = api.NewError(api.ErrorCodeUnavailable, "concurrent requests kept changing the codes; retry")

// RegenerateCodes gives each child a new code and revokes their tokens. A child whose code already
// comes from request.IdempotencyKey is left unchanged.
func (s *Service) RegenerateCodes(ctx context.Context, caller auth.Principal, request api.RegenerateCodesRequest) (api.IssuedCodeList, error) {
	for index, id := range request.ChildIds {
		if slices.Contains(request.ChildIds[:index], id) {
			return api.IssuedCodeList{}, api.NewInvalidFieldError(fmt.Sprintf("childIds.%d", index), "is repeated")
		}
	}
	return s.issueCodes(ctx, request.IdempotencyKey, func(db *gorm.DB) ([]childRow, error) {
		rowsByID, err := loadChildren(db, caller, request.ChildIds)
		if err != nil {
			return nil, err
		}
		if len(rowsByID) < len(request.ChildIds) {
			return nil, api.NewNotFoundError("child")
		}
		rows := api.MapSlice(request.ChildIds, func(id uuid.UUID) childRow { return rowsByID[id] })
		var changedRows []*childRow
		for index, row := range rows {
			if !s.hasCodeFrom(row, request.IdempotencyKey) {
				changedRows = append(changedRows, &rows[index])
			}
		}
		if err := s.drawCodes(db, request.IdempotencyKey, changedRows); err != nil {
			return nil, err
		}
		return rows, db.Transaction(func(tx *gorm.DB) error { return storeCodes(tx, changedRows) })
	})
}

func storeCodes(tx *gorm.DB, rows []*childRow) error {
	for _, row := range rows {
		result := tx.Table("children").Where("id = ? AND token_version = ? AND deleted_at IS NULL", row.ID, row.TokenVersion).
			Updates(map[string]any{
				"code_hash": row.CodeHash, "code_prefix_hmac": row.CodePrefixHMAC, "code_counter": row.CodeCounter,
				"code_updated_at": gorm.Expr("now()"), "token_version": row.TokenVersion + 1,
			})
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return errConcurrentIssue
		}
	}
	return nil
}

// issueCodes runs store, again if a concurrent request took one of its ids or prefixes, and returns
// the codes of the rows that it stored.
func (s *Service) issueCodes(ctx context.Context, idempotencyKey string, store func(db *gorm.DB) ([]childRow, error)) (api.IssuedCodeList, error) {
	// Hashing a large class can outlast the client's timeout. Finishing lets its retry succeed.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), issueTimeout)
	defer cancel()
	for range maxIssueTryCount {
		rows, err := store(s.DB.WithContext(ctx))
		if database.IsUniqueViolation(err) || errors.Is(err, errConcurrentIssue) {
			continue
		}
		if err != nil {
			return api.IssuedCodeList{}, err
		}
		s.Events.PublishChange(rows[0].getFeedID())
		return api.IssuedCodeList{Codes: api.MapSlice(rows, func(row childRow) api.IssuedCode {
			return api.IssuedCode{ChildID: row.ID, DisplayName: row.DisplayName, Code: s.deriveCode(row, idempotencyKey)}
		})}, nil
	}
	return api.IssuedCodeList{}, errConcurrentIssue
}

func (s *Service) deriveCode(row childRow, idempotencyKey string) string {
	return accesscode.Derive(s.CodeSecret, idempotencyKey, row.ID, row.CodeCounter)
}

func (s *Service) derivePrefixHMAC(row childRow, idempotencyKey string) []byte {
	return accesscode.ComputePrefixHMAC(s.CodeSecret, s.deriveCode(row, idempotencyKey))
}

func (s *Service) hasCodeFrom(row childRow, idempotencyKey string) bool {
	return bytes.Equal(row.CodePrefixHMAC, s.derivePrefixHMAC(row, idempotencyKey))
}

// drawCodes sets the code columns of each row to its first derived code whose prefix is free.
func (s *Service) drawCodes(db *gorm.DB, idempotencyKey string, rows []*childRow) error {
	takenPrefixes := map[string]bool{}
	for collisionCount, pending := 0, slices.Clone(rows); len(pending) > 0; collisionCount++ {
		if collisionCount == maxCollisionCount {
			return errors.New("no free access code prefix was found")
		}
		candidates := api.MapSlice(pending, func(row *childRow) []byte {
			row.CodeCounter = collisionCount
			row.CodePrefixHMAC = s.derivePrefixHMAC(*row, idempotencyKey)
			return row.CodePrefixHMAC
		})
		var colliding []childRow
		if err := db.Select("code_prefix_hmac").Where("code_prefix_hmac = ANY(?)", database.Array(candidates)).Find(&colliding).Error; err != nil {
			return err
		}
		for _, row := range colliding {
			takenPrefixes[string(row.CodePrefixHMAC)] = true
		}
		pending = slices.DeleteFunc(pending, func(row *childRow) bool {
			isFree := !takenPrefixes[string(row.CodePrefixHMAC)]
			takenPrefixes[string(row.CodePrefixHMAC)] = true
			return isFree
		})
	}

	var hashers errgroup.Group
	hashers.SetLimit(runtime.GOMAXPROCS(0))
	for _, row := range rows {
		hashers.Go(func() (err error) {
			row.CodeHash, err = s.Hasher.Hash(s.deriveCode(*row, idempotencyKey))
			return err
		})
	}
	return hashers.Wait()
}
