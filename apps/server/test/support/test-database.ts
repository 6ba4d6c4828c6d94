import { randomBytes } from 'node:crypto';
import pg from 'pg';

const ADMIN_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

async function runAdminStatement(statement: string) {
  const client = new pg.Client({ connectionString: ADMIN_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase(templateName = 'template0') {
  const name = `deskleaf_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(`create database ${name} template ${templateName}`);
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    dropDatabase: () => runAdminStatement(`drop database if exists ${name} with (force)`),
  };
}
