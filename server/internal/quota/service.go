package quota

import (
	"cmp"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nearfoot/server/internal/sqlitefile"
	"nearfoot/server/migrations"
)

const (
	// Every commit is synced to disk, and every transaction takes the write lock before it reads.
	databaseParameters = "_synchronous=FULL&_txlock=immediate&_busy_timeout=5000&_foreign_keys=on&_stmt_cache_size=32"
	// With small pages a deduction writes less than one disk block. The size is fixed once WAL is on.
	filePragmas = "PRAGMA page_size = 1024; PRAGMA journal_mode = WAL"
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

// transaction is one database transaction with one reading of the clock.
type transaction struct {
	db  *gorm.DB
	now time.Time
	// renewals holds the store's answer for each install whose period has ended.
	renewals map[string]renewal
}

// OpenService opens or creates the database at path and applies its migrations.
func OpenService(ctx context.Context, path string, options Options) (*Service, error) {
	db, pool, err := sqlitefile.Open(path, databaseParameters)
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(1) // SQLite has one writer.
	if err := migrateDatabase(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("migrate quota database %q: %w", path, err), pool.Close())
	}
	return &Service{options, newBatchWriter(db), pool}, nil
}

func migrateDatabase(ctx context.Context, pool *sql.DB) error {
	if _, err := pool.ExecContext(ctx, filePragmas); err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files)
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// Close closes the database.
func (s *Service) Close() error {
	return s.pool.Close()
}

// GetQuota returns the balance of an install. It stores nothing for an unknown one.
func (s *Service) GetQuota(ctx context.Context, installID string) (Quota, error) {
	return s.runTransaction(ctx, installID, func(*transaction, *Quota) error { return nil })
}

// runTransaction renews the quota of installID and applies change to it in one transaction, which rolls
// back if ctx is done by then.
//
// The store is never called while the database is locked. A transaction that finds an ended period
// rolls back, and runs again once the store has answered.
func (s *Service) runTransaction(
	ctx context.Context, installID string, change func(*transaction, *Quota) error,
) (Quota, error) {
	renewals := map[string]renewal{}
	for {
		var quota Quota
		err := s.writer.runTransaction(func(db *gorm.DB) (err error) {
			tx := &transaction{db: db, now: s.options.Now().UTC(), renewals: renewals}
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

func (tx *transaction) loadQuota(installID string) (Quota, error) {
	quota := Quota{InstallID: installID, FreeLeft: freeSearchCount, UpdatedAt: tx.now}
	result := tx.db.Find(&quota)
	if result.Error != nil {
		return Quota{}, fmt.Errorf("load quota: %w", result.Error)
	}
	quota.isStored = result.RowsAffected > 0
	if !quota.isRenewalDue(tx.now) {
		return quota, nil
	}
	err := tx.renewSubscription(&quota)
	return quota, err
}

func (tx *transaction) saveQuota(quota *Quota) error {
	quota.UpdatedAt = tx.now
	if err := tx.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(quota).Error; err != nil {
		return fmt.Errorf("save quota: %w", err)
	}
	return nil
}
