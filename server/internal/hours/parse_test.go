package hours_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// expectedWeeks maps values to their intervals from Monday 11 January 2027.
var expectedWeeks = map[string]string{
	"Mo,We 09:00-17:00":                      "Mo 09:00-17:00, We 09:00-17:00",
	"Su-Mo 10:00-12:00":                      "Mo 10:00-12:00, Su 10:00-12:00",
	"Tu 09:00-14:00,16:30-20:00":             "Tu 09:00-14:00, Tu 16:30-20:00",
	"Tu 09:00-14:00 16:30-20:00":             "Tu 09:00-14:00, Tu 16:30-20:00",
	"Tu 09:00-14:00,14:00-20:00":             "Tu 09:00-20:00",
	"Fr 19:00-02:00":                         "Fr 19:00-02:00",
	"Fr 19:00-26:00":                         "Fr 19:00-02:00",
	"Fr 00:00-23:59":                         "Fr 00:00-00:00",
	"Fr 00:00-24:00, Fr 20:00-02:00":         "Fr 00:00-00:00",
	"Mo-Tu 09:00-17:00; Tu 10:00-12:00":      "Mo 09:00-17:00, Tu 10:00-12:00",
	"Mo 09:00-12:00, Mo 15:00-18:00":         "Mo 09:00-12:00, Mo 15:00-18:00",
	"Mo-Tu 09:00-17:00; Tu off":              "Mo 09:00-17:00",
	"Mo-Tu 09:00-17:00, Tu off":              "Mo 09:00-17:00",
	"Mo 09:00-17:00; 13:00-14:00 off":        "Mo 09:00-13:00, Mo 14:00-17:00",
	"Mo 20:00-05:00; Tu 02:00-05:00 off":     "Mo 20:00-02:00",
	"Mo 20:00-05:00; Tu 02:00-03:00 off":     "Mo 20:00-02:00, Tu 03:00-05:00",
	"Fr,Su 24:00-05:00":                      "Mo 00:00-05:00, Sa 00:00-05:00",
	`Mo 11:00-15:00 open; Tu off "a; b"`:     "Mo 11:00-15:00",
	"Mo[2] 09:00-10:00; Tu[1,3] 09:00-10:00": "Mo 09:00-10:00",
	"Mo[-3] 09:00-10:00; Tu[-1] 09:00-10:00": "Mo 09:00-10:00",

	"24/7 closed": "",
	"closed":      "",
	"off":         "",

	"Oct-Mar: Sa 08:00-13:00; Apr-Sep: Sa 07:00-13:00": "Sa 08:00-13:00",
	"Mo-We 09:00-17:00; Jan 11-12 off":                 "We 09:00-17:00",
	"Mo-We 09:00-17:00; Dec 24-Jan 11,Jan 13 off":      "Tu 09:00-17:00",
	"Mo 09:00-17:00; 2017 Jan 1 - 2017 Aug 8 off":      "Mo 09:00-17:00",
	"Mo-Tu 09:00-17:00; 2026 Dec 20-Jan 11 off":        "Tu 09:00-17:00",

	"Sa-su 9:00 - 19:00":            "Sa 09:00-19:00, Su 09:00-19:00",
	"Fr 08:00-19:00 Sa 09:00-19:00": "Fr 08:00-19:00, Sa 09:00-19:00",
	"Sa, Su 09:00-16:00":            "Sa 09:00-16:00, Su 09:00-16:00",
	"Fr11:00–24:00;":                "Fr 11:00-00:00",
	"Saturday: 10-18":               "Sa 10:00-18:00",
	"Sa 15-02":                      "Sa 15:00-02:00",
	"Mo. 09.00 - 20.00 Uhr":         "Mo 09:00-20:00",
	"Mon 11am to 11:30pm":           "Mo 11:00-23:30",
	"Mon 12pm-12am":                 "Mo 12:00-00:00",
}

var unknownValues = []string{
	"", ";", "Mo-Fr", "17:00+", "11:00-22:00+", "Mo-Fr 16:00-", "sunrise-sunset", `"by appointment"`,
	`Mo 10:00-21:00 "except in summer"`, "Mo-Fr 09:00-17:00; SH off", "Mo-Fr 09:00-17:00; PH open",
	"Mo-Fr 09:00-17:00 || Sa 10:00-12:00", "Mo-Fr 06:60-16:30", "Mo-Xy 09:00-17:00", "Mo 10:00-40:00",
	"Mo-Fr 9-5", "Mo 5-10pm", "Sa 12am-11pm", "Mo 10am-13:30pm", "PH Mo 13:00-15:00", "Sa[6] 10:00-12:00",
	"Mo-Fr 09:00-13:00; 16:00-20:00", "Mo-Fr 09:00-13:00 We 16:00-20:00", "Dec 26-24 off", "2027 off",
	"Jan 01-2027 Feb 01 off", "Пн-Пт 11:00-20:00", "Su off", "Mo-Fr 09:00-13:30; Mo-Fr 16:30-20:30",
	"Mo-Sa 10:00-08:00", "9:00-5:00", "09:00-17:00; Dec 24,PH off", `10:00-12:00 open "in spring"`,
}

func TestParseScheduleReadsValue(t *testing.T) {
	calendar := newCalendar(t, "FI")
	week := calendar.GetWeek(parseLocalTime(t, mondayNoon))
	for value, expected := range expectedWeeks {
		t.Run(value, func(t *testing.T) {
			schedule, err := calendar.ParseSchedule(value)
			require.NoError(t, err)

			var actual []string
			for _, interval := range schedule.ListIntervals(week) {
				actual = append(actual, fmt.Sprintf("%.2s %s-%s", interval.Weekday, interval.Open, interval.Close))
			}
			assert.Equal(t, expected, strings.Join(actual, ", "))
		})
	}
}

func TestParseScheduleReadsLooseSpellingAsStandardSpelling(t *testing.T) {
	calendar := newCalendar(t, "FI")
	for loose, standard := range map[string]string{
		"Mo-su 9:00 - 19:00":               "Mo-Su 09:00-19:00",
		"Mo-Fr 08:00-19:00 Sa 09:00-19:00": "Mo-Fr 08:00-19:00; Sa 09:00-19:00",
		"Sa, Su 09:00-16:00":               "Sa,Su 09:00-16:00",
	} {
		expected, err := calendar.ParseSchedule(standard)
		require.NoError(t, err)
		actual, err := calendar.ParseSchedule(loose)
		require.NoError(t, err)
		assert.Equal(t, expected, actual, loose)
	}
}

func TestParseScheduleRejectsIncompleteOrAmbiguousValue(t *testing.T) {
	calendar := newCalendar(t, "FI")
	for _, value := range unknownValues {
		_, err := calendar.ParseSchedule(value)
		assert.Error(t, err, value)
	}
}

func FuzzParseSchedule(f *testing.F) {
	for value := range expectedWeeks {
		f.Add(value)
	}
	for _, value := range unknownValues {
		f.Add(value)
	}
	calendar := newCalendar(f, "FI")
	now := parseLocalTime(f, mondayNoon)
	week, arrival := calendar.GetWeek(now), now.Add(time.Hour)

	f.Fuzz(func(t *testing.T, value string) {
		schedule, err := calendar.ParseSchedule(value)
		if err != nil {
			return
		}
		status := schedule.GetStatus(week, arrival)
		if status.IsOpenOnArrival && !status.IsAlwaysOpen {
			assert.True(t, status.ClosesAt.After(arrival))
		}
		assert.True(t, status.OpensAt.IsZero() || (!status.IsOpenNow && status.OpensAt.After(now)))
		for _, interval := range schedule.ListIntervals(week) {
			assert.Less(t, interval.Open, "24:00")
			assert.Less(t, interval.Close, "24:00")
		}
	})
}
