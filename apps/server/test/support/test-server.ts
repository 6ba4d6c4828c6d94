import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { SchedulerRegistry } from '@nestjs/schedule';
import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { createLogger } from '../../src/common/logging/logger.js';
import { loadConfig, type ServerConfig } from '../../src/config/server-config.js';
import { createApp } from '../../src/create-app.js';
import { Database } from '../../src/database/database.js';
import { FileStorage } from '../../src/storage/file-storage.js';
import { createTestDatabase } from './test-database.js';

/** The real application on a loopback port, with a database and a directory of its own. */
export class TestServer {
  app!: INestApplication;
  config!: ServerConfig;
  /** The variables that start another process on the same data. */
  environment!: NodeJS.ProcessEnv;
  storageDirectory!: string;
  url!: string;
  dropDatabase!: () => Promise<void>;
  readonly logLines: string[] = [];

  get database() {
    return this.app.get<Database>(Database);
  }

  get storage() {
    return this.app.get(FileStorage);
  }

  /** A supertest agent, authenticated as `user` when one is given. */
  createClient(user?: { token: string }) {
    const agent = supertest.agent(this.url);
    return user ? agent.auth(user.token, { type: 'bearer' }) : agent;
  }

  async startApp(environment: NodeJS.ProcessEnv = {}) {
    const database = await createTestDatabase(inject('templateDatabaseName'));
    this.dropDatabase = database.dropDatabase;
    this.storageDirectory = await mkdtemp(join(tmpdir(), 'deskleaf-test-'));
    this.environment = {
      DATABASE_URL: database.url,
      STORAGE_DIRECTORY: this.storageDirectory,
      ...environment,
    };
    this.config = loadConfig(this.environment);
    await this.listenOnLoopback();
  }

  /** Starts a second instance on the database and directory of `server`. */
  async startAdditionalInstance(server: TestServer, environment: NodeJS.ProcessEnv = {}) {
    this.config = loadConfig({ ...server.environment, ...environment });
    await this.listenOnLoopback();
  }

  async restartApp() {
    await this.app.close();
    await this.listenOnLoopback();
  }

  async stopApp() {
    await this.app.close();
    await this.dropDatabase();
    await rm(this.storageDirectory, { recursive: true });
  }

  private async listenOnLoopback() {
    const logger = createLogger(this.config, { write: (line) => this.logLines.push(line) });
    this.app = await createApp(this.config, logger);
    await this.app.listen(0, '127.0.0.1');
    // Tests call sendHeartbeats themselves, so that none arrives among the frames that they assert.
    this.app.get(SchedulerRegistry).deleteInterval('heartbeat');
    this.url = await this.app.getUrl();
  }
}

/** Starts a server before the tests of the enclosing file or suite, and stops it after them. */
export function useTestServer(getEnvironment?: () => NodeJS.ProcessEnv) {
  const server = new TestServer();
  beforeAll(() => server.startApp(getEnvironment?.()));
  afterAll(() => server.stopApp());
  return server;
}
