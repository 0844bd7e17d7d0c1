package hours_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/hours"
)

const (
	localLayout = "2006-01-02 15:04"
	// mondayNoon starts a week with no holiday.
	mondayNoon = "2027-01-11 12:00"
)

func newCalendar(tb testing.TB, countryCode string) *hours.Calendar {
	tb.Helper()
	calendar, err := hours.NewCalendar("Europe/Helsinki", countryCode)
	require.NoError(tb, err)
	return calendar
}

func parseLocalTime(tb testing.TB, localTime string) time.Time {
	tb.Helper()
	location, err := time.LoadLocation("Europe/Helsinki")
	require.NoError(tb, err)
	parsed, err := time.ParseInLocation(localLayout, localTime, location)
	require.NoError(tb, err)
	return parsed
}

// getStatus evaluates value in Finland at localTime, for a walk of 10 minutes.
func getStatus(t *testing.T, value, localTime string) hours.Status {
	t.Helper()
	return getCountryStatus(t, "FI", value, localTime)
}

func getCountryStatus(t *testing.T, countryCode, value, localTime string) hours.Status {
	t.Helper()
	calendar := newCalendar(t, countryCode)
	schedule, err := calendar.ParseSchedule(value)
	require.NoError(t, err)
	now := parseLocalTime(t, localTime)
	return schedule.GetStatus(calendar.GetWeek(now), now.Add(10*time.Minute))
}
