/** A phone already holds the app's files, and its store brings new builds. */
export function keepInstalled(_onNewBuild: (restart: () => void) => void): void {}
