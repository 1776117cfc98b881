// Package background sends to Redis outside requests, so that no request waits for Redis.
package background

import (
	"context"
	"log/slog"
	"sync/atomic"
	"time"
)

const (
	queueCapacity = 4096
	sendTimeout   = 2 * time.Second
	// Waiting this long after a send turns a steady stream into batches.
	minSendInterval = 25 * time.Millisecond
)

// Queue sends elements in order, all the waiting ones at once. It suits only what may be lost.
type Queue[T any] struct {
	name      string
	send      func(context.Context, []T) error
	elements  chan T
	stop      chan struct{}
	stopped   chan struct{}
	isFailing atomic.Bool
}

// StartQueue starts a queue whose failures are logged under name.
func StartQueue[T any](name string, send func(context.Context, []T) error) *Queue[T] {
	queue := &Queue[T]{
		name:     name,
		send:     send,
		elements: make(chan T, queueCapacity),
		stop:     make(chan struct{}),
		stopped:  make(chan struct{}),
	}
	go queue.run()
	return queue
}

// Submit never blocks: it drops element when the queue is full.
func (q *Queue[T]) Submit(element T) {
	select {
	case q.elements <- element:
	default:
		q.logFirstFailure("the queue is full")
	}
}

// Close sends the waiting elements, then stops.
func (q *Queue[T]) Close() {
	close(q.stop)
	<-q.stopped
}

func (q *Queue[T]) run() {
	defer close(q.stopped)
	for {
		select {
		case element := <-q.elements:
			q.sendWaiting([]T{element})
			time.Sleep(minSendInterval)
		case <-q.stop:
			q.sendWaiting(nil)
			return
		}
	}
}

func (q *Queue[T]) sendWaiting(batch []T) {
	for range len(q.elements) {
		batch = append(batch, <-q.elements)
	}
	ctx, cancel := context.WithTimeout(context.Background(), sendTimeout)
	defer cancel()
	if err := q.send(ctx, batch); err != nil {
		q.logFirstFailure(err.Error())
		return
	}
	q.isFailing.Store(false)
}

func (q *Queue[T]) logFirstFailure(reason string) {
	if !q.isFailing.Swap(true) {
		slog.Warn("background sending is failing", "queue", q.name, "reason", reason)
	}
}
