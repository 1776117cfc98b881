package apitest

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fanous/server/internal/api"
)

func TestAdministratorHasOneSchool(t *testing.T) {
	s := startServer(t)
	administrator := s.signUp(api.RoleSchoolAdmin)
	administrator.get("/school").requireError(api.ErrorCodeSchoolRequired)

	input := api.SchoolInput{Name: "مدرسة الأمل", City: "Fès"}
	expected := decode[api.School](administrator.post("/schools", input))
	assert.Equal(t, expected, decode[api.School](administrator.post("/schools", input)))
	administrator.post("/schools", api.SchoolInput{Name: "Another", City: "Fès"}).requireError(api.ErrorCodeConflict)
	assert.Equal(t, "Rabat", decode[api.School](administrator.patch("/school", api.SchoolInput{Name: input.Name, City: "Rabat"})).City)
}

func TestInvitationWorksOnce(t *testing.T) {
	s := startServer(t)
	inviter := s.createSchool()
	request := api.JoinSchoolRequest{Code: strings.ToLower(decode[api.Invitation](inviter.post("/school/invitations", nil)).Code)}

	assert.Equal(t, *inviter.SchoolID, decode[api.School](s.signUp(api.RoleSchoolAdmin).post("/school/join", request)).ID)
	s.signUp(api.RoleSchoolAdmin).post("/school/join", request).requireError(api.ErrorCodeInvalidInvitation)
	assert.Len(t, decode[api.SchoolDashboard](inviter.get("/school")).Administrators, 2)
}

func TestExpiredInvitationIsRefused(t *testing.T) {
	s := startServer(t)
	invitation := decode[api.Invitation](s.createSchool().post("/school/invitations", nil))
	s.execute("UPDATE invitations SET expires_at = now()")
	s.signUp(api.RoleSchoolAdmin).post("/school/join", api.JoinSchoolRequest{Code: invitation.Code}).requireError(api.ErrorCodeInvalidInvitation)
}

func TestRemovedAdministratorLosesAccessAndTheirInvitation(t *testing.T) {
	s := startServer(t)
	first := s.createSchool()
	created, second := s.createClass(first, 0), s.inviteAdministrator(first)
	invitation := decode[api.Invitation](second.post("/school/invitations", nil))

	first.delete("/school/administrators/" + first.ID.String()).requireError(api.ErrorCodeConflict)
	first.delete("/school/administrators/" + second.ID.String()).requireSuccess()
	second.get(created.path + "/report").requireError(api.ErrorCodeNotFound)
	second.post("/school/join", api.JoinSchoolRequest{Code: invitation.Code}).requireError(api.ErrorCodeInvalidInvitation)
}

func TestAdministratorsCannotRemoveEachOtherAtOnce(t *testing.T) {
	s := startServer(t)
	first := s.createSchool()
	administrators := []adult{first, s.inviteAdministrator(first)}
	responses := runConcurrently(2, func(index int) response {
		return administrators[index].delete("/school/administrators/" + administrators[1-index].ID.String())
	})
	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusNotFound: 1}, countStatuses(responses))
}

func TestSchoolHoldsAtMost300Classes(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	s.execute("INSERT INTO classes (id, school_id, name, grade) SELECT gen_random_uuid(), ?, 'Class', 1 FROM generate_series(1, 299)", administrator.SchoolID)
	last := api.CreateClassRequest{ID: uuid.New(), Name: "Last", Grade: 1}
	assert.Equal(t, decode[api.Class](administrator.post("/classes", last)), decode[api.Class](administrator.post("/classes", last)))

	actual := administrator.post("/classes", api.CreateClassRequest{ID: uuid.New(), Name: "Extra", Grade: 1}).requireError(api.ErrorCodeLimitExceeded)
	assert.Equal(t, 300, *actual.Limit)
}

func TestClassHoldsAtMost200Students(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	full, other := s.createClass(administrator, 0), s.createClass(administrator, 1)
	for range 2 {
		administrator.post(full.path+"/students/bulk", newStudentsRequest(100)).requireSuccess()
	}
	for _, actual := range []response{
		administrator.post(full.path+"/students/bulk", newStudentsRequest(1)),
		administrator.patch(other.students[0].path, object{"classId": full.id}),
		administrator.delete(other.path + "?moveToClassId=" + full.id.String()),
	} {
		assert.Equal(t, 200, *actual.requireError(api.ErrorCodeLimitExceeded).Limit)
	}
}

func TestInvalidNameAddsNoStudent(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	request := newStudentsRequest(3)
	request.Students[2].DisplayName = " \u200f "
	actual := administrator.post(s.createClass(administrator, 0).path+"/students/bulk", request).requireError(api.ErrorCodeInvalidRequest)
	assert.Equal(t, "students.2.displayName", *actual.Field)
	assert.Zero(t, s.countRows("children"))
}

func TestPromotionKeepsProgressAndCodes(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	promoted := s.createClass(administrator, 2)
	expected := promoted.students[0].finishLessons(0, "11")
	administrator.patch(promoted.students[1].path, object{"grade": 12}).requireSuccess()

	for range 2 {
		administrator.post(promoted.path+"/promote", api.PromoteClassRequest{ToGrade: 3, Name: new("3 A")}).requireSuccess()
	}
	actual := s.signInChild(promoted.students[0].code).getState()
	assert.Equal(t, 3, actual.Profile.Grade)
	assert.Equal(t, expected, actual.Progress)
	assert.Equal(t, 12, promoted.students[1].getState().Profile.Grade)
	assert.Equal(t, "3 A", decode[api.ClassReport](administrator.get(promoted.path+"/report")).Class.Name)
}

func TestDeletingAClassMovesOrDeletesItsStudents(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	first, second := s.createClass(administrator, 2), s.createClass(administrator, 1)

	administrator.delete(first.path).requireError(api.ErrorCodeInvalidRequest)
	administrator.delete(first.path + "?moveToClassId=" + second.id.String()).requireSuccess()
	assert.Len(t, decode[api.ClassReport](administrator.get(second.path+"/report")).Students, 3)

	administrator.delete(second.path + "?deleteStudents=true").requireSuccess()
	for _, student := range slices.Concat(first.students, second.students) {
		student.get("/me/child").requireError(api.ErrorCodeProfileDeleted)
	}
	assert.Empty(t, decode[api.SchoolDashboard](administrator.get("/school")).Classes)
}

func TestStudentsCannotMoveToAnotherSchool(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	own, foreign := s.createClass(administrator, 1), s.createClass(s.createSchool(), 0)
	parent, familyChild := s.createFamily()

	administrator.patch(own.students[0].path, object{"classId": foreign.id}).requireError(api.ErrorCodeNotFound)
	administrator.delete(own.path + "?moveToClassId=" + foreign.id.String()).requireError(api.ErrorCodeNotFound)
	parent.patch(familyChild.path, object{"classId": own.id}).requireError(api.ErrorCodeNotFound)
}
