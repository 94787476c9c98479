import { create as createAxios } from 'axios';
import { ApiError, createResponseError } from '../utils/api-error';

const TIMEOUT_MS = 15_000;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.response) return createResponseError(error.response.status, error.response.data);
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
}

function isApiResponse(response) {
  return response.status === 204 || response.headers['content-type']?.includes('application/json');
}

/**
 * Creates the client for JSON calls. Every failure rejects with an ApiError.
 * `onFailure` receives `{ error, method, route, token }`; `route` has its ids replaced by `:id`.
 */
export function createApiClient({ apiUrl, httpAdapter, getToken, isConnected, onFailure }) {
  const apiClient = createAxios({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter: httpAdapter,
    // axios would label a POST without a body as a form, which the API refuses.
    headers: { 'Content-Type': 'application/json' },
  });

  function rejectCall(error, config) {
    if (config) {
      const route = config.url.replace(UUID_PATTERN, ':id');
      onFailure({ error, method: config.method.toUpperCase(), route, token: config.sessionToken });
    }
    throw error;
  }

  apiClient.interceptors.request.use((config) => {
    if (!isConnected()) throw new ApiError('offline');
    config.sessionToken ??= getToken();
    if (config.sessionToken) config.headers.setAuthorization(`Bearer ${config.sessionToken}`);
    return config;
  });

  apiClient.interceptors.response.use(
    // A captive portal answers any request with 200 and its own HTML page.
    (response) =>
      isApiResponse(response) ? response : rejectCall(new ApiError('offline'), response.config),
    (error) => rejectCall(toApiError(error), error.config),
  );

  return apiClient;
}
