package httpapi

import (
	"context"

	"github.com/go-chi/chi/v5/middleware"

	"tillside/internal/auth"
	"tillside/internal/httpapi/openapi"
)

func (s *server) CreateSession(
	ctx context.Context, request openapi.CreateSessionRequestObject,
) (openapi.CreateSessionResponseObject, error) {
	tokens, err := s.auth.CreateSession(ctx, *request.Body, middleware.GetClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.CreateSession200JSONResponse(convertTokens(tokens)), nil
}

func (s *server) RefreshSession(
	ctx context.Context, request openapi.RefreshSessionRequestObject,
) (openapi.RefreshSessionResponseObject, error) {
	tokens, err := s.auth.RefreshSession(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.RefreshSession200JSONResponse(convertTokens(tokens)), nil
}

func (s *server) RevokeSession(
	ctx context.Context, request openapi.RevokeSessionRequestObject,
) (openapi.RevokeSessionResponseObject, error) {
	return openapi.RevokeSession204Response{}, s.auth.RevokeSession(ctx, *request.Body)
}

func (s *server) ChangePassword(
	ctx context.Context, request openapi.ChangePasswordRequestObject,
) (openapi.ChangePasswordResponseObject, error) {
	err := s.auth.ChangePassword(ctx, getActor(ctx), *request.Body, middleware.GetClientIP(ctx))
	return openapi.ChangePassword204Response{}, err
}

func convertTokens(tokens auth.Tokens) openapi.Tokens {
	return openapi.Tokens{
		AccessToken:  tokens.AccessToken,
		RefreshToken: tokens.RefreshToken,
		ExpiresIn:    int(tokens.ExpiresIn.Seconds()),
	}
}
