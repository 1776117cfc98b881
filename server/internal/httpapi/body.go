package httpapi

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"mime"
	"net/http"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/labstack/echo/v5"
	"github.com/oapi-codegen/runtime"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/learning"
)

const (
	maxJSONBodyBytes = 1 << 20
	// Content-Length is only the client's claim.
	maxPreallocatedBytes = 64 << 10
	// bodyField names the body as a whole in an error.
	bodyField = "body"
	// No request schema nests deeper.
	maxBodyDepth = 8
)

// handleBody decodes the body, passes it to call with the caller, and responds with the result.
func handleBody[Body, Result any](c *echo.Context, status int, call func(context.Context, auth.Principal, Body) (Result, error)) error {
	body, err := decodeBody[Body](c)
	if err != nil {
		return err
	}
	result, err := call(c.Request().Context(), getCaller(c), body)
	return respond(c, status, result, err)
}

// handleResourceBody is handleBody for a route with an id in its path.
func handleResourceBody[Body, Result any](c *echo.Context, status int, id api.ID, call func(context.Context, auth.Principal, api.ID, Body) (Result, error)) error {
	return handleBody(c, status, func(ctx context.Context, caller auth.Principal, body Body) (Result, error) {
		return call(ctx, caller, id, body)
	})
}

// handlePublicBody is handleBody for a route that is rate-limited by the client's IP address.
func handlePublicBody[Body, Result any](c *echo.Context, status int, call func(context.Context, string, Body) (Result, error)) error {
	return handleBody(c, status, func(ctx context.Context, _ auth.Principal, body Body) (Result, error) {
		return call(ctx, getClientIP(c), body)
	})
}

// handleResource responds with what call returns for the id in the path.
func handleResource[Result any](c *echo.Context, id api.ID, call func(context.Context, auth.Principal, api.ID) (Result, error)) error {
	result, err := call(c.Request().Context(), getCaller(c), id)
	return respond(c, http.StatusOK, result, err)
}

func respond(c *echo.Context, status int, result any, err error) error {
	if err != nil {
		return err
	}
	return c.JSON(status, result)
}

func respondEmpty(c *echo.Context, status int, err error) error {
	if err != nil {
		return err
	}
	return c.NoContent(status)
}

func resolveToday(today *learning.Date) learning.Date {
	return api.ValueOr(today, learning.DateOf(time.Now().UTC()))
}

func readJSONBody(c *echo.Context) ([]byte, error) {
	request := c.Request()
	if mediaType, _, _ := mime.ParseMediaType(request.Header.Get(echo.HeaderContentType)); mediaType != echo.MIMEApplicationJSON {
		return nil, api.NewFieldError(api.ErrorCodeUnsupportedMediaType, bodyField, "must have the content type application/json")
	}
	if request.ContentLength > maxJSONBodyBytes {
		return nil, api.NewSizeError(bodyField, maxJSONBodyBytes)
	}
	content := bytes.NewBuffer(make([]byte, 0, min(max(request.ContentLength, 0), maxPreallocatedBytes)+bytes.MinRead))
	if _, err := content.ReadFrom(http.MaxBytesReader(c.Response(), request.Body, maxJSONBodyBytes)); err != nil {
		return nil, describeReadError(err, bodyField, maxJSONBodyBytes)
	}
	return content.Bytes(), nil
}

func describeReadError(err error, field string, maxBytes int) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return api.NewSizeError(field, maxBytes)
	}
	return api.NewInvalidFieldError(field, "is missing, malformed or incomplete")
}

// decodeBody validates the JSON body against the operation's schema. It binds the validated value,
// because a second decoding would match member names in any case and so bypass the schema.
func decodeBody[Body any](c *echo.Context) (body Body, err error) {
	content, err := readJSONBody(c)
	if err != nil {
		return body, err
	}
	var value any
	if err := json.Unmarshal(content, &value); err != nil {
		if _, isRangeErr := errors.AsType[*json.UnmarshalTypeError](err); !isRangeErr {
			return body, api.NewInvalidFieldError(bodyField, "is not valid JSON")
		}
		// A number beyond float64 was decoded as null, which the schema reports with its path.
	}
	// json.Unmarshal replaces invalid UTF-8 with U+FFFD, which then locates it.
	forbiddenCharacters := "\x00"
	if !utf8.Valid(content) {
		forbiddenCharacters += string(utf8.RuneError)
	}
	if path, isFound := findString(value, forbiddenCharacters, nil); isFound {
		return body, api.NewInvalidFieldError(joinPath(path), "must be valid UTF-8 without NUL")
	}

	current, _ := c.Get(operationKey).(*operation)
	err = current.RequestBody.Value.Content.Get(echo.MIMEApplicationJSON).Schema.Value.VisitJSON(value)
	if schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err); isSchemaErr {
		return body, describeSchemaError(joinPath(schemaErr.JSONPointer()), schemaErr)
	}
	if err != nil || runtime.BindJSONValue(value, &body) != nil {
		return body, api.NewInvalidFieldError(bodyField, "does not match the schema")
	}
	return body, nil
}

// findString returns the path of a string in value that contains any of characters.
func findString(value any, characters string, path []string) (foundPath []string, isFound bool) {
	if len(path) > maxBodyDepth {
		return nil, false
	}
	switch typed := value.(type) {
	case string:
		return path, strings.ContainsAny(typed, characters)
	case []any:
		for index, element := range typed {
			if foundPath, isFound = findString(element, characters, append(path, strconv.Itoa(index))); isFound {
				break
			}
		}
	case map[string]any:
		for name, member := range typed {
			if foundPath, isFound = findString(member, characters, append(path, name)); isFound {
				break
			}
		}
	}
	return foundPath, isFound
}

func joinPath(path []string) string {
	return cmp.Or(strings.Join(path, "."), bodyField)
}

//nolint:gosec // The limits are small constants of openapi.yaml.
func describeSchemaError(field string, schemaErr *openapi3.SchemaError) error {
	schema := schemaErr.Schema
	switch schemaErr.SchemaField {
	case "maxLength":
		return api.NewLimitError(field, int(*schema.MaxLength), "characters")
	case "maxItems":
		return api.NewLimitError(field, int(*schema.MaxItems), "elements")
	}
	err := api.NewInvalidFieldError(field, "is invalid: "+schemaErr.Reason)
	switch schemaErr.SchemaField {
	case "minLength":
		err.Limit = new(int(schema.MinLength))
	case "minItems":
		err.Limit = new(int(schema.MinItems))
	case "minimum":
		err.Limit = new(int(*schema.Min))
	case "maximum":
		err.Limit = new(int(*schema.Max))
	}
	return err
}
