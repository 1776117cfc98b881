package apitest

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"fanous/server/internal/api"
	"fanous/server/internal/learning"
	"fanous/server/internal/testsupport"
)

func listStatuses(result api.AttemptBatchResult) []api.AttemptResultStatus {
	return api.MapSlice(result.Results, func(entry api.AttemptResult) api.AttemptResultStatus { return entry.Status })
}

func TestLessonIsScoredByTheServer(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	lesson := testsupport.NewLesson(0, "11111111", getNoon(1))
	lesson.DifficultyServed = 2

	yesterday := getToday() - 1
	expected := api.Progress{
		Points: 100, CurrentStreak: 1, LongestStreak: 1, LastActiveDate: &yesterday, LastFinishedAt: &lesson.FinishedAt,
		Skills: []api.SkillProgress{{
			SkillID: testsupport.GetSkillID(0), Mastery: 0.3, PeakMastery: 0.3, Attempts: 1, CurrentDifficulty: 4, LastPracticedDate: yesterday,
		}},
		Badges:   []api.EarnedBadge{{Key: "points_100", EarnedAt: lesson.FinishedAt}},
		StoryIds: []string{}, ActiveDates: []learning.Date{yesterday}, DailyRewards: []api.DailyReward{},
		RecentAttemptIds: []uuid.UUID{lesson.ID}, RecentLessons: []api.RecentLesson{{SkillID: testsupport.GetSkillID(0), Date: yesterday}},
	}
	assert.Equal(t, expected, learner.submit(lesson).Progress)
	assert.Equal(t, expected, decode[api.Progress](learner.get(learner.path+"/progress")))
}

func TestPerfectLessonMastersASeededSkill(t *testing.T) {
	s := startServer(t)
	parent, learner := s.createFamily()
	s.execute("UPDATE child_progress_details SET skills = json_build_object(CAST(? AS text), ARRAY[7500, 7500, 2, 5, 0, 0])", testsupport.GetSkillID(0))

	assert.InDelta(t, 0.825, learner.finishLessons(0, "11111111").Skills[0].Mastery, 1e-9)
	report := decode[api.ChildReport](parent.get(learner.path + "/report"))
	assert.Len(t, report.MasteredSkills, 1)
	assert.Equal(t, testsupport.GetSkillID(1), report.SuggestedSkill.ID)
}

func TestTranslationsOfAStoryCountOnce(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	learner.submit(testsupport.NewAttempt("story.fr", "111", getNoon(1)))
	actual := learner.submit(testsupport.NewAttempt("story.ar", "111", getNoon(1).Add(time.Hour))).Progress
	assert.Equal(t, 15, actual.Points)
	assert.Equal(t, []string{"story"}, actual.StoryIds)
}

func TestGameAcceptsAnyItemAndLeavesMasteryAlone(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	game := testsupport.NewLesson(2, "110", time.Now())
	game.ActivityID, game.Responses = "game", append(game.Responses, game.Responses[0])
	actual := learner.submit(game).Progress
	assert.Equal(t, 50, actual.Points)
	assert.Empty(t, actual.Skills)
}

func TestOnlyTheFirstAnswerToALessonItemCounts(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	lesson := testsupport.NewLesson(0, "01", time.Now())
	lesson.Responses[1].ItemID = lesson.Responses[0].ItemID
	assert.Equal(t, 20, learner.submit(lesson).Progress.Points)
}

func TestMalformedAttemptIsRejectedAlone(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	valid := testsupport.NewLesson(0, "1", time.Now())
	withAnswer := func(answer any) []object { return []object{{"itemId": valid.Responses[0].ItemID, "answer": answer}} }
	cases := []struct {
		field string
		value any
	}{
		{"id", "1"}, {"id", 1}, {"activityId", "unknown"}, {"activityId", "\x00"}, {"startedAt", nil},
		{"finishedAt", "2027-01-04T08:00:00"}, {"difficultyServed", 6}, {"difficultyServed", json.Number("1e400")},
		{"responses", []object{}}, {"responses", "text"}, {"responses", slices.Repeat(valid.Responses, 61)},
		{"responses", testsupport.NewLesson(1, "1", time.Now()).Responses},
		{"responses", withAnswer([]string{"\x00"})}, {"responses", withAnswer([]string{strings.Repeat("1", 65)})}, {"responses", withAnswer(nil)},
	}
	for _, testCase := range cases {
		var malformed object
		require.NoError(t, json.Unmarshal(testsupport.EncodeJSON(valid), &malformed))
		malformed[testCase.field] = testCase.value
		body := object{"sentAt": time.Now(), "attempts": []any{malformed, nil, testsupport.NewLesson(0, "1", time.Now())}}

		actual := decode[api.AttemptBatchResult](learner.post("/attempts/batch", body))
		require.Equal(t, []api.AttemptResultStatus{"rejected", "rejected", "accepted"}, listStatuses(actual), "%v", testCase)
		assert.Contains(t, *actual.Results[0].Reason, testCase.field)
		if testCase.field != "id" {
			assert.Equal(t, valid.ID.String(), actual.Results[0].ID)
		}
	}
}

func TestAttemptWithInvalidUTF8IsRejectedAlone(t *testing.T) {
	_, learner := startServer(t).createFamily()
	body := testsupport.EncodeJSON(testsupport.NewBatch(testsupport.NewLesson(0, "0", time.Now()), testsupport.NewLesson(0, "1", time.Now())))
	corrupted := strings.NewReader(strings.Replace(string(body), `["0"]`, "[\"\xff\"]", 1))
	actual := decode[api.AttemptBatchResult](learner.post("/attempts/batch", corrupted))
	assert.Equal(t, []api.AttemptResultStatus{"rejected", "accepted"}, listStatuses(actual))
}

func TestQueueOf500SurvivesLostResponses(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	var queue []api.Attempt
	for index := range 500 {
		queue = append(queue, testsupport.NewLesson(index%skillCount, "1", getNoon(2).Add(time.Duration(index)*time.Minute)))
	}
	queue[250].ActivityID = "unknown"

	statusCounts := map[api.AttemptResultStatus]int{}
	for batch := range slices.Chunk(queue, 100) {
		learner.submit(batch...)
		// The response is lost. The snapshot must list the batch, or the device would count it twice.
		listedIDs := learner.getState().Progress.RecentAttemptIds
		for index, status := range listStatuses(learner.submit(batch...)) {
			statusCounts[status]++
			assert.Equal(t, status == api.AttemptResultStatusDuplicate, slices.Contains(listedIDs, batch[index].ID))
		}
	}
	assert.Equal(t, map[api.AttemptResultStatus]int{"duplicate": 499, "rejected": 1}, statusCounts)
	assert.Equal(t, 499, s.countRows("attempts"))
	assert.Equal(t, 499*30, learner.getState().Progress.Points)
}

func TestConcurrentBatchesStoreEachAttemptOnce(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	shared := testsupport.NewLesson(0, "1", getNoon(1))
	results := runConcurrently(12, func(index int) api.AttemptResultStatus {
		return learner.submit(shared, shared, testsupport.NewLesson(0, "1", getNoon(index+2))).Results[0].Status
	})
	assert.ElementsMatch(t, append(slices.Repeat([]api.AttemptResultStatus{"duplicate"}, 11), "accepted"), results)
	actual := learner.getState().Progress
	assert.Equal(t, 13*30, actual.Points)
	assert.Equal(t, 13, actual.CurrentStreak)
}

func TestAttemptIDOfAnotherChildIsNoDuplicate(t *testing.T) {
	s := startServer(t)
	parent, first := s.createFamily()
	lesson := testsupport.NewLesson(0, "1", time.Now())
	first.submit(lesson)
	assert.Equal(t, 30, s.addChild(parent).submit(lesson).Progress.Points)
}

func drawAttempt(t *rapid.T) api.Attempt {
	zone := time.FixedZone("", rapid.SampledFrom([]int{3600, 0, -5 * 3600, 14 * 3600}).Draw(t, "offsetSeconds"))
	finishedAt := getNoon(9).Add(time.Duration(rapid.IntRange(0, 30).Draw(t, "quarterDays")) * 6 * time.Hour).In(zone)
	if activityID := rapid.SampledFrom([]string{"", "", "story.fr", "story.ar", "coloring", "calm", "game"}).Draw(t, "activityId"); activityID != "" {
		return testsupport.NewAttempt(activityID, "", finishedAt)
	}
	outcomes := rapid.SampledFrom([]learning.Outcomes{"11111111", "11111111", "11011011", "00100000"}).Draw(t, "outcomes")
	lesson := testsupport.NewLesson(rapid.IntRange(0, 1).Draw(t, "skillIndex"), outcomes, finishedAt)
	lesson.DifficultyServed = rapid.IntRange(1, 5).Draw(t, "difficulty")
	return lesson
}

func TestAnyUploadOrderGivesTheProgressOfAReplay(t *testing.T) {
	s := startServer(t)
	parent := s.signUp(api.RoleParent)
	reference, firstDevice := s.addChild(parent), s.addChild(parent)
	devices := []child{firstDevice, s.signInChild(firstDevice.code)}

	rapid.Check(t, func(t *rapid.T) {
		s.execute(`WITH a AS (DELETE FROM attempts), d AS (DELETE FROM child_progress_details) DELETE FROM child_progress`)
		s.execute("INSERT INTO child_progress (child_id) SELECT id FROM children")
		s.execute("INSERT INTO child_progress_details (child_id) SELECT id FROM children")
		attempts := rapid.SliceOfN(rapid.Custom(drawAttempt), 1, 16).Draw(t, "attempts")
		expected := reference.submit(attempts...).Progress

		for batch := range slices.Chunk(rapid.Permutation(attempts).Draw(t, "uploadOrder"), rapid.IntRange(1, 4).Draw(t, "batchSize")) {
			devices[rapid.IntRange(0, 1).Draw(t, "device")].submit(batch...)
		}
		// A new sign-in is what a reinstalled app does.
		actual := decode[api.ChildSession](s.enterCode(firstDevice.code, uuid.NewString())).Progress
		require.ElementsMatch(t, expected.RecentAttemptIds, actual.RecentAttemptIds)
		actual.Badges, actual.RecentAttemptIds = expected.Badges, expected.RecentAttemptIds
		require.Equal(t, expected, actual)
	})
}

func TestBadgeSurvivesAReplayThatWouldNotAwardIt(t *testing.T) {
	s := startServer(t)
	_, learner := s.createFamily()
	for day := 10; day > 5; day-- {
		learner.submit(testsupport.NewLesson(0, "1", getNoon(day)))
	}
	expected := learner.getState().Progress.Badges
	actual := learner.submit(testsupport.NewLesson(0, "0", getNoon(8).Add(time.Hour))).Progress
	require.Less(t, actual.Skills[0].PeakMastery, 0.8)
	assert.Equal(t, expected, actual.Badges)
}

func TestWrongDeviceClockNeitherLosesWorkNorFreezesTheStreak(t *testing.T) {
	s := startServer(t)
	parent := s.signUp(api.RoleParent)
	for _, year := range []int{2010, 2035, 9999} {
		learner := s.addChild(parent)
		deviceTime := time.Date(year, 6, 1, 12, 0, 0, 0, time.UTC)
		batch := testsupport.NewBatch(testsupport.NewLesson(0, "1", deviceTime.AddDate(0, 0, -1)), testsupport.NewLesson(0, "1", deviceTime))
		batch.SentAt = deviceTime

		actual := decode[api.AttemptBatchResult](learner.post("/attempts/batch", batch)).Progress
		assert.Equal(t, 60, actual.Points, "year %d", year)
		assert.WithinDuration(t, time.Now(), *actual.LastFinishedAt, time.Minute, "year %d", year)
		if year != 9999 {
			assert.Equal(t, 2, actual.CurrentStreak, "year %d", year)
		}
	}
}

func TestRecomputationRepairsProgress(t *testing.T) {
	s := startServer(t)
	s.startWorker()
	_, learner := s.createFamily()
	expected := learner.finishLessons(0, "11", "10")
	s.execute("UPDATE child_progress SET points = 0")
	s.execute("UPDATE child_progress_details SET skills = jsonb_set(skills::jsonb, ARRAY[CAST(? AS text), '0'], '0')", testsupport.GetSkillID(0))

	childCount, err := s.EnqueueRecomputations(t.Context())
	require.NoError(t, err)
	assert.Equal(t, 1, childCount)
	waitUntil(t, "the replay ends", func() bool { return s.countRows("child_progress WHERE points > 0") == 1 })
	assert.Equal(t, expected, learner.getState().Progress)
}

func TestLessonsAndDashboardsWorkWithoutRedis(t *testing.T) {
	redis := startRedisProxy(t)
	redis.setDown(true)
	s := startServer(t, redis.configure)
	parent, learner := s.createFamily()
	learner.finishLessons(0, "1")
	assert.Equal(t, 30, decode[api.Child](parent.get(learner.path)).Summary.Points)
	assert.Equal(t, api.HealthStatusDegraded, decode[api.Health](parent.get("/health/ready")).Status)
}
