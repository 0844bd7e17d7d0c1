package quota

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// transaction is one database transaction with one reading of the clock.
type transaction struct {
	db  *gorm.DB
	now time.Time
	// renewals holds the store's answer for each install whose period has ended.
	renewals map[ID]renewal
}

func (tx *transaction) loadQuota(installID ID) (Quota, error) {
	quota, updatedAtMs := Quota{InstallID: installID, FreeLeft: freeSearchCount}, tx.now.UnixMilli()
	err := queryRow(tx.db, selectQuotaSQL, installID).Scan(
		&quota.FreeLeft, &quota.MonthlyLeft, &quota.PackLeft,
		&quota.SubActive, &quota.SubscribedAt, &quota.PeriodStart, &quota.PeriodEnd, &updatedAtMs)
	if err != nil && !errors.Is(err, sql.ErrNoRows) {
		return Quota{}, fmt.Errorf("load quota: %w", err)
	}
	quota.UpdatedAt, quota.isStored = time.UnixMilli(updatedAtMs).UTC(), err == nil
	if !quota.isRenewalDue(tx.now) {
		return quota, nil
	}
	err = tx.renewSubscription(&quota)
	return quota, err
}

func (tx *transaction) saveQuota(quota *Quota) error {
	statement := insertQuotaSQL
	if quota.isStored {
		statement = updateQuotaSQL
	}
	if _, err := tx.writeQuotaRow(statement, quota); err != nil {
		return fmt.Errorf("save quota: %w", err)
	}
	return nil
}

// writeQuotaRow sets UpdatedAt and runs statement, whose parameters are quotaColumns, then install_id.
func (tx *transaction) writeQuotaRow(statement string, quota *Quota) (rowCount int64, err error) {
	quota.UpdatedAt = tx.now
	return executeSQL(tx.db, statement,
		quota.FreeLeft, quota.MonthlyLeft, quota.PackLeft,
		quota.SubActive, quota.SubscribedAt, quota.PeriodStart, quota.PeriodEnd, tx.now.UnixMilli(), quota.InstallID)
}
