package httpapi_test

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"

	"tillside/internal/database"
	"tillside/internal/database/databasetest"
	"tillside/internal/event"
)

// Most tests share one database and stay apart by creating their own stores.
var (
	sharedDB     *database.DB
	sharedBroker *event.Broker
	contract     *openapi3.T
)

func TestMain(m *testing.M) {
	if err := runTests(context.Background(), m); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runTests(ctx context.Context, m *testing.M) (err error) {
	if contract, err = openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml"); err != nil {
		return err
	}
	if err := contract.Validate(ctx); err != nil {
		return err
	}

	databaseURL, dropDatabase, err := databasetest.Create(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, dropDatabase()) }()
	if sharedDB, err = database.Open(ctx, databaseURL, database.Options{MaxConnections: 12}); err != nil {
		return err
	}
	defer sharedDB.Close()
	if err := sharedDB.Migrate(ctx); err != nil {
		return err
	}
	if sharedBroker, err = event.StartBroker(ctx, sharedDB.Pool, slog.New(slog.DiscardHandler)); err != nil {
		return err
	}
	defer sharedBroker.Close()

	m.Run()
	return nil
}
