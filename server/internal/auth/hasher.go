package auth

import (
	"crypto/rand"

	"golang.org/x/crypto/bcrypt"
)

const maxBcryptBytes = 72

// Hasher hashes passwords or access codes with bcrypt.
type Hasher struct {
	cost      int
	dummyHash string
}

// NewHasher returns a hasher with the given bcrypt cost.
func NewHasher(cost int) (hasher *Hasher, err error) {
	hasher = &Hasher{cost: cost}
	hasher.dummyHash, err = hasher.Hash(rand.Text())
	return hasher, err
}

// Hash returns a salted hash of secret, which has at most 72 bytes.
func (h *Hasher) Hash(secret string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(secret), h.cost)
	return string(hash), err
}

// Verify reports whether secret matches hash. An empty hash stands for a missing row: it never
// matches, and takes as long to compare, so timing does not reveal which rows exist.
func (h *Hasher) Verify(hash, secret string) bool {
	if hash == "" {
		hash = h.dummyHash
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(secret)) == nil && len(secret) <= maxBcryptBytes
}
