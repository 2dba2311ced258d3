import { useEnterApp } from '@/features/auth/useEnterApp';
import { finishEdits } from '@/features/session/finishEdits';
import { useEngine } from '@/features/sync/EngineContext';

/** Replaces this device's sign-in with a new one, once the edits made under it are sent. */
export function useEnterBusiness(): (signIn: () => Promise<{ token: string }>) => Promise<void> {
  const { store } = useEngine();
  const enterApp = useEnterApp();
  return async (signIn) => {
    if (store.getState().session.status === 'signedIn') await finishEdits(store);
    await enterApp(await signIn());
  };
}
