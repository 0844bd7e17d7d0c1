// Package sqlitefile opens SQLite files through GORM.
package sqlitefile

import (
	"database/sql"
	"fmt"
	"net/url"

	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

// Open connects to the file at path with the driver parameters in query. The caller closes the
// returned pool.
func Open(path, query string) (*gorm.DB, *sql.DB, error) {
	db, err := gorm.Open(sqlite.Open("file:"+url.PathEscape(path)+"?"+query), &gorm.Config{
		Logger:                 logger.Discard, // GORM's logger prints bound values.
		TranslateError:         true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, nil, fmt.Errorf("open SQLite file %q: %w", path, err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, nil, fmt.Errorf("get connection pool of %q: %w", path, err)
	}
	return db, pool, nil
}
