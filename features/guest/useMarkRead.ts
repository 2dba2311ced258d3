import { useIsFocused } from '@react-navigation/native';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import { useEffect, useRef } from 'react';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLineActions } from '@/features/sync/useLineActions';

/** Clears a guest's "New reply" on every device, once for each reply that is on screen here. */
export function useMarkRead(entry: Entry, shown: Message[]): void {
  const actions = useLineActions();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const replies = shown.filter(({ direction }) => direction === 'in').length;
  const marked = useRef(0);
  useEffect(() => {
    if (!isFocused || !isOnline || entry.unreadReplies === 0 || replies === marked.current) return;
    marked.current = replies;
    void actions.act(entry, 'markRead');
  }, [actions, entry, isFocused, isOnline, replies]);
}
