package accounts

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
	"fanous/server/internal/jobs"
	"fanous/server/internal/mail"
	"fanous/server/internal/ratelimit"
)

// ResetPath is the path of the page that a reset link opens.
const ResetPath = "/reset-password"

const (
	resetLinkLifetime = time.Hour
	// A mail that could not be sent within this period is abandoned.
	resetRequestLifetime = 24 * time.Hour
	sendLeaseDuration    = 2 * mail.SendTimeout
)

var (
	resetRequestsPerEmail = ratelimit.Rule{
		Name: "reset requests per e-mail address", Limit: 6, Window: time.Hour, Code: api.ErrorCodeRateLimited,
	}
	resetRequestsPerIP = ratelimit.Rule{
		Name: "reset requests per IP address", Limit: 60, Window: time.Hour, Code: api.ErrorCodeRateLimited,
	}
)

// resetMails holds the subject and the body, whose placeholder is the link.
var resetMails = map[api.Language]struct{ subject, body string }{
	api.LanguageAr: {
		"فانوس: اختر كلمة مرور جديدة",
		"مرحبًا،\n\nلاختيار كلمة مرور جديدة لحسابك في فانوس، افتح هذا الرابط:\n\n%s\n\nالرابط صالح لمدة ساعة، ولمرة واحدة فقط. إن لم تطلب ذلك فتجاهل هذه الرسالة، ولن تتغير كلمة مرورك.\n",
	},
	api.LanguageFr: {
		"Fanous : choisissez un nouveau mot de passe",
		"Bonjour,\n\nPour choisir un nouveau mot de passe pour votre compte Fanous, ouvrez ce lien :\n\n%s\n\nIl est valable une heure et ne sert qu’une fois. Si vous n’avez rien demandé, ignorez ce message : votre mot de passe ne change pas.\n",
	},
	api.LanguageEn: {
		"Fanous: choose a new password",
		"Hello,\n\nTo choose a new password for your Fanous account, open this link:\n\n%s\n\nIt works once, for one hour. If you did not ask for it, ignore this message: your password stays the same.\n",
	},
}

type passwordReset struct {
	ID         uuid.UUID
	GuardianID uuid.UUID
}

// RequestPasswordReset records a request and invalidates any earlier link. It succeeds for an
// unknown address too.
func (s *Service) RequestPasswordReset(ctx context.Context, clientIP string, request api.ForgotPasswordRequest) error {
	email, err := parseEmail(request.Email)
	if err != nil {
		return err
	}
	err = s.Limiter.Count(ctx, ratelimit.Counter{Rule: resetRequestsPerEmail, Subject: email},
		ratelimit.Counter{Rule: resetRequestsPerIP, Subject: clientIP})
	if err != nil {
		return err
	}
	resetID := uuid.New()
	result := s.DB.WithContext(ctx).Exec(`
		INSERT INTO password_resets (id, guardian_id)
		SELECT ?, id FROM guardians WHERE email = ? AND deleted_at IS NULL
		ON CONFLICT (guardian_id) DO UPDATE SET id = excluded.id, requested_at = now(),
			token_hash = NULL, expires_at = NULL, leased_until = NULL, sent_at = NULL`, resetID, email)
	if result.RowsAffected > 0 {
		s.Jobs.EnqueueInBackground(jobs.SendResetMail, resetID)
	}
	return result.Error
}

// SendResetMail creates the token of a pending request and mails its link. The token exists only in
// the mail: neither PostgreSQL nor Redis holds it.
func (s *Service) SendResetMail(ctx context.Context, sender *mail.Sender, resetID uuid.UUID) error {
	token, now := rand.Text(), time.Now()
	var guardian Guardian
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE password_resets r SET token_hash = ?, expires_at = ?, leased_until = ?
		FROM guardians g
		WHERE r.id = ? AND g.id = r.guardian_id AND sent_at IS NULL AND (leased_until IS NULL OR leased_until < ?)
		RETURNING g.email, g.locale`,
		hashResetToken(token), now.Add(resetLinkLifetime), now.Add(sendLeaseDuration), resetID, now).Scan(&guardian)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}

	text := resetMails[guardian.Locale]
	link := fmt.Sprintf("%s%s?lang=%s&token=%s", s.PublicURL, ResetPath, guardian.Locale, token)
	sendErr := sender.Send(ctx, guardian.Email, text.subject, fmt.Sprintf(text.body, link))
	update := map[string]any{"leased_until": nil}
	if sendErr == nil {
		update["sent_at"] = time.Now()
	}
	return errors.Join(sendErr, s.DB.WithContext(ctx).Model(&passwordReset{}).Where("id = ?", resetID).Updates(update).Error)
}

// ListUnsentResets returns the requests whose mail has not been sent.
func (s *Service) ListUnsentResets(ctx context.Context) (resetIDs []uuid.UUID, err error) {
	err = s.DB.WithContext(ctx).Model(&passwordReset{}).Where("sent_at IS NULL").Pluck("id", &resetIDs).Error
	return resetIDs, err
}

// DeleteExpiredResets removes old requests whose link cannot be used.
func (s *Service) DeleteExpiredResets(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Where("requested_at < ? AND (sent_at IS NULL OR expires_at < now())", time.Now().Add(-resetRequestLifetime)).
		Delete(&passwordReset{}).Error
}

// CheckResetToken fails with not_found for a used, expired or superseded token, and does not use it
// up, since mail scanners open links.
func (s *Service) CheckResetToken(ctx context.Context, token string) error {
	return database.RequireRow(whereValidToken(s.DB.WithContext(ctx), token).Find(&passwordReset{}), "reset link")
}

// ResetPassword uses up token and sets the password. An invalid password leaves the token valid.
func (s *Service) ResetPassword(ctx context.Context, token, password string) error {
	if err := s.CheckResetToken(ctx, token); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword("password", password)
	if err != nil {
		return err
	}
	var guardian Guardian
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		var reset passwordReset
		if err := database.RequireRow(whereValidToken(tx, token).Clauses(clause.Returning{}).Delete(&reset), "reset link"); err != nil {
			return err
		}
		guardian, err = storePassword(tx, reset.GuardianID, passwordHash)
		return err
	})
	if err != nil {
		return err
	}
	s.Events.PublishRevocation(guardian.ID)
	return s.Limiter.Clear(ctx, ratelimit.Counter{Rule: passwordFailuresPerEmail, Subject: guardian.Email})
}

func whereValidToken(db *gorm.DB, token string) *gorm.DB {
	return db.Where("token_hash = ? AND expires_at > now()", hashResetToken(token))
}

func hashResetToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
