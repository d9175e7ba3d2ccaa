package httpapi

import (
	"context"
	"net/http"
	"slices"

	"github.com/go-chi/jwtauth/v5"

	"tillside/internal/auth"
)

// publicRoutes need no bearer token. Every other route does.
var publicRoutes = []string{"/healthz", "/readyz", loginRoute, "/auth/refresh", "/auth/logout"}

type actorKey struct{}

func (s *server) authenticateRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if slices.Contains(publicRoutes, getRoutePattern(r)) {
			next.ServeHTTP(w, r)
			return
		}
		actor, err := s.authenticateToken(r.Context(), jwtauth.TokenFromHeader(r))
		if err != nil {
			s.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), actorKey{}, actor)))
	})
}

// authenticateToken sets its own timeout, because uploads and WebSockets have none.
func (s *server) authenticateToken(ctx context.Context, accessToken string) (auth.Actor, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	return s.auth.Authenticate(ctx, accessToken)
}

// getActor returns the signed-in staff member, and panics on a public route.
func getActor(ctx context.Context) auth.Actor {
	actor, ok := ctx.Value(actorKey{}).(auth.Actor)
	if !ok {
		panic("getActor called on a public route")
	}
	return actor
}
