// Package quran imports and serves the operator's Warsh text and recitations, for Al-Fatiha and
// surahs 78 to 114. The Hafs text is part of the catalog.
package quran

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"fanous/server/internal/api"
)

// basmalaVerse numbers the basmala where it is not a verse.
const basmalaVerse = 0

var hafsVerseCounts = map[int]int{
	1: 7, 78: 40, 79: 46, 80: 42, 81: 29, 82: 19, 83: 36, 84: 25, 85: 22, 86: 17, 87: 19, 88: 26, 89: 30,
	90: 20, 91: 15, 92: 21, 93: 11, 94: 8, 95: 8, 96: 19, 97: 5, 98: 8, 99: 8, 100: 11, 101: 11, 102: 8,
	103: 3, 104: 9, 105: 5, 106: 4, 107: 7, 108: 3, 109: 6, 110: 3, 111: 5, 112: 4, 113: 5, 114: 6,
}

var surahNumbers = slices.Sorted(maps.Keys(hafsVerseCounts))

type verseReference struct{ surah, verse int }

// The differences between the two numberings, by Hafs verse. Every other verse only shifts.
var (
	// Each of these is two verses in Warsh.
	splitVerses = []verseReference{{1, 7}, {89, 15}, {89, 16}, {89, 23}, {96, 15}, {99, 6}, {103, 3}, {106, 4}}
	// Each of these continues the previous verse in Warsh. 1:1 is the unnumbered basmala.
	mergedVerses = []verseReference{{1, 1}, {79, 38}, {89, 30}, {101, 2}, {103, 2}, {107, 7}}
)

// mapHafsToWarsh returns the first and last Warsh verse that a Hafs verse overlaps.
func mapHafsToWarsh(surah, hafsVerse int) (firstVerse, lastVerse int) {
	for verse := 1; verse <= hafsVerse; verse++ {
		firstVerse = lastVerse + 1
		if slices.Contains(mergedVerses, verseReference{surah, verse}) {
			firstVerse = lastVerse
		}
		lastVerse = firstVerse
		if slices.Contains(splitVerses, verseReference{surah, verse}) {
			lastVerse++
		}
	}
	return firstVerse, lastVerse
}

// countVerses returns 0 for a surah outside the selection.
func countVerses(numbering api.Reading, surah int) int {
	if numbering == api.ReadingHafs {
		return hafsVerseCounts[surah]
	}
	_, lastVerse := mapHafsToWarsh(surah, hafsVerseCounts[surah])
	return lastVerse
}

// hasUnnumberedBasmala is false only for Al-Fatiha in Hafs, where the basmala is verse 1.
func hasUnnumberedBasmala(numbering api.Reading, surah int) bool {
	return surah != 1 || numbering == api.ReadingWarsh
}

// VerseTarget identifies the verse of an uploaded recording.
type VerseTarget struct {
	Reading      api.Reading
	Surah, Verse int
}

// ParseVerseTarget reads quran/<reading>/<surah>/<verse>, and reports whether that verse exists.
func ParseVerseTarget(targetID string) (target VerseTarget, exists bool) {
	_, err := fmt.Sscanf(strings.ReplaceAll(targetID, "/", " "), "quran %s %d %d", &target.Reading, &target.Surah, &target.Verse)
	isCanonical := err == nil && targetID == fmt.Sprintf("quran/%s/%d/%d", target.Reading, target.Surah, target.Verse)
	if !isCanonical || !target.Reading.Valid() || hafsVerseCounts[target.Surah] == 0 {
		return target, false
	}
	if target.Verse == basmalaVerse {
		return target, hasUnnumberedBasmala(target.Reading, target.Surah)
	}
	return target, target.Verse > 0 && target.Verse <= countVerses(target.Reading, target.Surah)
}
