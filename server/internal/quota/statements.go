package quota

import (
	"database/sql"

	"gorm.io/gorm"
)

// The statements of a deduction are written out and run on GORM's connection, because its statement
// builder takes longer than SQLite does.
const (
	quotaColumns = "free_left, monthly_left, pack_left, " +
		"sub_active, subscribed_at, period_start, period_end, updated_at_ms"
	selectQuotaSQL  = "SELECT " + quotaColumns + " FROM quotas WHERE install_id = ?"
	insertQuotaSQL  = "INSERT INTO quotas (" + quotaColumns + ", install_id) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)"
	updateQuotaSQL  = "UPDATE quotas SET (" + quotaColumns + ") = (?, ?, ?, ?, ?, ?, ?, ?) WHERE install_id = ?"
	insertChargeSQL = "INSERT INTO charges (request_id, install_id, source, period_start) VALUES (?, ?, ?, ?)"
)

func executeSQL(db *gorm.DB, statement string, arguments ...any) (rowCount int64, err error) {
	result, err := db.ConnPool.ExecContext(db.Statement.Context, statement, arguments...)
	if err != nil {
		return 0, db.Dialector.(gorm.ErrorTranslator).Translate(err)
	}
	return result.RowsAffected()
}

func queryRow(db *gorm.DB, statement string, arguments ...any) *sql.Row {
	return db.ConnPool.QueryRowContext(db.Statement.Context, statement, arguments...)
}
