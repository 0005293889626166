import { AxiosError } from 'axios';
import { apiClient } from '@/api/client';

type Handler = (body: never) => { status?: number; data?: unknown } | Promise<{ status?: number; data?: unknown }>;

/** Answers requests from `handlers`, keyed like "POST /maps". Any other request fails as if the server were unreachable. */
export const mockApi = (handlers: Record<string, Handler> = {}) => {
  apiClient.defaults.adapter = async (config) => {
    const handler = handlers[`${config.method.toUpperCase()} ${config.url}`];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status = 200, data = {} } = await handler(config.data && JSON.parse(config.data));
    const response = { status, statusText: '', headers: {}, data, config };
    if (status >= 400) throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };
};
