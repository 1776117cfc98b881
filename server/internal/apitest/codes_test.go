package apitest

import (
	"fmt"
	"net/http"
	"net/netip"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fanous/server/internal/accesscode"
	"fanous/server/internal/api"
	"fanous/server/internal/config"
	"fanous/server/internal/testsupport"
)

const installationID = "installation-1"

// newWrongCode returns a code that nobody has, since 0 is not in the alphabet. Each index has its
// own prefix.
func newWrongCode(index int) string {
	return fmt.Sprintf("0%04d000", index)
}

func TestNewChildHasACodeAndNoActivity(t *testing.T) {
	s := startServer(t)
	parent, added := s.createFamily()

	assert.Regexp(t, "^[2-9A-HJKMNP-Z]{8}$", added.code)
	actual := decode[api.ChildList](parent.get("/children")).Children
	assert.Equal(t, "Sami-test", actual[0].DisplayName)
	assert.Equal(t, api.ProgressSummary{}, actual[0].Summary)
	assert.Zero(t, s.countRows("children WHERE children::text LIKE ?", "%"+added.code+"%"))
}

func TestCodeIgnoresCaseAndSeparators(t *testing.T) {
	s := startServer(t)
	_, added := s.createFamily()
	assert.Equal(t, added.id, s.signInChild(" "+strings.ToLower(added.code[:4])+"-"+added.code[4:]+"\u200e").id)
}

func TestFifthFailureLocksTheInstallation(t *testing.T) {
	s := startServer(t)
	_, added := s.createFamily()
	for index := range 4 {
		s.enterCode(newWrongCode(index), installationID).requireError(api.ErrorCodeInvalidCode)
	}
	fifth := s.enterCode(newWrongCode(4), installationID)
	lockedUntil := *fifth.requireError(api.ErrorCodeLocked).LockedUntil

	assert.Equal(t, http.StatusLocked, fifth.StatusCode)
	assert.WithinDuration(t, time.Now().Add(5*time.Minute), lockedUntil, 20*time.Second)
	assert.NotEmpty(t, fifth.Header.Get("Retry-After"))
	assert.Equal(t, lockedUntil, *s.enterCode(added.code, installationID).requireError(api.ErrorCodeLocked).LockedUntil)
	s.enterCode(added.code, "another-installation").requireSuccess()

	s.execute("UPDATE rate_limits SET expires_at = expires_at - interval '5 minutes'")
	s.enterCode(added.code, installationID).requireSuccess()
}

func TestFifthFailureLocksThePrefixWhetherOrNotItExists(t *testing.T) {
	s := startServer(t)
	_, added := s.createFamily()
	for _, prefix := range []string{added.code[:5], "00000"} {
		for range 4 {
			s.enterCode(prefix+"000", uuid.NewString()).requireError(api.ErrorCodeInvalidCode)
		}
		s.enterCode(prefix+"000", uuid.NewString()).requireError(api.ErrorCodeLocked)
	}
	s.enterCode(added.code, uuid.NewString()).requireError(api.ErrorCodeLocked)
}

func TestSuccessAndQuietTimeClearTheFailures(t *testing.T) {
	s := startServer(t)
	_, added := s.createFamily()
	failFourTimes := func() {
		for range 4 {
			s.enterCode(added.code[:5]+"000", installationID).requireError(api.ErrorCodeInvalidCode)
		}
	}
	failFourTimes()
	s.enterCode(added.code, installationID).requireSuccess()
	failFourTimes()
	s.execute("UPDATE rate_limits SET expires_at = expires_at - interval '5 minutes'")
	failFourTimes()
}

func TestConcurrentGuessesCannotExceedTheCount(t *testing.T) {
	s := startServer(t)
	responses := runConcurrently(30, func(index int) response { return s.enterCode(fmt.Sprintf("00000%03d", index), uuid.NewString()) })
	assert.Equal(t, map[int]int{http.StatusUnauthorized: 4, http.StatusLocked: 26}, countStatuses(responses))
}

func TestTypingMistakesOfAClassLockNobodyOut(t *testing.T) {
	s := startServer(t)
	const studentCount, mistakeCount, tabletCount = 38, 30, 6
	students := s.createClass(s.createSchool(), studentCount).students

	successCounts := runConcurrently(tabletCount, func(tablet int) (successCount int) {
		tabletID := fmt.Sprint("shared-tablet-", tablet)
		for index := tablet; index < studentCount; index += tabletCount {
			if index < mistakeCount {
				s.enterCode(students[index].code[:7]+"0", tabletID)
			}
			if s.enterCode(students[index].code, tabletID).StatusCode == http.StatusOK {
				successCount++
			}
		}
		return successCount
	})
	assert.Equal(t, []int{7, 7, 6, 6, 6, 6}, successCounts)
}

// guessFrom sends a wrong code that no other counter than the address's has seen.
func guessFrom(s *testServer, forwardedFor string, index int) response {
	request := api.CodeSignInRequest{Code: newWrongCode(index), InstallationID: uuid.NewString()}
	return s.newClient("").withHeader("X-Forwarded-For", forwardedFor).post("/auth/code", request)
}

func TestAddressLimitIgnoresAnUntrustedForwardedAddress(t *testing.T) {
	s := startServer(t)
	for index := range 199 {
		guessFrom(s, fmt.Sprint("192.0.2.", index), index).requireError(api.ErrorCodeInvalidCode)
	}
	guessFrom(s, "192.0.2.255", 199).requireError(api.ErrorCodeRateLimited)
}

func TestAddressLimitUsesTheAddressFromATrustedProxy(t *testing.T) {
	s := startServer(t, func(settings *config.Config) {
		settings.TrustedProxies = []config.AddressRange{{Prefix: netip.MustParsePrefix("127.0.0.1/32")}}
	})
	guessFrom(s, "2001:db8::1", 0)
	s.execute("UPDATE rate_limits SET count = 200")
	guessFrom(s, "2001:db8::2", 1).requireError(api.ErrorCodeRateLimited)
	guessFrom(s, "192.0.2.1", 2).requireError(api.ErrorCodeInvalidCode)
}

func TestRegeneratedCodeSignsTheChildOut(t *testing.T) {
	s := startServer(t)
	parent, added := s.createFamily()
	added.finishLessons(0, "11")
	newCode := parent.regenerateCode(added)

	added.get("/me/child").requireError(api.ErrorCodeSessionExpired)
	s.enterCode(added.code, installationID).requireError(api.ErrorCodeInvalidCode)
	assert.Equal(t, 40, s.signInChild(newCode).getState().Progress.Points)
}

func TestRetriedRegenerationKeepsTheCodeAndTheSession(t *testing.T) {
	s := startServer(t)
	parent, added := s.createFamily()
	request := api.RegenerateCodesRequest{IdempotencyKey: uuid.NewString(), ChildIds: []uuid.UUID{added.id}}
	responses := runConcurrently(3, func(int) response { return parent.post("/access-codes", request) })
	expected := decode[api.IssuedCodeList](responses[0])
	signedIn := s.signInChild(expected.Codes[0].Code)

	for _, actual := range append(responses, parent.post("/access-codes", request)) {
		assert.Equal(t, expected, decode[api.IssuedCodeList](actual))
	}
	signedIn.get("/me/child").requireSuccess()
}

func TestRetriedBulkRequestCreatesNobodyTwice(t *testing.T) {
	s := startServer(t)
	administrator := s.createSchool()
	path, request := s.createClass(administrator, 0).path+"/students/bulk", newStudentsRequest(38)
	responses := runConcurrently(3, func(int) response { return administrator.post(path, request) })

	expected := decode[api.IssuedCodeList](administrator.post(path, request))
	for _, actual := range responses {
		assert.Equal(t, expected, decode[api.IssuedCodeList](actual))
	}
	assert.Equal(t, 38, s.countRows("children"))
	assert.Equal(t, request.Students[37].ID, s.signInChild(expected.Codes[37].Code).id)
}

func TestPrefixCollisionDrawsAnotherCode(t *testing.T) {
	s := startServer(t)
	parent, _ := s.createFamily()
	request := newChildRequest()
	firstDraw := accesscode.Derive(testsupport.Secret, request.IdempotencyKey, request.ID, 0)
	s.execute("UPDATE children SET code_prefix_hmac = ?", accesscode.ComputePrefixHMAC(testsupport.Secret, firstDraw))

	actual := decode[api.ChildWithCode](parent.post("/children", request)).Code
	assert.NotEqual(t, firstDraw, actual)
	assert.Equal(t, actual, decode[api.ChildWithCode](parent.post("/children", request)).Code)
	assert.Equal(t, request.ID, s.signInChild(actual).id)
}

func TestExistingChildIDCannotBeReused(t *testing.T) {
	s := startServer(t)
	parent, added := s.createFamily()
	request := newChildRequest()
	request.ID = added.id

	parent.post("/children", request).requireError(api.ErrorCodeConflict)
	s.signUp(api.RoleParent).post("/children", request).requireError(api.ErrorCodeNotFound)
	parent.deleteChild(added).requireSuccess()
	s.execute("DELETE FROM children")
	parent.post("/children", request).requireError(api.ErrorCodeNotFound)
}

func TestParentHandsOverWithoutTheCode(t *testing.T) {
	s := startServer(t)
	parent, added := s.createFamily()
	session := decode[api.ChildSession](parent.post(added.path+"/session", nil))
	assert.Equal(t, added.getState(), decode[api.ChildState](s.newClient(session.Token).get("/me/child")))
}

func TestConcurrentRequestsCannotExceedTwentyChildren(t *testing.T) {
	s := startServer(t)
	parent := s.signUp(api.RoleParent)
	responses := runConcurrently(24, func(int) response { return parent.post("/children", newChildRequest()) })
	assert.Equal(t, map[int]int{http.StatusCreated: 20, http.StatusUnprocessableEntity: 4}, countStatuses(responses))
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	s := startServer(t)
	parent, added := s.createFamily()
	parent.patch(added.path, object{"quranEnabled": true, "contentLanguage": "ar", "displayName": " \u200fAi\u0308cha\t B. "}).requireSuccess()
	assert.True(t, added.getState().Profile.QuranEnabled)
	parent.patch(added.path, object{"quranEnabled": false, "grade": 0}).requireSuccess()

	expected := api.ChildProfile{ID: added.id, DisplayName: "Aïcha B.", Grade: 0, ContentLanguage: api.LanguageAr, OwnerType: api.OwnerTypeParent}
	assert.Equal(t, expected, added.getState().Profile)
}
