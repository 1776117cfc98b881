package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"fanous/server/internal/api"
)

func (h *handler) SignUp(c *echo.Context) error {
	return handlePublicBody(c, http.StatusCreated, h.Accounts.SignUp)
}

func (h *handler) SignIn(c *echo.Context) error {
	return handlePublicBody(c, http.StatusOK, h.Accounts.SignIn)
}

func (h *handler) RequestPasswordReset(c *echo.Context) error {
	body, err := decodeBody[api.ForgotPasswordRequest](c)
	if err != nil {
		return err
	}
	return respondEmpty(c, http.StatusAccepted, h.Accounts.RequestPasswordReset(c.Request().Context(), getClientIP(c), body))
}

func (h *handler) ChangePassword(c *echo.Context) error {
	// A token renewed for this request has the version that the change revokes.
	c.Response().Header().Del(sessionTokenHeader)
	return handleBody(c, http.StatusOK, h.Accounts.ChangePassword)
}

func (h *handler) GetAccount(c *echo.Context) error {
	guardian, err := h.Accounts.LoadGuardian(c.Request().Context(), getCaller(c))
	return respond(c, http.StatusOK, guardian.Describe(), err)
}

func (h *handler) UpdateAccount(c *echo.Context) error {
	return handleBody(c, http.StatusOK, h.Accounts.UpdateAccount)
}

func (h *handler) ExportAccount(c *echo.Context) error {
	c.Response().Header().Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	c.Response().Header().Set(echo.HeaderContentDisposition, `attachment; filename="fanous-export.json"`)
	return h.Privacy.Export(c.Request().Context(), getCaller(c), c.Response())
}

func (h *handler) RequestDeletion(c *echo.Context) error {
	return handleBody(c, http.StatusAccepted, h.Privacy.RequestDeletion)
}

func (h *handler) GetPrivacyNotice(c *echo.Context) error {
	return c.JSON(http.StatusOK, h.Notice)
}
