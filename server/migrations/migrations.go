// Package migrations embeds the numbered SQL files that goose applies.
package migrations

import "embed"

// Files holds every migration. A released file is never edited.
//
//go:embed *.sql
var Files embed.FS
