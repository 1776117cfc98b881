package config

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestDatabaseURLIsRequired(t *testing.T) {
	_, err := Load([]string{"REDIS_NAMESPACE=test"})
	assert.ErrorContains(t, err, "DATABASE_URL")
}

func TestServiceNamesEveryMissingSetting(t *testing.T) {
	settings, err := Load([]string{"DATABASE_URL=postgres:///fanous", "TOKEN_SECRET=short", "OPERATOR_TOKEN=short"})
	require.NoError(t, err)
	for _, name := range []string{"TOKEN_SECRET", "ACCESS_CODE_SECRET", "OPERATOR_TOKEN", "PUBLIC_URL", "OPERATOR_NAME", "OPERATOR_EMAIL"} {
		assert.ErrorContains(t, settings.ValidateService(), name)
	}
}

func TestListsAllowSpaces(t *testing.T) {
	actual, err := Load([]string{"DATABASE_URL=postgres:///fanous", "TRUSTED_PROXIES=10.0.0.0/8, 192.0.2.1", "ALLOWED_ORIGINS=https://a.test/, https://b.test"})
	require.NoError(t, err)
	assert.Equal(t, "192.0.2.1/32", actual.TrustedProxies[1].String())
	assert.Equal(t, []string{"https://a.test", "https://b.test"}, actual.AllowedOrigins)
}
