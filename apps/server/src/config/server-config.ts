import { isIPv4 } from 'node:net';
import { z } from 'zod';
import { LIMITS } from '../common/limits.js';
import { normalizeCode } from '../common/normalize-code.js';
import { createConfigError, parseEnvironment } from './parse-environment.js';
import { loadStorageConfig, type StorageConfig } from './storage-config.js';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

/** The validated environment. Abstract so that it can serve as its own injection token. */
export abstract class ServerConfig {
  abstract readonly databaseUrl: string;
  abstract readonly host: string;
  abstract readonly port: number;
  abstract readonly storage: StorageConfig;
  abstract readonly corsOrigins: string[];
  abstract readonly logLevel: (typeof LOG_LEVELS)[number];
  abstract readonly trustedProxyCount: number;
  abstract readonly shutdownTimeoutSec: number;
  abstract readonly studentSharedMessagesPerMinute: number;
  abstract readonly mail?: { smtpUrl: string; from: string };
  /** Normalized like a typed code. */
  abstract readonly teacherSignUpCode?: string;
  /** Teachers sign up without a code even after a roster import, unless `teacherSignUpCode` is set. */
  abstract readonly isTeacherSignUpOpen: boolean;
}

const databaseSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/database',
  }),
});

const environmentSchema = databaseSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  CORS_ORIGINS: z
    .string()
    .default('')
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin))),
  LOG_LEVEL: z.enum(LOG_LEVELS).default('info'),
  TRUST_PROXY: z.coerce
    .number({ error: 'must be the number of reverse proxies in front of the server' })
    .int()
    .min(0)
    .default(0),
  SHUTDOWN_TIMEOUT_SEC: z.coerce.number().int().min(1).max(3600).default(25),
  STUDENT_SHARED_MESSAGES_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.studentMaxMessagesPerMinute)
    .default(LIMITS.studentDefaultSharedMessagesPerMinute),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be a URL such as smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z.string().includes('@', { error: 'must be an email address' }).optional(),
  TEACHER_SIGNUP: z.enum(['auto', 'open']).default('auto'),
  TEACHER_SIGNUP_CODE: z
    .string()
    .overwrite(normalizeCode)
    .min(8, 'must have at least 8 characters besides spaces and dashes')
    .optional(),
});

function isLoopbackHost(hostname: string): boolean {
  if (isIPv4(hostname)) return hostname.startsWith('127.');
  return ['localhost', '[::1]'].includes(hostname.toLowerCase());
}

/** Reset codes must not cross a network in plain text. Nodemailer reads its options from the URL. */
function enforceTls(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!isLoopbackHost(url.hostname)) url.searchParams.set('requireTLS', 'true');
  return url.href;
}

function getMailConfig(smtpUrl?: string, from?: string): ServerConfig['mail'] {
  if (!smtpUrl) return undefined;
  if (!from) throw createConfigError('MAIL_FROM: is required with SMTP_URL');
  return { smtpUrl: enforceTls(smtpUrl), from };
}

export function loadDatabaseUrl(environment = process.env): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function loadConfig(environment = process.env): ServerConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    storage: loadStorageConfig(environment),
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUST_PROXY,
    shutdownTimeoutSec: variables.SHUTDOWN_TIMEOUT_SEC,
    studentSharedMessagesPerMinute: variables.STUDENT_SHARED_MESSAGES_PER_MINUTE,
    mail: getMailConfig(variables.SMTP_URL, variables.MAIL_FROM),
    teacherSignUpCode: variables.TEACHER_SIGNUP_CODE,
    isTeacherSignUpOpen: variables.TEACHER_SIGNUP === 'open',
  };
}
