package: api
output: api.gen.go
generate:
  echo5-server: true
  models: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
compatibility:
  always-prefix-enum-values: true
