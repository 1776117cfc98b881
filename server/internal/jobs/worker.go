package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerConcurrency = 4
	sweepInterval     = 5 * time.Second
)

// Definition describes one type of task.
type Definition struct {
	// Run must be idempotent.
	Run func(ctx context.Context, rowID uuid.UUID) error
	// ListPending returns the rows that still need Run. It is nil for a type without a sweep.
	ListPending func(ctx context.Context) ([]uuid.UUID, error)
}

// Worker runs tasks and the sweep.
type Worker struct {
	Client      *Client
	Redis       redis.UniversalClient
	Definitions map[TaskType]Definition
	// DeleteExpired runs with each sweep, and needs no Redis.
	DeleteExpired func(ctx context.Context) error
}

// Run works until ctx ends, then finishes the running tasks. It starts without Redis, and resumes
// when Redis returns.
func (w *Worker) Run(ctx context.Context) error {
	mux, queuePriorities := asynq.NewServeMux(), map[string]int{}
	for taskType, definition := range w.Definitions {
		queuePriorities[getQueueName(w.Client.namespace, taskType)] = 1
		mux.HandleFunc(string(taskType), func(ctx context.Context, task *asynq.Task) error {
			rowID, err := uuid.FromBytes(task.Payload())
			if err != nil {
				return fmt.Errorf("%w: %w", err, asynq.SkipRetry)
			}
			return definition.Run(ctx, rowID)
		})
	}
	server := asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency: workerConcurrency,
		Queues:      queuePriorities,
		// asynq would log every poll while Redis is down; the sweep logs that once.
		LogLevel:                 asynq.FatalLevel,
		TaskCheckInterval:        250 * time.Millisecond,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc: func(retryCount int, _ error, _ *asynq.Task) time.Duration {
			return time.Second << retryCount
		},
		ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
			slog.Warn("task failed", "type", task.Type(), "error", err)
		}),
	})
	if err := server.Start(mux); err != nil {
		return err
	}
	defer server.Shutdown()

	for wasFailing := false; ; {
		err := w.sweep(ctx)
		if err != nil && !wasFailing && ctx.Err() == nil {
			slog.Warn("pending tasks are waiting for Redis or PostgreSQL", "error", err)
		}
		wasFailing = err != nil
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(sweepInterval):
		}
	}
}

func (w *Worker) sweep(ctx context.Context) error {
	if err := w.DeleteExpired(ctx); err != nil {
		return err
	}
	for taskType, definition := range w.Definitions {
		if definition.ListPending == nil {
			continue
		}
		rowIDs, err := definition.ListPending(ctx)
		if err != nil {
			return err
		}
		for _, rowID := range rowIDs {
			if err := w.Client.Enqueue(ctx, taskType, rowID); err != nil {
				return err
			}
		}
	}
	return nil
}
