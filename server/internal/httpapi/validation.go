package httpapi

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"nearfoot/server/api"
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
}

// newValidationMiddleware checks each request against the contract.
func newValidationMiddleware() (gin.HandlerFunc, error) {
	contract, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	routes, err := gorillamux.NewRouter(contract)
	if err != nil {
		return nil, fmt.Errorf("index OpenAPI routes: %w", err)
	}
	options := &ginmiddleware.Options{
		// The middleware keeps the structure of an error only when it arrives as a MultiError.
		Options:           openapi3filter.Options{MultiError: true},
		MultiErrorHandler: func(violations openapi3.MultiError) error { return violations[0] },
	}
	return func(c *gin.Context) {
		err := ginmiddleware.ValidateRequestFromContext(c, routes, options)
		if errors.As(err, new(*http.MaxBytesError)) {
			writeError(c, errBodyTooLarge)
		} else if err != nil {
			writeInvalidRequest(c, describeViolation(err))
		}
	}, nil
}

// describeViolation returns an error that names the field and its value.
func describeViolation(err error) error {
	requestErr, isRequestErr := errors.AsType[*openapi3filter.RequestError](err)
	if !isRequestErr {
		return err
	}
	field := "body"
	if requestErr.Parameter != nil {
		field = requestErr.Parameter.Name
	}
	schemaErr, isSchemaErr := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaErr {
		return fmt.Errorf("%s: %w", field, cmp.Or(requestErr.Err, errors.New(requestErr.Reason)))
	}

	field = cmp.Or(strings.Join(schemaErr.JSONPointer(), "."), field)
	if schemaErr.SchemaField == "required" {
		return fmt.Errorf("%s is missing", field)
	}
	value, _ := json.Marshal(schemaErr.Value) // Only NaN and infinity fail, and Reason names them.
	return fmt.Errorf("%s is %.80s: %s", field, value, schemaErr.Reason)
}
