package sandbox

import (
	"context"
	"strings"
	"sync"

	"nearfoot/server/internal/quota"
)

// Verifier accepts the transaction IDs that start with sandbox-subscription- or sandbox-pack20-.
type Verifier struct {
	cancelledIDs sync.Map
}

// VerifyPurchase implements quota.PurchaseVerifier.
func (v *Verifier) VerifyPurchase(_ context.Context, storeTransactionID string) (quota.Verification, error) {
	for _, kind := range []quota.Kind{quota.KindSubscription, quota.KindPack} {
		if strings.HasPrefix(storeTransactionID, "sandbox-"+string(kind)+"-") {
			_, isCancelled := v.cancelledIDs.Load(storeTransactionID)
			return quota.Verification{Kind: kind, IsActive: !isCancelled}, nil
		}
	}
	return quota.Verification{}, quota.ErrPurchaseRejected
}

// CancelSubscription makes a subscription lapse at the end of its period.
func (v *Verifier) CancelSubscription(storeTransactionID string) {
	v.cancelledIDs.Store(storeTransactionID, true)
}
