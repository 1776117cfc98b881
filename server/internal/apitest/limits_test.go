package apitest

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/api"
	"fanous/server/internal/testsupport"
)

func assertLimitIsNamed(actual response, expectedField string, expectedLimit int) {
	actual.t.Helper()
	failure := actual.requireError(api.ErrorCodeLimitExceeded)
	assert.Equal(actual.t, expectedField, api.ValueOr(failure.Field, ""))
	assert.Equal(actual.t, expectedLimit, api.ValueOr(failure.Limit, 0))
}

func TestAttemptsPerBatchAreLimited(t *testing.T) {
	_, learner := startServer(t).createFamily()
	lessons := slices.Repeat([]api.Attempt{testsupport.NewLesson(0, "1", time.Now())}, 101)
	assertLimitIsNamed(learner.post("/attempts/batch", testsupport.NewBatch(lessons...)), "attempts", 100)
	assert.Len(t, learner.submit(lessons[:100]...).Results, 100)
}

func TestResponsesPerAttemptAreLimited(t *testing.T) {
	_, learner := startServer(t).createFamily()
	longest, tooLong := testsupport.NewLesson(0, "1", time.Now()), testsupport.NewLesson(0, "1", time.Now())
	longest.Responses, tooLong.Responses = slices.Repeat(longest.Responses, 60), slices.Repeat(tooLong.Responses, 61)

	actual := learner.submit(longest, tooLong)
	require.Equal(t, []api.AttemptResultStatus{"accepted", "rejected"}, listStatuses(actual))
	assert.Regexp(t, `responses.*\b60\b`, *actual.Results[1].Reason)
}

func TestNamesPerBulkRequestAreLimited(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	assertLimitIsNamed(administrator.post(s.createClass(administrator, 0).path+"/students/bulk", newStudentsRequest(101)), "students", 100)
}

func TestChildrenPerParentAreLimited(t *testing.T) {
	parent := startServer(t).signUp(api.RoleParent)
	for range 20 {
		parent.post("/children", newChildRequest()).requireSuccess()
	}
	assertLimitIsNamed(parent.post("/children", newChildRequest()), "children", 20)
}

func TestPasswordBytesAreLimited(t *testing.T) {
	anonymous, request := startServer(t).newClient(""), newSignUpRequest(api.RoleParent)
	request.Password = strings.Repeat("ض", 36) + "a"
	assertLimitIsNamed(anonymous.post("/auth/signup", request), "password", 72)
	request.Password = strings.Repeat("ض", 36)
	assert.Equal(t, http.StatusCreated, anonymous.post("/auth/signup", request).StatusCode)
}
