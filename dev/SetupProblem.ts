/** Something is missing on this computer. The message says what to do about it. */
export class SetupProblem extends Error {
  constructor(...lines: string[]) {
    super(lines.join('\n'));
  }
}
