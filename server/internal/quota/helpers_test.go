package quota_test

import (
	"context"
	"fmt"
	"log/slog"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nearfoot/server/dev/sandbox"
	"nearfoot/server/internal/quota"
)

const (
	subscriptionID = "sandbox-subscription-1"
	packID         = "sandbox-pack20-1"
)

// fixture is a Service on a real file, with a frozen clock and a store that can fail.
type fixture struct {
	t           *testing.T
	service     *quota.Service
	path        string
	clock       sandbox.Clock
	store       sandbox.Verifier
	isStoreDown bool
	logs        strings.Builder
}

// install calls the service of a fixture with one install ID.
type install struct {
	*fixture
	id quota.ID
}

type balance struct {
	free, monthly, pack int
}

func newID() quota.ID {
	return quota.ID{UUID: uuid.New()}
}

// newInstall returns the first install of a new database.
func newInstall(t *testing.T) install {
	t.Helper()
	return newFixture(t, filepath.Join(t.TempDir(), "quota.db")).addInstall()
}

// newFixture returns a fixture whose date is 2027-01-31.
func newFixture(t *testing.T, path string) *fixture {
	t.Helper()
	f := &fixture{t: t, path: path}
	f.setDate("2027-01-31")
	f.openService()
	t.Cleanup(func() { require.NoError(t, f.service.Close()) })
	return f
}

func (f *fixture) openService() {
	var err error
	f.service, err = quota.OpenService(f.t.Context(), f.path,
		quota.Options{Verifier: f, Now: f.clock.Now, Logger: slog.New(slog.NewTextHandler(&f.logs, nil))})
	require.NoError(f.t, err)
}

func (f *fixture) addInstall() install {
	return install{f, newID()}
}

func (f *fixture) setDate(date string) {
	now, err := time.Parse(time.DateOnly, date)
	require.NoError(f.t, err)
	f.clock.Freeze(now)
}

func (f *fixture) VerifyPurchase(ctx context.Context, storeTransactionID string) (quota.Verification, error) {
	if f.isStoreDown {
		return quota.Verification{}, fmt.Errorf("GET /transactions/%s: connection refused", storeTransactionID)
	}
	return f.store.VerifyPurchase(ctx, storeTransactionID)
}

func (i install) getQuota() quota.Quota {
	current, err := i.service.GetQuota(i.t.Context(), i.id)
	require.NoError(i.t, err)
	return current
}

func (i install) getBalance() balance {
	current := i.getQuota()
	return balance{current.FreeLeft, current.MonthlyLeft, current.PackLeft}
}

func (i install) deductSearch(requestID quota.ID) error {
	_, err := i.service.DeductSearch(i.t.Context(), quota.Deduction{InstallID: i.id, RequestID: requestID})
	return err
}

func (i install) deductSearches(count int) (requestIDs []quota.ID) {
	for index := range count {
		requestIDs = append(requestIDs, newID())
		require.NoError(i.t, i.deductSearch(requestIDs[index]))
	}
	return requestIDs
}

func (i install) refundSearches(requestIDs ...quota.ID) {
	for _, requestID := range requestIDs {
		_, err := i.service.RefundSearch(i.t.Context(), i.id, requestID)
		require.NoError(i.t, err)
	}
}

// creditPurchases reads each kind from its sandbox transaction ID.
func (i install) creditPurchases(storeTransactionIDs ...string) {
	for _, id := range storeTransactionIDs {
		_, err := i.service.CreditPurchase(i.t.Context(), i.id, quota.Kind(strings.Split(id, "-")[1]), id)
		require.NoError(i.t, err)
	}
}
