import { exitWithError } from './common/exit-with-error.js';
import { createLogger } from './common/logging/logger.js';
import { loadConfig } from './config/server-config.js';
import { createApp } from './create-app.js';

async function startServer(): Promise<void> {
  const config = loadConfig();
  const logger = createLogger(config);
  const app = await createApp(config, logger);
  app.enableShutdownHooks();

  await app.listen(config.port, config.host).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${config.port} is in use. Stop the process that uses it, or set PORT.`);
  });
  logger.info({ url: await app.getUrl() }, 'Deskleaf server is listening');
}

await startServer().catch(exitWithError);
