package sandbox

import (
	"sync/atomic"
	"time"
)

// Clock follows the system clock unless it is frozen.
type Clock struct {
	frozenTime atomic.Pointer[time.Time]
}

// Now returns the current or the frozen time.
func (c *Clock) Now() time.Time {
	if frozenTime := c.frozenTime.Load(); frozenTime != nil {
		return *frozenTime
	}
	return time.Now()
}

// Freeze stops the clock at now.
func (c *Clock) Freeze(now time.Time) {
	c.frozenTime.Store(&now)
}

// Release returns to the system clock.
func (c *Clock) Release() {
	c.frozenTime.Store(nil)
}
