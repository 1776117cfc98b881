package background

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestBlockedQueueDropsOverflowAndSendsTheRestAtOnce(t *testing.T) {
	batchSizes, released := make(chan int, 3), make(chan struct{})
	queue := StartQueue("test", func(_ context.Context, batch []int) error {
		batchSizes <- len(batch)
		<-released
		return nil
	})
	queue.Submit(0)
	assert.Equal(t, 1, <-batchSizes)

	for element := range 2 * queueCapacity {
		queue.Submit(element)
	}
	close(released)
	queue.Close()
	assert.Equal(t, queueCapacity, <-batchSizes)
}
