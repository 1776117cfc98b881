// Package httpapi maps HTTP to the area packages: it authenticates, decodes and responds.
package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"fanous/server/internal/accounts"
	"fanous/server/internal/api"
	"fanous/server/internal/app"
	"fanous/server/internal/config"
	"fanous/server/internal/database"
)

const (
	sessionTokenHeader = "X-Session-Token"

	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	requestTimeout    = 30 * time.Second
	transferTimeout   = 10 * time.Minute
	shutdownTimeout   = 25 * time.Second
	corsMaxAgeSeconds = 7200
	// One subscriber usually holds a whole /64.
	ipv6SubscriberBits = 64
)

// handler implements the generated interface.
type handler struct {
	*app.App
	operations map[string]*operation
}

// NewHandler returns the API and the two public pages.
func NewHandler(application *app.App) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	h := &handler{App: application, operations: operations}

	router := echo.New()
	router.Logger = slog.Default()
	router.HTTPErrorHandler = respondWithError
	router.IPExtractor = newIPExtractor(application.Config.TrustedProxies)
	router.Use(logRequest, middleware.Recover())
	if origins := application.Config.AllowedOrigins; len(origins) > 0 {
		cors, err := middleware.CORSConfig{
			AllowOrigins:  origins,
			ExposeHeaders: []string{sessionTokenHeader, "Date", "ETag", echo.HeaderRetryAfter, echo.HeaderXRequestID},
			MaxAge:        corsMaxAgeSeconds,
		}.ToMiddleware()
		if err != nil {
			return nil, errors.Join(errors.New("ALLOWED_ORIGINS is invalid"), err)
		}
		router.Use(cors)
	}
	router.Use(h.prepareRequest)

	api.RegisterHandlers(router, h)
	router.GET(privacyPath, h.showPrivacyPage)
	router.GET(accounts.ResetPath, h.showResetPage)
	router.POST(accounts.ResetPath, h.submitResetPage)
	return router, nil
}

// Serve answers requests on listener until ctx ends, then finishes the requests in flight.
func Serve(ctx context.Context, application *app.App, listener net.Listener) error {
	router, err := NewHandler(application)
	if err != nil {
		return err
	}
	if _, err := application.Catalog.GetSnapshot(ctx); err != nil {
		return err
	}
	go application.Hub.Run(ctx)

	server := &http.Server{
		Handler:           router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    16 << 10,
		// The default logger writes client addresses.
		ErrorLog: slog.NewLogLogger(slog.DiscardHandler, slog.LevelError),
	}
	serveErr := make(chan error, 1)
	go func() { serveErr <- server.Serve(listener) }()
	slog.Info("listening", "address", listener.Addr().String())
	select {
	case err := <-serveErr:
		return err
	case <-ctx.Done():
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownContext)
	}
}

// newIPExtractor reads X-Forwarded-For only from the given proxies. Echo's defaults would also
// trust every private and loopback address.
func newIPExtractor(trustedProxies []config.AddressRange) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxy := range trustedProxies {
		network := &net.IPNet{IP: proxy.Masked().Addr().AsSlice(), Mask: net.CIDRMask(proxy.Bits(), proxy.Addr().BitLen())}
		options = append(options, echo.TrustIPRange(network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// getClientIP returns the subject of per-address rate limits.
func getClientIP(c *echo.Context) string {
	if address, err := netip.ParseAddr(c.RealIP()); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return c.RealIP()
}

// logRequest logs the route pattern, never the URL or the client's address: a URL can hold a reset
// token. For the same reason the request id is always generated here.
func logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		startedAt, requestID := time.Now(), uuid.NewString()
		header := c.Response().Header()
		header.Set(echo.HeaderXRequestID, requestID)
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		header.Set(echo.HeaderCacheControl, "no-store")

		err := next(c)
		if err != nil {
			respondWithError(c, err)
		}
		response, status := echo.ResolveResponseStatus(c.Response(), nil)
		level, attributes := slog.LevelInfo, []slog.Attr{
			slog.String("requestId", requestID), slog.String("method", c.Request().Method), slog.String("route", c.Path()),
			slog.Int("status", status), slog.Int64("bytes", response.Size),
			slog.Float64("durationMs", float64(time.Since(startedAt).Microseconds())/1000),
		}
		if err != nil && classifyError(err).StatusCode() >= http.StatusInternalServerError && !errors.Is(err, context.Canceled) {
			level, attributes = slog.LevelError, append(attributes, slog.String("error", err.Error()))
		}
		slog.LogAttrs(c.Request().Context(), level, "request", attributes...)
		if err != nil && status < http.StatusBadRequest {
			// The body is incomplete, and a clean end would let the client take it for a whole one.
			panic(http.ErrAbortHandler)
		}
		return nil
	}
}

func respondWithError(c *echo.Context, err error) {
	if response, _ := echo.ResolveResponseStatus(c.Response(), nil); response.Committed {
		return
	}
	apiErr := classifyError(err)
	if apiErr.LockedUntil != nil {
		c.Response().Header().Set(echo.HeaderRetryAfter, strconv.Itoa(int(time.Until(*apiErr.LockedUntil).Seconds())+1))
	}
	// A failed write means that the client has gone.
	_ = c.JSON(apiErr.StatusCode(), apiErr)
}

// classifyError keeps the details of an unexpected error out of the response.
func classifyError(err error) *api.Error {
	if apiErr, isAPIErr := errors.AsType[*api.Error](err); isAPIErr {
		return apiErr
	}
	switch echo.StatusCode(err) {
	case http.StatusNotFound:
		return api.NewNotFoundError("route")
	case http.StatusMethodNotAllowed:
		return api.NewError(api.ErrorCodeMethodNotAllowed, "the route does not accept this method")
	case http.StatusBadRequest:
		return api.NewError(api.ErrorCodeInvalidRequest, err.Error())
	}
	if database.IsTransient(err) {
		return api.NewError(api.ErrorCodeUnavailable, "the service is temporarily unavailable; retry")
	}
	return api.NewError(api.ErrorCodeInternal, "internal error")
}
