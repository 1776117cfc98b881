// Package testsupport holds what the integration tests, the fault test and the benchmark share. The
// server never imports it.
package testsupport

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"net/url"
	"os"
	"strings"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"fanous/server/internal/catalog"
	"fanous/server/internal/database"
)

// Secret serves as every secret of a server under test.
const Secret = "test-secret-0123456789abcdef0123456789"

// OperatorToken is the OPERATOR_TOKEN of a server under test.
const OperatorToken = Secret + "-operator"

// GetRedisURL returns REDIS_URL, or the local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// BuildEnvironment returns a server's settings in the form of os.Environ.
func BuildEnvironment(databaseURL, redisURL, namespace string) []string {
	return []string{
		"DATABASE_URL=" + databaseURL, "REDIS_URL=" + redisURL, "REDIS_NAMESPACE=" + namespace,
		"PUBLIC_URL=https://fanous.test", "TOKEN_SECRET=" + Secret, "ACCESS_CODE_SECRET=" + Secret,
		"OPERATOR_TOKEN=" + OperatorToken, "OPERATOR_NAME=Test <Operator>", "OPERATOR_EMAIL=privacy@fanous.test",
		"SMTP_URL=smtp://127.0.0.1:1",
	}
}

// Cluster creates temporary databases on the PostgreSQL server of DATABASE_URL, and never changes
// the database that the variable names.
type Cluster struct {
	url *url.URL
	db  *gorm.DB
}

// OpenCluster connects to DATABASE_URL, or to the local server.
func OpenCluster() (*Cluster, error) {
	address := cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres")
	parsed, err := url.Parse(address)
	if err != nil {
		return nil, errors.New("DATABASE_URL must be a URL")
	}
	db, err := database.Open(address, 4)
	return &Cluster{url: parsed, db: db}, err
}

// CreateDatabase creates a copy of template, which may be "template0", under a random name.
func (c *Cluster) CreateDatabase(template string) (name, address string, err error) {
	name = "fanous_test_" + strings.ToLower(rand.Text()[:12])
	databaseURL := *c.url
	databaseURL.Path = "/" + name
	return name, databaseURL.String(), c.db.Exec("CREATE DATABASE " + name + " TEMPLATE " + template).Error
}

// DropDatabase drops a database of CreateDatabase.
func (c *Cluster) DropDatabase(name string) error {
	return c.db.Exec("DROP DATABASE " + name + " WITH (FORCE)").Error
}

// PrepareDatabase migrates the database at address and imports manifest.
func PrepareDatabase(ctx context.Context, address string, manifest catalog.Manifest) error {
	db, err := database.Open(address, 2)
	if err != nil {
		return err
	}
	if _, err = database.Migrate(ctx, db); err == nil {
		_, err = catalog.Import(ctx, db, NewBuild(manifest))
	}
	return errors.Join(err, database.Close(db))
}

// DeleteNamespace removes the asynq keys of namespace from the Redis of GetRedisURL.
func DeleteNamespace(ctx context.Context, namespace string) error {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return err
	}
	client := redis.NewClient(options)
	defer client.Close()
	return client.Eval(ctx, `
		for _, key in ipairs(redis.call('KEYS', 'asynq:{' .. ARGV[1] .. '*')) do redis.call('DEL', key) end
		for _, queue in ipairs(redis.call('SMEMBERS', 'asynq:queues')) do
			if queue:sub(1, #ARGV[1]) == ARGV[1] then redis.call('SREM', 'asynq:queues', queue) end
		end
		return 0`, nil, namespace+":").Err()
}
