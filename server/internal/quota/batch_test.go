package quota

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
)

// newMemoryWriter has a table whose foreign key is checked at commit.
func newMemoryWriter(t *testing.T) *batchWriter {
	t.Helper()
	db, pool, err := openDatabase(t.Context(), ":memory:")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	writer := newBatchWriter(db)
	require.NoError(t, executeStatement(writer,
		"CREATE TABLE items (id INTEGER PRIMARY KEY, parent_id REFERENCES items DEFERRABLE INITIALLY DEFERRED)"))
	return writer
}

func executeStatement(writer *batchWriter, statement string) error {
	return writer.runTransaction(context.Background(), func(db *gorm.DB) error { return db.Exec(statement).Error })
}

func listItemIDs(t *testing.T, writer *batchWriter) []int {
	t.Helper()
	var ids []int
	require.NoError(t, writer.db.Table("items").Pluck("id", &ids).Error)
	return ids
}

func TestFullQueueRejectsTransaction(t *testing.T) {
	writer := newBatchWriter(nil)
	writer.writeLock <- struct{}{}
	for range maxQueueLength {
		writer.queue <- nil
	}

	assert.ErrorIs(t, writer.runTransaction(t.Context(), nil), ErrOverloaded)
}

func TestQueueThatIsFullOfCancelledTransactionsRecovers(t *testing.T) {
	writer := newMemoryWriter(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	writer.writeLock <- struct{}{}
	for range maxQueueLength {
		require.ErrorIs(t, writer.runTransaction(ctx, nil), context.Canceled)
	}
	<-writer.writeLock

	require.ErrorIs(t, executeStatement(writer, "SELECT 1"), ErrOverloaded)

	assert.NoError(t, executeStatement(writer, "INSERT INTO items (id) VALUES (1)"))
}

func TestPanicRollsBackAndReleasesWriteLock(t *testing.T) {
	writer := newMemoryWriter(t)

	require.Panics(t, func() {
		_ = writer.runTransaction(t.Context(), func(db *gorm.DB) error {
			db.Exec("INSERT INTO items (id) VALUES (1)")
			panic("defect")
		})
	})

	require.NoError(t, executeStatement(writer, "INSERT INTO items (id) VALUES (2)"))
	assert.Equal(t, []int{2}, listItemIDs(t, writer))
}

func TestFailedCommitRollsBack(t *testing.T) {
	writer := newMemoryWriter(t)

	require.ErrorIs(t, executeStatement(writer, "INSERT INTO items VALUES (1, 99)"), gorm.ErrForeignKeyViolated)

	require.NoError(t, executeStatement(writer, "INSERT INTO items (id) VALUES (2)"))
	assert.Equal(t, []int{2}, listItemIDs(t, writer))
}

func TestErrorUndoesOnlyItsOwnTransactionInBatch(t *testing.T) {
	writer := newMemoryWriter(t)
	writer.queue <- &queuedTransaction{done: make(chan struct{}), execute: func(db *gorm.DB) error {
		db.Exec("INSERT INTO items (id) VALUES (1)")
		return assert.AnError
	}}

	require.NoError(t, executeStatement(writer, "INSERT INTO items (id) VALUES (2)"))

	assert.Equal(t, []int{2}, listItemIDs(t, writer))
}

func TestTransactionThatTimesOutInQueueNeverRuns(t *testing.T) {
	writer := newMemoryWriter(t)
	ctx, cancel := context.WithTimeout(t.Context(), 0)
	defer cancel()

	writer.writeLock <- struct{}{}
	err := writer.runTransaction(
		ctx,
		func(db *gorm.DB) error { return db.Exec("INSERT INTO items (id) VALUES (1)").Error },
	)
	<-writer.writeLock

	require.ErrorIs(t, err, context.DeadlineExceeded)
	require.NoError(t, executeStatement(writer, "INSERT INTO items (id) VALUES (2)"))
	assert.Equal(t, []int{2}, listItemIDs(t, writer))
}
