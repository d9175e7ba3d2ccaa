package database_test

import (
	"io/fs"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
	"tillside/migrations"
)

func listSchemaObjects(t *testing.T, db *database.DB) []string {
	t.Helper()
	return databasetest.QueryValue[[]string](t, db, `SELECT array(
		SELECT relname || '.' || attname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
		WHERE relnamespace = 'public'::regnamespace AND NOT attisdropped AND relname NOT LIKE 'schema_migrations%'
		UNION ALL SELECT proname FROM pg_proc WHERE pronamespace = 'public'::regnamespace
		UNION ALL SELECT tgname FROM pg_trigger WHERE NOT tgisinternal
		ORDER BY 1)`)
}

func TestEachDownMigrationRevertsItsUpMigration(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t, databasetest.CreateEmpty(t))
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	require.NoError(t, err)

	for _, fileName := range fileNames {
		expectedObjects := listSchemaObjects(t, db)
		require.NoError(t, db.MigrateSteps(1), fileName)
		require.NoError(t, db.MigrateSteps(-1), fileName)
		assert.Equal(t, expectedObjects, listSchemaObjects(t, db), fileName)
		require.NoError(t, db.MigrateSteps(1), fileName)
	}
}

func TestMigrateCanBeRepeated(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)

	require.NoError(t, db.Migrate(t.Context()))
	assert.NoError(t, db.CheckSchema(t.Context()))
}

func TestMigrateNeedsNoSuperuser(t *testing.T) {
	t.Parallel()
	ownerURL, err := url.Parse(databasetest.CreateEmpty(t))
	require.NoError(t, err)
	// Any owner can assume this built-in role, so the test needs no permission to create one.
	require.NoError(t, databasetest.ExecOnServer(t.Context(),
		"GRANT CREATE ON DATABASE "+strings.TrimPrefix(ownerURL.Path, "/")+" TO pg_database_owner"))
	query := ownerURL.Query()
	query.Set("role", "pg_database_owner")
	ownerURL.RawQuery = query.Encode()
	db := databasetest.Open(t, ownerURL.String())
	require.Equal(t, "off", databasetest.QueryValue[string](t, db, "SHOW is_superuser"))

	assert.NoError(t, db.Migrate(t.Context()))
}

func TestMigrateRefusesDatabaseThatCannotSearchUnicodeText(t *testing.T) {
	t.Parallel()
	for _, encoding := range []string{"'UTF8'", "'SQL_ASCII'"} {
		db := databasetest.Open(t, databasetest.CreateEmpty(t, "TEMPLATE template0 LOCALE 'C' ENCODING", encoding))

		assert.ErrorContains(t, db.Migrate(t.Context()), "cannot search all Unicode text")
	}
}

func TestCheckSchemaNamesTheCause(t *testing.T) {
	t.Parallel()
	db := databasetest.New(t)

	for _, test := range []struct{ statement, expectedMessage string }{
		{"UPDATE schema_migrations SET version = 3", "run `tillside migrate`"},
		{"UPDATE schema_migrations SET version = 9999", "upgrade this binary"},
		{"UPDATE schema_migrations SET dirty = true", "did not finish"},
		{"DROP TABLE schema_migrations", "schema version is 0"},
	} {
		databasetest.Exec(t, db, test.statement)

		assert.ErrorContains(t, db.CheckSchema(t.Context()), test.expectedMessage)
	}
}
