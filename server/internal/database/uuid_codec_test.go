package database_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
)

func TestUUIDKeepsItsValueInBothDirections(t *testing.T) {
	t.Parallel()
	db, id := openWithOptions(t, database.Options{}), uuid.New()

	assert.Equal(t, id.String(), databasetest.QueryValue[string](t, db, "SELECT $1::uuid::text", id))
	assert.Equal(t, id, databasetest.QueryValue[uuid.UUID](t, db, "SELECT $1::text::uuid", id.String()))
}

func TestNullUUIDIsANilPointer(t *testing.T) {
	t.Parallel()
	db := openWithOptions(t, database.Options{})

	assert.Nil(t, databasetest.QueryValue[*uuid.UUID](t, db, "SELECT $1::uuid", (*uuid.UUID)(nil)))
}
