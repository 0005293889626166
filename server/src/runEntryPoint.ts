import { getDriverError } from './database/errors';
import { StartupError } from './StartupError';

/** Runs a command-line entry point, and exits with status 1 if it fails. */
export const runEntryPoint = (main: () => Promise<void>): void => {
  main().catch((error: unknown) => {
    // Drizzle's wrapper would print every parameter of the failed query.
    console.error(error instanceof StartupError ? error.message : getDriverError(error));
    process.exit(1);
  });
};
