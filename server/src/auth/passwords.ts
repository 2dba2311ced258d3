import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in how they compose the same accented letter. */
function normalize(password: string): string {
  return password.normalize('NFKC');
}

export function hashPassword(password: string): Promise<string> {
  return hash(normalize(password));
}

/** Takes as long without a stored hash, so that timing does not tell who has an account. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, normalize(password));
  await hashPassword(password);
  return false;
}
