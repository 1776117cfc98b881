package auth

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
)

const (
	adultTokenLifetime = 30 * 24 * time.Hour
	childTokenLifetime = 180 * 24 * time.Hour
	tokenRenewalAge    = 24 * time.Hour
)

var (
	// ErrSessionExpired is returned for a missing, malformed, expired or revoked token.
	ErrSessionExpired = api.NewError(api.ErrorCodeSessionExpired, "the session token is missing, expired or revoked")
	errProfileDeleted = api.NewError(api.ErrorCodeProfileDeleted, "the child's profile was deleted")
)

type claims struct {
	jwt.RegisteredClaims
	Role    Role `json:"role"`
	Version int  `json:"ver"`
}

// Sessions issues and verifies tokens. A token is valid while its version equals the token_version
// of its guardian or child.
type Sessions struct {
	DB     *gorm.DB
	Secret string
}

// IssueToken signs a token for the guardian or child with the given id.
func (s *Sessions) IssueToken(role Role, id uuid.UUID, tokenVersion int) (string, error) {
	lifetime := adultTokenLifetime
	if role == Child {
		lifetime = childTokenLifetime
	}
	now := time.Now()
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{
		RegisteredClaims: jwt.RegisteredClaims{
			Subject:   id.String(),
			IssuedAt:  jwt.NewNumericDate(now),
			ExpiresAt: jwt.NewNumericDate(now.Add(lifetime)),
		},
		Role:    role,
		Version: tokenVersion,
	}).SignedString([]byte(s.Secret))
}

func (s *Sessions) parseToken(token string) (principal Principal, isDueForRenewal bool, err error) {
	var parsed claims
	_, err = jwt.ParseWithClaims(token, &parsed, func(*jwt.Token) (any, error) { return []byte(s.Secret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired())
	id, idErr := uuid.Parse(parsed.Subject)
	if err != nil || idErr != nil || parsed.IssuedAt == nil {
		return Principal{}, false, ErrSessionExpired
	}
	return Principal{Role: parsed.Role, ID: id, TokenVersion: parsed.Version}, time.Since(parsed.IssuedAt.Time) > tokenRenewalAge, nil
}

// ParseChildToken checks the signature and expiry of a child's token, but not its revocation: the
// caller must compare TokenVersion with the child's row. It returns false for any token that needs
// Authenticate.
func (s *Sessions) ParseChildToken(token string) (Principal, bool) {
	principal, isDueForRenewal, err := s.parseToken(token)
	return principal, err == nil && principal.Role == Child && !isDueForRenewal
}

// Authenticate verifies token with one query. renewedToken is set when token is over a day old.
// The error is session_expired, profile_deleted or a database failure.
func (s *Sessions) Authenticate(ctx context.Context, token string) (principal Principal, renewedToken string, err error) {
	principal, isDueForRenewal, err := s.parseToken(token)
	if err != nil {
		return Principal{}, "", err
	}

	query := "SELECT token_version, school_id FROM guardians WHERE id = ? AND deleted_at IS NULL"
	if principal.Role == Child {
		query = "SELECT token_version, NULL FROM children WHERE id = ? AND deleted_at IS NULL"
	}
	var tokenVersion int
	var schoolID uuid.NullUUID
	err = s.DB.WithContext(ctx).Raw(query, database.UUID(principal.ID)).Row().Scan(&tokenVersion, &schoolID)
	isMissing := errors.Is(err, sql.ErrNoRows)
	switch {
	case err != nil && !isMissing:
		return Principal{}, "", err
	case isMissing && principal.Role == Child:
		return Principal{}, "", s.explainMissingChild(ctx, principal.ID)
	case isMissing || tokenVersion != principal.TokenVersion:
		return Principal{}, "", ErrSessionExpired
	}

	if isDueForRenewal {
		renewedToken, err = s.IssueToken(principal.Role, principal.ID, principal.TokenVersion)
	}
	principal.SchoolID = schoolID.UUID
	return principal, renewedToken, err
}

// explainMissingChild returns profile_deleted only when a deletion request names the child. That
// code erases the child's data on the device, which a restored or wrong database must not cause.
func (s *Sessions) explainMissingChild(ctx context.Context, childID uuid.UUID) error {
	var requestCount int64
	err := s.DB.WithContext(ctx).Table("deletion_requests").
		Where("target_id = ? AND scope = 'child'", childID).Count(&requestCount).Error
	switch {
	case err != nil:
		return err
	case requestCount > 0:
		return errProfileDeleted
	default:
		return ErrSessionExpired
	}
}
