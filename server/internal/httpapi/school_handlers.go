package httpapi

import (
	"net/http"

	"github.com/labstack/echo/v5"

	"fanous/server/internal/api"
)

func (h *handler) CreateSchool(c *echo.Context) error {
	return handleBody(c, http.StatusCreated, h.Schools.CreateSchool)
}

func (h *handler) GetSchoolDashboard(c *echo.Context, params api.GetSchoolDashboardParams) error {
	dashboard, err := h.Reports.GetSchoolDashboard(c.Request().Context(), getCaller(c), resolveToday(params.Today))
	return respond(c, http.StatusOK, dashboard, err)
}

func (h *handler) UpdateSchool(c *echo.Context) error {
	return handleBody(c, http.StatusOK, h.Schools.UpdateSchool)
}

func (h *handler) CreateInvitation(c *echo.Context) error {
	invitation, err := h.Schools.CreateInvitation(c.Request().Context(), getCaller(c))
	return respond(c, http.StatusCreated, invitation, err)
}

func (h *handler) JoinSchool(c *echo.Context) error {
	return handleBody(c, http.StatusOK, h.Schools.JoinSchool)
}

func (h *handler) RemoveAdministrator(c *echo.Context, id api.ID) error {
	return respondEmpty(c, http.StatusNoContent, h.Schools.RemoveAdministrator(c.Request().Context(), getCaller(c), id))
}

func (h *handler) CreateClass(c *echo.Context) error {
	return handleBody(c, http.StatusCreated, h.Schools.CreateClass)
}

func (h *handler) UpdateClass(c *echo.Context, id api.ID) error {
	return handleResourceBody(c, http.StatusOK, id, h.Schools.UpdateClass)
}

func (h *handler) DeleteClass(c *echo.Context, id api.ID, params api.DeleteClassParams) error {
	return respondEmpty(c, http.StatusNoContent, h.Schools.DeleteClass(c.Request().Context(), getCaller(c), id, params))
}

func (h *handler) PromoteClass(c *echo.Context, id api.ID) error {
	return handleResourceBody(c, http.StatusOK, id, h.Schools.PromoteClass)
}

func (h *handler) AddStudents(c *echo.Context, id api.ID) error {
	return handleResourceBody(c, http.StatusCreated, id, h.Children.AddStudents)
}

func (h *handler) GetClassReport(c *echo.Context, id api.ID, params api.GetClassReportParams) error {
	report, err := h.Reports.GetClassReport(c.Request().Context(), getCaller(c), id, resolveToday(params.Today))
	return respond(c, http.StatusOK, report, err)
}

func (h *handler) GetClassSkills(c *echo.Context, id api.ID) error {
	return handleResource(c, id, h.Reports.GetClassSkills)
}

func (h *handler) GetMissedItems(c *echo.Context, id api.ID) error {
	return handleResource(c, id, h.Reports.GetMissedItems)
}

func (h *handler) ListClassAssignments(c *echo.Context, id api.ID) error {
	return handleResource(c, id, h.Assignments.ListForClass)
}

func (h *handler) CreateAssignment(c *echo.Context) error {
	return handleBody(c, http.StatusCreated, h.Assignments.Create)
}

func (h *handler) DeleteAssignment(c *echo.Context, id api.ID) error {
	return respondEmpty(c, http.StatusNoContent, h.Assignments.Delete(c.Request().Context(), getCaller(c), id))
}
