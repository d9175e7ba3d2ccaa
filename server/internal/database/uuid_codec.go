package database

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies the bytes of a uuid.UUID. pgx would use the type's database/sql methods, which
// convert every value to text and back.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func registerUUIDCodec(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

func (c uuidCodec) PlanScan(types *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(types, oid, format, target)
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	if _, isUUID := value.(uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

type binaryUUIDPlan struct{}

func (binaryUUIDPlan) Scan(source []byte, target any) error {
	id, _ := target.(*uuid.UUID) // PlanScan checked the type.
	return id.UnmarshalBinary(source)
}

func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	id, _ := value.(uuid.UUID) // PlanEncode checked the type.
	return append(buffer, id[:]...), nil
}
