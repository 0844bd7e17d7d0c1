package hours

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

// ParseSchedule parses an opening_hours value. It rejects every value that it cannot read completely
// and unambiguously, and every value that uses PH when the calendar has no holidays.
func (c *Calendar) ParseSchedule(value string) (*Schedule, error) {
	rules, err := newParser(value).parseRules()
	if err != nil {
		return nil, fmt.Errorf("parse opening_hours %q: %w", value, err)
	}
	if !c.HasHolidays() && slices.ContainsFunc(rules, func(r rule) bool { return r.selector.includesHolidays }) {
		return nil, fmt.Errorf("parse opening_hours %q: PH requires a holiday calendar", value)
	}
	return &Schedule{rules: rules}, nil
}

func (p *parser) parseRules() ([]rule, error) {
	var rules []rule
	separator := ""
	for len(rules) == 0 || len(p.tokens) > 0 {
		next, err := p.parseRule()
		if err != nil {
			return nil, err
		}
		if err := checkSequence(rules, separator, next); err != nil {
			return nil, err
		}
		next.isAdditional = separator == ","
		rules = append(rules, next)

		separator = p.peekToken(0)
		if !p.acceptToken(";", ",") {
			separator = ""
		}
	}
	if !slices.ContainsFunc(rules, func(r rule) bool { return !r.isClosed || r.selector.isEmpty() }) {
		return nil, errors.New("the value names only the days that are closed")
	}
	return rules, nil
}

// checkSequence rejects a rule that could be meant either to replace or to extend the rules before it,
// as in "Mo-Fr 09:00-13:00; 16:00-20:00" and "Mo-Fr 09:00-13:00 We 16:00-20:00".
func checkSequence(previous []rule, separator string, next rule) error {
	if len(previous) == 0 {
		return nil
	}
	isBreak := next.isClosed && len(next.spans) > 0
	if next.selector.isEmpty() && !isBreak {
		return errors.New("a rule after the first names no day")
	}
	overlapsNext := func(r rule) bool { return r.selector.sharesWeekday(next.selector) }
	if separator == "" && !next.isClosed && slices.ContainsFunc(previous, overlapsNext) {
		return errors.New("two rules for one weekday have no separator")
	}
	if separator == ";" && slices.ContainsFunc(previous, next.hidesOtherHours) {
		return errors.New("a rule replaces all of an earlier rule with other hours")
	}
	return nil
}

// hidesOtherHours detects "Mo-Fr 09:00-13:00; Mo-Fr 16:00-20:00", where the grammar discards the mornings.
func (r rule) hidesOtherHours(earlier rule) bool {
	if r.isClosed || earlier.isClosed || !r.selector.sharesWeekday(earlier.selector) {
		return false
	}
	isUncovered := func(weekday weekdaySelector) bool { return !slices.Contains(r.selector.weekdays, weekday) }
	isDisjoint := len(mergeSpans(slices.Concat(r.spans, earlier.spans))) == len(r.spans)+len(earlier.spans)
	return isDisjoint && !slices.ContainsFunc(earlier.selector.weekdays, isUncovered)
}

func (p *parser) parseRule() (rule, error) {
	selector, err := p.parseSelector()
	if err != nil {
		return rule{}, err
	}
	spans, err := p.parseSpans()
	if err != nil {
		return rule{}, err
	}
	isClosed := p.acceptToken("off", "closed")
	if !isClosed && len(spans) == 0 {
		return rule{}, newTokenError(p.peekToken(0), "a time range or off")
	}
	p.acceptToken("open")
	// A comment can restrict an open rule, so only a closed rule may have one.
	if isClosed && strings.HasPrefix(p.peekToken(0), `"`) {
		p.readToken()
	}
	return rule{selector: selector, spans: spans, isClosed: isClosed}, nil
}

func (p *parser) parseSelector() (selector, error) {
	var parsed selector
	for p.hasNextItem(startsDate) {
		dates, err := p.parseDateRange()
		if err != nil {
			return selector{}, err
		}
		parsed.dateRanges = append(parsed.dateRanges, dates)
	}
	if p.peekToken(0) == "," {
		return selector{}, errors.New("a comma before the first weekday can mean both or either")
	}
	p.acceptToken(":")
	for p.hasNextItem(startsDay) {
		if err := p.parseDays(&parsed); err != nil {
			return selector{}, err
		}
	}
	p.acceptToken(":")
	return parsed, nil
}
