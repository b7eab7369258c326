import { SetupError } from "../config/SetupError.js";

/** Runs an entry point. A SetupError prints its message without a stack trace and exits with 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
