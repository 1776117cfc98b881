package progress

import (
	"database/sql"
	"errors"
	"slices"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/catalog"
	"fanous/server/internal/database"
	"fanous/server/internal/learning"
)

// loadStateQuery reads the whole state in one round trip and one MVCC snapshot. Its first parameter
// tells whether there are attempt ids to look for: an empty array alone would still scan the index.
const loadStateQuery = `
	SELECT coalesce(c.class_id, c.guardian_id), c.token_version, p.version, p.points, p.current_streak,
		p.longest_streak, p.last_active_date, p.last_finished_at, p.last_attempt_id,
		d.skills, d.badges, d.history, d.recent_attempt_ids,
		(SELECT json_agg(json_build_object('id', assignment_id, 'skillId', skill_id, 'dueDate', due_date,
				'createdAt', created_at, 'lessonCount', lesson_count) ORDER BY due_date, created_at)
			FROM assignment_states WHERE child_id = c.id AND stored_status = 'open' AND status = 'open'),
		(SELECT string_agg(uuid_send(id), '') FROM attempts WHERE ? AND child_id = c.id AND id = ANY(?))
	FROM children c JOIN child_progress p ON p.child_id = c.id JOIN child_progress_details d ON d.child_id = c.id
	WHERE c.id = ? AND c.deleted_at IS NULL`

// loadState returns the child's state and those of attemptIDs that are already stored.
func loadState(db *gorm.DB, childID uuid.UUID, attemptIDs []uuid.UUID) (state *State, storedIDs []uuid.UUID, err error) {
	state = &State{Progress: learning.NewProgress(), Assignments: []api.OpenAssignment{}, childID: childID}
	var skills, badges, history, recentIDBytes, assignments, storedIDBytes []byte
	err = db.Raw(loadStateQuery, len(attemptIDs) > 0, database.UUIDArray(attemptIDs), database.UUID(childID)).Row().Scan(
		&state.feedID, &state.tokenVersion, &state.version, &state.Points, &state.CurrentStreak, &state.LongestStreak,
		&state.LastActiveDate, &state.LastFinishedAt, &state.LastAttemptID,
		&skills, &badges, &history, &recentIDBytes, &assignments, &storedIDBytes)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, nil, api.NewNotFoundError("child")
	}
	if err != nil {
		return nil, nil, err
	}

	if state.LastFinishedAt != nil {
		state.LastFinishedAt = new(state.LastFinishedAt.UTC())
	}
	state.RecentAttemptIDs = splitIDs(recentIDBytes)
	state.Skills, err = decodeSkills(skills)
	err = errors.Join(err, json.Unmarshal(badges, &state.Badges), json.Unmarshal(history, &state.History))
	if assignments != nil {
		err = errors.Join(err, json.Unmarshal(assignments, &state.Assignments))
	}
	return state, splitIDs(storedIDBytes), err
}

// loadOwnState is loadState for the calling child. It also refuses a revoked token, which lets the
// busiest routes skip the query of auth.Sessions.Authenticate.
func loadOwnState(db *gorm.DB, caller auth.Principal, attemptIDs []uuid.UUID) (*State, []uuid.UUID, error) {
	state, storedIDs, err := loadState(db, caller.ID, attemptIDs)
	if err == nil && state.tokenVersion != caller.TokenVersion {
		return nil, nil, auth.ErrSessionExpired
	}
	return state, storedIDs, err
}

func splitIDs(content []byte) []uuid.UUID {
	ids := make([]uuid.UUID, 0, len(content)/len(uuid.Nil))
	for chunk := range slices.Chunk(content, len(uuid.Nil)) {
		ids = append(ids, uuid.UUID(chunk))
	}
	return ids
}

func joinIDs(ids []uuid.UUID) []byte {
	content := make([]byte, 0, len(ids)*len(uuid.Nil))
	for _, id := range ids {
		content = append(content, id[:]...)
	}
	return content
}

// loadAttempts returns every stored attempt of the child, for a replay.
func loadAttempts(db *gorm.DB, childID uuid.UUID, snapshot *catalog.Snapshot) ([]learning.Attempt, error) {
	var rows []struct {
		learning.Attempt
		ActivityID string
	}
	err := db.Table("attempts").Select("id, activity_id, finished_at, local_date, difficulty_served, outcomes").
		Where("child_id = ?", childID).Find(&rows).Error
	if err != nil {
		return nil, err
	}
	attempts := make([]learning.Attempt, len(rows))
	for index, row := range rows {
		activity, isKnown := snapshot.Activities[row.ActivityID]
		if !isKnown {
			return nil, api.NewError(api.ErrorCodeUnavailable, "the catalog is being reloaded")
		}
		row.Type, row.ContentKey = learning.ActivityType(activity.Type), catalog.GetContentKey(activity)
		row.FinishedAt = row.FinishedAt.UTC()
		attempts[index] = row.Attempt
	}
	return attempts, nil
}
