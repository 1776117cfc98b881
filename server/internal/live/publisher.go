// Package live carries events between server processes through Redis, and to adults' devices
// through WebSockets.
package live

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"fanous/server/internal/api"
	"fanous/server/internal/background"
)

const redisTimeout = 2 * time.Second

// reauthorizePayload is never sent to a client: it makes a socket check its token and scope again.
const reauthorizePayload = "reauthorize"

// Broker is the Redis channel that every process of one deployment shares. A message is a topic id,
// a space and a payload. A topic is a class's id or a guardian's id.
type Broker struct {
	Client  *redis.Client
	channel string
}

// NewBroker does not connect, so it succeeds while Redis is down.
func NewBroker(redisURL, namespace string) (*Broker, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		return nil, fmt.Errorf("REDIS_URL: %w", err)
	}
	options.ContextTimeoutEnabled = true
	options.DialTimeout = redisTimeout
	return &Broker{Client: redis.NewClient(options), channel: namespace + ":live"}, nil
}

// publish sends messages in one round trip, so that a backlog clears faster than it grows.
func (b *Broker) publish(ctx context.Context, messages []string) error {
	pipeline := b.Client.Pipeline()
	for _, message := range messages {
		pipeline.Publish(ctx, b.channel, message)
	}
	_, err := pipeline.Exec(ctx)
	return err
}

// Publisher sends events without waiting for Redis. An event may be lost; clients refetch whenever
// they reconnect.
type Publisher struct {
	queue *background.Queue[string]
}

// StartPublisher starts the background sender.
func StartPublisher(broker *Broker) *Publisher {
	return &Publisher{queue: background.StartQueue("live events", broker.publish)}
}

// Close sends the waiting events and stops.
func (p *Publisher) Close() {
	p.queue.Close()
}

// PublishEvent sends event to the sockets that follow topicID.
func (p *Publisher) PublishEvent(topicID uuid.UUID, event api.LiveEvent) {
	payload, err := json.Marshal(event)
	if err != nil {
		slog.Error("encode a live event", "error", err)
		return
	}
	p.send(topicID, string(payload))
}

// PublishChange tells the sockets that follow topicID to refetch.
func (p *Publisher) PublishChange(topicID uuid.UUID) {
	p.PublishEvent(topicID, api.LiveEvent{Type: api.LiveEventTypeChanged})
}

// PublishRevocation makes the sockets of a guardian or a class check their access at once.
func (p *Publisher) PublishRevocation(topicID uuid.UUID) {
	p.send(topicID, reauthorizePayload)
}

func (p *Publisher) send(topicID uuid.UUID, payload string) {
	p.queue.Submit(topicID.String() + " " + payload)
}
