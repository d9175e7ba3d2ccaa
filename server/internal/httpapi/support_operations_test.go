package httpapi_test

import (
	"cmp"
	"crypto/rand"
	"net/url"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

// operation is one method of one path in the OpenAPI file.
type operation struct {
	*openapi3.Operation

	method string
	path   string
}

func listOperations() []operation {
	var operations []operation
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			operations = append(operations, operation{Operation: definition, method: method, path: path})
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return cmp.Compare(a.OperationID, b.OperationID) })
	return operations
}

func listProtectedOperations() []operation {
	return slices.DeleteFunc(listOperations(), func(o operation) bool { return o.Security != nil && len(*o.Security) == 0 })
}

func listOperationsWithJSONBody() []operation {
	return slices.DeleteFunc(listOperations(), func(o operation) bool { return o.getBodyProperties() == nil })
}

func (o operation) getBodyProperties() openapi3.Schemas {
	if o.RequestBody == nil || o.RequestBody.Value.Content["application/json"] == nil {
		return nil
	}
	return o.RequestBody.Value.Content["application/json"].Schema.Value.Properties
}

// sample holds the values of a request that succeeds for the manager who created its resources.
type sample struct {
	pathValues map[string]string
	query      url.Values
	body       object
}

func (c client) sendSample(o operation, values sample) response {
	c.t.Helper()
	path := o.path
	for name, value := range values.pathValues {
		path = strings.ReplaceAll(path, "{"+name+"}", url.PathEscape(value))
	}
	path += "?" + values.query.Encode()
	switch {
	case o.getBodyProperties() != nil:
		return c.sendJSON(o.method, path, values.body)
	case o.RequestBody != nil:
		return c.postFile(path, "bill.txt", []byte("bill"))
	default:
		return c.send(o.method, path, nil)
	}
}

// createSamples creates one resource of each kind. It returns a sample for each operation id, and
// fails the test if the OpenAPI file has an operation that is missing here.
func (c client) createSamples() (map[string]sample, openapi.CaseDetail) {
	c.t.Helper()
	detail, colleague, sku := c.createCase(), c.signInColleague(), rand.Text()[:20]
	c.createCaseWithStatus("closed", object{"customer_id": detail.CustomerID})
	c.server.execSQL("INSERT INTO products (sku, name, mrp) VALUES ($1, 'Kettle', 999)", sku)
	row := decodeCreated[openapi.CaseProduct](c.postProduct(detail.ID, object{"code": sku}))
	photo := c.attachFile(detail.ID, "photo.jpg", encodeJPEG(c.t, 40, 30))
	pending := c.declareFile(detail.ID, "bill.txt", 4)

	caseID := map[string]string{"id": detail.ID.String()}
	customerID := map[string]string{"id": detail.CustomerID.String()}
	rowID := map[string]string{"id": detail.ID.String(), "case_product_id": row.ID.String()}
	photoID := map[string]string{"id": photo.ID.String()}
	samples := map[string]sample{
		"getHealth": {}, "headHealth": {}, "getReadiness": {}, "streamEvents": {}, "getProfile": {}, "listStaff": {},
		"listWorkloads": {}, "listCategories": {}, "listNoteTemplates": {}, "listCases": {}, "countCases": {},

		"createSession":      {body: object{"email": colleague.Email, "password": colleague.Password}},
		"refreshSession":     {body: object{"refresh_token": colleague.tokens.RefreshToken}},
		"revokeSession":      {body: object{"refresh_token": rand.Text()}},
		"changePassword":     {body: object{"current_password": c.Password, "new_password": rand.Text()}},
		"findCustomers":      {query: url.Values{"mobile": {detail.Customer.Mobile}}},
		"createCustomer":     {body: object{"name": "Asha Rao", "mobile": generateMobile()}},
		"getCustomer":        {pathValues: customerID},
		"updateCustomer":     {pathValues: customerID, body: object{"updated_at": detail.Customer.UpdatedAt}},
		"getCustomerHistory": {pathValues: customerID},
		"createCase":         {body: object{"customer_id": detail.CustomerID, "type": "request", "title": "Gift wrap"}},
		"reassignCases":      {body: object{"from_assignee_id": colleague.ID, "assignee_id": c.ID}},
		"getCaseByNumber":    {pathValues: map[string]string{"number": detail.CaseNumber}},
		"getCase":            {pathValues: caseID},
		"updateCase":         {pathValues: caseID, body: object{"updated_at": detail.UpdatedAt}},
		"changeCaseStatus":   {pathValues: caseID, body: object{"status": "on_hold"}},
		"lookUpProduct":      {query: url.Values{"code": {sku}}},
		"addCaseProduct":     {pathValues: caseID, body: object{"code": sku, "allow_unknown_product": true}},
		"updateCaseProduct":  {pathValues: rowID, body: object{"quantity": 2}},
		"removeCaseProduct":  {pathValues: rowID},
		"listNotes":          {pathValues: caseID},
		"createNote":         {pathValues: caseID, body: object{"body": "Called"}},
		"uploadAttachment":   {pathValues: map[string]string{"id": pending.NoteID.String()}},
		"discardAttachment":  {pathValues: map[string]string{"id": pending.ID.String()}},

		"getAttachmentContent":   {pathValues: photoID},
		"getAttachmentThumbnail": {pathValues: photoID},
	}
	for _, o := range listOperations() {
		require.Contains(c.t, samples, o.OperationID)
	}
	return samples, detail
}
