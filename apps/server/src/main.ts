import type { INestApplication } from '@nestjs/common';
import { once } from 'es-toolkit';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { exitWithError } from './common/exit-with-error.js';
import { createLogger } from './common/logging/logger.js';
import { loadConfig } from './config/server-config.js';
import { createApp } from './create-app.js';
import { assertMigrationsApplied } from './database/apply-migrations.js';

/** Waits for the requests in flight. Clients repeat or resume those that exceed `timeoutSec`. */
async function stopServer(app: INestApplication, logger: Logger, timeoutSec: number) {
  logger.info('Deskleaf server is stopping');
  setTimeout(() => {
    logger.warn(`Closing the connections that are still open after ${timeoutSec} s`);
    process.exit(0);
  }, timeoutSec * 1000);
  await app.close();
  process.exit(0);
}

async function startServer(): Promise<void> {
  const config = loadConfig();
  const logger = createLogger(config);
  const app = await createApp(config, logger);
  await app.init();
  await assertMigrationsApplied(app.get(Pool));

  // The listeners stay: npm forwards Ctrl-C a second time, which must not end the shutdown.
  const handleSignal = once(() => {
    stopServer(app, logger, config.shutdownTimeoutSec).catch(exitWithError);
  });
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);

  await app.listen(config.port, config.host).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.port} is in use. Stop the process that uses it, or set PORT.`);
  });
  logger.info({ url: await app.getUrl() }, 'Deskleaf server is listening');
}

await startServer().catch(exitWithError);
