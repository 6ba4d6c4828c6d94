import type { components } from './generated/schema';

export { getRequestHeaders } from './apiVersion';
export {
  createApiClient,
  unwrap,
  unwrapResponse,
  type ApiClient,
  type ApiClientOptions,
  type Reachability,
} from './client';
export {
  ApiError,
  isTransientError,
  isVersionError,
  NetworkError,
  ServerUnavailableError,
} from './errors';
export { annotationDataSchema, pageIndexSchema } from './generated/annotationSchema';
export { LIMITS } from './generated/limits';
export { API_VERSION, API_VERSION_HEADER } from './generated/version';

/** The API's resources by name, for example `Schemas['Profile']`. */
export type Schemas = components['schemas'];
