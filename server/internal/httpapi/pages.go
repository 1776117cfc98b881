package httpapi

import (
	"bytes"
	"embed"
	"errors"
	"html/template"
	"net/http"
	"slices"

	"github.com/labstack/echo/v5"
	"golang.org/x/text/language"

	"fanous/server/internal/accounts"
	"fanous/server/internal/api"
)

const (
	privacyPath      = "/privacy"
	maxFormBodyBytes = 4096
	pagePolicy       = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

//go:embed pages/*.gohtml
var pageFiles embed.FS

var pageTemplates = template.Must(template.ParseFS(pageFiles, "pages/*.gohtml"))

// The two lists have the same order, and the first language is the default.
var (
	pageLanguages   = []api.Language{api.LanguageAr, api.LanguageFr, api.LanguageEn}
	languageMatcher = language.NewMatcher([]language.Tag{language.Arabic, language.French, language.English})
)

type resetText struct {
	Title, Label, Help, Submit, TooShort, TooLong string
	DoneTitle, Done, InvalidTitle, Invalid        string
	Unavailable                                   string
}

var resetTexts = map[api.Language]resetText{
	api.LanguageAr: {
		Title: "اختر كلمة مرور جديدة", Label: "كلمة المرور الجديدة", Help: "8 أحرف على الأقل.", Submit: "حفظ كلمة المرور",
		TooShort: "كلمة المرور قصيرة: يلزم 8 أحرف على الأقل.", TooLong: "كلمة المرور طويلة جدًا. اختر كلمة أقصر.",
		DoneTitle: "تم تغيير كلمة المرور", Done: "عُد إلى تطبيق فانوس وسجّل الدخول بكلمة المرور الجديدة.",
		InvalidTitle: "هذا الرابط لم يعد صالحًا", Invalid: "سبق استعماله، أو مرّت عليه أكثر من ساعة، أو أُرسل رابط أحدث منه. اطلب رابطًا جديدًا من تطبيق فانوس.",
		Unavailable: "الخدمة غير متاحة الآن. أعد المحاولة بعد قليل.",
	},
	api.LanguageFr: {
		Title: "Choisissez un nouveau mot de passe", Label: "Nouveau mot de passe", Help: "Au moins 8 caractères.", Submit: "Enregistrer le mot de passe",
		TooShort: "Ce mot de passe est trop court : il faut au moins 8 caractères.", TooLong: "Ce mot de passe est trop long. Choisissez-en un plus court.",
		DoneTitle: "Mot de passe modifié", Done: "Revenez dans l’application Fanous et connectez-vous avec votre nouveau mot de passe.",
		InvalidTitle: "Ce lien n’est plus valable", Invalid: "Il a déjà servi, date de plus d’une heure, ou un lien plus récent a été envoyé. Demandez-en un nouveau dans l’application Fanous.",
		Unavailable: "Le service est indisponible. Réessayez dans un instant.",
	},
	api.LanguageEn: {
		Title: "Choose a new password", Label: "New password", Help: "At least 8 characters.", Submit: "Save password",
		TooShort: "This password is too short: it needs at least 8 characters.", TooLong: "This password is too long. Choose a shorter one.",
		DoneTitle: "Password changed", Done: "Go back to the Fanous app and sign in with your new password.",
		InvalidTitle: "This link no longer works", Invalid: "It has been used, is more than an hour old, or a newer link was sent. Ask for a new one in the Fanous app.",
		Unavailable: "The service is unavailable. Try again in a moment.",
	},
}

type page struct {
	Language api.Language
	Title    string
	// Message is the body of message.gohtml, or the error above the form of reset.gohtml.
	Message string

	Notice        api.PrivacyText
	NoticeVersion string

	Text              resetText
	Token             string
	MinPasswordLength int
}

func (h *handler) showPrivacyPage(c *echo.Context) error {
	pageLanguage := chooseLanguage(c)
	notice := map[api.Language]api.PrivacyText{api.LanguageAr: h.Notice.Ar, api.LanguageFr: h.Notice.Fr, api.LanguageEn: h.Notice.En}[pageLanguage]
	return renderPage(c, http.StatusOK, "privacy.gohtml", page{Language: pageLanguage, Title: notice.Title, Notice: notice, NoticeVersion: h.Notice.Version})
}

func (h *handler) showResetPage(c *echo.Context) error {
	token := c.QueryParam("token")
	return renderResetForm(c, token, h.Accounts.CheckResetToken(c.Request().Context(), token))
}

func (h *handler) submitResetPage(c *echo.Context) error {
	c.Request().Body = http.MaxBytesReader(c.Response(), c.Request().Body, maxFormBodyBytes)
	token := c.FormValue("token")
	if err := h.Accounts.ResetPassword(c.Request().Context(), token, c.FormValue("password")); err != nil {
		return renderResetForm(c, token, err)
	}
	pageLanguage := chooseLanguage(c)
	text := resetTexts[pageLanguage]
	return renderPage(c, http.StatusOK, "message.gohtml", page{Language: pageLanguage, Title: text.DoneTitle, Message: text.Done})
}

// renderResetForm shows the form with the message for err, if any.
func renderResetForm(c *echo.Context, token string, err error) error {
	pageLanguage := chooseLanguage(c)
	text := resetTexts[pageLanguage]
	form := page{Language: pageLanguage, Title: text.Title, Text: text, Token: token, MinPasswordLength: accounts.MinPasswordLength}
	if err == nil {
		return renderPage(c, http.StatusOK, "reset.gohtml", form)
	}
	apiErr := classifyError(err)
	switch apiErr.Code {
	case api.ErrorCodeNotFound:
		return renderPage(c, http.StatusGone, "message.gohtml", page{Language: pageLanguage, Title: text.InvalidTitle, Message: text.Invalid})
	case api.ErrorCodeInvalidRequest:
		form.Message = text.TooShort
	case api.ErrorCodeLimitExceeded:
		form.Message = text.TooLong
	default:
		form.Message = text.Unavailable
	}
	// Returning err after the page is written only logs it.
	return errors.Join(err, renderPage(c, apiErr.StatusCode(), "reset.gohtml", form))
}

// chooseLanguage prefers the lang parameter to the browser's Accept-Language.
func chooseLanguage(c *echo.Context) api.Language {
	if requested := api.Language(c.QueryParam("lang")); slices.Contains(pageLanguages, requested) {
		return requested
	}
	_, index := language.MatchStrings(languageMatcher, c.Request().Header.Get("Accept-Language"))
	return pageLanguages[index]
}

func renderPage(c *echo.Context, status int, name string, data page) error {
	var content bytes.Buffer
	if err := pageTemplates.ExecuteTemplate(&content, name, data); err != nil {
		return err
	}
	c.Response().Header().Set(echo.HeaderContentSecurityPolicy, pagePolicy)
	c.Response().Header().Set(echo.HeaderReferrerPolicy, "no-referrer")
	return c.HTMLBlob(status, content.Bytes())
}
