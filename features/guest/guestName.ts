import type { Entry } from '@turnlark/rules/types/entry';
import { i18n } from '@/i18n';

/** The ticket stands for a guest who gave no name. */
export function guestName({ name, ticket }: Pick<Entry, 'name' | 'ticket'>): string {
  return name || (ticket === null ? i18n.t('guest:unnamed') : i18n.t('guest:ticket', { ticket }));
}
