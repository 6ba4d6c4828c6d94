import { describe, expect, it } from 'vitest';
import { loadConfig } from '../../src/config/server-config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://127.0.0.1/school',
  STORAGE_DIRECTORY: 'files',
};

describe('loadConfig', () => {
  it('defaults to loopback, no cross-origin access and no trusted proxy', () => {
    expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      corsOrigins: [],
      trustedProxyCount: 0,
    });
  });

  it('ignores spaces and trailing slashes in CORS_ORIGINS', () => {
    const CORS_ORIGINS = 'https://a.example/, http://localhost:8081,';

    expect(loadConfig({ ...REQUIRED_VARIABLES, CORS_ORIGINS }).corsOrigins).toEqual([
      'https://a.example',
      'http://localhost:8081',
    ]);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://127.0.0.1/school'],
    ['STORAGE_DIRECTORY', ' '],
    ['PORT', '70000'],
    ['CORS_ORIGINS', '*'],
    ['LOG_LEVEL', 'verbose'],
    ['TRUST_PROXY', 'true'],
    ['SHUTDOWN_TIMEOUT_SEC', '0'],
    ['S3_BUCKET', 'files'],
  ])('names %s when its value is %j', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });
});

describe('loadConfig with S3 storage', () => {
  const S3_VARIABLES = {
    DATABASE_URL: REQUIRED_VARIABLES.DATABASE_URL,
    S3_ENDPOINT: 'http://127.0.0.1:9000',
    S3_BUCKET: 'files',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  };

  it('ignores an empty STORAGE_DIRECTORY', () => {
    const config = loadConfig({ ...S3_VARIABLES, STORAGE_DIRECTORY: '' });

    expect(config.storage).toMatchObject({ s3: { bucket: 'files', region: 'us-east-1' } });
  });

  it('ignores spaces around a value', () => {
    const config = loadConfig({ ...S3_VARIABLES, S3_BUCKET: ' files ' });

    expect(config.storage).toMatchObject({ s3: { bucket: 'files' } });
  });

  it.each([
    ['S3_ENDPOINT', undefined],
    ['S3_ENDPOINT', '127.0.0.1:9000'],
    ['S3_BUCKET', undefined],
    ['S3_BUCKET', 's3://files'],
    ['S3_ACCESS_KEY_ID', undefined],
    ['S3_SECRET_ACCESS_KEY', ''],
  ])('names %s when its value is %j', (name, value) => {
    expect(() => loadConfig({ ...S3_VARIABLES, [name]: value })).toThrow(`${name}:`);
  });
});
