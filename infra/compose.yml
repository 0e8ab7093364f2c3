name: dog-walking-buddy

x-storage: &storage
  DATABASE_URL: postgres://buddy:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/buddy
  DATA_DIR: /data

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      SITE_ADDRESS: ${SITE_ADDRESS:?Set SITE_ADDRESS in .env}
    volumes: ['./Caddyfile:/etc/caddy/Caddyfile:ro', 'certificates:/data']
    depends_on: [app]

  app:
    build: { context: .., dockerfile: infra/Dockerfile }
    restart: unless-stopped
    init: true
    stop_grace_period: 15s
    env_file: .env
    environment:
      <<: *storage
      # The app publishes no port, so the only private address that can call it is the proxy's.
      TRUSTED_PROXIES: uniquelocal
      # Without a mail server, sign-in codes would be printed to the log.
      SMTP_URL: ${SMTP_URL:?Set SMTP_URL in .env}
    volumes: ['photos:/data']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: &postgres postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: buddy
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=buddy]
      interval: 5s

  # For backup.sh and restore.sh. It starts only through `docker compose run`.
  tools:
    image: *postgres
    profiles: [tools]
    environment: *storage
    working_dir: /infra
    volumes: ['.:/infra', 'photos:/data']
    depends_on:
      database: { condition: service_healthy }

volumes:
  certificates:
  database:
  photos:
