package catalog

import (
	"context"
	"database/sql"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm"

	"fanous/server/internal/api"
	"fanous/server/internal/database"
)

const revisionCheckInterval = time.Second

// Store caches the catalog and reloads it after an import.
type Store struct {
	DB *gorm.DB

	reloadMutex sync.Mutex
	snapshot    atomic.Pointer[Snapshot]
	// nextCheck is in Unix nanoseconds.
	nextCheck atomic.Int64
}

// GetSnapshot returns the cached catalog. Once a second, one caller checks for a newer revision.
func (s *Store) GetSnapshot(ctx context.Context) (*Snapshot, error) {
	snapshot, nextCheck, now := s.snapshot.Load(), s.nextCheck.Load(), time.Now()
	isCheckDue := now.UnixNano() >= nextCheck &&
		s.nextCheck.CompareAndSwap(nextCheck, now.Add(revisionCheckInterval).UnixNano())
	if snapshot == nil || isCheckDue {
		return s.GetLatestSnapshot(ctx)
	}
	return snapshot, nil
}

// GetLatestSnapshot returns the catalog as of the last committed import.
func (s *Store) GetLatestSnapshot(ctx context.Context) (*Snapshot, error) {
	revision, err := loadRevision(s.DB.WithContext(ctx))
	if err != nil {
		return nil, err
	}
	s.reloadMutex.Lock()
	defer s.reloadMutex.Unlock()
	if snapshot := s.snapshot.Load(); snapshot != nil && snapshot.revision >= revision {
		return snapshot, nil
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		revision, err := loadRevision(tx)
		if err != nil {
			return err
		}
		snapshot, err := loadSnapshot(tx, revision)
		if err == nil {
			s.snapshot.Store(snapshot)
		}
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return s.snapshot.Load(), err
}

func loadRevision(db *gorm.DB) (revision int64, err error) {
	err = db.Raw("SELECT revision FROM catalog_revision").Scan(&revision).Error
	return revision, err
}

// GetActivityFile returns an activity's compiled file, or not_found.
func (s *Store) GetActivityFile(ctx context.Context, activityID string) (Document, error) {
	var file activityFile
	err := database.RequireRow(s.DB.WithContext(ctx).Where("activity_id = ?", activityID).Find(&file), "activity file")
	return Document{ContentHash: file.ContentHash, GzipContent: file.GzipContent}, err
}

// FindItems returns the items with the given ids, by id.
func (s *Store) FindItems(ctx context.Context, itemIDs []string) (map[string]Item, error) {
	var items []Item
	if err := s.DB.WithContext(ctx).Where("id = ANY(?)", database.Array(itemIDs)).Order("activity_id").Find(&items).Error; err != nil {
		return nil, err
	}
	itemsByID := make(map[string]Item, len(items))
	for _, item := range items {
		itemsByID[item.ID] = item
	}
	return itemsByID, nil
}

// ReportItem records a child's report. A repeated report changes nothing.
func (s *Store) ReportItem(ctx context.Context, childID api.ID, report api.ItemReport) error {
	items, err := s.FindItems(ctx, []string{report.ItemID})
	if err != nil {
		return err
	}
	if len(items) == 0 {
		return api.NewFieldError(api.ErrorCodeNotFound, "itemId", "is not in the catalog")
	}
	return s.DB.WithContext(ctx).Exec(
		"INSERT INTO item_reports (child_id, item_id, reason) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		childID, report.ItemID, report.Reason).Error
}

// ItemReportCount is the number of children who reported an item for one reason.
type ItemReportCount struct {
	ItemID      string
	ActivityID  string
	Reason      string
	ReportCount int
	PromptText  string
}

// ListItemReports returns the reported items, most reported first.
func (s *Store) ListItemReports(ctx context.Context) (counts []ItemReportCount, err error) {
	err = s.DB.WithContext(ctx).Raw(`
		SELECT item_id, activity_id, reason, count(*) AS report_count, prompt_text
		FROM item_reports JOIN items ON items.id = item_id
		GROUP BY item_id, activity_id, reason, prompt_text
		ORDER BY report_count DESC, item_id, reason`).Scan(&counts).Error
	return counts, err
}
