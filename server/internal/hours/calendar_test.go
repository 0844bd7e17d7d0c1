package hours_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/hours"
)

func TestPublicHolidaysDependOnCountry(t *testing.T) {
	cases := []struct {
		countryCode, now string
		expectedIsOpen   bool
	}{
		{"FI", "2027-03-29 12:00", false},
		{"FI", "2027-03-30 12:00", true},
		{"DE", "2027-01-06 12:00", true},
		{"DE-BW", "2027-01-06 12:00", false},
		{"RU", "2027-01-05 12:00", false},
		{"CH-VD", "2027-09-20 12:00", false},
		{"BG", "2028-04-15 12:00", false},
	}
	for _, testCase := range cases {
		status := getCountryStatus(t, testCase.countryCode, "Mo-Sa 09:00-18:00; PH off", testCase.now)
		assert.Equal(t, testCase.expectedIsOpen, status.IsOpenNow, "%+v", testCase)
	}
}

func TestEasterSundayIsPublicHoliday(t *testing.T) {
	assert.False(t, getCountryStatus(t, "NL", "Mo-Su 09:00-18:00; PH off", "2027-03-28 12:00").IsOpenNow)
}

func TestHolidayRuleRequiresHolidayCalendar(t *testing.T) {
	_, err := newCalendar(t, "TR").ParseSchedule("Mo-Sa 09:00-18:00; PH off")

	assert.ErrorContains(t, err, "holiday calendar")
}

func TestWeekStartsOnLocalDate(t *testing.T) {
	calendar := newCalendar(t, "FI")
	schedule, err := calendar.ParseSchedule("24/7")
	require.NoError(t, err)
	sundayInUTC := time.Date(2027, time.January, 10, 23, 0, 0, 0, time.UTC)

	assert.Equal(t, time.Monday, schedule.ListIntervals(calendar.GetWeek(sundayInUTC))[0].Weekday)
}

func TestNewCalendarRejectsUnknownTimeZone(t *testing.T) {
	for _, timeZone := range []string{"Europe/Helsinky", "", "Local"} {
		_, err := hours.NewCalendar(timeZone, "FI")
		assert.ErrorContains(t, err, "unknown time zone", timeZone)
	}
}
