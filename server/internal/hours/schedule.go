// Package hours parses OpenStreetMap opening_hours values and evaluates them in local time.
package hours

import (
	"cmp"
	"slices"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
	daysPerWeek    = 7
)

// Schedule is a parsed opening_hours value.
type Schedule struct {
	rules []rule
}

// rule opens or closes a place on the days that its selector matches.
type rule struct {
	selector selector
	// spans is empty for a rule that closes the whole day.
	spans    []span
	isClosed bool
	// isAdditional rules extend the spans of earlier rules instead of replacing them.
	isAdditional bool
}

// span is a half-open range of wall-clock minutes from a day's midnight. It can pass minutesPerDay.
type span struct {
	start, end int
}

func (s span) shiftDays(dayCount int) span {
	return span{s.start + dayCount*minutesPerDay, s.end + dayCount*minutesPerDay}
}

// listSpans returns the sorted, disjoint spans that start on the day dayOffset days from today. It
// overwrites buffer to save an allocation.
func (s *Schedule) listSpans(week *Week, dayOffset int, buffer []span) []span {
	spans := buffer[:0]
	for _, rule := range s.rules {
		switch {
		case rule.isClosed && len(rule.spans) > 0:
			spans = rule.subtractBreaks(spans, week, dayOffset)
		case !rule.selector.matchesDay(week.getDay(dayOffset)):
			continue
		case rule.isAdditional && !rule.isClosed:
			spans = append(spans, rule.spans...)
		default:
			spans = append(spans[:0], rule.spans...)
		}
	}
	return mergeSpans(spans)
}

// subtractBreaks applies a rule such as "13:00-14:00 off". The adjacent days count too, because both a
// span and a break can pass midnight.
func (r rule) subtractBreaks(spans []span, week *Week, dayOffset int) []span {
	for shift := -1; shift <= 1; shift++ {
		if !r.selector.matchesDay(week.getDay(dayOffset + shift)) {
			continue
		}
		for _, closed := range r.spans {
			spans = subtractSpan(spans, closed.shiftDays(shift))
		}
	}
	return spans
}

func subtractSpan(spans []span, closed span) []span {
	var remaining []span
	for _, open := range spans {
		if open.start < closed.start {
			remaining = append(remaining, span{open.start, min(open.end, closed.start)})
		}
		if open.end > closed.end {
			remaining = append(remaining, span{max(open.start, closed.end), open.end})
		}
	}
	return remaining
}

// mergeSpans sorts spans in place and joins those that touch or overlap.
func mergeSpans(spans []span) []span {
	slices.SortFunc(spans, func(left, right span) int { return cmp.Compare(left.start, right.start) })
	merged := spans[:0]
	for _, next := range spans {
		if lastIndex := len(merged) - 1; lastIndex >= 0 && next.start <= merged[lastIndex].end {
			merged[lastIndex].end = max(merged[lastIndex].end, next.end)
		} else {
			merged = append(merged, next)
		}
	}
	return merged
}
