// Package jobs is the only package that uses asynq. A task carries the id of a PostgreSQL row, which
// holds its input and its state, so a task that Redis loses is enqueued again by the sweep.
package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"fanous/server/internal/background"
)

// TaskType names a kind of task. Values are stored in Redis, so they do not change.
type TaskType string

// The values of TaskType.
const (
	SendResetMail     TaskType = "send_reset_mail"
	PurgeDeleted      TaskType = "purge_deleted"
	RecomputeProgress TaskType = "recompute_progress"
)

const (
	maxRetryCount = 6
	taskTimeout   = 10 * time.Minute
	// A task is not enqueued twice within this period, unless it has succeeded.
	uniquenessPeriod = 2 * time.Minute
)

// Client enqueues tasks.
type Client struct {
	client    *asynq.Client
	namespace string
	queue     *background.Queue[pendingTask]
}

type pendingTask struct {
	taskType TaskType
	rowID    uuid.UUID
}

// StartClient returns a client whose queues are named after namespace.
func StartClient(redisClient redis.UniversalClient, namespace string) *Client {
	c := &Client{client: asynq.NewClientFromRedisClient(redisClient), namespace: namespace}
	c.queue = background.StartQueue("tasks", func(ctx context.Context, tasks []pendingTask) error {
		for _, task := range tasks {
			if err := c.Enqueue(ctx, task.taskType, task.rowID); err != nil {
				return err
			}
		}
		return nil
	})
	return c
}

// Close enqueues the waiting tasks and stops.
func (c *Client) Close() {
	c.queue.Close()
}

// Enqueue waits for Redis. A task that is already queued is not an error.
func (c *Client) Enqueue(ctx context.Context, taskType TaskType, rowID uuid.UUID) error {
	_, err := c.client.EnqueueContext(ctx, asynq.NewTask(string(taskType), rowID[:]),
		asynq.Queue(getQueueName(c.namespace, taskType)), asynq.MaxRetry(maxRetryCount),
		asynq.Timeout(taskTimeout), asynq.Unique(uniquenessPeriod))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

// EnqueueInBackground returns at once. The row must be committed, and covered by the sweep.
func (c *Client) EnqueueInBackground(taskType TaskType, rowID uuid.UUID) {
	c.queue.Submit(pendingTask{taskType: taskType, rowID: rowID})
}

// Each type has its own queue, so that a reset mail never waits behind a recomputation.
func getQueueName(namespace string, taskType TaskType) string {
	return namespace + ":" + string(taskType)
}
