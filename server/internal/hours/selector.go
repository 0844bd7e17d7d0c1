package hours

import (
	"slices"
	"time"
)

// selector is the part of a rule before its times. An empty selector matches every day.
type selector struct {
	dateRanges       []dateRange
	weekdays         []weekdaySelector
	includesHolidays bool
}

// weekdaySelector matches a weekday, or one occurrence of it in a month.
type weekdaySelector struct {
	weekday time.Weekday
	// occurrence is 1 for the first in the month, -1 for the last and 0 for every one.
	occurrence int
}

// date is a calendar date. Its year is 0 in a range that repeats every year.
type date struct {
	year  int
	month time.Month
	day   int
}

// dateRange includes both ends.
type dateRange struct {
	first, last date
}

func (s selector) hasDays() bool {
	return len(s.weekdays) > 0 || s.includesHolidays
}

func (s selector) isEmpty() bool {
	return !s.hasDays() && len(s.dateRanges) == 0
}

func (s selector) matchesDay(day *calendarDay) bool {
	if len(s.dateRanges) > 0 && !slices.ContainsFunc(s.dateRanges, day.isInRange) {
		return false
	}
	return !s.hasDays() || (s.includesHolidays && day.isHoliday) || slices.ContainsFunc(s.weekdays, day.isWeekday)
}

// sharesWeekday reports whether both selectors name one weekday for the same dates.
func (s selector) sharesWeekday(other selector) bool {
	return slices.Equal(s.dateRanges, other.dateRanges) &&
		slices.ContainsFunc(s.weekdays, func(w weekdaySelector) bool { return slices.Contains(other.weekdays, w) })
}

func (d *calendarDay) isWeekday(selector weekdaySelector) bool {
	return d.weekday == selector.weekday && (selector.occurrence == 0 || d.isOccurrence(selector.occurrence))
}

func (d *calendarDay) isOccurrence(occurrence int) bool {
	fromStart, fromEnd := (d.day-1)/daysPerWeek+1, (d.monthLength-d.day)/daysPerWeek+1
	return occurrence == fromStart || occurrence == -fromEnd
}

func (d date) isInRange(dates dateRange) bool {
	if dates.first.year == 0 {
		d.year = 0
	}
	first, last, current := dates.first.getSortKey(), dates.last.getSortKey(), d.getSortKey()
	if first > last { // The range passes New Year.
		return current >= first || current <= last
	}
	return first <= current && current <= last
}

func (d date) getSortKey() int {
	return d.year*10000 + int(d.month)*100 + d.day
}
