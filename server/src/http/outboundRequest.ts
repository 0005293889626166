export type OutboundResponse = { status: number; body: string };

/** The log redacts error messages and keeps `code`, so the HTTP status goes there. */
class HttpStatusError extends Error {
  readonly code: string;

  constructor(status: number) {
    super(`An outbound request returned HTTP status ${status}.`);
    this.code = `HTTP_${status}`;
  }
}

/** `timeoutMs` covers the response body too. A redirect is an error, because the request carries credentials. */
export const sendOutboundRequest = async (
  url: string,
  init: RequestInit,
  timeoutMs: number
): Promise<OutboundResponse> => {
  const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
  return { status: response.status, body: await response.text() };
};

export const assertSuccess = ({ status }: OutboundResponse): void => {
  if (status >= 300) throw new HttpStatusError(status);
};
