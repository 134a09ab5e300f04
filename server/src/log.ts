/** Returns the error's message on one line. */
export function describeError(error: unknown): string {
  // Node reports a refused connection to a host with several addresses without a message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  return (error instanceof Error ? error.message : String(error)).replace(/\s*\n\s*/g, ' ');
}

/** Logs only the message: a database error's other fields can quote a row. */
export function logError(context: string, error: unknown): void {
  console.error(`${context}: ${describeError(error)}`);
}

export function exitWithError(context: string, error: unknown): never {
  logError(context, error);
  process.exit(1);
}
