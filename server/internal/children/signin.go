package children

import (
	"context"
	"time"

	"github.com/google/uuid"

	"fanous/server/internal/accesscode"
	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/ratelimit"
)

const (
	lockoutFailureCount = 5
	lockoutDuration     = 5 * time.Minute
)

// A wrong code may match no profile, so failures are counted per installation and per code prefix,
// whether or not a profile has that prefix. The limit per address bounds guessing, and leaves room
// for a school behind one router.
var (
	codeFailuresPerInstallation = ratelimit.Rule{
		Name: "wrong codes per installation", Limit: lockoutFailureCount, Window: lockoutDuration,
		IsConsecutive: true, Code: api.ErrorCodeLocked,
	}
	codeFailuresPerPrefix = ratelimit.Rule{
		Name: "wrong codes per prefix", Limit: lockoutFailureCount, Window: lockoutDuration,
		IsConsecutive: true, Code: api.ErrorCodeLocked,
	}
	codeFailuresPerIP = ratelimit.Rule{
		Name: "wrong codes per IP address", Limit: 200, Window: 10 * time.Minute, Code: api.ErrorCodeRateLimited,
	}
)

// SignInWithCode costs one index lookup and one bcrypt comparison, whether or not the code exists.
func (s *Service) SignInWithCode(ctx context.Context, clientIP string, request api.CodeSignInRequest) (api.ChildSession, error) {
	code := accesscode.Normalize(request.Code)
	prefixHMAC := accesscode.ComputePrefixHMAC(s.CodeSecret, code)
	counters := []ratelimit.Counter{
		{Rule: codeFailuresPerInstallation, Subject: request.InstallationID},
		{Rule: codeFailuresPerPrefix, Subject: string(prefixHMAC)},
		{Rule: codeFailuresPerIP, Subject: clientIP},
	}
	var child childRow
	isValid, err := s.Limiter.Guard(ctx, counters, func() (bool, error) {
		err := s.DB.WithContext(ctx).Where("code_prefix_hmac = ?", prefixHMAC).Find(&child).Error
		return err == nil && s.Hasher.Verify(child.CodeHash, code), err
	})
	if err != nil {
		return api.ChildSession{}, err
	}
	if !isValid {
		return api.ChildSession{}, api.NewFieldError(api.ErrorCodeInvalidCode, "code", "is incorrect")
	}
	return s.createSession(ctx, child)
}

// CreateSession signs in one of the calling parent's children without the code.
func (s *Service) CreateSession(ctx context.Context, caller auth.Principal, childID uuid.UUID) (api.ChildSession, error) {
	child, err := loadChild(s.DB.WithContext(ctx), caller, childID)
	if err != nil {
		return api.ChildSession{}, err
	}
	return s.createSession(ctx, child)
}

// GetState returns what the calling child's device needs to work offline.
func (s *Service) GetState(ctx context.Context, caller auth.Principal) (api.ChildState, error) {
	child, err := loadChild(s.DB.WithContext(ctx), caller, caller.ID)
	if err != nil {
		return api.ChildState{}, err
	}
	return s.describeState(ctx, child)
}

func (s *Service) createSession(ctx context.Context, child childRow) (api.ChildSession, error) {
	state, err := s.describeState(ctx, child)
	if err != nil {
		return api.ChildSession{}, err
	}
	token, err := s.Sessions.IssueToken(auth.Child, child.ID, child.TokenVersion)
	return api.ChildSession{Token: token, Profile: state.Profile, Progress: state.Progress, Assignments: state.Assignments}, err
}

func (s *Service) describeState(ctx context.Context, child childRow) (api.ChildState, error) {
	state, err := s.Progress.LoadState(ctx, child.ID)
	if err != nil {
		return api.ChildState{}, err
	}
	return api.ChildState{
		Profile: api.ChildProfile{
			ID: child.ID, DisplayName: child.DisplayName, Grade: child.Grade, ContentLanguage: child.ContentLanguage,
			QuranEnabled: child.QuranEnabled, OwnerType: getOwnerType(child.ClassID),
		},
		Progress:    state.Describe(),
		Assignments: state.Assignments,
	}, nil
}
