import type { IncomingMessage, Server } from 'node:http';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import type { NextFunction, Request, Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { AppModule } from './app.module.js';
import { API_VERSION_HEADER, checkApiVersion } from './common/api-version.js';
import { LIMITS } from './common/limits.js';
import { createNestLogger, createRequestLogger } from './common/logging/logger.js';
import { serializePipelinedRequests } from './common/serialize-pipelined-requests.js';
import { addVersion1Texts } from './common/version-1-texts.js';
import type { ServerConfig } from './config/server-config.js';
import { createOpenApiDocument } from './openapi/create-document.js';

const CORS_PREFLIGHT_MAX_AGE_SEC = 7200;
// Above a proxy's usual 60 s, so the proxy never sends a request on a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** An upload chunk stays a stream even when its Content-Type is application/json. */
function hasJsonBody(request: IncomingMessage): boolean {
  return !/^\/files\//i.test((request as Request).path);
}

/** iOS and Android keep responses in one disk cache, which the accounts of a device would share. */
function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function limitConnections(httpServer: Server): void {
  httpServer.requestTimeout = LIMITS.requestTimeoutMin * 60_000;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.timeout = LIMITS.connectionIdleTimeoutSec * 1000;
  httpServer.maxConnections = LIMITS.instanceMaxConnections;
}

export async function createApp(
  config: ServerConfig,
  logger: Logger,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(() => config),
    {
      // The caller reports start-up errors, as one line.
      logger: false,
      abortOnError: false,
      bodyParser: false,
    },
  );
  app.useLogger(createNestLogger(logger));
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(serializePipelinedRequests);
  app.use(createRequestLogger(logger));
  // Without this directive removed, Swagger UI cannot load over plain HTTP on a local network.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(forbidCaching);
  app.enableCors({
    origin: config.corsOrigins,
    exposedHeaders: ['Content-Range', 'Retry-After', API_VERSION_HEADER],
    maxAge: CORS_PREFLIGHT_MAX_AGE_SEC,
  });
  app.use(checkApiVersion);
  app.use(addVersion1Texts);
  app.useBodyParser('json', { limit: LIMITS.jsonBodyMaxBytes, type: hasJsonBody });
  limitConnections(app.getHttpServer());

  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app));
  return app;
}
