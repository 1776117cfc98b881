package live

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/redis/go-redis/v9"
)

const (
	subscriberBufferSize = 64
	redisPingInterval    = 2 * time.Second
	redisRetryInterval   = 500 * time.Millisecond
)

// subscriber is one socket's mailbox. The hub sets closeCode before it closes payloads.
type subscriber struct {
	topics    []string
	payloads  chan string
	closeCode int
}

// Hub holds this process's one Redis subscription and passes each message to local subscribers.
type Hub struct {
	broker *Broker

	mutex              sync.Mutex
	isConnected        bool
	subscribersByTopic map[string]map[*subscriber]struct{}
}

// NewHub returns a hub that refuses subscribers until Run has connected.
func NewHub(broker *Broker) *Hub {
	return &Hub{broker: broker, subscribersByTopic: map[string]map[*subscriber]struct{}{}}
}

// IsConnected reports whether the Redis subscription is active.
func (h *Hub) IsConnected() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.isConnected
}

// Run receives messages until ctx ends. Whenever Redis is lost it closes every subscriber, because
// a silent socket would show stale data as live.
func (h *Hub) Run(ctx context.Context) {
	for isFirstTry := true; ; isFirstTry = false {
		err := h.receiveMessages(ctx)
		if ctx.Err() != nil {
			h.disconnect(websocket.CloseGoingAway)
			return
		}
		if isFirstTry || h.IsConnected() {
			slog.Warn("live updates are waiting for Redis", "error", err)
		}
		h.disconnect(websocket.CloseTryAgainLater)
		select {
		case <-ctx.Done():
		case <-time.After(redisRetryInterval):
		}
	}
}

func (h *Hub) receiveMessages(ctx context.Context) error {
	subscription := h.broker.Client.Subscribe(ctx, h.broker.channel)
	defer subscription.Close()
	defer context.AfterFunc(ctx, func() { _ = subscription.Close() })()

	for isAwaitingPong := false; ; {
		received, err := subscription.ReceiveTimeout(ctx, redisPingInterval)
		if netErr, isNetErr := errors.AsType[net.Error](err); isNetErr && netErr.Timeout() && !isAwaitingPong {
			isAwaitingPong, err = true, subscription.Ping(ctx)
		} else {
			isAwaitingPong = false
		}
		if err != nil {
			return err
		}
		switch message := received.(type) {
		case *redis.Subscription:
			h.mutex.Lock()
			h.isConnected = true
			h.mutex.Unlock()
		case *redis.Message:
			topic, payload, _ := strings.Cut(message.Payload, " ")
			h.dispatch(topic, payload)
		}
	}
}

// dispatch never blocks: a subscriber whose buffer is full is closed.
func (h *Hub) dispatch(topic, payload string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for recipient := range h.subscribersByTopic[topic] {
		select {
		case recipient.payloads <- payload:
		default:
			h.removeLocked(recipient, websocket.CloseTryAgainLater)
		}
	}
}

// subscribe returns nil while Redis is unavailable.
func (h *Hub) subscribe(topics ...string) *subscriber {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isConnected {
		return nil
	}
	added := &subscriber{topics: slices.Compact(topics), payloads: make(chan string, subscriberBufferSize)}
	for _, topic := range added.topics {
		if h.subscribersByTopic[topic] == nil {
			h.subscribersByTopic[topic] = map[*subscriber]struct{}{}
		}
		h.subscribersByTopic[topic][added] = struct{}{}
	}
	return added
}

func (h *Hub) unsubscribe(removed *subscriber) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.removeLocked(removed, websocket.CloseNormalClosure)
}

func (h *Hub) disconnect(closeCode int) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isConnected = false
	for _, subscribers := range h.subscribersByTopic {
		for removed := range subscribers {
			h.removeLocked(removed, closeCode)
		}
	}
}

func (h *Hub) removeLocked(removed *subscriber, closeCode int) {
	if removed.closeCode != 0 {
		return
	}
	for _, topic := range removed.topics {
		delete(h.subscribersByTopic[topic], removed)
		if len(h.subscribersByTopic[topic]) == 0 {
			delete(h.subscribersByTopic, topic)
		}
	}
	removed.closeCode = closeCode
	close(removed.payloads)
}
