package catalog

import (
	"errors"
	"fmt"
)

// maxReportedErrors is the number of invalid lines after which an import stops reading.
const maxReportedErrors = 20

// lineError reports invalid content at one line of the file.
type lineError struct {
	lineNumber int
	cause      string
}

func newLineError(lineNumber int, format string, arguments ...any) error {
	return lineError{lineNumber: lineNumber, cause: fmt.Sprintf(format, arguments...)}
}

func (e lineError) Error() string {
	return fmt.Sprintf("line %d: %s", e.lineNumber, e.cause)
}

func isLineError(err error) bool {
	var target lineError
	return errors.As(err, &target)
}

func joinLineErrors(lineErrors []error) error {
	joined := errors.Join(lineErrors...)
	if len(lineErrors) >= maxReportedErrors {
		return fmt.Errorf("%w\nstopped after %d errors", joined, len(lineErrors))
	}
	return joined
}
