package progress

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"fanous/server/internal/api"
	"fanous/server/internal/catalog"
	"fanous/server/internal/learning"
)

// These limits repeat those of openapi.yaml, whose validator is too slow for a full batch.
const (
	maxAttemptsPerBatch    = 100
	maxResponsesPerAttempt = 60
	maxAnswerElements      = 40
	maxAnswerElementBytes  = 64
	uuidTextLength         = 36
	maxAttemptDuration     = 30 * 24 * time.Hour
)

var errNotInCatalog = errors.New("is not in the catalog")

// lenientSyntax leaves the strings inside an attempt to decodeAttempt.
var lenientSyntax = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))

// ParseBatch checks only the envelope of a batch. Validating the whole body would reject a batch for
// one malformed attempt, and block that device's queue for good.
//
// This package decodes with the upstream of encoding/json/v2, since decoding is the largest cost of a
// full batch.
func ParseBatch(content []byte) (api.AttemptBatch, error) {
	var batch api.AttemptBatch
	err := json.Unmarshal(content, &batch, lenientSyntax)
	switch {
	case err != nil:
		return batch, describeDecodingError(err, "body")
	case batch.SentAt.IsZero():
		return batch, api.NewInvalidFieldError("sentAt", "is required")
	case batch.Attempts == nil:
		return batch, api.NewInvalidFieldError("attempts", "is required")
	case len(batch.Attempts) > maxAttemptsPerBatch:
		return batch, api.NewLimitError("attempts", maxAttemptsPerBatch, "elements")
	}
	return batch, nil
}

// scoredAttempt is an attempt as it is stored.
type scoredAttempt struct {
	learning.Attempt
	ActivityID string
	Duration   time.Duration
	Responses  []api.ItemResponse
}

// attemptInput is api.Attempt with the id and the times as text, so that an error names its field.
type attemptInput struct {
	ID               string             `json:"id"`
	ActivityID       string             `json:"activityId"`
	StartedAt        string             `json:"startedAt"`
	FinishedAt       string             `json:"finishedAt"`
	DifficultyServed int                `json:"difficultyServed"`
	Responses        []api.ItemResponse `json:"responses"`
}

// decodeAttempt validates one element of a batch and scores it. It returns the id as sent even
// when it fails, and the error is the reason for the rejection.
func decodeAttempt(content []byte, snapshot *catalog.Snapshot) (sentID string, attempt scoredAttempt, err error) {
	var input attemptInput
	if err := json.Unmarshal(content, &input, jsontext.AllowDuplicateNames(true)); err != nil {
		// Decoding stops at the first error, which may precede the id. Without one, the id stays empty.
		var identified struct {
			ID string `json:"id"`
		}
		_ = json.Unmarshal(content, &identified, lenientSyntax)
		return identified.ID, attempt, describeDecodingError(err, "attempt")
	}
	attempt, err = input.score(snapshot)
	return input.ID, attempt, err
}

// describeDecodingError names the offending field, or rootName for the value as a whole.
func describeDecodingError(err error, rootName string) error {
	nameField := func(pointer jsontext.Pointer) string {
		return cmp.Or(strings.Join(slices.Collect(pointer.Tokens()), "."), rootName)
	}
	if semanticErr, isSemantic := errors.AsType[*json.SemanticError](err); isSemantic {
		return api.NewInvalidFieldError(nameField(semanticErr.JSONPointer), "has the wrong type or is out of range")
	}
	return api.NewInvalidFieldError(rootName, "is not valid JSON in UTF-8")
}

func (input attemptInput) score(snapshot *catalog.Snapshot) (scoredAttempt, error) {
	id, idErr := uuid.Parse(input.ID)
	startedAt, startErr := time.Parse(time.RFC3339, input.StartedAt)
	finishedAt, finishErr := time.Parse(time.RFC3339, input.FinishedAt)
	activity, isKnownActivity := snapshot.Activities[input.ActivityID]
	switch {
	case idErr != nil || len(input.ID) != uuidTextLength:
		return scoredAttempt{}, errors.New("id must be a UUID")
	case startErr != nil:
		return scoredAttempt{}, errors.New("startedAt must be an RFC 3339 time with a UTC offset")
	case finishErr != nil:
		return scoredAttempt{}, errors.New("finishedAt must be an RFC 3339 time with a UTC offset")
	case input.DifficultyServed < learning.MinDifficulty || input.DifficultyServed > learning.MaxDifficulty:
		return scoredAttempt{}, fmt.Errorf("difficultyServed must be from %d to %d", learning.MinDifficulty, learning.MaxDifficulty)
	case len(input.Responses) > maxResponsesPerAttempt:
		return scoredAttempt{}, api.NewLimitError("responses", maxResponsesPerAttempt, "elements")
	case !isKnownActivity:
		return scoredAttempt{}, fmt.Errorf("activityId %w", errNotInCatalog)
	case activity.Type == api.ActivityTypeExercise && len(input.Responses) == 0:
		return scoredAttempt{}, errors.New("responses must not be empty for an exercise")
	}

	responses, outcomes, err := scoreResponses(input.Responses, activity, snapshot)
	return scoredAttempt{
		Attempt: learning.Attempt{
			ID:               id,
			Type:             learning.ActivityType(activity.Type),
			ContentKey:       catalog.GetContentKey(activity),
			FinishedAt:       finishedAt,
			DifficultyServed: input.DifficultyServed,
			Outcomes:         outcomes,
		},
		ActivityID: activity.ID,
		// The device's clock may have been corrected during the attempt.
		Duration:  min(max(finishedAt.Sub(startedAt), 0), maxAttemptDuration),
		Responses: responses,
	}, err
}

// scoreResponses returns the responses that count, and their outcomes. A game accepts any item, as
// often as it is asked. Elsewhere an item must belong to the activity or to one of its
// translations, and only its first answer counts.
func scoreResponses(responses []api.ItemResponse, activity api.ActivitySummary, snapshot *catalog.Snapshot) ([]api.ItemResponse, learning.Outcomes, error) {
	isGame, contentKey := activity.Type == api.ActivityTypeGame, catalog.GetContentKey(activity)
	counted := make([]api.ItemResponse, 0, len(responses))
	outcomes := make([]byte, 0, len(responses))
	for index, response := range responses {
		answerKey, isKnownItem := snapshot.AnswerKeys[response.ItemID]
		if !isKnownItem || (!isGame && !slices.Contains(answerKey.ContentKeys, contentKey)) {
			return nil, "", fmt.Errorf("responses.%d.itemId %w for this activity", index, errNotInCatalog)
		}
		if response.Answer == nil || len(response.Answer) > maxAnswerElements || slices.ContainsFunc(response.Answer, isInvalidAnswerElement) {
			return nil, "", fmt.Errorf("responses.%d.answer must be at most %d strings of at most %d bytes without NUL",
				index, maxAnswerElements, maxAnswerElementBytes)
		}
		if !isGame && slices.ContainsFunc(counted, func(earlier api.ItemResponse) bool { return earlier.ItemID == response.ItemID }) {
			continue
		}
		counted = append(counted, response)
		if slices.Equal(response.Answer, answerKey.Answer) {
			outcomes = append(outcomes, learning.OutcomeCorrect)
		} else {
			outcomes = append(outcomes, learning.OutcomeIncorrect)
		}
	}
	return counted, learning.Outcomes(outcomes), nil
}

func isInvalidAnswerElement(element string) bool {
	return len(element) > maxAnswerElementBytes || strings.ContainsRune(element, 0)
}

// decodedBatch holds one result per element of a batch, and its valid attempts with distinct ids.
type decodedBatch struct {
	results  []api.AttemptResult
	attempts []scoredAttempt
	// resultIndexes holds the index in results of each attempt.
	resultIndexes        []int
	hasUnknownCatalogIDs bool
}

func decodeBatch(batch api.AttemptBatch, snapshot *catalog.Snapshot, receivedAt time.Time) decodedBatch {
	decoded := decodedBatch{results: make([]api.AttemptResult, len(batch.Attempts))}
	seenIDs := make(map[uuid.UUID]bool, len(batch.Attempts))
	for index, content := range batch.Attempts {
		sentID, attempt, err := decodeAttempt(content, snapshot)
		result := api.AttemptResult{ID: sentID, Status: api.AttemptResultStatusAccepted}
		switch {
		case err != nil:
			result.Status, result.Reason = api.AttemptResultStatusRejected, new(err.Error())
			decoded.hasUnknownCatalogIDs = decoded.hasUnknownCatalogIDs || errors.Is(err, errNotInCatalog)
		case seenIDs[attempt.ID]:
			result.Status = api.AttemptResultStatusDuplicate
		default:
			seenIDs[attempt.ID] = true
			decoded.attempts = append(decoded.attempts, attempt)
			decoded.resultIndexes = append(decoded.resultIndexes, index)
		}
		decoded.results[index] = result
	}

	finishTimes := api.MapSlice(decoded.attempts, func(attempt scoredAttempt) time.Time { return attempt.FinishedAt })
	for index, finishedAt := range learning.CorrectFinishTimes(finishTimes, batch.SentAt, receivedAt) {
		decoded.attempts[index].FinishedAt = finishedAt.UTC()
		decoded.attempts[index].LocalDate = learning.DateOf(finishedAt)
	}
	return decoded
}
