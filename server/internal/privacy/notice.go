package privacy

import (
	_ "embed"
	"encoding/json"
	"strings"

	"fanous/server/internal/api"
)

// noticeJSON has the placeholders {operatorName} and {operatorEmail}. Change its version whenever
// its meaning changes: each account stores the version to which it consented.
//
//go:embed notice.json
var noticeJSON []byte

// LoadNotice returns the privacy notice with the operator's name and contact address.
func LoadNotice(operatorName, operatorEmail string) (notice api.PrivacyNotice, err error) {
	if err := json.Unmarshal(noticeJSON, &notice); err != nil {
		return notice, err
	}
	replacer := strings.NewReplacer("{operatorName}", operatorName, "{operatorEmail}", operatorEmail)
	for _, text := range []api.PrivacyText{notice.Ar, notice.Fr, notice.En} {
		for index, section := range text.Sections {
			text.Sections[index].Paragraphs = api.MapSlice(section.Paragraphs, replacer.Replace)
		}
	}
	return notice, nil
}
