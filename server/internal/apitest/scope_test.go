package apitest

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"fanous/server/internal/api"
)

func TestExampleRequestsCoverEveryOperation(t *testing.T) {
	requests := listExampleRequests(createFixture(startServer(t)))
	actual := api.MapSlice(requests, func(request exampleRequest) string { return request.operationID })
	slices.Sort(actual)
	assert.Equal(t, slices.Sorted(maps.Keys(listOperations())), slices.Compact(actual))
}

func TestScopeOfEveryOperationForEveryRole(t *testing.T) {
	s := startServer(t)
	for index := range listExampleRequests(createFixture(s)) {
		// A request may delete or revoke, so each one gets new resources and callers.
		f := createFixture(s)
		request := listExampleRequests(f)[index]
		for _, caller := range listCallers(s, f) {
			s.execute("DELETE FROM rate_limits")
			expected, isAllowedRole := request.statuses[caller.name]
			switch {
			case request.statuses == nil:
				expected = request.publicStatus
			case caller.name == asAnonymous:
				expected = http.StatusUnauthorized
			case !isAllowedRole:
				expected = http.StatusForbidden
			}
			actual := request.send(caller.client)
			assert.Equal(t, expected, actual.StatusCode, "%s %s as %s: %.200s", request.operationID, request.path, caller.name, actual.Content)
		}
	}
}

func TestEveryChildOperationRefusesARevokedToken(t *testing.T) {
	s := startServer(t)
	f := createFixture(s)
	assertRefused := func(expected api.ErrorCode) {
		for _, request := range listExampleRequests(f) {
			if request.statuses[asChild] != 0 {
				request.send(f.child.client).requireError(expected)
			}
		}
	}
	f.parent.regenerateCode(f.child)
	assertRefused(api.ErrorCodeSessionExpired)
	f.parent.deleteChild(f.child).requireSuccess()
	assertRefused(api.ErrorCodeProfileDeleted)
	assert.Zero(t, s.countRows("attempts"))
}
