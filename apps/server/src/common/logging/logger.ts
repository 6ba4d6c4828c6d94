import type { IncomingMessage, ServerResponse } from 'node:http';
import type { LoggerService } from '@nestjs/common';
import { type DestinationStream, type Level, type Logger, pino } from 'pino';
import { pinoHttp } from 'pino-http';
import type { ServerConfig } from '../../config/server-config.js';
import { unwrapQueryError } from '../../database/database-errors.js';

/** Keeps row values out of the log: PostgreSQL errors carry them in `detail` and `where`. */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const { name, message, stack, code } = cause as NodeJS.ErrnoException;
  return { type: name, code, message, stack };
}

export function createLogger(config: ServerConfig, destination?: DestinationStream): Logger {
  return pino({ level: config.logLevel, serializers: { err: serializeError } }, destination);
}

/** Logs neither headers nor query strings, since both can carry a session token. */
export function createRequestLogger(logger: Logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: IncomingMessage) => ({
        method: request.method,
        path: request.url?.split('?')[0],
      }),
      res: (response: ServerResponse) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}

/** Routes Nest's `Logger` to pino. Nest passes the logger's context as the last argument. */
export function createNestLogger(logger: Logger): LoggerService {
  const createMethod =
    (level: Level) =>
    (message: unknown, ...parameters: unknown[]) => {
      const context = parameters.at(-1);
      if (message instanceof Error) {
        const cause = serializeError(message);
        logger[level]({ context, err: message }, cause.message);
      } else {
        logger[level]({ context }, String(message));
      }
    };
  return {
    fatal: createMethod('fatal'),
    error: createMethod('error'),
    warn: createMethod('warn'),
    // Nest reports every module and route at its `log` level.
    log: createMethod('debug'),
    debug: createMethod('debug'),
    verbose: createMethod('trace'),
  };
}
