// Package auth issues and verifies session tokens, and limits queries to the caller's scope.
package auth

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Role is the kind of caller. Its values are the security scheme names of openapi.yaml.
type Role string

// The values of Role.
const (
	Parent      Role = "parent"
	SchoolAdmin Role = "schoolAdmin"
	Child       Role = "child"
	Operator    Role = "operator"
)

// Principal is an authenticated caller.
type Principal struct {
	Role Role
	// ID is the guardian's or the child's id.
	ID uuid.UUID
	// SchoolID is uuid.Nil, which matches no row, unless the caller administers a school.
	SchoolID uuid.UUID
	// TokenVersion is the version that the caller's token claims.
	TokenVersion int
}

// ScopeChildren is a GORM scope that limits a query on the children table to the rows that the
// caller may see.
func (p Principal) ScopeChildren(db *gorm.DB) *gorm.DB {
	db = db.Where("children.deleted_at IS NULL")
	switch p.Role {
	case Parent:
		return db.Where("children.guardian_id = ?", p.ID)
	case Child:
		return db.Where("children.id = ?", p.ID)
	default:
		return db.Where("children.school_id = ?", p.SchoolID)
	}
}

// ScopeClasses is a GORM scope that limits a query on the classes table to the caller's school.
func (p Principal) ScopeClasses(db *gorm.DB) *gorm.DB {
	return db.Where("classes.school_id = ?", p.SchoolID)
}

// ComputeHMAC returns the HMAC-SHA-256 of parts. Each part is prefixed with its length, so
// different lists never give the same message. By convention the first part names the purpose.
func ComputeHMAC(secret string, parts ...string) []byte {
	digest := hmac.New(sha256.New, []byte(secret))
	for _, part := range parts {
		digest.Write(binary.AppendUvarint(nil, uint64(len(part))))
		digest.Write([]byte(part))
	}
	return digest.Sum(nil)
}
