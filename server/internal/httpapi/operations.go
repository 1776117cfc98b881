package httpapi

import (
	"cmp"
	"context"
	"crypto/subtle"
	"errors"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/labstack/echo/v5"

	"fanous/server"
	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/learning"
)

const (
	operationKey = "operation"
	callerKey    = "caller"
)

// These operations move large bodies, and get transferTimeout instead of requestTimeout.
var transferOperationIDs = []string{"exportAccount", "uploadRecording", "getMediaFile"}

// These operations succeed for a child only through a query that also checks the token's version.
var versionCheckingOperationIDs = []string{"submitAttempts", "getChildProgress"}

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(func(text string) error {
		_, err := learning.ParseDate(text)
		return err
	}))
}

// operation is what openapi.yaml says about one route.
type operation struct {
	*openapi3.Operation
	// roles is empty for a public route.
	roles []auth.Role
}

// LoadSpecification parses the embedded openapi.yaml.
func LoadSpecification() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.OpenAPI)
}

// loadOperations indexes the operations by method and Echo route pattern.
func loadOperations() (map[string]*operation, error) {
	specification, err := LoadSpecification()
	if err != nil {
		return nil, err
	}
	toEchoPattern := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]*operation{}
	for path, item := range specification.Paths.Map() {
		for method, described := range item.Operations() {
			indexed := &operation{Operation: described}
			for _, requirement := range *described.Security {
				for scheme := range requirement {
					indexed.roles = append(indexed.roles, auth.Role(scheme))
				}
			}
			operations[method+" "+toEchoPattern.Replace(path)] = indexed
		}
	}
	return operations, nil
}

// prepareRequest sets the request's deadline, then enforces the security and the parameter schemas
// of its operation. decodeBody validates the body.
func (h *handler) prepareRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		current := h.operations[c.Request().Method+" "+c.Path()]
		timeout := requestTimeout
		if current != nil && slices.Contains(transferOperationIDs, current.OperationID) {
			timeout = transferTimeout
		} else if c.Request().Body != http.NoBody {
			// Only a test's response recorder lacks deadlines.
			_ = http.NewResponseController(c.Response()).SetReadDeadline(time.Now().Add(timeout))
		}
		ctx, cancel := context.WithTimeout(c.Request().Context(), timeout)
		defer cancel()
		c.SetRequest(c.Request().WithContext(ctx))
		if current == nil {
			return next(c)
		}

		c.Set(operationKey, current)
		return h.runAuthenticated(c, current, func() error {
			if err := validateParameters(c, current); err != nil {
				return err
			}
			return next(c)
		})
	}
}

func (h *handler) runAuthenticated(c *echo.Context, current *operation, run func() error) error {
	if len(current.roles) == 0 {
		return run()
	}
	scheme, token, _ := strings.Cut(c.Request().Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") || token == "" {
		return auth.ErrSessionExpired
	}
	if slices.Contains(versionCheckingOperationIDs, current.OperationID) {
		if caller, isChild := h.Sessions.ParseChildToken(token); isChild {
			c.Set(callerKey, caller)
			err := run()
			if err != nil {
				// A revoked token or a deleted profile takes precedence, as on any other route.
				return cmp.Or(h.authenticate(c, token, current.roles), err)
			}
			return nil
		}
	}
	if err := h.authenticate(c, token, current.roles); err != nil {
		return err
	}
	return run()
}

func (h *handler) authenticate(c *echo.Context, token string, roles []auth.Role) error {
	caller := auth.Principal{Role: auth.Operator}
	if subtle.ConstantTimeCompare([]byte(token), []byte(h.Config.OperatorToken)) != 1 {
		var renewedToken string
		var err error
		if caller, renewedToken, err = h.Sessions.Authenticate(c.Request().Context(), token); err != nil {
			return err
		}
		if renewedToken != "" {
			c.Response().Header().Set(sessionTokenHeader, renewedToken)
		}
	}
	if !slices.Contains(roles, caller.Role) {
		return api.NewError(api.ErrorCodeForbidden, "the route is not available to the role "+string(caller.Role))
	}
	c.Set(callerKey, caller)
	return nil
}

func validateParameters(c *echo.Context, current *operation) error {
	for _, reference := range current.Parameters {
		parameter := reference.Value
		values := []string{c.Param(parameter.Name)}
		if parameter.In == openapi3.ParameterInQuery {
			values = c.QueryParams()[parameter.Name]
		}
		if len(values) == 0 {
			continue
		}
		if len(values) > 1 || values[0] == "" || !api.IsStorableText(values[0]) {
			return api.NewInvalidFieldError(parameter.Name, "must be one UTF-8 value, neither empty nor with NUL")
		}
		input := &openapi3filter.RequestValidationInput{Request: c.Request(), PathParams: map[string]string{parameter.Name: values[0]}}
		err := openapi3filter.ValidateParameter(c.Request().Context(), input, parameter)
		if schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err); isSchemaErr {
			return describeSchemaError(parameter.Name, schemaErr)
		}
		if err != nil {
			return api.NewInvalidFieldError(parameter.Name, "has the wrong type or is out of range")
		}
	}
	return nil
}

func getCaller(c *echo.Context) auth.Principal {
	caller, _ := c.Get(callerKey).(auth.Principal)
	return caller
}
