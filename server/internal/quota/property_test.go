package quota_test

import (
	"errors"
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/testkit"
)

// ledger counts the searches that two installs together should hold.
type ledger struct {
	installs       []install
	expectedTotal  int
	transactionIDs []string
	// refundableIDs and refundCounts cover the current month, by install ID.
	refundableIDs map[quota.ID][]quota.ID
	refundCounts  map[quota.ID]int
}

func (l *ledger) drawInstall(t *rapid.T) install {
	return l.installs[rapid.IntRange(0, len(l.installs)-1).Draw(t, "installIndex")]
}

func (l *ledger) deductSearches(t *rapid.T) {
	user := l.drawInstall(t)
	for range rapid.IntRange(1, 6).Draw(t, "searchCount") {
		requestID := newID()
		err := user.deductSearch(requestID)
		if errors.Is(err, quota.ErrExhausted) {
			require.Equal(t, balance{}, user.getBalance())
			return
		}
		require.NoError(t, err)
		l.expectedTotal--
		l.refundableIDs[user.id] = append(l.refundableIDs[user.id], requestID)
	}
}

func (l *ledger) refundSearchTwice(t *rapid.T) {
	user := l.drawInstall(t)
	requestIDs := l.refundableIDs[user.id]
	if len(requestIDs) == 0 {
		t.Skip("no search to refund")
	}
	user.refundSearches(requestIDs[0], requestIDs[0])
	l.refundableIDs[user.id] = requestIDs[1:]
	if l.refundCounts[user.id]++; l.refundCounts[user.id] <= 5 {
		l.expectedTotal++
	}
}

func (l *ledger) purchaseProduct(t *rapid.T) {
	user := l.drawInstall(t)
	kind := rapid.SampledFrom([]quota.Kind{quota.KindSubscription, quota.KindPack}).Draw(t, "kind")
	if kind == quota.KindPack {
		l.expectedTotal += 20
	} else if !user.getQuota().SubActive {
		l.expectedTotal += 30
	}
	transactionID := fmt.Sprintf("sandbox-%s-%d", kind, len(l.transactionIDs))
	l.transactionIDs = append(l.transactionIDs, transactionID)
	user.creditPurchases(transactionID)
}

// replayTransaction is a restore whenever the other install owns the transaction.
func (l *ledger) replayTransaction(t *rapid.T) {
	if len(l.transactionIDs) == 0 {
		t.Skip("no transaction to replay")
	}
	user := l.drawInstall(t)
	user.creditPurchases(rapid.SampledFrom(l.transactionIDs).Draw(t, "transactionID"))
	// An install that lost its subscription cannot take monthly searches back.
	l.refundableIDs = map[quota.ID][]quota.ID{user.id: l.refundableIDs[user.id]}
}

func (l *ledger) advanceMonth(t *rapid.T) {
	isCancelled := rapid.Bool().Draw(t, "isCancelled")
	for _, user := range l.installs {
		current := user.getQuota()
		l.expectedTotal -= current.MonthlyLeft
		if current.SubActive && !isCancelled {
			l.expectedTotal += 30
		}
	}
	shared := l.installs[0].fixture
	for _, transactionID := range l.transactionIDs {
		if isCancelled {
			shared.store.CancelSubscription(transactionID)
		}
	}
	shared.clock.Freeze(shared.clock.Now().AddDate(0, 0, 32))
	clear(l.refundableIDs)
	clear(l.refundCounts)
}

func (l *ledger) checkTotal(t *rapid.T) {
	actualTotal := 0
	for _, user := range l.installs {
		current := user.getBalance()
		require.LessOrEqual(t, current.free, 5)
		require.LessOrEqual(t, current.monthly, 30)
		actualTotal += current.free + current.monthly + current.pack
	}
	require.Equal(t, l.expectedTotal, actualTotal)
}

func TestNoSequenceCreatesOrLosesSearch(t *testing.T) {
	testkit.CheckProperty(t, func(propertyT *rapid.T) {
		first := newInstall(t)
		model := &ledger{
			installs:      []install{first, first.addInstall()},
			expectedTotal: 10,
			refundableIDs: map[quota.ID][]quota.ID{},
			refundCounts:  map[quota.ID]int{},
		}
		propertyT.Repeat(map[string]func(*rapid.T){
			"search":   model.deductSearches,
			"refund":   model.refundSearchTwice,
			"purchase": model.purchaseProduct,
			"replay":   model.replayTransaction,
			"renew":    model.advanceMonth,
			"":         model.checkTotal,
		})
	})
}
