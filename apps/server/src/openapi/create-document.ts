import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, getSchemaPath, type OpenAPIObject, SwaggerModule } from '@nestjs/swagger';
import { API_VERSION, API_VERSION_HEADER } from '../common/api-version.js';
import { PUBLIC_EXTENSION } from '../common/decorators/access.decorators.js';
import { ApiErrorBody } from '../common/errors/api-error.dto.js';
import { LIMITS } from '../common/limits.js';

type Operation = NonNullable<OpenAPIObject['paths'][string]['get']>;

function createErrorResponse(description: string) {
  const schema = { $ref: getSchemaPath(ApiErrorBody) };
  return { description, content: { 'application/json': { schema } } };
}

/** Adds the errors that come from the global guard, pipe and filter. */
function addCommonResponses(operation: Operation): void {
  if (PUBLIC_EXTENSION in operation) operation.security = [];
  else operation.responses[401] ??= createErrorResponse('unauthenticated');

  if (operation.requestBody) operation.responses[422] ??= createErrorResponse('validation_failed');
  operation.responses.default = createErrorResponse(
    'bad_request, validation_failed, not_found, payload_too_large, app_update_required, server_update_required, internal_error, service_unavailable',
  );
}

export function createOpenApiDocument(app: INestApplication): OpenAPIObject {
  const metadata = new DocumentBuilder()
    .setTitle('Deskleaf API')
    .setDescription(
      'The description of each error response lists its possible `code` values. ' +
        `A request whose ${API_VERSION_HEADER} header names a version that the server cannot serve gets 426.`,
    )
    .setVersion(String(API_VERSION))
    .addExtension('x-version-header', API_VERSION_HEADER)
    .addBearerAuth({ type: 'http', scheme: 'bearer', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .addExtension('x-limits', LIMITS)
    .build();
  const document = SwaggerModule.createDocument(app, metadata, {
    extraModels: [ApiErrorBody],
    operationIdFactory: (_controllerName, methodName) => methodName,
  });

  for (const { get, post, put, patch, delete: remove } of Object.values(document.paths)) {
    for (const operation of [get, post, put, patch, remove]) {
      if (operation) addCommonResponses(operation);
    }
  }
  return document;
}
