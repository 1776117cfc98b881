package background

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestSubmitDropsCallsInsteadOfBlocking(t *testing.T) {
	queue := StartQueue("test")
	started, released := make(chan struct{}), make(chan struct{})
	queue.Submit(func(context.Context) error {
		close(started)
		<-released
		return nil
	})
	<-started

	callCount := 0
	for range 2 * queueCapacity {
		queue.Submit(func(context.Context) error {
			callCount++
			return nil
		})
	}
	close(released)
	queue.Close()
	assert.Equal(t, queueCapacity, callCount)
}
