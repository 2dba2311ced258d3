import { useState, type ReactElement } from 'react';
import { useDeferred } from '@/features/shell/deferred';
import { useLine } from '@/features/sync/useLine';
import { MoveSheet } from './MoveSheet';
import { RowList, type ListProps } from './RowList';
import { useHandover } from './useHandover';
import { useHasLayout } from './useHasLayout';
import { useRows } from './useRows';
import { createViewport, type Viewport } from './viewport';

export function GuestList(list: ListProps): ReactElement | null {
  const [viewport] = useState(createViewport);
  return useHasLayout() ? <ShownList viewport={viewport} {...list} /> : null;
}

/** Taps and keys work at once. Swipes and drags join when their libraries have arrived. */
function ShownList({ viewport, ...list }: ListProps & { viewport: Viewport }): ReactElement {
  const { ranked } = useLine();
  const rows = useRows(list.data, ranked.length);
  const parts = useDeferred();
  const hasGestures = useHandover(parts !== undefined, viewport);
  const List = parts && hasGestures ? parts.GestureList : RowList;
  return (
    <>
      <List rows={rows} viewport={viewport} {...list} />
      {rows.guestToMove && (
        <MoveSheet guest={rows.guestToMove} lineLength={ranked.length} onClose={rows.closeMoves} />
      )}
    </>
  );
}
