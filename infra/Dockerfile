FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm run build && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4280 DATA_DIR=/data
WORKDIR /app
COPY --from=build /tmp/dog-walking-buddy-*.tgz /tmp/
RUN npm install /tmp/dog-walking-buddy-*.tgz && npm cache clean --force && install -d -o node -g node /data
USER node
EXPOSE 4280
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch('http://127.0.0.1:4280/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["node_modules/.bin/dog-walking-buddy"]
