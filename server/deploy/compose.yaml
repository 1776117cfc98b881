# One machine, with HTTPS. docs/operation.md has the steps.
name: fanous

x-fanous: &fanous
  build: ..
  environment:
    DATABASE_URL: postgres://fanous:${POSTGRES_PASSWORD:?}@postgres/fanous?sslmode=disable
    REDIS_URL: redis://redis:6379
    PUBLIC_URL: https://${DOMAIN:?}
    TRUSTED_PROXIES: 172.28.0.0/24
    TOKEN_SECRET: ${TOKEN_SECRET:?}
    ACCESS_CODE_SECRET: ${ACCESS_CODE_SECRET:?}
    SMTP_URL: ${SMTP_URL:?}
    OPERATOR_NAME: ${OPERATOR_NAME:?}
    OPERATOR_EMAIL: ${OPERATOR_EMAIL:?}
    OPERATOR_TOKEN: ${OPERATOR_TOKEN:-}
  volumes:
    - media:/var/lib/fanous/media
    - ../../content/build:/catalog:ro
  restart: unless-stopped
  stop_grace_period: 35s
  depends_on:
    import-catalog: { condition: service_completed_successfully }

services:
  migrate:
    <<: *fanous
    command: [migrate]
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  import-catalog:
    <<: *fanous
    command: [import-catalog, /catalog]
    restart: 'no'
    depends_on:
      migrate: { condition: service_completed_successfully }

  server:
    <<: *fanous
    command: [serve]

  worker:
    <<: *fanous
    command: [worker]

  proxy:
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped

  postgres:
    image: postgres:15
    environment:
      POSTGRES_USER: fanous
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    # Without this, the log of a failed statement can hold a row's values.
    command: [postgres, -c, log_error_verbosity=terse]
    healthcheck:
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, fanous]
      interval: 2s
      retries: 30
    volumes: ['database:/var/lib/postgresql/data']
    restart: unless-stopped

  # Redis holds nothing that PostgreSQL cannot restore, so it has no volume.
  redis:
    image: redis:7
    command: [redis-server, --save, '']
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: 172.28.0.0/24 }]

volumes:
  database:
  media:
  certificates:
