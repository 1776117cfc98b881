package live

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"fanous/server/internal/api"
)

const (
	subscriptionTimeout   = 5 * time.Second
	writeTimeout          = 5 * time.Second
	heartbeatInterval     = 25 * time.Second
	pongTimeout           = 3 * heartbeatInterval
	maxClientMessageBytes = 4096

	// An application close code is 4000 plus the HTTP status that a route would give.
	applicationCloseCodeBase = 4000
)

// Authorize returns the guardian who sent request and the topic to follow, or an *api.Error.
type Authorize func(ctx context.Context, request api.LiveSubscription) (guardianID, topicID uuid.UUID, err error)

// ServeSocket runs the protocol of GET /live on connection, and closes it.
func (h *Hub) ServeSocket(connection *websocket.Conn, authorize Authorize) {
	defer connection.Close()
	connection.SetReadLimit(maxClientMessageBytes)
	closeCode := h.streamEvents(connection, authorize)
	// The peer may be gone already, and nothing more can be done for it.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
}

func (h *Hub) streamEvents(connection *websocket.Conn, authorize Authorize) (closeCode int) {
	var request api.LiveSubscription
	if connection.SetReadDeadline(time.Now().Add(subscriptionTimeout)) != nil || connection.ReadJSON(&request) != nil {
		return applicationCloseCodeBase + http.StatusBadRequest
	}
	checkAccess := func() (guardianID, topicID uuid.UUID, err error) {
		ctx, cancel := context.WithTimeout(context.Background(), subscriptionTimeout)
		defer cancel()
		return authorize(ctx, request)
	}
	guardianID, topicID, err := checkAccess()
	if err != nil {
		return getCloseCode(err)
	}
	mailbox := h.subscribe(guardianID.String(), topicID.String())
	if mailbox == nil {
		return websocket.CloseTryAgainLater
	}
	defer h.unsubscribe(mailbox)
	go func() {
		discardMessages(connection)
		h.unsubscribe(mailbox)
	}()

	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	for err = writeText(connection, `{"type":"ready"}`); err == nil; {
		select {
		case payload, isOpen := <-mailbox.payloads:
			switch {
			case !isOpen:
				return mailbox.closeCode
			case payload == reauthorizePayload:
				_, _, err = checkAccess()
			default:
				err = writeText(connection, payload)
			}
		case <-heartbeat.C:
			// The check also covers an expired token and a revocation whose message was lost.
			if _, _, err = checkAccess(); err == nil {
				err = errors.Join(writeText(connection, `{"type":"heartbeat"}`),
					connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)))
			}
		}
	}
	return getCloseCode(err)
}

// discardMessages returns when the peer closes the socket or stops answering pings.
func discardMessages(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeText(connection *websocket.Conn, payload string) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(websocket.TextMessage, []byte(payload))
}

func getCloseCode(err error) int {
	if apiErr, isAPIErr := errors.AsType[*api.Error](err); isAPIErr {
		return applicationCloseCodeBase + apiErr.StatusCode()
	}
	return websocket.CloseTryAgainLater
}
