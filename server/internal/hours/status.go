package hours

import (
	"fmt"
	"time"
)

// Status describes a place at the time of a Week and at a later arrival.
type Status struct {
	IsOpenNow       bool
	IsOpenOnArrival bool
	// IsAlwaysOpen means that the place does not close in the next seven days.
	IsAlwaysOpen bool
	// ClosesAt ends the interval at arrival, else the current interval. It is zero when there is
	// neither, and when IsAlwaysOpen is true.
	ClosesAt time.Time
	// OpensAt is the next opening within seven days. It is zero while the place is open.
	OpensAt time.Time
}

// Interval is one period of a weekday in HH:MM local time. A Close at or before Open is on the next day.
type Interval struct {
	Weekday     time.Weekday
	Open, Close string
}

// GetStatus evaluates the schedule at the time of week and at arrival.
func (s *Schedule) GetStatus(week *Week, arrival time.Time) Status {
	const horizon = (daysPerWeek + 1) * minutesPerDay
	var status Status
	for _, open := range s.listWeekSpans(week) {
		start, end := week.getInstant(open.start), week.getInstant(open.end)
		if !end.After(week.now) {
			continue
		}
		status.IsOpenNow = status.IsOpenNow || !start.After(week.now)
		if !status.IsOpenNow && status.OpensAt.IsZero() {
			status.OpensAt = start
		}
		if start.After(arrival) {
			break
		}
		status.IsOpenOnArrival = end.After(arrival)
		if !start.After(week.now) && open.end >= horizon {
			status.IsAlwaysOpen = true
		} else if status.IsOpenNow || status.IsOpenOnArrival {
			status.ClosesAt = end
		}
	}
	return status
}

// listWeekSpans returns the merged spans from yesterday on, in minutes from today's midnight.
func (s *Schedule) listWeekSpans(week *Week) []span {
	spans := make([]span, 0, 2*len(week.days))
	var daySpans []span
	for dayOffset := -1; dayOffset <= daysPerWeek; dayOffset++ {
		daySpans = s.listSpans(week, dayOffset, daySpans)
		for _, open := range daySpans {
			spans = append(spans, open.shiftDays(dayOffset))
		}
	}
	return mergeSpans(spans)
}

// ListIntervals returns the intervals that start in the seven days of week, today first.
func (s *Schedule) ListIntervals(week *Week) []Interval {
	intervals := make([]Interval, 0, daysPerWeek)
	var daySpans []span
	for dayOffset := -1; dayOffset < daysPerWeek; dayOffset++ {
		daySpans = s.listSpans(week, dayOffset, daySpans)
		for _, open := range daySpans {
			// "24:00-05:00", and the part of a night after a break, start on the next day.
			if startDayOffset := dayOffset + open.start/minutesPerDay; startDayOffset >= 0 && startDayOffset < daysPerWeek {
				intervals = append(intervals, newInterval(week.getDay(startDayOffset).weekday, open))
			}
		}
	}
	return intervals
}

func newInterval(weekday time.Weekday, open span) Interval {
	end := min(open.end, open.start+minutesPerDay) // An Interval cannot express more than 24 hours.
	return Interval{weekday, clockTexts[open.start%minutesPerDay], clockTexts[end%minutesPerDay]}
}

// clockTexts holds each minute of a day as HH:MM. A response has about 150 of them.
var clockTexts = formatClockTexts()

func formatClockTexts() (texts [minutesPerDay]string) {
	for minutes := range texts {
		texts[minutes] = fmt.Sprintf("%02d:%02d", minutes/minutesPerHour, minutes%minutesPerHour)
	}
	return texts
}
