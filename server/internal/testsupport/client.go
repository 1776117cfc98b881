package testsupport

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"time"
)

// The timeout is the app's.
var httpClient = &http.Client{Timeout: 15 * time.Second, Transport: &http.Transport{MaxIdleConnsPerHost: 64}}

// Client calls one server with one token.
type Client struct {
	BaseURL string
	Token   string
	Header  http.Header
}

// Response is a response with its whole body.
type Response struct {
	*http.Response
	Content []byte
}

// Send sends body as it is when it is an io.Reader, and otherwise as JSON. It may be nil.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	content, isReader := body.(io.Reader)
	if !isReader && body != nil {
		content = bytes.NewReader(EncodeJSON(body))
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, content)
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.Header)
	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	var received bytes.Buffer
	_, err = received.ReadFrom(response.Body)
	return Response{Response: response, Content: received.Bytes()}, err
}

// Call is Send for a request that must succeed. It decodes the response into result unless that is
// nil.
func (c Client) Call(ctx context.Context, method, path string, body, result any) error {
	response, err := c.Send(ctx, method, path, body)
	switch {
	case err != nil:
		return err
	case response.StatusCode >= http.StatusMultipleChoices:
		return fmt.Errorf("%s %s: status %d: %s", method, path, response.StatusCode, response.Content)
	case result == nil:
		return nil
	default:
		return json.Unmarshal(response.Content, result)
	}
}

// EncodeUpload returns the body of POST /catalog/recordings.
func EncodeUpload(targetID string, content []byte) (body *bytes.Buffer, contentType string, err error) {
	body = &bytes.Buffer{}
	form := multipart.NewWriter(body)
	file, err := form.CreateFormFile("file", "recording.mp3")
	if err != nil {
		return nil, "", err
	}
	_, err = file.Write(content)
	return body, form.FormDataContentType(), errors.Join(err, form.WriteField("targetId", targetID), form.Close())
}

// CloseIdleConnections spares a stopping server its wait for connections that sent no request.
func CloseIdleConnections() {
	httpClient.CloseIdleConnections()
}
