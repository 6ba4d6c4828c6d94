import type { TestProject } from 'vitest/node';
import { applyMigrations } from '../../src/database/apply-migrations.js';
import { createPool } from '../../src/database/database.js';
import { createTestDatabase } from './test-database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project: TestProject) {
  const template = await createTestDatabase();
  const pool = createPool(template.url);
  await applyMigrations(pool).finally(() => pool.end());
  project.provide('templateDatabaseName', template.name);
  return template.dropDatabase;
}
