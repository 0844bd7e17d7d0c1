package quota

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"
	"gorm.io/gorm"

	"nearfoot/server/internal/sqlitefile"
	"nearfoot/server/migrations"
)

const (
	// Every commit is synced to disk, and a migration takes the write lock before it reads.
	databaseParameters = "_synchronous=FULL&_txlock=immediate&_busy_timeout=5000&_foreign_keys=on&_stmt_cache_size=32"
	// With small pages a deduction writes less than one disk block. The size is fixed once WAL is on.
	filePragmas = "PRAGMA page_size = 1024; PRAGMA journal_mode = WAL"
	// A commit that grows the write-ahead log syncs more slowly than one that overwrites it, and the log
	// starts empty. The half of this blob that exceeds SQLite's page cache fills the log, and is discarded.
	preallocateLogSQL = `BEGIN IMMEDIATE;
		CREATE TABLE padding AS SELECT zeroblob(4 * 1024 * 1024);
		ROLLBACK`
)

// IsDatabase reports whether the file at path holds balances.
func IsDatabase(path string) bool {
	db, pool, err := sqlitefile.Open(path, "mode=ro")
	if err != nil {
		return false
	}
	defer pool.Close() //nolint:errcheck // The file is only read.
	return db.Migrator().HasTable(&Quota{})
}

// openDatabase opens or creates the database at path and applies its migrations.
func openDatabase(ctx context.Context, path string) (*gorm.DB, *sql.DB, error) {
	db, pool, err := sqlitefile.Open(path, databaseParameters)
	if err != nil {
		return nil, nil, err
	}
	pool.SetMaxOpenConns(1) // SQLite has one writer.
	if err := prepareDatabase(ctx, pool); err != nil {
		return nil, nil, errors.Join(fmt.Errorf("prepare quota database %q: %w", path, err), pool.Close())
	}
	return db, pool, nil
}

func prepareDatabase(ctx context.Context, pool *sql.DB) error {
	if _, err := pool.ExecContext(ctx, filePragmas); err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectSQLite3, pool, migrations.Files)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return err
	}
	if _, err := pool.ExecContext(ctx, preallocateLogSQL); err != nil {
		_, _ = pool.ExecContext(ctx, "ROLLBACK") // The server also works with a log that has yet to grow.
	}
	return nil
}
