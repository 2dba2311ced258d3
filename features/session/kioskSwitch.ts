import { fieldRefusal, Refusal, REFUSAL_STATUS } from '@turnlark/rules/refusal';
import { ApiError, isUnreachable, NO_ANSWER, toApiError } from '@/services/api/ApiError';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { finishEdits } from './finishEdits';
import { withGuess, type OfflinePin } from './offlinePin';
import type { KioskLock, SignIn } from './types';

export interface KioskSwitch {
  /** Whether `start` wants the PIN, so that the kiosk can be left offline. */
  keepsPin: boolean;
  start(locationId: string, pin?: string): Promise<void>;
  leave(pin: string): Promise<void>;
  /** Tells the server of a start or an exit that it missed. Rejects while it cannot. */
  catchUp(): Promise<void>;
}

interface SignInKeeper {
  read(): SignIn | null;
  /** Stores it for the next start only. */
  save(signIn: SignIn): Promise<void>;
  /** Stores it, and puts it into effect in every tab. */
  adopt(signIn: SignIn): Promise<void>;
}

export function createKioskSwitch(
  { api, hashSecret, newId }: Services,
  store: AppStore,
  keeper: SignInKeeper,
): KioskSwitch {
  let finishing: Promise<void> | undefined;

  /** Read afresh after every wait, so that a sign-in that has ended is never brought back. */
  function withLock(kiosk: KioskLock | undefined): SignIn {
    const signIn = keeper.read();
    if (!signIn) throw new Refusal('signedOut', 'signedOut');
    return { ...signIn, kiosk };
  }

  async function keepPin(pin: string | undefined): Promise<OfflinePin | undefined> {
    if (!pin || !hashSecret) return undefined;
    const salt = newId();
    return { salt, hash: await hashSecret(salt + pin), guesses: 0, firstGuessAt: 0 };
  }

  async function start(locationId: string, pin?: string): Promise<void> {
    await finishEdits(store);
    // Saved first, so that the server is never locked while the device believes it is not.
    await keeper.save(withLock({ locationId, unconfirmed: true }));
    try {
      await api.call('startKiosk', { id: locationId, input: { pin } });
    } catch (error) {
      // With no answer the server may have locked, but the PIN is unproven and is not kept.
      if (isUnreachable(toApiError(error).status))
        return keeper.adopt(withLock({ locationId, unconfirmed: true }));
      await keeper.save(withLock(undefined));
      throw error;
    }
    await keeper.adopt(withLock({ locationId, offlinePin: await keepPin(pin) }));
  }

  async function unlock(lock: KioskLock, pin: string): Promise<void> {
    const { token } = withLock(lock);
    await api.call('leaveKiosk', { id: lock.locationId, input: { pin }, token });
    await keeper.adopt(withLock(undefined));
  }

  async function leave(pin: string): Promise<void> {
    const lock = keeper.read()?.kiosk;
    if (!lock) return;
    try {
      await unlock(lock, pin);
    } catch (error) {
      if (!isUnreachable(toApiError(error).status) || !lock.offlinePin || !hashSecret) throw error;
      const offlinePin = withGuess(lock.offlinePin, Date.now());
      // Stored before the check, so that a restart forgives nothing.
      await keeper.adopt(withLock({ ...lock, offlinePin }));
      if ((await hashSecret(offlinePin.salt + pin)) !== offlinePin.hash)
        throw toApiError(fieldRefusal('pin', 'pinWrong'));
      await keeper.adopt(withLock({ locationId: lock.locationId, leftWith: pin }));
    }
  }

  async function tellServer(): Promise<void> {
    const lock = keeper.read()?.kiosk;
    if (lock?.unconfirmed) {
      await api.call('startKiosk', { id: lock.locationId, token: withLock(lock).token });
      await keeper.adopt(withLock({ locationId: lock.locationId }));
    }
    if (!lock?.leftWith) return;
    try {
      await unlock(lock, lock.leftWith);
    } catch (error) {
      const { status, problem } = toApiError(error);
      // The PIN was changed meanwhile. Edits made since the exit wait for the new one.
      if (status === REFUSAL_STATUS.invalid)
        await keeper.adopt(withLock({ locationId: lock.locationId }));
      // Any other status would have the queue give those edits up.
      throw new ApiError(NO_ANSWER, problem);
    }
  }

  return {
    keepsPin: hashSecret !== undefined,
    start,
    leave,
    catchUp: () =>
      (finishing ??= tellServer().finally(() => {
        finishing = undefined;
      })),
  };
}
