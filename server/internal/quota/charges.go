package quota

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// The refund limit bounds what a client gains by claiming that responses were lost.
const (
	maxRefundCount = 5
	refundWindow   = 30 * 24 * time.Hour
)

var (
	// ErrExhausted comes with the current Quota.
	ErrExhausted = errors.New("freeLeft, monthlyLeft and packLeft are 0")
	// ErrDuplicateRequest means that nothing was deducted this time.
	ErrDuplicateRequest = errors.New("id was already used by a deducted search")
)

// Deduction identifies one search to pay for.
type Deduction struct {
	InstallID ID
	RequestID ID
	// AdmitInstall, if set, runs before the first search of an install. Its error cancels the deduction.
	AdmitInstall func() error
}

// charge records which part of a balance paid for a search.
type charge struct {
	RequestID   ID
	InstallID   ID
	Source      source
	PeriodStart *time.Time
	RefundedAt  *time.Time
}

// DeductSearch takes one search from the free, then the monthly, then the pack balance. It deducts
// nothing once ctx is done.
func (s *Service) DeductSearch(ctx context.Context, deduction Deduction) (Quota, error) {
	return s.runTransaction(ctx, deduction.InstallID, func(tx *transaction, quota *Quota) error {
		if !quota.isStored && deduction.AdmitInstall != nil {
			if err := deduction.AdmitInstall(); err != nil {
				return err
			}
		}
		from, isDeducted := quota.deductSearch()
		if !isDeducted {
			return tx.getExhaustedError(deduction.RequestID)
		}
		if err := tx.saveDeduction(quota); err != nil {
			return err
		}
		return tx.insertCharge(charge{
			RequestID: deduction.RequestID, InstallID: quota.InstallID, Source: from, PeriodStart: quota.PeriodStart,
		})
	})
}

// saveDeduction updates the row only while its stored balance is positive.
func (tx *transaction) saveDeduction(quota *Quota) error {
	if !quota.isStored {
		return tx.saveQuota(quota)
	}
	rowCount, err := tx.writeQuotaRow(updateQuotaSQL+" AND free_left + monthly_left + pack_left > 0", quota)
	if err != nil {
		return fmt.Errorf("update quota: %w", err)
	}
	if rowCount == 0 {
		return ErrExhausted
	}
	return nil
}

func (tx *transaction) insertCharge(record charge) error {
	_, err := executeSQL(tx.db, insertChargeSQL, record.RequestID, record.InstallID, record.Source, record.PeriodStart)
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrDuplicateRequest
	}
	if err != nil {
		return fmt.Errorf("insert charge: %w", err)
	}
	return nil
}

// getExhaustedError reports the repeat of a request that took the last search as a duplicate, so that
// the client asks for its refund.
func (tx *transaction) getExhaustedError(requestID ID) error {
	result := tx.db.Find(&charge{}, "request_id = ?", requestID)
	if result.Error != nil {
		return fmt.Errorf("load charge: %w", result.Error)
	}
	if result.RowsAffected > 0 {
		return ErrDuplicateRequest
	}
	return ErrExhausted
}

// RefundSearch returns a deducted search to the balance that it came from, at most once.
func (s *Service) RefundSearch(ctx context.Context, installID, requestID ID) (Quota, error) {
	return s.runTransaction(ctx, installID, func(tx *transaction, quota *Quota) error {
		var record charge
		var refundCount int64
		err := errors.Join(
			tx.db.Find(&record, "request_id = ? AND install_id = ? AND refunded_at IS NULL", requestID, installID).Error,
			tx.db.Model(&charge{}).
				Where("install_id = ? AND refunded_at > ?", installID, tx.now.Add(-refundWindow)).
				Count(&refundCount).Error,
		)
		if err != nil {
			return fmt.Errorf("load charges: %w", err)
		}
		isCharged := record.Source != ""
		if !isCharged || refundCount >= maxRefundCount || record.isExpired(quota) {
			return nil
		}

		err = tx.db.Model(&charge{}).Where("request_id = ?", requestID).Update("refunded_at", tx.now).Error
		if err != nil {
			return fmt.Errorf("mark charge as refunded: %w", err)
		}
		quota.refundSearch(record.Source)
		return tx.saveQuota(quota)
	})
}

// isExpired reports whether a monthly search belongs to a period that is over.
func (c charge) isExpired(quota *Quota) bool {
	return c.Source == sourceMonthly && (!quota.SubActive || !c.PeriodStart.Equal(*quota.PeriodStart))
}
