import { createContext, use } from 'react';

export interface MultiSelect {
  isSelecting: boolean;
  checkedIds: ReadonlySet<string>;
  /** Checks or unchecks one guest, and starts selecting. */
  toggle(id: string): void;
  /** Checks these guests as well, and starts selecting. */
  check(ids: readonly string[]): void;
  uncheck(ids: readonly string[]): void;
  stop(): void;
}

export const MultiSelectContext = createContext<MultiSelect | null>(null);

export function useMultiSelect(): MultiSelect {
  const multiSelect = use(MultiSelectContext);
  if (!multiSelect) throw new Error('This part must be inside LineToolsProvider.');
  return multiSelect;
}
