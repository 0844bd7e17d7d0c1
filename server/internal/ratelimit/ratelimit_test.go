package ratelimit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/ratelimit"
)

func TestAddressesOfOneSubscriberShareBucket(t *testing.T) {
	cases := []struct {
		first, second    string
		expectedIsShared bool
	}{
		{"192.0.2.1", "192.0.2.2", false},
		{"192.0.2.1", "::ffff:192.0.2.1", true},
		{"2001:db8::1", "2001:db8::2", true},
		{"2001:db8::1", "2001:db8:0:1::1", false},
	}
	for _, testCase := range cases {
		limiter := ratelimit.NewLimiter(time.Hour, 1)
		require.NoError(t, limiter.TakeToken(testCase.first))
		assert.Equal(t, testCase.expectedIsShared, limiter.TakeToken(testCase.second) != nil, "%+v", testCase)
	}
}
