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

	// matarikiDays are set by law for each year from 2027. They count from 1 June, so 31 is 1 July.
	matarikiDays = []int{
		25, 44, 36, 21, 41, 32, 24, 37, 29, 48, 40, 25, 45, 36, 49, 41, 33, 24, 37, 29, 49, 33, 25, 45, 30, 21,
	}
	matariki = &cal.Holiday{StartYear: 2027, EndYear: 2052, Func: func(holiday *cal.Holiday, year int) time.Time {
		return time.Date(year, time.June, matarikiDays[year-holiday.StartYear], 0, 0, 0, 0, cal.DefaultLoc)
	}}
)

// addedHolidaysByCountry holds the public holidays that holidaysByCountry lacks.
var addedHolidaysByCountry = map[string][]*cal.Holiday{
	"BE": easterAndPentecost, "DE-BB": easterAndPentecost, "DK": easterAndPentecost, "HU": easterAndPentecost,
	"IS": easterAndPentecost, "NL": easterAndPentecost, "NO": easterAndPentecost, "PL": easterAndPentecost,
	"AU-NT": {aa.Easter}, "AU-SA": {aa.Easter}, "IT": {aa.Easter}, "LT": {aa.Easter}, "LV": {aa.Pentecost},
	"BG": {orthodoxHolySaturday, orthodoxEaster}, "CY": {orthodoxEaster}, "RS": {orthodoxHolySaturday},

	"CH-GL": {newWeekdayHoliday(time.Thursday, time.April, 1)},
	"CH-JU": {newFixedHoliday(time.June, 23)},
	"CH-NE": {newFixedHoliday(time.March, 1)},
	"CH-OW": {newFixedHoliday(time.September, 25)},
	"CH-TI": {newFixedHoliday(time.June, 29)},
	"CH-VD": {newWeekdayHoliday(time.Monday, time.September, 16)},
	"DE-MV": {newFixedHoliday(time.March, 8)},
	"LU":    {newFixedHoliday(time.May, 9)},
	"NZ":    {matariki},
	"RU": {
		newFixedHoliday(time.January, 2), newFixedHoliday(time.January, 3), newFixedHoliday(time.January, 4),
		newFixedHoliday(time.January, 5), newFixedHoliday(time.January, 6), newFixedHoliday(time.January, 8),
	},

	"CH":    listSwissHolidays(),
	"CH-BL": listSwissHolidays(aa.GoodFriday, aa.EasterMonday, aa.WorkersDay, aa.PentecostMonday, aa.ChristmasDay2),
	"CH-GR": listSwissHolidays(aa.GoodFriday, aa.EasterMonday, aa.PentecostMonday, aa.ChristmasDay2),
	"CH-GE": listSwissHolidays(aa.GoodFriday, aa.EasterMonday, aa.PentecostMonday,
		newWeekdayHoliday(time.Thursday, time.September, 5), newFixedHoliday(time.December, 31)),
	"CH-LU": listSwissHolidays(newFixedHoliday(time.January, 2), aa.GoodFriday, aa.EasterMonday, aa.PentecostMonday,
		aa.CorpusChristi, aa.AssumptionOfMary, aa.AllSaintsDay, aa.ImmaculateConception, aa.ChristmasDay2),
	"CH-ZG": listSwissHolidays(aa.GoodFriday,
		aa.CorpusChristi, aa.AssumptionOfMary, aa.AllSaintsDay, aa.ImmaculateConception),
	"MX": {
		aa.NewYear, newWeekdayHoliday(time.Monday, time.February, 1), newWeekdayHoliday(time.Monday, time.March, 15),
		aa.WorkersDay, newFixedHoliday(time.September, 16), newWeekdayHoliday(time.Monday, time.November, 15),
		aa.ChristmasDay,
	},
}

func listSwissHolidays(cantonalHolidays ...*cal.Holiday) []*cal.Holiday {
	return append(cantonalHolidays, aa.NewYear, aa.AscensionDay, newFixedHoliday(time.August, 1), aa.ChristmasDay)
}

func newFixedHoliday(month time.Month, day int) *cal.Holiday {
	return &cal.Holiday{Month: month, Day: day, Func: cal.CalcDayOfMonth}
}

// newWeekdayHoliday returns a holiday on the first weekday from firstDay of month on.
func newWeekdayHoliday(weekday time.Weekday, month time.Month, firstDay int) *cal.Holiday {
	return &cal.Holiday{Weekday: weekday, Month: month, Day: firstDay, Offset: 1, Func: cal.CalcWeekdayFrom}
}
