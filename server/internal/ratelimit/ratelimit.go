// Package ratelimit counts events in PostgreSQL, so that limits hold across server processes.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/auth"
	"fanous/server/internal/database"
)

// Rule blocks a subject that reaches Limit events within Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
	// IsConsecutive makes each event restart the window, and a success clear the count.
	IsConsecutive bool
	Code          api.ErrorCode
}

// Counter is a rule applied to one subject, such as an IP address.
type Counter struct {
	Rule    Rule
	Subject string
}

// Limiter stores counters under an HMAC of their subject.
type Limiter struct {
	DB     *gorm.DB
	Secret string
}

type counterRow struct {
	Key       []byte
	Count     int
	ExpiresAt time.Time
}

// Guard runs verify unless a counter is blocked, and counts a false result against every counter.
// It returns the blocking error from the failure that reaches a limit onwards. The counters are
// read again after a true result, so concurrent requests cannot test more guesses than the limit.
func (l *Limiter) Guard(ctx context.Context, counters []Counter, verify func() (bool, error)) (bool, error) {
	if _, err := l.loadUnblocked(ctx, counters); err != nil {
		return false, err
	}
	isValid, err := verify()
	if err != nil {
		return false, err
	}
	// A client that disconnects must not avoid being counted.
	ctx = context.WithoutCancel(ctx)
	if !isValid {
		return false, l.Count(ctx, counters...)
	}
	activeCounters, err := l.loadUnblocked(ctx, counters)
	if err != nil {
		return false, err
	}
	for _, counter := range activeCounters {
		if counter.Rule.IsConsecutive {
			if err := l.Clear(ctx, counter); err != nil {
				return false, err
			}
		}
	}
	return true, nil
}

// Count adds one event to each counter, and returns the blocking error of the first one that has
// reached its limit.
func (l *Limiter) Count(ctx context.Context, counters ...Counter) error {
	var blockedErr error
	for _, counter := range counters {
		// The key is not the first value, because GORM expands a byte slice that follows a parenthesis.
		var row counterRow
		err := l.DB.WithContext(ctx).Raw(`
			INSERT INTO rate_limits AS stored (count, key, expires_at)
			VALUES (1, @key, now() + make_interval(secs => @windowSeconds))
			ON CONFLICT (key) DO UPDATE SET
				count = CASE WHEN stored.expires_at <= now() THEN 1 ELSE stored.count + 1 END,
				expires_at = CASE WHEN stored.expires_at <= now() OR (@isConsecutive AND stored.count < @limit)
					THEN excluded.expires_at ELSE stored.expires_at END
			RETURNING count, expires_at`,
			map[string]any{
				"key": l.computeKey(counter), "windowSeconds": counter.Rule.Window.Seconds(),
				"isConsecutive": counter.Rule.IsConsecutive, "limit": counter.Rule.Limit,
			}).Scan(&row).Error
		if err != nil {
			return err
		}
		if blockedErr == nil && row.Count >= counter.Rule.Limit {
			blockedErr = newBlockedError(counter.Rule, row.ExpiresAt)
		}
	}
	return blockedErr
}

// Clear resets counter.
func (l *Limiter) Clear(ctx context.Context, counter Counter) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE key = ?", l.computeKey(counter)).Error
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= now()").Error
}

// loadUnblocked returns the counters that are above zero, or the error of a blocked one.
func (l *Limiter) loadUnblocked(ctx context.Context, counters []Counter) ([]Counter, error) {
	keys := api.MapSlice(counters, l.computeKey)
	var rows []counterRow
	err := l.DB.WithContext(ctx).Table("rate_limits").
		Where("key = ANY(?) AND expires_at > now()", database.Array(keys)).Find(&rows).Error
	if err != nil {
		return nil, err
	}
	var activeCounters []Counter
	for index, counter := range counters {
		for _, row := range rows {
			if string(row.Key) != string(keys[index]) {
				continue
			}
			if row.Count >= counter.Rule.Limit {
				return nil, newBlockedError(counter.Rule, row.ExpiresAt)
			}
			activeCounters = append(activeCounters, counter)
		}
	}
	return activeCounters, nil
}

func (l *Limiter) computeKey(counter Counter) []byte {
	return auth.ComputeHMAC(l.Secret, "rate-limit", counter.Rule.Name, counter.Subject)
}

func newBlockedError(rule Rule, blockedUntil time.Time) error {
	err := api.NewError(rule.Code, fmt.Sprintf("%s reached the limit of %d", rule.Name, rule.Limit))
	err.Limit, err.LockedUntil = &rule.Limit, &blockedUntil
	return err
}
