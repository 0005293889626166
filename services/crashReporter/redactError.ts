const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

/** Returns a copy with only the error's class and stack frames. A message can quote what the user wrote. */
export const redactError = (error: unknown): Error => {
  if (!(error instanceof Error)) return new Error('NonErrorThrown');
  const className = error.constructor.name;
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const redactedError = new Error(className);
  redactedError.stack = [className, ...stackLines.filter((line) => STACK_FRAME.test(line))].join('\n');
  return redactedError;
};
