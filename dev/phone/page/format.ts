import { formatPhone } from '@turnlark/rules/phones';
import { format, isToday } from 'date-fns';

export function shownPhone(phone: string): string {
  return formatPhone(phone, 'US');
}

export function shownTime(at: string): string {
  return format(at, isToday(at) ? 'p' : 'MMM d, p');
}

export function initials(name: string): string {
  return (name.match(/(?<!\S)\p{L}/gu) ?? ['#']).slice(0, 2).join('').toUpperCase();
}
