import { createContext, use } from 'react';
import type { PartySize } from './partySizes';

export interface FilterTerms {
  search: string;
  partySize: PartySize;
}

export interface LineFilter extends FilterTerms {
  /** The search box and the party sizes are on show. */
  isOpen: boolean;
  /** Some guests may be hidden. */
  isFiltering: boolean;
  /** Changes these terms, and opens the filter. */
  narrow(terms: Partial<FilterTerms>): void;
  close(): void;
}

export const LineFilterContext = createContext<LineFilter | null>(null);

export function useLineFilter(): LineFilter {
  const filter = use(LineFilterContext);
  if (!filter) throw new Error('This part must be inside LineToolsProvider.');
  return filter;
}
