/** Runs a command-line entry point. A failure prints its message and exits with status 1. */
export function runCommand(command: (commandArguments: string[]) => Promise<void>): void {
  command(process.argv.slice(2)).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
