package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

const accessTokenLifetime = 15 * time.Minute

// Tokens is the result of a login or a refresh.
type Tokens struct {
	AccessToken  string
	RefreshToken string
	ExpiresIn    time.Duration
}

// accessClaims carries no role or store, because those are read from the database on each request.
type accessClaims struct {
	jwt.RegisteredClaims

	SessionID uuid.UUID `json:"sid"`
}

func (s *Service) issueTokens(sessionID uuid.UUID, refreshToken string) (Tokens, error) {
	now := s.now()
	claims := accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        rand.Text(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
		},
		SessionID: sessionID,
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.jwtSecret)
	if err != nil {
		return Tokens{}, fmt.Errorf("sign access token: %w", err)
	}
	return Tokens{AccessToken: accessToken, RefreshToken: refreshToken, ExpiresIn: accessTokenLifetime}, nil
}

// parseAccessToken verifies a token's signature at its first use, and its expiry at every use.
func (s *Service) parseAccessToken(accessToken string) (sessionID uuid.UUID, err error) {
	tokenHash := sha256.Sum256([]byte(accessToken))
	claims, isVerified := s.verifiedClaims.Get(tokenHash)
	if !isVerified {
		if claims, err = s.verifySignature(accessToken); err != nil {
			return uuid.Nil, err
		}
		s.verifiedClaims.Add(tokenHash, claims)
	}
	return claims.SessionID, jwt.NewValidator(jwt.WithExpirationRequired(), jwt.WithTimeFunc(s.now)).Validate(claims)
}

func (s *Service) verifySignature(accessToken string) (*accessClaims, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithoutClaimsValidation(),
	)
	return &claims, err
}

func hashText(text string) []byte {
	digest := sha256.Sum256([]byte(text))
	return digest[:]
}
