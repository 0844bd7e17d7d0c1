package dataset

import (
	"context"
	_ "embed"
	"errors"
	"fmt"
	"runtime"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"nearfoot/server/internal/sqlitefile"
)

const (
	formatVersion   = 2
	insertBatchSize = 100
	readBatchSize   = 2000
)

//go:embed schema.sql
var schemaSQL string

// WriteFile stores data in the new or empty file at path.
func WriteFile(ctx context.Context, path string, data *Dataset) error {
	db, pool, err := sqlitefile.Open(path, "_journal_mode=OFF&_stmt_cache_size=4")
	if err != nil {
		return err
	}
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return errors.Join(
			tx.Exec(schemaSQL).Error,
			tx.Exec(fmt.Sprintf("PRAGMA user_version = %d", formatVersion)).Error,
			tx.Create(&data.Region).Error,
			tx.CreateInBatches(data.Places, insertBatchSize).Error,
			tx.CreateInBatches(data.Features, insertBatchSize).Error,
			tx.Create(&data.Graph).Error,
		)
	})
	if err := errors.Join(err, pool.Close()); err != nil {
		return fmt.Errorf("write dataset %q: %w", path, err)
	}
	return nil
}

// ReadFile loads the dataset at path.
func ReadFile(ctx context.Context, path string) (*Dataset, error) {
	db, pool, err := sqlitefile.Open(path, "mode=ro&immutable=1")
	if err != nil {
		return nil, err
	}
	data, err := readTables(db.WithContext(ctx))
	if err := errors.Join(err, pool.Close()); err != nil {
		return nil, fmt.Errorf("read dataset %q: %w; build it with `go -C server run ./cmd/import`", path, err)
	}
	return data, nil
}

func readTables(db *gorm.DB) (*Dataset, error) {
	var version int
	if err := db.Raw("PRAGMA user_version").Scan(&version).Error; err != nil {
		return nil, err
	}
	if version != formatVersion {
		return nil, fmt.Errorf("format version is %d, expected %d", version, formatVersion)
	}
	data := &Dataset{}
	var reads errgroup.Group
	reads.Go(func() error { return db.Take(&data.Region).Error })
	reads.Go(func() error { return readRows(db, &data.Places) })
	reads.Go(func() error { return readRows(db, &data.Features) })
	reads.Go(func() error { return db.Take(&data.Graph).Error })
	return data, reads.Wait()
}

// readRows loads a whole table, several rowid ranges at a time. The rowids run from 1 with no gap.
func readRows[Row any](db *gorm.DB, rows *[]Row) error {
	var rowCount int64
	if err := db.Model(rows).Count(&rowCount).Error; err != nil {
		return err
	}
	*rows = make([]Row, rowCount)

	var reads errgroup.Group
	reads.SetLimit(runtime.GOMAXPROCS(0))
	for offset := 0; offset < len(*rows); offset += readBatchSize {
		reads.Go(func() error {
			batch := make([]Row, 0, readBatchSize)
			err := db.Where("rowid > ?", offset).Order("rowid").Limit(readBatchSize).Find(&batch).Error
			copy((*rows)[offset:], batch)
			return err
		})
	}
	return reads.Wait()
}
