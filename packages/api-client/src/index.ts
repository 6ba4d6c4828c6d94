import type { components } from './generated/schema';

export {
  createApiClient,
  unwrap,
  unwrapResponse,
  type ApiClient,
  type ApiClientOptions,
} from './client';
export { ApiError, isTransientError, NetworkError } from './errors';
export { LIMITS } from './generated/limits';

/** The API's resources by name, for example `Schemas['Profile']`. */
export type Schemas = components['schemas'];
