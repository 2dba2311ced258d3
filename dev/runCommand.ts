import { SetupProblem } from './SetupProblem';

/** Exits when the command ends. What is missing on this computer is told without a stack. */
export async function runCommand(command: () => Promise<void>): Promise<never> {
  try {
    await command();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof SetupProblem ? `\n${error.message}\n` : error);
    process.exit(1);
  }
}
