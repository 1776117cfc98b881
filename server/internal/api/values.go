package api

import (
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// NormalizeName returns name in NFC, with single spaces and without control characters or
// direction marks. It fails when nothing visible is left or the result exceeds maxLength.
func NormalizeName(field, name string, maxLength int) (string, error) {
	name = strings.Map(func(character rune) rune {
		isInvisible := unicode.In(character, unicode.Cc, unicode.Bidi_Control) ||
			character == '\u200b' || character == '\ufeff'
		if isInvisible && !unicode.IsSpace(character) {
			return -1
		}
		return character
	}, name)
	name = norm.NFC.String(strings.Join(strings.Fields(name), " "))
	if strings.TrimFunc(name, func(character rune) bool { return unicode.In(character, unicode.Cf, unicode.Zs) }) == "" {
		return "", NewInvalidFieldError(field, "must not be blank")
	}
	if utf8.RuneCountInString(name) > maxLength {
		return "", NewLimitError(field, maxLength, "characters")
	}
	return name, nil
}

// MapSlice converts each element. The result is never nil, so it is encoded as a JSON array.
func MapSlice[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}

// EmptyIfNil returns a slice that is encoded as a JSON array and never as null.
func EmptyIfNil[T any](elements []T) []T {
	if elements == nil {
		return []T{}
	}
	return elements
}

// ValueOr returns the value of an optional field, or defaultValue when it is absent.
func ValueOr[T any](optional *T, defaultValue T) T {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

// IsStorableText reports whether PostgreSQL accepts text.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
