// Package schools manages schools, their administrators and their classes.
package schools

import (
	"context"
	"crypto/rand"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fanous/server/internal/accesscode"
	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/database"
	"fanous/server/internal/jobs"
	"fanous/server/internal/live"
	"fanous/server/internal/ratelimit"
)

const (
	maxSchoolNameLength = 80
	maxCityLength       = 60

	invitationCodeLength = 12
	invitationLifetime   = 7 * 24 * time.Hour
)

var (
	errSchoolRequired = api.NewError(api.ErrorCodeSchoolRequired, "the administrator has not created or joined a school")
	errHasSchool      = api.NewError(api.ErrorCodeConflict, "the administrator already has a school")

	invitationFailures = ratelimit.Rule{
		Name: "wrong invitation codes", Limit: 10, Window: 15 * time.Minute, IsConsecutive: true, Code: api.ErrorCodeRateLimited,
	}
)

// Service manages schools.
type Service struct {
	DB      *gorm.DB
	Limiter *ratelimit.Limiter
	Events  *live.Publisher
	Jobs    *jobs.Client
	// CodeSecret keys the HMAC under which invitation codes are stored.
	CodeSecret string
}

// LoadSchool returns the caller's school, or fails with school_required.
func LoadSchool(db *gorm.DB, caller auth.Principal) (school api.School, err error) {
	result := db.Where("id = ? AND deleted_at IS NULL", caller.SchoolID).Find(&school)
	if result.Error == nil && result.RowsAffected == 0 {
		return school, errSchoolRequired
	}
	return school, result.Error
}

// CreateSchool makes the caller the first administrator. A retry with the same input returns the
// school that it created.
func (s *Service) CreateSchool(ctx context.Context, caller auth.Principal, input api.SchoolInput) (api.School, error) {
	input, err := normalizeSchool(input)
	if err != nil {
		return api.School{}, err
	}
	if caller.SchoolID != uuid.Nil {
		school, err := LoadSchool(s.DB.WithContext(ctx), caller)
		if err == nil && (school.Name != input.Name || school.City != input.City) {
			return api.School{}, errHasSchool
		}
		return school, err
	}
	school := api.School{ID: uuid.New(), Name: input.Name, City: input.City}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Clauses(clause.Returning{}).Create(&school).Error; err != nil {
			return err
		}
		return attachAdministrator(tx, caller.ID, school.ID)
	})
	return school, err
}

// UpdateSchool changes the name and city of the caller's school.
func (s *Service) UpdateSchool(ctx context.Context, caller auth.Principal, input api.SchoolInput) (api.School, error) {
	input, err := normalizeSchool(input)
	if err != nil {
		return api.School{}, err
	}
	db := s.DB.WithContext(ctx)
	if err := db.Table("schools").Where("id = ?", caller.SchoolID).Updates(input).Error; err != nil {
		return api.School{}, err
	}
	return LoadSchool(db, caller)
}

// CreateInvitation replaces the school's invitation with a new code.
func (s *Service) CreateInvitation(ctx context.Context, caller auth.Principal) (api.Invitation, error) {
	if caller.SchoolID == uuid.Nil {
		return api.Invitation{}, errSchoolRequired
	}
	invitation := api.Invitation{
		Code:      accesscode.Encode([]byte(rand.Text()), invitationCodeLength),
		ExpiresAt: time.Now().Add(invitationLifetime),
	}
	return invitation, s.DB.WithContext(ctx).Exec(`
		INSERT INTO invitations (school_id, code_hmac, expires_at) VALUES (?, ?, ?)
		ON CONFLICT (school_id) DO UPDATE SET code_hmac = excluded.code_hmac, expires_at = excluded.expires_at`,
		caller.SchoolID, s.computeInvitationHMAC(invitation.Code), invitation.ExpiresAt).Error
}

// JoinSchool uses up an invitation code.
func (s *Service) JoinSchool(ctx context.Context, caller auth.Principal, request api.JoinSchoolRequest) (api.School, error) {
	if caller.SchoolID != uuid.Nil {
		return api.School{}, errHasSchool
	}
	db := s.DB.WithContext(ctx)
	counters := []ratelimit.Counter{{Rule: invitationFailures, Subject: caller.ID.String()}}
	isValid, err := s.Limiter.Guard(ctx, counters, func() (isValid bool, err error) {
		err = db.Transaction(func(tx *gorm.DB) error {
			var schoolIDs []uuid.UUID
			err := tx.Raw("DELETE FROM invitations WHERE code_hmac = ? AND expires_at > now() RETURNING school_id",
				s.computeInvitationHMAC(accesscode.Normalize(request.Code))).Scan(&schoolIDs).Error
			if err != nil || len(schoolIDs) == 0 {
				return err
			}
			isValid, caller.SchoolID = true, schoolIDs[0]
			return attachAdministrator(tx, caller.ID, caller.SchoolID)
		})
		return isValid, err
	})
	if err != nil {
		return api.School{}, err
	}
	if !isValid {
		return api.School{}, api.NewFieldError(api.ErrorCodeInvalidInvitation, "code", "is unknown, used or expired")
	}
	return LoadSchool(db, caller)
}

// RemoveAdministrator detaches another administrator, whose account remains. It also withdraws the
// open invitation, which that administrator may know.
func (s *Service) RemoveAdministrator(ctx context.Context, caller auth.Principal, administratorID uuid.UUID) error {
	if administratorID == caller.ID {
		return api.NewFieldError(api.ErrorCodeConflict, "id", "is the caller's own; delete the account to leave")
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		administratorIDs, err := LockAdministrators(tx, caller)
		if err != nil {
			return err
		}
		// Two administrators who remove each other at once must not leave the school without one.
		if !slices.Contains(administratorIDs, caller.ID) || !slices.Contains(administratorIDs, administratorID) {
			return api.NewNotFoundError("administrator")
		}
		return tx.Table("guardians").Where("id = ?", administratorID).Update("school_id", nil).Error
	})
	if err == nil {
		s.Events.PublishRevocation(administratorID)
	}
	return err
}

// LockAdministrators prepares tx for an administrator's departure: it withdraws the school's
// invitation, locks the school and returns its administrators.
func LockAdministrators(tx *gorm.DB, caller auth.Principal) (administratorIDs []uuid.UUID, err error) {
	if err := tx.Exec("DELETE FROM invitations WHERE school_id = ?", caller.SchoolID).Error; err != nil {
		return nil, err
	}
	if err := tx.Clauses(database.ForUpdate).Where("id = ?", caller.SchoolID).Find(&api.School{}).Error; err != nil {
		return nil, err
	}
	err = tx.Table("guardians").Where("school_id = ? AND deleted_at IS NULL", caller.SchoolID).Pluck("id", &administratorIDs).Error
	return administratorIDs, err
}

func attachAdministrator(tx *gorm.DB, guardianID, schoolID uuid.UUID) error {
	result := tx.Table("guardians").Where("id = ? AND school_id IS NULL", guardianID).Update("school_id", schoolID)
	if result.Error == nil && result.RowsAffected == 0 {
		return errHasSchool
	}
	return result.Error
}

func (s *Service) computeInvitationHMAC(code string) []byte {
	return auth.ComputeHMAC(s.CodeSecret, "invitation", code)
}

func normalizeSchool(input api.SchoolInput) (normalized api.SchoolInput, err error) {
	if normalized.Name, err = api.NormalizeName("name", input.Name, maxSchoolNameLength); err != nil {
		return normalized, err
	}
	normalized.City, err = api.NormalizeName("city", input.City, maxCityLength)
	return normalized, err
}
