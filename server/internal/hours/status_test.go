package hours_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nearfoot/server/internal/hours"
)

func TestOpenPlaceReportsClosingTime(t *testing.T) {
	cases := []struct{ name, value, now, expected string }{
		{"same day", "09:00-22:00", mondayNoon, "2027-01-11 22:00"},
		{"at the opening minute", "12:00-22:00", mondayNoon, "2027-01-11 22:00"},
		{"before midnight", "Mo 19:00-02:00", "2027-01-11 23:00", "2027-01-12 02:00"},
		{"after midnight", "Mo 19:00-02:00", "2027-01-12 01:00", "2027-01-12 02:00"},
		{"next day has its own rule", "Fr-Sa 10:00-03:00; Su 13:00-21:00", "2027-01-17 00:30", "2027-01-17 03:00"},
		{"adjacent days merge", "Mo-We 00:00-24:00", mondayNoon, "2027-01-14 00:00"},
		{"reopens during the walk", "09:00-12:02,12:05-18:00", mondayNoon, "2027-01-11 18:00"},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			status := getStatus(t, testCase.value, testCase.now)

			assert.True(t, status.IsOpenNow)
			assert.Equal(t, testCase.expected, status.ClosesAt.Format(localLayout))
		})
	}
}

func TestClosedPlaceReportsNextOpening(t *testing.T) {
	for value, expected := range map[string]string{
		"17:00-22:00":    "2027-01-11 17:00",
		"09:00-12:00":    "2027-01-12 09:00",
		"Mo 09:00-11:00": "2027-01-18 09:00",
	} {
		assert.Equal(t, hours.Status{OpensAt: parseLocalTime(t, expected)}, getStatus(t, value, mondayNoon), value)
	}
}

func TestPermanentlyClosedPlaceHasNoTimes(t *testing.T) {
	assert.Equal(t, hours.Status{}, getStatus(t, "closed", mondayNoon))
}

func TestPlaceOpensDuringWalk(t *testing.T) {
	expected := hours.Status{
		IsOpenOnArrival: true,
		OpensAt:         parseLocalTime(t, "2027-01-11 17:00"),
		ClosesAt:        parseLocalTime(t, "2027-01-11 22:00"),
	}
	assert.Equal(t, expected, getStatus(t, "17:00-22:00", "2027-01-11 16:55"))
}

func TestPlaceClosesDuringWalk(t *testing.T) {
	expected := hours.Status{IsOpenNow: true, ClosesAt: parseLocalTime(t, "2027-01-11 22:00")}
	assert.Equal(t, expected, getStatus(t, "09:00-22:00", "2027-01-11 21:50"))
}

func TestAlwaysOpenPlaceHasNoClosingTime(t *testing.T) {
	expected := hours.Status{IsOpenNow: true, IsOpenOnArrival: true, IsAlwaysOpen: true}
	for _, value := range []string{"24/7", "Mo-Su 00:00-24:00", "06:00-06:00"} {
		assert.Equal(t, expected, getStatus(t, value, "2027-01-11 23:50"), value)
	}
}

func TestClockChangeShortensNight(t *testing.T) {
	status := getStatus(t, "22:00-05:00", "2027-03-28 02:20")

	assert.Equal(t, 90*time.Minute, status.ClosesAt.Sub(parseLocalTime(t, "2027-03-28 02:30")))
}
