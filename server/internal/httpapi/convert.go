package httpapi

import "time"

// convertItems never returns nil, which would be encoded as null instead of an empty array.
func convertItems[Source, Target any](items []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// formatVersion keeps all six fractional digits of updated_at, so that versions also sort as text.
func formatVersion(updatedAt time.Time) string {
	return updatedAt.UTC().Format("2006-01-02T15:04:05.000000Z")
}
