import { createContext } from 'react';

interface Selection {
  selectedId: string | undefined;
  select: (entryId: string) => void;
}

/** The guest shown beside the list. Null on a narrow screen, where a guest opens as a page. */
export const SelectionContext = createContext<Selection | null>(null);
