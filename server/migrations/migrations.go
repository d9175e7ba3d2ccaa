// Package migrations embeds the schema migrations in the binary.
package migrations

import "embed"

// Files holds the up and down migrations in golang-migrate's layout.
//
//go:embed *.sql
var Files embed.FS
