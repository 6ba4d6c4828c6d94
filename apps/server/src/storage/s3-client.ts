import type { IncomingMessage } from 'node:http';
import { S3Client } from '@aws-sdk/client-s3';
import { noop } from 'es-toolkit';
import type { S3Config } from '../config/storage-config.js';
import { setReadTimeout } from './read-timeout.js';

const CONNECTION_TIMEOUT_MS = 5000;
const RESPONSE_TIMEOUT_MS = 30_000;
const READ_TIMEOUT_MS = 30_000;
// A download holds its socket until the client has read it, so slow clients would exhaust a bounded pool.
const AGENT_OPTIONS = { maxSockets: Infinity };

/** Covers downloads, and the XML bodies that the SDK reads itself. */
function limitBodyReads(client: S3Client, timeoutMs: number): void {
  client.middlewareStack.add(
    (next) => async (request) => {
      const result = await next(request);
      setReadTimeout((result.response as { body: IncomingMessage }).body, timeoutMs);
      return result;
    },
    // The last middleware, so it receives the response before any other reads the body.
    { step: 'deserialize', priority: 'low' },
  );
}

/** Takes every setting from `config`, so the SDK never queries an instance metadata service. */
export function createS3Client(
  { endpoint, region, credentials }: S3Config,
  readTimeoutMs = READ_TIMEOUT_MS,
): S3Client {
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    defaultsMode: 'standard',
    // Many S3-compatible stores lack bucket subdomains, trailing checksums or 100 Continue.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    expectContinueHeader: false,
    // Without a logger, the SDK writes a warning to the console for every interrupted upload.
    logger: { debug: noop, info: noop, warn: noop, error: noop },
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // Ends at the response's headers, so it does not limit the duration of a download.
      requestTimeout: RESPONSE_TIMEOUT_MS,
      throwOnRequestTimeout: true,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
  limitBodyReads(client, readTimeoutMs);
  return client;
}
