package httpapi_test

import (
	"crypto/rand"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tillside/internal/httpapi/openapi"
)

const (
	mixerEAN        = "8901234567890"
	wrongCheckDigit = "8901234567891"
)

// signInWithCatalog adds products that no test changes, because the catalog is shared.
func signInWithCatalog(t *testing.T) client {
	t.Helper()
	agent := signInAgent(t)
	agent.server.execSQL(`LOCK products IN EXCLUSIVE MODE;
		INSERT INTO products (sku, ean, name, mrp) VALUES
			('MIX750', '` + mixerEAN + `', 'Mixer', 3499.5),
			('IRON1', '036000291452', 'Iron', 999),
			('12345678', NULL, 'Numeric SKU', 10),
			('96385074', NULL, 'SKU that is a valid barcode', 20),
			('SOAP1', '96385074', 'Soap', 30)
		ON CONFLICT (sku) DO NOTHING`)
	return agent
}

func (c client) listQuantities(caseID uuid.UUID) []int {
	c.t.Helper()
	return mapItems(c.getCase(caseID).Products, func(row openapi.CaseProduct) int { return row.Quantity })
}

func TestLookupFindsProductByAnyOfItsCodes(t *testing.T) {
	t.Parallel()
	agent := signInWithCatalog(t)

	for code, expectedName := range map[string]string{
		mixerEAN: "Mixer", "mix750": "Mixer", "%20MIX750%0A": "Mixer",
		"036000291452": "Iron", "0036000291452": "Iron", "00036000291452": "Iron",
		"12345678": "Numeric SKU", "96385074": "SKU that is a valid barcode",
	} {
		assert.Equal(t, expectedName, decodeOK[openapi.Product](agent.get("/products/lookup?code="+code)).Name, code)
	}
}

func TestLookupDistinguishesItsFailures(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.get("/products/lookup?code=4006381333931").requireError(http.StatusNotFound, "not_found")
	agent.get("/products/lookup?code=1234567890").requireError(http.StatusNotFound, "not_found")
	agent.get("/products/lookup?code="+wrongCheckDigit).requireError(http.StatusUnprocessableEntity, "invalid_barcode")
	agent.get("/products/lookup?code=MIX-750").requireFieldErrors(fieldCodes{"code": "invalid"})
	agent.get("/products/lookup").requireFieldErrors(fieldCodes{"code": "required"})
}

func TestAddedProductHasCatalogNameAndPrice(t *testing.T) {
	t.Parallel()
	agent := signInWithCatalog(t)
	caseID := agent.createCase().ID
	productID := decodeOK[openapi.Product](agent.get("/products/lookup?code=MIX750")).ID

	actual := decodeCreated[openapi.CaseProduct](agent.postProduct(caseID, object{"code": mixerEAN}))

	expected := openapi.CaseProduct{
		ID: actual.ID, CaseID: caseID, Code: mixerEAN, CodeKind: "ean", ProductID: &productID,
		Name: "Mixer", Quantity: 1, UnitPrice: new("3499.50"),
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, []openapi.CaseProduct{expected}, agent.getCase(caseID).Products)
}

func TestCodesOfOneProductShareOneRow(t *testing.T) {
	t.Parallel()
	agent := signInWithCatalog(t)

	for _, codes := range [][]string{
		{mixerEAN, mixerEAN}, {mixerEAN, "mix750"}, {"012345678905", "0012345678905"}, {"unknown1", "UNKNOWN1"},
	} {
		caseID := agent.createCase().ID
		for _, code := range codes {
			agent.postUnknownProduct(caseID, code, 1).requireStatus(http.StatusCreated)
		}

		assert.Equal(t, []int{2}, agent.listQuantities(caseID), codes)
	}
}

func TestUnknownProductKeepsItsRowAfterEnteringCatalog(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t, withOwnDatabase(t))
	caseID := agent.createCase().ID
	agent.postUnknownProduct(caseID, mixerEAN, 1).requireStatus(http.StatusCreated)
	agent.server.execSQL("INSERT INTO products (sku, ean, name, mrp) VALUES ('MIX750', $1, 'Mixer', 1)", mixerEAN)

	agent.postProduct(caseID, object{"code": "MIX750"}).requireStatus(http.StatusCreated)

	assert.Equal(t, []int{2}, agent.listQuantities(caseID))
}

func TestRowKeepsNameAndPriceAfterCatalogChange(t *testing.T) {
	t.Parallel()
	agent, sku := signInAgent(t), rand.Text()[:20]
	agent.server.execSQL("INSERT INTO products (sku, name, mrp) VALUES ($1, 'Kettle', 999)", sku)
	expected := decodeCreated[openapi.CaseProduct](agent.postProduct(agent.createCase().ID, object{"code": sku}))
	agent.server.execSQL("UPDATE products SET name = 'Steel kettle', mrp = 1299 WHERE sku = $1", sku)

	actual := decodeCreated[openapi.CaseProduct](agent.postProduct(expected.CaseID, object{"code": sku}))

	expected.Quantity = 2
	assert.Equal(t, expected, actual)
}

func TestUnknownCodeNeedsConfirmation(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	failure := agent.postProduct(agent.createCase().ID, object{"code": "NOSUCH1"}).requireError(http.StatusNotFound, "not_found")

	assert.Equal(t, &fieldCodes{"code": "not_found"}, failure.Fields)
}

func TestUnknownProductKeepsItsCode(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	caseID := agent.createCase().ID

	actual := decodeCreated[openapi.CaseProduct](agent.postUnknownProduct(caseID, "nosuch1", 3))

	assert.Equal(t, openapi.CaseProduct{
		ID: actual.ID, CaseID: caseID, Code: "NOSUCH1", CodeKind: "sku", Name: "Unknown product", Quantity: 3,
	}, actual)
}

func TestInvalidBarcodeCannotBeAddedAsUnknown(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)

	agent.postUnknownProduct(agent.createCase().ID, wrongCheckDigit, 1).
		requireError(http.StatusUnprocessableEntity, "invalid_barcode")
}

func TestQuantityStaysBetween1And99(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	row, expected := agent.createCaseProduct(), fieldCodes{"quantity": "out_of_range"}

	agent.postUnknownProduct(row.CaseID, row.Code, 0).requireFieldErrors(expected)
	agent.postUnknownProduct(row.CaseID, row.Code, 99).requireFieldErrors(expected)
	agent.patch(formatProductPath(row), object{"quantity": 100}).requireFieldErrors(expected)

	assert.Equal(t, []int{1}, agent.listQuantities(row.CaseID))
}

func TestQuantityChangeKeepsRowOrder(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	row := agent.createCaseProduct()
	agent.postUnknownProduct(row.CaseID, "AAA", 5).requireStatus(http.StatusCreated)

	agent.patch(formatProductPath(row), object{"quantity": 99}).requireStatus(http.StatusOK)

	assert.Equal(t, []int{99, 5}, agent.listQuantities(row.CaseID))
}

func TestRemovedRowLeavesCase(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	row := agent.createCaseProduct()

	agent.delete(formatProductPath(row)).requireStatus(http.StatusNoContent)

	assert.Empty(t, agent.listQuantities(row.CaseID))
}

func TestRowIsNotFoundUnderAnotherCase(t *testing.T) {
	t.Parallel()
	agent := signInAgent(t)
	row := agent.signInColleague().createCaseProduct()
	row.CaseID = agent.createCase().ID

	agent.patch(formatProductPath(row), object{"quantity": 2}).requireError(http.StatusNotFound, "not_found")
	agent.delete(formatProductPath(row)).requireError(http.StatusNotFound, "not_found")
}
