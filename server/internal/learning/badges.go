package learning

import "time"

// Badge is earned once the measure named by CriteriaType reaches Threshold.
type Badge struct {
	Key          string
	CriteriaType string
	Threshold    int
}

func (p *Progress) awardBadges(badges []Badge, earnedAt time.Time) {
	masteredSkillCount := p.SumSkills().MasteredSkillCount
	for _, badge := range badges {
		var value int
		switch badge.CriteriaType {
		case "points":
			value = p.Points
		case "streak":
			value = p.LongestStreak
		case "mastered_skills":
			value = masteredSkillCount
		case "stories_read":
			value = len(p.StoryIDs)
		}
		if _, isEarned := p.Badges[badge.Key]; !isEarned && value >= badge.Threshold {
			p.Badges[badge.Key] = earnedAt
		}
	}
}
