export type RequestOptions = {
  token?: string;
  body?: unknown;
  /** The client's IP address, sent as X-Forwarded-For. */
  ip?: string;
  headers?: Record<string, string>;
};

/** Sends a JSON request. The reply's body is parsed if it is JSON, and is text otherwise. Redirects are not followed. */
export const sendRequest = async (method: string, url: string, { token, body, ip, headers }: RequestOptions = {}) => {
  const response = await fetch(url, {
    method,
    redirect: 'manual',
    body: JSON.stringify(body),
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...(ip && { 'x-forwarded-for': ip }),
      ...headers
    }
  });
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.includes('application/json');
  return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
};
