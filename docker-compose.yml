name: deskleaf

x-logging: &logging
  driver: local

x-deskleaf: &deskleaf
  image: deskleaf-server
  pull_policy: never
  env_file: .env
  environment:
    DATABASE_URL: postgres://deskleaf@postgres:5432/deskleaf
    # Outside the URL, so that it needs no escaping.
    PGPASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    TRUST_PROXY: '1'
  volumes:
    - files:/data/files
  init: true
  read_only: true
  tmpfs: /tmp
  cap_drop: [ALL]
  security_opt: ['no-new-privileges:true']
  logging: *logging

x-server: &server
  <<: *deskleaf
  restart: unless-stopped
  # Above SHUTDOWN_TIMEOUT_SEC.
  stop_grace_period: 30s
  depends_on:
    migrate:
      condition: service_completed_successfully

services:
  postgres:
    image: postgres:17-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: deskleaf
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    ports:
      - 127.0.0.1:${POSTGRES_PORT:-5432}:5432
    volumes:
      - database:/var/lib/postgresql/data
    shm_size: 256m
    healthcheck:
      # Over TCP, because the temporary server of the first start listens only on a Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=deskleaf]
      interval: 5s
      retries: 12
    logging: *logging

  migrate:
    <<: *deskleaf
    build: .
    command: [node, dist/database/migrate.js]
    depends_on:
      postgres:
        condition: service_healthy

  # nginx/nginx.conf lists the instances by these names.
  server-1: *server
  server-2: *server

  cli:
    <<: *deskleaf
    profiles: [tools]
    entrypoint: [npm, run, --silent, cli, --]
    healthcheck:
      disable: true

  proxy:
    image: nginxinc/nginx-unprivileged:1.28-alpine
    restart: unless-stopped
    ports:
      - ${HTTPS_PORT:-443}:8443
    volumes:
      - ./nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIRECTORY:?Set it in .env}:/etc/nginx/tls:ro
    ulimits:
      nofile: 65536
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    logging: *logging
    depends_on:
      server-1:
        condition: service_healthy
      server-2:
        condition: service_healthy

volumes:
  database:
  files:
