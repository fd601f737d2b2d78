/** Prints the message of a start-up or command-line error, without a stack trace, and exits. */
export function exitWithError(error: unknown): never {
  // Node.js reports a failed connection to a dual-stack host as an AggregateError with no message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  console.error(cause instanceof Error ? cause.message : cause);
  process.exit(1);
}
