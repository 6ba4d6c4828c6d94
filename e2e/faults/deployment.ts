import { buildServer, migrateDatabase } from '../../dev/stack/server';
import { FaultProxy } from './faultProxy';
import { PostgresCluster } from './postgresCluster';
import { ServerInstance } from './serverInstance';
import { StorageVolume } from './storageVolume';

/** Two server instances behind a proxy, on one database cluster and one storage directory. */
export class Deployment {
  readonly cluster = new PostgresCluster();
  readonly storage = new StorageVolume();
  readonly instances: ServerInstance[];
  readonly proxy: FaultProxy;
  private readonly data = { databaseUrl: this.cluster.url, storageDirectory: this.storage.path };

  constructor(logPath: string) {
    this.instances = Array.from({ length: 2 }, () => new ServerInstance(this.data, logPath));
    this.proxy = new FaultProxy(this.instances);
  }

  async start(): Promise<void> {
    await buildServer();
    await this.cluster.create();
    await migrateDatabase(this.data);
    await Promise.all(this.instances.map((instance) => instance.start()));
    await this.proxy.start();
  }

  async stop(): Promise<void> {
    this.proxy.stop();
    await Promise.all(this.instances.map((instance) => instance.kill()));
    await this.cluster.remove();
    this.storage.remove();
  }
}
