package learning

import "slices"

// GetDisplayedStreak returns currentStreak, or 0 once a whole date has been missed.
func GetDisplayedStreak(currentStreak int, lastActiveDate *Date, today Date) int {
	if lastActiveDate == nil || today-*lastActiveDate > 1 {
		return 0
	}
	return currentStreak
}

func (p *Progress) recordActiveDate(date Date) {
	index, isKnown := slices.BinarySearch(p.ActiveDates, date)
	if isKnown {
		return
	}
	p.ActiveDates = slices.Insert(p.ActiveDates, index, date)
	switch {
	case p.LastActiveDate == nil || date > *p.LastActiveDate+1:
		p.CurrentStreak = 1
	case date == *p.LastActiveDate+1:
		p.CurrentStreak++
	default:
		// A change of UTC offset can give a later attempt an earlier date.
		p.recountStreaks()
		return
	}
	p.LastActiveDate = &date
	p.LongestStreak = max(p.LongestStreak, p.CurrentStreak)
}

// recountStreaks requires untrimmed ActiveDates. CanAppend ensures that only a replay reaches it.
func (p *Progress) recountStreaks() {
	streak := 0
	for index, date := range p.ActiveDates {
		if index > 0 && date != p.ActiveDates[index-1]+1 {
			streak = 0
		}
		streak++
		p.LongestStreak = max(p.LongestStreak, streak)
	}
	p.CurrentStreak = streak
}
