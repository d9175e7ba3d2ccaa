package attachment

import (
	"cmp"
	"fmt"

	"tillside/internal/database"
	"tillside/internal/validation"
)

// MaxSizeBytes is the size limit of one file.
const MaxSizeBytes = 10 << 20

const (
	maxCountPerNote   = 5
	maxFileNameLength = 255
	maxMimeLength     = 255
	unknownMime       = "application/octet-stream"
)

// Declaration announces a file that the client will upload after its note is created.
type Declaration struct {
	FileName  validation.Field[string] `json:"file_name"`
	Mime      validation.Field[string] `json:"mime"`
	SizeBytes validation.Field[int]    `json:"size_bytes"`
}

// Declarations is the attachments field of a new note.
type Declarations = validation.Field[[]validation.Field[Declaration]]

// ReadDeclarations validates declarations and returns them as pending attachments without ids.
func ReadDeclarations(validator *validation.Validator, declarations Declarations) []database.AttachmentSummary {
	fields := validation.ReadList(validator, "attachments", declarations, maxCountPerNote)
	attachments := make([]database.AttachmentSummary, len(fields))
	for index, field := range fields {
		name := fmt.Sprintf("attachments[%d]", index)
		declaration := validation.Read(validator, name, field)
		attachments[index] = database.AttachmentSummary{
			FileName:    validator.ReadText(name+".file_name", declaration.FileName, 1, maxFileNameLength),
			Mime:        cmp.Or(validator.ReadText(name+".mime", declaration.Mime, 0, maxMimeLength), unknownMime),
			SizeBytes:   validator.ReadInteger(name+".size_bytes", declaration.SizeBytes, 1, MaxSizeBytes),
			UploadState: "pending",
		}
	}
	return attachments
}
