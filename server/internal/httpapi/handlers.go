package httpapi

import (
	"context"
	"errors"

	"github.com/gin-gonic/gin"
	"github.com/paulmach/orb"

	"nearfoot/server/api"
	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/ratelimit"
)

// handlers implements api.StrictServerInterface. writeError maps the errors that it returns.
type handlers struct {
	Services
	region         api.Region
	installLimiter *ratelimit.Limiter
}

func newHandlers(services Services, installLimiter *ratelimit.Limiter) *handlers {
	return &handlers{services, convertRegion(services.Region, services.Catalog), installLimiter}
}

// getRequestContext replaces the pooled *gin.Context, which ignores cancellation and races with database/sql.
func getRequestContext(ctx context.Context) context.Context {
	return ctx.(*gin.Context).Request.Context()
}

func (h *handlers) SearchPlaces(
	ctx context.Context, request api.SearchPlacesRequestObject,
) (api.SearchPlacesResponseObject, error) {
	outcome, err := h.Search.FindPlaces(getRequestContext(ctx), convertSearchRequest(request.Body))
	if err != nil {
		return nil, err
	}
	response := startSearchResponse(outcome, h.region.TimeZone)

	deduction := quota.Deduction{
		InstallID:    quota.ID{UUID: request.Params.XInstallID},
		RequestID:    quota.ID{UUID: request.Body.ID},
		AdmitInstall: func() error { return h.installLimiter.TakeToken(ctx.(*gin.Context).ClientIP()) },
	}
	balance, err := h.Quotas.DeductSearch(getRequestContext(ctx), deduction)
	if errors.Is(err, quota.ErrExhausted) {
		return api.SearchPlaces402JSONResponse{
			Code: api.ErrorCodeQuotaExhausted, Message: quota.ErrExhausted.Error(), Quota: new(convertQuota(balance)),
		}, nil
	}
	if err != nil {
		return nil, err
	}
	if err := response.waitForResults(); err != nil {
		_, refundErr := h.Quotas.RefundSearch(getRequestContext(ctx), deduction.InstallID, deduction.RequestID)
		return nil, errors.Join(err, refundErr)
	}
	response.envelope.Quota = convertQuota(balance)
	return response, nil
}

func (h *handlers) RefundSearch(
	ctx context.Context, request api.RefundSearchRequestObject,
) (api.RefundSearchResponseObject, error) {
	balance, err := h.Quotas.RefundSearch(getRequestContext(ctx),
		quota.ID{UUID: request.Params.XInstallID}, quota.ID{UUID: request.ID})
	if err != nil {
		return nil, err
	}
	return api.RefundSearch200JSONResponse{CurrentQuotaJSONResponse: createQuotaResponse(balance)}, nil
}

func (h *handlers) GetQuota(
	ctx context.Context, request api.GetQuotaRequestObject,
) (api.GetQuotaResponseObject, error) {
	balance, err := h.Quotas.GetQuota(getRequestContext(ctx), quota.ID{UUID: request.Params.XInstallID})
	if err != nil {
		return nil, err
	}
	return api.GetQuota200JSONResponse{CurrentQuotaJSONResponse: createQuotaResponse(balance)}, nil
}

func (h *handlers) CreditPurchase(
	ctx context.Context, request api.CreditPurchaseRequestObject,
) (api.CreditPurchaseResponseObject, error) {
	balance, err := h.Quotas.CreditPurchase(getRequestContext(ctx),
		quota.ID{UUID: request.Params.XInstallID}, quota.Kind(request.Body.Kind), request.Body.StoreTransactionID)
	if err != nil {
		return nil, err
	}
	return api.CreditPurchase200JSONResponse{CurrentQuotaJSONResponse: createQuotaResponse(balance)}, nil
}

func (h *handlers) SuggestLocations(
	_ context.Context, request api.SuggestLocationsRequestObject,
) (api.SuggestLocationsResponseObject, error) {
	var near *orb.Point
	if request.Params.Lat != nil && request.Params.Lon != nil {
		near = &orb.Point{*request.Params.Lon, *request.Params.Lat}
	}
	suggestions := h.Geocoder.SuggestLocations(request.Params.Q, near)
	return api.SuggestLocations200JSONResponse(convertSuggestions(suggestions)), nil
}

func (h *handlers) ReverseGeocode(
	_ context.Context, request api.ReverseGeocodeRequestObject,
) (api.ReverseGeocodeResponseObject, error) {
	label, isFound := h.Geocoder.FindLabel(orb.Point{request.Params.Lon, request.Params.Lat})
	if !isFound {
		return nil, errNoLabel
	}
	return api.ReverseGeocode200JSONResponse{Label: label}, nil
}

func (h *handlers) GetRegion(context.Context, api.GetRegionRequestObject) (api.GetRegionResponseObject, error) {
	return api.GetRegion200JSONResponse(h.region), nil
}

func (h *handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200Response{}, nil
}
