package quota

import (
	"database/sql/driver"

	"github.com/google/uuid"
)

// ID is the UUID of an install or a request.
type ID struct {
	uuid.UUID
}

// Value stores the ID as 16 bytes instead of text.
func (id ID) Value() (driver.Value, error) {
	return id.UUID[:], nil
}
