package auth

import (
	"context"
	"fmt"
	"time"

	"tillside/internal/apperror"
	"tillside/internal/database/sqlc"
)

// There is no limit for an IP address alone, because a whole store shares one.
const (
	maxFailuresPerClient = 10
	clientWindow         = 15 * time.Minute
	maxFailuresPerEmail  = 100
	emailWindow          = time.Hour

	attemptDeletionTimeout = 5 * time.Second
)

// limitFailures calls verify unless a login limit is reached. The attempt is stored before verify
// and deleted after its success, so that concurrent attempts cannot exceed a limit.
func (s *Service) limitFailures(ctx context.Context, email, clientIP string, verify func() error) error {
	attemptID, err := s.storeAttempt(ctx, hashText(email), clientIP)
	if err != nil {
		return fmt.Errorf("store login attempt: %w", err)
	}
	if err := verify(); err != nil {
		return err
	}
	// A client that disconnected meanwhile must not be left with a failure.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), attemptDeletionTimeout)
	defer cancel()
	return s.db.DeleteLoginAttempt(ctx, attemptID)
}

func (s *Service) storeAttempt(ctx context.Context, emailHash []byte, clientIP string) (attemptID int64, err error) {
	err = s.db.RunInTransaction(ctx, func(queries *sqlc.Queries) error {
		if err := queries.LockLoginAttempts(ctx, emailHash); err != nil {
			return err
		}
		now := s.now()
		attempts, err := queries.ListLoginAttempts(ctx, sqlc.ListLoginAttemptsParams{
			EmailHash: emailHash, AttemptedAfter: now.Add(-emailWindow),
		})
		if err != nil {
			return err
		}
		if delay := calculateRetryDelay(attempts, clientIP, now); delay > 0 {
			limited := apperror.New(apperror.RateLimited, "too many failed logins, retry in %s", delay.Round(time.Second))
			limited.RetryAfter = delay
			return limited
		}
		attemptID, err = queries.CreateLoginAttempt(ctx, sqlc.CreateLoginAttemptParams{
			EmailHash: emailHash, ClientIP: clientIP, AttemptedAt: now,
		})
		return err
	})
	return attemptID, err
}

// calculateRetryDelay returns the time until both limits allow an attempt. attempts is newest first.
func calculateRetryDelay(attempts []sqlc.ListLoginAttemptsRow, clientIP string, now time.Time) time.Duration {
	var delay time.Duration
	if len(attempts) >= maxFailuresPerEmail {
		delay = attempts[maxFailuresPerEmail-1].AttemptedAt.Add(emailWindow).Sub(now)
	}
	var clientAttemptTimes []time.Time
	for _, attempt := range attempts {
		if attempt.ClientIP == clientIP {
			clientAttemptTimes = append(clientAttemptTimes, attempt.AttemptedAt)
		}
	}
	if len(clientAttemptTimes) >= maxFailuresPerClient {
		delay = max(delay, clientAttemptTimes[maxFailuresPerClient-1].Add(clientWindow).Sub(now))
	}
	return delay
}
