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
	for dayOffset := -1; dayOffset <= daysPerWeek; dayOffset++ {
		for _, open := range s.listSpans(week, dayOffset) {
			spans = append(spans, open.shiftDays(dayOffset))
		}
	}
	return mergeSpans(spans)
}

// ListIntervals returns the intervals of the seven days of week, today first.
func (s *Schedule) ListIntervals(week *Week) []Interval {
	intervals := make([]Interval, 0, daysPerWeek)
	for dayOffset := range daysPerWeek {
		for _, open := range s.listSpans(week, dayOffset) {
			end := min(open.end, open.start+minutesPerDay) // An Interval cannot express more than 24 hours.
			intervals = append(intervals, Interval{
				Weekday: week.getDay(dayOffset).weekday,
				Open:    formatMinutes(open.start),
				Close:   formatMinutes(end % minutesPerDay),
			})
		}
	}
	return intervals
}

func formatMinutes(minutes int) string {
	return fmt.Sprintf("%02d:%02d", minutes/minutesPerHour, minutes%minutesPerHour)
}
