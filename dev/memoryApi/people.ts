import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { Session, Store } from './Store';

/** A person's memberships, starting with the one that they last joined or switched to. */
export function membershipsOf({ members }: Store, email: string): Member[] {
  return [...members.values()]
    .filter((member) => member.email === email && member.status === 'active')
    .reverse();
}

export function checkPassword(
  { passwords }: Store,
  email: string,
  password: string,
  ifWrong: Refusal,
): void {
  if (passwords.get(email) !== password) throw ifWrong;
}

/** Signs in to a business, which the person's later sign-ins then open too. */
export function openSession(store: Store, member: Member): { token: string } {
  const token = store.newSecret();
  store.sessions.set(token, { token, memberId: member.id, kioskLocationId: null });
  store.members.delete(member.id);
  store.members.set(member.id, member);
  return { token };
}

export function signIn(
  store: Store,
  { email, password }: { email: string; password: string },
): { token: string } {
  const wrong = new Refusal('signedOut', 'wrongCredentials');
  const [latest] = membershipsOf(store, email);
  if (!latest) throw wrong;
  checkPassword(store, email, password, wrong);
  return openSession(store, latest);
}

export function endSessions({ sessions, members }: Store, email: string, kept?: Session): void {
  for (const session of sessions.values())
    if (session !== kept && members.get(session.memberId)?.email === email)
      sessions.delete(session.token);
}

/** Someone who leaves their last team is forgotten, which frees the address. */
export function deleteMember(store: Store, { id, email }: Member): void {
  store.members.delete(id);
  if (membershipsOf(store, email).length === 0) store.passwords.delete(email);
}
