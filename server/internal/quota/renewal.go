package quota

import (
	"context"
	"fmt"
)

// renewal is the store's answer about a subscription whose period has ended.
type renewal int

const (
	renewalLapsed renewal = iota
	renewalActive
	// renewalUnknown leaves the quota as it is, so the next read asks the store again.
	renewalUnknown
)

// renewalDueError rolls a transaction back until the store has answered.
type renewalDueError struct {
	installID           ID
	storeTransactionIDs []string
}

func (renewalDueError) Error() string {
	return "subscription period ended and needs verification"
}

func (tx *transaction) renewSubscription(quota *Quota) error {
	status, isVerified := tx.renewals[quota.InstallID]
	switch {
	case !isVerified:
		return tx.createRenewalDueError(quota.InstallID)
	case status == renewalUnknown:
		return nil
	case status == renewalActive:
		quota.startPeriod(*quota.SubscribedAt, tx.now)
	default:
		quota.SubActive, quota.MonthlyLeft = false, 0
	}
	return tx.saveQuota(quota)
}

func (tx *transaction) createRenewalDueError(installID ID) error {
	due := renewalDueError{installID: installID}
	err := tx.db.Model(&purchase{}).
		Where("install_id = ? AND kind = ?", installID, KindSubscription).
		Order("credited_at DESC").
		Pluck("store_transaction_id", &due.storeTransactionIDs).Error
	if err != nil {
		return fmt.Errorf("list subscriptions: %w", err)
	}
	return due
}

// verifyRenewal reports a lapse only when the store confirms it for every subscription of the install.
func (s *Service) verifyRenewal(ctx context.Context, storeTransactionIDs []string) renewal {
	status := renewalLapsed
	for _, storeTransactionID := range storeTransactionIDs {
		verification, err := s.verifyPurchase(ctx, storeTransactionID)
		if err != nil {
			status = renewalUnknown
		} else if verification.IsActive {
			return renewalActive
		}
	}
	return status
}
