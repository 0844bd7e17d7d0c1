package quota_test

import (
	"context"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/sqlitefile"
)

func TestUnknownInstallHasFiveFreeSearches(t *testing.T) {
	assert.Equal(t, balance{free: 5}, newInstall(t).getBalance())
}

func TestReadingUnknownInstallCreatesNoRow(t *testing.T) {
	user := newInstall(t)
	user.getQuota()
	db, pool, err := sqlitefile.Open(user.path, "mode=ro")
	require.NoError(t, err)

	var rowCount int64
	require.NoError(t, db.Model(&quota.Quota{}).Count(&rowCount).Error)
	require.NoError(t, pool.Close())
	assert.Zero(t, rowCount)
}

func TestDeductionOrderIsFreeThenMonthlyThenPack(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID, packID)

	user.deductSearches(6)
	assert.Equal(t, balance{monthly: 29, pack: 20}, user.getBalance())
	user.deductSearches(30)
	assert.Equal(t, balance{pack: 19}, user.getBalance())
}

func TestRepeatOfLastSearchIsDuplicateRatherThanExhausted(t *testing.T) {
	user := newInstall(t)
	requestIDs := user.deductSearches(5)

	assert.ErrorIs(t, user.deductSearch(requestIDs[4]), quota.ErrDuplicateRequest)
}

func TestFailedDeductionDoesNotAffectConcurrentOnes(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)

	var deductions sync.WaitGroup
	for index := range 50 {
		deductions.Go(func() {
			if err := user.deductSearch(quota.ID{UUID: uuid.UUID{byte(index / 2)}}); err != nil {
				assert.ErrorIs(t, err, quota.ErrDuplicateRequest)
			}
		})
	}
	deductions.Wait()

	assert.Equal(t, balance{monthly: 10}, user.getBalance())
}

func TestDisconnectedClientIsNotCharged(t *testing.T) {
	user := newInstall(t)
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := user.service.DeductSearch(ctx, quota.Deduction{InstallID: user.id, RequestID: newID()})

	require.ErrorIs(t, err, context.Canceled)
	assert.Equal(t, balance{free: 5}, user.getBalance())
}

func TestBalanceSurvivesRestart(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID, packID)
	user.deductSearches(1)
	expected := user.getQuota()

	require.NoError(t, user.service.Close())
	user.openService()

	assert.Equal(t, expected, user.getQuota())
}

func TestDeductionsDoNotGrowWriteAheadLog(t *testing.T) {
	user := newInstall(t)
	before, err := os.Stat(user.path + "-wal")
	require.NoError(t, err)

	user.deductSearches(5)

	after, err := os.Stat(user.path + "-wal")
	require.NoError(t, err)
	assert.Equal(t, before.Size(), after.Size())
}

func TestDeductionSurvivesCrash(t *testing.T) {
	user := newInstall(t)
	user.deductSearches(2)
	// A copy of the open files is what a killed process leaves.
	crashDirectory := t.TempDir()
	require.NoError(t, os.CopyFS(crashDirectory, os.DirFS(filepath.Dir(user.path))))
	require.NoError(t, user.service.Close())

	user.path = filepath.Join(crashDirectory, filepath.Base(user.path))
	user.openService()

	assert.Equal(t, balance{free: 3}, user.getBalance())
}

func TestRefundReturnsSearchToItsSource(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID, packID)
	requestIDs := user.deductSearches(37)

	user.refundSearches(requestIDs[0], requestIDs[5], requestIDs[35])

	assert.Equal(t, balance{free: 1, monthly: 1, pack: 19}, user.getBalance())
}

func TestSearchIsRefundedOnce(t *testing.T) {
	user := newInstall(t)
	requestIDs := user.deductSearches(2)

	user.refundSearches(requestIDs[0], requestIDs[0])

	assert.Equal(t, balance{free: 4}, user.getBalance())
}

func TestRefundOfUnchargedOrForeignRequestChangesNothing(t *testing.T) {
	user := newInstall(t)

	user.refundSearches(newID(), user.addInstall().deductSearches(1)[0])

	assert.Equal(t, balance{free: 5}, user.getBalance())
}

func TestSixthRefundIsGrantedOnlyAfterThirtyDays(t *testing.T) {
	user := newInstall(t)
	user.refundSearches(user.deductSearches(5)...)
	sixthID := user.deductSearches(1)[0]

	user.refundSearches(sixthID)
	assert.Equal(t, balance{free: 4}, user.getBalance())
	user.setDate("2027-03-03")
	user.refundSearches(sixthID)
	assert.Equal(t, balance{free: 5}, user.getBalance())
}

func TestMonthlySearchIsNotRefundedIntoLaterPeriod(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)
	requestIDs := user.deductSearches(6)
	user.setDate("2027-03-01")

	user.refundSearches(requestIDs[5])

	assert.Equal(t, balance{monthly: 30}, user.getBalance())
}

func TestNilUUIDIsRefundedLikeAnyOther(t *testing.T) {
	user := install{newInstall(t).fixture, quota.ID{}}
	require.NoError(t, user.deductSearch(quota.ID{}))

	user.refundSearches(quota.ID{})

	assert.Equal(t, balance{5, 0, 0}, user.getBalance())
}
