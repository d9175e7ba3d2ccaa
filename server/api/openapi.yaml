openapi: 3.0.3
info:
  title: Tillside API
  version: 1.0.0
  description: |
    Customers, cases, products, notes and attachments for the staff of a retail chain.

    - Text is trimmed, normalized to NFC and stripped of NUL. Lengths count code points.
    - An empty query value counts as absent. JSON bodies are limited to 64 KB.
    - A resource of another store, or a path id that is not a UUID, gets 404.
    - `updated_at` is opaque: send it back unchanged.
security:
  - bearerToken: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process serves requests
      tags: [health]
      security: []
      responses:
        '204': { description: The process is up. }
    head:
      operationId: headHealth
      summary: Report that the process serves requests
      tags: [health]
      security: []
      responses:
        '204': { description: The process is up. }
  /readyz:
    get:
      operationId: getReadiness
      summary: Check the database and the attachment directory
      tags: [health]
      security: []
      responses:
        '204': { description: Both are usable. }
        default: { $ref: '#/components/responses/Failure' }

  /auth/login:
    post:
      operationId: createSession
      summary: Sign in
      description: Fails with `invalid_credentials`, `no_store` or `rate_limited`.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LoginRequest' } } }
      responses:
        '200':
          description: The tokens of a new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchange a refresh token for new tokens
      description: >
        A token and its successors stay valid until one successor is used. Reuse after that
        revokes the session.
      tags: [auth]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '200':
          description: New tokens of the same session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Tokens' } } }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: revokeSession
      summary: Sign out
      tags: [auth]
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/RefreshRequest' } } }
      responses:
        '204': { description: 'The session is revoked, or the token was unknown.' }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getProfile
      summary: Read my profile and store
      tags: [staff]
      responses:
        '200':
          description: The profile.
          content: { application/json: { schema: { $ref: '#/components/schemas/Profile' } } }
        default: { $ref: '#/components/responses/Failure' }
  /me/password:
    post:
      operationId: changePassword
      summary: Change my password and revoke my other sessions
      description: A wrong `current_password` gets 422 with the field code `incorrect`.
      tags: [auth]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PasswordChange' } } }
      responses:
        '204': { description: The password is changed. }
        default: { $ref: '#/components/responses/Failure' }

  /staff:
    get:
      operationId: listStaff
      summary: List the active staff of my store by name
      tags: [staff]
      responses:
        '200':
          description: Every active staff member.
          content: { application/json: { schema: { $ref: '#/components/schemas/StaffList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /staff/workload:
    get:
      operationId: listWorkloads
      summary: Count each person's open and overdue cases (managers only)
      description: >
        Lists the store's active staff and former staff who still hold its open cases. Former
        staff come first, then the highest `open_count`.
      tags: [staff]
      responses:
        '200':
          description: One item for each person.
          content: { application/json: { schema: { $ref: '#/components/schemas/WorkloadList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /case-categories:
    get:
      operationId: listCategories
      summary: List the categories of every case type in display order
      tags: [cases]
      responses:
        '200':
          description: Every category.
          content: { application/json: { schema: { $ref: '#/components/schemas/CategoryList' } } }
        default: { $ref: '#/components/responses/Failure' }
  /note-templates:
    get:
      operationId: listNoteTemplates
      summary: List the note templates of every language in display order
      tags: [notes]
      responses:
        '200':
          description: Every template.
          content:
            application/json: { schema: { $ref: '#/components/schemas/NoteTemplateList' } }
        default: { $ref: '#/components/responses/Failure' }

  /customers:
    get:
      operationId: findCustomers
      summary: Find a customer by mobile number
      tags: [customers]
      parameters:
        - name: mobile
          in: query
          description: Required. Separators, a dialling prefix and Devanagari digits are accepted.
          schema: { type: string }
      responses:
        '200':
          description: Zero or one customer.
          content: { application/json: { schema: { $ref: '#/components/schemas/CustomerList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCustomer
      summary: Create a customer
      description: A known mobile number gets `duplicate_mobile` with `customer_id`.
      tags: [customers]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewCustomer' } } }
      responses:
        '201':
          description: The customer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Failure' }
  /customers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCustomer
      summary: Read a customer
      tags: [customers]
      responses:
        '200':
          description: The customer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCustomer
      summary: Change a customer
      tags: [customers]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CustomerPatch' } } }
      responses:
        '200':
          description: The changed customer.
          content: { application/json: { schema: { $ref: '#/components/schemas/Customer' } } }
        default: { $ref: '#/components/responses/Failure' }
  /customers/{id}/history:
    get:
      operationId: getCustomerHistory
      summary: List a customer's closed cases at my store, newest first
      tags: [cases]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 30 closed cases, and the customer's case counts at my store.
          content:
            application/json: { schema: { $ref: '#/components/schemas/CustomerHistory' } }
        default: { $ref: '#/components/responses/Failure' }

  /cases:
    get:
      operationId: listCases
      summary: List open cases of my store, newest first
      tags: [cases]
      parameters:
        - $ref: '#/components/parameters/Scope'
        - $ref: '#/components/parameters/CustomerId'
        - name: assignee_id
          in: query
          description: Restricts the `store` scope to one assignee.
          schema: { type: string }
        - name: type
          in: query
          description: Comma-separated case types.
          schema: { type: string }
        - name: status
          in: query
          description: Comma-separated open statuses.
          schema: { type: string }
        - name: from
          in: query
          description: First creation date (YYYY-MM-DD) in the store's time zone.
          schema: { type: string }
        - name: to
          in: query
          description: Last creation date, inclusive. The range spans at most 366 days.
          schema: { type: string }
        - name: follow_up_due
          in: query
          description: When true, only cases whose follow-up date is today or earlier.
          schema: { type: boolean, x-go-type: string }
        - name: q
          in: query
          description: Part of the title, customer name, mobile number or case number.
          schema: { type: string, maxLength: 120 }
        - name: page
          in: query
          description: Page number. `cursor` is stable while cases are created and closed.
          schema: { type: integer, minimum: 1, x-go-type: string }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 30 cases.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createCase
      summary: Create a case with status new, assigned to me
      tags: [cases]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewCase' } } }
      responses:
        '201': { $ref: '#/components/responses/OneCase' }
        default: { $ref: '#/components/responses/Failure' }
  /cases/counts:
    get:
      operationId: countCases
      summary: Count open cases by status
      tags: [cases]
      parameters:
        - $ref: '#/components/parameters/Scope'
        - $ref: '#/components/parameters/CustomerId'
      responses:
        '200':
          description: The counts.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseCounts' } } }
        default: { $ref: '#/components/responses/Failure' }
  /cases/reassign:
    post:
      operationId: reassignCases
      summary: Move one person's open cases to a colleague (managers only)
      description: >
        Runs in one transaction and writes an assignment note on each case. A listed case that
        is closed or no longer held by `from_assignee_id` is skipped.
      tags: [cases]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/Reassignment' } } }
      responses:
        '200':
          description: The number of cases moved.
          content:
            application/json: { schema: { $ref: '#/components/schemas/ReassignmentResult' } }
        default: { $ref: '#/components/responses/Failure' }
  /cases/by-number/{number}:
    get:
      operationId: getCaseByNumber
      summary: Read a case by its number
      tags: [cases]
      parameters:
        - name: number
          in: path
          required: true
          description: '`123`, `c123` and `C-000123` name the same case. Other text gets 404.'
          schema: { type: string }
      responses:
        '200': { $ref: '#/components/responses/OneCase' }
        default: { $ref: '#/components/responses/Failure' }
  /cases/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCase
      summary: Read a case
      tags: [cases]
      responses:
        '200': { $ref: '#/components/responses/OneCase' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCase
      summary: Change a case's fields, status and assignee, all or nothing
      tags: [cases]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CasePatch' } } }
      responses:
        '200': { $ref: '#/components/responses/OneCase' }
        default: { $ref: '#/components/responses/Failure' }
  /cases/{id}/status:
    post:
      operationId: changeCaseStatus
      summary: Move a case to another status
      description: >
        Fails with `case_closed`, `forbidden`, `stale_update`, `invalid_transition` or
        `note_required`, checked in that order.
      tags: [cases]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/StatusChange' } } }
      responses:
        '200': { $ref: '#/components/responses/OneCase' }
        default: { $ref: '#/components/responses/Failure' }

  /products/lookup:
    get:
      operationId: lookUpProduct
      summary: Find a catalog product by SKU or barcode
      description: Fails with `not_found`, `invalid_barcode` or `validation_failed`.
      tags: [products]
      parameters:
        - name: code
          in: query
          description: Required.
          schema: { type: string }
      responses:
        '200':
          description: The product.
          content: { application/json: { schema: { $ref: '#/components/schemas/Product' } } }
        default: { $ref: '#/components/responses/Failure' }
  /cases/{id}/products:
    post:
      operationId: addCaseProduct
      summary: Add a product to a case, or increase its quantity
      description: >
        A code that is not in the catalog gets 404 with `fields.code` set to `not_found`, unless
        `allow_unknown_product` is true. A total above 99 gets 422 with `fields.quantity`.
      tags: [products]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewCaseProduct' } } }
      responses:
        '201':
          description: The row with its total quantity.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseProduct' } } }
        default: { $ref: '#/components/responses/Failure' }
  /cases/{id}/products/{case_product_id}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - name: case_product_id
        in: path
        required: true
        schema: { type: string, format: uuid }
    patch:
      operationId: updateCaseProduct
      summary: Set a row's quantity
      tags: [products]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/CaseProductPatch' } } }
      responses:
        '200':
          description: The changed row.
          content: { application/json: { schema: { $ref: '#/components/schemas/CaseProduct' } } }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeCaseProduct
      summary: Remove a row
      tags: [products]
      responses:
        '204': { description: The row is removed. }
        default: { $ref: '#/components/responses/Failure' }

  /cases/{id}/notes:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listNotes
      summary: List a case's notes, newest first
      tags: [notes]
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Up to 30 notes.
          content: { application/json: { schema: { $ref: '#/components/schemas/NoteList' } } }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createNote
      summary: Add a comment or a call outcome
      description: Open to all staff of the store, and accepted on a closed case.
      tags: [notes]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/NewNote' } } }
      responses:
        '201':
          description: The note, with its attachments in request order.
          content: { application/json: { schema: { $ref: '#/components/schemas/Note' } } }
        default: { $ref: '#/components/responses/Failure' }
  /notes/{id}/attachments:
    post:
      operationId: uploadAttachment
      summary: Upload a file of my own note
      description: Repeating an upload with the same `attachment_id` changes nothing.
      tags: [attachments]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: attachment_id
          in: query
          description: The attachment declared with the note. Without it a new one is added.
          schema: { type: string }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The uploaded attachment.
          content: { application/json: { schema: { $ref: '#/components/schemas/Attachment' } } }
        default: { $ref: '#/components/responses/Failure' }
  /attachments/{id}:
    delete:
      operationId: discardAttachment
      summary: Discard an attachment of my own note that never uploaded
      description: An uploaded attachment gets `forbidden`.
      tags: [attachments]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The attachment is removed. }
        default: { $ref: '#/components/responses/Failure' }
  /attachments/{id}/content:
    get:
      operationId: getAttachmentContent
      summary: Download a file under its original name
      tags: [attachments]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The stored bytes.
          headers:
            Content-Disposition: { required: true, schema: { type: string } }
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }
  /attachments/{id}/thumbnail:
    get:
      operationId: getAttachmentThumbnail
      summary: Download the thumbnail of an attachment with `has_thumbnail`
      tags: [attachments]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: A small upright JPEG.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Failure' }

  /events:
    get:
      operationId: streamEvents
      summary: Receive live updates over a WebSocket
      description: >
        The client's first message is `{"access_token": "..."}`. Every server message is an
        `Event`: `ready` first, then changes, and `heartbeat` every 20 seconds. Close code 4401
        means that the token or session is not valid, or that the user's store changed.
      tags: [events]
      security: []
      responses:
        '101':
          description: The connection is upgraded.
          content: { application/json: { schema: { $ref: '#/components/schemas/Event' } } }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page.
      schema: { type: string }
    Scope:
      name: scope
      in: query
      schema: { $ref: '#/components/schemas/CaseScope' }
    CustomerId:
      name: customer_id
      in: query
      description: Required with the `customer` scope.
      schema: { type: string }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: >
        One key for one user action. A repeat returns the same resource and writes nothing. The
        same key with another request gets `idempotency_key_reused` with `resource_id`.
      schema: { type: string, maxLength: 128 }

  responses:
    Failure:
      description: The request failed. A 429 carries `Retry-After` in seconds.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    OneCase:
      description: The case.
      content: { application/json: { schema: { $ref: '#/components/schemas/CaseDetail' } } }

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: 'Technical English, not for display.' }
        fields:
          type: object
          description: Keyed by field name, such as `title` or `attachments[0].size_bytes`.
          additionalProperties: { $ref: '#/components/schemas/FieldErrorCode' }
        customer_id: { type: string, format: uuid }
        resource_id: { type: string, format: uuid }
    ErrorCode:
      type: string
      enum:
        - malformed_request # 400
        - invalid_credentials # 401
        - invalid_token # 401
        - no_store # 403
        - forbidden # 403
        - not_found # 404
        - method_not_allowed # 405
        - stale_update # 409
        - duplicate_mobile # 409
        - case_closed # 409
        - idempotency_key_reused # 409
        - payload_too_large # 413
        - validation_failed # 422
        - invalid_transition # 422
        - note_required # 422
        - invalid_barcode # 422
        - rate_limited # 429
        - internal_error # 500
        - unavailable # 503
    FieldErrorCode:
      type: string
      enum: [required, invalid, too_short, too_long, out_of_range, too_many, not_found, incorrect]

    LoginRequest:
      x-go-type: auth.LoginRequest
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
        keep_signed_in:
          type: boolean
          default: true
          description: When false, the session expires after 24 idle hours.
    RefreshRequest:
      x-go-type: auth.RefreshRequest
      type: object
      required: [refresh_token]
      properties:
        refresh_token: { type: string }
    Tokens:
      type: object
      required: [access_token, refresh_token, expires_in]
      properties:
        access_token: { type: string }
        refresh_token: { type: string }
        expires_in: { type: integer, description: Lifetime of the access token in seconds. }
    PasswordChange:
      x-go-type: auth.PasswordChange
      type: object
      required: [current_password, new_password]
      properties:
        current_password: { type: string }
        new_password: { type: string, minLength: 8, description: At most 72 bytes in UTF-8. }

    Role:
      type: string
      enum: [agent, manager]
    Store:
      type: object
      required: [id, code, name, city, time_zone]
      properties:
        id: { type: string, format: uuid }
        code: { type: string }
        name: { type: string }
        city: { type: string }
        time_zone: { type: string, example: Asia/Kolkata }
    Profile:
      type: object
      required: [id, email, display_name, role, active, store_id, store]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        display_name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        active: { type: boolean }
        store_id: { type: string, format: uuid }
        store: { $ref: '#/components/schemas/Store' }
    StaffMember:
      type: object
      required: [id, display_name, role]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    StaffList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StaffMember' } }
        next_cursor: { type: string, nullable: true }
    Workload:
      type: object
      required: [id, display_name, role, has_left, open_count, overdue_count]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        has_left: { type: boolean, description: Deactivated or transferred to another store. }
        open_count: { type: integer }
        overdue_count: { type: integer }
    WorkloadList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Workload' } }
        next_cursor: { type: string, nullable: true }

    Customer:
      type: object
      required: [id, mobile, name, email, city, loyalty_id, created_by, created_at, updated_at]
      properties:
        id: { type: string, format: uuid }
        mobile: { type: string, pattern: '^[6-9][0-9]{9}$' }
        name: { type: string }
        email: { type: string, nullable: true }
        city: { type: string, nullable: true }
        loyalty_id: { type: string, nullable: true }
        created_by: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        updated_at: { type: string }
    CustomerContact:
      type: object
      required: [id, name, mobile]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        mobile: { type: string }
    CustomerList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Customer' } }
        next_cursor: { type: string, nullable: true }
    NewCustomer:
      x-go-type: customer.Input
      type: object
      required: [name, mobile]
      properties:
        name: { type: string, minLength: 2, maxLength: 80 }
        mobile: { type: string }
        email: { type: string, nullable: true, maxLength: 254 }
        city: { type: string, nullable: true, maxLength: 80 }
        loyalty_id: { type: string, nullable: true, maxLength: 40 }
    CustomerPatch:
      x-go-type: customer.Patch
      type: object
      description: An absent field is unchanged. Null or empty text clears an optional field.
      required: [updated_at]
      properties:
        updated_at: { type: string }
        name: { type: string, minLength: 2, maxLength: 80 }
        mobile: { type: string }
        email: { type: string, nullable: true, maxLength: 254 }
        city: { type: string, nullable: true, maxLength: 80 }
        loyalty_id: { type: string, nullable: true, maxLength: 40 }
    CustomerHistory:
      type: object
      required: [items, next_cursor, open_count, closed_count]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CaseSummary' } }
        next_cursor: { type: string, nullable: true }
        open_count: { type: integer }
        closed_count: { type: integer }

    CaseScope:
      type: string
      enum: [store, mine, customer]
      default: store
    CaseType:
      type: string
      enum: [complaint, request, enquiry]
    CasePriority:
      type: string
      enum: [low, medium, high]
    CaseStatus:
      type: string
      enum: [new, in_progress, on_hold, resolved, closed]
    FollowUpState:
      type: string
      description: >
        The follow-up date compared with today in the store's time zone. Absent on a closed case
        and on a case with no follow-up date.
      enum: [upcoming, due_today, overdue]
    Category:
      type: object
      required: [type, name, hindi_name]
      properties:
        type: { $ref: '#/components/schemas/CaseType' }
        name: { type: string, description: The value that a case stores. }
        hindi_name: { type: string, nullable: true }
    CategoryList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Category' } }
        next_cursor: { type: string, nullable: true }
    CaseFields:
      type: object
      required:
        - id
        - case_number
        - store_id
        - customer_id
        - type
        - category
        - priority
        - title
        - status
        - assignee_id
        - assignee_name
        - follow_up_date
        - created_by
        - created_at
        - updated_at
        - closed_at
      properties:
        id: { type: string, format: uuid }
        case_number: { type: string, pattern: '^C-[0-9]{6,}$' }
        store_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/CaseType' }
        category: { type: string }
        priority: { $ref: '#/components/schemas/CasePriority' }
        title: { type: string }
        status: { $ref: '#/components/schemas/CaseStatus' }
        assignee_id: { type: string, format: uuid }
        assignee_name: { type: string }
        follow_up_date: { type: string, format: date, nullable: true }
        follow_up_state: { $ref: '#/components/schemas/FollowUpState' }
        created_by: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        updated_at: { type: string }
        closed_at: { type: string, format: date-time, nullable: true }
    CaseSummary:
      allOf:
        - $ref: '#/components/schemas/CaseFields'
        - type: object
          required: [customer]
          properties:
            customer: { $ref: '#/components/schemas/CustomerContact' }
    CaseDetail:
      allOf:
        - $ref: '#/components/schemas/CaseFields'
        - type: object
          required:
            - description
            - created_by_name
            - customer
            - products
            - notes
            - notes_next_cursor
            - can_edit
            - can_reassign
            - allowed_statuses
            - resolution_note_required
          properties:
            description: { type: string }
            created_by_name: { type: string }
            customer: { $ref: '#/components/schemas/Customer' }
            products:
              type: array
              description: In the order they were added.
              items: { $ref: '#/components/schemas/CaseProduct' }
            notes:
              type: array
              description: The newest 30, newest first.
              items: { $ref: '#/components/schemas/Note' }
            notes_next_cursor: { type: string, nullable: true }
            can_edit:
              type: boolean
              description: I may change fields, status and products. False on a closed case.
            can_reassign: { type: boolean }
            allowed_statuses:
              type: array
              description: The statuses that I may move the case to.
              items: { $ref: '#/components/schemas/CaseStatus' }
            resolution_note_required:
              type: boolean
              description: The case has no comment yet, so a request to resolve it needs `note`.
    CaseList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CaseSummary' } }
        next_cursor: { type: string, nullable: true }
    CaseCounts:
      type: object
      required: [total, new, in_progress, on_hold, resolved, follow_up_due]
      properties:
        total: { type: integer }
        new: { type: integer }
        in_progress: { type: integer }
        on_hold: { type: integer }
        resolved: { type: integer }
        follow_up_due: { type: integer, description: Due today or overdue. }
    NewCase:
      x-go-type: cases.NewCase
      type: object
      required: [customer_id, type, title]
      properties:
        customer_id: { type: string }
        type: { $ref: '#/components/schemas/CaseType' }
        title: { type: string, minLength: 3, maxLength: 120 }
        category:
          type: string
          maxLength: 60
          default: General
          description: Any text, so that a draft stays valid after the category list changes.
        priority: { $ref: '#/components/schemas/CasePriority' }
        description: { type: string, maxLength: 2000 }
        follow_up_date: { type: string, nullable: true, description: YYYY-MM-DD. }
    CasePatch:
      x-go-type: cases.Patch
      type: object
      description: A field that is absent or has its current value is unchanged.
      required: [updated_at]
      properties:
        updated_at: { type: string }
        customer_id: { type: string }
        type: { $ref: '#/components/schemas/CaseType' }
        title: { type: string, minLength: 3, maxLength: 120 }
        category: { type: string, maxLength: 60 }
        priority: { $ref: '#/components/schemas/CasePriority' }
        description: { type: string, maxLength: 2000 }
        status: { $ref: '#/components/schemas/CaseStatus' }
        note: { type: string, maxLength: 2000, description: Stored as a comment. }
        assignee_id: { type: string }
        follow_up_date: { type: string, nullable: true, description: YYYY-MM-DD. Null clears it. }
    StatusChange:
      x-go-type: cases.StatusChange
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/CaseStatus' }
        note: { type: string, maxLength: 2000, description: Stored as a comment. }
        updated_at: { type: string }
    Reassignment:
      x-go-type: cases.Reassignment
      type: object
      required: [from_assignee_id, assignee_id]
      properties:
        from_assignee_id: { type: string }
        assignee_id: { type: string }
        case_ids:
          type: array
          description: Absent means every open case that `from_assignee_id` holds in my store.
          minItems: 1
          maxItems: 1000
          items: { type: string }
    ReassignmentResult:
      type: object
      required: [reassigned_count]
      properties:
        reassigned_count: { type: integer }

    Product:
      type: object
      required: [id, sku, ean, name, mrp]
      properties:
        id: { type: string, format: uuid }
        sku: { type: string }
        ean: { type: string, nullable: true }
        name: { type: string }
        mrp: { type: string, pattern: '^[0-9]+\.[0-9]{2}$' }
    CodeKind:
      type: string
      enum: [ean, sku]
    CaseProduct:
      type: object
      required: [id, case_id, code, code_kind, product_id, name, quantity, unit_price]
      properties:
        id: { type: string, format: uuid }
        case_id: { type: string, format: uuid }
        code: { type: string, description: The code first entered. A SKU is in upper case. }
        code_kind: { $ref: '#/components/schemas/CodeKind' }
        product_id: { type: string, format: uuid, nullable: true }
        name: { type: string, description: '"Unknown product" when `product_id` is null.' }
        quantity: { type: integer, minimum: 1, maximum: 99 }
        unit_price: { type: string, nullable: true, pattern: '^[0-9]+\.[0-9]{2}$' }
    NewCaseProduct:
      x-go-type: cases.NewProduct
      type: object
      required: [code]
      properties:
        code: { type: string, description: 'A barcode, or a SKU of up to 20 letters and digits.' }
        quantity: { type: integer, minimum: 1, maximum: 99, default: 1 }
        allow_unknown_product: { type: boolean, default: false }
    CaseProductPatch:
      x-go-type: cases.ProductPatch
      type: object
      required: [quantity]
      properties:
        quantity: { type: integer, minimum: 1, maximum: 99 }

    NoteKind:
      type: string
      enum: [comment, status_change, assignment, call]
    CallOutcome:
      type: string
      enum: [reached, no_answer, call_back_later]
    Note:
      type: object
      description: >
        A `status_change` has `from_status` and `to_status`, an `assignment` has `assignee_id`
        and `assignee_name`, and a `call` has `call_outcome`.
      required: [id, case_id, author_id, author_name, kind, body, created_at, attachments]
      properties:
        id: { type: string, format: uuid }
        case_id: { type: string, format: uuid }
        author_id: { type: string, format: uuid }
        author_name: { type: string }
        kind: { $ref: '#/components/schemas/NoteKind' }
        body: { type: string }
        created_at: { type: string, format: date-time }
        attachments: { type: array, items: { $ref: '#/components/schemas/Attachment' } }
        from_status: { $ref: '#/components/schemas/CaseStatus' }
        to_status: { $ref: '#/components/schemas/CaseStatus' }
        assignee_id: { type: string, format: uuid }
        assignee_name: { type: string }
        call_outcome: { $ref: '#/components/schemas/CallOutcome' }
        idempotency_key:
          type: string
          description: >
            The key that `createNote` received, shown to the author only. It lets a client match
            a queued note whose response was lost.
    NoteList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Note' } }
        next_cursor: { type: string, nullable: true }
    NewNote:
      x-go-type: note.NewNote
      type: object
      description: Needs `body`, `attachments` or `call_outcome`. The last makes it a `call`.
      properties:
        body: { type: string, maxLength: 2000 }
        call_outcome: { $ref: '#/components/schemas/CallOutcome' }
        attachments:
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/NewAttachment' }
    NoteTemplate:
      type: object
      required: [id, usage, language, title, body]
      properties:
        id: { type: string, format: uuid }
        usage: { type: string, enum: [note, resolution] }
        language: { type: string, enum: [en, hi] }
        title: { type: string }
        body: { type: string }
    NoteTemplateList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NoteTemplate' } }
        next_cursor: { type: string, nullable: true }

    UploadState:
      type: string
      enum: [pending, uploaded, failed]
    NewAttachment:
      x-go-type: attachment.Declaration
      type: object
      required: [file_name, mime, size_bytes]
      properties:
        file_name: { type: string, minLength: 1, maxLength: 255 }
        mime: { type: string, maxLength: 255 }
        size_bytes: { type: integer, minimum: 1, maximum: 10485760 }
    Attachment:
      type: object
      required: [id, note_id, file_name, mime, size_bytes, upload_state, has_thumbnail]
      properties:
        id: { type: string, format: uuid }
        note_id: { type: string, format: uuid }
        file_name: { type: string }
        mime: { type: string, description: Detected from the content once it is uploaded. }
        size_bytes: { type: integer }
        upload_state: { $ref: '#/components/schemas/UploadState' }
        has_thumbnail: { type: boolean }

    EventType:
      type: string
      description: |
        - `case_updated`: the case's fields, status or assignee changed.
        - `case_assigned`: replaces `case_updated` for the person whom a colleague assigned.
        - `case_activity`: the case's notes, attachments or products changed.
        - `resync`: events may have been missed, so refetch.
      enum:
        - ready
        - heartbeat
        - resync
        - case_created
        - case_updated
        - case_assigned
        - case_activity
        - customer_updated
    Event:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }
        case_id: { type: string, format: uuid }
        customer_id: { type: string, format: uuid }
