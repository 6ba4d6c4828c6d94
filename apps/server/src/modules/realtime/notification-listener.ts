import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import pg from 'pg';
import { ServerConfig } from '../../config/server-config.js';
import { SESSION_REVOKED_CHANNEL } from '../auth/sessions.repository.js';
import { EVENT_CHANNEL, type EventNotification } from '../events/realtime-events.js';
import { SocketRegistry } from './socket-registry.js';

export const LISTENER_APPLICATION_NAME = 'deskleaf-listener';
const RECONNECT_DELAY_MS = 1000;
const PROBE_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 10_000;

/**
 * Relays PostgreSQL notifications to this instance's sockets. Notifications are lost while the
 * connection is down, so losing it terminates every socket: clients then reconnect and catch up.
 */
@Injectable()
export class NotificationListener implements OnModuleInit, OnModuleDestroy {
  isListening = false;
  private readonly logger = new Logger(NotificationListener.name);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;

  constructor(
    private readonly config: ServerConfig,
    private readonly sockets: SocketRegistry,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.startListening();
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    this.sockets.closeAll();
    await this.stopListening();
  }

  /** Detects a connection that died without a TCP reset. */
  @Interval(PROBE_INTERVAL_MS)
  async probeConnection(): Promise<void> {
    const { client } = this;
    if (!client || !this.isListening) return;
    await client.query('select 1').catch((error: Error) => this.scheduleReconnect(client, error));
  }

  private async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.config.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.scheduleReconnect(client, error));
    client.on('notification', (notification) => this.relayNotification(notification));
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}; listen ${SESSION_REVOKED_CHANNEL}`);
      this.isListening = this.client === client;
    } catch (error) {
      this.scheduleReconnect(client, error as Error);
    }
  }

  private async stopListening(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    this.isListening = false;
    await client?.end();
  }

  private scheduleReconnect(failedClient: pg.Client, error: Error): void {
    // One failure can be reported several times, and also after shutdown.
    if (failedClient !== this.client) return;
    this.logger.warn(`LISTEN connection failed: ${error.message}`);
    this.sockets.terminateAll();
    void this.stopListening();
    this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS).unref();
  }

  private relayNotification({ channel, payload = '' }: pg.Notification): void {
    if (channel === SESSION_REVOKED_CHANNEL) {
      this.sockets.closeSession(payload);
    } else {
      const { userIds, frame } = JSON.parse(payload) as EventNotification;
      this.sockets.sendToUsers(userIds, JSON.stringify(frame));
    }
  }
}
