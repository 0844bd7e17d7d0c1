// Package sandbox holds the server's stand-ins and the /dev routes that control them.
package sandbox

import (
	"context"
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/go-playground/validator/v10"

	"nearfoot/server/api"
	"nearfoot/server/internal/application"
	"nearfoot/server/internal/hours"
	"nearfoot/server/internal/search"
)

// NewApplication returns the server with a fake clock, a sandbox store and a replaceable provider.
func NewApplication(ctx context.Context, options application.Options) (*application.Application, error) {
	clock, verifier, provider := &Clock{}, &Verifier{}, &stubProvider{}
	options.Now, options.Verifier = clock.Now, verifier
	options.WrapProvider = func(delegate search.Provider, calendar *hours.Calendar) search.Provider {
		provider.delegate, provider.calendar = delegate, calendar
		return provider
	}
	options.Middleware = append(options.Middleware, cors.New(cors.Config{
		AllowOriginFunc: isLocalOrigin,
		AllowMethods:    []string{http.MethodGet, http.MethodPost, http.MethodDelete},
		AllowHeaders:    []string{"Content-Type", "X-Install-Id"},
		ExposeHeaders:   []string{"Retry-After"},
		MaxAge:          time.Hour,
	}))
	server, err := application.New(ctx, options)
	if err != nil {
		return nil, err
	}

	routes := server.Router.Group("/dev", requireLoopback)
	routes.PUT("/clock", handleJSON(func(body clockRequest) error {
		clock.Freeze(body.Now)
		return nil
	}))
	routes.DELETE("/clock", func(*gin.Context) { clock.Release() })
	routes.PUT("/provider", handleJSON(provider.setStub))
	routes.DELETE("/provider", func(*gin.Context) { provider.stub.Store(nil) })
	routes.DELETE("/subscriptions/:id", func(c *gin.Context) { verifier.CancelSubscription(c.Param("id")) })
	return server, nil
}

type clockRequest struct {
	Now time.Time `validate:"required" json:"now"`
}

// isLocalOrigin admits the browser preview on this machine or its network, and no public site.
func isLocalOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address := net.ParseIP(parsed.Hostname())
	return parsed.Hostname() == "localhost" || address.IsLoopback() || address.IsPrivate()
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatusJSON(http.StatusNotFound,
			api.Error{Code: api.ErrorCodeNotFound, Message: "/dev routes require a loopback address"})
	}
}

func handleJSON[Body any](handleBody func(Body) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		var body Body
		err := c.ShouldBindJSON(&body)
		if err == nil {
			err = validator.New().Struct(body)
		}
		if err == nil {
			err = handleBody(body)
		}
		if err != nil {
			c.JSON(http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: err.Error()})
		}
	}
}
