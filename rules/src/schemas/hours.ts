import * as yup from 'yup';
import { LIMITS } from '../limits';
import { listOf, problem, rawText, wholeNumber } from './parts';

/** Gives HH:mm for 9, 0900, 17.30, 5:30 pm or 24:00. Anything else stays as it is. */
function readClockTime(sent: unknown): unknown {
  if (typeof sent !== 'string') return sent;
  const text = sent.normalize('NFKC').trim().toLowerCase();
  const [, hours, minutes = '00', half] =
    /^(\d{1,2})(?:[:.h]?(\d\d))?(?: ?([ap])\.?m?\.?)?$/.exec(text) ?? [];
  if (!hours || Number(hours) > (half ? 12 : 24)) return sent;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours) % 24;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export const clockTime = rawText()
  .transform(readClockTime)
  .required(problem('required'))
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, { message: problem('notClockTime') });

export const hoursSchema = listOf(
  yup
    .object({
      day: wholeNumber(0, 6).required(problem('required')),
      opens: clockTime,
      closes: clockTime,
    })
    .required(problem('required')),
  LIMITS.openingPeriods,
).nullable();
