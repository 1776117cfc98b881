// Package apitest tests the server through HTTP, on real PostgreSQL and Redis. Each test has its own
// database and Redis namespace, and every response is validated against openapi.yaml.
package apitest

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"fanous/server/internal/app"
	"fanous/server/internal/catalog"
	"fanous/server/internal/config"
	"fanous/server/internal/database"
	"fanous/server/internal/httpapi"
	"fanous/server/internal/testsupport"
)

const (
	skillCount = 3
	itemCount  = 10
)

var (
	cluster          *testsupport.Cluster
	templateDatabase string
	specification    *openapi3.T
	specRouter       routers.Router
	// serverLog collects the log of every server in this process.
	serverLog synchronizedBuffer
)

type synchronizedBuffer struct {
	mutex   sync.Mutex
	content strings.Builder
}

func (b *synchronizedBuffer) Write(content []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.Write(content)
}

func (b *synchronizedBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.content.String()
}

func TestMain(m *testing.M) {
	slog.SetDefault(slog.New(slog.NewJSONHandler(&serverLog, nil)))
	exitCode, err := runTests(m)
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		exitCode = 1
	}
	os.Exit(exitCode)
}

func runTests(m *testing.M) (exitCode int, err error) {
	if specification, err = httpapi.LoadSpecification(); err != nil {
		return 0, err
	}
	if specRouter, err = gorillamux.NewRouter(specification); err != nil {
		return 0, err
	}
	if cluster, err = testsupport.OpenCluster(); err != nil {
		return 0, err
	}
	var address string
	if templateDatabase, address, err = cluster.CreateDatabase("template0"); err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, cluster.DropDatabase(templateDatabase)) }()
	if err := testsupport.PrepareDatabase(context.Background(), address, testsupport.NewManifest(skillCount, itemCount)); err != nil {
		return 0, err
	}
	return m.Run(), nil
}

// testServer is one server process, in effect.
type testServer struct {
	*app.App
	t   *testing.T
	url string
	// stop begins a graceful shutdown and waits for it.
	stop func()
}

// startServer marks the test as parallel and starts a server on a new database.
func startServer(t *testing.T, configure ...func(*config.Config)) *testServer {
	t.Helper()
	t.Parallel()
	name, address, err := cluster.CreateDatabase(templateDatabase)
	require.NoError(t, err)
	t.Cleanup(func() {
		assert.NoError(t, errors.Join(cluster.DropDatabase(name), testsupport.DeleteNamespace(context.Background(), name)))
	})
	settings, err := config.Load(testsupport.BuildEnvironment(address, testsupport.GetRedisURL(), name))
	require.NoError(t, err)
	settings.PasswordHashCost, settings.AccessCodeHashCost = bcrypt.MinCost, bcrypt.MinCost
	settings.DatabaseMaxConnections, settings.MediaDirectory = 4, t.TempDir()
	for _, apply := range configure {
		apply(&settings)
	}
	return startProcess(t, settings)
}

func startProcess(t *testing.T, settings config.Config) *testServer {
	t.Helper()
	db, err := database.Open(settings.DatabaseURL, settings.DatabaseMaxConnections)
	require.NoError(t, err)
	return startProcessOn(t, settings, db)
}

func startProcessOn(t *testing.T, settings config.Config, db *gorm.DB) *testServer {
	t.Helper()
	application, err := app.New(settings, db)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, errors.Join(application.Close(), database.Close(db))) })

	listener := listen(t)
	stop := runInBackground(t, func(ctx context.Context) error { return httpapi.Serve(ctx, application, listener) })
	t.Cleanup(testsupport.CloseIdleConnections)
	s := &testServer{App: application, t: t, url: "http://" + listener.Addr().String(), stop: stop}
	s.newClient("").get("/health/live").requireSuccess()
	return s
}

func (s *testServer) startWorker() {
	runInBackground(s.t, s.RunWorker)
}

func (s *testServer) execute(statement string, values ...any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec(statement, values...).Error)
}

// countRows takes what follows FROM.
func (s *testServer) countRows(source string, values ...any) (rowCount int) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Raw("SELECT count(*) FROM "+source, values...).Scan(&rowCount).Error)
	return rowCount
}

func (s *testServer) importCatalog(manifest catalog.Manifest) {
	s.t.Helper()
	_, err := catalog.Import(s.t.Context(), s.DB, testsupport.NewBuild(manifest))
	require.NoError(s.t, err)
}

func runInBackground(t *testing.T, run func(context.Context) error) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- run(ctx) }()
	stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-result)
	})
	t.Cleanup(stop)
	return stop
}

func listen(t *testing.T) net.Listener {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, time.Minute, 20*time.Millisecond, description)
}

// runConcurrently returns the results of count simultaneous calls.
func runConcurrently[T any](count int, call func(index int) T) []T {
	results := make([]T, count)
	var calls sync.WaitGroup
	for index := range count {
		calls.Go(func() { results[index] = call(index) })
	}
	calls.Wait()
	return results
}
