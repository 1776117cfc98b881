package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fanous/server/internal/api"
	"fanous/server/internal/testsupport"
)

func listAssignmentStatuses(administrator adult, target class) []api.AssignmentStatus {
	students := decode[api.AssignmentList](administrator.get(target.path + "/assignments")).Assignments[0].Students
	return api.MapSlice(students, func(student api.AssignmentTarget) api.AssignmentStatus { return student.Status })
}

func TestThirdLessonCompletesAnAssignment(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	assigned := s.createClass(administrator, 2)
	administrator.assignToClass(assigned, 1)
	student := assigned.students[0]

	student.submit(testsupport.NewLesson(1, "0", time.Now().Add(-time.Hour)))
	student.finishLessons(0, "0")
	student.finishLessons(1, "0", "0")
	assert.Equal(t, 2, student.getState().Assignments[0].LessonCount)

	student.finishLessons(1, "0")
	assert.Empty(t, student.getState().Assignments)
	assert.Equal(t, []api.AssignmentStatus{"completed", "open"}, listAssignmentStatuses(administrator, assigned))
}

func TestAssignmentShowsTheMasteryOfItsOwnSkill(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	assigned := s.createClass(administrator, 2)
	administrator.assignToClass(assigned, 1)
	assigned.students[0].finishLessons(1, "11")
	assigned.students[1].finishLessons(0, "11")

	students := decode[api.AssignmentList](administrator.get(assigned.path + "/assignments")).Assignments[0].Students
	actual := api.MapSlice(students, func(student api.AssignmentTarget) *float64 { return student.Mastery })
	assert.Equal(t, []*float64{new(0.3), nil}, actual)
}

func TestLessonThatEndsMasteredCompletesAnAssignment(t *testing.T) {
	s := startServer(t)
	parent, learner := s.createFamily()
	learner.finishLessons(0, "1", "1", "1", "1")
	parent.assignToChild(learner, 0)
	learner.finishLessons(0, "1", "0")
	assert.Empty(t, learner.getState().Assignments)
}

func TestAssignmentToChosenStudentsIsIdempotent(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	assigned := s.createClass(administrator, 2)
	request := api.CreateAssignmentRequest{
		ID: uuid.New(), SkillID: testsupport.GetSkillID(2), ClassID: &assigned.id,
		ChildIds: &[]uuid.UUID{assigned.students[1].id}, DueDate: new(getToday() + 3),
	}
	assert.Equal(t, decode[api.Assignment](administrator.post("/assignments", request)), decode[api.Assignment](administrator.post("/assignments", request)))
	assert.Empty(t, assigned.students[0].getState().Assignments)
	assert.Equal(t, request.DueDate, assigned.students[1].getState().Assignments[0].DueDate)

	administrator.delete("/assignments/" + request.ID.String()).requireSuccess()
	assert.Empty(t, assigned.students[1].getState().Assignments)
}

func TestAssignmentClosesFourteenDaysAfterItsDueDate(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	assigned := s.createClass(administrator, 1)
	administrator.assignToClass(assigned, 0)

	s.execute("UPDATE assignments SET due_date = ?", getToday()-14)
	assert.Len(t, assigned.students[0].getState().Assignments, 1)
	s.execute("UPDATE assignments SET due_date = ?", getToday()-15)
	assert.Empty(t, assigned.students[0].getState().Assignments)
	assert.Equal(t, []api.AssignmentStatus{"closed"}, listAssignmentStatuses(administrator, assigned))
}

func TestChangingClassClosesAnAssignment(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	assigned, other := s.createClass(administrator, 2), s.createClass(administrator, 0)
	administrator.assignToClass(assigned, 0)

	administrator.patch(assigned.students[0].path, object{"classId": other.id}).requireSuccess()
	administrator.patch(assigned.students[1].path, object{"classId": assigned.id}).requireSuccess()
	assert.Equal(t, []api.AssignmentStatus{"closed", "open"}, listAssignmentStatuses(administrator, assigned))
}
