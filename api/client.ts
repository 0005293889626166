import { type AxiosError, type AxiosResponse, create } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

type ApiClientOptions = {
  baseUrl: string;
  getToken: () => string | null;
  onUnauthorized: (errorCode: string) => void;
};

let options: ApiClientOptions | null = null;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

export const configureApiClient = (clientOptions: ApiClientOptions): void => {
  options = clientOptions;
  apiClient.defaults.baseURL = clientOptions.baseUrl;
};

const getAuthorizationHeader = () => {
  const token = options?.getToken();
  return token ? `Bearer ${token}` : null;
};

// A captive portal answers any request with status 200 and an HTML page.
const rejectNonJsonResponse = (response: AxiosResponse) => {
  if (typeof response.data === 'string' && response.data !== '') throw new ApiError('network_unreachable');
  return response;
};

const rejectWithApiError = ({ response, config }: AxiosError<Record<string, unknown> | null>): never => {
  if (!response) throw new ApiError('network_unreachable');
  const body = response.data;
  if (typeof body?.code !== 'string') throw new ApiError('network_unreachable', response.status);

  // A late response to a previous session's request must not end the current session.
  const usedCurrentToken = config?.headers.Authorization === getAuthorizationHeader();
  if (response.status === 401 && usedCurrentToken) options?.onUnauthorized(body.code);
  throw new ApiError(body.code, response.status, body);
};

apiClient.interceptors.request.use(
  (config) => {
    const authorization = getAuthorizationHeader();
    if (authorization) config.headers.Authorization ??= authorization;
    return config;
  },
  null,
  // The token is read when the call is made, so a request never carries a later session's token.
  { synchronous: true }
);
apiClient.interceptors.response.use(rejectNonJsonResponse, rejectWithApiError);
