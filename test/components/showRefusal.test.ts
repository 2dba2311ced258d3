import { expect, test, vi } from 'vitest';
import { showRefusal } from '@/components/form/showRefusal';
import { ApiError } from '@/services/api/ApiError';

vi.mock('@/i18n/wordProblem', () => ({ wordProblem: ({ code }) => code }));

test.each([
  ['phone', 'phone'],
  ['fields.pet', 'fields.pet'],
  ['fields.unseen', 'root'],
  ['other.pet', 'root'],
])('a problem with %s is shown at %s', (name, place) => {
  const form = { getValues: () => ({ phone: '', fields: { pet: undefined } }), setError: vi.fn() };
  const problems = { [name]: { code: 'required' } };
  showRefusal(form, new ApiError(400, { code: 'invalid' }, { problems }));
  expect(form.setError.mock.calls.map(([at, { message }]) => [at, message])).toEqual([
    [place, 'required'],
  ]);
});
