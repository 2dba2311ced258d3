import * as yup from 'yup';
import { countDays, MAX_RANGE_DAYS } from '../analytics/range';
import { isoDay, problem } from './parts';

const day = isoDay().required(problem('required'));

/** Passes while either date is malformed, which has its own message. */
function lengthIs(allowed: (days: number) => boolean): yup.TestFunction<string> {
  return (to, { parent }) => {
    const { from } = parent as { from: unknown };
    return !day.isValidSync(from) || !day.isValidSync(to) || allowed(countDays({ from, to }));
  };
}

export const dayRangeSchema = yup.object({
  from: day,
  to: day.test({ message: problem('rangeReversed'), test: lengthIs((days) => days >= 1) }).test({
    message: problem('rangeTooLong', { max: MAX_RANGE_DAYS }),
    test: lengthIs((days) => days <= MAX_RANGE_DAYS),
  }),
});
