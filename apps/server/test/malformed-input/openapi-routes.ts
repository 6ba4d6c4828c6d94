import { readFileSync } from 'node:fs';

export interface Schema {
  $ref?: string;
  allOf?: Schema[];
  type?: string;
  format?: string;
  enum?: string[];
  nullable?: boolean;
  minLength?: number;
  maxLength?: number;
  minimum?: number;
  maximum?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
  required?: string[];
}

interface Operation {
  operationId: string;
  security?: unknown[];
  parameters?: { name: string; in: Location; required: boolean; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

type Location = 'path' | 'query' | 'header' | 'body';

export interface Field {
  /** The keys that lead to the field in a RouteRequest. */
  keys: [Location, ...(string | number)[]];
  schema: Schema;
  isRequired: boolean;
}

export interface Route {
  operationId: string;
  method: string;
  path: string;
  isPublic: boolean;
  fields: Field[];
}

export const openApiDocument: {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

function resolveSchema({ $ref, allOf = [], ...schema }: Schema): Schema {
  const referenced = $ref ? [openApiDocument.components.schemas[$ref.split('/').at(-1)!]!] : [];
  return Object.assign(schema, ...[...referenced, ...allOf].map(resolveSchema));
}

/** Returns the field and every field inside it. An array's first element stands for all of them. */
function listFields(keys: Field['keys'], unresolved: Schema, isRequired: boolean): Field[] {
  const schema = resolveSchema(unresolved);
  const { items, properties = {}, required = [] } = schema;
  return [
    { keys, schema, isRequired },
    ...(items ? listFields([...keys, 0], items, false) : []),
    ...Object.entries(properties).flatMap(([name, property]) =>
      listFields([...keys, name], property, required.includes(name)),
    ),
  ];
}

function listOperationFields({ parameters = [], requestBody }: Operation): Field[] {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return [
    ...parameters.flatMap(({ name, in: location, required, schema }) => {
      // Every path parameter is a UUID.
      const formatted = location === 'path' ? { ...schema, format: 'uuid' } : schema;
      return listFields([location, name], formatted, required);
    }),
    ...(bodySchema ? listFields(['body'], bodySchema, false) : []),
  ];
}

export const ROUTES: Route[] = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({
    operationId: operation.operationId,
    method: method.toUpperCase(),
    path,
    isPublic: operation.security?.length === 0,
    fields: listOperationFields(operation),
  })),
);
