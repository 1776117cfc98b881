// Package media stores recordings on disk under the hash of their content.
package media

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/gabriel-vasile/mimetype"

	"fanous/server/internal/api"
)

// MaxFileBytes is the size limit of one recording.
const MaxFileBytes = 25 << 20

// The formats that both Android and iOS play.
var (
	extensionsByDetectedType = map[string]string{"audio/mpeg": ".mp3", "audio/x-m4a": ".m4a", "audio/mp4": ".m4a", "audio/wav": ".wav"}
	contentTypesByExtension  = map[string]string{".mp3": "audio/mpeg", ".m4a": "audio/mp4", ".wav": "audio/wav"}
)

// File is a stored recording.
type File struct {
	Name     string
	ByteSize int
}

// GetURL returns the file's path relative to the API's address.
func (f File) GetURL() string {
	return "/media/" + f.Name
}

// Store is the directory of recordings. Every server process must see the same one.
type Store struct {
	Directory string
}

// Save checks the size of content and its format, which it detects from the bytes, and stores it.
// A file appears under its final name only when it is complete.
func (s Store) Save(content io.Reader) (File, error) {
	if err := os.MkdirAll(s.Directory, 0o750); err != nil {
		return File{}, err
	}
	temporary, err := os.CreateTemp(s.Directory, ".upload-*")
	if err != nil {
		return File{}, err
	}
	defer os.Remove(temporary.Name())
	defer temporary.Close()

	hash := sha256.New()
	byteSize, err := io.Copy(io.MultiWriter(temporary, hash), io.LimitReader(content, MaxFileBytes+1))
	if err != nil {
		return File{}, err
	}
	if byteSize > MaxFileBytes {
		return File{}, api.NewSizeError("file", MaxFileBytes)
	}
	detected, err := mimetype.DetectFile(temporary.Name())
	if err != nil {
		return File{}, err
	}
	extension, isSupported := extensionsByDetectedType[detected.String()]
	if !isSupported {
		return File{}, api.NewFieldError(api.ErrorCodeUnsupportedMediaType, "file", "must be MP3, M4A or WAV audio, not "+detected.String())
	}
	if err := temporary.Sync(); err != nil {
		return File{}, err
	}
	file := File{Name: hex.EncodeToString(hash.Sum(nil)) + extension, ByteSize: int(byteSize)}
	return file, os.Rename(temporary.Name(), filepath.Join(s.Directory, file.Name))
}

// Open returns a stored file and its content type, or not_found.
func (s Store) Open(name string) (file *os.File, contentType string, err error) {
	file, err = os.OpenInRoot(s.Directory, name)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, "", api.NewNotFoundError("media file")
	}
	return file, contentTypesByExtension[filepath.Ext(name)], err
}
