import { useQuery } from '@tanstack/react-query';
import type { AuditEvent, Entry, Instant } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectOwnEdits } from '@/store/selectors';
import { detailQuery } from './engine/queries';
import { loadStateOf, type LoadState } from './loadState';
import { useDoneEntries } from './useDoneEntries';
import { useShownLine } from './useShownLine';

/** `isLoading` and `error` concern the messages, history and link: `entry` is often there first. */
export interface ShownEntry extends LoadState {
  entry: Entry | undefined;
  position: number | null;
  /** The entry has an edit that the server has not answered. */
  isPending: boolean;
  messages: Message[] | undefined;
  history: AuditEvent[] | undefined;
  guestUrl: string | null;
  consentAt: Instant | null;
}

export type LoadedEntry = ShownEntry & { entry: Entry };

export function isLoaded(guest: ShownEntry): guest is LoadedEntry {
  return guest.entry !== undefined;
}

export function useEntry(id: string): ShownEntry {
  const { line } = useShownLine();
  const done = useDoneEntries().entries;
  const isUnsent = useAppSelector((state) =>
    selectOwnEdits(state).some(({ command, entry }) => command.type === 'add' && entry.id === id),
  );
  const query = useQuery({ ...detailQuery(useServices().api, id), enabled: !isUnsent });
  const detail = query.data;
  const cached = line.byId.get(id) ?? done.find((entry) => entry.id === id);

  return {
    entry: cached ?? detail,
    position: (cached ? line.ranked.indexOf(cached) + 1 : detail?.position) || null,
    isPending: line.pendingIds.has(id),
    messages: detail?.messages,
    history: detail?.history,
    guestUrl: detail?.guestUrl ?? null,
    consentAt: detail?.consentAt ?? null,
    ...loadStateOf(query),
  };
}
