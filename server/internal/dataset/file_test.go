package dataset_test

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/dataset"
	"nearfoot/server/internal/sqlitefile"
)

func TestOtherFormatVersionIsRejectedWithImportCommand(t *testing.T) {
	path := filepath.Join(t.TempDir(), "region.db")
	require.NoError(t, dataset.WriteFile(t.Context(), path, &dataset.Dataset{}))
	db, pool, err := sqlitefile.Open(path, "")
	require.NoError(t, err)
	require.NoError(t, db.Exec("PRAGMA user_version = 99").Error)
	require.NoError(t, pool.Close())

	_, err = dataset.ReadFile(t.Context(), path)

	require.Error(t, err)
	assert.Regexp(t, `format version is 99.*cmd/import`, err.Error())
}

func TestMissingFileIsNotCreated(t *testing.T) {
	path := filepath.Join(t.TempDir(), "missing.db")

	_, err := dataset.ReadFile(t.Context(), path)

	require.ErrorContains(t, err, "missing.db")
	assert.NoFileExists(t, path)
}
