package hours

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
)

var (
	// A token is a quoted comment, 24/7, a clock time, a number, a word or any other single character.
	tokenPattern = regexp.MustCompile(`"[^"]*"|24/7|\d\d?[:.]\d\d|\d+|\pL+|[^\s\pZ]`)
	dashPattern  = regexp.MustCompile(`[\p{Pd}−]|\bto\b`)
	// ignoredTokens carry no meaning, as in "Mo. 9:00h-18:00 Uhr".
	ignoredTokens = []string{".", "h", "uhr"}
)

// parser reads the lower-case tokens of one value.
type parser struct {
	tokens []string
}

func newParser(value string) *parser {
	tokens := tokenPattern.FindAllString(dashPattern.ReplaceAllString(strings.ToLower(value), "-"), -1)
	return &parser{slices.DeleteFunc(tokens, func(token string) bool { return slices.Contains(ignoredTokens, token) })}
}

// peekToken returns the token at offset without consuming it, or "" past the end.
func (p *parser) peekToken(offset int) string {
	if offset >= len(p.tokens) {
		return ""
	}
	return p.tokens[offset]
}

func (p *parser) readToken() string {
	token := p.peekToken(0)
	p.tokens = p.tokens[min(1, len(p.tokens)):]
	return token
}

// acceptToken consumes the next token if it is one of alternatives.
func (p *parser) acceptToken(alternatives ...string) bool {
	if !slices.Contains(alternatives, p.peekToken(0)) {
		return false
	}
	p.readToken()
	return true
}

// hasNextItem reports whether a list continues, with or without a comma, and consumes that comma.
func (p *parser) hasNextItem(startsItem func(token string) bool) bool {
	if startsItem(p.peekToken(1)) {
		p.acceptToken(",")
	}
	return startsItem(p.peekToken(0))
}

func newTokenError(actual, expected string) error {
	return fmt.Errorf("expected %s, found %q", expected, actual)
}

// findName returns the index of the name that token abbreviates to minLength letters or more, or -1.
func findName(names []string, token string, minLength int) int {
	return slices.IndexFunc(names, func(name string) bool {
		return len(token) >= minLength && strings.HasPrefix(name, token)
	})
}
