version: '2'

run:
  build-tags: [faults]

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - misspell
    - modernize
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        learning:
          files: ['**/internal/learning/*.go']
          deny:
            - { pkg: gorm.io, desc: The learning rules are pure functions. }
            - { pkg: fanous/server/internal/api, desc: The learning rules are pure functions. }
        echo:
          files: ['!**/internal/httpapi/*.go']
          deny:
            - { pkg: github.com/labstack/echo, desc: Only httpapi handles HTTP. }
        asynq:
          files: ['!**/internal/jobs/*.go']
          deny:
            - { pkg: github.com/hibiken/asynq, desc: Only jobs uses the task queue's library. }
        testsupport:
          files: ['!$test', '!**/cmd/bench/*.go']
          deny:
            - { pkg: fanous/server/internal/testsupport, desc: The server never imports test code. }
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests and the benchmark start processes and use non-cryptographic randomness on purpose.
      - { path: '_test\.go|internal/testsupport/|cmd/bench/', linters: [gosec] }

formatters:
  enable: [gofmt]
