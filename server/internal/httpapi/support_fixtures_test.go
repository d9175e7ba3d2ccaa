package httpapi_test

import (
	"bytes"
	"fmt"
	"image"
	"image/jpeg"
	"maps"
	"mime/multipart"
	"net/http"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tillside/internal/httpapi/openapi"
)

var mobileCounter atomic.Int64

// generateMobile returns a number that no other test uses.
func generateMobile() string {
	return strconv.FormatInt(7_000_000_000+mobileCounter.Add(1), 10)
}

func mapItems[Source, Target any](items []Source, convert func(Source) Target) []Target {
	var converted []Target
	for _, item := range items {
		converted = append(converted, convert(item))
	}
	return converted
}

func (c client) createCustomer() openapi.Customer {
	c.t.Helper()
	return decodeCreated[openapi.Customer](c.post("/customers", object{"name": "Asha Rao", "mobile": generateMobile()}))
}

// patchCustomer sends changes with the customer's updated_at.
func (c client) patchCustomer(customer openapi.Customer, changes object) response {
	c.t.Helper()
	return c.patch("/customers/"+customer.ID.String(), mergeObjects(object{"updated_at": customer.UpdatedAt}, changes))
}

func mergeObjects(base object, overrides ...object) object {
	merged := maps.Clone(base)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

func formatCasePath(id uuid.UUID) string {
	return "/cases/" + id.String()
}

func (c client) createCase(overrides ...object) openapi.CaseDetail {
	c.t.Helper()
	body := mergeObjects(object{"type": "complaint", "title": "Mixer does not start"}, overrides...)
	if body["customer_id"] == nil {
		body["customer_id"] = c.createCustomer().ID
	}
	return decodeCreated[openapi.CaseDetail](c.post("/cases", body))
}

func (c client) createCaseWithStatus(status string, overrides ...object) openapi.CaseDetail {
	c.t.Helper()
	id := c.createCase(overrides...).ID
	c.server.execSQL("UPDATE cases SET status = $2 WHERE id = $1", id, status)
	return c.getCase(id)
}

// insertCases writes caseCount cases that all have the same created_at, and returns their customer.
func (c client) insertCases(caseCount int, status string) openapi.Customer {
	c.t.Helper()
	customer := c.createCustomer()
	c.server.execSQL(`INSERT INTO cases (store_id, customer_id, type, title, status, assignee_id, created_by)
		SELECT $1, $2, 'request', 'Case ' || number, $3, $4, $4 FROM generate_series(1, $5) AS number`,
		c.storeID, customer.ID, status, c.ID, caseCount)
	return customer
}

func (c client) getCase(id uuid.UUID) openapi.CaseDetail {
	c.t.Helper()
	return decodeOK[openapi.CaseDetail](c.get(formatCasePath(id)))
}

// patchCase sends changes with the case's updated_at.
func (c client) patchCase(detail openapi.CaseDetail, changes object) response {
	c.t.Helper()
	return c.patch(formatCasePath(detail.ID), mergeObjects(object{"updated_at": detail.UpdatedAt}, changes))
}

func (c client) postStatus(caseID uuid.UUID, body object) response {
	c.t.Helper()
	return c.post(formatCasePath(caseID)+"/status", body)
}

func (c client) postProduct(caseID uuid.UUID, body object) response {
	c.t.Helper()
	return c.post(formatCasePath(caseID)+"/products", body)
}

func (c client) postUnknownProduct(caseID uuid.UUID, code string, quantity int) response {
	c.t.Helper()
	return c.postProduct(caseID, object{"code": code, "quantity": quantity, "allow_unknown_product": true})
}

func formatProductPath(row openapi.CaseProduct) string {
	return formatCasePath(row.CaseID) + "/products/" + row.ID.String()
}

func (c client) postNote(caseID uuid.UUID, body object) response {
	c.t.Helper()
	return c.post(formatCasePath(caseID)+"/notes", body)
}

func (c client) createComment(caseID uuid.UUID) openapi.Note {
	c.t.Helper()
	return decodeCreated[openapi.Note](c.postNote(caseID, object{"body": "Called the supplier"}))
}

func (c client) listCases(query string) openapi.CaseList {
	c.t.Helper()
	return decodeOK[openapi.CaseList](c.get("/cases?" + query))
}

func (c client) listTitles(query string) []string {
	c.t.Helper()
	return getTitles(c.listCases(query).Items)
}

func getTitles(summaries []openapi.CaseSummary) []string {
	return mapItems(summaries, func(summary openapi.CaseSummary) string { return summary.Title })
}

func getBodies(notes []openapi.Note) []string {
	return mapItems(notes, func(note openapi.Note) string { return note.Body })
}

func buildDeclaration(fileName string, sizeBytes int) object {
	return object{"file_name": fileName, "mime": "text/plain", "size_bytes": sizeBytes}
}

// declareFile adds a note with one pending attachment.
func (c client) declareFile(caseID uuid.UUID, fileName string, sizeBytes int) openapi.Attachment {
	c.t.Helper()
	body := object{"attachments": []object{buildDeclaration(fileName, sizeBytes)}}
	return decodeCreated[openapi.Note](c.postNote(caseID, body)).Attachments[0]
}

// attachFile adds a note with one uploaded attachment.
func (c client) attachFile(caseID uuid.UUID, fileName string, content []byte) openapi.Attachment {
	c.t.Helper()
	return decodeCreated[openapi.Attachment](c.uploadDeclared(c.declareFile(caseID, fileName, len(content)), content))
}

func formatUploadPath(declared openapi.Attachment) string {
	return fmt.Sprintf("/notes/%s/attachments?attachment_id=%s", declared.NoteID, declared.ID)
}

func formatAttachmentPath(attachment openapi.Attachment) string {
	return "/attachments/" + attachment.ID.String()
}

func (c client) uploadDeclared(declared openapi.Attachment, content []byte) response {
	c.t.Helper()
	return c.postFile(formatUploadPath(declared), "upload.tmp", content)
}

func (c client) uploadUndeclared(noteID uuid.UUID, fileName string, content []byte) response {
	c.t.Helper()
	return c.postFile("/notes/"+noteID.String()+"/attachments", fileName, content)
}

func (c client) postFile(path, fileName string, content []byte) response {
	c.t.Helper()
	body, contentType := encodeMultipart(c.t, "file", fileName, content)
	return c.withHeader("Content-Type", contentType).send(http.MethodPost, path, bytes.NewReader(body))
}

func encodeMultipart(t *testing.T, partName, fileName string, content []byte) (body []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	part, err := writer.CreateFormFile(partName, fileName)
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes(), writer.FormDataContentType()
}

func encodeJPEG(t *testing.T, width, height int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return buffer.Bytes()
}
