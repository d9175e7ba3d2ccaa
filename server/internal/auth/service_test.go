package auth

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestShortJWTSecretIsRefused(t *testing.T) {
	t.Parallel()
	_, err := NewService(nil, make([]byte, 31), time.Now)

	assert.EqualError(t, err, "JWT secret must have at least 32 bytes, got 31")
}
