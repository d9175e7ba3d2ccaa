// Package httpapi serves the routes of api/openapi.yaml. It converts between HTTP and the feature
// packages, which hold the rules.
package httpapi

//go:generate go -C ../.. tool -modfile=tools/oapi-codegen/go.mod oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
