package api

import (
	"fmt"
	"net/http"
)

var statusByCode = map[ErrorCode]int{
	ErrorCodeInvalidRequest:       http.StatusBadRequest,
	ErrorCodeSessionExpired:       http.StatusUnauthorized,
	ErrorCodeProfileDeleted:       http.StatusUnauthorized,
	ErrorCodeInvalidCredentials:   http.StatusUnauthorized,
	ErrorCodeInvalidCode:          http.StatusUnauthorized,
	ErrorCodeWrongPassword:        http.StatusForbidden,
	ErrorCodeForbidden:            http.StatusForbidden,
	ErrorCodeNotFound:             http.StatusNotFound,
	ErrorCodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	ErrorCodeEmailTaken:           http.StatusConflict,
	ErrorCodeConflict:             http.StatusConflict,
	ErrorCodeSchoolRequired:       http.StatusConflict,
	ErrorCodeBodyTooLarge:         http.StatusRequestEntityTooLarge,
	ErrorCodeUnsupportedMediaType: http.StatusUnsupportedMediaType,
	ErrorCodeLimitExceeded:        http.StatusUnprocessableEntity,
	ErrorCodeInvalidInvitation:    http.StatusUnprocessableEntity,
	ErrorCodeLocked:               http.StatusLocked,
	ErrorCodeRateLimited:          http.StatusTooManyRequests,
	ErrorCodeInternal:             http.StatusInternalServerError,
	ErrorCodeUnavailable:          http.StatusServiceUnavailable,
}

func (e *Error) Error() string {
	return e.Message
}

// StatusCode returns the HTTP status of the error's code.
func (e *Error) StatusCode() int {
	return statusByCode[e.Code]
}

// NewError returns an error that concerns no single field.
func NewError(code ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewFieldError returns an error whose message is field followed by problem.
func NewFieldError(code ErrorCode, field, problem string) *Error {
	return &Error{Code: code, Message: field + " " + problem, Field: &field}
}

// NewInvalidFieldError returns an invalid_request error for field.
func NewInvalidFieldError(field, problem string) *Error {
	return NewFieldError(ErrorCodeInvalidRequest, field, problem)
}

// NewLimitError reports that field would exceed limit, which is counted in unit.
func NewLimitError(field string, limit int, unit string) *Error {
	err := NewFieldError(ErrorCodeLimitExceeded, field, fmt.Sprintf("exceeds the limit of %d %s", limit, unit))
	err.Limit = &limit
	return err
}

// NewNotFoundError reports that resource does not exist within the caller's scope.
func NewNotFoundError(resource string) *Error {
	return NewError(ErrorCodeNotFound, resource+" not found")
}

// NewSizeError reports that field is larger than maxBytes.
func NewSizeError(field string, maxBytes int) *Error {
	err := NewLimitError(field, maxBytes, "bytes")
	err.Code = ErrorCodeBodyTooLarge
	return err
}
