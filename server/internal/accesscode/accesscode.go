// Package accesscode derives and normalizes the codes that people type.
package accesscode

import (
	"math/big"
	"strconv"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"fanous/server/internal/auth"
)

// Alphabet has no look-alike characters: no 0, O, 1, I or L.
const Alphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"

// Length is the number of characters in a child's code.
const Length = 8

const prefixLength = 5

// Encode maps entropy, which must have at least 128 bits, to length characters of Alphabet.
func Encode(entropy []byte, length int) string {
	value, base, digit := new(big.Int).SetBytes(entropy), big.NewInt(int64(len(Alphabet))), new(big.Int)
	code := make([]byte, length)
	for index := range code {
		value.DivMod(value, base, digit)
		code[index] = Alphabet[digit.Int64()]
	}
	return string(code)
}

// Derive returns the code that a request's idempotencyKey gives a child after collisionCount prefix
// collisions. A retry therefore derives the same code, although only its hash is stored.
func Derive(secret, idempotencyKey string, childID uuid.UUID, collisionCount int) string {
	return Encode(auth.ComputeHMAC(secret, "access-code", idempotencyKey, childID.String(), strconv.Itoa(collisionCount)), Length)
}

// ComputePrefixHMAC returns the lookup key of code, which depends on its first five characters.
func ComputePrefixHMAC(secret, code string) []byte {
	return auth.ComputeHMAC(secret, "access-code-prefix", code[:min(len(code), prefixLength)])
}

// Normalize returns a typed or pasted code in upper case, with Latin digits and without spaces,
// hyphens or direction marks.
func Normalize(input string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character), unicode.In(character, unicode.Pd, unicode.Cf):
			return -1
		case character >= '٠' && character <= '٩':
			return '0' + character - '٠'
		default:
			return unicode.ToUpper(character)
		}
	}, input)
}
