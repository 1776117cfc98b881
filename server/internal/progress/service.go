// Package progress stores attempts and keeps each child's progress equal to a replay of them.
package progress

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/catalog"
	"fanous/server/internal/database"
	"fanous/server/internal/learning"
	"fanous/server/internal/live"
)

// Service reads and writes progress.
type Service struct {
	DB      *gorm.DB
	Catalog *catalog.Store
	Events  *live.Publisher
}

// LoadState returns the state of a child whom the caller has already authorized.
func (s *Service) LoadState(ctx context.Context, childID uuid.UUID) (*State, error) {
	state, _, err := loadState(s.DB.WithContext(ctx), childID, nil)
	return state, err
}

// GetProgress returns the snapshot of a child within the caller's scope.
func (s *Service) GetProgress(ctx context.Context, caller auth.Principal, childID uuid.UUID) (api.Progress, error) {
	state, err := loadStateInScope(s.DB.WithContext(ctx), caller, childID)
	if err != nil {
		return api.Progress{}, err
	}
	return state.Describe(), nil
}

func loadStateInScope(db *gorm.DB, caller auth.Principal, childID uuid.UUID) (state *State, err error) {
	if caller.Role == auth.Child && caller.ID == childID {
		state, _, err = loadOwnState(db, caller, nil)
		return state, err
	}
	var ids []uuid.UUID
	if err := database.RequireRow(db.Table("children").Scopes(caller.ScopeChildren).Where("id = ?", childID).Pluck("id", &ids), "child"); err != nil {
		return nil, err
	}
	state, _, err = loadState(db, childID, nil)
	return state, err
}

// SubmitAttempts stores the valid attempts of batch for the calling child, each id once. A batch
// that arrives in order costs two round trips to PostgreSQL, whatever the child's history.
func (s *Service) SubmitAttempts(ctx context.Context, caller auth.Principal, batch api.AttemptBatch) (api.AttemptBatchResult, error) {
	snapshot, err := s.Catalog.GetSnapshot(ctx)
	if err != nil {
		return api.AttemptBatchResult{}, err
	}
	decoded := decodeBatch(batch, snapshot, time.Now())
	if decoded.hasUnknownCatalogIDs {
		// A rejection is final, so it must not come from a cache that predates an import.
		if snapshot, err = s.Catalog.GetLatestSnapshot(ctx); err != nil {
			return api.AttemptBatchResult{}, err
		}
		decoded = decodeBatch(batch, snapshot, time.Now())
	}

	var state *State
	var storedIDs []uuid.UUID
	var changes stateChanges
	err = s.retryWithLock(ctx, caller.ID, func(db *gorm.DB) (err error) {
		if state, storedIDs, err = loadOwnState(db, caller, listAttemptIDs(decoded.attempts)); err != nil {
			return err
		}
		changes = stateChanges{attempts: slices.DeleteFunc(slices.Clone(decoded.attempts), func(attempt scoredAttempt) bool {
			return slices.Contains(storedIDs, attempt.ID)
		})}
		if len(changes.attempts) == 0 {
			return nil
		}
		return applyAndSave(db, state, &changes, snapshot, false)
	})
	if err != nil {
		return api.AttemptBatchResult{}, err
	}

	for index, attempt := range decoded.attempts {
		if slices.Contains(storedIDs, attempt.ID) {
			decoded.results[decoded.resultIndexes[index]].Status = api.AttemptResultStatusDuplicate
		}
	}
	s.publishChanges(state, changes, snapshot)
	return api.AttemptBatchResult{Results: decoded.results, Progress: state.Describe()}, nil
}

// Recompute replaces the child's progress with a replay of the stored attempts. It does nothing for
// a deleted child.
func (s *Service) Recompute(ctx context.Context, childID uuid.UUID) error {
	snapshot, err := s.Catalog.GetLatestSnapshot(ctx)
	if err != nil {
		return err
	}
	err = s.retryWithLock(ctx, childID, func(db *gorm.DB) error {
		state, _, err := loadState(db, childID, nil)
		if err != nil {
			return err
		}
		return applyAndSave(db, state, &stateChanges{}, snapshot, true)
	})
	if apiErr, isAPIErr := errors.AsType[*api.Error](err); isAPIErr && apiErr.Code == api.ErrorCodeNotFound {
		return nil
	}
	return err
}

// ForEachChild calls visit with the id of every child who is not deleted.
func (s *Service) ForEachChild(ctx context.Context, visit func(childID uuid.UUID) error) error {
	const pageSize = 1000
	var page []struct{ ID uuid.UUID }
	return s.DB.WithContext(ctx).Table("children").Select("id").Where("deleted_at IS NULL").
		FindInBatches(&page, pageSize, func(*gorm.DB, int) error {
			for _, child := range page {
				if err := visit(child.ID); err != nil {
					return err
				}
			}
			return nil
		}).Error
}

// retryWithLock runs update optimistically. After a concurrent write, it runs update again while
// holding the child's row lock, which cannot conflict.
func (s *Service) retryWithLock(ctx context.Context, childID uuid.UUID, update func(db *gorm.DB) error) error {
	db := s.DB.WithContext(ctx)
	if err := update(db); !errors.Is(err, errVersionConflict) {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT FROM child_progress WHERE child_id = ? FOR UPDATE", childID).Error; err != nil {
			return err
		}
		return update(tx)
	})
}

// applyAndSave applies changes.attempts to state, fills changes.assignments, and writes both.
func applyAndSave(db *gorm.DB, state *State, changes *stateChanges, snapshot *catalog.Snapshot, forceReplay bool) error {
	newAttempts := api.MapSlice(changes.attempts, func(attempt scoredAttempt) learning.Attempt { return attempt.Attempt })
	slices.SortFunc(newAttempts, learning.CompareAttempts)

	attemptsToApply := newAttempts
	if forceReplay || !state.CanAppend(newAttempts) {
		storedAttempts, err := loadAttempts(db, state.childID, snapshot)
		if err != nil {
			return err
		}
		attemptsToApply = slices.Concat(storedAttempts, newAttempts)
		// Badges are never taken back, even where a replay would not award them.
		earnedBadges := state.Badges
		state.Progress = learning.NewProgress()
		state.Badges = earnedBadges
	}
	endedMastered := state.ApplyAttempts(attemptsToApply, snapshot.BadgeRules)

	recentIDs := slices.Concat(state.RecentAttemptIDs, listAttemptIDs(changes.attempts))
	state.RecentAttemptIDs = recentIDs[max(0, len(recentIDs)-recentAttemptIDCount):]
	changes.assignments = state.advanceAssignments(newAttempts, endedMastered)
	return saveState(db, state, *changes)
}

// publishChanges announces the latest new attempt, with a summary that includes the others.
func (s *Service) publishChanges(state *State, changes stateChanges, snapshot *catalog.Snapshot) {
	if len(changes.attempts) == 0 {
		return
	}
	latest := slices.MaxFunc(changes.attempts, func(a, b scoredAttempt) int { return learning.CompareAttempts(a.Attempt, b.Attempt) })
	s.Events.PublishEvent(state.feedID, api.LiveEvent{
		Type:     api.LiveEventTypeActivity,
		ChildID:  &state.childID,
		Summary:  new(state.summarize().Describe(learning.DateOf(time.Now().UTC()))),
		Activity: new(DescribeActivity(snapshot, latest.ActivityID, latest.Attempt)),
	})
	if len(changes.assignments) > 0 {
		s.Events.PublishChange(state.feedID)
	}
}

// DescribeActivity returns an attempt as the list of recent activity shows it.
func DescribeActivity(snapshot *catalog.Snapshot, activityID string, attempt learning.Attempt) api.RecentActivity {
	activity := snapshot.Activities[activityID]
	described := api.RecentActivity{
		AttemptID:  attempt.ID,
		ActivityID: activityID,
		Type:       activity.Type,
		Title:      activity.Title,
		FinishedAt: attempt.FinishedAt,
		Correct:    attempt.Outcomes.CountCorrect(),
		Total:      len(attempt.Outcomes),
	}
	if activity.SkillID != nil {
		described.Skill = new(snapshot.DescribeSkill(*activity.SkillID))
	}
	return described
}
