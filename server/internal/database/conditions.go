package database

import (
	"fmt"
	"strconv"
	"strings"

	"tillside/internal/pagination"
)

// conditions builds a WHERE clause from only the filters that are set. A fixed statement with
// "$1 IS NULL OR ..." predicates could not use the partial indexes under a generic plan.
type conditions struct {
	predicates []string
	arguments  []any
}

// add appends a predicate in which each %s stands for one bound value.
func (c *conditions) add(predicate string, values ...any) {
	placeholders := make([]any, len(values))
	for index, value := range values {
		placeholders[index] = c.bind(value)
	}
	c.predicates = append(c.predicates, fmt.Sprintf(predicate, placeholders...))
}

// addAlternatives requires predicate to hold for at least one of values.
func (c *conditions) addAlternatives(predicate string, values []string) {
	alternatives := make([]string, len(values))
	for index, value := range values {
		alternatives[index] = fmt.Sprintf(predicate, c.bind(value))
	}
	c.predicates = append(c.predicates, "("+strings.Join(alternatives, " OR ")+")")
}

// addCursor skips the rows up to and including the cursor's, in a list that is newest first.
func (c *conditions) addCursor(cursor *pagination.Cursor) {
	if cursor != nil {
		c.add("(created_at, id) < (%s, %s)", cursor.CreatedAt, cursor.ID)
	}
}

// bind appends a statement argument and returns its placeholder.
func (c *conditions) bind(value any) string {
	c.arguments = append(c.arguments, value)
	return "$" + strconv.Itoa(len(c.arguments))
}

func (c *conditions) buildWhereClause() string {
	return " WHERE " + strings.Join(c.predicates, " AND ")
}

func (c *conditions) buildPageClauses() string {
	return c.buildWhereClause() + " ORDER BY created_at DESC, id DESC LIMIT " + strconv.Itoa(pagination.FetchSize)
}
