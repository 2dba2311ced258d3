import type { Entry } from '@turnlark/rules/types/entry';
import { impactAsync, selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { use, useState } from 'react';
import type { HostAction } from '@/features/guest/hostActions';
import { useSettling } from '@/features/guest/useSettling';
import { useTakeAction } from '@/features/guest/useTakeAction';
import { useLineFilter } from '@/features/lineTools/useLineFilter';
import { findGuest, type GuestItem } from './guestItems';
import type { ListItem } from './listItems';
import { movesFrom, type Move } from './movesFrom';
import type { RowCommands } from './rowCommands';
import { SelectionContext } from './SelectionContext';
import { useChecking, type Checking } from './useChecking';
import { useMoveTo } from './useMoveTo';

export interface Rows {
  checking: Checking;
  lineLength: number;
  canMove: boolean;
  commands: RowCommands;
  /** The guest whose handle was tapped. */
  guestToMove: GuestItem | undefined;
  closeMoves(): void;
  movesAt(position: number | null): Move[];
  isSettling(entry: Entry): boolean;
}

/** Everything a host does to rows by tapping, and which of those things wait for which. */
export function useRows(items: readonly ListItem[], lineLength: number): Rows {
  const { isFiltering } = useLineFilter();
  const selection = use(SelectionContext);
  const takeAction = useTakeAction();
  const moveTo = useMoveTo();
  const checking = useChecking(items);
  const [lastTap, settle] = useSettling<{ id: string; action: HostAction }>();
  const [idToMove, setIdToMove] = useState<string>();
  const canMove = !isFiltering && !checking.isSelecting && lineLength > 1;
  const guestToMove = findGuest(items, idToMove);
  if (idToMove && !guestToMove?.position) setIdToMove(undefined);

  function act(entry: Entry, action: HostAction): void {
    if (lastTap?.id === entry.id && lastTap.action === action) return;
    settle({ id: entry.id, action });
    takeAction(entry, action);
  }

  /** Notify changes only its own button. Any other action moves rows under the finger. */
  function isSettling({ id }: Entry): boolean {
    return lastTap !== undefined && (lastTap.id === id || lastTap.action !== 'notify');
  }

  const commands: RowCommands = {
    moveTo,
    press: ({ id }, event) => {
      if ('shiftKey' in event && event.shiftKey) {
        checking.extendTo(id);
      } else if (checking.isSelecting) {
        void selectionAsync();
        checking.toggle(id);
      } else if (selection) {
        selection.select(id);
      } else {
        router.navigate({ pathname: '/guests/[id]', params: { id } });
      }
    },
    longPress: ({ id }) => {
      void impactAsync();
      checking.toggle(id);
    },
    takeNextAction: (entry, action) => {
      if (!isSettling(entry)) act(entry, action);
    },
    takeQuickAction: act,
    chooseMove: ({ id }) => setIdToMove(id),
  };

  return {
    checking,
    lineLength,
    canMove,
    commands,
    isSettling,
    guestToMove,
    closeMoves: () => setIdToMove(undefined),
    movesAt: (position) => (canMove && position ? movesFrom(position, lineLength) : []),
  };
}
