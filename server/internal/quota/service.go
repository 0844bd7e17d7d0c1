package quota

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"
)

// Options are the dependencies of a Service.
type Options struct {
	// Verifier is nil when no store is connected.
	Verifier PurchaseVerifier
	Now      func() time.Time
	Logger   *slog.Logger
}

// Service owns the quota database. It is safe for concurrent use.
type Service struct {
	options Options
	writer  *batchWriter
	pool    *sql.DB
}

// OpenService opens or creates the database at path and applies its migrations.
func OpenService(ctx context.Context, path string, options Options) (*Service, error) {
	db, pool, err := openDatabase(ctx, path)
	if err != nil {
		return nil, err
	}
	return &Service{options, newBatchWriter(db), pool}, nil
}

// Close closes the database.
func (s *Service) Close() error {
	return s.pool.Close()
}

// GetQuota returns the balance of an install. It stores nothing for an unknown one.
func (s *Service) GetQuota(ctx context.Context, installID ID) (Quota, error) {
	return s.runTransaction(ctx, installID, func(*transaction, *Quota) error { return nil })
}

// runTransaction renews the quota of installID and applies change to it in one transaction, which rolls
// back if ctx is done by then.
//
// The store is never called while the database is locked. A transaction that finds an ended period
// rolls back, and runs again once the store has answered.
func (s *Service) runTransaction(
	ctx context.Context, installID ID, change func(*transaction, *Quota) error,
) (Quota, error) {
	renewals := map[ID]renewal{}
	for {
		var quota Quota
		err := s.writer.runTransaction(ctx, func(db *gorm.DB) (err error) {
			tx := &transaction{db: db, now: s.options.Now().UTC().Truncate(time.Millisecond), renewals: renewals}
			if quota, err = tx.loadQuota(installID); err != nil {
				return err
			}
			return cmp.Or(change(tx, &quota), ctx.Err())
		})
		due, isRenewalDue := errors.AsType[renewalDueError](err)
		if !isRenewalDue {
			return quota, err
		}
		renewals[due.installID] = s.verifyRenewal(ctx, due.storeTransactionIDs)
	}
}
