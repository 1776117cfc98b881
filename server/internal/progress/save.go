package progress

import (
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
)

var errVersionConflict = errors.New("child_progress changed since it was read")

// These parts form one atomic statement. Every other write joins the updated row, so nothing is
// written when the version has changed. PostgreSQL sets up each part for every execution, so the one
// that most lessons do not need is optional.
const (
	saveStateQuery = `
	WITH updated AS (
		UPDATE child_progress SET version = version + 1, points = @Points, current_streak = @CurrentStreak,
			longest_streak = @LongestStreak, last_active_date = @LastActiveDate, last_finished_at = @LastFinishedAt,
			last_attempt_id = @LastAttemptID, weighted_mastery_sum = @WeightedMasterySum,
			mastery_weight = @MasteryWeight, attempted_skill_count = @AttemptedSkillCount,
			mastered_skill_count = @MasteredSkillCount, support_skill_count = @SupportSkillCount,
			is_struggling = @IsStruggling
		WHERE child_id = @ChildID AND version = @Version
		RETURNING child_id
	), new_attempts AS (
		INSERT INTO attempts (child_id, id, activity_id, started_at, finished_at, local_date,
			difficulty_served, outcomes, responses)
		SELECT child_id, input.* FROM updated, unnest(
			CAST(@AttemptIDs AS uuid[]), CAST(@ActivityIDs AS text[]), CAST(@StartTimes AS timestamptz[]),
			CAST(@FinishTimes AS timestamptz[]), CAST(@LocalDates AS date[]), CAST(@Difficulties AS smallint[]),
			CAST(@Outcomes AS text[]), CAST(@Responses AS json[])) AS input
	), updated_details AS (
		UPDATE child_progress_details d SET skills = @Skills, badges = @Badges, history = @History,
			recent_attempt_ids = @RecentAttemptIDs
		FROM updated WHERE d.child_id = updated.child_id
	)`
	saveAssignmentsQuery = `, changed_assignments AS (
		UPDATE assignment_targets t SET lesson_count = input.lesson_count, completed_at = input.completed_at,
			status = CASE WHEN input.completed_at IS NULL THEN 'open' ELSE 'completed' END
		FROM updated, json_to_recordset(@Assignments) AS input(id uuid, lesson_count int, completed_at timestamptz)
		WHERE t.child_id = updated.child_id AND t.assignment_id = input.id AND t.status = 'open'
	)`
	countUpdatedQuery = ` SELECT count(*) FROM updated`
)

// stateChanges is what saveState writes besides the state itself.
type stateChanges struct {
	attempts    []scoredAttempt
	assignments []assignmentUpdate
}

// saveState writes state and changes, or returns errVersionConflict.
func saveState(db *gorm.DB, state *State, changes stateChanges) error {
	var encodeErr error
	encodeJSON := func(value any) string {
		content, err := json.Marshal(value)
		encodeErr = errors.Join(encodeErr, err)
		return string(content)
	}
	summary, attempts := state.summarize(), changes.attempts
	parameters := map[string]any{
		"ChildID": database.UUID(state.childID), "Version": state.version,
		"Points": summary.Points, "CurrentStreak": summary.CurrentStreak, "LongestStreak": summary.LongestStreak,
		"LastActiveDate": summary.LastActiveDate, "LastFinishedAt": summary.LastFinishedAt,
		"LastAttemptID":      uuid.NullUUID{UUID: state.LastAttemptID, Valid: state.LastFinishedAt != nil},
		"WeightedMasterySum": summary.WeightedMasterySum, "MasteryWeight": summary.MasteryWeight,
		"AttemptedSkillCount": summary.AttemptedSkillCount, "MasteredSkillCount": summary.MasteredSkillCount,
		"SupportSkillCount": summary.SupportSkillCount, "IsStruggling": summary.IsStruggling,

		"Skills": encodeJSON(encodeSkills(state.Skills)), "Badges": encodeJSON(state.Badges),
		"History": encodeJSON(state.History), "RecentAttemptIDs": joinIDs(state.RecentAttemptIDs),

		"AttemptIDs":   database.UUIDArray(listAttemptIDs(attempts)),
		"ActivityIDs":  mapToArray(attempts, func(a scoredAttempt) string { return a.ActivityID }),
		"StartTimes":   mapToArray(attempts, func(a scoredAttempt) time.Time { return a.FinishedAt.Add(-a.Duration) }),
		"FinishTimes":  mapToArray(attempts, func(a scoredAttempt) time.Time { return a.FinishedAt }),
		"LocalDates":   mapToArray(attempts, func(a scoredAttempt) time.Time { return a.LocalDate.Time() }),
		"Difficulties": mapToArray(attempts, func(a scoredAttempt) int { return a.DifficultyServed }),
		"Outcomes":     mapToArray(attempts, func(a scoredAttempt) string { return string(a.Outcomes) }),
		"Responses":    mapToArray(attempts, func(a scoredAttempt) string { return encodeJSON(a.Responses) }),
	}
	query := saveStateQuery
	if len(changes.assignments) > 0 {
		query, parameters["Assignments"] = query+saveAssignmentsQuery, encodeJSON(changes.assignments)
	}
	if encodeErr != nil {
		return encodeErr
	}
	var updatedCount int
	if err := db.Raw(query+countUpdatedQuery, parameters).Row().Scan(&updatedCount); err != nil {
		return err
	}
	if updatedCount == 0 {
		return errVersionConflict
	}
	return nil
}

func mapToArray[T any](attempts []scoredAttempt, getValue func(scoredAttempt) T) any {
	return database.Array(api.MapSlice(attempts, getValue))
}

func listAttemptIDs(attempts []scoredAttempt) []uuid.UUID {
	return api.MapSlice(attempts, func(attempt scoredAttempt) uuid.UUID { return attempt.ID })
}
