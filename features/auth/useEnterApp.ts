import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useSession } from '@/features/session/useSession';

/** Signs in and shows the waitlist, from a screen that is open to signed-in people too. */
export function useEnterApp(): (answer: { token: string }) => Promise<void> {
  const { begin, status } = useSession();
  const [entered, setEntered] = useState(false);

  // The waitlist can be reached only once the navigator has rendered the new session.
  useEffect(() => {
    if (entered && status === 'signedIn') router.dismissTo('/');
  }, [entered, status]);

  return async ({ token }) => {
    await begin(token);
    setEntered(true);
  };
}
