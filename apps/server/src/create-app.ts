import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { SwaggerModule } from '@nestjs/swagger';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { AppModule } from './app.module.js';
import { LIMITS } from './common/limits.js';
import { createNestLogger, createRequestLogger } from './common/logging/logger.js';
import type { ServerConfig } from './config/server-config.js';
import { createOpenApiDocument } from './openapi/create-document.js';

const CORS_PREFLIGHT_MAX_AGE_SEC = 7200;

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

  app.use(createRequestLogger(logger));
  // Without this directive removed, Swagger UI cannot load over plain HTTP on a local network.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.enableCors({
    origin: config.corsOrigins,
    exposedHeaders: ['Content-Range', 'Retry-After'],
    maxAge: CORS_PREFLIGHT_MAX_AGE_SEC,
  });
  app.useBodyParser('json', { limit: LIMITS.jsonBodyMaxBytes });

  SwaggerModule.setup('docs', app, () => createOpenApiDocument(app));
  return app;
}
