package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"nearfoot/server/api"
	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/ratelimit"
	"nearfoot/server/internal/search"
)

// statusClientClosedRequest appears only in the log, because the client disconnected.
const statusClientClosedRequest = 499

var (
	errUnknownPath    = errors.New("no route matches the path")
	errUnknownMethod  = errors.New("the route does not accept the method")
	errNoLabel        = errors.New("no named feature is within 200 m of lat and lon")
	errBodyIncomplete = errors.New("body did not arrive completely")
	errBodyTooLarge   = fmt.Errorf("body exceeds %d bytes", maxBodyBytes)
	errQueryTooLarge  = fmt.Errorf("query string exceeds %d bytes", maxQueryBytes)
)

// publicErrors are the errors whose text a client may see.
var publicErrors = []struct {
	err    error
	status int
	code   api.ErrorCode
}{
	{errUnknownPath, http.StatusNotFound, api.ErrorCodeNotFound},
	{errNoLabel, http.StatusNotFound, api.ErrorCodeNotFound},
	{errUnknownMethod, http.StatusMethodNotAllowed, api.ErrorCodeMethodNotAllowed},
	{errBodyTooLarge, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge},
	{errQueryTooLarge, http.StatusRequestURITooLong, api.ErrorCodeRequestTooLarge},
	{search.ErrOutsideRegion, http.StatusUnprocessableEntity, api.ErrorCodeOutsideRegion},
	{quota.ErrDuplicateRequest, http.StatusConflict, api.ErrorCodeDuplicateRequest},
	{quota.ErrPurchaseRejected, http.StatusUnprocessableEntity, api.ErrorCodePurchaseRejected},
	{quota.ErrBillingUnavailable, http.StatusServiceUnavailable, api.ErrorCodeBillingUnavailable},
	{quota.ErrOverloaded, http.StatusServiceUnavailable, api.ErrorCodeOverloaded},
	{context.DeadlineExceeded, http.StatusGatewayTimeout, api.ErrorCodeTimeout},
	{context.Canceled, statusClientClosedRequest, api.ErrorCodeTimeout},
}

// writeError maps err to a response. The text of an unexpected error goes only to the log.
func writeError(c *gin.Context, err error) {
	if exceeded, isExceeded := errors.AsType[ratelimit.ExceededError](err); isExceeded {
		c.Header("Retry-After", strconv.Itoa(exceeded.RetryAfterSeconds))
		c.AbortWithStatusJSON(
			http.StatusTooManyRequests,
			api.Error{Code: api.ErrorCodeRateLimited, Message: exceeded.Error()},
		)
		return
	}
	for _, public := range publicErrors {
		if errors.Is(err, public.err) {
			c.AbortWithStatusJSON(public.status, api.Error{Code: public.code, Message: public.err.Error()})
			return
		}
	}
	_ = c.Error(err)
	c.AbortWithStatusJSON(http.StatusInternalServerError,
		api.Error{Code: api.ErrorCodeInternalError, Message: "internal server error"})
}

// writeInvalidRequest rewords the errors whose text holds socket addresses or Go types.
func writeInvalidRequest(c *gin.Context, err error) {
	if errors.As(err, new(*net.OpError)) {
		err = errBodyIncomplete
	} else if typeErr, isTypeErr := errors.AsType[*json.UnmarshalTypeError](err); isTypeErr {
		err = fmt.Errorf("%s is %s, expected %s", typeErr.Field, typeErr.Value, typeErr.Type.Kind())
	}
	c.AbortWithStatusJSON(http.StatusBadRequest, api.Error{Code: api.ErrorCodeInvalidRequest, Message: err.Error()})
}

func writePanic(c *gin.Context, recovered any) {
	writeError(c, newPanicError(recovered))
}

func newPanicError(recovered any) error {
	return fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
}
