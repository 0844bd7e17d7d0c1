package hours

import (
	"fmt"
	"time"
	_ "time/tzdata" // Hosts without zone files still resolve IANA names.

	"github.com/rickar/cal/v2"
)

// A Week covers yesterday, whose hours can pass midnight, to seven days from today, and one more day
// on each side for breaks that pass midnight.
const (
	firstDayOffset = -2
	lastDayOffset  = daysPerWeek + 1
)

// Calendar holds the time zone and the public holidays of a region.
type Calendar struct {
	location *time.Location
	holidays *cal.Calendar
}

// Week is a point in time with the local days around it. One Week serves every place of a search.
type Week struct {
	now  time.Time
	days [lastDayOffset - firstDayOffset + 1]calendarDay
}

type calendarDay struct {
	date
	weekday     time.Weekday
	monthLength int
	isHoliday   bool
}

// NewCalendar takes an IANA time zone and an ISO 3166 country (FI) or subdivision (DE-BW).
func NewCalendar(timeZone, countryCode string) (*Calendar, error) {
	location, err := time.LoadLocation(timeZone)
	// LoadLocation reads "" as UTC and "Local" as the host's zone. Neither is an IANA name.
	if err != nil || timeZone == "" || timeZone == "Local" {
		return nil, fmt.Errorf("unknown time zone %q: expected an IANA name such as Europe/Helsinki", timeZone)
	}
	holidays := &cal.Calendar{Cacheable: true}
	holidays.AddHoliday(holidaysByCountry[countryCode]...)
	holidays.AddHoliday(addedHolidaysByCountry[countryCode]...)
	return &Calendar{location: location, holidays: holidays}, nil
}

// HasHolidays reports whether the public holidays of the region are known.
func (c *Calendar) HasHolidays() bool {
	return len(c.holidays.Holidays) > 0
}

// GetWeek returns the week that starts on the local date of now.
func (c *Calendar) GetWeek(now time.Time) *Week {
	week := &Week{now: now.In(c.location)}
	year, month, day := week.now.Date()
	for index := range week.days {
		midday := time.Date(year, month, day+firstDayOffset+index, 12, 0, 0, 0, time.UTC)
		isActual, isObserved, _ := c.holidays.IsHoliday(midday)
		week.days[index] = calendarDay{
			date:        date{midday.Year(), midday.Month(), midday.Day()},
			weekday:     midday.Weekday(),
			monthLength: cal.MonthEnd(midday).Day(),
			isHoliday:   isActual || isObserved,
		}
	}
	return week
}

func (w *Week) getDay(dayOffset int) *calendarDay {
	return &w.days[dayOffset-firstDayOffset]
}

// getInstant converts wall-clock minutes from today's midnight to a point in time.
func (w *Week) getInstant(minutes int) time.Time {
	today := w.getDay(0)
	return time.Date(today.year, today.month, today.day, 0, minutes, 0, 0, w.now.Location())
}
