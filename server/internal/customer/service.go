// Package customer finds, creates and updates the customers that all stores share.
package customer

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
	"tillside/internal/event"
	"tillside/internal/idempotency"
	"tillside/internal/validation"
)

// ErrNotFound reports an id that no customer has.
var ErrNotFound = apperror.New(apperror.NotFound, "no customer has this id")

var (
	errStaleUpdate     = apperror.New(apperror.StaleUpdate, "updated_at is not the customer's current version")
	errDuplicateMobile = errors.New("mobile number already exists")
)

// Service applies the customer rules.
type Service struct {
	db     *database.DB
	events *event.Publisher
}

// NewService returns a Service.
func NewService(db *database.DB, events *event.Publisher) *Service {
	return &Service{db: db, events: events}
}

// Get returns one customer.
func (s *Service) Get(ctx context.Context, id uuid.UUID) (sqlc.Customer, error) {
	customer, err := s.db.GetCustomer(ctx, id)
	return customer, database.ReplaceNoRows(err, ErrNotFound)
}

// FindByMobile returns zero or one customer.
func (s *Service) FindByMobile(ctx context.Context, field validation.Field[string]) ([]sqlc.Customer, error) {
	var validator validation.Validator
	mobile := readMobile(&validator, field)
	if err := validator.Err(); err != nil {
		return nil, err
	}
	return s.db.FindCustomersByMobile(ctx, mobile)
}

// Create stores a customer whose mobile number is new.
func (s *Service) Create(ctx context.Context, actor auth.Actor, input Input, idempotencyKey *string) (sqlc.Customer, error) {
	var validator validation.Validator
	customer := input.applyTo(sqlc.Customer{CreatedBy: actor.ID}, &validator)
	request := idempotency.Request{
		AccountID: actor.ID,
		Key:       idempotency.ReadKey(&validator, idempotencyKey),
		Values:    []any{"createCustomer", customer.Mobile, customer.Name, customer.Email, customer.City, customer.LoyaltyID},
	}
	if err := validator.Err(); err != nil {
		return sqlc.Customer{}, err
	}
	return idempotency.Run(ctx, s.db, request,
		func(record idempotency.Record) (sqlc.Customer, error) { return s.insertCustomer(ctx, customer, record) },
		func(first idempotency.Result) (sqlc.Customer, error) { return s.Get(ctx, first.ResourceID) },
	)
}

func (s *Service) insertCustomer(ctx context.Context, customer sqlc.Customer, record idempotency.Record) (sqlc.Customer, error) {
	var created sqlc.Customer
	err := s.db.RunInTransaction(ctx, func(queries *sqlc.Queries) (err error) {
		created, err = queries.CreateCustomer(ctx, sqlc.CreateCustomerParams{
			Mobile:    customer.Mobile,
			Name:      customer.Name,
			Email:     customer.Email,
			City:      customer.City,
			LoyaltyID: customer.LoyaltyID,
			CreatedBy: customer.CreatedBy,
		})
		if err != nil {
			return database.ReplaceNoRows(err, errDuplicateMobile)
		}
		return record.Store(ctx, queries, created.ID)
	})
	if errors.Is(err, errDuplicateMobile) {
		return sqlc.Customer{}, s.buildDuplicateError(ctx, customer.Mobile)
	}
	return created, err
}

// Update applies a patch unless the customer changed after the patch's updated_at.
func (s *Service) Update(ctx context.Context, id uuid.UUID, patch Patch) (sqlc.Customer, error) {
	stored, err := s.Get(ctx, id)
	if err != nil {
		return sqlc.Customer{}, err
	}
	var validator validation.Validator
	updatedAt := validator.ReadTimestamp("updated_at", patch.UpdatedAt)
	changed := patch.applyTo(stored, &validator)
	if err := validator.Err(); err != nil {
		return sqlc.Customer{}, err
	}
	if !updatedAt.Equal(stored.UpdatedAt) {
		return sqlc.Customer{}, errStaleUpdate
	}
	if reflect.DeepEqual(changed, stored) {
		return stored, nil
	}

	updated, err := s.db.UpdateCustomer(ctx, sqlc.UpdateCustomerParams{
		ID:        id,
		UpdatedAt: stored.UpdatedAt,
		Mobile:    changed.Mobile,
		Name:      changed.Name,
		Email:     changed.Email,
		City:      changed.City,
		LoyaltyID: changed.LoyaltyID,
	})
	if database.IsConstraintViolation(err, "customers_mobile_key") {
		return sqlc.Customer{}, s.buildDuplicateError(ctx, changed.Mobile)
	} else if err != nil {
		return sqlc.Customer{}, database.ReplaceNoRows(err, errStaleUpdate)
	}
	s.events.Publish(event.NewCustomerUpdated(id))
	return updated, nil
}

// buildDuplicateError needs a statement of its own: the snapshot of the conflicting statement does
// not contain a customer that was committed while it waited.
func (s *Service) buildDuplicateError(ctx context.Context, mobile string) error {
	owners, err := s.db.FindCustomersByMobile(ctx, mobile)
	if err != nil {
		return fmt.Errorf("find owner of mobile number: %w", err)
	}
	if len(owners) == 0 {
		return apperror.New(apperror.Unavailable, "mobile changed its owner during the request, retry")
	}
	duplicate := apperror.New(apperror.DuplicateMobile, "mobile belongs to customer %s", owners[0].ID)
	duplicate.CustomerID = &owners[0].ID
	return duplicate
}
