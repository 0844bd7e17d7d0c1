package quota_test

import (
	_ "embed"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/quota"
	"nearfoot/server/internal/sqlitefile"
)

var (
	//go:embed testdata/migration1.sql
	migration1SQL string

	storedInstallID   = quota.ID{UUID: uuid.MustParse("1f0c6a52-8d3e-4b7a-9c41-5e2f7d90ab13")}
	refundedRequestID = quota.ID{UUID: uuid.MustParse("c7d1e4f0-2a6b-4c88-b5d9-000000000001")}
	monthlyRequestID  = quota.ID{UUID: uuid.MustParse("c7d1e4f0-2a6b-4c88-b5d9-000000000006")}
)

// loadMigratedInstall returns the install of a database that was written at migration 1.
func loadMigratedInstall(t *testing.T) install {
	t.Helper()
	path := filepath.Join(t.TempDir(), "quota.db")
	db, pool, err := sqlitefile.Open(path, "")
	require.NoError(t, err)
	require.NoError(t, db.Exec(migration1SQL).Error)
	require.NoError(t, pool.Close())
	return install{newFixture(t, path), storedInstallID}
}

func TestMigrationKeepsBalance(t *testing.T) {
	assert.Equal(t, balance{1, 29, 20}, loadMigratedInstall(t).getBalance())
}

func TestMigrationKeepsTimes(t *testing.T) {
	purchasedAt := time.Date(2027, time.January, 20, 10, 15, 30, 250e6, time.UTC)

	actual := loadMigratedInstall(t).getQuota()

	assert.Equal(t, purchasedAt, actual.UpdatedAt)
	assert.Equal(t, quota.Subscription{
		SubActive: true, SubscribedAt: &purchasedAt, PeriodStart: &purchasedAt, PeriodEnd: new(purchasedAt.AddDate(0, 1, 0)),
	}, actual.Subscription)
}

func TestMigrationKeepsCharges(t *testing.T) {
	user := loadMigratedInstall(t)

	user.refundSearches(refundedRequestID, monthlyRequestID)

	assert.Equal(t, balance{1, 30, 20}, user.getBalance())
}

func TestMigrationKeepsOwnerOfPurchases(t *testing.T) {
	recipient := loadMigratedInstall(t).addInstall()

	recipient.creditPurchases(packID)

	assert.Equal(t, balance{5, 29, 20}, recipient.getBalance())
}
