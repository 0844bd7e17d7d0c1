package hours

import (
	"errors"
	"strconv"
	"time"
)

const maxOccurrence = 5

var weekdayNames = []string{"sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"}

// findWeekday returns the time.Weekday number that token names, or -1.
func findWeekday(token string) int {
	return findName(weekdayNames, token, len("mo"))
}

func startsDay(token string) bool {
	return token == "ph" || findWeekday(token) >= 0
}

// parseDays adds one list item to target: PH, Mo, Mo-Fr or Sa[1,3].
func (p *parser) parseDays(target *selector) error {
	if p.acceptToken("ph") {
		target.includesHolidays = true
		if startsDay(p.peekToken(0)) {
			return errors.New("PH before a weekday can mean both or either")
		}
		return nil
	}
	first := findWeekday(p.readToken())
	if p.acceptToken("[") {
		return p.parseOccurrences(target, time.Weekday(first))
	}
	last := first
	if p.acceptToken("-") {
		token := p.readToken()
		if last = findWeekday(token); last < 0 {
			return newTokenError(token, "a weekday")
		}
	}
	for offset := range (last-first+daysPerWeek)%daysPerWeek + 1 {
		target.weekdays = append(target.weekdays, weekdaySelector{weekday: time.Weekday((first + offset) % daysPerWeek)})
	}
	return nil
}

func (p *parser) parseOccurrences(target *selector, weekday time.Weekday) error {
	for hasNext := true; hasNext; hasNext = p.acceptToken(",") {
		sign := 1
		if p.acceptToken("-") {
			sign = -1
		}
		token := p.readToken()
		occurrence, err := strconv.Atoi(token)
		if err != nil || occurrence < 1 || occurrence > maxOccurrence {
			return newTokenError(token, "an occurrence from 1 to 5")
		}
		target.weekdays = append(target.weekdays, weekdaySelector{weekday, sign * occurrence})
	}
	if !p.acceptToken("]") {
		return newTokenError(p.peekToken(0), "]")
	}
	return nil
}
