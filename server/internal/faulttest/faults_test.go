//go:build faults

// Package faulttest breaks the processes of a private deployment while devices upload attempts.
package faulttest

import (
	"context"
	"encoding/json"
	"errors"
	"math/rand/v2"
	"net/http"
	"net/http/httptest"
	"net/http/httputil"
	"net/url"
	"slices"
	"sync"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/api"
	"fanous/server/internal/learning"
	"fanous/server/internal/testsupport"
)

const (
	childCount      = 10
	devicesPerChild = 2
	// Every nth response is dropped after the server has sent it.
	droppedResponseInterval = 7
	attemptsPerPhase        = 300
)

// startLoadBalancer alternates between the servers and drops some responses.
func startLoadBalancer(t *testing.T, servers []*testsupport.Process) string {
	var requestCount, responseCount atomic.Int64
	balancer := httptest.NewServer(&httputil.ReverseProxy{
		Rewrite: func(request *httputil.ProxyRequest) {
			request.SetURL(&url.URL{Scheme: "http", Host: servers[int(requestCount.Add(1))%len(servers)].Address})
		},
		ModifyResponse: func(*http.Response) error {
			if responseCount.Add(1)%droppedResponseInterval == 0 {
				return errors.New("dropped")
			}
			return nil
		},
		ErrorHandler: func(http.ResponseWriter, *http.Request, error) { panic(http.ErrAbortHandler) },
	})
	t.Cleanup(balancer.Close)
	return balancer.URL
}

// load simulates devices that keep each attempt in a queue until the server acknowledges it.
type load struct {
	t          *testing.T
	isDraining atomic.Bool

	mutex           sync.Mutex
	acknowledgedIDs []uuid.UUID
	duplicateCount  int
	failureCount    int
}

func (l *load) runDevice(ctx context.Context, client testsupport.Client, random *rand.Rand) {
	var queue []api.Attempt
	for ctx.Err() == nil && (len(queue) > 0 || !l.isDraining.Load()) {
		if len(queue) < 20 && !l.isDraining.Load() {
			finishedAt := time.Now()
			if random.IntN(5) == 0 {
				finishedAt = finishedAt.AddDate(0, 0, -random.IntN(10))
			}
			outcomes := []learning.Outcomes{"11111111", "11011101", "00100100"}[random.IntN(3)]
			queue = append(queue, testsupport.NewLesson(random.IntN(skillCount), outcomes, finishedAt))
		}
		if l.upload(ctx, client, queue) {
			queue = nil
		}
		time.Sleep(50 * time.Millisecond)
	}
}

func (l *load) upload(ctx context.Context, client testsupport.Client, queue []api.Attempt) (isAcknowledged bool) {
	response, err := client.Send(ctx, http.MethodPost, "/attempts/batch", testsupport.NewBatch(queue...))
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if err != nil || response.StatusCode != http.StatusOK {
		// A fault must never sign a child out, or look like a defect.
		assert.True(l.t, err != nil || response.StatusCode == http.StatusServiceUnavailable, "%s", response.Content)
		l.failureCount++
		return false
	}
	var result api.AttemptBatchResult
	assert.NoError(l.t, json.Unmarshal(response.Content, &result))
	for index, entry := range result.Results {
		assert.NotEqual(l.t, api.AttemptResultStatusRejected, entry.Status)
		l.acknowledgedIDs = append(l.acknowledgedIDs, queue[index].ID)
		if entry.Status == api.AttemptResultStatusDuplicate {
			l.duplicateCount++
		}
	}
	return true
}

func (l *load) countAcknowledged() int {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return len(l.acknowledgedIDs)
}

func (l *load) waitForProgress(phase string) {
	target := l.countAcknowledged() + attemptsPerPhase
	waitUntil(l.t, "uploads continue "+phase, func() bool { return l.countAcknowledged() >= target })
}

func TestAcknowledgedAttemptsSurviveFaults(t *testing.T) {
	d := startDeployment(t)
	ctx, cancel := context.WithTimeout(t.Context(), 5*time.Minute)
	balancerURL, devices := startLoadBalancer(t, d.servers), &load{t: t}
	var running sync.WaitGroup
	defer running.Wait()
	defer cancel()
	for index, token := range slices.Repeat(d.createChildren(childCount), devicesPerChild) {
		running.Go(func() {
			devices.runDevice(ctx, testsupport.Client{BaseURL: balancerURL, Token: token}, rand.New(rand.NewPCG(1, uint64(index))))
		})
	}

	devices.waitForProgress("before any fault")
	require.Error(t, d.servers[0].Stop(syscall.SIGKILL))
	devices.waitForProgress("with one server killed")
	require.NoError(t, d.servers[0].Start(ctx))

	// SIGQUIT ends PostgreSQL without a checkpoint, so the restart is a crash recovery.
	require.NoError(t, d.Postgres.Stop(syscall.SIGQUIT))
	require.NoError(t, d.Postgres.Start(ctx))
	devices.waitForProgress("after PostgreSQL restarts")

	require.Error(t, d.Redis.Stop(syscall.SIGKILL))
	devices.waitForProgress("without Redis")
	require.NoError(t, d.Redis.Start(ctx))
	devices.waitForProgress("after Redis returns")

	devices.isDraining.Store(true)
	running.Wait()
	require.NoError(t, ctx.Err(), "the queues did not drain")
	t.Logf("%d attempts acknowledged, %d as duplicates, after %d failed requests", len(devices.acknowledgedIDs), devices.duplicateCount, devices.failureCount)
	assert.Positive(t, devices.duplicateCount)

	var storedIDs []uuid.UUID
	require.NoError(t, d.db.Table("attempts").Pluck("id", &storedIDs).Error)
	assert.ElementsMatch(t, devices.acknowledgedIDs, storedIDs)

	expected := d.readProgressTables()
	d.recomputeProgress()
	assert.Equal(t, expected, d.readProgressTables())
}

func TestSIGTERMFinishesRequestsInFlight(t *testing.T) {
	d := startDeployment(t)
	client := d.newClient(d.createChildren(1)[0])
	blocker := d.db.Begin()
	require.NoError(t, blocker.Exec("SELECT FROM child_progress FOR UPDATE").Error)

	requestErr, exitErr := make(chan error, 1), make(chan error, 1)
	go func() {
		requestErr <- client.Call(t.Context(), http.MethodPost, "/attempts/batch", testsupport.NewBatch(testsupport.NewLesson(0, "1", time.Now())), nil)
	}()
	waitUntil(t, "the request waits for the lock", func() bool { return d.queryInteger("SELECT count(*) FROM pg_locks WHERE NOT granted") > 0 })
	go func() { exitErr <- d.servers[0].Stop(syscall.SIGTERM) }()
	waitUntil(t, "the server refuses new requests", func() bool { return client.Call(t.Context(), http.MethodGet, "/health/live", nil, nil) != nil })

	require.NoError(t, blocker.Commit().Error)
	require.NoError(t, <-requestErr)
	require.NoError(t, <-exitErr)
	assert.Equal(t, 1, d.queryInteger("SELECT count(*) FROM attempts"))
}

func TestReadinessFollowsPostgreSQL(t *testing.T) {
	d := startDeployment(t)
	require.NoError(t, d.Postgres.Stop(syscall.SIGINT))
	require.NoError(t, d.newClient("").Call(t.Context(), http.MethodGet, "/health/live", nil, nil))
	require.ErrorContains(t, d.newClient("").Call(t.Context(), http.MethodGet, "/health/ready", nil, nil), "status 503")

	require.NoError(t, d.Postgres.Start(t.Context()))
	waitUntil(t, "the server is ready", func() bool {
		return d.newClient("").Call(t.Context(), http.MethodGet, "/health/ready", nil, nil) == nil
	})
}
