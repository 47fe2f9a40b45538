import {unwrapQueryError} from './database/databaseErrors';
import {StartupError} from './errors';

/** Runs an entry point, and exits with status 1 if it fails. */
export async function runProgram(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    console.error(
      error instanceof StartupError ? error.message : unwrapQueryError(error),
    );
    process.exit(1);
  }
}
