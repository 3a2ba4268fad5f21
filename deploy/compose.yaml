# DOMAIN=app.clinic.example POSTGRES_PASSWORD=… docker compose -f deploy/compose.yaml up -d
services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to server:8100
    ports: ['80:80', '443:443']
    volumes: [certificates:/data]
    restart: unless-stopped

  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      TLS_PROXY: 172.30.0.0/24
      # A shared socket, so the database needs no network and no certificate.
      DATABASE_URL: postgresql://practice:${POSTGRES_PASSWORD:?}@localhost/practice?host=/run/postgresql
      BACKUP_DIR: /data/backups
    volumes: [data:/data, socket:/run/postgresql]
    depends_on: { database: { condition: service_healthy } }
    stop_grace_period: 60s
    restart: unless-stopped

  database:
    image: postgres:17
    # Errors quote the values at fault, which would put patient data in the log.
    command: postgres -c log_min_messages=log -c log_min_error_statement=panic -c log_error_verbosity=terse
    environment:
      POSTGRES_USER: practice
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      POSTGRES_INITDB_ARGS: --data-checksums --auth-local=scram-sha-256
    network_mode: none
    volumes: [database:/var/lib/postgresql/data, socket:/var/run/postgresql]
    # The image's first-start server takes no TCP connections, so this waits for the real one.
    healthcheck: { test: pg_isready -h 127.0.0.1, interval: 2s, retries: 30 }
    restart: unless-stopped

networks:
  default: { ipam: { config: [subnet: 172.30.0.0/24] } }

volumes: { certificates: {}, data: {}, database: {}, socket: {} }
