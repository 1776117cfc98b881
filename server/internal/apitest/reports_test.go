package apitest

import (
	"context"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/logger"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
	"fanous/server/internal/testsupport"
)

// createPlayedClass returns a class whose first student has mastered skill 0, whose second needs
// support in it, and whose third has done nothing.
func createPlayedClass(s *testServer) (adult, class) {
	administrator := s.createSchool()
	played := s.createClass(administrator, 3)
	played.students[0].finishLessons(0, "11", "11", "11", "11", "11")
	played.students[1].finishLessons(0, "00", "00", "00", "00", "00", "00")
	return administrator, played
}

func TestClassReport(t *testing.T) {
	s := startServer(t)
	administrator, played := createPlayedClass(s)
	actual := decode[api.ClassReport](administrator.get(played.path + "/report"))

	expected := api.ClassSummary{ID: played.id, Name: "2 A", Grade: 2, StudentCount: 3, AverageMastery: new(0.416), ActiveStudentCount: 2, SupportStudentCount: 1}
	assert.Equal(t, expected, actual.Class)
	assert.Equal(t, []api.ClassSummary{expected}, decode[api.SchoolDashboard](administrator.get("/school")).Classes)
	assert.Equal(t, new(0.8319), actual.Students[0].Summary.AverageMastery)
	assert.Equal(t, []bool{false, true, false}, api.MapSlice(actual.Students, func(student api.Child) bool { return student.Summary.IsStruggling }))
	assert.Nil(t, actual.Students[2].Summary.AverageMastery)
}

func TestReportsUseTheReadersDate(t *testing.T) {
	s := startServer(t)
	administrator, played := createPlayedClass(s)
	actual := decode[api.ClassReport](administrator.get(played.path + "/report?today=" + (getToday() + 9).String()))
	assert.Zero(t, actual.Class.ActiveStudentCount)
	assert.Zero(t, actual.Students[0].Summary.Streak)
}

func TestHeatMapAndSupportGroups(t *testing.T) {
	s := startServer(t)
	administrator, played := createPlayedClass(s)
	actual := decode[api.ClassSkills](administrator.get(played.path + "/skills"))

	require.Len(t, actual.Subjects, 1)
	require.Len(t, actual.Subjects[0].Skills, skillCount)
	assert.ElementsMatch(t, []api.SkillCell{
		{ChildID: played.students[0].id, Mastery: 0.8319, Attempts: 5, Status: api.SkillCellStatusMastered},
		{ChildID: played.students[1].id, Mastery: 0, Attempts: 6, Status: api.SkillCellStatusNeedsSupport},
	}, actual.Subjects[0].Skills[0].Cells)
	assert.Equal(t, []api.SupportGroup{{Skill: actual.Subjects[0].Skills[0].Skill, ChildIds: []uuid.UUID{played.students[1].id}}}, actual.SupportGroups)
}

func TestMissedItemsGiveTheCommonestWrongAnswer(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	played := s.createClass(administrator, 3)
	// Each character is the chosen option: 1 is correct.
	played.students[0].finishLessons(0, "120")
	played.students[1].finishLessons(0, "121")
	played.students[2].finishLessons(0, "101")
	played.students[2].submit(testsupport.NewLesson(0, "000", getNoon(20)))

	actual := decode[api.MissedItemList](administrator.get(played.path + "/missed-items")).Items
	require.Len(t, actual, 2)
	expected := api.MissedItem{
		ItemID: testsupport.GetItemID(testsupport.GetSkillID(0)+".fr", 1), Skill: actual[0].Skill, Language: api.LanguageFr,
		Kind: api.ItemKindChoice, PromptText: "Question 1", CorrectAnswer: []string{"B"}, CommonWrongAnswer: []string{"C"},
		CommonWrongAnswerCount: 2, MissCount: 3, ResponseCount: 3,
	}
	assert.Equal(t, expected, actual[0])
}

func TestChildReport(t *testing.T) {
	s := startServer(t)
	parent, learner := s.createFamily()
	interrupted := testsupport.NewAttempt("story.fr", "", getNoon(1))
	interrupted.StartedAt = getNoon(3)
	learner.submit(testsupport.NewLesson(0, "11", getNoon(14)), testsupport.NewLesson(0, "11", getNoon(13)), interrupted)
	for minute := range 6 {
		learner.submit(testsupport.NewLesson(1, "00", getNoon(2).Add(time.Duration(minute)*time.Minute)))
	}
	actual := decode[api.ChildReport](parent.get(learner.path + "/report"))

	assert.Equal(t, []int{1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 6, 1, 0}, api.MapSlice(actual.Days, func(day api.DayActivity) int { return day.ActivityCount }))
	assert.Equal(t, api.WeekSummary{ActiveDayCount: 2, ActivityCount: 7, DurationSeconds: 36 * 60, PreviousActivityCount: 1}, actual.Week)
	assert.Equal(t, []api.SubjectReport{{Subject: actual.Subjects[0].Subject, AverageMastery: new(0.1457), SkillCount: skillCount}}, actual.Subjects)
	assert.Equal(t, testsupport.GetSkillID(1), actual.SupportSkills[0].Skill.ID)
	assert.Equal(t, interrupted.ID, actual.RecentActivities[0].AttemptID)
	assert.Equal(t, "stories_read_1", actual.Badges[0].Badge.Key)
	assert.Equal(t, 2, actual.Child.Summary.Streak)
}

func TestSuggestionSkipsAnAssignedSkill(t *testing.T) {
	s := startServer(t)
	parent, learner := s.createFamily()
	learner.finishLessons(1, "0", "0", "0", "0", "0", "0")
	assert.Equal(t, testsupport.GetSkillID(1), decode[api.ChildReport](parent.get(learner.path+"/report")).SuggestedSkill.ID)
	parent.assignToChild(learner, 1)
	assert.Equal(t, testsupport.GetSkillID(0), decode[api.ChildReport](parent.get(learner.path+"/report")).SuggestedSkill.ID)
}

// queryCounter is a GORM logger that counts statements, apart from the catalog's periodic check.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func (q *queryCounter) Trace(_ context.Context, _ time.Time, describe func() (string, int64), _ error) {
	if statement, _ := describe(); statement != "SELECT revision FROM catalog_revision" {
		q.count.Add(1)
	}
}

// startCountingProcess starts a second process on the server's database, and returns a function
// that gives the number of statements that a request to it runs.
func startCountingProcess(s *testServer) func(sender client, method, path string, body any) int64 {
	db, err := database.Open(s.Config.DatabaseURL, 2)
	require.NoError(s.t, err)
	counter := &queryCounter{Interface: logger.Discard}
	db.Logger = counter
	process := startProcessOn(s.t, s.Config, db)
	return func(sender client, method, path string, body any) int64 {
		counter.count.Store(0)
		process.newClient(sender.Token).send(method, path, body).requireSuccess()
		return counter.count.Load()
	}
}

func TestReportQueriesDoNotGrowWithTheClass(t *testing.T) {
	s := startServer(t)
	countQueries := startCountingProcess(s)
	countReportQueries := func(studentCount int) []int64 {
		administrator := s.createSchool()
		measured := s.createClass(administrator, studentCount)
		for _, student := range measured.students {
			administrator.assignToClass(measured, 0)
			student.finishLessons(0, "10")
		}
		paths := []string{"/school", measured.path + "/report", measured.path + "/skills", measured.path + "/missed-items", measured.path + "/assignments"}
		return api.MapSlice(paths, func(path string) int64 { return countQueries(administrator.client, "GET", path, nil) })
	}
	expected := countReportQueries(1)
	require.NotContains(t, expected, int64(0))
	assert.Equal(t, expected, countReportQueries(40))
}

func TestAttemptInOrderCostsTwoQueries(t *testing.T) {
	s := startServer(t)
	countQueries := startCountingProcess(s)
	_, learner := s.createFamily()
	learner.finishLessons(0, "1", "1", "1")
	batch := testsupport.NewBatch(testsupport.NewLesson(0, "1", time.Now()), testsupport.NewLesson(1, "1", time.Now()))
	assert.EqualValues(t, 2, countQueries(learner.client, "POST", "/attempts/batch", batch))
}
