package quota

import (
	"database/sql"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
)

// The statements of a deduction are written out, because GORM takes longer to build them than SQLite
// takes to run them.
const (
	quotaColumns   = "free_left, monthly_left, pack_left, sub_active, subscribed_at, period_start, period_end, updated_at"
	selectQuotaSQL = "SELECT " + quotaColumns + " FROM quotas WHERE install_id = ?"
	insertQuotaSQL = "INSERT INTO quotas (" + quotaColumns + ", install_id) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)"
	updateQuotaSQL = "UPDATE quotas SET (" + quotaColumns + ") = (?, ?, ?, ?, ?, ?, ?, ?) WHERE install_id = ?"
)

// transaction is one database transaction with one reading of the clock.
type transaction struct {
	db  *gorm.DB
	now time.Time
	// renewals holds the store's answer for each install whose period has ended.
	renewals map[string]renewal
}

func (tx *transaction) loadQuota(installID string) (Quota, error) {
	quota := Quota{InstallID: installID, FreeLeft: freeSearchCount, UpdatedAt: tx.now}
	err := tx.db.Raw(selectQuotaSQL, installID).Row().Scan(
		&quota.FreeLeft, &quota.MonthlyLeft, &quota.PackLeft,
		&quota.SubActive, &quota.SubscribedAt, &quota.PeriodStart, &quota.PeriodEnd, &quota.UpdatedAt)
	if err != nil && !errors.Is(err, sql.ErrNoRows) {
		return Quota{}, fmt.Errorf("load quota: %w", err)
	}
	quota.isStored = err == nil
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
	if err := tx.writeQuotaRow(statement, quota).Error; err != nil {
		return fmt.Errorf("save quota: %w", err)
	}
	return nil
}

// writeQuotaRow sets UpdatedAt and runs statement, whose parameters are quotaColumns, then install_id.
func (tx *transaction) writeQuotaRow(statement string, quota *Quota) *gorm.DB {
	quota.UpdatedAt = tx.now
	return tx.db.Exec(statement,
		quota.FreeLeft, quota.MonthlyLeft, quota.PackLeft,
		quota.SubActive, quota.SubscribedAt, quota.PeriodStart, quota.PeriodEnd, quota.UpdatedAt, quota.InstallID)
}
