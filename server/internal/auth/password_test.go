package auth

import (
	"crypto/rand"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
)

func TestUnknownEmailIsComparedAtTheCostOfStoredHashes(t *testing.T) {
	t.Parallel()
	service, err := NewService(nil, make([]byte, 32), time.Now)
	require.NoError(t, err)

	actualCost, err := bcrypt.Cost([]byte(service.dummyHash))

	require.NoError(t, err)
	assert.Equal(t, PasswordCost, actualCost)
}

func TestTextAfter72BytesMakesPasswordIncorrect(t *testing.T) {
	t.Parallel()
	password := strings.Repeat(rand.Text(), 3)[:72]
	hash, err := HashPassword(password)
	require.NoError(t, err)

	assert.True(t, isCorrectPassword(hash, password))
	assert.False(t, isCorrectPassword(hash, password+"x"))
}
