package quota

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

// purchase records that a store transaction was credited, and to which install it belongs now.
type purchase struct {
	ID                 string
	InstallID          ID
	Kind               Kind
	StoreTransactionID string
	CreditedAt         time.Time
}

// CreditPurchase credits a store transaction once. If another install owns the transaction, all of
// that install's purchases and paid searches move to installID.
func (s *Service) CreditPurchase(
	ctx context.Context, installID ID, kind Kind, storeTransactionID string,
) (Quota, error) {
	verification, err := s.verifyPurchase(ctx, storeTransactionID)
	if err != nil {
		return Quota{}, err
	}
	if verification.Kind != kind {
		return Quota{}, ErrPurchaseRejected
	}
	return s.runTransaction(ctx, installID, func(tx *transaction, quota *Quota) error {
		if err := tx.claimPurchase(quota, kind, storeTransactionID); err != nil {
			return err
		}
		if kind == KindSubscription && verification.IsActive && !quota.SubActive {
			quota.startPeriod(tx.now, tx.now)
		}
		return tx.saveQuota(quota)
	})
}

// claimPurchase makes the install of quota the owner of a transaction.
func (tx *transaction) claimPurchase(quota *Quota, kind Kind, storeTransactionID string) error {
	var existing purchase
	switch result := tx.db.Find(&existing, "store_transaction_id = ?", storeTransactionID); {
	case result.Error != nil:
		return fmt.Errorf("load purchase: %w", result.Error)
	case result.RowsAffected == 0:
		return tx.insertPurchase(quota, kind, storeTransactionID)
	case existing.InstallID != quota.InstallID:
		return tx.movePurchases(existing.InstallID, quota)
	}
	return nil
}

func (tx *transaction) insertPurchase(quota *Quota, kind Kind, storeTransactionID string) error {
	if err := tx.db.Create(
		&purchase{uuid.NewString(), quota.InstallID, kind, storeTransactionID, tx.now},
	).Error; err != nil {
		return fmt.Errorf("insert purchase: %w", err)
	}
	if kind == KindPack {
		quota.PackLeft += packSearchCount
	}
	return nil
}

func (tx *transaction) movePurchases(ownerID ID, recipient *Quota) error {
	owner, err := tx.loadQuota(ownerID)
	if err != nil {
		return err
	}
	err = tx.db.Model(&purchase{}).Where("install_id = ?", ownerID).Update("install_id", recipient.InstallID).Error
	if err != nil {
		return fmt.Errorf("move purchases: %w", err)
	}
	recipient.takePaidSearches(&owner)
	return tx.saveQuota(&owner)
}
