package hours

import (
	"cmp"
	"errors"
	"strconv"
	"time"
)

const (
	minYear       = 1900
	maxYear       = 2099
	maxDayOfMonth = 31
)

var monthNames = []string{
	"january", "february", "march", "april", "may", "june",
	"july", "august", "september", "october", "november", "december",
}

// findMonth returns the month that token names, or 0.
func findMonth(token string) time.Month {
	return time.Month(findName(monthNames, token, len("jan")) + 1)
}

// parseNumber returns the value of token if it is from minimum to maximum, or 0.
func parseNumber(token string, minimum, maximum int) int {
	number, err := strconv.Atoi(token)
	if err != nil || number < minimum || number > maximum {
		return 0
	}
	return number
}

func startsDate(token string) bool {
	return findMonth(token) != 0 || parseNumber(token, minYear, maxYear) != 0
}

// parseDateRange reads Aug, Jun-Aug, Dec 24, Dec 24-26, Dec 24-Jan 06 or 2027 Jul 01-2027 Aug 08.
func (p *parser) parseDateRange() (dateRange, error) {
	first := p.parseDate()
	last := first
	if p.acceptToken("-") {
		last = p.parseDate()
	}
	if first.month == 0 || (last.month == 0 && (first.day == 0 || last.day < first.day)) {
		return dateRange{}, errors.New("a date range has no month or no end")
	}
	first.day = cmp.Or(first.day, 1)
	last.month, last.day = cmp.Or(last.month, first.month), cmp.Or(last.day, maxDayOfMonth)
	return resolveYears(dateRange{first, last})
}

// resolveYears gives the end of a range a year when its start has one.
func resolveYears(dates dateRange) (dateRange, error) {
	if dates.first.year != 0 && dates.last.year == 0 {
		dates.last.year = dates.first.year
		if dates.last.getSortKey() < dates.first.getSortKey() {
			dates.last.year++
		}
	}
	if dates.last.year != 0 && (dates.first.year == 0 || dates.last.getSortKey() < dates.first.getSortKey()) {
		return dateRange{}, errors.New("a date range has inconsistent years")
	}
	return dates, nil
}

// parseDate reads a year, a month and a day. Each is optional and 0 when absent.
func (p *parser) parseDate() date {
	var parsed date
	if parsed.year = parseNumber(p.peekToken(0), minYear, maxYear); parsed.year != 0 {
		p.readToken()
	}
	if parsed.month = findMonth(p.peekToken(0)); parsed.month != 0 {
		p.readToken()
	}
	if parsed.day = parseNumber(p.peekToken(0), 1, maxDayOfMonth); parsed.day != 0 {
		p.readToken()
	}
	return parsed
}
