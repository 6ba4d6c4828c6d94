import { resolve } from 'node:path';
import { z } from 'zod';
import { createConfigError, parseEnvironment } from './parse-environment.js';

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export type StorageConfig = { directory: string } | { s3: S3Config };

const selectionSchema = z.object({
  STORAGE_DIRECTORY: z.string().optional(),
  S3_ENDPOINT: z.string().optional(),
  S3_BUCKET: z.string().optional(),
});

const requiredTextSchema = z.string({ error: 'is required for S3 storage' });

const s3Schema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be a URL such as https://host:9000' }),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: requiredTextSchema.regex(/^[\w.-]+$/, 'must be a bucket name, without a URL or path'),
  S3_ACCESS_KEY_ID: requiredTextSchema,
  S3_SECRET_ACCESS_KEY: requiredTextSchema,
});

export function loadS3Config(environment: NodeJS.ProcessEnv): S3Config {
  const variables = parseEnvironment(s3Schema, environment);
  return {
    endpoint: variables.S3_ENDPOINT,
    region: variables.S3_REGION,
    bucket: variables.S3_BUCKET,
    credentials: {
      accessKeyId: variables.S3_ACCESS_KEY_ID,
      secretAccessKey: variables.S3_SECRET_ACCESS_KEY,
    },
  };
}

export function loadStorageConfig(environment: NodeJS.ProcessEnv): StorageConfig {
  const variables = parseEnvironment(selectionSchema, environment);
  const directory = variables.STORAGE_DIRECTORY;
  const usesS3 = Boolean(variables.S3_ENDPOINT ?? variables.S3_BUCKET);
  if (directory && !usesS3) return { directory: resolve(directory) };
  if (usesS3 && !directory) return { s3: loadS3Config(environment) };
  throw createConfigError('Set either STORAGE_DIRECTORY, or S3_ENDPOINT and S3_BUCKET.');
}
