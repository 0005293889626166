export const STORE_TIMEOUT_MS = 8000;

/** The log redacts error messages and keeps `code`, so the HTTP status goes there. */
export class StoreResponseError extends Error {
  readonly code: string;

  constructor(status: number) {
    super(`The app store responded with HTTP status ${status}.`);
    this.code = `HTTP_${status}`;
  }
}

export type StoreResponse = { status: number; body: string };

/** `timeoutMs` covers the response body too. */
export const sendStoreRequest = async (url: string, init: RequestInit, timeoutMs: number): Promise<StoreResponse> => {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
  return { status: response.status, body: await response.text() };
};

export const assertSuccess = ({ status }: StoreResponse): void => {
  if (status >= 300) throw new StoreResponseError(status);
};
