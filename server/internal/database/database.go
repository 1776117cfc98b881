// Package database opens and migrates PostgreSQL, and classifies its errors.
package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"fmt"
	"io"
	"net"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"fanous/server/internal/api"
	"fanous/server/migrations"
)

// ForUpdate locks the selected rows without blocking inserts that reference them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// Open connects to the database at url with a pool of maxConnections.
func Open(url string, maxConnections int) (*gorm.DB, error) {
	// GORM's logger prints parameter values, which include names.
	db, err := gorm.Open(postgres.Open(url), &gorm.Config{Logger: logger.Discard, SkipDefaultTransaction: true})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(time.Minute)
	return db, nil
}

// Close closes the connection pool.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies pending migrations and returns their number. Concurrent calls take turns.
func Migrate(ctx context.Context, db *gorm.DB) (int, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return 0, err
	}
	provider, err := newMigrationProvider(db, goose.WithSessionLocker(locker))
	if err != nil {
		return 0, err
	}
	results, err := provider.Up(ctx)
	return len(results), err
}

// CheckSchema fails when the database is unreachable or a migration is pending.
func CheckSchema(ctx context.Context, db *gorm.DB) error {
	provider, err := newMigrationProvider(db)
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if hasPending {
		return errors.New("the database schema is outdated; run `fanous migrate`")
	}
	return err
}

func newMigrationProvider(db *gorm.DB, options ...goose.ProviderOption) (*goose.Provider, error) {
	pool, err := db.DB()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, options...)
}

// Array passes elements as one array parameter. GORM expands a plain slice into one parameter per
// element, which gives each length its own prepared statement.
func Array[T any](elements []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(elements)), LowerBound: 1} //nolint:gosec // Request limits bound the length.
	return pgtype.Array[T]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}

// UUID passes id in binary form. A uuid.UUID is formatted as text and parsed again, which is
// measurable on the busiest routes.
func UUID(id uuid.UUID) pgtype.UUID {
	return pgtype.UUID{Bytes: id, Valid: true}
}

// UUIDArray is Array for ids.
func UUIDArray(ids []uuid.UUID) pgtype.Array[pgtype.UUID] {
	return Array(api.MapSlice(ids, UUID))
}

// RequireRow returns the error of result, or not_found for resource when it has no row.
func RequireRow(result *gorm.DB, resource string) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return api.NewNotFoundError(resource)
	}
	return result.Error
}

// IsUniqueViolation reports whether err comes from a unique constraint.
func IsUniqueViolation(err error) bool {
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	return isPgError && pgError.Code == "23505"
}

// IsTransient reports whether err is a timeout, a lost connection or a conflict between
// transactions, after which a retry may succeed.
func IsTransient(err error) bool {
	if pgError, isPgError := errors.AsType[*pgconn.PgError](err); isPgError {
		// SQLSTATE classes: connection, transaction rollback, resources, operator intervention.
		return slices.Contains([]string{"08", "40", "53", "57"}, pgError.Code[:2])
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	return isNetworkError || pgconn.SafeToRetry(err) || errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, context.Canceled)
}
