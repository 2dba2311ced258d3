import { randomToken } from '../randomToken';

const TOKEN_LENGTH = 22;

export function newDisplayToken(): string {
  return randomToken(TOKEN_LENGTH);
}
