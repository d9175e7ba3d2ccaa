// Package auth signs staff in, rotates their tokens and checks the access of every request.
package auth

import (
	"context"
	"crypto/sha256"
	"fmt"
	"runtime"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/sync/semaphore"

	"tillside/internal/apperror"
	"tillside/internal/database"
	"tillside/internal/database/sqlc"
)

const maxVerifiedTokenCount = 20_000

var (
	errInvalidCredentials = apperror.New(apperror.InvalidCredentials, "email or password is incorrect")
	errInvalidToken       = apperror.New(apperror.InvalidToken, "token is missing, invalid, expired or revoked")
	errNoStore            = apperror.New(apperror.NoStore, "account has no active staff profile")
)

// Actor is the signed-in staff member, as the database describes them during one request.
type Actor struct {
	ID          uuid.UUID
	SessionID   uuid.UUID
	StoreID     uuid.UUID
	Role        string
	DisplayName string
	TimeZone    string
	// Today is the current date in the store's time zone, as midnight UTC.
	Today time.Time
}

// IsManager reports whether the actor manages their store.
func (a Actor) IsManager() bool {
	return a.Role == "manager"
}

// Service manages sessions and passwords.
type Service struct {
	db        *database.DB
	jwtSecret []byte
	now       func() time.Time
	// verifiedClaims is keyed by an access token's hash. It holds nothing from the database.
	verifiedClaims *lru.Cache[[sha256.Size]byte, *accessClaims]
	// bcryptSlots leaves a processor free for other requests when many people sign in at once.
	bcryptSlots *semaphore.Weighted
	// dummyHash is compared for an unknown email, which then takes as long as a wrong password.
	dummyHash string
}

// NewService returns a Service that signs access tokens with jwtSecret.
func NewService(db *database.DB, jwtSecret []byte, now func() time.Time) (*Service, error) {
	dummyHash, err := getDummyHash()
	if err != nil {
		return nil, err
	}
	verifiedClaims, err := lru.New[[sha256.Size]byte, *accessClaims](maxVerifiedTokenCount)
	if err != nil {
		return nil, fmt.Errorf("create token cache: %w", err)
	}
	// An attempt counts as failed while it holds a slot, so the slots stay below the login limit.
	slotCount := min(max(1, runtime.GOMAXPROCS(0)-1), maxFailuresPerClient/2)
	return &Service{
		db:             db,
		jwtSecret:      jwtSecret,
		now:            now,
		verifiedClaims: verifiedClaims,
		bcryptSlots:    semaphore.NewWeighted(int64(slotCount)),
		dummyHash:      dummyHash,
	}, nil
}

// Authenticate verifies an access token and returns its actor.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Actor, error) {
	sessionID, err := s.parseAccessToken(accessToken)
	if err != nil {
		return Actor{}, errInvalidToken
	}
	return s.GetActor(ctx, sessionID)
}

// GetActor returns the actor of a session that is still valid and whose profile is active.
func (s *Service) GetActor(ctx context.Context, sessionID uuid.UUID) (Actor, error) {
	row, err := s.db.GetActor(ctx, sqlc.GetActorParams{SessionID: sessionID, Now: s.now()})
	return Actor(row), database.ReplaceNoRows(err, errInvalidToken)
}
