FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /fanous ./cmd/fanous && mkdir /empty

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /fanous /usr/local/bin/fanous
# A new volume takes this directory's owner.
COPY --from=build --chown=nonroot:nonroot /empty /var/lib/fanous/media
ENV HTTP_ADDRESS=:8080 MEDIA_DIRECTORY=/var/lib/fanous/media
EXPOSE 8080
ENTRYPOINT ["fanous"]
CMD ["serve"]
