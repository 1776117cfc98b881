package apitest

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/api"
	"fanous/server/internal/testsupport"
)

const placeholder = "PLACEHOLDER"

// listBadValues returns JSON texts, none of which may stand where validValue does.
func listBadValues(validValue any) []string {
	values := []string{"null", "1e400", "99999999999999999999999", "-1", "0.5", `"a\u0000b"`, "\"a\xffb\"", `"` + strings.Repeat("a", 2000) + `"`}
	switch typed := validValue.(type) {
	case string:
		return append(values, "true", "1", "[]", "{}")
	case []any:
		return append(values, "true", "{}", string(testsupport.EncodeJSON(slices.Repeat(typed[:1], 201))))
	default:
		return append(values, `"1"`, "[]")
	}
}

// visitValues calls visit for each value inside root, with root encoded around a placeholder there.
func visitValues(root, container any, path string, visit func(path string, value any, template string)) {
	visitElement := func(name, value any, set func(any)) {
		elementPath := strings.TrimPrefix(fmt.Sprint(path, ".", name), ".")
		set(placeholder)
		template := string(testsupport.EncodeJSON(root))
		set(value)
		visit(elementPath, value, template)
		// TestMalformedAttemptIsRejectedAlone covers attempts, which do not fail their request.
		if elementPath != "attempts" {
			visitValues(root, value, elementPath, visit)
		}
	}
	switch typed := container.(type) {
	case map[string]any:
		for _, name := range slices.Sorted(maps.Keys(typed)) {
			visitElement(name, typed[name], func(value any) { typed[name] = value })
		}
	case []any:
		for index, element := range typed {
			visitElement(index, element, func(value any) { typed[index] = value })
		}
	}
}

func assertFieldIsRefused(actual response, expectedField, description string) {
	actual.t.Helper()
	var failure api.Error
	require.NoError(actual.t, json.Unmarshal(actual.Content, &failure), "%.200q", description)
	assert.Contains(actual.t, []int{400, 413, 415, 422}, actual.StatusCode, "%.200q", description)
	assert.Equal(actual.t, expectedField, api.ValueOr(failure.Field, ""), "%.200q: %s", description, failure.Message)
}

// forEachAuthorizedRequest pairs each example request with a caller whose role may send it.
func forEachAuthorizedRequest(s *testServer, visit func(exampleRequest, client)) {
	f := createFixture(s)
	callers := listCallers(s, f)
	for _, request := range listExampleRequests(f) {
		index := slices.IndexFunc(callers, func(caller namedCaller) bool { return request.statuses == nil || request.statuses[caller.name] != 0 })
		visit(request, callers[index].client)
	}
}

func TestEveryBodyFieldRefusesBadValues(t *testing.T) {
	forEachAuthorizedRequest(startServer(t), func(request exampleRequest, sender client) {
		var body any
		require.NoError(t, json.Unmarshal(testsupport.EncodeJSON(request.body), &body))
		visitValues(body, body, "", func(path string, validValue any, template string) {
			for _, badValue := range listBadValues(validValue) {
				request.body = strings.NewReader(strings.Replace(template, `"`+placeholder+`"`, badValue, 1))
				assertFieldIsRefused(request.send(sender), path, request.operationID+" "+path+" = "+badValue)
			}
		})
	})
}

func TestEveryOperationRefusesBadBodies(t *testing.T) {
	oversized := `{"padding":"` + strings.Repeat("a", 1<<20) + `"}`
	forEachAuthorizedRequest(startServer(t), func(request exampleRequest, sender client) {
		if request.body == nil {
			return
		}
		assertFieldIsRefused(request.send(sender.withHeader("Content-Type", "text/plain")), "body", request.operationID+" as text")
		for _, content := range []string{"", "{", "[]", `"text"`, "{}{}", "\xff", strings.Repeat("[", 20000)} {
			request.body = strings.NewReader(content)
			assertFieldIsRefused(request.send(sender), "body", request.operationID+" body = "+content)
		}
		// Hiding the reader's type makes the request chunked.
		for _, content := range []io.Reader{strings.NewReader(oversized), io.MultiReader(strings.NewReader(oversized))} {
			request.body = content
			assert.Equal(t, 1<<20, *request.send(sender).requireError(api.ErrorCodeBodyTooLarge).Limit)
		}
	})
}

func TestEveryParameterRefusesBadValues(t *testing.T) {
	forEachAuthorizedRequest(startServer(t), func(request exampleRequest, sender client) {
		operation := listOperations()[request.operationID]
		validPath, _, _ := strings.Cut(request.path, "?")
		for _, parameter := range operation.Parameters {
			name := parameter.Value.Name
			badValues := []string{"a\x00b", "a\xffb", strings.Repeat("9", 300)}
			if name != "activityId" {
				badValues = append(badValues, "text", "-1", "1e400", "2027-02-30", "0000-01-01")
			}
			for _, badValue := range badValues {
				request.path = validPath + "?" + name + "=" + url.QueryEscape(badValue)
				if parameter.Value.In == openapi3.ParameterInPath {
					request.path = strings.Replace(operation.pathPattern, "{"+name+"}", url.PathEscape(badValue), 1)
				}
				assertFieldIsRefused(request.send(sender), name, request.operationID+" "+name+" = "+badValue)
			}
		}
	})
}

func TestMissingFieldIsNamed(t *testing.T) {
	assertFieldIsRefused(startServer(t).newClient("").post("/auth/login", object{"email": "a@example.test"}), "password", "signIn")
}

func TestMemberNameInAnotherCaseDoesNotBypassTheSchema(t *testing.T) {
	parent, added := startServer(t).createFamily()
	assert.Equal(t, 3, decode[api.Child](parent.patch(added.path, bytes.NewBufferString(`{"grade":3,"GRADE":99}`))).Grade)
}

func TestUnknownRouteAndMethodHaveTheErrorShape(t *testing.T) {
	anonymous := startServer(t).newClient("")
	anonymous.get("/unknown").requireError(api.ErrorCodeNotFound)
	anonymous.send(http.MethodPut, "/children", nil).requireError(api.ErrorCodeMethodNotAllowed)
}
