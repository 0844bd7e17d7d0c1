package hours

import (
	"errors"
	"regexp"
)

const (
	noon = 12 * minutesPerHour
	// maxHour allows the notation 22:00-26:00 for hours past midnight.
	maxHour = 48
)

var clockPattern = regexp.MustCompile(`^([0-3]?\d|4[0-8])(?:[:.]([0-5]\d))?$`)

// minAmbiguousHours is keyed by the length of a closing time. "9-2" is as likely to end at 14:00 as at
// 02:00, whereas "09:00-02:00" ends at night.
var minAmbiguousHours = map[int]int{len("1"): 1, len("5:00"): 5, len("07"): 7, len("07:00"): 7}

// clockTime is one end of a time range.
type clockTime struct {
	minutes     int
	hasMeridiem bool
	// minAmbiguousMinutes is the closing time from which this spelling can mean the afternoon.
	minAmbiguousMinutes int
}

func (p *parser) parseSpans() ([]span, error) {
	if p.acceptToken("24/7") {
		return []span{{0, minutesPerDay}}, nil
	}
	var spans []span
	for p.hasNextItem(clockPattern.MatchString) {
		parsed, err := p.parseSpan()
		if err != nil {
			return nil, err
		}
		spans = append(spans, parsed)
	}
	return spans, nil
}

func (p *parser) parseSpan() (span, error) {
	start, err := p.parseClockTime()
	if err != nil {
		return span{}, err
	}
	if !p.acceptToken("-") {
		return span{}, newTokenError(p.peekToken(0), "a closing time")
	}
	end, err := p.parseClockTime()
	if err != nil {
		return span{}, err
	}
	if isAmbiguousRange(start, end) {
		return span{}, errors.New("a time range can be read on a 12-hour or a 24-hour clock")
	}

	parsed := span{start.minutes, end.minutes}
	if parsed.end == minutesPerDay-1 { // Mappers write 23:59 for midnight.
		parsed.end++
	}
	if parsed.end <= parsed.start {
		parsed.end += minutesPerDay
	}
	if duration := parsed.end - parsed.start; parsed.start > minutesPerDay || duration <= 0 || duration > minutesPerDay {
		return span{}, errors.New("a time range starts after 24:00, is empty or exceeds 24 hours")
	}
	return parsed, nil
}

// isAmbiguousRange detects "9-5", "10:00-08:00", "5-10pm" and "12am-11pm", where 12am usually means noon.
func isAmbiguousRange(start, end clockTime) bool {
	if start.hasMeridiem || end.hasMeridiem {
		return start.hasMeridiem != end.hasMeridiem || start.minutes == 0
	}
	return end.minutes >= end.minAmbiguousMinutes && end.minutes < start.minutes && start.minutes <= noon
}

func (p *parser) parseClockTime() (clockTime, error) {
	token := p.readToken()
	match := clockPattern.FindStringSubmatch(token)
	if match == nil {
		return clockTime{}, newTokenError(token, "a time")
	}
	minutes := parseNumber(match[1], 0, maxHour)*minutesPerHour + parseNumber(match[2], 0, minutesPerHour)
	meridiem := p.peekToken(0)
	if !p.acceptToken("am", "pm") {
		return clockTime{minutes: minutes, minAmbiguousMinutes: minAmbiguousHours[len(token)] * minutesPerHour}, nil
	}
	if minutes >= noon+minutesPerHour {
		return clockTime{}, newTokenError(token, "an hour up to 12 before "+meridiem)
	}
	minutes %= noon
	if meridiem == "pm" {
		minutes += noon
	}
	return clockTime{minutes: minutes, hasMeridiem: true}, nil
}
