package customer

import (
	"tillside/internal/apperror"
	"tillside/internal/database/sqlc"
	"tillside/internal/validation"
)

const (
	minNameLength      = 2
	maxNameLength      = 80
	maxCityLength      = 80
	maxLoyaltyIDLength = 40
)

// Input holds the values of the customer form.
type Input struct {
	Name      validation.Field[string] `json:"name"`
	Mobile    validation.Field[string] `json:"mobile"`
	Email     validation.Field[string] `json:"email"`
	City      validation.Field[string] `json:"city"`
	LoyaltyID validation.Field[string] `json:"loyalty_id"`
}

// Patch holds the changed values and the version that the user started from.
type Patch struct {
	Input

	UpdatedAt validation.Field[string] `json:"updated_at"`
}

// applyTo returns customer with the fields that are present in the input, validated and normalized.
func (input Input) applyTo(customer sqlc.Customer, validator *validation.Validator) sqlc.Customer {
	customer.Name = validator.ReadText("name", input.Name.OrStored(customer.Name), minNameLength, maxNameLength)
	customer.Mobile = readMobile(validator, input.Mobile.OrStored(customer.Mobile))
	if input.Email.IsPresent {
		customer.Email = validator.ReadNullableText("email", input.Email, validation.MaxEmailLength)
		if customer.Email != nil && !validation.IsEmail(*customer.Email) {
			validator.AddError("email", apperror.FieldInvalid, "must be an email address")
		}
	}
	if input.City.IsPresent {
		customer.City = validator.ReadNullableText("city", input.City, maxCityLength)
	}
	if input.LoyaltyID.IsPresent {
		customer.LoyaltyID = validator.ReadNullableText("loyalty_id", input.LoyaltyID, maxLoyaltyIDLength)
	}
	return customer
}

func readMobile(validator *validation.Validator, field validation.Field[string]) string {
	mobile, isValid := NormalizeMobile(validator.ReadRequired("mobile", field))
	if !isValid {
		validator.AddError("mobile", apperror.FieldInvalid, "must have 10 digits, the first from 6 to 9")
	}
	return mobile
}
