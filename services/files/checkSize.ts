import { REFUSAL_STATUS } from '@turnlark/rules/refusal';
import { fileTooLarge } from '@turnlark/rules/routes/define';
import { ApiError } from '../api/ApiError';

/** Refuses a file before it is read into memory. */
export function checkSize(bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new ApiError(REFUSAL_STATUS.tooLarge, fileTooLarge(maxBytes));
}
