package hours

import (
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/aa"
)

var (
	easterAndPentecost   = []*cal.Holiday{aa.Easter, aa.Pentecost}
	orthodoxEaster       = &cal.Holiday{Julian: true, Func: cal.CalcEasterOffset}
	orthodoxHolySaturday = &cal.Holiday{Julian: true, Offset: -1, Func: cal.CalcEasterOffset}
)

// addedHolidaysByCountry holds the public holidays that holidaysByCountry lacks.
var addedHolidaysByCountry = map[string][]*cal.Holiday{
	"BE": easterAndPentecost, "DE-BB": easterAndPentecost, "DK": easterAndPentecost, "HU": easterAndPentecost,
	"IS": easterAndPentecost, "NL": easterAndPentecost, "NO": easterAndPentecost, "PL": easterAndPentecost,
	"AU-NT": {aa.Easter}, "AU-SA": {aa.Easter}, "IT": {aa.Easter}, "LT": {aa.Easter}, "LV": {aa.Pentecost},
	"BG": {orthodoxHolySaturday, orthodoxEaster}, "CY": {orthodoxEaster}, "RS": {orthodoxHolySaturday},

	"CH-GL": {newWeekdayHoliday(time.Thursday, time.April, 1)},
	"CH-JU": listFixedHolidays(time.June, 23),
	"CH-NE": listFixedHolidays(time.March, 1),
	"CH-OW": listFixedHolidays(time.September, 25),
	"CH-TI": listFixedHolidays(time.June, 29),
	"CH-VD": {newWeekdayHoliday(time.Monday, time.September, 16)},
	"DE-MV": listFixedHolidays(time.March, 8),
	"LU":    listFixedHolidays(time.May, 9),
	"RU":    listFixedHolidays(time.January, 2, 3, 4, 5, 6, 7, 8),
}

func listFixedHolidays(month time.Month, days ...int) []*cal.Holiday {
	holidays := make([]*cal.Holiday, len(days))
	for index, day := range days {
		holidays[index] = &cal.Holiday{Month: month, Day: day, Func: cal.CalcDayOfMonth}
	}
	return holidays
}

// newWeekdayHoliday returns a holiday on the first weekday from firstDay of month on.
func newWeekdayHoliday(weekday time.Weekday, month time.Month, firstDay int) *cal.Holiday {
	return &cal.Holiday{Weekday: weekday, Month: month, Day: firstDay, Offset: 1, Func: cal.CalcWeekdayFrom}
}
