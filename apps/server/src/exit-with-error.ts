function formatError(error: unknown): string {
  // Node.js reports a failed connection to a dual-stack host as an AggregateError with no message.
  if (error instanceof AggregateError) return formatError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message} (${formatError(error.cause)})` : error.message;
}

/** Prints a start-up or command-line error and its causes, without a stack trace, and exits. */
export function exitWithError(error: unknown): never {
  console.error(formatError(error));
  process.exit(1);
}
