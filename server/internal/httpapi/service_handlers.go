package httpapi

import (
	"context"
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/labstack/echo/v5"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
)

// Events are small, and thousands of sockets stay open.
const socketBufferBytes = 1024

func (h *handler) GetLiveness(c *echo.Context) error {
	return c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}

func (h *handler) GetReadiness(c *echo.Context) error {
	if err := database.CheckSchema(c.Request().Context(), h.DB); err != nil {
		return errors.Join(api.NewError(api.ErrorCodeUnavailable, "the database is unreachable or its schema is outdated"), err)
	}
	if !h.Hub.IsConnected() {
		return c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusDegraded})
	}
	return c.JSON(http.StatusOK, api.Health{Status: api.HealthStatusOk})
}

func (h *handler) OpenLiveSocket(c *echo.Context) error {
	var refusal error
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		CheckOrigin:     h.isAllowedOrigin,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, reason error) {
			refusal = api.NewError(api.ErrorCodeInvalidRequest, reason.Error())
			if status == http.StatusForbidden {
				refusal = api.NewError(api.ErrorCodeForbidden, "the Origin header is not in ALLOWED_ORIGINS")
			}
		},
	}
	connection, err := upgrader.Upgrade(c.Response(), c.Request(), nil)
	if err != nil {
		return refusal
	}
	// Returning releases the request's buffers.
	go h.Hub.ServeSocket(connection, h.authorizeSubscription)
	return nil
}

// isAllowedOrigin accepts the server's own origin, which React Native sends by default.
func (h *handler) isAllowedOrigin(request *http.Request) bool {
	origin := request.Header.Get(echo.HeaderOrigin)
	if origin == "" || origin == h.Config.PublicURL || slices.Contains(h.Config.AllowedOrigins, origin) || slices.Contains(h.Config.AllowedOrigins, "*") {
		return true
	}
	parsed, err := url.Parse(origin)
	return err == nil && strings.EqualFold(parsed.Host, request.Host)
}

func (h *handler) authorizeSubscription(ctx context.Context, request api.LiveSubscription) (guardianID, topicID uuid.UUID, err error) {
	caller, _, err := h.Sessions.Authenticate(ctx, request.Token)
	if err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	topicID, err = h.Schools.AuthorizeFeed(ctx, caller, request.ClassID)
	return caller.ID, topicID, err
}
