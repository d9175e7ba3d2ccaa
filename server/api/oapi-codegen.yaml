package: openapi
output: internal/httpapi/openapi/openapi.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # A strict handler cannot upgrade a connection, so httpapi registers this route itself.
  exclude-operation-ids: [streamEvents]
# The generated server validates nothing and stops at the first value of a wrong type. x-go-type
# therefore passes request values unparsed to these packages, which report all invalid fields.
additional-imports:
  - package: tillside/internal/attachment
  - package: tillside/internal/auth
  - package: tillside/internal/cases
  - package: tillside/internal/customer
  - package: tillside/internal/note
