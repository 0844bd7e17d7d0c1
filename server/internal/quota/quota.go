// Package quota keeps the search balance of each install: deductions, refunds, purchases and renewals.
package quota

import "time"

// The number of searches that each source grants.
const (
	freeSearchCount    = 5
	monthlySearchCount = 30
	packSearchCount    = 20
)

// Quota is the balance of one install.
type Quota struct {
	Subscription
	InstallID   ID
	FreeLeft    int
	MonthlyLeft int
	PackLeft    int
	UpdatedAt   time.Time
	// isStored is false for an install that had no row when the Quota was loaded.
	isStored bool
}

// Subscription has nil times for an install that never subscribed.
type Subscription struct {
	SubActive bool
	// SubscribedAt fixes the day of the month on which each period starts.
	SubscribedAt *time.Time
	PeriodStart  *time.Time
	PeriodEnd    *time.Time
}

// source is the part of a balance that pays for a search.
type source string

const (
	sourceFree    source = "free"
	sourceMonthly source = "monthly"
	sourcePack    source = "pack"
)

// TableName overrides GORM's inflection, which reads "quota" as a plural.
func (Quota) TableName() string {
	return "quotas"
}

func (q *Quota) getCounter(from source) *int {
	switch from {
	case sourceFree:
		return &q.FreeLeft
	case sourceMonthly:
		return &q.MonthlyLeft
	default:
		return &q.PackLeft
	}
}

// deductSearch returns false when the balance is 0.
func (q *Quota) deductSearch() (source, bool) {
	for _, from := range []source{sourceFree, sourceMonthly, sourcePack} {
		if counter := q.getCounter(from); *counter > 0 {
			*counter--
			return from, true
		}
	}
	return "", false
}

func (q *Quota) refundSearch(to source) {
	*q.getCounter(to)++
	q.convertMonthlySurplus()
}

func (q *Quota) isRenewalDue(now time.Time) bool {
	return q.SubActive && !now.Before(*q.PeriodEnd)
}

// startPeriod refills the monthly searches for the period that contains now.
func (q *Quota) startPeriod(subscribedAt, now time.Time) {
	monthCount := 0
	for !now.Before(addMonths(subscribedAt, monthCount+1)) {
		monthCount++
	}
	q.MonthlyLeft = monthlySearchCount
	q.Subscription = Subscription{
		SubActive:    true,
		SubscribedAt: &subscribedAt,
		PeriodStart:  new(addMonths(subscribedAt, monthCount)),
		PeriodEnd:    new(addMonths(subscribedAt, monthCount+1)),
	}
}

// takePaidSearches moves everything except the free searches from owner to q.
func (q *Quota) takePaidSearches(owner *Quota) {
	if !q.SubActive && owner.SubscribedAt != nil {
		q.Subscription = owner.Subscription
	}
	q.MonthlyLeft += owner.MonthlyLeft
	q.PackLeft += owner.PackLeft
	q.convertMonthlySurplus()
	owner.Subscription, owner.MonthlyLeft, owner.PackLeft = Subscription{}, 0, 0
}

// convertMonthlySurplus keeps the paid searches of two merged subscriptions that exceed one month's limit.
func (q *Quota) convertMonthlySurplus() {
	surplus := max(0, q.MonthlyLeft-monthlySearchCount)
	q.MonthlyLeft -= surplus
	q.PackLeft += surplus
}

// addMonths uses the last day of a month that is too short, where time.AddDate would overflow into the next.
func addMonths(start time.Time, monthCount int) time.Time {
	result := start.AddDate(0, monthCount, 0)
	if result.Day() != start.Day() {
		return result.AddDate(0, 0, -result.Day())
	}
	return result
}
