package httpapi

import (
	"net/http"
	"strings"
	"time"

	"github.com/labstack/echo/v5"

	"fanous/server/internal/api"
	"fanous/server/internal/catalog"
	"fanous/server/internal/media"
)

// multipartOverheadBytes allows for the boundaries, the part headers and targetId.
const multipartOverheadBytes = 64 << 10

func (h *handler) GetCatalogIndex(c *echo.Context) error {
	snapshot, err := h.Catalog.GetSnapshot(c.Request().Context())
	if err != nil {
		return err
	}
	return respondWithDocument(c, snapshot.IndexDocument)
}

func (h *handler) ListSubjects(c *echo.Context, params api.ListSubjectsParams) error {
	snapshot, err := h.Catalog.GetSnapshot(c.Request().Context())
	if err != nil {
		return err
	}
	subjects := snapshot.Index.Subjects
	if params.Grade != nil {
		subjects = snapshot.ListSubjects(*params.Grade)
	}
	return c.JSON(http.StatusOK, api.SubjectList{Subjects: subjects})
}

func (h *handler) GetActivityFile(c *echo.Context, activityID api.CatalogID) error {
	document, err := h.Catalog.GetActivityFile(c.Request().Context(), activityID)
	if err != nil {
		return err
	}
	return respondWithDocument(c, document)
}

func (h *handler) ListRecordings(c *echo.Context) error {
	documents, err := h.Recordings.GetDocuments(c.Request().Context())
	if err != nil {
		return err
	}
	return respondWithDocument(c, documents.Recordings)
}

func (h *handler) GetQuran(c *echo.Context) error {
	documents, err := h.Recordings.GetDocuments(c.Request().Context())
	if err != nil {
		return err
	}
	return respondWithDocument(c, documents.Quran)
}

func (h *handler) UploadRecording(c *echo.Context) error {
	request := c.Request()
	request.Body = http.MaxBytesReader(c.Response(), request.Body, media.MaxFileBytes+multipartOverheadBytes)
	header, err := c.FormFile("file")
	if err != nil {
		return describeReadError(err, "file", media.MaxFileBytes)
	}
	content, err := header.Open()
	if err != nil {
		return err
	}
	defer content.Close()
	recording, err := h.Recordings.Upload(request.Context(), strings.TrimSpace(c.FormValue("targetId")), content)
	return respond(c, http.StatusCreated, recording, err)
}

func (h *handler) GetMediaFile(c *echo.Context, fileName string) error {
	file, contentType, err := h.Recordings.Media.Open(fileName)
	if err != nil {
		return err
	}
	defer file.Close()
	header := c.Response().Header()
	header.Set(echo.HeaderContentType, contentType)
	header.Set(echo.HeaderCacheControl, "public, max-age=31536000, immutable")
	header.Set("ETag", `"`+fileName+`"`)
	http.ServeContent(c.Response(), c.Request(), fileName, time.Time{}, file)
	return nil
}

func respondWithDocument(c *echo.Context, document catalog.Document) error {
	etag, header := `"`+document.ContentHash+`"`, c.Response().Header()
	header.Set("ETag", etag)
	header.Set(echo.HeaderCacheControl, "public, no-cache")
	header.Add(echo.HeaderVary, echo.HeaderAcceptEncoding)
	if strings.Contains(c.Request().Header.Get("If-None-Match"), etag) {
		return c.NoContent(http.StatusNotModified)
	}
	if strings.Contains(c.Request().Header.Get(echo.HeaderAcceptEncoding), "gzip") {
		header.Set(echo.HeaderContentEncoding, "gzip")
		return c.JSONBlob(http.StatusOK, document.GzipContent)
	}
	content, err := document.Open()
	if err != nil {
		return err
	}
	return c.Stream(http.StatusOK, echo.MIMEApplicationJSON, content)
}
