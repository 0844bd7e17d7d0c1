// Package httpapi serves the contract in api/openapi.yaml.
package httpapi

import (
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-gonic/gin"

	"nearfoot/server/api"
	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/geocode"
	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/ratelimit"
	"nearfoot/server/internal/search"
)

// Services answer the requests.
type Services struct {
	Search   *search.Service
	Quotas   *quota.Service
	Geocoder *geocode.Index
	Region   dataset.Region
	Catalog  search.Catalog
}

// Options configure the handling of every request.
type Options struct {
	Logger         *slog.Logger
	TrustedProxies []string
	// RequestTimeout defaults to 8 s, which is below the app's timeout of 10 s.
	RequestTimeout time.Duration
	// RequestLimiter and InstallLimiter are nil for no limit.
	RequestLimiter *ratelimit.Limiter
	InstallLimiter *ratelimit.Limiter
	// Middleware runs before the limits and the validation.
	Middleware []gin.HandlerFunc
}

// NewRouter returns the engine with every route of the contract.
func NewRouter(services Services, options Options) (*gin.Engine, error) {
	validateRequests, err := newValidationMiddleware()
	if err != nil {
		return nil, err
	}
	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.HandleMethodNotAllowed = true
	router.NoRoute(func(c *gin.Context) { writeError(c, errUnknownPath) })
	router.NoMethod(func(c *gin.Context) { writeError(c, errUnknownMethod) })

	router.Use(growStack, logRequests(options.Logger), gin.CustomRecoveryWithWriter(nil, writePanic))
	router.Use(options.Middleware...)
	router.Use(limitRate(options.RequestLimiter), limitSize, limitDuration(options.RequestTimeout))

	handler := api.NewStrictHandlerWithOptions(newHandlers(services, options.InstallLimiter), nil,
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeInvalidRequest,
			HandlerErrorFunc:         writeError,
			ResponseErrorHandlerFunc: writeError,
		})
	api.RegisterHandlersWithOptions(router.Group("", validateRequests), handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeInvalidRequest(c, err) },
	})
	return router, nil
}
