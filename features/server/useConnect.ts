import { router, type Href } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/features/session/useSession';
import { useServices } from '@/services/ServicesContext';
import { readAddress } from './readAddress';
import { ServerMoveContext } from './ServerProvider';

/** Checks an address and moves the app there, or resolves with the words for why it cannot. */
export function useConnect(landing: Href): (address: string) => Promise<string | undefined> {
  const { t } = useTranslation('auth', { keyPrefix: 'server.faults' });
  const { serverChoice } = useServices();
  const { status, signOut } = useSession();
  const mover = use(ServerMoveContext);

  return async (address) => {
    if (!serverChoice || !mover) throw new Error('Only an installed app can change its server.');
    const reading = readAddress(address);
    if ('fault' in reading) return t(reading.fault);

    const healths = await Promise.all(reading.origins.map(serverChoice.check));
    const url = reading.origins[healths.indexOf('ok')];
    if (!url) {
      const answered = healths.find((health) => health === 'unwell' || health === 'notTurnlark');
      return t(answered ?? 'unreachable');
    }

    if (url === serverChoice.url) {
      router.dismissTo(landing);
    } else {
      if (status === 'signedIn') await signOut();
      mover.move({ services: await serverChoice.choose(url), landing });
    }
    return undefined;
  };
}
