package quran

import (
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"io/fs"
	"slices"

	"fanous/server/internal/api"
	"fanous/server/internal/media"
)

// Layout is the arrangement of a directory of recordings.
type Layout string

// The values of Layout.
const (
	// LayoutVerse has one file per verse, named SSSAAA.mp3.
	LayoutVerse Layout = "verse"
	// LayoutSurah has one file per surah, SSS.mp3, and its verse timings in SSS.json.
	LayoutSurah Layout = "surah"
)

// AudioSource describes a directory of recordings. Nothing in such a directory states its reading
// or numbering, and some Warsh sets are cut by Hafs verses, so the operator states both.
type AudioSource struct {
	Files     fs.FS
	Layout    Layout
	Reading   api.Reading
	Numbering api.Reading
	Reciter   string
	// BasmalaFile, when set, is played before each surah whose recording lacks the basmala.
	BasmalaFile string
}

// plannedSegment is a stretch of a source file, numbered as in the source.
type plannedSegment struct {
	path    string
	verse   int
	startMs int
	endMs   *int
}

// BuildRecitations validates source, copies its files to store and returns one recitation per surah
// that it holds. A surah may be absent, but not incomplete.
func BuildRecitations(source AudioSource, store media.Store) ([]api.Recitation, error) {
	switch {
	case source.Layout != LayoutVerse && source.Layout != LayoutSurah:
		return nil, fmt.Errorf("layout is %q, expected verse or surah", source.Layout)
	case !source.Reading.Valid() || !source.Numbering.Valid():
		return nil, errors.New("reading and numbering must each be hafs or warsh")
	case source.Reading == api.ReadingHafs && source.Numbering == api.ReadingWarsh:
		return nil, errors.New("a Hafs recording must have Hafs numbering")
	}
	plans := map[int][]plannedSegment{}
	for _, surah := range surahNumbers {
		plan, err := source.planSurah(surah)
		if err != nil {
			return nil, fmt.Errorf("surah %d: %w", surah, err)
		}
		plans[surah] = plan
	}

	var recitations []api.Recitation
	storedFiles := map[string]media.File{}
	for _, surah := range surahNumbers {
		recitation := api.Recitation{Reading: source.Reading, Surah: surah, Reciter: source.Reciter}
		for _, planned := range plans[surah] {
			if _, isStored := storedFiles[planned.path]; !isStored {
				file, err := copyFile(source.Files, planned.path, store)
				if err != nil {
					return nil, fmt.Errorf("%s: %w", planned.path, err)
				}
				storedFiles[planned.path] = file
			}
			recitation.Segments = append(recitation.Segments, source.describeSegment(surah, planned, storedFiles[planned.path]))
		}
		if len(recitation.Segments) > 0 {
			recitations = append(recitations, recitation)
		}
	}
	if len(recitations) == 0 {
		return nil, fmt.Errorf("the directory holds no recording of surah 1 or 78 to 114 in the %s layout", source.Layout)
	}
	return recitations, nil
}

func (s AudioSource) describeSegment(surah int, planned plannedSegment, file media.File) api.RecitationSegment {
	firstVerse, lastVerse := planned.verse, planned.verse
	if s.Reading != s.Numbering {
		firstVerse, lastVerse = mapHafsToWarsh(surah, planned.verse)
	}
	return api.RecitationSegment{
		FirstVerse: firstVerse, LastVerse: lastVerse, URL: file.GetURL(), ByteSize: file.ByteSize,
		StartMs: planned.startMs, EndMs: planned.endMs,
	}
}

func (s AudioSource) planSurah(surah int) (plan []plannedSegment, err error) {
	if s.Layout == LayoutVerse {
		plan, err = s.planVerseFiles(surah)
	} else {
		plan, err = s.planSurahFile(surah)
	}
	if err != nil || len(plan) == 0 {
		return nil, err
	}
	hasOpening := plan[0].verse == basmalaVerse
	switch {
	case hasOpening && !hasUnnumberedBasmala(s.Numbering, surah):
		// Verse 1 is the basmala here, so the opening has no text to highlight.
		return plan[1:], nil
	case !hasOpening && hasUnnumberedBasmala(s.Numbering, surah) && s.BasmalaFile != "":
		return slices.Insert(plan, 0, plannedSegment{path: s.BasmalaFile, verse: basmalaVerse}), nil
	}
	return plan, nil
}

func (s AudioSource) planVerseFiles(surah int) ([]plannedSegment, error) {
	var plan []plannedSegment
	var missingVerses []int
	verseCount := countVerses(s.Numbering, surah)
	for verse := 1; verse <= verseCount; verse++ {
		if path := s.findAudio(fmt.Sprintf("%03d%03d", surah, verse)); path != "" {
			plan = append(plan, plannedSegment{path: path, verse: verse})
		} else {
			missingVerses = append(missingVerses, verse)
		}
	}
	if len(plan) > 0 && len(missingVerses) > 0 {
		return nil, fmt.Errorf("verses %v have no file in %s numbering", missingVerses, s.Numbering)
	}
	if path := s.findAudio(fmt.Sprintf("%03d%03d", surah, verseCount+1)); path != "" {
		return nil, fmt.Errorf("%s is beyond the %d verses of %s numbering", path, verseCount, s.Numbering)
	}
	return plan, nil
}

func (s AudioSource) planSurahFile(surah int) ([]plannedSegment, error) {
	path := s.findAudio(fmt.Sprintf("%03d", surah))
	if path == "" {
		return nil, nil
	}
	content, err := fs.ReadFile(s.Files, fmt.Sprintf("%03d.json", surah))
	if err != nil {
		return nil, err
	}
	timings, err := parseTimings(content, countVerses(s.Numbering, surah))
	return api.MapSlice(timings, func(timing verseTiming) plannedSegment {
		return plannedSegment{path: path, verse: timing.Verse, startMs: timing.StartMs, endMs: &timing.EndMs}
	}), err
}

// findAudio returns the file with the given base name, or "".
func (s AudioSource) findAudio(baseName string) string {
	for _, extension := range []string{".mp3", ".m4a", ".wav"} {
		if _, err := fs.Stat(s.Files, baseName+extension); err == nil {
			return baseName + extension
		}
	}
	return ""
}

type verseTiming struct {
	Verse   int `json:"ayah"`
	StartMs int `json:"start_time"`
	EndMs   int `json:"end_time"`
}

// parseTimings requires each verse once, and optionally verse 0, in intervals that are not empty and
// do not overlap.
func parseTimings(content []byte, verseCount int) ([]verseTiming, error) {
	var timings []verseTiming
	if err := json.Unmarshal(content, &timings); err != nil {
		return nil, fmt.Errorf("timings: %w", err)
	}
	slices.SortStableFunc(timings, func(a, b verseTiming) int { return cmp.Compare(a.Verse, b.Verse) })
	expectedVerse, previousEndMs := 1, 0
	if len(timings) > 0 && timings[0].Verse == basmalaVerse {
		expectedVerse = basmalaVerse
	}
	for _, timing := range timings {
		switch {
		case timing.Verse != expectedVerse:
			return nil, fmt.Errorf("timings list verse %d where verse %d is expected", timing.Verse, expectedVerse)
		case timing.EndMs <= timing.StartMs:
			return nil, fmt.Errorf("the interval of verse %d is empty", timing.Verse)
		case timing.StartMs < previousEndMs:
			return nil, fmt.Errorf("the interval of verse %d starts at %d ms, before %d ms", timing.Verse, timing.StartMs, previousEndMs)
		}
		expectedVerse, previousEndMs = expectedVerse+1, timing.EndMs
	}
	if expectedVerse-1 != verseCount {
		return nil, fmt.Errorf("timings end at verse %d, expected %d; check the numbering", expectedVerse-1, verseCount)
	}
	return timings, nil
}

func copyFile(files fs.FS, path string, store media.Store) (media.File, error) {
	content, err := files.Open(path)
	if err != nil {
		return media.File{}, err
	}
	defer content.Close()
	return store.Save(content)
}
