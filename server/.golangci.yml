version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - cyclop
    - errname
    - errorlint
    - exhaustive
    - funlen
    - gocritic
    - intrange
    - lll
    - misspell
    - modernize
    - nilerr
    - noctx
    - revive
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    cyclop:
      max-complexity: 12
    exhaustive:
      default-signifies-exhaustive: true
    funlen:
      lines: 80
      statements: 40
    lll:
      line-length: 120
formatters:
  enable:
    - gofumpt
    - goimports
    - golines
  settings:
    gofumpt:
      module-path: nearfoot/server
    golines:
      max-len: 120
      tab-len: 1
      reformat-tags: false
    goimports:
      local-prefixes:
        - nearfoot/server
run:
  allow-parallel-runners: true
issues:
  max-issues-per-linter: 0
  max-same-issues: 0
