// Package app connects the area packages to PostgreSQL, to Redis and to each other.
package app

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9/logging"
	"gorm.io/gorm"

	"fanous/server/internal/accounts"
	"fanous/server/internal/api"
	"fanous/server/internal/assignments"
	"fanous/server/internal/auth"
	"fanous/server/internal/catalog"
	"fanous/server/internal/children"
	"fanous/server/internal/config"
	"fanous/server/internal/jobs"
	"fanous/server/internal/live"
	"fanous/server/internal/mail"
	"fanous/server/internal/media"
	"fanous/server/internal/privacy"
	"fanous/server/internal/progress"
	"fanous/server/internal/ratelimit"
	"fanous/server/internal/recordings"
	"fanous/server/internal/reports"
	"fanous/server/internal/schools"
)

func init() {
	// go-redis would write a plain-text line for every failed dial. The callers log each outage once.
	logging.Disable()
}

// App holds the services of one process.
type App struct {
	Config config.Config
	DB     *gorm.DB
	Notice api.PrivacyNotice

	Sessions    *auth.Sessions
	Hub         *live.Hub
	Catalog     *catalog.Store
	Accounts    *accounts.Service
	Children    *children.Service
	Schools     *schools.Service
	Progress    *progress.Service
	Assignments *assignments.Service
	Reports     *reports.Service
	Privacy     *privacy.Service
	Recordings  *recordings.Service

	broker  *live.Broker
	events  *live.Publisher
	jobs    *jobs.Client
	limiter *ratelimit.Limiter
}

// New builds the services on db, which the caller closes after Close. It does not need Redis to be
// reachable.
func New(settings config.Config, db *gorm.DB) (*App, error) {
	if err := settings.ValidateService(); err != nil {
		return nil, err
	}
	notice, noticeErr := privacy.LoadNotice(settings.OperatorName, settings.OperatorEmail)
	passwordHasher, passwordErr := auth.NewHasher(settings.PasswordHashCost)
	codeHasher, codeErr := auth.NewHasher(settings.AccessCodeHashCost)
	broker, brokerErr := live.NewBroker(settings.RedisURL, settings.RedisNamespace)
	if err := errors.Join(noticeErr, passwordErr, codeErr, brokerErr); err != nil {
		return nil, err
	}

	a := &App{
		Config: settings, DB: db, Notice: notice,
		Sessions: &auth.Sessions{DB: db, Secret: settings.TokenSecret},
		Hub:      live.NewHub(broker),
		Catalog:  &catalog.Store{DB: db},
		broker:   broker,
		events:   live.StartPublisher(broker),
		jobs:     jobs.StartClient(broker.Client, settings.RedisNamespace),
		limiter:  &ratelimit.Limiter{DB: db, Secret: settings.TokenSecret},
	}
	a.Accounts = &accounts.Service{
		DB: db, Sessions: a.Sessions, Limiter: a.limiter, Hasher: passwordHasher, Jobs: a.jobs, Events: a.events,
		NoticeVersion: notice.Version, PublicURL: settings.PublicURL,
	}
	a.Progress = &progress.Service{DB: db, Catalog: a.Catalog, Events: a.events}
	a.Children = &children.Service{
		DB: db, Sessions: a.Sessions, Limiter: a.limiter, Hasher: codeHasher, Progress: a.Progress, Events: a.events,
		CodeSecret: settings.AccessCodeSecret,
	}
	a.Schools = &schools.Service{DB: db, Limiter: a.limiter, Events: a.events, Jobs: a.jobs, CodeSecret: settings.AccessCodeSecret}
	a.Assignments = &assignments.Service{DB: db, Catalog: a.Catalog, Events: a.events}
	a.Reports = &reports.Service{DB: db, Catalog: a.Catalog, Children: a.Children, Progress: a.Progress}
	a.Privacy = &privacy.Service{DB: db, Accounts: a.Accounts, Progress: a.Progress, Jobs: a.jobs, Events: a.events}
	a.Recordings = &recordings.Service{DB: db, Catalog: a.Catalog, Media: media.Store{Directory: settings.MediaDirectory}}
	return a, nil
}

// Close flushes the waiting events and tasks, and disconnects from Redis.
func (a *App) Close() error {
	a.events.Close()
	a.jobs.Close()
	return a.broker.Client.Close()
}

// RunWorker runs background tasks until ctx ends.
func (a *App) RunWorker(ctx context.Context) error {
	sender, err := mail.NewSender(a.Config.SMTPURL, "Fanous", a.Config.OperatorEmail)
	if err != nil {
		return err
	}
	worker := jobs.Worker{
		Client: a.jobs,
		Redis:  a.broker.Client,
		Definitions: map[jobs.TaskType]jobs.Definition{
			jobs.SendResetMail: {
				Run:         func(ctx context.Context, id uuid.UUID) error { return a.Accounts.SendResetMail(ctx, sender, id) },
				ListPending: a.Accounts.ListUnsentResets,
			},
			jobs.PurgeDeleted:      {Run: a.Privacy.Purge, ListPending: a.Privacy.ListPendingDeletions},
			jobs.RecomputeProgress: {Run: a.Progress.Recompute},
		},
		DeleteExpired: func(ctx context.Context) error {
			return errors.Join(a.limiter.DeleteExpired(ctx), a.Accounts.DeleteExpiredResets(ctx))
		},
	}
	return worker.Run(ctx)
}

// EnqueueRecomputations queues a replay for every child, and returns their number.
func (a *App) EnqueueRecomputations(ctx context.Context) (childCount int, err error) {
	err = a.Progress.ForEachChild(ctx, func(childID uuid.UUID) error {
		childCount++
		return a.jobs.Enqueue(ctx, jobs.RecomputeProgress, childID)
	})
	return childCount, err
}
