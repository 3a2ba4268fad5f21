FROM node:24-trixie-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm prune --omit=dev --ignore-scripts

FROM node:24-trixie-slim
# For pg_dump and pg_restore, which must be no older than the database.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
WORKDIR /app
COPY --from=build /source/package.json ./
COPY --from=build /source/node_modules node_modules
COPY --from=build /source/dist dist
COPY --from=build /source/server/db/migrations server/db/migrations
RUN install -d -o node -g node -m 700 /data \
  && chmod +x dist/cli.js && ln -s /app/dist/cli.js /usr/local/bin/practice-platform
ENV DATA_DIR=/data HOST=0.0.0.0
USER node
VOLUME /data
EXPOSE 8100
ENTRYPOINT ["practice-platform"]
CMD ["serve"]
