// Package config reads the settings from the environment.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting. docs/operation.md describes each variable.
type Config struct {
	DatabaseURL            string         `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int            `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	RedisURL               string         `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	RedisNamespace         string         `env:"REDIS_NAMESPACE" envDefault:"fanous"`
	HTTPAddress            string         `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL              string         `env:"PUBLIC_URL"`
	AllowedOrigins         []string       `env:"ALLOWED_ORIGINS"`
	TrustedProxies         []AddressRange `env:"TRUSTED_PROXIES"`
	TokenSecret            string         `env:"TOKEN_SECRET"`
	AccessCodeSecret       string         `env:"ACCESS_CODE_SECRET"`
	SMTPURL                string         `env:"SMTP_URL"`
	MediaDirectory         string         `env:"MEDIA_DIRECTORY" envDefault:"media"`
	OperatorName           string         `env:"OPERATOR_NAME"`
	OperatorEmail          string         `env:"OPERATOR_EMAIL"`
	OperatorToken          string         `env:"OPERATOR_TOKEN"`

	// The bcrypt costs are not settings. Access codes cost less because a whole class signs in at
	// once, and their lockout bounds guessing.
	PasswordHashCost   int
	AccessCodeHashCost int
}

// AddressRange is a CIDR range or a single IP address.
type AddressRange struct{ netip.Prefix }

// UnmarshalText implements encoding.TextUnmarshaler.
func (r *AddressRange) UnmarshalText(text []byte) (err error) {
	value := strings.TrimSpace(string(text))
	if address, err := netip.ParseAddr(value); err == nil {
		r.Prefix = netip.PrefixFrom(address, address.BitLen())
		return nil
	}
	r.Prefix, err = netip.ParsePrefix(value)
	return err
}

// Load parses environment, which is in the form of os.Environ.
func Load(environment []string) (Config, error) {
	settings := Config{PasswordHashCost: 12, AccessCodeHashCost: 10}
	if err := env.ParseWithOptions(&settings, env.Options{Environment: env.ToMap(environment)}); err != nil {
		return Config{}, err
	}
	if settings.DatabaseMaxConnections < 2 {
		return Config{}, errors.New("DATABASE_MAX_CONNECTIONS must be at least 2")
	}
	settings.PublicURL = strings.TrimRight(settings.PublicURL, "/")
	for index, origin := range settings.AllowedOrigins {
		settings.AllowedOrigins[index] = strings.TrimRight(strings.TrimSpace(origin), "/")
	}
	return settings, nil
}

// ValidateService checks the settings that serve and worker need, and names every problem at once.
func (c Config) ValidateService() error {
	problems := []error{validateSecret("TOKEN_SECRET", c.TokenSecret), validateSecret("ACCESS_CODE_SECRET", c.AccessCodeSecret)}
	if c.OperatorToken != "" {
		problems = append(problems, validateSecret("OPERATOR_TOKEN", c.OperatorToken))
	}
	publicURL, err := url.Parse(c.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		problems = append(problems, errors.New("PUBLIC_URL must be an absolute http or https URL"))
	}
	if c.OperatorName == "" {
		problems = append(problems, errors.New("OPERATOR_NAME must be set"))
	}
	if _, err := mail.ParseAddress(c.OperatorEmail); err != nil {
		problems = append(problems, errors.New("OPERATOR_EMAIL must be an e-mail address"))
	}
	return errors.Join(problems...)
}

func validateSecret(name, value string) error {
	if len(value) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters; generate it with `openssl rand -hex 32`", name, minSecretLength)
	}
	return nil
}
