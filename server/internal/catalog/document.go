package catalog

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"io"
)

// Document is a JSON response that is compressed once and served many times.
type Document struct {
	// ContentHash is the SHA-256 (hex) of the uncompressed content, and the ETag.
	ContentHash string
	GzipContent []byte
}

// NewDocument compresses content.
func NewDocument(content []byte) (Document, error) {
	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if _, err := writer.Write(content); err != nil {
		return Document{}, err
	}
	if err := writer.Close(); err != nil {
		return Document{}, err
	}
	hash := sha256.Sum256(content)
	return Document{ContentHash: hex.EncodeToString(hash[:]), GzipContent: compressed.Bytes()}, nil
}

// EncodeDocument encodes value as JSON and compresses it.
func EncodeDocument(value any) (Document, error) {
	content, err := json.Marshal(value)
	if err != nil {
		return Document{}, err
	}
	return NewDocument(content)
}

// Open returns a reader of the uncompressed content.
func (d Document) Open() (io.Reader, error) {
	return gzip.NewReader(bytes.NewReader(d.GzipContent))
}
