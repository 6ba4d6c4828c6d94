import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { NotificationListener } from './notification-listener.js';
import { RealtimeGateway } from './realtime.gateway.js';
import { SocketRegistry } from './socket-registry.js';

@Module({
  imports: [AuthModule],
  providers: [RealtimeGateway, NotificationListener, SocketRegistry],
})
export class RealtimeModule {}
