// Generated from apps/server/openapi.json by `npm run generate:api`. Do not edit.

export const API_VERSION = '2';
export const API_VERSION_HEADER = 'Deskleaf-Api-Version';
