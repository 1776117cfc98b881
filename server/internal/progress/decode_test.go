package progress

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fanous/server/internal/api"
	"fanous/server/internal/catalog"
	"fanous/server/internal/learning"
	"fanous/server/internal/testsupport"
)

func FuzzDecodeBatch(f *testing.F) {
	snapshot := &catalog.Snapshot{Activities: map[string]api.ActivitySummary{}, AnswerKeys: map[string]catalog.AnswerKey{}}
	receivedAt := time.Date(2027, 1, 4, 9, 0, 0, 0, time.UTC)
	for _, activity := range testsupport.NewManifest(1, 2).Activities {
		snapshot.Activities[activity.ID] = activity.ActivitySummary
		for _, item := range activity.Items {
			snapshot.AnswerKeys[item.ID] = catalog.AnswerKey{Answer: item.Answer, ContentKeys: []string{catalog.GetContentKey(activity.ActivitySummary)}}
		}
		attempt := testsupport.NewAttempt(activity.ID, learning.Outcomes("10"[:min(2, len(activity.Items))]), receivedAt)
		f.Add(testsupport.EncodeJSON(attempt), receivedAt.Unix())
	}

	f.Fuzz(func(t *testing.T, content []byte, sentAtSeconds int64) {
		batch := api.AttemptBatch{SentAt: time.Unix(sentAtSeconds, 0), Attempts: []json.RawMessage{content}}
		decoded := decodeBatch(batch, snapshot, receivedAt)
		require.Equal(t, len(decoded.attempts) == 0, decoded.results[0].Status == api.AttemptResultStatusRejected)

		// An accepted attempt must be storable and applicable.
		for _, attempt := range decoded.attempts {
			require.WithinRange(t, attempt.FinishedAt, receivedAt.AddDate(-1, 0, 0), receivedAt.Add(10*time.Minute))
			require.InDelta(t, int(learning.DateOf(attempt.FinishedAt)), int(attempt.LocalDate), 2)
			require.GreaterOrEqual(t, attempt.Duration, time.Duration(0))
			require.Len(t, attempt.Outcomes, len(attempt.Responses))
			progress := learning.NewProgress()
			progress.ApplyAttempts([]learning.Attempt{attempt.Attempt}, nil)
			require.Equal(t, 1, progress.CurrentStreak)
		}
	})
}
