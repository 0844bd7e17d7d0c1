package quota

import (
	"context"
	"errors"
	"strings"
	"time"
)

// verificationTimeout leaves a search time to finish when the store does not answer.
const verificationTimeout = 3 * time.Second

// Kind is the product of a store transaction.
type Kind string

// The products.
const (
	KindSubscription Kind = "subscription"
	KindPack         Kind = "pack20"
)

var (
	// ErrPurchaseRejected is final: the client stops retrying the transaction.
	ErrPurchaseRejected = errors.New("storeTransactionId is unknown to the store or differs in kind")
	// ErrBillingUnavailable is temporary: the client keeps the transaction and retries.
	ErrBillingUnavailable = errors.New("storeTransactionId cannot be verified now")
)

// Verification is what the store knows about a transaction.
type Verification struct {
	Kind Kind
	// IsActive is false for a lapsed subscription. It is ignored for a pack.
	IsActive bool
}

// PurchaseVerifier asks a store about a transaction.
type PurchaseVerifier interface {
	// VerifyPurchase returns ErrPurchaseRejected for a transaction that the store does not know.
	VerifyPurchase(ctx context.Context, storeTransactionID string) (Verification, error)
}

// verifyPurchase returns no other errors than ErrPurchaseRejected and ErrBillingUnavailable.
func (s *Service) verifyPurchase(ctx context.Context, storeTransactionID string) (Verification, error) {
	if s.options.Verifier == nil {
		return Verification{}, ErrBillingUnavailable
	}
	ctx, cancel := context.WithTimeout(ctx, verificationTimeout)
	defer cancel()

	verification, err := s.options.Verifier.VerifyPurchase(ctx, storeTransactionID)
	if errors.Is(err, ErrPurchaseRejected) {
		return Verification{}, ErrPurchaseRejected
	}
	if err != nil {
		// An HTTP client's error quotes its URL, which can contain the transaction ID.
		message := strings.ReplaceAll(err.Error(), storeTransactionID, "[redacted]")
		s.options.Logger.WarnContext(ctx, "purchase verification failed", "error", message)
		return Verification{}, ErrBillingUnavailable
	}
	return verification, nil
}
