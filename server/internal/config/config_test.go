package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nearfoot/server/internal/config"
)

func TestLoadUsesDefaults(t *testing.T) {
	for _, name := range []string{"HTTP_ADDRESS", "DATABASE_PATH", "DATASET_PATH", "TRUSTED_PROXIES"} {
		t.Setenv(name, "")
	}

	actual, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, config.Config{HTTPAddress: ":8080", DatabasePath: "nearfoot.db"}, actual)
}

func TestLoadSplitsTrustedProxies(t *testing.T) {
	t.Setenv("TRUSTED_PROXIES", "127.0.0.1, 192.0.2.0/24")

	actual, err := config.Load()

	require.NoError(t, err)
	assert.Equal(t, []string{"127.0.0.1", "192.0.2.0/24"}, actual.TrustedProxies)
}
