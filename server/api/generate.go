// Package api holds the OpenAPI contract and the code that is generated from it.
package api

//go:generate go tool oapi-codegen -config codegen.yaml -o api.gen.go openapi.yaml
