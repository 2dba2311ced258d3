import type { ListItem } from './listItems';

export type GuestItem = Extract<ListItem, { type: 'guest' }>;

export function isGuest(item: ListItem | undefined): item is GuestItem {
  return item?.type === 'guest';
}

export function guestAt(
  items: readonly ListItem[],
  index: number | undefined,
): GuestItem | undefined {
  const item = index === undefined ? undefined : items[index];
  return isGuest(item) ? item : undefined;
}

export function indexOfGuest(items: readonly ListItem[], id: string | undefined): number {
  return id === undefined ? -1 : items.findIndex(({ key }) => key === id);
}

export function findGuest(
  items: readonly ListItem[],
  id: string | undefined,
): GuestItem | undefined {
  return guestAt(items, indexOfGuest(items, id));
}
