/** A failed request. `code` is the server's error code, or `network_unreachable` if no response arrived. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;
  /** The error response body, for fields such as `opensAt`. */
  readonly details: Record<string, unknown>;

  constructor(code: string, status: number | null = null, details: Record<string, unknown> = {}) {
    super(`API request failed: code=${code}, status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
  }
}
