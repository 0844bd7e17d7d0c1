package quota_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/quota"
)

func TestParallelReplaysOfPackCreditTwenty(t *testing.T) {
	user := newInstall(t)

	var replays sync.WaitGroup
	for range 50 {
		replays.Go(func() {
			_, err := user.service.CreditPurchase(t.Context(), user.id, quota.KindPack, packID)
			assert.NoError(t, err)
		})
	}
	replays.Wait()

	assert.Equal(t, 20, user.getBalance().pack)
}

func TestReplayAfterPackSearchLeavesNineteen(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(packID)
	user.deductSearches(6)

	user.creditPurchases(packID)

	assert.Equal(t, balance{pack: 19}, user.getBalance())
}

func TestSecondSubscriptionInsidePeriodRefillsNothing(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)
	user.deductSearches(6)

	user.creditPurchases("sandbox-subscription-2")

	assert.Equal(t, balance{monthly: 29}, user.getBalance())
}

func TestUnknownTransactionOrOtherKindIsRejected(t *testing.T) {
	user := newInstall(t)
	for _, storeTransactionID := range []string{"invented", packID} {
		_, err := user.service.CreditPurchase(t.Context(), user.id, quota.KindSubscription, storeTransactionID)
		assert.ErrorIs(t, err, quota.ErrPurchaseRejected, storeTransactionID)
	}
}

func TestStoreErrorIsLoggedWithoutTransactionID(t *testing.T) {
	user := newInstall(t)
	user.isStoreDown = true

	_, err := user.service.CreditPurchase(t.Context(), user.id, quota.KindPack, packID)

	require.ErrorIs(t, err, quota.ErrBillingUnavailable)
	assert.Contains(t, user.logs.String(), "connection refused")
	assert.NotContains(t, user.logs.String(), packID)
}

func TestRestoreMovesPaidSearches(t *testing.T) {
	original := newInstall(t)
	original.creditPurchases(subscriptionID, packID)
	original.deductSearches(7)
	reinstall := original.addInstall()

	reinstall.creditPurchases(subscriptionID, packID)

	assert.Equal(t, balance{free: 5, monthly: 28, pack: 20}, reinstall.getBalance())
	assert.Equal(t, balance{}, original.getBalance())
}

func TestLapsedSubscriberKeepsPacksAfterRestore(t *testing.T) {
	original := newInstall(t)
	original.creditPurchases(subscriptionID, packID)
	original.store.CancelSubscription(subscriptionID)
	original.setDate("2027-04-01")
	reinstall := original.addInstall()

	reinstall.creditPurchases(subscriptionID)

	assert.Equal(t, balance{free: 5, pack: 20}, reinstall.getBalance())
}

func TestRestoreOntoSubscribedInstallKeepsSurplusAsPackSearches(t *testing.T) {
	original := newInstall(t)
	original.creditPurchases(subscriptionID)
	original.deductSearches(17)
	reinstall := original.addInstall()

	reinstall.creditPurchases("sandbox-subscription-2", subscriptionID)

	assert.Equal(t, balance{free: 5, monthly: 30, pack: 18}, reinstall.getBalance())
}
