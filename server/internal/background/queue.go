// Package background runs calls to Redis outside requests, so that no request waits for Redis.
package background

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"
)

const (
	queueCapacity = 4096
	callTimeout   = 2 * time.Second
	drainTimeout  = 2 * time.Second
)

// Queue runs calls one at a time, in order. It suits only work that may be lost.
type Queue struct {
	name      string
	calls     chan func(context.Context) error
	stop      chan struct{}
	stopped   chan struct{}
	isFailing atomic.Bool
}

// StartQueue starts a queue whose failures are logged under name.
func StartQueue(name string) *Queue {
	queue := &Queue{
		name:    name,
		calls:   make(chan func(context.Context) error, queueCapacity),
		stop:    make(chan struct{}),
		stopped: make(chan struct{}),
	}
	go queue.run()
	return queue
}

// Submit never blocks: it drops call when the queue is full.
func (q *Queue) Submit(call func(context.Context) error) {
	select {
	case q.calls <- call:
	default:
		q.logFirstFailure("the queue is full")
	}
}

// Close runs the waiting calls for up to two seconds, then stops.
func (q *Queue) Close() {
	close(q.stop)
	<-q.stopped
}

func (q *Queue) run() {
	defer close(q.stopped)
	for {
		select {
		case call := <-q.calls:
			q.runCall(call)
		case <-q.stop:
			for deadline := time.Now().Add(drainTimeout); len(q.calls) > 0 && time.Now().Before(deadline); {
				q.runCall(<-q.calls)
			}
			return
		}
	}
}

func (q *Queue) runCall(call func(context.Context) error) {
	ctx, cancel := context.WithTimeout(context.Background(), callTimeout)
	defer cancel()
	if err := call(ctx); err != nil {
		q.logFirstFailure(err.Error())
		return
	}
	q.isFailing.Store(false)
}

func (q *Queue) logFirstFailure(reason string) {
	if !q.isFailing.Swap(true) {
		slog.Warn("background calls are failing", "queue", q.name, "reason", reason)
	}
}
