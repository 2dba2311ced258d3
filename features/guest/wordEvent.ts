import type { AuditEvent, Instant } from '@turnlark/rules/types/entry';
import { i18n } from '@/i18n';
import { DETAILS } from './guestDraft';

/** One line of a guest's history. */
export function wordEvent(
  { action, detail }: Pick<AuditEvent, 'action' | 'detail'>,
  localTime: (instant: Instant) => string,
): string {
  const { from, to, changed } = detail ?? {};
  if (action === 'move' && from && to) return i18n.t('guest:change.place', { from, to });
  if (action === 'reschedule' && typeof to === 'string') {
    return typeof from === 'string'
      ? i18n.t('guest:change.time', { from: localTime(from), to: localTime(to) })
      : i18n.t('guest:change.firstTime', { to: localTime(to) });
  }
  const has = (name: string): boolean => Array.isArray(changed) && changed.includes(name);
  const details = ([...DETAILS, 'fields', 'followUpOff'] as const).filter(has);
  if (details.length === 0)
    return i18n.t(has('signature') ? 'guest:change.signed' : `guest:history.${action}`);
  return i18n.t(has('signature') ? 'guest:change.signedAndDetails' : 'guest:change.details', {
    details: details.map((name) => i18n.t(`guest:detail.${name}`)).join(', '),
  });
}
