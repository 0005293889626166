/** Sent as `{code, message, ...details}`. The app translates `code`; `message` must not contain user input. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, string | number> = {}
  ) {
    super(message);
  }
}
