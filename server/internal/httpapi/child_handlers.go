package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"fanous/server/internal/api"
	"fanous/server/internal/progress"
)

func (h *handler) SignInWithCode(c *echo.Context) error {
	return handlePublicBody(c, http.StatusOK, h.Children.SignInWithCode)
}

func (h *handler) GetChildState(c *echo.Context) error {
	state, err := h.Children.GetState(c.Request().Context(), getCaller(c))
	return respond(c, http.StatusOK, state, err)
}

func (h *handler) ListChildren(c *echo.Context, params api.ListChildrenParams) error {
	list, err := h.Children.ListChildren(c.Request().Context(), getCaller(c), resolveToday(params.Today))
	return respond(c, http.StatusOK, list, err)
}

func (h *handler) CreateChild(c *echo.Context) error {
	return handleBody(c, http.StatusCreated, h.Children.CreateChild)
}

func (h *handler) GetChild(c *echo.Context, id api.ID, params api.GetChildParams) error {
	child, err := h.Children.GetChild(c.Request().Context(), getCaller(c), id, resolveToday(params.Today))
	return respond(c, http.StatusOK, child, err)
}

func (h *handler) UpdateChild(c *echo.Context, id api.ID, params api.UpdateChildParams) error {
	update, err := decodeBody[api.ChildUpdate](c)
	if err != nil {
		return err
	}
	child, err := h.Children.UpdateChild(c.Request().Context(), getCaller(c), id, update, resolveToday(params.Today))
	return respond(c, http.StatusOK, child, err)
}

func (h *handler) CreateChildSession(c *echo.Context, id api.ID) error {
	return handleResource(c, id, h.Children.CreateSession)
}

func (h *handler) GetChildProgress(c *echo.Context, id api.ID) error {
	return handleResource(c, id, h.Progress.GetProgress)
}

func (h *handler) GetChildReport(c *echo.Context, id api.ID, params api.GetChildReportParams) error {
	report, err := h.Reports.GetChildReport(c.Request().Context(), getCaller(c), id, resolveToday(params.Today))
	return respond(c, http.StatusOK, report, err)
}

func (h *handler) RegenerateAccessCodes(c *echo.Context) error {
	return handleBody(c, http.StatusOK, h.Children.RegenerateCodes)
}

func (h *handler) SubmitAttempts(c *echo.Context) error {
	content, err := readJSONBody(c)
	if err != nil {
		return err
	}
	batch, err := progress.ParseBatch(content)
	if err != nil {
		return err
	}
	result, err := h.Progress.SubmitAttempts(c.Request().Context(), getCaller(c), batch)
	return respond(c, http.StatusOK, result, err)
}

func (h *handler) ReportItem(c *echo.Context) error {
	report, err := decodeBody[api.ItemReport](c)
	if err != nil {
		return err
	}
	return respondEmpty(c, http.StatusNoContent, h.Catalog.ReportItem(c.Request().Context(), getCaller(c).ID, report))
}
