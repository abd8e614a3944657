/** A fault in the environment. `message` is one line that names the variable to set. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

/** The `code` of a system or PostgreSQL error, such as `EADDRINUSE`. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

export function describeCause(error: unknown): string {
  // The AggregateError of a host with several addresses has an empty message.
  return error instanceof Error && error.message !== '' ? error.message : (getErrorCode(error) ?? String(error));
}

/** Prints a StartupError without a stack trace and exits. Rethrows any other error. */
export function exitOnStartupError(error: unknown): never {
  if (error instanceof StartupError) {
    console.error(error.message);
    process.exit(1);
  }
  throw error;
}
