package catalog

import "io"

// quotePaddingRemover drops the spaces after a quoted value, which encoding/csv refuses.
type quotePaddingRemover struct {
	source    io.Reader
	delimiter byte
	state     valueState
}

type valueState int

const (
	beforeValue valueState = iota
	inUnquotedValue
	inQuotedValue
	afterClosingQuote
)

func (r *quotePaddingRemover) Read(buffer []byte) (int, error) {
	byteCount, err := r.source.Read(buffer)
	kept := buffer[:0]
	for _, character := range buffer[:byteCount] {
		if character != ' ' || r.state != afterClosingQuote {
			r.state = r.getNextState(character)
			kept = append(kept, character)
		}
	}
	return len(kept), err
}

func (r *quotePaddingRemover) getNextState(character byte) valueState {
	switch {
	case r.state == inQuotedValue && character == '"':
		return afterClosingQuote
	case r.state == inQuotedValue || character == ' ':
		return r.state
	case character == r.delimiter || character == '\n':
		return beforeValue
	case character == '"' && r.state != inUnquotedValue:
		// After a closing quote, this is the second half of an escaped quote.
		return inQuotedValue
	default:
		return inUnquotedValue
	}
}
