package cases

import (
	"errors"
	"slices"
	"strconv"
	"strings"
	"time"

	"tillside/internal/apperror"
	"tillside/internal/auth"
	"tillside/internal/customer"
	"tillside/internal/database"
	"tillside/internal/pagination"
	"tillside/internal/validation"
)

const (
	scopeStore    = "store"
	scopeMine     = "mine"
	scopeCustomer = "customer"

	maxRangeDays    = 366
	maxSearchLength = 120
)

var (
	scopes      = []string{scopeStore, scopeMine, scopeCustomer}
	likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// ListQuery holds the unparsed parameters of a case list. Each is optional.
type ListQuery struct {
	Scope       validation.Field[string]
	CustomerID  validation.Field[string]
	AssigneeID  validation.Field[string]
	Types       validation.Field[string]
	Statuses    validation.Field[string]
	From        validation.Field[string]
	To          validation.Field[string]
	FollowUpDue validation.Field[string]
	Search      validation.Field[string]
	Page        validation.Field[string]
	Cursor      validation.Field[string]
}

func (q ListQuery) readFilter(validator *validation.Validator, actor auth.Actor) database.CaseFilter {
	filter := database.CaseFilter{
		StoreID:        actor.StoreID,
		TimeZone:       actor.TimeZone,
		Types:          readEnumList(validator, "type", q.Types, caseTypes),
		Statuses:       readEnumList(validator, "status", q.Statuses, openStatuses),
		SearchPatterns: buildSearchPatterns(validator.ReadText("q", q.Search, 0, maxSearchLength)),
	}
	filter.FromDate, filter.ToDate = q.readDateRange(validator)
	if validator.ReadEnum("follow_up_due", q.FollowUpDue.WithDefault("false"), []string{"true", "false"}) == "true" {
		filter.LatestFollowUpDate = &actor.Today
	}

	scope := validator.ReadEnum("scope", q.Scope.WithDefault(scopeStore), scopes)
	if scope == scopeCustomer || q.CustomerID.IsPresent {
		filter.CustomerID = new(validator.ReadUUID("customer_id", q.CustomerID))
	}
	if q.AssigneeID.IsPresent {
		filter.AssigneeID = new(validator.ReadUUID("assignee_id", q.AssigneeID))
	}
	if scope == scopeMine {
		filter.AssigneeID = &actor.ID
	}
	return filter
}

func (q ListQuery) readDateRange(validator *validation.Validator) (from, to *time.Time) {
	from = validator.ReadNullableDate("from", q.From)
	to = validator.ReadNullableDate("to", q.To)
	if from == nil || to == nil {
		return from, to
	}
	if latest := from.AddDate(0, 0, maxRangeDays-1); to.Before(*from) || to.After(latest) {
		validator.AddError("to", apperror.FieldOutOfRange, "must be between %s and %s, got %s",
			from.Format(time.DateOnly), latest.Format(time.DateOnly), to.Format(time.DateOnly))
	}
	return from, to
}

func (q ListQuery) readOffset(validator *validation.Validator) int64 {
	if !q.Page.IsPresent {
		return 0
	}
	// On ErrRange the result is the nearest 32-bit value, which is past the last page too.
	page, err := strconv.ParseInt(q.Page.Value, 10, 32)
	if errors.Is(err, strconv.ErrSyntax) {
		validator.AddError("page", apperror.FieldInvalid, "must be an integer, got %.40q", q.Page.Value)
	} else if page < 1 {
		validator.AddError("page", apperror.FieldOutOfRange, "must be at least 1, got %d", page)
	}
	return (page - 1) * pagination.PageSize
}

func readEnumList(validator *validation.Validator, name string, field validation.Field[string], allowedValues []string) []string {
	var values []string
	for item := range strings.SplitSeq(field.Value, ",") {
		if item != "" {
			values = append(values, validator.ReadEnum(name, validation.NewField(&item), allowedValues))
		}
	}
	return values
}

// buildSearchPatterns returns LIKE patterns for the text as typed, and for the stored form of the
// mobile number or case number that it may be.
func buildSearchPatterns(text string) []string {
	if text == "" {
		return nil
	}
	patterns := []string{"%" + likeEscaper.Replace(text) + "%"}
	if digits, isValid := customer.NormalizeMobileFragment(text); isValid {
		patterns = append(patterns, "%"+digits+"%")
	} else if number, isValid := ParseNumber(text); isValid {
		// The search text starts with the case number and a line feed.
		patterns = append(patterns, FormatNumber(number)+"\n%")
	}
	return slices.Compact(patterns)
}
