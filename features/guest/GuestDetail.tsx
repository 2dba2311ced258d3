import { Fragment, type ReactElement } from 'react';
import { GuestPrivacy } from '@/features/privacy/GuestPrivacy';
import type { ShownEntry } from '@/features/sync/useEntry';
import { GuestCard } from './GuestCard';
import { GuestRecord } from './GuestRecord';
import { NotLoaded } from './NotLoaded';

/** Everything about one guest, for a scrolling page or the pane beside the list. */
export function GuestDetail({ guest }: { guest: ShownEntry }): ReactElement {
  const { entry, position, isPending, guestUrl } = guest;
  if (!entry) return <NotLoaded state={guest} />;
  return (
    <Fragment key={entry.id}>
      <GuestCard entry={entry} position={position} isPending={isPending} guestUrl={guestUrl} />
      <GuestRecord guest={guest} />
      <GuestPrivacy entry={entry} />
    </Fragment>
  );
}
