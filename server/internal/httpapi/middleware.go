package httpapi

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"runtime"
	"time"

	"github.com/gin-gonic/gin"

	"nearfoot/server/internal/ratelimit"
)

const (
	maxBodyBytes          = 8 << 10
	maxQueryBytes         = 4 << 10
	requestStackBytes     = 8 << 10
	defaultRequestTimeout = 8 * time.Second
)

// growStack enlarges the stack of a new connection in one step, while it has few frames to copy.
// Otherwise the runtime copies it at each doubling, which adds about 3% to the time of a search.
func growStack(*gin.Context) {
	var frame [requestStackBytes]byte
	runtime.KeepAlive(&frame)
}

// logRequests logs the route's pattern, because its path and query hold IDs, coordinates and typed text.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level, attributes := slog.LevelInfo, []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_us", time.Since(startTime).Microseconds()),
		}
		if err := c.Errors.Last(); err != nil {
			level, attributes = slog.LevelError, append(attributes, slog.String("error", err.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func limitRate(limiter *ratelimit.Limiter) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := limiter.TakeToken(c.ClientIP()); err != nil {
			writeError(c, err)
		}
	}
}

func limitSize(c *gin.Context) {
	if len(c.Request.URL.RawQuery) > maxQueryBytes {
		writeError(c, errQueryTooLarge)
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
}

func limitDuration(timeout time.Duration) gin.HandlerFunc {
	return func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), cmp.Or(timeout, defaultRequestTimeout))
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}
