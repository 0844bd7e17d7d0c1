package quota

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"nearfoot/server/internal/sqlitefile"
)

func TestFullQueueRejectsTransaction(t *testing.T) {
	writer := newBatchWriter(nil)
	for range maxQueueLength {
		writer.queue <- nil
	}

	assert.ErrorIs(t, writer.runTransaction(nil), ErrOverloaded)
}

func TestPanicReleasesWriteLock(t *testing.T) {
	db, pool, err := sqlitefile.Open(":memory:", "")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	writer := newBatchWriter(db)

	require.Panics(t, func() { _ = writer.runTransaction(func(*gorm.DB) error { panic("defect") }) })

	assert.NoError(t, writer.runTransaction(func(*gorm.DB) error { return nil }))
}
