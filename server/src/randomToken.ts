import { customAlphabet } from 'nanoid';

/** Letters and digits only: phones drop a trailing "-" or "_" when they turn text into a link. */
export const randomToken: (length: number) => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
);
