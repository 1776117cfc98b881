// Package api holds the types and the server interface generated from openapi.yaml, and the error
// type that every area package returns.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
