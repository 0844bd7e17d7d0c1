// Package migrations embeds the numbered SQL files of the quota database. They are append-only.
package migrations

import "embed"

// Files holds the migrations in goose's format.
//
//go:embed *.sql
var Files embed.FS
