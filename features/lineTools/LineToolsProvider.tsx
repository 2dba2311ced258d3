import {
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { LineFilterContext, type FilterTerms, type LineFilter } from './useLineFilter';
import { MultiSelectContext, type MultiSelect } from './useMultiSelect';

const NOBODY: ReadonlySet<string> = new Set();
const EVERYONE: FilterTerms = { search: '', partySize: 'any' };

export function LineToolsProvider({ children }: { children: ReactNode }): ReactElement {
  const filter = useFilterState();
  const multiSelect = useMultiSelectState();
  return (
    <LineFilterContext value={filter}>
      <MultiSelectContext value={multiSelect}>{children}</MultiSelectContext>
    </LineFilterContext>
  );
}

/** Null while a tool is not in use, as it is again after a change of location. */
function useToolState<State>(): [State | null, Dispatch<SetStateAction<State | null>>] {
  const { id } = useCurrentLocation();
  const [usedAt, setUsedAt] = useState(id);
  const [state, setState] = useState<State | null>(null);
  if (usedAt !== id) {
    setUsedAt(id);
    setState(null);
  }
  return [state, setState];
}

function useFilterState(): LineFilter {
  const [terms, setTerms] = useToolState<FilterTerms>();
  const { search, partySize } = terms ?? EVERYONE;
  return {
    search,
    partySize,
    isOpen: terms !== null,
    isFiltering: search.trim() !== '' || partySize !== 'any',
    narrow: (changed) => setTerms((old) => ({ ...EVERYONE, ...old, ...changed })),
    close: () => setTerms(null),
  };
}

function useMultiSelectState(): MultiSelect {
  const [checked, setChecked] = useToolState<ReadonlySet<string>>();

  function change(edit: (ids: Set<string>) => void): void {
    setChecked((old) => {
      const next = new Set(old);
      edit(next);
      return next;
    });
  }

  return {
    isSelecting: checked !== null,
    checkedIds: checked ?? NOBODY,
    toggle: (id) => change((next) => next.delete(id) || next.add(id)),
    check: (ids) => change((next) => ids.forEach((id) => next.add(id))),
    uncheck: (ids) => change((next) => ids.forEach((id) => next.delete(id))),
    stop: () => setChecked(null),
  };
}
