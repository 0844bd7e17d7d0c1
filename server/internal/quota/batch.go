package quota

import (
	"cmp"
	"context"
	"errors"
	"sync/atomic"

	"gorm.io/gorm"
)

const (
	maxQueueLength = 1024
	maxBatchSize   = 64
)

var (
	// ErrOverloaded means that the request was rejected before it changed anything.
	ErrOverloaded = errors.New("too many requests are waiting for the quota database")

	errBatchPanicked = errors.New("a transaction of the same batch panicked")
)

// batchWriter lets concurrent transactions share one commit, because syncing the disk takes far longer
// than their statements. No caller returns before that commit is durable.
type batchWriter struct {
	// db has one connection, and only the holder of writeLock uses it.
	db    *gorm.DB
	queue chan *queuedTransaction
	// writeLock is a channel so that a caller can wait for it and for its result at once.
	writeLock chan struct{}
}

type queuedTransaction struct {
	execute func(*gorm.DB) error
	err     error
	done    chan struct{}
	// isClaimed is set by the batch that runs the transaction or by the caller that cancels it, whichever is first.
	isClaimed atomic.Bool
}

func newBatchWriter(db *gorm.DB) *batchWriter {
	return &batchWriter{db, make(chan *queuedTransaction, maxQueueLength), make(chan struct{}, 1)}
}

// runTransaction commits the changes of execute unless it returns an error. The caller that gets the
// lock runs the transactions of all that are waiting.
func (w *batchWriter) runTransaction(ctx context.Context, execute func(*gorm.DB) error) error {
	queued := &queuedTransaction{execute: execute, done: make(chan struct{})}
	select {
	case w.queue <- queued:
	default:
		w.commitBatchIfIdle() // No caller is left to drain a queue of cancelled transactions.
		return ErrOverloaded
	}
	for {
		select {
		case <-queued.done:
			return queued.err
		case <-ctx.Done():
			if !queued.isClaimed.Swap(true) {
				return ctx.Err()
			}
			<-queued.done
			return queued.err
		case w.writeLock <- struct{}{}:
			w.commitBatchAndUnlock()
		}
	}
}

func (w *batchWriter) commitBatchIfIdle() {
	select {
	case w.writeLock <- struct{}{}:
		w.commitBatchAndUnlock()
	default:
	}
}

func (w *batchWriter) commitBatchAndUnlock() {
	var batch []*queuedTransaction
	for range min(len(w.queue), maxBatchSize) {
		if queued := <-w.queue; !queued.isClaimed.Swap(true) {
			batch = append(batch, queued)
		}
	}
	commitErr := errBatchPanicked
	defer func() {
		for _, queued := range batch {
			queued.err = cmp.Or(commitErr, queued.err)
			close(queued.done)
		}
		<-w.writeLock
	}()
	if len(batch) > 0 {
		commitErr = commitBatch(w.db, batch)
	}
}

// commitBatch takes SQLite's write lock before it reads. It avoids sql.Tx, which starts a goroutine for
// itself and another for each query.
func commitBatch(db *gorm.DB, batch []*queuedTransaction) error {
	if _, err := executeSQL(db, "BEGIN IMMEDIATE"); err != nil {
		return err
	}
	isCommitted := false
	defer func() {
		if !isCommitted {
			_, _ = executeSQL(db, "ROLLBACK") // This fails only when SQLite has already rolled back.
		}
	}()
	if err := executeBatch(db, batch); err != nil {
		return err
	}
	_, err := executeSQL(db, "COMMIT")
	isCommitted = err == nil
	return err
}

// executeBatch gives each of several transactions a savepoint, so that its error undoes only its own changes.
func executeBatch(db *gorm.DB, batch []*queuedTransaction) error {
	if len(batch) == 1 {
		return batch[0].execute(db)
	}
	for _, queued := range batch {
		if _, err := executeSQL(db, "SAVEPOINT queued"); err != nil {
			return err
		}
		statement := "RELEASE queued"
		if queued.err = queued.execute(db); queued.err != nil {
			statement = "ROLLBACK TO queued; RELEASE queued"
		}
		if _, err := executeSQL(db, statement); err != nil {
			return err
		}
	}
	return nil
}
