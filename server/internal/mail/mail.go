// Package mail sends plain-text messages by SMTP.
package mail

import (
	"cmp"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/textproto"
	"net/url"
	"time"

	"github.com/jordan-wright/email"
)

// SendTimeout bounds a whole SMTP conversation.
const SendTimeout = 20 * time.Second

var (
	defaultPorts   = map[string]string{"smtp": "587", "smtps": "465"}
	errUnencrypted = errors.New("SMTP_URL has a password, but the server does not offer STARTTLS")
)

// Sender sends through one SMTP server.
type Sender struct {
	server    *url.URL
	from      mail.Address
	tlsConfig *tls.Config
}

// NewSender accepts smtp://[user:password@]host[:port], which uses STARTTLS when the server offers
// it, and smtps://, which uses TLS from the start. A password is sent only over TLS.
func NewSender(smtpURL, fromName, fromAddress string) (*Sender, error) {
	server, err := url.Parse(smtpURL)
	if err != nil || server.Hostname() == "" || defaultPorts[server.Scheme] == "" {
		return nil, errors.New("SMTP_URL must have the form smtp://[user:password@]host[:port] or smtps://…")
	}
	return &Sender{
		server: server, from: mail.Address{Name: fromName, Address: fromAddress},
		tlsConfig: &tls.Config{ServerName: server.Hostname(), MinVersion: tls.VersionTLS12},
	}, nil
}

// Send delivers one message. Its error is safe to log.
func (s *Sender) Send(ctx context.Context, recipient, subject, text string) error {
	message := email.NewEmail()
	message.From, message.To, message.Subject, message.Text = s.from.String(), []string{recipient}, subject, []byte(text)
	content, err := message.Bytes()
	if err != nil {
		return errors.New("compose the message: invalid header")
	}
	err = s.deliver(ctx, recipient, content)
	if reply, isReply := errors.AsType[*textproto.Error](err); isReply {
		// The text of a reply often repeats the recipient's address.
		return fmt.Errorf("the SMTP server replied with code %d", reply.Code)
	}
	return err
}

// deliver replaces email.Send, which has no timeout.
func (s *Sender) deliver(ctx context.Context, recipient string, content []byte) error {
	host, deadline := s.server.Hostname(), time.Now().Add(SendTimeout)
	address := net.JoinHostPort(host, cmp.Or(s.server.Port(), defaultPorts[s.server.Scheme]))
	connection, err := (&net.Dialer{Deadline: deadline}).DialContext(ctx, "tcp", address)
	if err != nil {
		return err
	}
	defer connection.Close()
	if err := connection.SetDeadline(deadline); err != nil {
		return err
	}
	if s.server.Scheme == "smtps" {
		connection = tls.Client(connection, s.tlsConfig)
	}
	client, err := smtp.NewClient(connection, host)
	if err != nil {
		return err
	}
	if err := s.authenticate(client); err != nil {
		return err
	}
	if err := client.Mail(s.from.Address); err != nil {
		return err
	}
	if err := client.Rcpt(recipient); err != nil {
		return err
	}
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	if err := writer.Close(); err != nil {
		return err
	}
	// The server has accepted the message, so a failed QUIT must not cause a second one.
	_ = client.Quit()
	return nil
}

func (s *Sender) authenticate(client *smtp.Client) error {
	if supportsTLS, _ := client.Extension("STARTTLS"); supportsTLS && s.server.Scheme == "smtp" {
		if err := client.StartTLS(s.tlsConfig); err != nil {
			return err
		}
	}
	if s.server.User == nil {
		return nil
	}
	// PlainAuth has this check too, but exempts localhost, which can be the end of a relay or tunnel.
	if _, isEncrypted := client.TLSConnectionState(); !isEncrypted {
		return errUnencrypted
	}
	password, _ := s.server.User.Password()
	return client.Auth(smtp.PlainAuth("", s.server.User.Username(), password, s.server.Hostname()))
}
