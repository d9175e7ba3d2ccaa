package main

import (
	"crypto/rand"
	"net/http"
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tillside/internal/auth"
	"tillside/internal/database/databasetest"
)

var sqlBlockPattern = regexp.MustCompile("(?s)```sql(.*?)```")

func TestDocumentedSQL(t *testing.T) {
	manual, err := os.ReadFile("../../../docs/administration.md")
	require.NoError(t, err)
	tillside, password := createInstallation(t), rand.Text()
	for _, match := range sqlBlockPattern.FindAllStringSubmatch(string(manual), -1) {
		databasetest.Exec(t, tillside.db, strings.ReplaceAll(match[1], "<password>", password))
	}
	server := tillside.startServer(t)
	require.Equal(t, http.StatusOK, server.signIn(t, password))

	t.Run("links the account to the store", func(t *testing.T) {
		assert.Contains(t, server.getBody(t, "/me"), `"code":"PNQ01"`)
	})

	t.Run("changes the role", func(t *testing.T) {
		assert.Contains(t, server.getBody(t, "/me"), `"role":"manager"`)
	})

	t.Run("uses the server's bcrypt cost", func(t *testing.T) {
		cost, err := bcrypt.Cost(databasetest.QueryValue[[]byte](t, tillside.db, "SELECT password_hash FROM accounts"))

		require.NoError(t, err)
		assert.Equal(t, auth.PasswordCost, cost)
	})

	t.Run("changes the categories", func(t *testing.T) {
		categories := server.getBody(t, "/case-categories")

		assert.Contains(t, categories, "Gift wrapping")
		assert.NotContains(t, categories, "Delivery")
	})

	t.Run("changes the note templates", func(t *testing.T) {
		templates := server.getBody(t, "/note-templates")

		assert.Contains(t, templates, "Voucher given")
		assert.NotContains(t, templates, "Sent for repair")
	})
}
