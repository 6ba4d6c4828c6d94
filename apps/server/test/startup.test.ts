import { describe, expect, it, onTestFinished } from 'vitest';
import { loadConfig } from '../src/config/server-config.js';
import { applyMigrations } from '../src/database/apply-migrations.js';
import { createPool } from '../src/database/database.js';
import { createTestDatabase } from './support/test-database.js';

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
  ])('names %s when its value is %j', (name, value) => {
    expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(name);
  });
});

describe('applyMigrations', () => {
  it('succeeds when several instances run it at once', async () => {
    const database = await createTestDatabase();
    const pool = createPool(database.url);
    onTestFinished(() => pool.end().then(database.drop));

    const results = await Promise.allSettled([1, 2, 3].map(() => applyMigrations(pool)));

    expect(results.map(({ status }) => status)).toEqual(Array(3).fill('fulfilled'));
  });
});
