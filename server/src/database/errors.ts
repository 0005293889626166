type DriverError = { code?: string; message?: string; constraint?: string; cause?: unknown };

// Socket errors, and the SQLSTATE classes 08 (connection), 53 (resources) and 57 (operator intervention).
const UNAVAILABLE_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|(08|53|57)\w{3})$/;
// pg reports these failures without a code.
const UNAVAILABLE_MESSAGE =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client .* not queryable)/;
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

/** Unwraps the pg error from Drizzle's, whose message contains the query parameters. */
export const getDriverError = (error: unknown): DriverError => {
  const driverError = (error ?? {}) as DriverError;
  return driverError.cause ? getDriverError(driverError.cause) : driverError;
};

export const isDatabaseUnavailableError = (error: unknown): boolean => {
  const { code = '', message = '' } = getDriverError(error);
  return UNAVAILABLE_CODE.test(code) || UNAVAILABLE_MESSAGE.test(message);
};

export const isDeadlockError = (error: unknown): boolean => getDriverError(error).code === DEADLOCK_DETECTED;

/** True for a write that raced with the deletion of its user. */
export const isMissingUserError = (error: unknown): boolean => {
  const { code, constraint = '' } = getDriverError(error);
  return code === FOREIGN_KEY_VIOLATION && constraint.endsWith('_users_id_fk');
};
