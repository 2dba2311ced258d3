import { Refusal } from '@turnlark/rules/refusal';
import type { AppStore } from '@/store/createStore';
import { selectIsOnline, selectOwnEdits, selectOwnRefusals } from '@/store/selectors';
import { sendingRequested } from '@/store/sessionSlice';

const PATIENCE_MS = 15_000;

/** Sends the member's pending edits, and refuses if any is left unsent or unreviewed. */
export async function finishEdits(store: AppStore): Promise<void> {
  const isOnline = (): boolean => selectIsOnline(store.getState());
  const hasUnsent = (): boolean => selectOwnEdits(store.getState()).length > 0;

  await new Promise<void>((resolve) => {
    const timer = setTimeout(finish, PATIENCE_MS);
    const stopWatching = store.subscribe(() => {
      if (!hasUnsent() || !isOnline()) finish();
    });
    function finish(): void {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
    store.dispatch(sendingRequested());
  });

  if (!isOnline()) throw new Refusal('unavailable', 'unreachable');
  if (hasUnsent()) throw new Refusal('conflict', 'editsUnsent');
  if (selectOwnRefusals(store.getState()).length > 0)
    throw new Refusal('conflict', 'editsUnreviewed');
}
