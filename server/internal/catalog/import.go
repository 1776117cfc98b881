package catalog

import (
	"context"
	"fmt"
	"io/fs"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fanous/server/internal/api"
)

const insertBatchSize = 2000

// entryRow is a row of subjects, skills, badges or activities.
type entryRow[T any] struct {
	ID         string
	Position   int
	Definition T `gorm:"serializer:json"`
	Retired    bool
}

// Import loads a content build in one transaction. Entries that the build lacks are retired, and
// activities whose file is unchanged are not read again.
func Import(ctx context.Context, db *gorm.DB, build fs.FS) (*Manifest, error) {
	content, err := fs.ReadFile(build, "catalog.json")
	if err != nil {
		return nil, err
	}
	manifest, err := ParseManifest(content)
	if err != nil {
		return nil, fmt.Errorf("catalog.json: %w", err)
	}
	summaries := api.MapSlice(manifest.Activities, func(activity ManifestActivity) api.ActivitySummary {
		return activity.ActivitySummary
	})
	return manifest, db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The row lock also serializes concurrent imports.
		if err := tx.Exec("UPDATE catalog_revision SET revision = revision + 1").Error; err != nil {
			return err
		}
		if err := replaceEntries(tx, "subjects", manifest.Subjects, func(entry api.Subject) string { return entry.ID }); err != nil {
			return err
		}
		if err := replaceEntries(tx, "skills", manifest.Skills, func(entry api.Skill) string { return entry.ID }); err != nil {
			return err
		}
		if err := replaceEntries(tx, "badges", manifest.Badges, func(entry api.Badge) string { return entry.ID }); err != nil {
			return err
		}
		if err := replaceEntries(tx, "activities", summaries, func(entry api.ActivitySummary) string { return entry.ID }); err != nil {
			return err
		}
		return importActivityContents(tx, build, manifest.Activities)
	})
}

func replaceEntries[T any](tx *gorm.DB, table string, entries []T, getID func(T) string) error {
	if err := tx.Table(table).Where("NOT retired").Update("retired", true).Error; err != nil {
		return err
	}
	rows := make([]entryRow[T], len(entries))
	for position, entry := range entries {
		rows[position] = entryRow[T]{ID: getID(entry), Position: position, Definition: entry}
	}
	return tx.Table(table).Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, insertBatchSize).Error
}

type activityFile struct {
	ActivityID  string `gorm:"primaryKey"`
	ContentHash string
	GzipContent []byte
}

func importActivityContents(tx *gorm.DB, build fs.FS, activities []ManifestActivity) error {
	var storedFiles []activityFile
	if err := tx.Select("activity_id", "content_hash").Find(&storedFiles).Error; err != nil {
		return err
	}
	storedHashes := map[string]string{}
	for _, file := range storedFiles {
		storedHashes[file.ActivityID] = file.ContentHash
	}

	var items []Item
	for _, activity := range activities {
		if activity.ContentHash != nil {
			if storedHash, isStored := storedHashes[activity.ID]; isStored && storedHash == *activity.ContentHash {
				continue
			}
			if err := importActivityFile(tx, build, activity.ID, *activity.ContentHash); err != nil {
				return err
			}
		}
		for _, item := range activity.Items {
			item.ActivityID, item.OptionTexts = activity.ID, api.EmptyIfNil(item.OptionTexts)
			items = append(items, item)
		}
	}
	// An item's id changes with its prompt, options or answer, so a stored row is never updated.
	return tx.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(items, insertBatchSize).Error
}

func importActivityFile(tx *gorm.DB, build fs.FS, activityID, expectedHash string) error {
	path := "activities/" + activityID + ".json"
	content, err := fs.ReadFile(build, path)
	if err != nil {
		return err
	}
	document, err := NewDocument(content)
	if err != nil {
		return err
	}
	if document.ContentHash != expectedHash {
		return fmt.Errorf("%s has SHA-256 %s, but catalog.json lists %s", path, document.ContentHash, expectedHash)
	}
	file := activityFile{ActivityID: activityID, ContentHash: document.ContentHash, GzipContent: document.GzipContent}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&file).Error
}
