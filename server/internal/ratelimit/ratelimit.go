// Package ratelimit keeps one token bucket for each client address.
package ratelimit

import (
	"fmt"
	"net/netip"
	"sync"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/time/rate"
)

const (
	maxAddressCount = 100_000
	// ipv6PrefixLength is the range of addresses that one subscriber controls.
	ipv6PrefixLength = 64
)

// ExceededError means that an address has no token left.
type ExceededError struct {
	RetryAfterSeconds int
}

func (e ExceededError) Error() string {
	return fmt.Sprintf("rate limit of this address is exceeded; retry after %d s", e.RetryAfterSeconds)
}

// Limiter is safe for concurrent use. A nil Limiter allows everything.
type Limiter struct {
	refillRate rate.Limit
	burst      int
	mutex      sync.Mutex
	buckets    *expirable.LRU[netip.Addr, *rate.Limiter]
}

// NewLimiter gives each address burst tokens, and one more per refillInterval.
func NewLimiter(refillInterval time.Duration, burst int) *Limiter {
	return &Limiter{
		refillRate: rate.Every(refillInterval),
		burst:      burst,
		buckets:    expirable.NewLRU[netip.Addr, *rate.Limiter](maxAddressCount, nil, 0),
	}
}

// TakeToken returns an ExceededError when clientIP has no token.
func (l *Limiter) TakeToken(clientIP string) error {
	if l == nil {
		return nil
	}
	address, _ := netip.ParseAddr(clientIP) // Clients with no valid address share the zero address.
	if address = address.Unmap(); address.Is6() {
		address = netip.PrefixFrom(address, ipv6PrefixLength).Masked().Addr()
	}

	l.mutex.Lock()
	defer l.mutex.Unlock()
	bucket, exists := l.buckets.Get(address)
	if !exists {
		bucket = rate.NewLimiter(l.refillRate, l.burst)
		l.buckets.Add(address, bucket)
	}
	reservation := bucket.Reserve()
	if delay := reservation.Delay(); delay > 0 {
		reservation.Cancel()
		return ExceededError{RetryAfterSeconds: int(delay/time.Second) + 1}
	}
	return nil
}
