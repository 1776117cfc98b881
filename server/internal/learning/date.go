package learning

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const (
	secondsPerDay = 24 * 60 * 60
	minYear       = 1970
	maxYear       = 2999
)

// Date is a calendar date without a time zone, as days since 1970-01-01. Its text form is
// yyyy-mm-dd.
type Date int

// DateOf returns the date of instant in the instant's own UTC offset.
func DateOf(instant time.Time) Date {
	year, month, day := instant.Date()
	return Date(time.Date(year, month, day, 0, 0, 0, 0, time.UTC).Unix() / secondsPerDay)
}

// ParseDate reads yyyy-mm-dd with a year from 1970 to 2999.
func ParseDate(text string) (Date, error) {
	instant, err := time.Parse(time.DateOnly, text)
	if err != nil || instant.Year() < minYear || instant.Year() > maxYear {
		return 0, fmt.Errorf("must be a yyyy-mm-dd date with a year from %d to %d", minYear, maxYear)
	}
	return DateOf(instant), nil
}

// Time returns midnight UTC at the start of the date.
func (d Date) Time() time.Time {
	return time.Unix(int64(d)*secondsPerDay, 0).UTC()
}

func (d Date) String() string {
	return d.Time().Format(time.DateOnly)
}

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return d.Time().AppendFormat(make([]byte, 0, len(time.DateOnly)), time.DateOnly), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error {
	return d.Bind(string(text))
}

// Bind sets the date from a query parameter.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return d.Time(), nil
}

// Scan implements sql.Scanner.
func (d *Date) Scan(value any) error {
	instant, isTime := value.(time.Time)
	if !isTime {
		return fmt.Errorf("cannot scan %T into Date", value)
	}
	*d = DateOf(instant)
	return nil
}
