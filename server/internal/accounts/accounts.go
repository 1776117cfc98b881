// Package accounts manages the accounts and passwords of parents and school administrators.
package accounts

import (
	"context"
	"net/mail"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/database"
	"fanous/server/internal/jobs"
	"fanous/server/internal/live"
	"fanous/server/internal/ratelimit"
)

const (
	// MinPasswordLength is in characters.
	MinPasswordLength = 8
	// bcrypt reads no more than this.
	maxPasswordBytes = 72
)

var (
	passwordFailuresPerEmail = ratelimit.Rule{
		Name: "wrong passwords per e-mail address", Limit: 10, Window: 15 * time.Minute,
		IsConsecutive: true, Code: api.ErrorCodeRateLimited,
	}
	passwordFailuresPerIP = ratelimit.Rule{
		Name: "wrong passwords per IP address", Limit: 100, Window: 10 * time.Minute, Code: api.ErrorCodeRateLimited,
	}
	signUpsPerIP = ratelimit.Rule{
		Name: "sign-ups per IP address", Limit: 200, Window: 10 * time.Minute, Code: api.ErrorCodeRateLimited,
	}
)

// Guardian is a row of the guardians table.
type Guardian struct {
	ID            uuid.UUID
	Role          api.Role
	Email         string
	PasswordHash  string
	Locale        api.Language
	SchoolID      *uuid.UUID
	TokenVersion  int
	ConsentedAt   time.Time
	NoticeVersion string
	CreatedAt     time.Time
	DeletedAt     gorm.DeletedAt
}

// Describe returns the fields that the guardian's own device sees.
func (g Guardian) Describe() api.Guardian {
	return api.Guardian{ID: g.ID, Role: g.Role, Email: g.Email, Locale: g.Locale, SchoolID: g.SchoolID, CreatedAt: g.CreatedAt}
}

// Service manages accounts.
type Service struct {
	DB       *gorm.DB
	Sessions *auth.Sessions
	Limiter  *ratelimit.Limiter
	Hasher   *auth.Hasher
	Jobs     *jobs.Client
	Events   *live.Publisher
	// NoticeVersion is the version of the privacy notice to which a new account consents.
	NoticeVersion string
	PublicURL     string
}

// SignUp creates an account, or fails with email_taken.
func (s *Service) SignUp(ctx context.Context, clientIP string, request api.SignUpRequest) (api.AdultSession, error) {
	if !request.Consent {
		return api.AdultSession{}, api.NewInvalidFieldError("consent", "must be true")
	}
	email, err := parseEmail(request.Email)
	if err != nil {
		return api.AdultSession{}, err
	}
	if err := s.Limiter.Count(ctx, ratelimit.Counter{Rule: signUpsPerIP, Subject: clientIP}); err != nil {
		return api.AdultSession{}, err
	}
	passwordHash, err := s.hashPassword("password", request.Password)
	if err != nil {
		return api.AdultSession{}, err
	}
	guardian := Guardian{
		ID: uuid.New(), Role: request.Role, Email: email, PasswordHash: passwordHash, Locale: request.Locale,
		TokenVersion: 1, ConsentedAt: time.Now(), NoticeVersion: s.NoticeVersion,
	}
	err = s.DB.WithContext(ctx).Clauses(clause.Returning{}).Create(&guardian).Error
	if database.IsUniqueViolation(err) {
		return api.AdultSession{}, api.NewFieldError(api.ErrorCodeEmailTaken, "email", "already has an account")
	}
	if err != nil {
		return api.AdultSession{}, err
	}
	return s.createSession(guardian)
}

// SignIn gives the same error, after the same work, for an unknown address and a wrong password.
func (s *Service) SignIn(ctx context.Context, clientIP string, request api.SignInRequest) (api.AdultSession, error) {
	email := normalizeEmail(request.Email)
	counters := []ratelimit.Counter{{Rule: passwordFailuresPerEmail, Subject: email}, {Rule: passwordFailuresPerIP, Subject: clientIP}}
	var guardian Guardian
	isValid, err := s.Limiter.Guard(ctx, counters, func() (bool, error) {
		err := s.DB.WithContext(ctx).Where("email = ?", email).Find(&guardian).Error
		return err == nil && s.Hasher.Verify(guardian.PasswordHash, request.Password), err
	})
	if err != nil {
		return api.AdultSession{}, err
	}
	if !isValid {
		return api.AdultSession{}, api.NewError(api.ErrorCodeInvalidCredentials, "email or password is incorrect")
	}
	return s.createSession(guardian)
}

// LoadGuardian returns the caller's row.
func (s *Service) LoadGuardian(ctx context.Context, caller auth.Principal) (guardian Guardian, err error) {
	err = database.RequireRow(s.DB.WithContext(ctx).Where("id = ?", caller.ID).Find(&guardian), "account")
	return guardian, err
}

// UpdateAccount changes the caller's language.
func (s *Service) UpdateAccount(ctx context.Context, caller auth.Principal, update api.AccountUpdate) (api.Guardian, error) {
	var guardian Guardian
	result := s.DB.WithContext(ctx).Model(&guardian).Clauses(clause.Returning{}).Where("id = ?", caller.ID).Update("locale", update.Locale)
	return guardian.Describe(), database.RequireRow(result, "account")
}

// ConfirmPassword fails with wrong_password, naming field, unless password is the caller's.
func (s *Service) ConfirmPassword(ctx context.Context, caller auth.Principal, field, password string) error {
	guardian, err := s.LoadGuardian(ctx, caller)
	if err != nil {
		return err
	}
	isValid, err := s.Limiter.Guard(ctx, []ratelimit.Counter{{Rule: passwordFailuresPerEmail, Subject: guardian.Email}},
		func() (bool, error) { return s.Hasher.Verify(guardian.PasswordHash, password), nil })
	if err == nil && !isValid {
		return api.NewFieldError(api.ErrorCodeWrongPassword, field, "is incorrect")
	}
	return err
}

// ChangePassword revokes the caller's tokens and returns a new one.
func (s *Service) ChangePassword(ctx context.Context, caller auth.Principal, request api.ChangePasswordRequest) (api.AdultSession, error) {
	if err := s.ConfirmPassword(ctx, caller, "currentPassword", request.CurrentPassword); err != nil {
		return api.AdultSession{}, err
	}
	passwordHash, err := s.hashPassword("newPassword", request.NewPassword)
	if err != nil {
		return api.AdultSession{}, err
	}
	var guardian Guardian
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		guardian, err = storePassword(tx, caller.ID, passwordHash)
		return err
	})
	if err != nil {
		return api.AdultSession{}, err
	}
	s.Events.PublishRevocation(caller.ID)
	return s.createSession(guardian)
}

// storePassword also revokes every token and reset link of the guardian.
func storePassword(tx *gorm.DB, guardianID uuid.UUID, passwordHash string) (guardian Guardian, err error) {
	if err := tx.Where("guardian_id = ?", guardianID).Delete(&passwordReset{}).Error; err != nil {
		return Guardian{}, err
	}
	result := tx.Model(&guardian).Clauses(clause.Returning{}).Where("id = ?", guardianID).
		Updates(map[string]any{"password_hash": passwordHash, "token_version": gorm.Expr("token_version + 1")})
	return guardian, database.RequireRow(result, "account")
}

func (s *Service) createSession(guardian Guardian) (api.AdultSession, error) {
	role := auth.Parent
	if guardian.Role == api.RoleSchoolAdmin {
		role = auth.SchoolAdmin
	}
	token, err := s.Sessions.IssueToken(role, guardian.ID, guardian.TokenVersion)
	return api.AdultSession{Token: token, Guardian: guardian.Describe()}, err
}

func (s *Service) hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", api.NewLimitError(field, maxPasswordBytes, "bytes")
	}
	if utf8.RuneCountInString(password) < MinPasswordLength {
		return "", api.NewInvalidFieldError(field, "must have at least 8 characters")
	}
	// The reset form is not JSON, so it can hold bytes that the sign-in route refuses.
	if !api.IsStorableText(password) {
		return "", api.NewInvalidFieldError(field, "must be valid UTF-8 without NUL")
	}
	return s.Hasher.Hash(password)
}

// normalizeEmail also drops the direction marks that come with an address pasted from Arabic text.
func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimFunc(email, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
	}))
}

func parseEmail(input string) (string, error) {
	email := normalizeEmail(input)
	parsed, err := mail.ParseAddress(email)
	if _, domain, _ := strings.Cut(email, "@"); err != nil || parsed.Address != email || !strings.Contains(domain, ".") {
		return "", api.NewInvalidFieldError("email", "must be an e-mail address")
	}
	return email, nil
}
