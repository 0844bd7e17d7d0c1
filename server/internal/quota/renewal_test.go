package quota_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestPeriodsAreCalendarMonthsFromPurchase(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)

	for _, expected := range []string{"2027-02-28", "2027-03-31", "2027-04-30"} {
		assert.Equal(t, expected, user.getQuota().PeriodEnd.Format(time.DateOnly))
		user.setDate(expected)
	}
}

func TestThreeMonthsAwayGiveThirtySearches(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)
	user.deductSearches(6)

	user.setDate("2027-05-05")

	assert.Equal(t, balance{monthly: 30}, user.getBalance())
}

func TestSearchRenewsExhaustedSubscription(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)
	user.deductSearches(35)
	user.setDate("2027-02-28")

	user.deductSearches(1)

	assert.Equal(t, balance{monthly: 29}, user.getBalance())
}

func TestCancelledSubscriptionLapsesAtPeriodEnd(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID, packID)
	user.store.CancelSubscription(subscriptionID)

	user.setDate("2027-02-27")
	assert.Equal(t, balance{free: 5, monthly: 30, pack: 20}, user.getBalance())
	user.setDate("2027-02-28")
	assert.Equal(t, balance{free: 5, pack: 20}, user.getBalance())
}

func TestStoreErrorDoesNotLapseSubscription(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)
	user.setDate("2027-03-05")

	user.isStoreDown = true

	assert.True(t, user.getQuota().SubActive)
}

func TestSubscribingAfterLapseStartsNewPeriod(t *testing.T) {
	user := newInstall(t)
	user.creditPurchases(subscriptionID)
	user.store.CancelSubscription(subscriptionID)
	user.setDate("2027-03-10")

	user.creditPurchases("sandbox-subscription-2")

	assert.Equal(t, "2027-04-10", user.getQuota().PeriodEnd.Format(time.DateOnly))
}
