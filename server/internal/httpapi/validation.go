package httpapi

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"nearfoot/server/api"
)

// ginPatternReplacer converts /search/{id} to /search/:id.
var ginPatternReplacer = strings.NewReplacer("{", ":", "}", "")

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateDateTime))
	gin.DisableBindValidation() // The contract holds every rule, and the generated types have no binding tags.
}

// validateDateTime accepts exactly the values that a handler can bind, which excludes leap seconds.
func validateDateTime(value string) error {
	if new(time.Time).UnmarshalText([]byte(value)) != nil {
		return errors.New("expected an RFC 3339 time such as 2027-01-13T15:32:00Z")
	}
	return nil
}

// newValidationMiddleware checks each request against the contract.
func newValidationMiddleware() (gin.HandlerFunc, error) {
	contract, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	// Gin has already matched the route, so a lookup by its pattern replaces a second router.
	pathItems := map[string]*openapi3.PathItem{}
	for path, pathItem := range contract.Paths.Map() {
		pathItems[ginPatternReplacer.Replace(path)] = pathItem
	}
	return func(c *gin.Context) {
		err := validateRequest(c, contract, pathItems[c.FullPath()])
		if errors.As(err, new(*http.MaxBytesError)) {
			writeError(c, errBodyTooLarge)
		} else if err != nil {
			writeInvalidRequest(c, describeViolation(err))
		}
	}, nil
}

func validateRequest(c *gin.Context, contract *openapi3.T, pathItem *openapi3.PathItem) error {
	pathParams := map[string]string{}
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      &routers.Route{Spec: contract, PathItem: pathItem, Operation: pathItem.GetOperation(c.Request.Method)},
		// The handler binds the validated value instead of decoding the body again.
		Options: &openapi3filter.Options{KeepValidatedValue: true},
	})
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
