version: '2'

run:
  build-tags: [redis]
  allow-serial-runners: true

formatters:
  enable: [gci, gofmt]
  settings:
    gci:
      sections: [standard, default, localmodule]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

linters:
  default: standard
  enable:
    - bidichk
    - bodyclose
    - copyloopvar
    - depguard
    - dupl
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - funlen
    - gocognit
    - gocritic
    - gosec
    - intrange
    - lll
    - modernize
    - nakedret
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - thelper
    - tparallel
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
    - wastedassign
  exclusions:
    presets: [common-false-positives, std-error-handling]
  settings:
    errcheck:
      check-type-assertions: true
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 20
    lll:
      line-length: 130
    nolintlint:
      require-explanation: true
      require-specific: true
    # Imports run one way: cmd, httpapi, features, database.
    depguard:
      rules:
        features:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!**/internal/metrics/**']
          deny:
            - { pkg: tillside/internal/httpapi, desc: Only cmd imports the transport. }
            - { pkg: net/http, desc: HTTP types belong in httpapi. }
            - { pkg: github.com/go-chi, desc: HTTP types belong in httpapi. }
        transport:
          files: ['**/internal/httpapi/**', '!$test']
          deny:
            - { pkg: github.com/jackc, desc: Handlers reach the database through a feature. }
        database:
          files:
            - '**/internal/apperror/**'
            - '**/internal/database/**'
            - '**/internal/pagination/**'
            - '**/internal/validation/**'
          list-mode: lax
          allow:
            - tillside/internal/apperror
            - tillside/internal/database
            - tillside/internal/pagination
            - tillside/internal/validation
          deny:
            - { pkg: tillside/internal, desc: The lowest layer imports no feature. }
        production:
          files: ['$all', '!$test']
          deny:
            - { pkg: tillside/internal/database/databasetest, desc: It is for tests only. }
