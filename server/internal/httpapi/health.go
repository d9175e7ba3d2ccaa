package httpapi

import (
	"context"
	"fmt"

	"tillside/internal/attachment"
	"tillside/internal/httpapi/openapi"
)

func (*server) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth204Response{}, nil
}

func (*server) HeadHealth(context.Context, openapi.HeadHealthRequestObject) (openapi.HeadHealthResponseObject, error) {
	return openapi.HeadHealth204Response{}, nil
}

func (s *server) GetReadiness(
	ctx context.Context, _ openapi.GetReadinessRequestObject,
) (openapi.GetReadinessResponseObject, error) {
	if err := s.options.DB.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	if err := s.options.Files.CheckReadiness(); err != nil {
		return nil, fmt.Errorf("%w: %w", attachment.ErrStorage, err)
	}
	return openapi.GetReadiness204Response{}, nil
}
