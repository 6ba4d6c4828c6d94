import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { AppModule } from '../app.module.js';
import { loadConfig } from '../config/server-config.js';
import { createOpenApiDocument } from './create-document.js';

// Preview mode instantiates no provider, so it needs neither configuration nor a database.
const app = await NestFactory.create(AppModule.register(loadConfig), {
  preview: true,
  logger: ['error'],
});
const document = createOpenApiDocument(app);
await writeFile(
  new URL('../../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
