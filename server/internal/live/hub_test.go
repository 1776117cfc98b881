package live

import (
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
)

func TestSlowSubscriberIsClosedWithoutBlockingOthers(t *testing.T) {
	hub := NewHub(nil)
	hub.isConnected = true
	slow, fast := hub.subscribe("class"), hub.subscribe("class")

	for range subscriberBufferSize + 1 {
		hub.dispatch("class", "event")
		assert.Equal(t, "event", <-fast.payloads)
	}
	assert.Equal(t, websocket.CloseTryAgainLater, slow.closeCode)

	hub.unsubscribe(slow)
	hub.unsubscribe(fast)
	assert.Empty(t, hub.subscribersByTopic)
}
