// Package database provides the connection pool, transactions, migrations and queries.
//
// sqlc generates most queries from the files in queries/. Those that need a variable WHERE clause
// or a batch are written in this package.
package database

//go:generate go -C ../.. tool -modfile=tools/sqlc/go.mod sqlc generate

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/multitracer"
	"github.com/jackc/pgx/v5/pgxpool"

	"tillside/internal/database/sqlc"
)

const defaultConnectTimeout = 5 * time.Second

// Options tunes the pool. A zero value keeps pgx's pool size or sets no timeout.
type Options struct {
	MaxConnections   int32
	StatementTimeout time.Duration
	AcquireTimeout   time.Duration
}

// DB runs each query on a connection from its pool.
type DB struct {
	*sqlc.Queries

	Pool *pgxpool.Pool
}

// Open creates a pool and checks that the database answers.
func Open(ctx context.Context, databaseURL string, options Options) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	applyOptions(config, options)
	config.AfterConnect = registerUUIDCodec

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to database: %w", err)
	}
	return &DB{Queries: sqlc.New(pool), Pool: pool}, nil
}

// Close waits for running queries and closes every connection.
func (db *DB) Close() {
	db.Pool.Close()
}

// RunInTransaction commits the queries of work if it returns nil, and rolls them back otherwise.
func (db *DB) RunInTransaction(ctx context.Context, work func(queries *sqlc.Queries) error) error {
	return pgx.BeginFunc(ctx, db.Pool, func(tx pgx.Tx) error {
		return work(db.WithTx(tx))
	})
}

func applyOptions(config *pgxpool.Config, options Options) {
	connection := config.ConnConfig
	if connection.ConnectTimeout == 0 {
		connection.ConnectTimeout = defaultConnectTimeout
	}
	if options.MaxConnections > 0 {
		config.MaxConns = options.MaxConnections
	}
	if options.StatementTimeout > 0 {
		connection.RuntimeParams["statement_timeout"] = strconv.FormatInt(options.StatementTimeout.Milliseconds(), 10)
	}
	if options.AcquireTimeout > 0 {
		connection.Tracer = &multitracer.Tracer{
			PoolAcquireTracers: []pgxpool.AcquireTracer{acquireDeadline{timeout: options.AcquireTimeout}},
		}
	}
}

// acquireDeadline limits the wait for a free connection. pgxpool has no such setting, but it waits
// under the context that an AcquireTracer returns.
type acquireDeadline struct {
	timeout time.Duration
}

type acquireCancelKey struct{}

func (d acquireDeadline) TraceAcquireStart(
	ctx context.Context, _ *pgxpool.Pool, _ pgxpool.TraceAcquireStartData,
) context.Context {
	ctx, cancel := context.WithTimeout(ctx, d.timeout)
	return context.WithValue(ctx, acquireCancelKey{}, cancel)
}

func (acquireDeadline) TraceAcquireEnd(ctx context.Context, _ *pgxpool.Pool, _ pgxpool.TraceAcquireEndData) {
	if cancel, ok := ctx.Value(acquireCancelKey{}).(context.CancelFunc); ok {
		cancel()
	}
}
