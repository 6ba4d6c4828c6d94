import { type DynamicModule, Module } from '@nestjs/common';
import { ServerConfig } from './server-config.js';

@Module({})
export class ConfigModule {
  static register(getConfig: () => ServerConfig): DynamicModule {
    return {
      module: ConfigModule,
      global: true,
      providers: [{ provide: ServerConfig, useFactory: getConfig }],
      exports: [ServerConfig],
    };
  }
}
