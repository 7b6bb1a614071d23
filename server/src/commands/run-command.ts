function explain(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Connecting to a name with several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) return error.errors.map(explain).join(', ');
  return error.cause ? `${error.message}: ${explain(error.cause)}` : error.message;
}

/** Ends the process with a plain message and status 1 if the command fails. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
}
