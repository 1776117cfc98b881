package apitest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"net/url"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"fanous/server/internal/config"
	"fanous/server/internal/testsupport"
)

// redisProxy lets a test cut one server off from the shared Redis.
type redisProxy struct {
	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
	url         string
}

func startRedisProxy(t *testing.T) *redisProxy {
	t.Helper()
	address, err := url.Parse(testsupport.GetRedisURL())
	require.NoError(t, err)
	listener, target := listen(t), address.Host
	if address.Port() == "" {
		target += ":6379"
	}
	address.Host = listener.Addr().String()
	proxy := &redisProxy{url: address.String()}
	t.Cleanup(func() {
		listener.Close()
		proxy.setDown(true)
	})
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			proxy.forward(connection, target)
		}
	}()
	return proxy
}

func (p *redisProxy) configure(settings *config.Config) {
	settings.RedisURL = p.url
}

func (p *redisProxy) forward(connection net.Conn, target string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		connection.Close()
		return
	}
	upstream, err := net.Dial("tcp", target)
	if err != nil {
		connection.Close()
		return
	}
	p.connections = append(p.connections, connection, upstream)
	go func() { _, _ = io.Copy(upstream, connection) }()
	go func() { _, _ = io.Copy(connection, upstream) }()
}

func (p *redisProxy) setDown(isDown bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = isDown
	for _, connection := range p.connections {
		connection.Close()
	}
	p.connections = nil
}

type receivedMail struct {
	recipient, subject, link string
}

// mailServer is a real SMTP server. While isDown, it refuses every recipient.
type mailServer struct {
	t            *testing.T
	url          string
	messages     chan receivedMail
	isDown       atomic.Bool
	refusalCount atomic.Int64
}

func startMailServer(t *testing.T) *mailServer {
	t.Helper()
	listener := listen(t)
	inbox := &mailServer{t: t, url: "smtp://" + listener.Addr().String(), messages: make(chan receivedMail, 10)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &mailSession{inbox: inbox}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })
	return inbox
}

func (m *mailServer) configure(settings *config.Config) {
	settings.SMTPURL = m.url
}

func (m *mailServer) receive() receivedMail {
	m.t.Helper()
	select {
	case message := <-m.messages:
		return message
	case <-time.After(time.Minute):
		require.FailNow(m.t, "no mail arrived")
		return receivedMail{}
	}
}

type mailSession struct {
	inbox     *mailServer
	recipient string
}

func (*mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*mailSession) Reset()                               {}
func (*mailSession) Logout() error                        { return nil }

func (s *mailSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.inbox.isDown.Load() {
		s.inbox.refusalCount.Add(1)
		return &smtp.SMTPError{Code: 451, Message: recipient + " is unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *mailSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.inbox.messages <- receivedMail{recipient: s.recipient, subject: subject, link: regexp.MustCompile(`https://\S+`).FindString(string(body))}
	return err
}
