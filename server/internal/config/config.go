// Package config reads the server's environment variables.
package config

import (
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"
)

// Config is the server's configuration.
type Config struct {
	HTTPAddress  string `env:"HTTP_ADDRESS"  envDefault:":8080"`
	DatabasePath string `env:"DATABASE_PATH" envDefault:"nearfoot.db"`
	// DatasetPath is empty for the bundled region.
	DatasetPath string `env:"DATASET_PATH"`
	// TrustedProxies are the addresses and CIDR ranges whose X-Forwarded-For header is trusted.
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
}

// Load reads the environment.
func Load() (Config, error) {
	config, err := env.ParseAs[Config]()
	if err != nil {
		return Config{}, fmt.Errorf("read environment: %w", err)
	}
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, nil
}
