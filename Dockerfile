# The Deskleaf server, its migrations and its CLI. See docs/deployment.md.

ARG NODE_IMAGE=node:24-bookworm-slim

FROM ${NODE_IMAGE} AS build
WORKDIR /app
COPY apps/server/package.json apps/server/package-lock.json ./
RUN npm ci --no-audit --no-fund
COPY apps/server/tsconfig.json apps/server/tsconfig.build.json ./
COPY apps/server/src ./src
RUN npm run build

FROM ${NODE_IMAGE} AS dependencies
WORKDIR /app
COPY apps/server/package.json apps/server/package-lock.json ./
RUN npm ci --omit=dev --no-audit --no-fund

FROM ${NODE_IMAGE} AS runtime
LABEL org.opencontainers.image.title="Deskleaf server"
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
# npm runs the CLI, and the home directory can be read-only.
ENV npm_config_cache=/tmp/npm npm_config_update_notifier=false
WORKDIR /app
COPY apps/server/package.json ./
COPY --from=dependencies /app/node_modules ./node_modules
COPY apps/server/migrations ./migrations
COPY --from=build /app/dist ./dist
# A new volume takes the owner of the directory that it is mounted on.
RUN install -d -o node -g node /data/files
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --timeout=5s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "dist/main.js"]
